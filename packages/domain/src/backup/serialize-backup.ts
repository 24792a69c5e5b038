import type { UserData } from '../user-data';
import {
  challengeTable,
  habitLogTable,
  habitTable,
  healthDayTable,
  insightTable,
  journalEntryTable,
  moodEntryTable,
  moodTagTable,
  settingsTable,
} from './tables';

export const BACKUP_SCHEMA_VERSION = 1;

/** Returns the JSON text of a backup file, as described in docs/data-formats.md. */
export function serializeBackup(userData: UserData, now: Date, indentWidth = 0): string {
  const document = {
    schema_version: BACKUP_SCHEMA_VERSION,
    created_at: now,
    settings: settingsTable.toRow(userData.settings),
    mood_entries: userData.moodEntries.map(moodEntryTable.toRow),
    mood_tags: userData.moodTags.map(moodTagTable.toRow),
    habits: userData.habits.map(habitTable.toRow),
    habit_logs: userData.habitLogs.map(habitLogTable.toRow),
    journal_entries: userData.journalEntries.map(journalEntryTable.toRow),
    insights: userData.insights.map(insightTable.toRow),
    challenges: userData.challenges.map(challengeTable.toRow),
    health_days: userData.healthDays.map(healthDayTable.toRow),
  };
  return JSON.stringify(document, null, indentWidth);
}
