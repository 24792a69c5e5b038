import type { HealthDay } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const healthDayTable = defineTable({
  name: 'health_days',
  columns: [
    { name: 'date', type: 'string', isIndexed: true },
    { name: 'steps', type: 'number', isOptional: true },
    { name: 'sleep_minutes', type: 'number', isOptional: true },
    { name: 'synced_at', type: 'number' },
  ],
  toRow: (healthDay: HealthDay) => ({
    id: healthDay.date,
    date: healthDay.date,
    steps: healthDay.steps,
    sleep_minutes: healthDay.sleepMinutes,
    synced_at: healthDay.syncedAt,
  }),
  fromRow: (row): HealthDay => ({
    date: row.date,
    steps: row.steps,
    sleepMinutes: row.sleep_minutes,
    syncedAt: row.synced_at,
  }),
});
