import type { Settings } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const settingsTable = defineTable({
  name: 'settings',
  columns: [
    { name: 'language', type: 'string', isOptional: true },
    { name: 'theme', type: 'string' },
    { name: 'reminder_times', type: 'string' },
    { name: 'health_enabled', type: 'boolean' },
    { name: 'ai_enabled', type: 'boolean' },
    { name: 'onboarding_done', type: 'boolean' },
  ],
  toRow: (settings: Settings) => ({
    id: 'settings',
    language: settings.language,
    theme: settings.theme,
    reminder_times: JSON.stringify(settings.reminderTimes),
    health_enabled: settings.healthEnabled,
    ai_enabled: settings.aiEnabled,
    onboarding_done: settings.onboardingDone,
  }),
  fromRow: (row): Settings => ({
    language: row.language,
    theme: row.theme,
    reminderTimes: JSON.parse(row.reminder_times),
    healthEnabled: Boolean(row.health_enabled),
    aiEnabled: Boolean(row.ai_enabled),
    onboardingDone: Boolean(row.onboarding_done),
  }),
});
