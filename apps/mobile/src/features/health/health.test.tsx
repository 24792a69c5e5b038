import { buildMoodEntry } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../test/fakes/fake-services';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, type RenderAppOptions, renderTab, TODAY } from '../../../test/render-app';
import { flushUpdates, pressButton, resumeApp, setSwitch } from '../../../test/user-actions';
import { createDeferred } from '../../../test/deferred';
import type { Database } from '../../database/database';
import { fetchHealthDays } from '../../database/health-days';
import { saveMoodEntry } from '../../database/mood-entries';
import { deleteAllData } from '../../database/user-data';

const ALL_DATES = { start: '2000-01-01', end: '2099-12-31' };
const STORED_DAY = { date: '2027-01-04', steps: 4000, sleepMinutes: 400, syncedAt: 1 };
const NO_DATA_NOTE = /Either access is off or nothing was recorded/;

function grantAccess({ healthSource }: FakeServices) {
  healthSource.isAccessRequested = true;
  healthSource.addDay({ date: TODAY, steps: 9000, sleepMinutes: 450 });
  healthSource.addDay({ date: '2025-03-01', steps: 2000, sleepMinutes: 480 });
  healthSource.addDay({ date: '2025-02-28', steps: 1000 });
}

function renderSettings(options: RenderAppOptions = {}) {
  return renderTab('Settings', { configureServices: grantAccess, ...options });
}

function renderConnectedSettings(options: RenderAppOptions = {}) {
  return renderSettings({
    settings: { healthEnabled: true },
    records: { healthDays: [STORED_DAY] },
    ...options,
  });
}

async function fetchStoredDates(database: Database) {
  const days = await fetchHealthDays(database, ALL_DATES);
  return days.map((day) => day.date).sort();
}

function getHealthSwitch() {
  return screen.getByRole('switch', { name: 'Apple Health' });
}

describe('connecting', () => {
  it('is not offered without a health store', async () => {
    await renderSettings({
      configureServices: ({ healthSource }) => (healthSource.isAvailable = false),
    });

    expect(screen.queryByText('Apple Health')).not.toBeOnTheScreen();
  });

  it('stores the health days from Onboarding', async () => {
    const { database, healthSource } = await renderApp({ settings: { onboardingDone: false } });
    healthSource.addDay({ date: TODAY, steps: 9000, sleepMinutes: 450 });

    await setSwitch('Apple Health', true);

    expect(await fetchHealthDays(database, ALL_DATES)).toMatchObject([
      { date: TODAY, steps: 9000, sleepMinutes: 450 },
    ]);
  });

  it('backfills to the earliest mood date', async () => {
    const { database } = await renderSettings({
      records: { moodEntries: [buildMoodEntry({ date: '2025-03-01' })] },
    });

    await setSwitch('Apple Health', true);

    expect(await fetchStoredDates(database)).toEqual(['2025-03-01', TODAY]);
  });

  it('adds newly readable sleep to days that are already stored', async () => {
    const { database } = await renderSettings({
      records: {
        moodEntries: [buildMoodEntry({ date: '2025-03-01' })],
        healthDays: [{ ...STORED_DAY, date: '2025-03-01', sleepMinutes: null }, STORED_DAY],
      },
    });

    await setSwitch('Apple Health', true);

    expect(await fetchHealthDays(database, ALL_DATES)).toContainEqual(
      expect.objectContaining({ date: '2025-03-01', sleepMinutes: 480 }),
    );
  });

  it.each([
    { day: { date: '2026-12-08', steps: 10 }, checked: true },
    { day: { date: '2026-12-08', sleepMinutes: 480 }, checked: true },
    { day: { date: '2026-12-07', steps: 10, sleepMinutes: 480 }, checked: false },
  ])('sets the switch to $checked if the only data is $day', async ({ day, checked }) => {
    await renderSettings({ configureServices: ({ healthSource }) => healthSource.addDay(day) });

    await setSwitch('Apple Health', true);

    expect(screen.getByRole('switch', { name: 'Apple Health', checked })).toBeOnTheScreen();
  });

  it('explains both causes of an empty result', async () => {
    const { healthSource } = await renderSettings();
    healthSource.isAccessDenied = true;

    await setSwitch('Apple Health', true);

    expect(screen.getByText(NO_DATA_NOTE)).toBeOnTheScreen();
  });

  it('reports a failed read', async () => {
    const { healthSource } = await renderSettings();
    jest.spyOn(healthSource, 'readSamples').mockRejectedValue(new Error('Database inaccessible'));

    await setSwitch('Apple Health', true);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be read/);
  });

  it('leaves the switch off after a failed read', async () => {
    const { healthSource } = await renderSettings();
    jest.spyOn(healthSource, 'readSamples').mockRejectedValue(new Error('Database inaccessible'));

    await setSwitch('Apple Health', true);

    expect(getHealthSwitch()).not.toBeChecked();
  });

  it('reports a read-only database', async () => {
    const { connection } = await renderSettings();
    setReadOnly(connection, true);

    await setSwitch('Apple Health', true);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  it('leaves the switch off on a read-only database', async () => {
    const { connection } = await renderSettings();
    setReadOnly(connection, true);

    await setSwitch('Apple Health', true);

    expect(getHealthSwitch()).not.toBeChecked();
  });
});

describe('syncing', () => {
  it('stores late samples on foreground', async () => {
    const app = await renderConnectedSettings();
    app.healthSource.addDay({ date: '2027-01-05', sleepMinutes: 430 });

    await resumeApp(app);

    expect(await fetchStoredDates(app.database)).toEqual(['2027-01-04', '2027-01-05', TODAY]);
  });

  it('reads only the recent days once the history is stored', async () => {
    const app = await renderSettings({
      records: { moodEntries: [buildMoodEntry({ date: '2025-03-01' })] },
    });
    await setSwitch('Apple Health', true);
    app.healthSource.readRanges.length = 0;

    await resumeApp(app);

    expect(app.healthSource.readRanges).toEqual([{ start: '2026-12-07', end: '2027-01-07' }]);
  });

  it('keeps past days unchanged after a change of time zone', async () => {
    const app = await renderConnectedSettings();
    app.healthSource.addDay({ date: STORED_DAY.date, steps: 100, sleepMinutes: 100 });
    const shiftedNow = app.clock.getNow();
    const initialOffsetMinutes = shiftedNow.getTimezoneOffset();
    jest.spyOn(shiftedNow, 'getTimezoneOffset').mockReturnValue(initialOffsetMinutes + 600);
    jest.spyOn(app.clock, 'getNow').mockReturnValue(shiftedNow);

    await resumeApp(app);

    expect(await fetchHealthDays(app.database, ALL_DATES)).toContainEqual(STORED_DAY);
  });

  it('fills a gap of more than 30 days', async () => {
    const app = await renderConnectedSettings({ records: {} });
    app.healthSource.addDay({ date: '2027-01-20', steps: 5000 });
    app.healthSource.addDay({ date: '2027-04-01', steps: 6000 });

    await resumeApp(app, '2027-04-01T12:00');

    expect(await fetchStoredDates(app.database)).toEqual([TODAY, '2027-01-20', '2027-04-01']);
  });

  it('extends the backfill when an earlier mood is added', async () => {
    const { database, clock } = await renderConnectedSettings({ records: {} });

    await flushUpdates(() =>
      saveMoodEntry(database, buildMoodEntry({ date: '2025-03-01' }), clock.getNow()),
    );

    expect(await fetchStoredDates(database)).toEqual(['2025-03-01', TODAY]);
  });

  it('turns the switch off with a note after access is revoked', async () => {
    const app = await renderConnectedSettings();
    app.healthSource.isAccessDenied = true;

    await resumeApp(app);

    expect(getHealthSwitch()).not.toBeChecked();
    expect(screen.getByText(NO_DATA_NOTE)).toBeOnTheScreen();
  });

  it('keeps the stored days after access is revoked', async () => {
    const app = await renderConnectedSettings();
    app.healthSource.isAccessDenied = true;

    await resumeApp(app);

    expect(await fetchStoredDates(app.database)).toEqual(['2027-01-04', TODAY]);
  });

  it('makes no query if healthEnabled comes from another phone', async () => {
    const { healthSource } = await renderConnectedSettings({ configureServices: undefined });

    expect(healthSource.readRanges).toEqual([]);
  });

  it('shows a note if healthEnabled comes from another phone', async () => {
    await renderConnectedSettings({ configureServices: undefined });

    expect(screen.getByText(/isn’t connected on this phone yet/)).toBeOnTheScreen();
  });

  it.each([
    ['disconnecting', () => setSwitch('Apple Health', false)],
    ['Delete all', (database: Database) => flushUpdates(() => deleteAllData(database))],
  ])('discards samples that arrive after %s', async (_title, removeDays) => {
    const app = await renderConnectedSettings();
    const samples = await app.healthSource.readSamples(ALL_DATES);
    const pendingRead = createDeferred<typeof samples>();
    jest.spyOn(app.healthSource, 'readSamples').mockReturnValue(pendingRead.promise);
    await resumeApp(app);
    await removeDays(app.database);

    await flushUpdates(() => pendingRead.resolve(samples));

    expect(await fetchStoredDates(app.database)).toEqual([]);
  });

  it('reports a read-only database', async () => {
    const app = await renderConnectedSettings();
    app.healthSource.addDay({ date: '2027-01-05', steps: 100 });
    setReadOnly(app.connection, true);

    await resumeApp(app);

    expect(screen.getByRole('alert')).toHaveTextContent(/Steps and sleep couldn’t be updated/);
  });
});

describe('disconnecting', () => {
  it.each([
    { isConfirmed: true, expectedDates: [] },
    { isConfirmed: false, expectedDates: ['2027-01-04', TODAY] },
  ])(
    'leaves $expectedDates if the answer to the removal is $isConfirmed',
    async ({ isConfirmed, expectedDates }) => {
      const { database, dialogs } = await renderConnectedSettings();
      dialogs.isConfirmed = isConfirmed;

      await setSwitch('Apple Health', false);

      expect(getHealthSwitch()).not.toBeChecked();
      expect(await fetchStoredDates(database)).toEqual(expectedDates);
    },
  );

  it('allows removing the kept days later', async () => {
    const { database } = await renderSettings({ records: { healthDays: [STORED_DAY] } });

    await pressButton('Remove saved steps and sleep');

    expect(await fetchStoredDates(database)).toEqual([]);
  });

  it('reports a read-only database on removal', async () => {
    const { connection } = await renderSettings({ records: { healthDays: [STORED_DAY] } });
    setReadOnly(connection, true);

    await pressButton('Remove saved steps and sleep');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});
