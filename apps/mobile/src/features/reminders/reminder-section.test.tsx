import { screen } from '@testing-library/react-native';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, renderTab } from '../../../test/render-app';
import { enterText, pressButton, resumeApp } from '../../../test/user-actions';
import type { Database } from '../../database/database';
import { fetchSettings } from '../../database/settings';
import type { NotificationPermission } from '../../services/reminder-scheduler';

const PERMISSION_NOTE = /Notifications are off for this app/;

function renderSettings(reminderTimes: string[], permission: NotificationPermission = 'granted') {
  return renderTab('Settings', {
    settings: { reminderTimes },
    configureServices: ({ reminderScheduler }) => (reminderScheduler.permission = permission),
  });
}

async function fetchReminderTimes(database: Database) {
  return (await fetchSettings(database)).reminderTimes;
}

describe('reminder times', () => {
  it('schedules the time that is picked in Onboarding', async () => {
    const { reminderScheduler } = await renderApp({ settings: { onboardingDone: false } });

    await pressButton('Add a daily reminder');
    await enterText('Reminder time', '20:15');
    await pressButton('Get started');

    expect(reminderScheduler.scheduledReminders.slice(0, 2)).toMatchObject([
      { timestamp: Date.parse('2027-01-06T20:15') },
      { timestamp: Date.parse('2027-01-07T20:15') },
    ]);
  });

  it('offers no second reminder in Onboarding', async () => {
    await renderApp({ settings: { onboardingDone: false } });

    await pressButton('Add a daily reminder');

    expect(screen.queryByText('Add a daily reminder')).not.toBeOnTheScreen();
  });

  it('offers no fourth reminder in Settings', async () => {
    await renderSettings(['09:00', '21:00']);

    await pressButton('Add a daily reminder');

    expect(screen.getAllByRole('button', { name: /^Reminder at/ })).toHaveLength(3);
    expect(screen.queryByText('Add a daily reminder')).not.toBeOnTheScreen();
  });

  it('keeps another reminder whose time the picker passes', async () => {
    const { database } = await renderSettings(['08:00', '21:00']);
    await pressButton('Reminder at 8:00 AM');

    await enterText('Reminder time', '21:00');
    await enterText('Reminder time', '22:00');

    expect(await fetchReminderTimes(database)).toEqual(['21:00', '22:00']);
  });

  it('merges equal times when the picker closes', async () => {
    await renderSettings(['08:00', '21:00']);
    await pressButton('Reminder at 8:00 AM');
    await enterText('Reminder time', '21:00');

    await pressButton('Done');

    expect(screen.getAllByRole('button', { name: /^Reminder at/ })).toHaveLength(1);
  });

  it('removes a reminder', async () => {
    const { database } = await renderSettings(['08:00', '21:00']);

    await pressButton('Remove the reminder at 8:00 AM');

    expect(await fetchReminderTimes(database)).toEqual(['21:00']);
  });

  it.each([
    ['adding', () => pressButton('Add a daily reminder')],
    ['changing', () => enterText('Reminder time', '07:00')],
    ['removing', () => pressButton('Remove the reminder at 9:00 PM')],
  ])('reports a read-only database on %s a reminder', async (_title, performAction) => {
    const { connection } = await renderSettings(['08:00', '21:00']);
    await pressButton('Reminder at 8:00 AM');
    setReadOnly(connection, true);

    await performAction();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

describe('the notification permission', () => {
  it('is not requested while there is no reminder', async () => {
    const { reminderScheduler } = await renderSettings([], 'requestable');

    expect(reminderScheduler.permission).toBe('requestable');
  });

  it('has no note while there is no reminder', async () => {
    await renderSettings([], 'requestable');

    expect(screen.queryByText(PERMISSION_NOTE)).not.toBeOnTheScreen();
  });

  it('has a note after a denial', async () => {
    const { reminderScheduler } = await renderSettings([], 'requestable');
    reminderScheduler.promptResult = 'blocked';

    await pressButton('Add a daily reminder');

    expect(screen.getByText(PERMISSION_NOTE)).toBeOnTheScreen();
  });

  it('can be requested for reminders that were restored from another phone', async () => {
    await renderSettings(['21:00'], 'requestable');

    await pressButton('Turn on notifications');

    expect(screen.queryByText(PERMISSION_NOTE)).not.toBeOnTheScreen();
  });

  it('leads to the system settings if the prompt is blocked', async () => {
    const { reminderScheduler } = await renderSettings(['21:00'], 'blocked');

    await pressButton('Turn on notifications');

    expect(reminderScheduler.systemSettingsOpenCount).toBe(1);
  });

  it('has no note after it is granted in the system settings', async () => {
    const app = await renderSettings(['21:00'], 'blocked');
    app.reminderScheduler.permission = 'granted';

    await resumeApp(app);

    expect(screen.queryByText(PERMISSION_NOTE)).not.toBeOnTheScreen();
  });
});
