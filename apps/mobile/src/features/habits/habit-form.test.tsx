import { buildHabit } from '@mood-habit-journal/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderTab } from '../../../test/render-app';
import {
  enterText,
  flushUpdates,
  navigateBack,
  pressButton,
  pressControl,
  setSwitch,
} from '../../../test/user-actions';
import { fetchHabits } from '../../database/habits';

async function renderNewHabitForm() {
  const app = await renderTab('Habits');
  await pressButton('Add habit');
  return app;
}

async function renderEditHabitForm() {
  const app = await renderTab('Habits', { records: { habits: [buildHabit()] } });
  await pressButton(/^Run,/);
  await pressButton('Edit habit');
  return app;
}

describe('adding a habit', () => {
  it('lists the saved habit', async () => {
    await renderNewHabitForm();

    await enterText('Name', 'Stretch');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Stretch, Every day, 0-day streak' })).toBeVisible();
  });

  it('stores every field', async () => {
    const { database } = await renderNewHabitForm();

    await enterText('Name', ` Rock 'n' roll {{name}} `);
    await pressControl('radio', 'Certain days');
    await pressControl('checkbox', 'Friday');
    await pressControl('checkbox', 'Sunday');
    await pressControl('radio', 'Teal');
    await pressControl('radio', 'Music note');
    await pressButton('Save');

    expect(await fetchHabits(database)).toMatchObject([
      {
        name: `Rock 'n' roll {{name}}`,
        frequency: 'weekdays',
        weekdays: [0, 5],
        color: 'teal',
        icon: 'music',
      },
    ]);
  });

  it.each([
    { source: 'empty state', renderScreen: () => renderTab('Habits') },
    { source: 'form', renderScreen: renderNewHabitForm },
  ])('fills in a suggestion from the $source', async ({ renderScreen }) => {
    const { database } = await renderScreen();

    await pressButton('Drink water');
    await pressButton('Save');

    expect(await fetchHabits(database)).toMatchObject([
      { name: 'Drink water', icon: 'water', color: 'blue' },
    ]);
  });

  it('stores one row after a double tap on Save', async () => {
    const { database } = await renderNewHabitForm();
    await enterText('Name', 'Stretch');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await flushUpdates(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await fetchHabits(database)).toHaveLength(1);
  });

  it('keeps the input after a failed write', async () => {
    const { connection } = await renderNewHabitForm();
    await enterText('Name', 'Stretch');
    setReadOnly(connection, true);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stretch');
  });
});

describe('validation', () => {
  it.each([
    { name: '  ', expectedError: 'Give your habit a name.' },
    { name: 'a'.repeat(41), expectedError: 'Use 40 characters or fewer.' },
  ])('rejects a name with "$expectedError"', async ({ name, expectedError }) => {
    const { database } = await renderNewHabitForm();

    await enterText('Name', name);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(await fetchHabits(database)).toEqual([]);
  });

  it('reports a missing weekday while the name is also invalid', async () => {
    await renderNewHabitForm();

    await pressControl('radio', 'Certain days');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Choose at least one day.' })).toBeVisible();
  });

  it('clears the error when the name is corrected', async () => {
    await renderNewHabitForm();
    await pressButton('Save');

    await enterText('Name', 'Stretch');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('leaving the form', () => {
  it('keeps typed text if the user declines to discard it', async () => {
    const { dialogs } = await renderNewHabitForm();
    await enterText('Name', 'Stretch');
    dialogs.isConfirmed = false;

    await navigateBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stretch');
  });

  it('closes an unchanged form without a confirmation', async () => {
    const { dialogs } = await renderEditHabitForm();
    dialogs.isConfirmed = false;

    await navigateBack();

    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('editing a habit', () => {
  it('shows the new name on the detail screen', async () => {
    await renderEditHabitForm();

    await enterText('Name', 'Jog');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Jog' })).toBeVisible();
  });

  it('archives the habit', async () => {
    const { database } = await renderEditHabitForm();

    await setSwitch('Archive', true);
    await pressButton('Save');

    expect(await fetchHabits(database)).toMatchObject([{ id: 'run', archived: true }]);
  });
});
