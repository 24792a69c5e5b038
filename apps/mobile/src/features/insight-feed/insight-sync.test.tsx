import type { InsightRequest } from '@mood-habit-journal/domain';
import {
  buildHabit,
  buildJournalEntry,
  buildMoodEntries,
  buildMoodEntry,
  buildMoodTag,
  buildUserData,
} from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { createDeferred } from '../../../test/deferred';
import { fetchAllInsights, SEVEN_DAYS } from '../../../test/insight-records';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { createTemporaryDatabasePath } from '../../../test/temporary-database-path';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  resumeApp,
  setSwitch,
} from '../../../test/user-actions';
import { DAILY_PROMPT } from '../../database/daily-prompt';
import { fetchDeviceValue } from '../../database/device-values';
import { updateSettings } from '../../database/settings';
import { deleteAllData, fetchUserData, restoreUserData } from '../../database/user-data';
import type { InsightResult } from '../../services/insight-client';

const AI_RESULT = { status: 'ready', text: 'AI text about {habit}.' } as const;

/** Renders an unlogged day 8, on which the first insight is the only request. */
function renderWithResult(
  result: InsightResult | Promise<InsightResult>,
  options: RenderAppOptions = {},
) {
  return renderApp({
    records: SEVEN_DAYS,
    localTime: '2027-01-07T12:00:00',
    configureServices: ({ insightClient }) => {
      insightClient.result = result;
    },
    ...options,
  });
}

/** Holds the first response until `sendResponse`. Later requests get canned sentences. */
async function renderWithPendingResponse(options: RenderAppOptions = {}) {
  const response = createDeferred<InsightResult>();
  const app = await renderWithResult(response.promise, options);
  app.insightClient.result = null;
  return {
    ...app,
    sendResponse: (result: InsightResult = AI_RESULT) =>
      flushUpdates(() => response.resolve(result)),
  };
}

function listKinds(requests: InsightRequest[]) {
  return requests.map(({ kind }) => kind).sort();
}

describe('retries', () => {
  it('retries on reconnect', async () => {
    const app = await renderApp({
      records: SEVEN_DAYS,
      configureServices: ({ networkMonitor }) => networkMonitor.setOnline(false),
    });

    await flushUpdates(() => app.networkMonitor.setOnline(true));

    expect(await fetchAllInsights(app.database)).toMatchObject([{ status: 'ready' }]);
  });

  it.each([
    [undefined, '12:00:01', 1],
    [undefined, '12:00:05', 2],
    [600_000, '12:09:00', 1],
    [600_000, '12:10:00', 2],
  ])(
    'with retryAfterMs %s, a foreground event at %s makes %i requests in all',
    async (retryAfterMs, time, expectedCount) => {
      const app = await renderWithResult({ status: 'failed', retryAfterMs });

      await resumeApp(app, `2027-01-07T${time}`);

      expect(app.insightClient.requests).toHaveLength(expectedCount);
    },
  );

  it('retries when the backoff ends while the app is open', async () => {
    const app = await renderWithResult({ status: 'failed' });

    app.clock.localTime = '2027-01-07T12:00:05';
    await advanceTime(5_000);

    expect(app.insightClient.requests).toHaveLength(2);
  });

  it('retries after a restart', async () => {
    const databasePath = createTemporaryDatabasePath();
    await renderWithPendingResponse({ databasePath });
    screen.unmount();

    const { database } = await renderWithResult(AI_RESULT, { databasePath });

    expect(await fetchAllInsights(database)).toMatchObject([{ text: 'AI text about Run.' }]);
  });

  it('rejects a response that omits the name placeholder', async () => {
    const { database } = await renderWithResult({ status: 'ready', text: 'Running is good.' });

    expect(await fetchAllInsights(database)).toMatchObject([{ status: 'failed' }]);
  });

  it('recovers after a response could not be written', async () => {
    const app = await renderWithPendingResponse();
    setReadOnly(app.connection, true);
    await app.sendResponse();

    setReadOnly(app.connection, false);
    await resumeApp(app);

    expect(await fetchAllInsights(app.database)).toMatchObject([{ status: 'ready' }]);
  });
});

describe('races', () => {
  it('makes one request for two simultaneous foreground events', async () => {
    const { appLifecycle, clock, insightClient } = await renderWithResult({ status: 'failed' });
    clock.localTime = '2027-01-07T12:30';

    await flushUpdates(() => {
      appLifecycle.setState('active');
      appLifecycle.setState('active');
    });

    expect(insightClient.requests).toHaveLength(2);
  });

  it('discards an insight response after Delete all', async () => {
    const { database, sendResponse } = await renderWithPendingResponse();

    await flushUpdates(() => deleteAllData(database));
    await sendResponse();

    expect(await fetchAllInsights(database)).toEqual([]);
  });

  it('discards a prompt response after Delete all', async () => {
    const { database, sendResponse } = await renderWithPendingResponse({
      records: { moodEntries: [buildMoodEntry({ date: '2027-01-07' })] },
    });

    await flushUpdates(() => deleteAllData(database));
    await sendResponse({ status: 'ready', text: 'Why?' });

    expect(await fetchDeviceValue(database, DAILY_PROMPT)).toBeNull();
  });

  it('discards a response after another diary is restored', async () => {
    const { database, clock, sendResponse } = await renderWithPendingResponse();
    const backup = buildUserData({
      moodEntries: buildMoodEntries('2026-12-01', Array(7).fill(3)),
    });

    await flushUpdates(() => restoreUserData(database, backup, clock.getNow()));
    await sendResponse();

    expect(await fetchAllInsights(database)).toMatchObject([
      { text: expect.stringContaining('3.0 out of 5 over 7 check-ins') },
    ]);
  });

  it('requests the text again if the language changes before the response', async () => {
    const { database, sendResponse } = await renderWithPendingResponse();

    await flushUpdates(() => updateSettings(database, { language: 'de' }));
    await sendResponse();

    expect(await fetchAllInsights(database)).toMatchObject([
      { language: 'de', text: expect.stringContaining('2,2 Punkte höher') },
    ]);
  });

  it('generates no second first insight after a restart', async () => {
    const databasePath = createTemporaryDatabasePath();
    await renderWithResult(AI_RESULT, { databasePath });
    screen.unmount();

    const { database } = await renderApp({ databasePath, localTime: '2027-01-07T13:00' });

    expect(await fetchAllInsights(database)).toMatchObject([{ text: 'AI text about Run.' }]);
  });

  it('generates no second first insight after a restore', async () => {
    const { database, clock, insightClient } = await renderWithResult(AI_RESULT);
    const backup = await fetchUserData(database);

    await flushUpdates(() => deleteAllData(database));
    await flushUpdates(() => restoreUserData(database, backup, clock.getNow()));

    expect(await fetchAllInsights(database)).toHaveLength(1);
    expect(insightClient.requests).toHaveLength(1);
  });
});

describe('privacy', () => {
  it('sends no user text or record id in any kind of request', async () => {
    const { insightClient } = await renderApp({
      isPaid: true,
      records: {
        habits: [buildHabit({ id: 'MARKER-id', name: 'MARKER habit' })],
        habitLogs: SEVEN_DAYS.habitLogs.map((log) => ({ ...log, habitId: 'MARKER-id' })),
        moodTags: [
          buildMoodTag({ key: 'MARKER-key', customLabel: 'MARKER tag' }),
          buildMoodTag({ key: 'work', labelKey: 'work', customLabel: 'MARKER renamed tag' }),
        ],
        moodEntries: buildMoodEntries('2026-12-28', [1, 1, 1, 5, 5, 4, 4, 2, 2, 3]).map(
          (entry) => ({ ...entry, tags: entry.score < 4 ? ['MARKER-key', 'work'] : [] }),
        ),
        journalEntries: [buildJournalEntry({ prompt: 'MARKER prompt', body: 'MARKER body' })],
      },
    });

    await advanceTime(500);

    expect(listKinds(insightClient.requests)).toEqual(['coaching', 'first', 'prompt', 'weekly']);
    expect(JSON.stringify(insightClient.requests)).not.toContain('MARKER');
  });

  it('sends one generated install id with every request', async () => {
    const { insightClient } = await renderApp({
      records: SEVEN_DAYS,
      configureServices: (services) => {
        jest.spyOn(services.insightClient, 'requestText');
        jest.spyOn(services.idGenerator, 'generateId').mockReturnValueOnce('1-2-3-4-5');
      },
    });

    expect(jest.mocked(insightClient.requestText).mock.calls).toEqual([
      [expect.anything(), '1-2-3-4-5'],
      [expect.anything(), '1-2-3-4-5'],
    ]);
  });

  it('requests no queued paid insight after a downgrade', async () => {
    const { entitlementStore, insightClient, sendResponse } = await renderWithPendingResponse({
      isPaid: true,
    });
    await advanceTime(500);

    await flushUpdates(() => entitlementStore.setSubscription(null));
    await sendResponse();

    expect(listKinds(insightClient.requests)).toEqual(['first']);
  });

  it('requests no paid insight for a free user', async () => {
    const { insightClient } = await renderApp({ records: SEVEN_DAYS });

    await advanceTime(500);

    expect(listKinds(insightClient.requests)).toEqual(['first', 'prompt']);
  });

  it('makes no request if the AI switch is turned off in Onboarding', async () => {
    const { database, insightClient } = await renderApp({
      records: SEVEN_DAYS,
      settings: { onboardingDone: false },
    });

    await setSwitch('AI wording', false);
    await pressButton('Get started');

    expect(insightClient.requests).toEqual([]);
    expect(await fetchAllInsights(database)).toMatchObject([{ status: 'ready' }]);
  });

  it('sends no queued request after the AI switch is turned off in Settings', async () => {
    const { insightClient, sendResponse } = await renderWithPendingResponse({
      localTime: '2027-01-06T12:00',
    });

    await pressButton('Settings');
    await setSwitch('AI wording', false);
    await sendResponse();

    expect(insightClient.requests).toHaveLength(1);
  });
});
