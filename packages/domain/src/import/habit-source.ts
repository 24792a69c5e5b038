import type { HabitLog } from '../habit';
import {
  DAYS_PER_WEEK,
  findDateRange,
  getWeekday,
  type LocalDate,
  type Weekday,
  WEEKDAYS,
} from '../local-date';
import { groupBy } from './group-by';
import type { ImportedDiary, ImportedHabit, ImportedMoodEntry } from './imported-diary';
import type { MatchedActivity } from './match-activities';

/** The history of a Loop habit, or of an activity that becomes a habit. */
export interface HabitSource extends ImportedHabit {
  logs: HabitLog[];
  /** Until this date, a due day without a log is a miss. If null, such a day is always unknown. */
  trackedUntil: LocalDate | null;
}

export function listHabitSources(
  diary: ImportedDiary,
  activities: MatchedActivity[],
): HabitSource[] {
  const habitActivities = activities.filter(({ kind }) => kind === 'habit');
  return [
    ...listFileHabits(diary),
    ...habitActivities.map((activity) => convertActivityToHabit(activity, diary.moodEntries)),
  ];
}

function listFileHabits({ habits, habitLogs }: ImportedDiary): HabitSource[] {
  const logsByHabitId = groupBy(habitLogs, ({ habitId }) => habitId);
  const fileRange = findDateRange(habitLogs);
  return habits.map((habit) => {
    const logs = logsByHabitId.get(habit.id) ?? [];
    const trackedRange = habit.archived ? findDateRange(logs) : fileRange;
    return { ...habit, logs, trackedUntil: trackedRange?.end ?? null };
  });
}

/** Returns a daily habit with one log for each check-in since the activity's first use. */
function convertActivityToHabit(
  { id, name }: MatchedActivity,
  moodEntries: ImportedMoodEntry[],
): HabitSource {
  const logs: HabitLog[] = [];
  for (const { date, tags } of moodEntries) {
    const done = tags.includes(name);
    if (done || logs.length > 0) {
      logs.push({ habitId: id, date, done, skipped: false });
    }
  }
  return {
    id,
    name,
    repetitionCount: 1,
    intervalDayCount: 1,
    archived: false,
    logs,
    trackedUntil: null,
  };
}

export function isDailyHabit({ repetitionCount, intervalDayCount }: ImportedHabit): boolean {
  return repetitionCount >= intervalDayCount;
}

/** Returns as many weekdays as the frequency implies: those on which the habit was done most often. */
export function suggestWeekdays(source: HabitSource): Weekday[] {
  if (isDailyHabit(source)) {
    return [...WEEKDAYS];
  }
  const doneWeekdays = source.logs.filter(({ done }) => done).map(({ date }) => getWeekday(date));
  const weeklyCount = Math.round(
    (DAYS_PER_WEEK * source.repetitionCount) / source.intervalDayCount,
  );
  return WEEKDAYS.map((weekday) => ({
    weekday,
    doneCount: doneWeekdays.filter((doneWeekday) => doneWeekday === weekday).length,
  }))
    .sort((a, b) => b.doneCount - a.doneCount)
    .slice(0, Math.max(weeklyCount, 1))
    .map(({ weekday }) => weekday)
    .sort((a, b) => a - b);
}
