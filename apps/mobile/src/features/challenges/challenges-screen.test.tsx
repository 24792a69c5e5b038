import { listDates, startChallenge } from '@mood-habit-journal/domain';
import {
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildMoodEntry,
} from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { buildNumberedHabits } from '../../../test/numbered-habits';
import { renderApp, type RenderAppOptions, renderTab, TODAY } from '../../../test/render-app';
import { flushUpdates, pressButton, pressControl, resumeApp } from '../../../test/user-actions';
import { deleteJournalEntry } from '../../database/journal-entries';
import { saveMoodEntry } from '../../database/mood-entries';

const STREAK_RECORDS = {
  challenges: [startChallenge('mood_streak', '2027-01-04')],
  moodEntries: ['2027-01-04', '2027-01-05'].map((date) => buildMoodEntry({ date })),
};
const ALL_HABITS_RECORDS = {
  challenges: [startChallenge('all_habits', '2026-12-01')],
  habits: [buildHabit()],
  habitLogs: ['2026-12-01', '2027-01-05'].map((date) => buildHabitLog({ date })),
};

const getRing = (name: string) => screen.getByRole('progressbar', { name });

async function renderChallenges(options?: RenderAppOptions) {
  const app = await renderTab('Habits', options);
  await pressButton('Challenges');
  return app;
}

function renderWithHealthDay(day: { steps?: number; sleepMinutes?: number }) {
  return renderChallenges({
    settings: { healthEnabled: true },
    configureServices: ({ healthSource }) => {
      healthSource.isAccessRequested = true;
      healthSource.addDay({ date: TODAY, ...day });
    },
  });
}

describe('progress', () => {
  it('counts the active challenges on the Habits tab', async () => {
    await renderTab('Habits', { records: STREAK_RECORDS });

    expect(screen.getByText('1 in progress')).toBeVisible();
  });

  it('shows five rings', async () => {
    await renderChallenges();

    expect(screen.getAllByRole('progressbar')).toHaveLength(5);
  });

  it.each(['A week in a row', 'Dear diary', 'Clean sweep', 'Know yourself'])(
    'counts only today after "%s" is started',
    async (name) => {
      const dates = ['2027-01-05', TODAY];
      await renderChallenges({
        records: {
          habits: [buildHabit()],
          habitLogs: dates.map((date) => buildHabitLog({ date })),
          journalEntries: dates.map((date) => buildJournalEntry({ date })),
          moodEntries: dates.map((date) => buildMoodEntry({ date })),
        },
      });

      await pressButton(`Start: ${name}`);

      expect(getRing(name)).toHaveAccessibilityValue({ now: 1 });
    },
  );

  it.each([
    [false, 1],
    [true, 0],
  ])('with isPaid %s, counts five of six habits as %i complete days', async (isPaid, dayCount) => {
    const habits = buildNumberedHabits(6);
    const habitLogs = habits.slice(0, 5).map(({ id }) => buildHabitLog({ habitId: id }));

    await renderChallenges({ isPaid, records: { ...ALL_HABITS_RECORDS, habits, habitLogs } });

    expect(getRing('Clean sweep')).toHaveAccessibilityValue({ now: dayCount });
  });

  it('resets the streak challenge after a missed day', async () => {
    const app = await renderChallenges({ records: STREAK_RECORDS });

    await resumeApp(app, '2027-01-07T12:00');

    expect(screen.getByText('0 of 7 days')).toBeVisible();
  });

  it('repairs the streak challenge when yesterday is filled in', async () => {
    const { database, clock } = await renderChallenges({
      records: STREAK_RECORDS,
      localTime: '2027-01-07T12:00',
    });

    await flushUpdates(() =>
      saveMoodEntry(database, { date: '2027-01-06', score: 3, tags: [] }, clock.getNow()),
    );

    expect(screen.getByText('3 of 7 days')).toBeVisible();
  });

  it('restarts an abandoned challenge from today', async () => {
    await renderChallenges({ records: STREAK_RECORDS });

    await pressButton('Abandon: A week in a row');
    await pressButton('Start again: A week in a row');

    expect(screen.getByText('0 of 7 days')).toBeVisible();
  });

  it('keeps the progress if abandoning is canceled', async () => {
    const { dialogs } = await renderChallenges({ records: STREAK_RECORDS });
    dialogs.isConfirmed = false;

    await pressButton('Abandon: A week in a row');

    expect(screen.getByText('2 of 7 days')).toBeVisible();
  });

  it.each(['Start: Dear diary', 'Abandon: A week in a row'])(
    'reports a failed write of "%s"',
    async (name) => {
      const { connection } = await renderChallenges({ records: STREAK_RECORDS });
      setReadOnly(connection, true);

      await pressButton(name);

      expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
      expect(screen.getByRole('button', { name })).toBeEnabled();
    },
  );
});

describe('completion', () => {
  it('is announced on the screen where it happens', async () => {
    await renderApp({ records: ALL_HABITS_RECORDS });

    await pressControl('checkbox', 'Run');

    expect(screen.getByRole('alert')).toHaveTextContent(/completed the challenge “Clean sweep”/);
  });

  it('plays the success haptic once if the last day is ticked twice', async () => {
    const { haptics } = await renderApp({ records: ALL_HABITS_RECORDS });

    await pressControl('checkbox', 'Run');
    await pressControl('checkbox', 'Run');
    await pressControl('checkbox', 'Run');

    expect(haptics.playedEffects).toEqual(['selection', 'success', 'selection', 'selection']);
  });

  it('persists after the last day is unticked', async () => {
    await renderApp({ records: ALL_HABITS_RECORDS });
    await pressControl('checkbox', 'Run');

    await pressControl('checkbox', 'Run');
    await pressButton('Habits');
    await pressButton('Challenges');

    expect(screen.getByText('Completed')).toBeVisible();
  });

  it('persists if every qualifying day precedes the editable range', async () => {
    const dates = listDates({ start: '2026-12-01', end: '2026-12-05' });
    const { database } = await renderChallenges({
      records: {
        challenges: [startChallenge('journal_days', '2026-12-01')],
        journalEntries: dates.map((date) => buildJournalEntry({ date })),
      },
    });

    await flushUpdates(() => deleteJournalEntry(database, '2026-12-01'));

    expect(screen.getByText('Completed')).toBeVisible();
  });

  it('is not announced if its write fails', async () => {
    const habitLogs = [...ALL_HABITS_RECORDS.habitLogs, buildHabitLog({ date: '2027-01-07' })];
    const app = await renderApp({ records: { ...ALL_HABITS_RECORDS, habitLogs } });
    setReadOnly(app.connection, true);

    await resumeApp(app, '2027-01-07T12:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(app.haptics.playedEffects).toEqual([]);
  });

  it('ends when the challenge is started again', async () => {
    const challenge = startChallenge('journal_days', '2026-12-01');
    await renderChallenges({
      records: { challenges: [{ ...challenge, state: 'completed', progress: 5 }] },
    });

    await pressButton('Start again: Dear diary');

    expect(screen.getByText('0 of 5 days')).toBeVisible();
  });
});

describe('the sleep challenge', () => {
  it('counts a night of seven hours', async () => {
    await renderWithHealthDay({ sleepMinutes: 420 });

    await pressButton('Start: Well rested');

    expect(getRing('Well rested')).toHaveAccessibilityValue({ now: 1, max: 5 });
  });

  it('is disabled if the health store has only steps', async () => {
    await renderWithHealthDay({ steps: 9000 });

    expect(screen.getByRole('button', { name: 'Start: Well rested' })).toBeDisabled();
  });

  it('does not suggest connecting if health is connected', async () => {
    await renderWithHealthDay({ steps: 9000 });

    expect(screen.getByText(/Apple Health has no recent nights/)).toBeVisible();
  });

  it('does not suggest connecting on a device without a health store', async () => {
    await renderChallenges({
      configureServices: ({ healthSource }) => {
        healthSource.isAvailable = false;
      },
    });

    expect(screen.getByText(/can’t read on this device/)).toBeVisible();
  });
});
