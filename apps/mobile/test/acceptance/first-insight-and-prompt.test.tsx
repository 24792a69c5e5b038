import { NAME_PLACEHOLDER } from '@mood-habit-journal/domain';
import { buildMoodEntries } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { deleteMoodEntry } from '../../src/database/mood-entries';
import { updateSettings } from '../../src/database/settings';
import type { InsightResult } from '../../src/services/insight-client';
import { createDeferred } from '../deferred';
import type { FakeServices } from '../fakes/fake-services';
import { fetchAllInsights, SEVEN_DAYS, SIX_DAYS } from '../insight-records';
import { renderApp } from '../render-app';
import { advanceTime, flushUpdates, pressButton, pressControl, resumeApp } from '../user-actions';

const TEMPLATE_TEXT =
  'On days you completed “Run”, your mood averaged 2.2 points higher (4 days with, 3 without). That could still be chance, so we’ll keep checking.';
const AI_TEXT = `Here’s something to notice. ${TEMPLATE_TEXT}`;
const LOCAL_PROMPT = 'How does your body feel right now?';

function disconnectNetwork({ networkMonitor }: FakeServices) {
  networkMonitor.setOnline(false);
}

async function saveCheckIn(faceName: string) {
  await pressControl('radio', faceName);
  await pressButton('Save');
}

async function renderWithPendingRequest() {
  const response = createDeferred<InsightResult>();
  await renderApp({
    records: SEVEN_DAYS,
    configureServices: ({ insightClient }) => {
      insightClient.result = response.promise;
    },
  });
  return response;
}

describe('first insight', () => {
  it('acceptance check 3: appears with status ready when day 7 is logged', async () => {
    const { database } = await renderApp({ records: SIX_DAYS });

    await saveCheckIn('Okay');
    await pressButton('Insights');

    expect(screen.getByText(AI_TEXT)).toBeVisible();
    expect(await fetchAllInsights(database)).toMatchObject([{ kind: 'first', status: 'ready' }]);
  });

  it('acceptance check 3: appears with status failed and the template when offline', async () => {
    const { database } = await renderApp({
      records: SIX_DAYS,
      configureServices: disconnectNetwork,
    });

    await saveCheckIn('Okay');
    await pressButton('Insights');

    expect(screen.getByText(TEMPLATE_TEXT)).toBeVisible();
    expect(await fetchAllInsights(database)).toMatchObject([{ kind: 'first', status: 'failed' }]);
  });

  it('shows its template while the request is pending', async () => {
    await renderWithPendingRequest();

    expect(screen.getByText(TEMPLATE_TEXT)).toBeVisible();
  });

  it('shows the AI text when the response arrives', async () => {
    const response = await renderWithPendingRequest();

    await flushUpdates(() =>
      response.resolve({ status: 'ready', text: `${NAME_PLACEHOLDER} went with better days.` }),
    );

    expect(screen.getByText(/Run.? went with better days/)).toBeVisible();
  });

  it('does not exist after six logged days', async () => {
    const { database } = await renderApp({ records: SIX_DAYS });

    expect(await fetchAllInsights(database)).toEqual([]);
  });

  it('is updated when a habit is ticked on day 7', async () => {
    const { database } = await renderApp({
      records: { ...SEVEN_DAYS, habitLogs: SEVEN_DAYS.habitLogs.slice(0, 3) },
    });

    await pressControl('checkbox', 'Run');

    expect(await fetchAllInsights(database)).toMatchObject([
      { text: expect.stringContaining('1.6 points higher (4 days with, 3 without)') },
    ]);
  });

  it('is fixed after day 7', async () => {
    const app = await renderApp({ records: SEVEN_DAYS });

    await resumeApp(app, '2027-01-07T09:00');
    await saveCheckIn('Great');

    expect(await fetchAllInsights(app.database)).toMatchObject([{ text: AI_TEXT }]);
  });

  it('is updated on the day of an import', async () => {
    const { database } = await renderApp({
      records: { moodEntries: buildMoodEntries('2026-12-01', Array(15).fill(3)) },
    });

    await saveCheckIn('Great');

    expect(await fetchAllInsights(database)).toMatchObject([{ periodEnd: '2027-01-06' }]);
  });

  it('is updated when a check-in is removed on day 7', async () => {
    const { database } = await renderApp({ records: SEVEN_DAYS });

    await flushUpdates(() => deleteMoodEntry(database, '2026-12-31'));

    expect(await fetchAllInsights(database)).toMatchObject([
      { text: expect.stringContaining('2.0 points higher (3 days with, 3 without)') },
    ]);
  });

  it('shows its template after a change of language', async () => {
    const { database } = await renderApp({ records: SEVEN_DAYS });
    await pressButton('Insights');

    await flushUpdates(() => updateSettings(database, { language: 'de' }));

    expect(
      screen.getByText(/^An Tagen mit der Gewohnheit „Run“ .+ 2,2 Punkte höher/),
    ).toBeVisible();
  });
});

describe('Today', () => {
  it('shows the progress toward the first insight', async () => {
    await renderApp({ records: SIX_DAYS });

    expect(screen.getByRole('progressbar', { name: '6/7 days logged' })).toBeVisible();
  });

  it('shows no progress if a check-in is removed after the first insight', async () => {
    const { database } = await renderApp({ records: SEVEN_DAYS });

    await flushUpdates(() => deleteMoodEntry(database, '2026-12-31'));

    expect(screen.queryByText('6/7 days logged')).toBeNull();
  });

  it('shows the first insight when day 7 is logged', async () => {
    await renderApp({ records: SIX_DAYS });

    await saveCheckIn('Okay');

    expect(screen.getByText(AI_TEXT)).toBeVisible();
  });

  it('opens Insights from the first insight', async () => {
    await renderApp({ records: SEVEN_DAYS });

    await pressButton(/Your first insight/);

    expect(screen.getByRole('heading', { name: 'Last 28 days' })).toBeVisible();
  });

  it('omits the first insight after two days', async () => {
    const app = await renderApp({ records: SEVEN_DAYS });

    await resumeApp(app, '2027-01-08T09:00');

    expect(screen.queryByText('Your first insight')).toBeNull();
  });

  it("shows a subscriber the day's coaching", async () => {
    await renderApp({ records: SIX_DAYS, isPaid: true });

    await advanceTime(1000);

    expect(screen.getByRole('button', { name: /Daily coaching/ })).toBeVisible();
  });
});

describe('journal prompt', () => {
  it('acceptance check 6: is a local one in airplane mode, with no error', async () => {
    await renderApp({ records: SEVEN_DAYS, configureServices: disconnectNetwork });

    expect(screen.getByText(LOCAL_PROMPT)).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is a local one before the check-in', async () => {
    const { insightClient } = await renderApp();

    expect(screen.getByText(LOCAL_PROMPT)).toBeVisible();
    expect(insightClient.requests).toEqual([]);
  });

  it('is the AI prompt after the check-in', async () => {
    await renderApp();

    await saveCheckIn('Good');

    expect(screen.getByText('What made today a 4 out of 5?')).toBeVisible();
  });

  it('is requested once a day', async () => {
    const { insightClient } = await renderApp();
    await saveCheckIn('Good');

    await pressButton(/Edit check-in/);
    await saveCheckIn('Great');

    expect(insightClient.requests).toEqual([
      { kind: 'prompt', language: 'en', stats: { score: 4, tags: [] } },
    ]);
  });

  it('follows a change of language', async () => {
    const { database } = await renderApp({ records: SEVEN_DAYS });

    await flushUpdates(() => updateSettings(database, { language: 'ja' }));

    expect(screen.getByText('今、体の調子はどうですか？')).toBeVisible();
  });

  it('is not requested after its day has ended', async () => {
    const app = await renderApp({ configureServices: disconnectNetwork });
    await saveCheckIn('Good');

    await resumeApp(app, '2027-01-07T09:00');
    await flushUpdates(() => app.networkMonitor.setOnline(true));

    expect(app.insightClient.requests).toEqual([]);
  });
});
