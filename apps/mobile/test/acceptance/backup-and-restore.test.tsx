import { screen } from '@testing-library/react-native';
import { fetchUserData } from '../../src/database/user-data';
import { BACKUP_V1_DATA } from '../backup-fixture';
import { createBackupFile, pickBackupFile, submitDeleteAll } from '../data-transfer-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const { settings, ...records } = BACKUP_V1_DATA;

it('acceptance check 8: a backup restores every record after Delete all', async () => {
  const { database, documentService } = await renderApp({ records, settings });
  await pressButton('Settings');
  const backupContent = await createBackupFile(documentService);
  await submitDeleteAll();
  expect(await fetchUserData(database)).toMatchObject({ moodEntries: [], habits: [] });

  await pickBackupFile(documentService, backupContent);
  await pressButton('Restore backup');

  expect(await screen.findByRole('alert', { name: 'Your backup is restored' })).toBeOnTheScreen();
  expect(await fetchUserData(database)).toEqual(BACKUP_V1_DATA);
});

it('acceptance check 9: a malformed backup is refused without changing the data', async () => {
  const { database, documentService } = await renderApp({ records, settings });
  await pressButton('Settings');

  await pickBackupFile(documentService, '{"schema_version": 1, mood_entries}');

  expect(await screen.findByText(/It isn’t a readable JSON file/)).toBeOnTheScreen();
  expect(await fetchUserData(database)).toEqual(BACKUP_V1_DATA);
});
