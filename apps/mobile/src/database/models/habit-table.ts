import type { Habit } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const habitTable = defineTable({
  name: 'habits',
  columns: [
    { name: 'name', type: 'string' },
    { name: 'icon', type: 'string' },
    { name: 'color', type: 'string' },
    { name: 'frequency', type: 'string' },
    { name: 'weekdays', type: 'string' },
    { name: 'archived', type: 'boolean' },
    { name: 'created_at', type: 'number' },
    { name: 'sort', type: 'number' },
    { name: 'start_date', type: 'string' },
    { name: 'schedule_history', type: 'string' },
  ],
  toRow: (habit: Habit) => ({
    id: habit.id,
    name: habit.name,
    icon: habit.icon,
    color: habit.color,
    frequency: habit.frequency,
    weekdays: JSON.stringify(habit.weekdays),
    archived: habit.archived,
    created_at: habit.createdAt,
    sort: habit.sort,
    start_date: habit.startDate,
    schedule_history: JSON.stringify(habit.scheduleHistory),
  }),
  fromRow: (row): Habit => ({
    id: row.id,
    name: row.name,
    icon: row.icon,
    color: row.color,
    frequency: row.frequency,
    weekdays: JSON.parse(row.weekdays),
    archived: Boolean(row.archived),
    createdAt: row.created_at,
    sort: row.sort,
    startDate: row.start_date,
    scheduleHistory: JSON.parse(row.schedule_history),
  }),
});
