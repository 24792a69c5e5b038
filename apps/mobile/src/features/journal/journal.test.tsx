import { buildJournalEntry, buildMoodEntry } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, TODAY } from '../../../test/render-app';
import {
  enterText,
  flushUpdates,
  navigateBack,
  pressButton,
  resumeApp,
} from '../../../test/user-actions';
import { journalEntryTable } from '../../database/models/journal-entry-table';
import { fetchRecords } from '../../database/read-records';

const TWO_ENTRIES = [
  buildJournalEntry({ date: '2020-03-01', body: 'Lake walk\nSecond line' }),
  buildJournalEntry({ date: '2027-01-05', body: 'Made soup' }),
];

async function openEditor(options) {
  const app = await renderApp(options);
  await pressButton(/^Journal/);
  return app;
}

async function openList(records) {
  const app = await renderApp({ records });
  await pressButton('All journal entries');
  return app;
}

function fetchEntries(database) {
  return fetchRecords(database, journalEntryTable);
}

describe('the prompt that an entry was started with', () => {
  const records = { journalEntries: [buildJournalEntry({ prompt: 'Who called?' })] };

  it('stays on the card on Today', async () => {
    await renderApp({ records });

    expect(screen.getByText('Who called?')).toBeOnTheScreen();
  });

  it('stays in the editor', async () => {
    await openEditor({ records });

    expect(screen.getByRole('heading', { name: 'Who called?' })).toBeOnTheScreen();
  });
});

describe('Journal Editor', () => {
  it('saves when the user leaves', async () => {
    const { database } = await openEditor();
    await enterText('Journal entry', 'Short note');

    await navigateBack();

    expect(await fetchEntries(database)).toMatchObject([{ date: TODAY, body: 'Short note' }]);
  });

  it('saves when the app goes to the background', async () => {
    const { database, appLifecycle } = await openEditor();
    await enterText('Journal entry', 'Short note');

    await flushUpdates(() => appLifecycle.setState('background'));

    expect(await fetchEntries(database)).toMatchObject([{ body: 'Short note' }]);
  });

  it('shows the saved text on the card on Today', async () => {
    await openEditor();
    await enterText('Journal entry', 'Short note');

    await pressButton('Done');

    expect(screen.getByText('Short note')).toBeOnTheScreen();
  });

  it('stores no entry for blank text', async () => {
    const { database } = await openEditor();
    await enterText('Journal entry', '  ');

    await pressButton('Done');

    expect(await fetchEntries(database)).toEqual([]);
  });

  it('saves an entry begun before midnight to its own day', async () => {
    const app = await openEditor({ localTime: '2027-01-06T23:59' });
    await resumeApp(app, '2027-01-07T00:01');
    await enterText('Journal entry', 'Late note');

    await pressButton('Done');

    expect(await fetchEntries(app.database)).toMatchObject([{ date: '2027-01-06' }]);
  });

  it.each([
    [10, 2000],
    [3000, 3000],
  ])('limits a stored body of %i characters to %i', async (length, expectedMaxLength) => {
    await openEditor({
      records: { journalEntries: [buildJournalEntry({ date: TODAY, body: 'x'.repeat(length) })] },
    });

    expect(screen.getByLabelText('Journal entry')).toHaveProp('maxLength', expectedMaxLength);
  });

  it('saves an edited body of over 2,000 characters whole', async () => {
    const { database } = await openEditor({
      records: { journalEntries: [buildJournalEntry({ date: TODAY, body: 'x'.repeat(3000) })] },
    });

    await enterText('Journal entry', 'y'.repeat(3000));
    await pressButton('Done');

    expect(await fetchEntries(database)).toMatchObject([{ body: 'y'.repeat(3000) }]);
  });

  it('saves an edit of an entry before the editable range', async () => {
    const { database } = await openList({ journalEntries: TWO_ENTRIES.slice(0, 1) });
    await pressButton(/Lake walk/);

    await enterText('Journal entry', 'River walk');
    await pressButton('Done');

    expect(await fetchEntries(database)).toMatchObject([
      { date: '2020-03-01', body: 'River walk' },
    ]);
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('with the deletion confirmed: %s, leaves %i entries', async (isConfirmed, expectedCount) => {
    const { database, dialogs } = await openEditor({
      records: { journalEntries: [buildJournalEntry({ date: TODAY })] },
    });
    dialogs.isConfirmed = isConfirmed;
    await enterText('Journal entry', 'Unsaved edit');

    await pressButton('Delete entry');

    expect(await fetchEntries(database)).toHaveLength(expectedCount);
  });
});

describe('Journal Editor on a read-only database', () => {
  async function submitFailingSave() {
    const { connection, dialogs } = await openEditor();
    dialogs.isConfirmed = false;
    setReadOnly(connection, true);
    await enterText('Journal entry', 'Important');
    await pressButton('Done');
  }

  it('shows the failure', async () => {
    await submitFailingSave();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  it('keeps the text on screen', async () => {
    await submitFailingSave();

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('Important');
  });
});

describe('Journal List', () => {
  it('lists one labeled row per entry, newest first', async () => {
    await openList({
      journalEntries: TWO_ENTRIES,
      moodEntries: [buildMoodEntry({ date: '2027-01-05', score: 4 })],
    });

    const labels = screen
      .getAllByRole('button', { name: /, 20\d\d, / })
      .map((row) => row.props.accessibilityLabel);

    expect(labels).toEqual([
      'Tue, Jan 5, 2027, Good, Made soup',
      'Sun, Mar 1, 2020, Not logged, Lake walk',
    ]);
  });

  it('hides the entries that do not match the search', async () => {
    await openList({ journalEntries: TWO_ENTRIES });

    await enterText('Search your journal', 'LAKE');

    expect(screen.getByRole('button', { name: /, 20\d\d, / })).toHaveTextContent(/Lake walk/);
  });

  it('links to Today when it is empty', async () => {
    await openList({});

    await pressButton('Go to Today');

    expect(screen.getByText('How are you today?')).toBeOnTheScreen();
  });

  it('keeps a pending save apart from the entry that is opened next', async () => {
    const { database } = await openList({ journalEntries: TWO_ENTRIES });
    await pressButton(/Lake walk/);
    await enterText('Journal entry', 'Old, edited');
    await navigateBack();

    await pressButton(/Made soup/);
    await enterText('Journal entry', 'New, edited');
    await navigateBack();

    expect(await fetchEntries(database)).toMatchObject([
      { date: '2020-03-01', body: 'Old, edited' },
      { date: '2027-01-05', body: 'New, edited' },
    ]);
  });
});
