import { screen } from '@testing-library/react-native';
import { listAccessibilityViolations } from '../../test/accessibility-violations';
import { createFakeServices } from '../../test/fakes/fake-services';
import { renderWithServices } from '../../test/render-app';
import { createTestDatabase } from '../../test/test-database';
import { pressButton } from '../../test/user-actions';
import { updateSettings } from '../database/settings';

async function renderAppWithFailedOpen() {
  const { database } = await createTestDatabase();
  await updateSettings(database, { onboardingDone: true });
  const services = createFakeServices('2027-01-06T12:00', false);
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'))
    .mockResolvedValue(database);
  await renderWithServices({ ...services, openDatabase });
  return services;
}

describe('when the database fails to open', () => {
  it('shows the retry screen', async () => {
    await renderAppWithFailedOpen();

    expect(screen.getByText('Your diary couldn’t be opened')).toBeOnTheScreen();
  });

  it('gives every control a role and a name', async () => {
    await renderAppWithFailedOpen();

    expect(listAccessibilityViolations()).toEqual([]);
  });

  it('hides the splash screen', async () => {
    const { systemUi } = await renderAppWithFailedOpen();

    expect(systemUi.hideSplashScreen).toHaveBeenCalled();
  });

  it('opens the app after a successful retry', async () => {
    await renderAppWithFailedOpen();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Insights' })).toBeOnTheScreen();
  });
});
