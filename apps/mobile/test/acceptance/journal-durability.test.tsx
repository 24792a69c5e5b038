import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { createTemporaryDatabasePath } from '../temporary-database-path';
import { advanceTime, enterText, pressButton } from '../user-actions';

it('acceptance check 5: keeps text that was typed 2 seconds before the app was killed', async () => {
  const databasePath = createTemporaryDatabasePath();
  await renderApp({ databasePath });
  await pressButton(/^Journal/);
  await enterText('Journal entry', 'Walked by the lake.');
  await advanceTime(2000);

  // The first instance stays mounted, because a killed app runs no cleanup.
  await renderApp({ databasePath });
  await pressButton(/^Journal/);

  expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('Walked by the lake.');
});
