import type { HabitLog } from '../habit';
import type { LocalDate } from '../local-date';
import type { UserRecords } from '../user-data';
import { BackupError } from './backup-error';
import type { BackupTableName } from './tables';

/** Throws a `BackupError` if `records` violate a unique or foreign key. */
export function checkIntegrity(records: UserRecords): void {
  const habitIds = records.habits.map((habit) => habit.id);
  checkUniqueIds('habits', records.habits, (habit) => habit.id);
  checkUniqueIds('mood_tags', records.moodTags, (tag) => tag.key);
  checkUniqueIds('insights', records.insights, (insight) => insight.id);
  checkUniqueIds('challenges', records.challenges, (challenge) => challenge.key);
  checkUniqueDates('mood_entries', records.moodEntries);
  checkUniqueDates('journal_entries', records.journalEntries);
  checkUniqueDates('health_days', records.healthDays);
  checkHabitLogs(records.habitLogs, habitIds);
}

function checkUniqueIds<TRecord>(
  table: BackupTableName,
  records: TRecord[],
  getId: (record: TRecord) => string,
): void {
  const seenIds = new Set<string>();
  records.map(getId).forEach((id, index) => {
    if (seenIds.has(id)) {
      throw new BackupError({ code: 'duplicateId', table, rowNumber: index + 1 });
    }
    seenIds.add(id);
  });
}

function checkUniqueDates(table: BackupTableName, records: { date: LocalDate }[]): void {
  const seenDates = new Set<LocalDate>();
  records.forEach(({ date }, index) => addUniqueDate(seenDates, date, table, index + 1));
}

function checkHabitLogs(logs: HabitLog[], habitIds: string[]): void {
  const seenDatesByHabitId = new Map(habitIds.map((id) => [id, new Set<LocalDate>()]));
  logs.forEach(({ habitId, date }, index) => {
    const seenDates = seenDatesByHabitId.get(habitId);
    if (!seenDates) {
      throw new BackupError({ code: 'orphanLog', table: 'habit_logs', rowNumber: index + 1 });
    }
    addUniqueDate(seenDates, date, 'habit_logs', index + 1);
  });
}

function addUniqueDate(
  seenDates: Set<LocalDate>,
  date: LocalDate,
  table: BackupTableName,
  rowNumber: number,
): void {
  if (seenDates.has(date)) {
    throw new BackupError({ code: 'duplicateDate', table, rowNumber, date });
  }
  seenDates.add(date);
}
