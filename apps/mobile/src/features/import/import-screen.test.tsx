import { getTrailingRange, listDates } from '@mood-habit-journal/domain';
import { buildJournalEntry, buildMoodEntry } from '@mood-habit-journal/domain/testing';
import { EMPTY_IMPORT_RECORDS } from '@mood-habit-journal/domain/testing/import-context';
import { buildDaylioCsv, buildLoopArchive } from '@mood-habit-journal/domain/testing/import-files';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, type RenderAppOptions, TODAY } from '../../../test/render-app';
import { flushUpdates, navigateBack, pressButton, pressControl } from '../../../test/user-actions';
import { fetchImportRecords } from '../../database/import-records';

const DIARY = buildDaylioCsv([
  '2027-01-05,20:00,rad,knitting | work,Finished the scarf',
  '2027-01-03,20:00,bad,work',
]);
const CUSTOM_MOOD_DIARY = buildDaylioCsv(['2027-01-05,,Foggy', '2027-01-04,,Bright']);
const SWIM_HABIT = buildLoopArchive([
  { name: 'Swim', frequency: [1, 7], checkmarks: ['2027-01-05,YES_MANUAL'] },
]);

async function openFile(
  content: string | Uint8Array,
  options?: RenderAppOptions,
  sizeBytes?: number,
) {
  const app = await renderApp(options);
  app.documentService.setPickedFile({ name: 'export', content, sizeBytes });
  await chooseFileFromSettings();
  return app;
}

async function chooseFileFromSettings() {
  await pressButton('Settings');
  await pressButton(/Import from another app/);
  await pressButton('Choose a file');
}

async function confirmImport() {
  await pressButton('Add to my diary');
  await screen.findByText('Your history is here');
  await flushUpdates();
}

function getRadio(groupName: string, name: string) {
  return within(screen.getByLabelText(groupName)).getByRole('radio', { name });
}

function selectRadio(groupName: string, name: string) {
  return flushUpdates(() => void fireEvent.press(getRadio(groupName, name)));
}

describe('the preview', () => {
  it('shows the date range before any write', async () => {
    const { database } = await openFile(DIARY);

    expect(screen.getByText('Jan 3, 2027 – Jan 5, 2027')).toBeOnTheScreen();
    expect(await fetchImportRecords(database)).toEqual(EMPTY_IMPORT_RECORDS);
  });

  it('lists the omitted content', async () => {
    await openFile(buildDaylioCsv(['2027-01-05,,good', 'Total,,good']));

    expect(screen.getByText('Entries that can’t be read')).toBeOnTheScreen();
  });

  it('mounts only the first of 120 activities', async () => {
    const names = Array.from({ length: 120 }, (_, index) => `hobby ${index}`);

    await openFile(buildDaylioCsv([`2027-01-05,,good,${names.join(' | ')}`]));

    expect(screen.getByText('120 activities')).toBeOnTheScreen();
    expect(screen.queryByText('hobby 119')).toBeNull();
  });

  it('explains the free limit for a sixth habit', async () => {
    await openFile(buildLoopArchive([...'ABCDEF'].map((name) => ({ name, checkmarks: [] }))));

    expect(screen.getByText(/you can check off the first 5/)).toBeOnTheScreen();
  });

  it('offers no second import of the same file', async () => {
    await openFile(DIARY);
    await confirmImport();
    await pressButton('See your patterns');

    await chooseFileFromSettings();

    expect(screen.getByText('This file has nothing new for your diary.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my diary' })).toBeNull();
  });
});

describe('an import', () => {
  it("merges the file without overwriting the user's records", async () => {
    const ownEntry = buildMoodEntry({ date: '2027-01-05', score: 1 });
    const ownNote = buildJournalEntry({ date: '2027-01-05' });
    const { database } = await openFile(DIARY, {
      records: { moodEntries: [ownEntry], journalEntries: [ownNote] },
    });

    await confirmImport();

    expect(await fetchImportRecords(database)).toMatchObject({
      moodEntries: [ownEntry, { date: '2027-01-03', score: 2, tags: ['work'] }],
      journalEntries: [ownNote],
    });
  });

  it('leads to the pattern of an activity', async () => {
    const rows = listDates(getTrailingRange(TODAY, 30)).map(
      (date, index) => `${date},,${['rad,knitting', 'meh', 'meh'][index % 3]}`,
    );
    await openFile(buildDaylioCsv(rows));
    await confirmImport();

    await pressButton('See your patterns');

    expect(await screen.findByText('knitting')).toBeOnTheScreen();
    expect(screen.getByText('+2.0')).toBeOnTheScreen();
  });

  it.each([
    ['Feeling', { moodTags: [{ customLabel: 'knitting', kind: 'feeling' }], habits: [] }],
    ['Habit', { moodTags: [], habits: [{ name: 'knitting' }] }],
  ])('stores an activity as a %s', async (kindLabel, expectedRecords) => {
    const { database } = await openFile(DIARY);

    await pressButton(/knitting/);
    await selectRadio('knitting', kindLabel);
    await confirmImport();

    expect(await fetchImportRecords(database)).toMatchObject(expectedRecords);
  });

  it('shows progress until the write ends', async () => {
    const { database } = await openFile(DIARY);
    void database.write(() => new Promise(() => undefined));

    await pressButton('Add to my diary');

    expect(screen.getByRole('progressbar', { name: 'Importing…' })).toBeOnTheScreen();
  });

  it("keeps the user's choices if the database is read-only", async () => {
    const { connection } = await openFile(DIARY);
    await pressButton(/knitting/);
    await selectRadio('knitting', 'Habit');
    setReadOnly(connection, true);

    await pressButton('Add to my diary');

    expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
    expect(getRadio('knitting', 'Habit')).toBeChecked();
  });

  it('returns to onboarding if it started there', async () => {
    const { documentService } = await renderApp({ settings: { onboardingDone: false } });
    documentService.setPickedFile({ name: 'export', content: DIARY });
    await pressButton(/Import from another app/);
    await pressButton('Choose a file');
    await confirmImport();

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('accepts a file that was picked for a restore', async () => {
    const { documentService } = await renderApp();
    documentService.setPickedFile({ name: 'export', content: DIARY });
    await pressButton('Settings');
    await pressButton('Restore a backup');

    await pressButton('Import this file');

    expect(screen.getByText('From Daylio')).toBeOnTheScreen();
  });
});

describe('unknown moods', () => {
  async function scoreMoods() {
    await selectRadio('Bright', 'Great');
    await selectRadio('Foggy', 'Low');
    await pressButton('Continue');
  }

  it('disable Continue until each has a score', async () => {
    await openFile(CUSTOM_MOOD_DIARY);

    await selectRadio('Foggy', 'Low');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('are imported with the selected scores', async () => {
    const { database } = await openFile(CUSTOM_MOOD_DIARY);

    await scoreMoods();
    await confirmImport();

    expect((await fetchImportRecords(database)).moodEntries).toMatchObject([
      { date: '2027-01-04', score: 5 },
      { date: '2027-01-05', score: 2 },
    ]);
  });

  it('keep their scores when reopened from the preview', async () => {
    await openFile(CUSTOM_MOOD_DIARY);
    await scoreMoods();

    await pressButton('Review your moods');

    expect(getRadio('Foggy', 'Low')).toBeChecked();
  });

  it('keep their scores if the user declines to discard them', async () => {
    const { dialogs } = await openFile(CUSTOM_MOOD_DIARY);
    await selectRadio('Foggy', 'Low');
    dialogs.isConfirmed = false;

    await navigateBack();

    expect(getRadio('Foggy', 'Low')).toBeChecked();
  });
});

describe('a Loop frequency without an equivalent', () => {
  it('is imported with the selected weekdays', async () => {
    const { database } = await openFile(SWIM_HABIT);

    await pressControl('checkbox', 'Saturday');
    await confirmImport();

    expect((await fetchImportRecords(database)).habits).toMatchObject([
      { name: 'Swim', frequency: 'weekdays', weekdays: [2, 6] },
    ]);
  });

  it('requires a weekday', async () => {
    await openFile(SWIM_HABIT);

    await pressControl('checkbox', 'Tuesday');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
    expect(screen.getByRole('button', { name: 'Add to my diary' })).toBeDisabled();
  });
});

describe('a rejected file', () => {
  it.each([
    [/It isn’t a Daylio backup or CSV/, 'Shopping list'],
    [/It’s a database backup/, 'SQLite format 3\0'],
    [/isn’t saved as UTF-8/, Buffer.from('full_date,mood\n2027-01-05,müde', 'latin1')],
    [/incomplete or damaged/, 'full_date,mood\n2027-01-05,"go'],
    [/column “mood” is missing/, 'full_date,note\n2027-01-05,Hello'],
    [/can’t be told apart in dates like “3\/4\/2026”/, 'full_date,mood\n3/4/2026,good'],
    [/Dates like “###” can’t be read/, 'full_date,mood\n###,good'],
    [/has no entries/, 'full_date,mood'],
  ])('shows the message %s', async (expectedMessage, content) => {
    await openFile(content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is not read if it is over 100 MB', async () => {
    const { documentService } = await openFile(DIARY, {}, 100_000_001);

    expect(screen.getByText(/too much data/)).toBeOnTheScreen();
    expect(documentService.readCount).toBe(0);
  });

  it('opens Restore if it is a backup of this app', async () => {
    await openFile('{"schema_version":99}');

    await pressButton('Restore this backup');

    expect(screen.getByText(/made by a newer version/)).toBeOnTheScreen();
  });

  it('can be replaced with another file', async () => {
    const { documentService } = await openFile('Shopping list');
    documentService.setPickedFile({ name: 'export', content: DIARY });

    await pressButton('Choose another file');

    expect(screen.getByText('From Daylio')).toBeOnTheScreen();
  });
});
