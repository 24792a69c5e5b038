import { parseImportFile } from '@mood-habit-journal/domain';
import {
  buildImportContext,
  DEFAULT_IMPORT_CHOICES,
  EMPTY_IMPORT_RECORDS,
} from '@mood-habit-journal/domain/testing/import-context';
import { buildDaylioCsv } from '@mood-habit-journal/domain/testing/import-files';
import { createTestDatabase } from '../../test/test-database';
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
