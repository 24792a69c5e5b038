import { getHabitDayStatus, type Habit, type HabitLog, indexHabitLogs, sortHabits } from '../habit';
import type { LocalDate } from '../local-date';
import { mergeWithDefaultTags, type MoodTag } from '../mood';
import type { UserRecords } from '../user-data';
import { serializeCsv } from './serialize-csv';

/** Returns a CSV with one row for each day that has a record, oldest first. */
export function serializeDaysCsv(
  records: UserRecords,
  getTagLabel: (tag: MoodTag) => string,
): string {
  const habits = sortHabits(records.habits);
  const labelsByTagKey = new Map(
    mergeWithDefaultTags(records.moodTags).map((tag) => [tag.key, getTagLabel(tag)]),
  );
  const moodEntriesByDate = indexByDate(records.moodEntries);
  const journalEntriesByDate = indexByDate(records.journalEntries);
  const healthDaysByDate = indexByDate(records.healthDays);
  const logsByDate = indexHabitLogs(records.habitLogs);
  const indexes = [moodEntriesByDate, journalEntriesByDate, healthDaysByDate, logsByDate];
  const dates = [...new Set(indexes.flatMap((index) => [...index.keys()]))].sort();

  const rows = dates.map((date) => {
    const moodEntry = moodEntriesByDate.get(date);
    const healthDay = healthDaysByDate.get(date);
    return [
      date,
      moodEntry?.score,
      moodEntry?.tags.map((key) => labelsByTagKey.get(key) ?? key),
      healthDay?.steps,
      healthDay?.sleepMinutes,
      ...habits.map((habit) => getHabitCell(habit, date, logsByDate.get(date)?.get(habit.id))),
      journalEntriesByDate.get(date)?.body,
    ];
  });
  const habitNames = habits.map((habit) => habit.name);
  return serializeCsv(
    ['date', 'mood', 'tags', 'steps', 'sleep_minutes', ...habitNames, 'journal'],
    rows,
  );
}

/** An unscheduled day is empty, so that a spreadsheet's average does not count it as a miss. */
function getHabitCell(habit: Habit, date: LocalDate, log: HabitLog | undefined): 1 | 0 | null {
  if (log?.done) {
    return 1;
  }
  return getHabitDayStatus(habit, date, log) === 'missed' ? 0 : null;
}

function indexByDate<Entity extends { date: LocalDate }>(
  records: Entity[],
): Map<LocalDate, Entity> {
  return new Map(records.map((record) => [record.date, record]));
}
