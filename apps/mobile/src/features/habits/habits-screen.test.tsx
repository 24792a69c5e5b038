import { buildHabit, buildHabitLog } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { buildNumberedHabits } from '../../../test/numbered-habits';
import { renderTab } from '../../../test/render-app';
import { pressButton, pressControl, resumeApp, setSwitch } from '../../../test/user-actions';
import { fetchHabits } from '../../database/habits';

const RUN_RECORDS = {
  habits: [buildHabit({ startDate: '2026-12-27' })],
  habitLogs: ['2026-12-27', '2026-12-28', '2026-12-29', '2027-01-04', '2027-01-05'].map((date) =>
    buildHabitLog({ date }),
  ),
};

const queryPaywallHeading = () => screen.queryByRole('heading', { name: 'Get more with Pro' });
const getHabitNames = () => screen.getAllByText(/^Habit \d$/).map((text) => text.props.children);

async function renderRunDetail() {
  const app = await renderTab('Habits', { records: RUN_RECORDS });
  await pressButton(/^Run,/);
  return app;
}

describe('the list', () => {
  it('shows the weekdays of a weekday habit', async () => {
    await renderTab('Habits', { records: { habits: [buildHabit({ weekdays: [1, 3] })] } });

    expect(screen.getByText('Mon · Wed')).toBeVisible();
  });

  it('extends the streak after the habit is ticked on Today', async () => {
    await renderTab('Habits', { records: RUN_RECORDS });

    await pressButton('Today');
    await pressControl('checkbox', 'Run');
    await pressButton('Habits');

    expect(screen.getByRole('button', { name: 'Run, Every day, 3-day streak' })).toBeVisible();
  });

  it('resets the streak when an undone day ends', async () => {
    const app = await renderTab('Habits', { records: RUN_RECORDS });

    await resumeApp(app, '2027-01-07T08:00');

    expect(screen.getByRole('button', { name: 'Run, Every day, 0-day streak' })).toBeVisible();
  });

  it('keeps the order after a failed move', async () => {
    const { connection } = await renderTab('Habits', {
      records: { habits: buildNumberedHabits(2) },
    });
    await pressButton('Reorder habits');
    setReadOnly(connection, true);

    await pressButton('Move down: Habit 1');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(getHabitNames()).toEqual(['Habit 1', 'Habit 2']);
  });
});

describe('the free limit', () => {
  const fiveActiveHabits = [...buildNumberedHabits(5), buildHabit({ archived: true, sort: 5 })];

  it('lets a subscriber add a sixth habit', async () => {
    await renderTab('Habits', { records: { habits: buildNumberedHabits(5) }, isPaid: true });

    await pressButton('Add habit');
    await pressButton('Read');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Read, Every day/ })).toBeVisible();
  });

  it('opens the Paywall when the detail screen unarchives a sixth habit', async () => {
    await renderTab('Habits', { records: { habits: fiveActiveHabits } });

    await pressButton(/^Run, Archived/);
    await pressButton('Unarchive');

    expect(queryPaywallHeading()).toBeVisible();
  });

  it('opens the Paywall when the form unarchives a sixth habit', async () => {
    await renderTab('Habits', { records: { habits: fiveActiveHabits } });
    await pressButton(/^Run, Archived/);
    await pressButton('Edit habit');

    await setSwitch('Archive', false);
    await pressButton('Save');

    expect(queryPaywallHeading()).toBeVisible();
  });

  it('offers no editing on a read-only habit', async () => {
    await renderTab('Habits', { records: { habits: buildNumberedHabits(6) } });

    await pressButton(/^Habit 6, Read-only/);

    expect(screen.getByRole('heading', { name: 'Habit 6' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Edit habit' })).toBeNull();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('makes the sixth habit writable when another is archived', async () => {
    await renderTab('Habits', { records: { habits: buildNumberedHabits(6) } });

    await pressButton(/^Habit 1,/);
    await pressButton('Archive');

    expect(screen.getByRole('button', { name: /^Habit 6, Every day/ })).toBeVisible();
  });

  it('applies the limit to the new order after a move', async () => {
    await renderTab('Habits', { records: { habits: buildNumberedHabits(6) } });

    await pressButton('Reorder habits');
    await pressButton('Move up: Habit 6');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /Read-only/ })).toHaveAccessibleName(/^Habit 5,/);
  });
});

describe('the detail screen', () => {
  it.each(['Current streak: 2', 'Best streak: 3', 'Completion rate: 50%'])(
    'shows "%s"',
    async (expectedLabel) => {
      await renderRunDetail();

      expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    },
  );

  it('repairs the streak when a missed day is ticked in the calendar', async () => {
    await renderRunDetail();

    await pressControl('checkbox', 'Sunday, January 3');

    expect(screen.getByLabelText('Current streak: 3')).toBeVisible();
  });

  it('makes only the seven days before today editable in the previous month', async () => {
    await renderRunDetail();

    await pressButton('Previous month');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Wednesday, December 30');
    expect(screen.getByLabelText('Tuesday, December 29: Done')).toBeVisible();
  });

  it('restores the streak when an archived habit is unarchived', async () => {
    const app = await renderRunDetail();
    await pressButton('Archive');
    await resumeApp(app, '2027-02-01T12:00');

    await pressButton(/^Run, Archived/);
    await pressButton('Unarchive');

    expect(screen.getByRole('button', { name: 'Run, Every day, 2-day streak' })).toBeVisible();
  });

  it('returns to the empty list after a confirmed deletion', async () => {
    await renderRunDetail();

    await pressButton('Delete habit');

    expect(screen.getByRole('heading', { name: 'Start with one small habit' })).toBeVisible();
  });

  it('keeps the habit if the deletion is canceled', async () => {
    const { dialogs, database } = await renderRunDetail();
    dialogs.isConfirmed = false;

    await pressButton('Delete habit');

    expect(await fetchHabits(database)).toEqual(RUN_RECORDS.habits);
  });

  it.each([
    ['button', 'Archive'],
    ['button', 'Delete habit'],
    ['checkbox', 'Wednesday, January 6'],
  ] as const)('reports a failed write of the %s "%s"', async (role, name) => {
    const { connection } = await renderRunDetail();
    setReadOnly(connection, true);

    await pressControl(role, name);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Current streak: 2')).toBeVisible();
  });
});
