import { buildMoodEntry } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { fetchUserData } from '../../src/database/user-data';
import { setReadOnly } from '../node-sqlite-connection';
import { renderApp } from '../render-app';
import { advanceTime, flushUpdates, pressButton, pressControl } from '../user-actions';
import { fillDisk, freeDisk } from './full-disk';
import { USER_WRITES, type UserWrite } from './user-writes';

const WRITE_ERROR = /Check your phone’s free storage/;

async function prepareWrite({ options, buttonNames = [], enterInput }: UserWrite) {
  const app = await renderApp(options);
  for (const name of buttonNames) {
    await pressButton(name);
  }
  await enterInput?.(app);
  return app;
}

async function submitWrite({ submit }: UserWrite) {
  await submit();
  // A bulk write yields to the event loop first.
  await advanceTime(0);
}

describe.each(Object.entries(USER_WRITES))('%s', (_title, write) => {
  it('shows an error on a read-only database', async () => {
    const { connection } = await prepareWrite(write);
    setReadOnly(connection, true);

    await submitWrite(write);

    expect(screen.getByRole('alert')).toHaveTextContent(WRITE_ERROR);
  });

  it('keeps the input for a retry after the error of a full disk', async () => {
    const { connection, database } = await prepareWrite(write);
    fillDisk(connection);
    await submitWrite(write);
    await screen.findByText(WRITE_ERROR);
    freeDisk(connection);

    await submitWrite(write);

    expect(await fetchUserData(database)).toMatchObject(write.expectedData);
  });
});

it('shows the error of a save on backgrounding when the user returns', async () => {
  const { appLifecycle, connection } = await renderApp();
  await pressControl('radio', 'Good');
  fillDisk(connection);
  await flushUpdates(() => appLifecycle.setState('background'));
  await advanceTime(60_000);

  await flushUpdates(() => appLifecycle.setState('active'));

  expect(screen.getByRole('alert')).toHaveTextContent(WRITE_ERROR);
});

it('reports no error for a backup that was shared from a read-only database', async () => {
  const { connection, documentService } = await renderApp({
    records: { moodEntries: [buildMoodEntry()] },
  });
  await pressButton('Settings');
  setReadOnly(connection, true);

  await pressButton(/Create a backup/);
  await advanceTime(0);

  expect(documentService.sharedFiles).toHaveLength(1);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
