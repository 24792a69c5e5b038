import { screen } from '@testing-library/react-native';
import { buildNumberedHabits } from '../numbered-habits';
import { renderTab, TODAY } from '../render-app';
import { pressButton } from '../user-actions';

it('acceptance check 2: adding a sixth habit on the free tier opens the Paywall', async () => {
  await renderTab('Habits', { records: { habits: buildNumberedHabits(5) } });

  await pressButton('Add habit');

  expect(screen.getByRole('heading', { name: 'Get more with Pro' })).toBeVisible();
});

it('acceptance check 11: denied health access disables the sleep challenge with a note', async () => {
  await renderTab('Habits', {
    settings: { healthEnabled: true },
    configureServices: ({ healthSource }) => {
      healthSource.addDay({ date: TODAY, sleepMinutes: 480 });
      healthSource.isAccessRequested = true;
      healthSource.isAccessDenied = true;
    },
  });

  await pressButton('Challenges');

  expect(screen.getByRole('button', { name: 'Start: Well rested' })).toBeDisabled();
  expect(screen.getByText(/Needs sleep data from Apple Health/)).toBeVisible();
});
