import * as v from 'valibot';
import { LANGUAGES, type Settings, THEME_PREFERENCES } from '../../settings';
import { defineBackupTable } from './backup-table';

export const settingsTable = defineBackupTable({
  name: 'settings',
  columns: {
    language: v.nullable(v.picklist(LANGUAGES)),
    theme: v.picklist(THEME_PREFERENCES),
    reminder_times: v.array(v.pipe(v.string(), v.isoTime())),
    health_enabled: v.boolean(),
    ai_enabled: v.boolean(),
    onboarding_done: v.boolean(),
  },
  toRow: (settings: Settings) => ({
    language: settings.language,
    theme: settings.theme,
    reminder_times: settings.reminderTimes,
    health_enabled: settings.healthEnabled,
    ai_enabled: settings.aiEnabled,
    onboarding_done: settings.onboardingDone,
  }),
  toRecord: (row) => ({
    language: row.language,
    theme: row.theme,
    reminderTimes: row.reminder_times,
    healthEnabled: row.health_enabled,
    aiEnabled: row.ai_enabled,
    onboardingDone: row.onboarding_done,
  }),
});
