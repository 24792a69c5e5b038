import type { HabitLog } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const habitLogTable = defineTable({
  name: 'habit_logs',
  columns: [
    { name: 'habit_id', type: 'string' },
    { name: 'date', type: 'string', isIndexed: true },
    { name: 'done', type: 'boolean' },
    { name: 'skipped', type: 'boolean' },
  ],
  indexSql: 'create index habit_logs_habit_id_date on habit_logs (habit_id, date);',
  toRow: (log: HabitLog) => ({
    id: `${log.date}/${log.habitId}`,
    habit_id: log.habitId,
    date: log.date,
    done: log.done,
    skipped: log.skipped,
  }),
  fromRow: (row): HabitLog => ({
    habitId: row.habit_id,
    date: row.date,
    done: Boolean(row.done),
    skipped: Boolean(row.skipped),
  }),
});
