import * as v from 'valibot';
import type { HealthDay } from '../../health';
import {
  defineBackupTable,
  localDateSchema,
  nonNegativeNumberSchema,
  timestampSchema,
} from './backup-table';

export const healthDayTable = defineBackupTable({
  name: 'health_days',
  columns: {
    date: localDateSchema,
    steps: v.nullable(nonNegativeNumberSchema),
    sleep_minutes: v.nullable(nonNegativeNumberSchema),
    synced_at: timestampSchema,
  },
  toRow: (day: HealthDay) => ({
    date: day.date,
    steps: day.steps,
    sleep_minutes: day.sleepMinutes,
    synced_at: new Date(day.syncedAt),
  }),
  toRecord: (row) => ({
    date: row.date,
    steps: row.steps,
    sleepMinutes: row.sleep_minutes,
    syncedAt: row.synced_at,
  }),
});
