import { buildMoodEntries } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { PRO_SUBSCRIPTION } from '../../../test/fakes/fake-entitlement-store';
import { fetchAllInsights, SEVEN_DAYS, SIX_DAYS } from '../../../test/insight-records';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, renderTab } from '../../../test/render-app';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  resumeApp,
  setSwitch,
} from '../../../test/user-actions';
import { fetchLatestInsights } from '../../database/insights';

const WEEKLY_TEXT = /Your mood averaged 4.5 out of 5 over 4 check-ins/;
const COACHING_TEXT = /“Run” .*4 (times|of the last seven)/;
const SUPPORT_TITLE = 'It’s been a hard few days';
const AD_TEXT = 'Test ad';
const LOW_DAYS = { moodEntries: buildMoodEntries('2027-01-04', [1, 1, 1]) };

function openFailedInsight(retryAfterMs?: number) {
  return renderTab('Insights', {
    records: SEVEN_DAYS,
    configureServices: ({ insightClient }) => {
      insightClient.result = { status: 'failed', retryAfterMs };
    },
  });
}

describe('paid cards', () => {
  it.each([/Weekly insight/, /Daily coaching/])(
    'opens the Paywall from %s for a free user',
    async (name) => {
      await renderTab('Insights', { records: SIX_DAYS });

      await pressButton(name);

      expect(screen.getByText('Get more with Pro')).toBeVisible();
    },
  );

  it.each([WEEKLY_TEXT, COACHING_TEXT])('shows %s after an upgrade', async (text) => {
    const { entitlementStore } = await renderTab('Insights', { records: SIX_DAYS });

    await flushUpdates(() => entitlementStore.setSubscription(PRO_SUBSCRIPTION));

    expect(await screen.findByText(text)).toBeVisible();
  });

  it('shows "not enough data" for a week with three logged days', async () => {
    await renderTab('Insights', {
      isPaid: true,
      records: { moodEntries: SIX_DAYS.moodEntries.slice(1) },
    });

    expect(screen.getByText(/Not enough data for last week/)).toBeVisible();
  });

  it.each([
    ['coaching', 'day', ['coaching-2027-01-05', 'coaching-2027-01-06']],
    ['weekly', 'week', ['weekly-2027-01-03']],
  ])('generates one %s insight a %s', async (kind, _period, expectedIds) => {
    const app = await renderTab('Insights', { isPaid: true, records: SIX_DAYS });
    await screen.findByText(COACHING_TEXT);

    await resumeApp(app, '2027-01-07T08:00');
    await resumeApp(app, '2027-01-07T09:00');
    await advanceTime(500);

    const insights = await fetchLatestInsights(app.database, ['first', kind], 10);
    expect(insights.map(({ id }) => id).sort()).toEqual(expectedIds);
  });

  it("drops yesterday's coaching from the queue", async () => {
    const app = await renderTab('Insights', {
      isPaid: true,
      records: SIX_DAYS,
      configureServices: ({ networkMonitor }) => networkMonitor.setOnline(false),
    });
    await screen.findByText(COACHING_TEXT);
    await resumeApp(app, '2027-01-07T08:00');
    await advanceTime(500);

    await flushUpdates(() => app.networkMonitor.setOnline(true));

    expect(app.insightClient.requests).toMatchObject([
      { kind: 'coaching', stats: { days_scheduled: 7 } },
      { kind: 'weekly' },
    ]);
  });

  it('does not back-fill a missed week', async () => {
    const { database } = await renderApp({
      isPaid: true,
      records: SIX_DAYS,
      localTime: '2027-01-11T08:00',
    });

    await advanceTime(500);

    expect(await fetchAllInsights(database)).toMatchObject([{ kind: 'coaching' }]);
  });

  it('keeps received coaching readable after a downgrade', async () => {
    const { entitlementStore } = await renderTab('Insights', { isPaid: true, records: SIX_DAYS });
    await screen.findByText(COACHING_TEXT);

    await flushUpdates(() => entitlementStore.setSubscription(null));
    await pressButton('All insights');

    expect(screen.getByText(COACHING_TEXT)).toBeVisible();
  });
});

describe('Retry', () => {
  it('replaces the template with the AI text', async () => {
    const { insightClient } = await openFailedInsight();
    insightClient.result = { status: 'ready', text: 'AI text about {habit}.' };

    await pressButton('Retry');

    expect(screen.getByText('AI text about Run.')).toBeVisible();
  });

  it('shows a toast during a Retry-After', async () => {
    await openFailedInsight(60_000);

    await pressButton('Retry');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t available right now/);
  });

  it('explains that the phone is offline', async () => {
    const { networkMonitor } = await openFailedInsight();
    await flushUpdates(() => networkMonitor.setOnline(false));

    await pressButton('Retry');

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('shows an error if the database is read-only', async () => {
    const { connection } = await openFailedInsight();
    setReadOnly(connection, true);

    await pressButton('Retry');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('support card', () => {
  it('links to the helpline directory', async () => {
    const { linkOpener } = await renderApp({ records: LOW_DAYS });

    await pressButton('Find a helpline');

    expect(linkOpener.openedUrls).toEqual(['https://findahelpline.com']);
  });

  it('replaces the ad', async () => {
    await renderApp({ records: LOW_DAYS });

    expect(screen.queryByText(AD_TEXT)).toBeNull();
  });

  it('is replaced by the ad when dismissed', async () => {
    await renderApp({ records: LOW_DAYS });

    await pressButton('Dismiss');

    expect(screen.queryByText(SUPPORT_TITLE)).toBeNull();
    expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();
  });

  it('stays visible if the dismissal cannot be saved', async () => {
    const { connection } = await renderApp({ records: LOW_DAYS });
    setReadOnly(connection, true);

    await pressButton('Dismiss');

    expect(screen.getByText(SUPPORT_TITLE)).toBeVisible();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  it('does not return on the next day', async () => {
    const app = await renderApp({ records: LOW_DAYS });

    await resumeApp(app, '2027-01-07T08:00');

    expect(screen.queryByText(SUPPORT_TITLE)).toBeNull();
  });
});

describe('AI switch', () => {
  it('stays on if the change cannot be saved', async () => {
    const { connection } = await renderApp({ settings: { onboardingDone: false } });
    setReadOnly(connection, true);

    await setSwitch('AI wording', false);

    expect(screen.getByRole('switch', { name: 'AI wording' })).toBeChecked();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});
