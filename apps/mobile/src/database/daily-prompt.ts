import {
  type DailyPrompt,
  getAiPromptText,
  type Language,
  type LocalDate,
} from '@mood-habit-journal/domain';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { type DeviceValue, fetchDeviceValue } from './device-values';
import { deviceValueTable } from './models/device-value-table';
import { moodEntryTable } from './models/mood-entry-table';
import { fetchMoodEntry } from './mood-entries';
import { observeTables } from './read-records';

export const DAILY_PROMPT: DeviceValue<DailyPrompt | null> = {
  key: 'dailyPrompt',
  defaultValue: null,
};

export function observeAiPromptText(
  database: Database,
  date: LocalDate,
  language: Language,
): Observable<string | null> {
  return observeTables(database, [deviceValueTable, moodEntryTable], async () => {
    const entry = await fetchMoodEntry(database, date);
    return (
      entry && getAiPromptText(await fetchDeviceValue(database, DAILY_PROMPT), entry, language)
    );
  });
}
