import { screen } from '@testing-library/react-native';
import { fetchEntitlement } from '../../src/database/entitlement';
import { SIX_DAYS } from '../insight-records';
import { renderApp } from '../render-app';
import { enterText, pressButton } from '../user-actions';

it('acceptance check 7: a purchase from the weekly card unlocks the paid tier', async () => {
  await renderApp({ records: SIX_DAYS });
  expect(screen.getByText('Test ad')).toBeVisible();

  await pressButton('Insights');
  await pressButton(/Weekly insight/);
  expect(screen.getByRole('heading', { name: 'Get more with Pro' })).toBeVisible();

  await pressButton('Start free trial');
  expect(await screen.findByText(/Your mood averaged 4.5 out of 5 over 4 check-ins/)).toBeVisible();

  await pressButton('Today');
  expect(screen.queryByText('Test ad')).not.toBeOnTheScreen();
});

it('reads the entitlement from the store again after Delete all', async () => {
  const { clock, database } = await renderApp({ isPaid: true });
  await pressButton('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  clock.localTime = '2027-01-06T12:30';

  await pressButton('Delete everything');
  await screen.findByText('All your data was deleted.');

  expect(await fetchEntitlement(database)).toMatchObject({
    tier: 'pro',
    lastChecked: Date.parse('2027-01-06T12:30'),
  });
});
