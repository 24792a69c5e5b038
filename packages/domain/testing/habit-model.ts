import fc from 'fast-check';
import { applyHabitInput, type HabitLog } from '../src/habit';
import { addDays, type Weekday, WEEKDAYS } from '../src/local-date';
import { buildHabit, buildHabitLog } from './record-builders';

/** Day index 0 is a Sunday, so a day's weekday is its index modulo 7. Index 9 is a leap day. */
export const toModelDate = (dayIndex: number) => addDays('2028-02-20', dayIndex);

const weekdaysArbitrary = fc.oneof(
  fc.constant([...WEEKDAYS]),
  fc.subarray([...WEEKDAYS], { minLength: 1 }),
);

const dayArbitrary = fc.record({
  edits: fc.oneof(
    { weight: 6, arbitrary: fc.constant([]) },
    fc.array(fc.record({ weekdays: weekdaysArbitrary, archived: fc.boolean() }), { maxLength: 2 }),
  ),
  log: fc.oneof(
    { weight: 4, arbitrary: fc.constant('done') },
    fc.constantFrom('absent', 'unticked', 'skipped'),
  ),
});

/**
 * Generates a habit with random edits and logs over `dayCount` days. `timeline` is the reference
 * model, built without the schedule history. It has one character a day: "D" (scheduled and done),
 * "M" (scheduled and not done) or "-" (not scheduled).
 */
export function createHabitModelArbitrary(id: string, dayCount: number) {
  const daysArbitrary = fc.array(dayArbitrary, { minLength: dayCount, maxLength: dayCount });
  return fc.tuple(weekdaysArbitrary, daysArbitrary).map(([weekdays, days]) => {
    let habit = buildHabit({ id, weekdays: [...weekdays], startDate: toModelDate(0) });
    let timeline = '';
    const logs: HabitLog[] = [];
    for (const [dayIndex, { edits, log }] of days.entries()) {
      const date = toModelDate(dayIndex);
      for (const edit of edits) {
        habit = applyHabitInput(habit, { ...habit, ...edit, weekdays: [...edit.weekdays] }, date);
      }
      const done = log === 'done';
      const skipped = log === 'skipped';
      if (log !== 'absent') {
        logs.push(buildHabitLog({ habitId: id, date, done, skipped }));
      }
      if (skipped || habit.archived || !habit.weekdays.includes((dayIndex % 7) as Weekday)) {
        timeline += '-';
      } else {
        timeline += done ? 'D' : 'M';
      }
    }
    return { habit, logs, timeline, today: toModelDate(dayCount - 1) };
  });
}

/** Returns the length of each streak in `timeline`, oldest first. The last day cannot end one. */
export function listModelStreaks(timeline: string): number[] {
  const scheduledDays = timeline.replace(/M$/, '').replaceAll('-', '');
  return scheduledDays.split('M').map((streak) => streak.length);
}
