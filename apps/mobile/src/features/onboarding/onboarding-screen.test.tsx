import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

it('starts in the device language', async () => {
  await renderApp({
    settings: { onboardingDone: false },
    configureServices: (services) => {
      services.getLocaleTags = () => ['de-AT'];
    },
  });

  expect(screen.getByRole('button', { name: 'Los geht’s' })).toBeOnTheScreen();
});

it('states what is sent to the server', async () => {
  await renderApp({ settings: { onboardingDone: false } });

  expect(screen.getByText(/our server gets statistics/)).toBeOnTheScreen();
});

it('starts with the AI switch on', async () => {
  await renderApp({ settings: { onboardingDone: false } });

  expect(screen.getByRole('switch', { name: /AI wording/ })).toBeChecked();
});

it('leads to Today', async () => {
  await renderApp({ settings: { onboardingDone: false } });

  await pressButton('Get started');

  expect(screen.getByText('How are you today?')).toBeOnTheScreen();
});
