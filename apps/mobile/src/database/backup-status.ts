import { addDays, BACKUP_REMINDER_DAY_COUNT, type LocalDate } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { encodeSaveAll, type SqlStatement } from './bulk-write';
import type { Database } from './database';
import { type DeviceValue, fetchDeviceValue, prepareSaveDeviceValue } from './device-values';
import { deviceValueTable } from './models/device-value-table';
import { moodEntryTable } from './models/mood-entry-table';
import { fetchRecords, observeTables } from './read-records';
import { writeChanges } from './write-records';

export const LAST_BACKUP_DATE: DeviceValue<LocalDate | null> = {
  key: 'lastBackupDate',
  defaultValue: null,
};

/** The day of the last backup, restore, first import or dismissal. The default precedes any date. */
export const BACKUP_REMINDER_RESET_DATE: DeviceValue<LocalDate> = {
  key: 'backupReminderResetDate',
  defaultValue: '',
};

export function saveBackupDate(database: Database, date: LocalDate): Promise<void> {
  return writeChanges(database, () => [
    prepareSaveDeviceValue(database, LAST_BACKUP_DATE, date),
    prepareSaveDeviceValue(database, BACKUP_REMINDER_RESET_DATE, date),
  ]);
}

export function encodeResetBackupReminder(date: LocalDate): Promise<SqlStatement[]> {
  return encodeSaveAll(deviceValueTable, [{ key: BACKUP_REMINDER_RESET_DATE.key, value: date }]);
}

export function observeIsBackupDue(database: Database, today: LocalDate): Observable<boolean> {
  return observeTables(database, [moodEntryTable, deviceValueTable], async () => {
    const resetDate = await fetchDeviceValue(database, BACKUP_REMINDER_RESET_DATE);
    // A date that a wrong clock stored would suppress the reminder until that date.
    const isResetDateValid = resetDate <= addDays(today, BACKUP_REMINDER_DAY_COUNT);
    const thresholdEntries = await fetchRecords(
      database,
      moodEntryTable,
      Q.where('date', Q.gt(isResetDateValid ? resetDate : BACKUP_REMINDER_RESET_DATE.defaultValue)),
      Q.skip(BACKUP_REMINDER_DAY_COUNT - 1),
      Q.take(1),
    );
    return thresholdEntries.length > 0;
  });
}
