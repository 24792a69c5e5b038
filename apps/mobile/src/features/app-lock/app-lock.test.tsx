import { buildJournalEntry } from '@mood-habit-journal/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { BACKUP_V1_DATA } from '../../../test/backup-fixture';
import { createDeferred } from '../../../test/deferred';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, type RenderAppOptions, renderTab } from '../../../test/render-app';
import { createTemporaryDatabasePath } from '../../../test/temporary-database-path';
import {
  enterText,
  flushUpdates,
  pressButton,
  resumeApp,
  setSwitch,
} from '../../../test/user-actions';
import { restoreUserData } from '../../database/user-data';
import type { AuthenticationResult } from '../../services/device-authenticator';

const LOCKED_TITLE = 'Your diary is locked';

/** Turns the lock on. Later prompts fail until a test changes `deviceAuthenticator.result`. */
async function renderAppWithLock(options?: RenderAppOptions) {
  const app = await renderTab('Settings', options);
  await setSwitch('App lock', true);
  app.deviceAuthenticator.result = 'failure';
  app.deviceAuthenticator.prompts.length = 0;
  return app;
}

function queryLockSwitch() {
  return screen.queryByRole('switch', { name: 'App lock' });
}

describe('the switch', () => {
  it('is off by default', async () => {
    const app = await renderTab('Settings');

    await resumeApp(app);

    expect(queryLockSwitch()).not.toBeChecked();
  });

  it('causes no prompt while it is off', async () => {
    const app = await renderTab('Settings');

    await resumeApp(app);

    expect(app.deviceAuthenticator.prompts).toEqual([]);
  });

  it.each(['failure', 'notEnrolled'] as const)('stays off after the result %s', async (result) => {
    const { deviceAuthenticator } = await renderTab('Settings');
    deviceAuthenticator.result = result;

    await setSwitch('App lock', true);

    expect(queryLockSwitch()).not.toBeChecked();
  });

  it.each([
    ['success', false],
    ['notEnrolled', false],
    ['failure', true],
  ] as const)('when turned off with the result %s, is %s', async (result, checked) => {
    const { deviceAuthenticator } = await renderAppWithLock();
    deviceAuthenticator.result = result;

    await setSwitch('App lock', false);

    expect(screen.getByRole('switch', { name: 'App lock', checked })).toBeOnTheScreen();
  });

  it('reports a read-only database', async () => {
    const { connection } = await renderTab('Settings');
    setReadOnly(connection, true);

    await setSwitch('App lock', true);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  it('stays off on a read-only database', async () => {
    const { connection } = await renderTab('Settings');
    setReadOnly(connection, true);

    await setSwitch('App lock', true);

    expect(queryLockSwitch()).not.toBeChecked();
  });
});

describe('the lock', () => {
  it('applies at launch', async () => {
    const databasePath = createTemporaryDatabasePath();
    await renderAppWithLock({ databasePath });
    screen.unmount();

    await renderApp({
      databasePath,
      configureServices: ({ deviceAuthenticator }) => (deviceAuthenticator.result = 'failure'),
    });

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('leaves only Unlock accessible after a return from the background', async () => {
    const app = await renderAppWithLock();

    await resumeApp(app);

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('does not prompt again when a cancelled prompt closes', async () => {
    const app = await renderAppWithLock();
    await resumeApp(app);

    await flushUpdates(() => app.appLifecycle.setState('inactive'));
    await flushUpdates(() => app.appLifecycle.setState('active'));

    expect(app.deviceAuthenticator.prompts).toHaveLength(1);
  });

  it('opens after a successful retry', async () => {
    const app = await renderAppWithLock();
    await resumeApp(app);
    app.deviceAuthenticator.result = 'success';

    await pressButton('Unlock');

    expect(queryLockSwitch()).toBeOnTheScreen();
  });

  it('stays closed if the authenticator throws', async () => {
    const app = await renderAppWithLock();
    jest.spyOn(app.deviceAuthenticator, 'authenticate').mockRejectedValue(new Error('No activity'));

    await resumeApp(app);

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  });

  it('opens after one prompt if the passcode screen moves the app to the background', async () => {
    const app = await renderAppWithLock();
    const authentication = createDeferred<AuthenticationResult>();
    app.deviceAuthenticator.result = authentication.promise;
    await resumeApp(app);

    await resumeApp(app);
    await flushUpdates(() => authentication.resolve('success'));

    expect(queryLockSwitch()).toBeOnTheScreen();
    expect(app.deviceAuthenticator.prompts).toHaveLength(1);
  });

  it('opens with an explanation after the passcode is removed', async () => {
    const app = await renderAppWithLock();
    app.deviceAuthenticator.result = 'notEnrolled';

    await resumeApp(app);

    expect(queryLockSwitch()).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/only works if your phone has a passcode/);
  });

  it('keeps text that could not be saved', async () => {
    const app = await renderAppWithLock({ records: { journalEntries: [buildJournalEntry()] } });
    await pressButton('Today');
    await pressButton(/A quiet day/);
    setReadOnly(app.connection, true);
    await enterText('Journal entry', 'Unsaved text');
    const input = screen.getByLabelText('Journal entry');
    app.deviceAuthenticator.result = 'success';

    await resumeApp(app);

    // The field is uncontrolled, so its text lives as long as the element.
    expect(input).toBeOnTheScreen();
  });

  it('dismisses the keyboard', async () => {
    const app = await renderAppWithLock();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await resumeApp(app);

    expect(dismiss).toHaveBeenCalled();
  });

  it('stays on after a restore', async () => {
    const app = await renderAppWithLock();
    await flushUpdates(() => restoreUserData(app.database, BACKUP_V1_DATA, app.clock.getNow()));

    await resumeApp(app);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['share sheet', 'shareFile', /Create a backup/],
    ['file picker', 'pickDocument', /Restore a backup/],
  ] as const)('ignores the %s', async (_title, methodName, buttonName) => {
    const app = await renderAppWithLock();
    jest.spyOn(app.documentService, methodName).mockReturnValue(createDeferred<never>().promise);
    await pressButton(buttonName);
    await waitFor(() => expect(app.documentService[methodName]).toHaveBeenCalled());

    await resumeApp(app);

    expect(queryLockSwitch()).toBeOnTheScreen();
  });

  it('applies again after a share sheet that failed', async () => {
    const app = await renderAppWithLock();
    app.documentService.shareError = new Error('No space left on device');
    await pressButton(/Create a backup/);
    await screen.findByText(/The file couldn’t be created/);

    await resumeApp(app);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('ignores the notification permission prompt', async () => {
    const app = await renderAppWithLock();
    jest
      .spyOn(app.reminderScheduler, 'requestPermission')
      .mockReturnValue(createDeferred<undefined>().promise);
    await pressButton('Add a daily reminder');

    await resumeApp(app);

    expect(queryLockSwitch()).toBeOnTheScreen();
  });
});

describe('the task switcher', () => {
  it('shows no content while the lock is on', async () => {
    const { appLifecycle } = await renderAppWithLock();

    await flushUpdates(() => appLifecycle.setState('inactive'));

    expect(screen.getByText('App lock', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('has its preview blocked while the lock is on', async () => {
    const { appLifecycle } = await renderAppWithLock();

    await flushUpdates(() => appLifecycle.setState('inactive'));

    expect(screen.getByTestId('preview-blocker')).toBeOnTheScreen();
  });

  it('shows the content while the lock is off', async () => {
    const { appLifecycle } = await renderTab('Settings');

    await flushUpdates(() => appLifecycle.setState('inactive'));

    expect(screen.getByText('App lock')).toBeVisible();
  });

  it('has a preview while the lock is off', async () => {
    const { appLifecycle } = await renderTab('Settings');

    await flushUpdates(() => appLifecycle.setState('inactive'));

    expect(screen.queryByTestId('preview-blocker')).not.toBeOnTheScreen();
  });

  it('does not lock if the user returns without leaving the app', async () => {
    const { appLifecycle } = await renderAppWithLock();

    await flushUpdates(() => appLifecycle.setState('inactive'));
    await flushUpdates(() => appLifecycle.setState('active'));

    expect(queryLockSwitch()).toBeOnTheScreen();
  });
});
