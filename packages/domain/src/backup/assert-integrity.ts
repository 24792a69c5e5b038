import type { HabitLog } from '../habit';
import type { LocalDate } from '../local-date';
import type { UserRecords } from '../user-data';
import { BackupError } from './backup-error';
import type { BackupTableName } from './tables';

/** Throws a `BackupError` if `records` violate a unique or foreign key. */
export function assertIntegrity(records: UserRecords): void {
  const habitIds = records.habits.map((habit) => habit.id);
  assertUniqueIds('habits', records.habits, (habit) => habit.id);
  assertUniqueIds('mood_tags', records.moodTags, (tag) => tag.key);
  assertUniqueIds('insights', records.insights, (insight) => insight.id);
  assertUniqueIds('challenges', records.challenges, (challenge) => challenge.key);
  assertUniqueDates('mood_entries', records.moodEntries);
  assertUniqueDates('journal_entries', records.journalEntries);
  assertUniqueDates('health_days', records.healthDays);
  assertHabitLogKeys(records.habitLogs, habitIds);
}

function assertUniqueIds<Entity>(
  table: BackupTableName,
  records: Entity[],
  getId: (record: Entity) => string,
): void {
  const seenIds = new Set<string>();
  records.map(getId).forEach((id, index) => {
    if (seenIds.has(id)) {
      throw new BackupError({ code: 'duplicateId', table, rowNumber: index + 1 });
    }
    seenIds.add(id);
  });
}

function assertUniqueDates(table: BackupTableName, records: { date: LocalDate }[]): void {
  const seenDates = new Set<LocalDate>();
  records.forEach(({ date }, index) => addUniqueDate(seenDates, date, table, index + 1));
}

function assertHabitLogKeys(logs: HabitLog[], habitIds: string[]): void {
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
