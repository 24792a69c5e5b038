import { addDays, startChallenge } from '@mood-habit-journal/domain';
import {
  buildHabit,
  buildHabitLogs,
  buildMoodEntries,
  buildMoodEntry,
} from '@mood-habit-journal/domain/testing';
import { screen, within } from '@testing-library/react-native';
import { fetchUserData } from '../../src/database/user-data';
import type { FakeServices } from '../fakes/fake-services';
import { fetchAllInsights, SEVEN_DAYS, SIX_DAYS } from '../insight-records';
import { renderApp, type RenderAppOptions, TODAY } from '../render-app';
import { advanceTime, pressButton, pressControl, resumeApp } from '../user-actions';

/** Defined by the Jest environment. Without `timeZone`, it restores the host's. */
declare function setTimeZone(timeZone?: string): void;

const REMINDER_OPTIONS: RenderAppOptions = {
  settings: { reminderTimes: ['21:00'] },
  configureServices: ({ reminderScheduler }) => (reminderScheduler.permission = 'granted'),
};

afterEach(() => setTimeZone());

async function saveCheckIn() {
  await pressControl('radio', 'Good');
  await pressButton('Save');
}

function getNextReminderTimestamp({ reminderScheduler }: FakeServices) {
  return reminderScheduler.scheduledReminders[0]?.timestamp;
}

describe.each([
  ['a new year', 'Pacific/Kiritimati', '2027-01-01', '2026-12-31T10:00Z', '2027-01-01T07:00Z'],
  ['a new year', 'Pacific/Pago_Pago', '2027-01-01', '2027-01-01T11:00Z', '2027-01-02T08:00Z'],
  ['a leap day', 'Asia/Kathmandu', '2028-02-29', '2028-02-28T18:15Z', '2028-02-29T15:15Z'],
  [
    'a skipped midnight',
    'America/Santiago',
    '2026-09-06',
    '2026-09-06T04:00Z',
    '2026-09-07T00:00Z',
  ],
  ['a repeated 11 pm', 'America/Santiago', '2026-04-05', '2026-04-05T04:00Z', '2026-04-06T01:00Z'],
  ['a short day', 'Australia/Lord_Howe', '2026-10-05', '2026-10-04T13:00Z', '2026-10-05T10:00Z'],
])('with the app open across %s in %s', (_title, timeZone, date, dayStart, reminderTime) => {
  const previousDate = addDays(date, -1);

  /** Returns 1 ms before `dayStart`, after 23 hours in which the clock follows the timers. */
  async function runUntilDayEnd(options?: RenderAppOptions) {
    const durationMs = 23 * 3_600_000;
    const launchTime = new Date(Date.parse(dayStart) - durationMs);
    setTimeZone(timeZone);
    const app = await renderApp({ ...options, localTime: launchTime.toISOString() });
    jest.setSystemTime(launchTime);
    app.clock.getNow = () => new Date();
    // Each step renders, which sets the next hourly timer.
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1_800_000) {
      await advanceTime(Math.min(1_800_000, durationMs - elapsedMs - 1));
    }
    return app;
  }

  it('changes the day of a check-in at the first millisecond', async () => {
    const { database } = await runUntilDayEnd();
    await saveCheckIn();

    await advanceTime(1);
    await saveCheckIn();

    expect(await fetchUserData(database)).toMatchObject({
      moodEntries: [{ date: previousDate }, { date }],
    });
  });

  it('schedules the next reminder at its local time', async () => {
    const app = await runUntilDayEnd(REMINDER_OPTIONS);

    expect(getNextReminderTimestamp(app)).toBe(Date.parse(reminderTime));
  });
});

it('saves tags that were chosen before midnight to their own day', async () => {
  const { clock, database } = await renderApp({ localTime: `${TODAY}T23:59` });
  await pressControl('checkbox', 'Calm');
  clock.localTime = '2027-01-07T00:00';
  await advanceTime(60_000);

  await saveCheckIn();

  expect(await fetchUserData(database)).toMatchObject({
    moodEntries: [{ date: TODAY, tags: ['calm'] }],
  });
});

it('opens the new day if the user left the app with tags but no face', async () => {
  const app = await renderApp();
  await pressControl('checkbox', 'Calm');

  await resumeApp(app, '2027-01-07T09:00');

  expect(screen.getByText('Thursday, January 7')).toBeOnTheScreen();
});

it('offers a habit on a past day by the schedule of that day', async () => {
  const habit = buildHabit({
    weekdays: [1],
    scheduleHistory: [
      { start: '2026-01-01', weekdays: [2] },
      { start: TODAY, weekdays: [1] },
    ],
  });
  await renderApp({ records: { habits: [habit] } });

  await pressButton('Previous day');

  expect(screen.getByRole('checkbox', { name: 'Run' })).toBeOnTheScreen();
});

describe('after a flight from Monday in Kiritimati to Sunday in Pago Pago', () => {
  const RECORDS = {
    habits: [buildHabit()],
    habitLogs: buildHabitLogs('run', '2027-01-06', [1, 1, 1, 1, 1, 1]),
    moodEntries: buildMoodEntries('2027-01-06', [1, 2, 3, 4, 5, 3]),
    challenges: [startChallenge('mood_streak', '2027-01-06')],
  };

  async function crossDateLine(options?: RenderAppOptions) {
    setTimeZone('Pacific/Kiritimati');
    const app = await renderApp({ records: RECORDS, localTime: '2027-01-11T09:00', ...options });
    await advanceTime(500);
    setTimeZone('Pacific/Pago_Pago');
    await resumeApp(app, '2027-01-10T12:00');
    await advanceTime(500);
    return app;
  }

  it("shows Sunday's check-in", async () => {
    await crossDateLine();

    expect(screen.getByRole('button', { name: 'Edit check-in: Great' })).toBeOnTheScreen();
  });

  it("counts a habit's streak up to Sunday", async () => {
    await crossDateLine();

    await pressButton('Habits');

    expect(screen.getByRole('button', { name: /5-day streak/ })).toBeOnTheScreen();
  });

  it('counts the streak challenge up to Sunday', async () => {
    await crossDateLine();

    await pressButton('Habits');
    await pressButton(/^Challenges/);

    expect(screen.getByText('5 of 7 days')).toBeOnTheScreen();
  });

  it("ends the heatmap's weekday labels on Sunday", async () => {
    await crossDateLine();

    await pressButton('Insights');

    const labels = screen.getAllByText(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/, { hidden: true });
    expect(labels.flatMap((label) => label.children).join()).toBe('Mon,Tue,Wed,Thu,Fri,Sat,Sun');
  });

  it('moves the reminder to Sunday evening', async () => {
    const app = await crossDateLine({ ...REMINDER_OPTIONS, records: {} });

    expect(getNextReminderTimestamp(app)).toBe(Date.parse('2027-01-11T08:00Z'));
  });

  it('requests no second weekly insight on the second Monday', async () => {
    const app = await crossDateLine({ isPaid: true });

    await resumeApp(app, '2027-01-11T12:00');
    await advanceTime(500);

    expect(app.insightClient.requests.filter(({ kind }) => kind === 'weekly')).toHaveLength(1);
  });
});

it('lets the user repair a streak on the day that a flight skipped', async () => {
  setTimeZone('Pacific/Pago_Pago');
  const app = await renderApp({
    localTime: '2027-01-06T22:00',
    records: { habits: [buildHabit()], habitLogs: buildHabitLogs('run', '2027-01-05', [1, 1]) },
  });
  setTimeZone('Pacific/Kiritimati');
  await resumeApp(app, '2027-01-08T05:00');

  await pressButton('Previous day');
  await pressControl('checkbox', 'Run');
  await pressButton('Habits');

  expect(screen.getByRole('button', { name: /3-day streak/ })).toBeOnTheScreen();
});

describe('after the clock is set back from 2030', () => {
  const WRONG_TIME = '2030-05-03T12:00';

  function renderWithFutureEntry(records: typeof SIX_DAYS) {
    const moodEntries = [...records.moodEntries, buildMoodEntry({ date: '2030-05-03' })];
    return renderApp({ records: { ...records, moodEntries } });
  }

  it('keeps the bars on the days up to today', async () => {
    await renderWithFutureEntry(SEVEN_DAYS);

    await pressButton('Insights');

    expect(within(screen.getByRole('button', { name: 'Run' })).getByText('+2.2')).toBeOnTheScreen();
  });

  it('does not count the future check-in toward the first insight', async () => {
    await renderWithFutureEntry(SIX_DAYS);

    await pressButton('Insights');

    expect(screen.getByText('6/7 days logged')).toBeOnTheScreen();
  });

  it('ends the period of the first insight on today', async () => {
    const { database } = await renderWithFutureEntry(SEVEN_DAYS);

    expect(await fetchAllInsights(database)).toMatchObject([{ periodEnd: TODAY }]);
  });

  it('opens Year in Review on the current year', async () => {
    await renderWithFutureEntry(SEVEN_DAYS);

    await pressButton('Insights');
    await pressButton(/Year in Review/);

    expect(screen.getByRole('radio', { name: '2027' })).toBeChecked();
  });

  it('shows the support card although it was last shown in 2030', async () => {
    const moodEntries = ['2027-01-04', '2030-05-01'].flatMap((start) =>
      buildMoodEntries(start, [1, 1, 1]),
    );
    const app = await renderApp({ records: { moodEntries }, localTime: WRONG_TIME });

    await resumeApp(app, `${TODAY}T12:00`);

    expect(screen.getByRole('button', { name: 'Find a helpline' })).toBeOnTheScreen();
  });

  it('suggests a backup although the suggestion was last dismissed in 2030', async () => {
    const moodEntries = buildMoodEntries('2026-11-01', Array(30).fill(4));
    const app = await renderApp({ records: { moodEntries }, localTime: WRONG_TIME });
    await pressButton('Not now');

    await resumeApp(app, `${TODAY}T12:00`);

    expect(screen.getByText('Time for a backup?')).toBeOnTheScreen();
  });

  it('applies a schedule from 2030 to today when the habit is saved again', async () => {
    const habit = buildHabit();
    habit.scheduleHistory = [
      { start: habit.startDate, weekdays: [1] },
      { start: '2030-05-03', weekdays: [0, 1, 2, 3, 4, 5, 6] },
    ];
    await renderApp({ records: { habits: [habit] } });
    await pressButton('Habits');
    await pressButton(/^Run,/);

    await pressButton('Edit habit');
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: 'Wednesday, January 6' })).toBeOnTheScreen();
  });
});
