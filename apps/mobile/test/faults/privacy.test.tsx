import { inspect } from 'node:util';
import { buildHabit, buildMoodEntries, buildMoodTag } from '@mood-habit-journal/domain/testing';
import { buildDaylioCsv } from '@mood-habit-journal/domain/testing/import-files';
import { createHttpInsightClient } from '../../src/platform/http-insight-client';
import { pickBackupFile } from '../data-transfer-actions';
import { SEVEN_DAYS } from '../insight-records';
import { renderApp } from '../render-app';
import {
  advanceTime,
  enterText,
  flushUpdates,
  navigateBack,
  pressButton,
  pressControl,
  resumeApp,
} from '../user-actions';
import { fillDisk } from './full-disk';

const RECORDS = {
  habits: [buildHabit({ id: 'MARKER-id', name: 'MARKER habit' })],
  habitLogs: SEVEN_DAYS.habitLogs.map((log) => ({ ...log, habitId: 'MARKER-id' })),
  moodTags: [
    buildMoodTag({ key: 'MARKER-key', customLabel: 'MARKER tag' }),
    buildMoodTag({ key: 'work', labelKey: 'work', customLabel: 'MARKER renamed tag' }),
  ],
  moodEntries: buildMoodEntries('2026-12-28', [2, 2, 2, 5, 5, 4, 4, 1, 1]).map((entry) => ({
    ...entry,
    tags: entry.score < 4 ? ['MARKER-key', 'work'] : [],
  })),
};

async function enterMarkers() {
  await pressButton('Show all tags');
  await pressButton('New tag');
  await enterText('Name', 'MARKER new tag');
  await pressButton('Save');
  await pressControl('checkbox', 'MARKER tag');
  await pressControl('checkbox', 'MARKER renamed tag');
  await pressControl('radio', 'Very low');
  await pressButton(/^Journal/);
  await enterText('Journal entry', 'MARKER body');
  await pressButton('Done');
  await pressButton('Habits');
  await pressButton('Add habit');
  await enterText('Name', 'MARKER new habit');
  await pressButton('Save');
}

/** Uses each feature with a marker in every text, and returns the output of each channel. */
async function recordChannelOutputs() {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const consoleSpies = (['debug', 'error', 'info', 'log', 'warn'] as const).map((methodName) =>
    jest.spyOn(console, methodName).mockImplementation(),
  );
  const AdBanner = jest.fn(() => null);
  const app = await renderApp({
    isPaid: true,
    records: RECORDS,
    settings: { reminderTimes: ['21:00'] },
    configureServices(services) {
      services.reminderScheduler.permission = 'granted';
      const insightClient = createHttpInsightClient('https://insights.invalid');
      Object.assign(services, { AdBanner, insightClient });
    },
  });
  await enterMarkers();

  await pressButton('Settings');
  const daylioCsv = buildDaylioCsv(['2026-12-27,20:00,rad,MARKER activity,MARKER note']);
  await pickBackupFile(app.documentService, daylioCsv);
  await pressButton('Import this file');
  await pressButton('Add to my diary');
  await advanceTime(1000);
  await navigateBack();

  await pressButton('Today');
  await pressButton('Find a helpline');
  await pressButton('Dismiss');
  await pressButton('Music for your mood');
  await pressButton(/Open in Spotify/);
  await navigateBack();
  await flushUpdates(() => app.entitlementStore.setSubscription(null));

  await pressButton(/^Journal/);
  fillDisk(app.connection);
  await enterText('Journal entry', 'MARKER unsaved body');
  await resumeApp(app);
  await pressButton('Done');

  // React logs the error of a failed read.
  await pressButton('All journal entries');
  app.connection.executeScript('drop table journal_entries');
  await enterText('Search your journal', 'MARKER\0 search');

  const outputs = {
    requests: fetchSpy.mock.calls,
    links: app.linkOpener.openedUrls,
    'ad banners': AdBanner.mock.calls,
    notifications: app.reminderScheduler,
    'log lines': consoleSpies.flatMap((spy) => spy.mock.calls),
  };
  [fetchSpy, ...consoleSpies].forEach((spy) => spy.mockRestore());
  return outputs;
}

describe('with a marker in every text field', () => {
  let outputsByChannel: Awaited<ReturnType<typeof recordChannelOutputs>>;

  beforeAll(async () => {
    outputsByChannel = await recordChannelOutputs();
  });

  it('makes every kind of request', () => {
    const kinds = outputsByChannel.requests.map(([, init]) => JSON.parse(String(init?.body)).kind);

    expect(new Set(kinds)).toEqual(new Set(['coaching', 'first', 'prompt', 'weekly']));
  });

  it.each([
    ['requests', 'X-Install-Id'],
    ['links', 'open.spotify.com'],
    ['ad banners', 'width'],
    ['notifications', 'How are you today?'],
    ['log lines', 'no such table'],
  ] as const)('puts no marker in %s', (channel, expectedText) => {
    const output = inspect(outputsByChannel[channel], {
      depth: 5,
      maxArrayLength: null,
      showHidden: true,
    });

    expect(output).not.toMatch(/marker/i);
    expect(output).toContain(expectedText);
  });
});
