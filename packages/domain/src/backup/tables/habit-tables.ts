import * as v from 'valibot';
import {
  type Habit,
  HABIT_COLORS,
  HABIT_FREQUENCIES,
  HABIT_ICONS,
  type HabitLog,
} from '../../habit';
import { WEEKDAYS } from '../../local-date';
import { defineBackupTable, idSchema, localDateSchema, timestampSchema } from './backup-table';

const weekdaysSchema = v.pipe(
  v.array(v.picklist(WEEKDAYS)),
  v.check((weekdays) => new Set(weekdays).size === weekdays.length),
);
const schedulePeriodSchema = v.object({ start: localDateSchema, weekdays: weekdaysSchema });

export const habitTable = defineBackupTable({
  name: 'habits',
  columns: {
    id: idSchema,
    // No length limit: an imported name can exceed the limit of the habit form.
    name: v.string(),
    icon: v.picklist(HABIT_ICONS),
    color: v.picklist(HABIT_COLORS),
    frequency: v.picklist(HABIT_FREQUENCIES),
    weekdays: weekdaysSchema,
    archived: v.boolean(),
    created_at: timestampSchema,
    sort: v.pipe(v.number(), v.finite()),
    start_date: localDateSchema,
    schedule_history: v.tupleWithRest([schedulePeriodSchema], schedulePeriodSchema),
  },
  toRow: (habit: Habit) => ({
    id: habit.id,
    name: habit.name,
    icon: habit.icon,
    color: habit.color,
    frequency: habit.frequency,
    weekdays: habit.weekdays,
    archived: habit.archived,
    created_at: new Date(habit.createdAt),
    sort: habit.sort,
    start_date: habit.startDate,
    schedule_history: habit.scheduleHistory.map(({ start, weekdays }) => ({ start, weekdays })),
  }),
  toRecord: (row) => ({
    id: row.id,
    name: row.name,
    icon: row.icon,
    color: row.color,
    frequency: row.frequency,
    weekdays: row.weekdays,
    archived: row.archived,
    createdAt: row.created_at,
    sort: row.sort,
    startDate: row.start_date,
    scheduleHistory: row.schedule_history,
  }),
});

export const habitLogTable = defineBackupTable({
  name: 'habit_logs',
  columns: { habit_id: v.string(), date: localDateSchema, done: v.boolean(), skipped: v.boolean() },
  toRow: ({ habitId, date, done, skipped }: HabitLog) => ({
    habit_id: habitId,
    date,
    done,
    skipped,
  }),
  toRecord: ({ habit_id: habitId, date, done, skipped }) => ({ habitId, date, done, skipped }),
});
