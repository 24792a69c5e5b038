import {
  getSupportCardRange,
  type LocalDate,
  shouldShowSupportCard,
  type SupportCardState,
} from '@mood-habit-journal/domain';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { type DeviceValue, fetchDeviceValue } from './device-values';
import { deviceValueTable } from './models/device-value-table';
import { moodEntryTable } from './models/mood-entry-table';
import { fetchMoodEntries } from './mood-entries';
import { observeTables } from './read-records';

export const SUPPORT_CARD_STATE: DeviceValue<SupportCardState | null> = {
  key: 'supportCard',
  defaultValue: null,
};

export function observeSupportCardVisibility(
  database: Database,
  today: LocalDate,
): Observable<boolean> {
  return observeTables(database, [moodEntryTable, deviceValueTable], async () =>
    shouldShowSupportCard(
      await fetchMoodEntries(database, getSupportCardRange(today)),
      await fetchDeviceValue(database, SUPPORT_CARD_STATE),
      today,
    ),
  );
}
