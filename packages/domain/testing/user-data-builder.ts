import { DEFAULT_SETTINGS } from '../src/settings';
import type { UserData } from '../src/user-data';

/** Returns the data of an onboarded user with no records. */
export function buildUserData(overrides: Partial<UserData> = {}): UserData {
  return {
    moodEntries: [],
    moodTags: [],
    habits: [],
    habitLogs: [],
    journalEntries: [],
    insights: [],
    challenges: [],
    healthDays: [],
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true },
    ...overrides,
  };
}
