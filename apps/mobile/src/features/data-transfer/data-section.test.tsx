import { parseBackup } from '@mood-habit-journal/domain';
import { buildMoodEntries } from '@mood-habit-journal/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { createBackupFile, submitDeleteAll } from '../../../test/data-transfer-actions';
import { createDeferred } from '../../../test/deferred';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, type RenderAppOptions, renderTab } from '../../../test/render-app';
import { enterText, flushUpdates, pressButton } from '../../../test/user-actions';
import { fetchEntitlement } from '../../database/entitlement';
import { fetchUserData } from '../../database/user-data';
import type { InsightResult } from '../../services/insight-client';

const moodEntries = buildMoodEntries('2026-11-01', Array(30).fill(4));

function renderSettings(options: RenderAppOptions = {}) {
  return renderTab('Settings', { records: { moodEntries }, ...options });
}

describe('backup and export', () => {
  it('shows when a backup file was last created', async () => {
    const { documentService } = await renderSettings();

    await createBackupFile(documentService);

    expect(screen.getByText('Last file created on Jan 6, 2027')).toBeOnTheScreen();
  });

  it('records no backup if the file cannot be written', async () => {
    const { documentService } = await renderSettings();
    documentService.shareError = new Error('ENOSPC');

    await pressButton(/Create a backup/);

    expect(await screen.findByText(/The file couldn’t be created/)).toBeOnTheScreen();
    expect(screen.getByText('None created on this phone yet')).toBeOnTheScreen();
  });

  it("shares the CSV files as one zip with tags in the user's language", async () => {
    const records = { moodEntries: moodEntries.map((entry) => ({ ...entry, tags: ['calm'] })) };
    const { documentService } = await renderSettings({ records });

    await pressButton(/Export as CSV/);

    await waitFor(() =>
      expect(documentService.sharedFiles).toMatchObject([
        { name: 'mood-journal-csv-2027-01-06.zip' },
      ]),
    );
    expect(Buffer.from(documentService.sharedFiles[0]?.content ?? '').toString()).toContain(
      '2026-11-01,4,Calm',
    );
  });

  it('shares a JSON export that is a valid backup', async () => {
    const { documentService } = await renderSettings();

    await pressButton('Export as JSON');

    await waitFor(() => expect(documentService.sharedFiles).toHaveLength(1));
    const bytes = Buffer.from(documentService.sharedFiles[0]?.content ?? '');
    expect(parseBackup(bytes).moodEntries).toEqual(moodEntries);
  });
});

describe('the backup reminder', () => {
  it.each(['Not now', 'Create a backup'])(
    'is removed from Today after "%s"',
    async (buttonName) => {
      await renderApp({ records: { moodEntries } });
      await screen.findByText('Time for a backup?');

      await pressButton(buttonName);

      await waitFor(() => expect(screen.queryByText('Time for a backup?')).not.toBeOnTheScreen());
    },
  );

  it('shows an error if its dismissal cannot be saved', async () => {
    const { connection } = await renderApp({ records: { moodEntries } });
    setReadOnly(connection, true);

    await pressButton('Not now');

    expect(await screen.findByText(/That couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('Delete all', () => {
  it('deletes nothing without the confirmation word', async () => {
    const { database } = await renderSettings();

    await submitDeleteAll('yes');

    expect(await fetchUserData(database)).toMatchObject({ moodEntries });
  });

  it('accepts the word DELETE in German', async () => {
    await renderApp({ settings: { language: 'de' } });
    await pressButton('Einstellungen');
    await pressButton('Alle Daten löschen');

    await enterText('Gib zur Bestätigung DELETE ein', 'DELETE');

    expect(screen.getByRole('button', { name: 'Alles löschen' })).toBeEnabled();
  });

  it('returns to Onboarding', async () => {
    await renderSettings();

    await submitDeleteAll();

    expect(await screen.findByText('Already keep a diary?')).toBeOnTheScreen();
  });

  it('removes the generated files', async () => {
    const { documentService } = await renderSettings();
    await createBackupFile(documentService);

    await submitDeleteAll();

    expect(documentService.sharedFiles).toEqual([]);
  });

  it('cancels the reminders', async () => {
    const { reminderScheduler } = await renderSettings({
      settings: { reminderTimes: ['21:00'] },
      configureServices: (services) => {
        services.reminderScheduler.permission = 'granted';
      },
    });
    expect(reminderScheduler.scheduledReminders).not.toEqual([]);

    await submitDeleteAll();

    expect(reminderScheduler.scheduledReminders).toEqual([]);
  });

  it('discards a server reply that arrives afterwards', async () => {
    const response = createDeferred<InsightResult>();
    const { database, insightClient } = await renderSettings({
      configureServices: (services) => {
        services.insightClient.result = response.promise;
      },
    });
    await waitFor(() => expect(insightClient.requests).toHaveLength(1));
    await submitDeleteAll();

    await flushUpdates(() => response.resolve({ status: 'ready', text: 'A steady week.' }));

    expect(await fetchUserData(database)).toMatchObject({ insights: [] });
  });

  it('reads the entitlement from the store again', async () => {
    const { database, clock } = await renderSettings({ isPaid: true });
    clock.localTime = '2027-01-06T12:30';

    await submitDeleteAll();

    expect(await fetchEntitlement(database)).toMatchObject({
      tier: 'pro',
      lastChecked: new Date('2027-01-06T12:30').getTime(),
    });
  });

  it('keeps the typed word with an error if the database is read-only', async () => {
    const { connection } = await renderSettings();
    setReadOnly(connection, true);

    await submitDeleteAll();

    expect(await screen.findByText(/Not everything could be deleted/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('DELETE')).toBeOnTheScreen();
  });
});
