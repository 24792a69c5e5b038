import { buildMoodEntries } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { BACKUP_V1_DATA, BACKUP_V1_TEXT } from '../../../test/backup-fixture';
import { pickBackupFile } from '../../../test/data-transfer-actions';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp } from '../../../test/render-app';
import { flushUpdates, pressButton, pressControl } from '../../../test/user-actions';
import { fetchUserData } from '../../database/user-data';

const moodEntries = buildMoodEntries('2026-06-01', [3, 4, 5]);
const DAYLIO_CSV =
  'full_date,date,weekday,time,mood,activities,note\n2026-05-01,May 1,Friday,20:00,good,,\n';

async function openRestoreScreen(content = BACKUP_V1_TEXT, sizeBytes?: number) {
  const app = await renderApp({
    records: { moodEntries },
    configureServices: (services) => {
      services.reminderScheduler.permission = 'granted';
    },
  });
  await pressButton('Settings');
  await pickBackupFile(app.documentService, content, sizeBytes);
  return app;
}

async function completeRestore() {
  const app = await openRestoreScreen();
  await pressButton('Replace all data');
  await screen.findByText('Your backup is restored');
  await flushUpdates();
  return app;
}

describe('the restore question', () => {
  it.each([
    ['the date range of the file', 'Jan 4, 2027 – Jan 5, 2027'],
    ['the date range that it replaces', 'Jun 1, 2026 – Jun 3, 2026'],
    ['the number of check-ins that it replaces', '3'],
  ])('shows %s', async (_description, expectedText) => {
    await openRestoreScreen();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('replaces all data on confirmation', async () => {
    const { database } = await completeRestore();

    expect(await fetchUserData(database)).toEqual(BACKUP_V1_DATA);
  });

  it('schedules the reminders of the file', async () => {
    const { reminderScheduler } = await completeRestore();

    expect(reminderScheduler.scheduledReminders[0]?.timestamp).toBe(
      new Date('2027-01-06T21:00').getTime(),
    );
  });

  it('stays on screen with an error if the database is read-only', async () => {
    const { connection } = await openRestoreScreen();
    setReadOnly(connection, true);

    await pressButton('Replace all data');

    expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace all data' })).toBeEnabled();
  });
});

describe('a restore from Onboarding', () => {
  it.each([
    [['21:00'], 'granted'],
    [[], 'requestable'],
  ])('with the reminders %j leaves the notification permission %s', async (times, expected) => {
    const app = await renderApp({ settings: { onboardingDone: false } });
    const content = BACKUP_V1_TEXT.replace('["08:30", "21:00"]', JSON.stringify(times));
    await pickBackupFile(app.documentService, content);

    await pressButton('Restore backup');
    await screen.findByText('How are you today?');

    expect(app.reminderScheduler.permission).toBe(expected);
  });

  it('states that health access must be granted again', async () => {
    const { documentService } = await renderApp({ settings: { onboardingDone: false } });
    const content = BACKUP_V1_TEXT.replace('"health_enabled": false', '"health_enabled": true');

    await pickBackupFile(documentService, content);

    expect(await screen.findByText(/can’t include access to Apple Health/)).toBeVisible();
  });
});

describe('a refused file', () => {
  it.each([
    [/Its end is missing/, BACKUP_V1_TEXT.slice(0, 900)],
    [/It isn’t a backup from this app/, '[]'],
    [/a newer version of this app/, '{"schema_version": 2}'],
    [/The table “mood_entries” is missing/, '{"schema_version": 1}'],
    [
      /Row 2 of the table “mood_entries” has a missing or invalid value/,
      BACKUP_V1_TEXT.replace('"score": 5', '"score": 6'),
    ],
    [
      /Row 2 of the table “mood_entries” is a second entry for Jan 5, 2027/,
      BACKUP_V1_TEXT.replace('2027-01-04', '2027-01-05'),
    ],
    [
      /Row 2 of the table “habit_logs” belongs to a habit that isn’t in the file/,
      BACKUP_V1_TEXT.replace('"id": "run"', '"id": "swim"'),
    ],
  ])('gets the message %s', async (expectedMessage, content) => {
    await openRestoreScreen(content);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is not read if it is over 100 MB', async () => {
    const { documentService } = await openRestoreScreen(BACKUP_V1_TEXT, 200_000_000);

    expect(await screen.findByText(/larger than 100 MB/)).toBeOnTheScreen();
    expect(documentService.readCount).toBe(0);
  });

  it('can be replaced with another file', async () => {
    const { documentService } = await openRestoreScreen('Dear diary');
    documentService.setPickedFile({ name: 'other.json', content: BACKUP_V1_TEXT });

    await pressButton('Choose another file');

    expect(await screen.findByText('Replace all data?')).toBeOnTheScreen();
  });

  it('opens in the import preview if it is from another app', async () => {
    await openRestoreScreen(DAYLIO_CSV);

    await pressButton('Import this file');

    expect(await screen.findByText(/May 1, 2026/)).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it('reinstates the replaced data from the Restore screen', async () => {
    const { database } = await completeRestore();

    await pressButton('Undo restore');

    await screen.findByText('Your earlier data is back.');
    expect(await fetchUserData(database)).toMatchObject({ moodEntries, habits: [] });
  });

  it('reinstates the replaced data from Settings', async () => {
    const { database } = await completeRestore();
    await pressButton('Done');

    await pressButton(/Undo restore/);

    await screen.findByText('Your earlier data is back.');
    expect(await fetchUserData(database)).toMatchObject({ moodEntries, habits: [] });
  });

  it('is removed from Settings after the next check-in', async () => {
    await completeRestore();
    await pressButton('Done');
    await pressButton('Today');

    await pressControl('radio', /Good/);
    await pressButton('Save');

    await pressButton('Settings');
    expect(screen.queryByText('Undo restore')).toBeNull();
  });
});
