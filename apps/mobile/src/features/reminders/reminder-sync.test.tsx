import {
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildMoodEntry,
  buildMoodTag,
} from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../test/fakes/fake-services';
import { buildNumberedHabits } from '../../../test/numbered-habits';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { flushUpdates, pressButton, pressControl, resumeApp } from '../../../test/user-actions';

const TONIGHT = Date.parse('2027-01-06T21:00');
const TOMORROW_NIGHT = Date.parse('2027-01-07T21:00');

function renderAppWithReminder(options: RenderAppOptions = {}) {
  return renderApp({
    settings: { reminderTimes: ['21:00'] },
    configureServices: ({ reminderScheduler }) => (reminderScheduler.permission = 'granted'),
    ...options,
  });
}

function getTimestamps({ reminderScheduler }: FakeServices) {
  return reminderScheduler.scheduledReminders.map((reminder) => reminder.timestamp);
}

describe('scheduling', () => {
  it('covers three weeks of three reminders with 64 requests', async () => {
    const app = await renderAppWithReminder({
      settings: { reminderTimes: ['09:00', '13:00', '21:00'] },
    });

    expect(getTimestamps(app)).toHaveLength(64);
    expect(getTimestamps(app).at(-1)).toBe(Date.parse('2027-01-27T13:00'));
  });

  it('adds only the missing days on foreground', async () => {
    const app = await renderAppWithReminder();
    const schedule = jest.spyOn(app.reminderScheduler, 'schedule');

    await resumeApp(app, '2027-01-07T12:00');

    expect(schedule.mock.calls).toMatchObject([[{ timestamp: Date.parse('2027-02-06T21:00') }]]);
  });

  it('starts on the foreground after the permission is granted', async () => {
    const app = await renderAppWithReminder({ configureServices: undefined });
    expect(getTimestamps(app)).toEqual([]);
    app.reminderScheduler.permission = 'granted';

    await resumeApp(app);

    expect(getTimestamps(app)[0]).toBe(TONIGHT);
  });

  it('cancels every request when the last reminder is removed', async () => {
    const app = await renderAppWithReminder();
    await pressButton('Settings');

    await pressButton('Remove the reminder at 9:00 PM');

    expect(getTimestamps(app)).toEqual([]);
  });

  it('retries a failed request on the next foreground', async () => {
    const app = await renderAppWithReminder();
    jest.spyOn(app.reminderScheduler, 'schedule').mockRejectedValueOnce(new Error('Failed'));
    await resumeApp(app, '2027-01-07T12:00');
    expect(screen.getByRole('alert')).toHaveTextContent(/reminders couldn’t be updated/);

    await resumeApp(app);

    expect(getTimestamps(app).at(-1)).toBe(Date.parse('2027-02-06T21:00'));
  });
});

describe('a completed day', () => {
  const sixHabits = buildNumberedHabits(6);
  const fiveOfSixDone = {
    moodEntries: [buildMoodEntry()],
    habits: sixHabits,
    habitLogs: sixHabits.slice(0, 5).map(({ id }) => buildHabitLog({ habitId: id })),
  };
  const oneHabitRemaining = { moodEntries: [buildMoodEntry()], habits: [buildHabit()] };

  it.each([
    ['the mood is missing', { records: { habits: [buildHabit()], habitLogs: [buildHabitLog()] } }],
    ['a due habit is not done', { records: fiveOfSixDone, isPaid: true }],
  ])('is not reached while %s', async (_title, options) => {
    const app = await renderAppWithReminder(options);

    expect(getTimestamps(app)[0]).toBe(TONIGHT);
  });

  it('does not require a habit that the free limit makes read-only', async () => {
    const app = await renderAppWithReminder({ records: fiveOfSixDone });

    expect(getTimestamps(app)[0]).toBe(TOMORROW_NIGHT);
  });

  it('cancels its reminder without rescheduling the others', async () => {
    const app = await renderAppWithReminder({ records: oneHabitRemaining });
    const schedule = jest.spyOn(app.reminderScheduler, 'schedule');

    await pressControl('checkbox', 'Run');

    expect(getTimestamps(app)[0]).toBe(TOMORROW_NIGHT);
    expect(schedule).not.toHaveBeenCalled();
  });

  it('is reached by a face that is saved on leaving the app', async () => {
    const app = await renderAppWithReminder();
    await pressControl('radio', 'Good');

    await flushUpdates(() => app.appLifecycle.setState('background'));

    expect(getTimestamps(app)[0]).toBe(TOMORROW_NIGHT);
  });

  it('dismisses delivered reminders', async () => {
    const { reminderScheduler } = await renderAppWithReminder({ records: oneHabitRemaining });
    reminderScheduler.deliveredCount = 1;

    await pressControl('checkbox', 'Run');

    expect(reminderScheduler.deliveredCount).toBe(0);
  });

  it('has its reminder rescheduled when a habit is unticked', async () => {
    const app = await renderAppWithReminder({
      records: { ...oneHabitRemaining, habitLogs: [buildHabitLog()] },
    });

    await pressControl('checkbox', 'Run');

    expect(getTimestamps(app)[0]).toBe(TONIGHT);
  });

  it('starts no update for a toggle that does not complete it', async () => {
    const app = await renderAppWithReminder({ records: { habits: [buildHabit()] } });
    const getPermission = jest.spyOn(app.reminderScheduler, 'getPermission');

    await pressControl('checkbox', 'Run');

    expect(getPermission).not.toHaveBeenCalled();
  });
});

describe('the notification text', () => {
  it('follows a change of language', async () => {
    const { reminderScheduler } = await renderAppWithReminder();
    await pressButton('Settings');
    await pressButton(/Language/);

    await pressControl('radio', 'Deutsch');

    const titles = new Set(reminderScheduler.scheduledReminders.map(({ title }) => title));
    expect([...titles]).toEqual(['Wie geht es dir heute?']);
    expect(reminderScheduler.channelName).toBe('Erinnerungen');
  });

  it('holds no marker from any text field', async () => {
    const { reminderScheduler } = await renderAppWithReminder({
      records: {
        habits: [buildHabit({ name: 'MARKER habit' })],
        moodTags: [buildMoodTag({ key: 'MARKER key', customLabel: 'MARKER tag' })],
        moodEntries: [buildMoodEntry({ tags: ['MARKER key'] })],
        journalEntries: [buildJournalEntry({ prompt: 'MARKER prompt', body: 'MARKER body' })],
      },
    });

    expect(reminderScheduler.scheduledReminders).toHaveLength(31);
    expect(JSON.stringify(reminderScheduler)).not.toContain('MARKER');
  });
});

describe('a tap on a reminder', () => {
  it('opens Today from a screen above another tab', async () => {
    const { reminderScheduler } = await renderAppWithReminder();
    await pressButton('Settings');
    await pressButton(/Language/);

    await flushUpdates(() => reminderScheduler.emitTap());

    expect(screen.getByRole('radio', { name: 'Good' })).toBeOnTheScreen();
    expect(screen.queryByText('Deutsch', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('selects today if an earlier day was selected', async () => {
    const { reminderScheduler } = await renderAppWithReminder();
    await pressButton('Previous day');

    await flushUpdates(() => reminderScheduler.emitTap());

    expect(screen.getByText('How are you today?')).toBeOnTheScreen();
  });

  it('opens Today a second time', async () => {
    const { reminderScheduler } = await renderAppWithReminder();
    await flushUpdates(() => reminderScheduler.emitTap());
    await pressButton('Settings');

    await flushUpdates(() => reminderScheduler.emitTap());

    expect(screen.getByRole('radio', { name: 'Good' })).toBeOnTheScreen();
  });
});
