import { buildMoodEntries, buildMoodTag } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { fetchMoodEntry } from '../../src/database/mood-entries';
import { fetchUserData } from '../../src/database/user-data';
import { BACKUP_V1_TEXT } from '../backup-fixture';
import { pickBackupFile, submitDeleteAll } from '../data-transfer-actions';
import { createDeferred } from '../deferred';
import type { FakeServices } from '../fakes/fake-services';
import { renderApp, TODAY } from '../render-app';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  setSwitch,
} from '../user-actions';

async function restoreBackup({ documentService }: FakeServices) {
  await pressButton('Settings');
  await pickBackupFile(documentService, BACKUP_V1_TEXT);
  await pressButton('Restore backup');
  await advanceTime(0);
  await pressButton('Done');
  await pressButton('Today');
}

describe('tags that were chosen without a face before a restore', () => {
  it('do not hide the restored check-in of that day', async () => {
    const app = await renderApp({ localTime: '2027-01-05T12:00' });
    await pressControl('checkbox', 'Tired');

    await restoreBackup(app);

    expect(screen.getByRole('button', { name: /^Edit check-in: Great/ })).toBeOnTheScreen();
  });

  it('do not add a removed tag to the next check-in', async () => {
    const app = await renderApp({
      records: { moodTags: [buildMoodTag({ key: 'choir', customLabel: 'Choir' })] },
    });
    await pressButton('Show all tags');
    await pressControl('checkbox', 'Choir');
    await restoreBackup(app);

    await pressControl('radio', 'Good');
    await pressButton('Save');

    expect(await fetchMoodEntry(app.database, TODAY)).toMatchObject({ tags: [] });
  });
});

it('stores the last text if the user reverts an edit while two saves are pending', async () => {
  const { database } = await renderApp();
  await pressButton(/^Journal/);
  const slowWrite = createDeferred<undefined>();
  void database.write(() => slowWrite.promise);
  await enterText('Journal entry', 'Rain');
  await advanceTime(1000);
  await enterText('Journal entry', '');
  await advanceTime(1000);
  await enterText('Journal entry', 'Rain');

  await flushUpdates(() => slowWrite.resolve(undefined));
  await pressButton('Done');

  expect(await fetchUserData(database)).toMatchObject({ journalEntries: [{ body: 'Rain' }] });
});

it.each([
  ['turns AI wording off', () => setSwitch('AI wording', false)],
  ['deletes all data', () => submitDeleteAll()],
])('sends no request if the user %s during the network check', async (_title, performAction) => {
  const networkCheck = createDeferred<boolean>();
  const { insightClient } = await renderApp({
    records: { moodEntries: buildMoodEntries(TODAY, [2]) },
    configureServices: ({ networkMonitor }) =>
      (networkMonitor.isOnline = () => networkCheck.promise),
  });
  await pressButton('Settings');
  await performAction();

  await flushUpdates(() => networkCheck.resolve(true));

  expect(insightClient.requests).toEqual([]);
});
