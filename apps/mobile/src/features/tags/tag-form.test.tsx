import { buildMoodEntry, buildMoodTag } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, TODAY } from '../../../test/render-app';
import {
  enterText,
  navigateBack,
  pressButton,
  pressControl,
  setSwitch,
} from '../../../test/user-actions';
import { moodTagTable } from '../../database/models/mood-tag-table';
import { fetchRecord, fetchRecords } from '../../database/read-records';

async function openNewTagForm() {
  const app = await renderApp();
  await pressButton('Show all tags');
  await pressButton('New tag');
  return app;
}

async function openTagForm(label) {
  const app = await renderApp({
    records: { moodTags: [buildMoodTag({ key: 'custom', customLabel: 'Baking' })] },
  });
  await pressButton('Show all tags');
  await pressButton('Manage tags');
  await pressButton(label);
  return app;
}

it('offers a new tag at check-in', async () => {
  await openNewTagForm();

  await enterText('Name', 'Choir');
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Choir' })).toBeOnTheScreen();
});

it('stores the chosen kind', async () => {
  const { database } = await openNewTagForm();
  await enterText('Name', 'Hopeful');

  await pressControl('radio', 'Feeling');
  await pressButton('Save');

  expect(await fetchRecords(database, moodTagTable)).toMatchObject([{ kind: 'feeling' }]);
});

it('shows an error at the field for a duplicate name', async () => {
  await openNewTagForm();

  await enterText('Name', 'calm');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a tag with this name.');
});

it('keeps the name after a failed write', async () => {
  const { connection } = await openNewTagForm();
  setReadOnly(connection, true);

  await enterText('Name', 'Choir');
  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Choir');
});

it('asks before it discards a typed name', async () => {
  const { dialogs } = await openNewTagForm();
  await enterText('Name', 'Choir');

  await navigateBack();

  expect(dialogs.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
});

it('keeps the key of a renamed tag', async () => {
  const { database } = await openTagForm(/Baking/);

  await enterText('Name', 'Cooking');
  await pressButton('Save');

  expect(await fetchRecords(database, moodTagTable)).toMatchObject([
    { key: 'custom', customLabel: 'Cooking' },
  ]);
});

it('keeps a hidden default tag translatable', async () => {
  const { database } = await openTagForm(/Calm/);

  await setSwitch('Hide this tag', true);
  await pressButton('Save');

  expect(await fetchRecord(database, moodTagTable, 'calm')).toMatchObject({
    labelKey: 'calm',
    customLabel: null,
    hidden: true,
  });
});

describe('a hidden tag', () => {
  const moodTags = [buildMoodTag({ key: 'garden', customLabel: 'Garden', hidden: true })];

  it('is not offered at check-in', async () => {
    await renderApp({ records: { moodTags } });

    await pressButton('Show all tags');

    expect(screen.queryByText('Garden')).toBeNull();
  });

  it('stays on an entry that has it', async () => {
    await renderApp({
      records: { moodTags, moodEntries: [buildMoodEntry({ date: TODAY, tags: ['garden'] })] },
    });

    expect(screen.getByText('Garden')).toBeOnTheScreen();
  });
});
