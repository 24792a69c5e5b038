import type { Challenge } from '../challenge';
import type { Habit, HabitLog } from '../habit';
import type { HealthDay } from '../health';
import type { Insight } from '../insight';
import type { JournalEntry } from '../journal';
import type { MoodEntry, MoodTag } from '../mood';
import type { Settings } from '../settings';

/** Every record of the diary. */
export interface UserRecords {
  moodEntries: MoodEntry[];
  moodTags: MoodTag[];
  habits: Habit[];
  habitLogs: HabitLog[];
  journalEntries: JournalEntry[];
  insights: Insight[];
  challenges: Challenge[];
  healthDays: HealthDay[];
}

/** What moves to a new phone. The entitlement and device values are not part of it. */
export interface UserData extends UserRecords {
  settings: Settings;
}
