import { buildHabit, buildHabitLog, buildMoodEntry } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { buildNumberedHabits } from '../../../test/numbered-habits';
import { renderApp, TODAY } from '../../../test/render-app';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressControl,
  resumeApp,
} from '../../../test/user-actions';
import { fetchHabitLogs } from '../../database/habit-logs';
import { fetchLatestMoodEntries, fetchMoodEntry } from '../../database/mood-entries';

const YESTERDAY = '2027-01-05';
const BOTH_DAYS = { start: YESTERDAY, end: TODAY };

async function selectEarlierDay(dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    await pressButton('Previous day');
  }
}

describe('check-in', () => {
  it('updates the entry when it is saved again', async () => {
    const { database } = await renderApp({
      records: { moodEntries: [buildMoodEntry({ date: TODAY, tags: ['work'] })] },
    });
    await pressButton(/Edit check-in/);

    await pressControl('radio', 'Great');
    await pressButton('Save');

    expect(await fetchLatestMoodEntries(database, 10)).toMatchObject([
      { score: 5, tags: ['work'] },
    ]);
  });

  it.each([
    ['the tab', () => pressButton('Settings')],
    ['the screen', () => pressButton('All journal entries')],
    ['the day', () => pressButton('Previous day')],
    ['the app', (app) => flushUpdates(() => app.appLifecycle.setState('background'))],
  ])('saves a chosen face when the user leaves %s', async (_target, leaveTarget) => {
    const app = await renderApp();
    await pressControl('radio', 'Low');

    await leaveTarget(app);

    expect(await fetchMoodEntry(app.database, TODAY)).toMatchObject({ score: 2 });
  });

  it('removes a check-in after confirmation', async () => {
    const { database } = await renderApp({
      records: { moodEntries: [buildMoodEntry({ date: TODAY })] },
    });
    await pressButton(/Edit check-in/);

    await pressButton('Remove check-in');

    expect(await fetchMoodEntry(database, TODAY)).toBeNull();
  });

  it('shows 8 of the 20 default tags while collapsed', async () => {
    await renderApp();

    expect(screen.getAllByRole('checkbox')).toHaveLength(8);
  });

  it('shows all 20 default tags when expanded', async () => {
    await renderApp();

    await pressButton('Show all tags');

    expect(screen.getAllByRole('checkbox')).toHaveLength(20);
  });

  it('offers the most used tag first', async () => {
    await renderApp({
      records: { moodEntries: [buildMoodEntry({ date: YESTERDAY, tags: ['travel'] })] },
    });

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Travel');
  });
});

describe('on a read-only database', () => {
  it.each(['Save', 'Previous day'])('keeps the chosen face after "%s"', async (buttonName) => {
    const { connection } = await renderApp();
    setReadOnly(connection, true);
    await pressControl('radio', 'Good');

    await pressButton(buttonName);

    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  });

  it('shows that the check-in failed', async () => {
    const { connection } = await renderApp();
    setReadOnly(connection, true);
    await pressControl('radio', 'Good');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  it('leaves a habit unchecked', async () => {
    const { connection } = await renderApp({ records: { habits: [buildHabit()] } });
    setReadOnly(connection, true);

    await pressControl('checkbox', 'Run');

    expect(screen.getByRole('checkbox', { name: 'Run' })).not.toBeChecked();
  });
});

describe('day selection', () => {
  it.each([
    [6, false],
    [7, true],
  ])('%i days back, has "Previous day" disabled: %s', async (dayCount, disabled) => {
    await renderApp();

    await selectEarlierDay(dayCount);

    expect(screen.getByRole('button', { name: 'Previous day', disabled })).toBeOnTheScreen();
  });

  it('saves a check-in to the selected day', async () => {
    const { database } = await renderApp();
    await selectEarlierDay(2);

    await pressControl('radio', 'Good');
    await pressButton('Save');

    expect(await fetchLatestMoodEntries(database, 10)).toMatchObject([{ date: '2027-01-04' }]);
  });

  it('rolls over on return to the foreground', async () => {
    const app = await renderApp();
    await selectEarlierDay(1);

    await resumeApp(app, '2027-01-08T09:00');

    expect(screen.getByText('Friday, January 8')).toBeOnTheScreen();
  });

  it('rolls over at midnight', async () => {
    const { clock } = await renderApp({ localTime: '2026-12-31T23:59' });

    clock.localTime = '2027-01-01T00:00';
    await advanceTime(60_000);

    expect(screen.getByText('Friday, January 1')).toBeOnTheScreen();
  });

  it('shows the existing entry after the date moves back', async () => {
    const app = await renderApp({
      records: { moodEntries: [buildMoodEntry({ date: YESTERDAY, score: 5 })] },
    });

    await resumeApp(app, `${YESTERDAY}T15:00`);

    expect(screen.getByRole('button', { name: 'Edit check-in: Great' })).toBeOnTheScreen();
  });

  it('saves a check-in begun before midnight to its own day', async () => {
    const { clock, appLifecycle, database } = await renderApp({ localTime: '2027-01-06T23:59' });
    await pressControl('radio', 'Good');
    clock.localTime = '2027-01-07T00:01';
    await flushUpdates(() => appLifecycle.setState('active'));

    await pressButton('Save');

    expect(await fetchLatestMoodEntries(database, 10)).toMatchObject([{ date: '2027-01-06' }]);
  });

  it('opens an unlogged yesterday in one tap before 4 am', async () => {
    await renderApp({ localTime: `${TODAY}T03:30` });

    await pressButton(/Log yesterday/);

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it.each([
    ['from 4 am', '04:00', []],
    ['once it is logged', '01:00', [buildMoodEntry({ date: YESTERDAY })]],
  ])('does not offer yesterday %s', async (_condition, time, moodEntries) => {
    await renderApp({ localTime: `${TODAY}T${time}`, records: { moodEntries } });

    expect(screen.queryByText(/Log yesterday/)).toBeNull();
  });
});

describe('habit checklist', () => {
  it('logs a habit on the selected day', async () => {
    const { database } = await renderApp({
      records: { habits: [buildHabit({ startDate: TODAY })] },
    });
    await selectEarlierDay(1);

    await pressControl('checkbox', 'Run');

    expect(await fetchHabitLogs(database, BOTH_DAYS)).toMatchObject([
      { date: YESTERDAY, done: true },
    ]);
  });

  it('unchecks a done habit', async () => {
    await renderApp({
      records: { habits: [buildHabit()], habitLogs: [buildHabitLog({ date: TODAY })] },
    });

    await pressControl('checkbox', 'Run');

    expect(screen.getByRole('checkbox', { name: 'Run' })).not.toBeChecked();
  });

  it('omits a habit that is not due on the weekday', async () => {
    await renderApp({ records: { habits: [buildHabit({ weekdays: [1] })] } });

    expect(screen.getByText('No habits are planned for this day')).toBeOnTheScreen();
  });

  it('links to the Habits tab if a habit is over the free limit', async () => {
    await renderApp({ records: { habits: buildNumberedHabits(6) } });

    await pressButton(/Choose your active habits/);

    expect(screen.getByText(/Reorder or archive habits/)).toBeVisible();
  });

  it('writes no log for a habit over the free limit', async () => {
    const { database } = await renderApp({ records: { habits: buildNumberedHabits(6) } });

    await pressControl('checkbox', /Habit 6/);

    expect(await fetchHabitLogs(database, BOTH_DAYS)).toEqual([]);
  });
});
