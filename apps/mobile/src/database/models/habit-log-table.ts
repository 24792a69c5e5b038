import type { HabitLog } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const habitLogTable = defineTable({
  name: 'habit_logs',
  columns: [
    { name: 'habit_id', type: 'string' },
    { name: 'date', type: 'string' },
    { name: 'done', type: 'boolean' },
    { name: 'skipped', type: 'boolean' },
  ],
  // Both are covering indexes, so a range query does not read the table.
  indexSql: `
    create index habit_logs_date on habit_logs (date, habit_id, done, skipped);
    create index habit_logs_habit_id_date on habit_logs (habit_id, date, done, skipped);`,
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
