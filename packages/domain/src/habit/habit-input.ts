import * as v from 'valibot';
import { type LocalDate, toLocalDate, type Weekday, WEEKDAYS } from '../local-date';
import { countCharacters } from '../text';
import { type Habit, HABIT_COLORS, HABIT_FREQUENCIES, HABIT_ICONS } from './habit';

export const MAX_HABIT_NAME_LENGTH = 40;

export type HabitInputErrorCode = 'nameRequired' | 'nameTooLong' | 'weekdayRequired';

/** Validates the habit form. Each issue's message is a `HabitInputErrorCode`. */
export const habitInputSchema = v.pipe(
  v.object({
    name: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty('nameRequired'),
      v.check((name) => countCharacters(name) <= MAX_HABIT_NAME_LENGTH, 'nameTooLong'),
    ),
    icon: v.picklist(HABIT_ICONS),
    color: v.picklist(HABIT_COLORS),
    frequency: v.picklist(HABIT_FREQUENCIES),
    weekdays: v.array(v.picklist(WEEKDAYS)),
    archived: v.boolean(),
  }),
  v.forward(
    v.check(
      ({ frequency, weekdays }) => frequency === 'daily' || weekdays.length > 0,
      'weekdayRequired',
    ),
    ['weekdays'],
  ),
);

export type HabitInput = v.InferOutput<typeof habitInputSchema>;

/** Cycles through the colors by `habitCount`, so that consecutive habits differ. */
export function createBlankHabitInput(habitCount: number): HabitInput {
  return {
    name: '',
    icon: 'check',
    color: HABIT_COLORS[habitCount % HABIT_COLORS.length] ?? HABIT_COLORS[0],
    frequency: 'daily',
    weekdays: [],
    archived: false,
  };
}

export function createHabit(input: HabitInput, id: string, sort: number, now: Date): Habit {
  const today = toLocalDate(now);
  return {
    ...input,
    id,
    sort,
    createdAt: now.getTime(),
    startDate: today,
    scheduleHistory: [{ start: today, weekdays: getDueWeekdays(input) }],
  };
}

/** Returns the edited habit. A schedule change applies from `today`; earlier days keep theirs. */
export function applyHabitInput(habit: Habit, input: HabitInput, today: LocalDate): Habit {
  const weekdays = getDueWeekdays(input);
  const [firstPeriod, ...laterPeriods] = habit.scheduleHistory;
  // After the clock is set back, the schedule that the form shows is not yet in effect.
  const hasFuturePeriod = laterPeriods.some((period) => period.start > today);
  if (!hasFuturePeriod && weekdays.join() === getDueWeekdays(habit).join()) {
    return { ...habit, ...input };
  }
  const pastPeriods = laterPeriods.filter((period) => period.start < today);
  return {
    ...habit,
    ...input,
    scheduleHistory: [firstPeriod, ...pastPeriods, { start: today, weekdays }],
  };
}

function getDueWeekdays({ archived, frequency, weekdays }: HabitInput): Weekday[] {
  if (archived) {
    return [];
  }
  return WEEKDAYS.filter((weekday) => frequency === 'daily' || weekdays.includes(weekday));
}
