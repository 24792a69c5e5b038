import { DEFAULT_IMPORT_CHOICES, listDates, parseImportFile } from '@mood-habit-journal/domain';
import { buildMoodEntries } from '@mood-habit-journal/domain/testing';
import {
  buildImportContext,
  EMPTY_IMPORT_RECORDS,
} from '@mood-habit-journal/domain/testing/import-context';
import { buildDaylioCsv } from '@mood-habit-journal/domain/testing/import-files';
import { firstValueFrom } from 'rxjs';
import { createTestDatabase } from '../../test/test-database';
import { observeIsBackupDue } from './backup-status';
import { fetchImportRecords, importDiary } from './import-records';

it('writes no table if the write to the last table fails', async () => {
  const { database, connection } = await createTestDatabase();
  connection.executeScript(
    "create trigger reject_entries before insert on journal_entries begin select raise(abort, 'disk full'); end",
  );
  const diary = parseImportFile(buildDaylioCsv(['2025-06-15,,good,yoga | knitting,A note']));
  const choices = {
    ...DEFAULT_IMPORT_CHOICES,
    kindsByActivityName: new Map([['yoga', 'habit' as const]]),
  };

  await expect(importDiary(database, diary, choices, buildImportContext())).rejects.toMatchObject({
    message: 'disk full',
  });

  expect(await fetchImportRecords(database)).toEqual(EMPTY_IMPORT_RECORDS);
});

it.each([
  [0, false],
  [1, true],
])(
  'with %i existing check-ins, an import of 30 days makes a backup due: %s',
  async (entryCount, expected) => {
    const moodEntries = buildMoodEntries('2026-12-01', Array(entryCount).fill(3));
    const { database } = await createTestDatabase({ moodEntries });
    const rows = listDates({ start: '2025-04-01', end: '2025-04-30' }).map(
      (date) => `${date},,good`,
    );
    const diary = parseImportFile(buildDaylioCsv(rows));

    await importDiary(database, diary, DEFAULT_IMPORT_CHOICES, buildImportContext());

    expect(await firstValueFrom(observeIsBackupDue(database, '2027-01-06'))).toBe(expected);
  },
);
