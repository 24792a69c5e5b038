import {
  buildHabit,
  buildHabitLogs,
  buildJournalEntry,
  buildMoodEntries,
  buildMoodEntry,
} from '@mood-habit-journal/domain/testing';
import { screen, within } from '@testing-library/react-native';
import { renderApp, TODAY } from '../../../test/render-app';
import { flushUpdates, pressButton } from '../../../test/user-actions';
import { deleteMoodEntry } from '../../database/mood-entries';

const HEATMAP_CELL_LABEL = /^\w+, \w+ \d+: /;

async function openInsights(records = {}, settings = {}) {
  const app = await renderApp({ records, settings });
  await pressButton(/^(Insights|Erkenntnisse)$/);
  return app;
}

function buildRunRecords(scores, doneFlags, startDate = '2026-11-01') {
  return {
    moodEntries: buildMoodEntries(startDate, scores),
    habits: [buildHabit({ startDate })],
    habitLogs: buildHabitLogs('run', startDate, doneFlags),
  };
}

const buildEarlyRecords = (startDate) => buildRunRecords([2, 2, 3, 4, 4, 4], [1, 1, 1], startDate);

function buildNextDayRecords() {
  const doneFlags = Array(7).fill([1, 1, 1, 0, 1, 0, 0, 0]).flat();
  return buildRunRecords([2, ...doneFlags.map((flag) => 2 + 2 * flag)], doneFlags);
}

describe('the progress to the first insight', () => {
  it.each([
    ['0/7 days logged', []],
    ['6/7 days logged', [3, 3, null, 3, 3, 3, null, 3]],
  ])('reads "%s" for the scores %j', async (name, scores) => {
    await openInsights({ moodEntries: buildMoodEntries('2026-10-01', scores) });

    expect(await screen.findByRole('progressbar', { name })).toBeOnTheScreen();
  });

  it('is absent from the seventh logged day', async () => {
    await openInsights({ moodEntries: buildMoodEntries('2026-10-01', Array(7).fill(3)) });

    await screen.findByText('Mood by weekday');
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('the heatmap', () => {
  it('has 28 cells that end on today', async () => {
    await openInsights();

    const cells = await screen.findAllByLabelText(HEATMAP_CELL_LABEL);
    expect(cells).toHaveLength(28);
    expect(cells[27]).toHaveAccessibleName('Wednesday, January 6: Not logged');
  });
});

describe('the day detail', () => {
  it.each([
    [/January 5: /, 'Edit this day', 'Yesterday'],
    [/December 30: /, 'Log this day', '7 days ago'],
  ])('of %s opens that day on Today with "%s"', async (cellName, buttonName, expectedTitle) => {
    await openInsights({ moodEntries: [buildMoodEntry({ date: '2027-01-05' })] });
    await pressButton(cellName);

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('opens the same day on Today a second time', async () => {
    await openInsights();
    await pressButton(/January 5: /);
    await pressButton('Log this day');
    await pressButton('Back to today');
    await pressButton('Insights');
    await pressButton(/January 5: /);

    await pressButton('Log this day');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });

  it('offers no check-in before the editable range', async () => {
    await openInsights();

    await pressButton(/December 29: /);

    expect(screen.getByText('No entry for this day.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Log this day' })).toBeNull();
  });

  it('opens from the calendar for a day before the heatmap', async () => {
    await openInsights({ moodEntries: [buildMoodEntry({ date: '2026-12-01', score: 5 })] });
    await pressButton('Calendar');

    await pressButton('Tuesday, December 1: Great');

    expect(screen.getByRole('heading', { name: 'Great' })).toBeVisible();
  });
});

describe('the detail of a pressed day', () => {
  beforeEach(async () => {
    await openInsights({
      moodEntries: [buildMoodEntry({ date: '2026-12-20', score: 5, tags: ['calm', 'family'] })],
      habits: [
        buildHabit(),
        buildHabit({ id: 'read', name: 'Read' }),
        buildHabit({ id: 'gym', name: 'Gym', weekdays: [1] }),
      ],
      habitLogs: buildHabitLogs('run', '2026-12-20', [1]),
      journalEntries: [buildJournalEntry({ date: '2026-12-20', body: 'First snow.' })],
    });

    await pressButton('Sunday, December 20: Great');
  });

  it('shows the mood', async () => {
    expect(await screen.findByRole('heading', { name: 'Great' })).toBeOnTheScreen();
  });

  it.each([
    ['tags', 'Calm · Family'],
    ['journal entry', 'First snow.'],
  ])('shows the %s', async (_title, expectedText) => {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['Run: done', 'Read: not done'])('lists the habit "%s"', async (expectedLabel) => {
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('omits an unscheduled habit', async () => {
    await screen.findByLabelText('Run: done');

    expect(screen.queryByText('Gym')).toBeNull();
  });
});

describe('the bars', () => {
  it.each([
    ['signed gap', '-1.7'],
    ['evidence level', 'Could be chance'],
    ['day counts', '3 days with, 3 without'],
  ])('show the %s', async (_title, expectedText) => {
    await openInsights(buildEarlyRecords());

    const bar = within(await screen.findByRole('button', { name: 'Run' }));
    expect(bar.getByText(expectedText)).toBeOnTheScreen();
  });

  it('describe a zero gap as no difference', async () => {
    await openInsights(buildRunRecords([3, 3, 3, 3, 3, 3], [1, 1, 1]));

    const bar = within(await screen.findByRole('button', { name: 'No difference so far' }));
    expect(bar.getByText('0.0')).toBeOnTheScreen();
  });

  it('format the gap in the app’s language', async () => {
    await openInsights(buildEarlyRecords(), { language: 'de' });

    expect(await screen.findByText('-1,7')).toBeOnTheScreen();
  });

  it('end on the latest logged day after a lapse of years', async () => {
    await openInsights(buildEarlyRecords('2023-05-01'));

    expect(await screen.findByText('-1.7')).toBeOnTheScreen();
  });

  it('exclude the day 365 days before the latest logged day', async () => {
    const records = buildEarlyRecords('2026-01-06');
    records.moodEntries.push(buildMoodEntry({ date: TODAY }));

    await openInsights(records);

    expect(await screen.findByText('Missing for a comparison: 1 day with')).toBeOnTheScreen();
  });

  it.each(['7+ hours of sleep', '8,000+ steps', 'Friends'])(
    'include the factor "%s"',
    async (name) => {
      const entries = buildMoodEntries('2026-11-01', [2, 2, 2, 4, 4, 4]);
      await openInsights({
        moodEntries: entries.map((entry) => ({
          ...entry,
          tags: { 2: [], 4: ['friends'] }[entry.score],
        })),
        healthDays: entries.map(({ date, score }) => ({
          date,
          steps: score * 2000,
          sleepMinutes: score * 120,
          syncedAt: 0,
        })),
      });

      expect(await screen.findByRole('button', { name })).toHaveTextContent(/\+2\.0/);
    },
  );

  it('are collapsed to five until "Show all" is pressed', async () => {
    const ids = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i'];
    await openInsights({
      ...buildEarlyRecords(),
      habits: ids.map((id) => buildHabit({ id })),
      habitLogs: ids.flatMap((id) => buildHabitLogs(id, '2026-11-01', [1, 1, 1])),
    });
    expect(await screen.findAllByText('-1.7')).toHaveLength(5);

    await pressButton('Show all');

    expect(screen.getAllByText('-1.7')).toHaveLength(9);
  });

  it('state the missing days of a habit that does not qualify', async () => {
    await openInsights(buildRunRecords([3, 3, 3], [1, 0, 0]));

    expect(
      await screen.findByText('Missing for a comparison: 2 days with · 1 day without'),
    ).toBeOnTheScreen();
  });

  it('are not recomputed while the tab is hidden', async () => {
    const { database } = await openInsights(buildEarlyRecords());
    await screen.findByText('-1.7');
    await pressButton('Today');

    await flushUpdates(() => deleteMoodEntry(database, '2026-11-01'));

    expect(screen.getByText('-1.7', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('the pattern detail', () => {
  it('shows the mean of each group, with the meaning of the evidence level', async () => {
    await openInsights(buildEarlyRecords());

    await pressButton('Run');

    expect(
      await screen.findByText('On these days, your mood averaged 1.7 lower.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('2.3')).toBeOnTheScreen();
    expect(screen.getByText('4.0')).toBeOnTheScreen();
    expect(screen.getByText(/it isn’t a reliable pattern/)).toBeOnTheScreen();
  });

  it('shows a next-day effect', async () => {
    await openInsights(buildNextDayRecords());

    await pressButton('Next day +2.0 · Strong pattern');

    expect(
      await screen.findByText('The day after, your mood averaged 2.0 higher.'),
    ).toBeOnTheScreen();
  });

  it('shows an empty state once the factor stops qualifying', async () => {
    const { database } = await openInsights(buildEarlyRecords());
    await pressButton('Run');

    await flushUpdates(() => deleteMoodEntry(database, '2026-11-01'));

    expect(await screen.findByText('Not enough days')).toBeOnTheScreen();
  });
});

describe('the charts', () => {
  // Starts on a Sunday. Only Tuesday has a constant score.
  const buildWeeks = (weekCount) => ({
    moodEntries: buildMoodEntries(
      '2026-03-01',
      [[4, 4, 3, 4, 4, 4, 4], ...Array(weekCount - 1).fill([2, 2, 3, 2, 2, 2, 2])].flat(),
    ),
  });

  it.each([
    [2, 'No day stands out as the most stable yet.'],
    [3, 'So far, Tuesday has been your most stable day.'],
    [26, 'Tuesday is your most stable day.'],
  ])('after %i weeks state "%s"', async (weekCount, expectedText) => {
    await openInsights(buildWeeks(weekCount));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('label each weekday for screen readers', async () => {
    await openInsights(buildWeeks(3));

    expect(
      await screen.findByLabelText('Monday: 3 days logged, average mood 2.7'),
    ).toBeOnTheScreen();
  });

  it('state the trend in words', async () => {
    await openInsights(buildWeeks(3));

    expect(
      await screen.findByText('Your 7-day average was 3.9 at the start and 2.1 most recently.'),
    ).toBeOnTheScreen();
  });
});
