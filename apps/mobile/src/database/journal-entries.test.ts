import { buildJournalEntry } from '@mood-habit-journal/domain/testing';
import { firstValueFrom } from 'rxjs';
import { createTestDatabase } from '../../test/test-database';
import {
  observeInitialJournalEntry,
  observeJournalList,
  saveJournalEntry,
} from './journal-entries';

const DATE = '2027-01-06';
const NOW = new Date(2000);

async function searchBody(body, searchText) {
  const { database } = await createTestDatabase({ journalEntries: [buildJournalEntry({ body })] });
  return firstValueFrom(observeJournalList(database, searchText, 10));
}

describe('search', () => {
  it.each([
    ['A Long Walk', 'long walk'],
    ['오늘 산책했다', '산책'],
    ['カフェで読書', 'ｶﾌｪ'],
    ['今天去了公园', '公园'],
    ['Ärger auf der Straße', 'ärger auf der STRASSE'],
    ['MAÑANA', 'mañana'],
    ['Un bel ÉTÉ', 'ete'],
    ['CORAÇÃO', 'coração'],
    ["It's 100% fine?", "it's 100% fine?"],
  ])('finds "%s" by "%s"', async (body, searchText) => {
    expect(await searchBody(body, searchText)).toHaveLength(1);
  });

  it.each([
    ['A long walk', '%'],
    ['A long walk', "' or '1'='1"],
    ['がっこう', 'か'],
  ])('does not find "%s" by "%s"', async (body, searchText) => {
    expect(await searchBody(body, searchText)).toEqual([]);
  });
});

describe('saveJournalEntry', () => {
  it('keeps the prompt that the entry was started with', async () => {
    const { database } = await createTestDatabase({
      journalEntries: [buildJournalEntry({ date: DATE, prompt: 'First' })],
    });

    await saveJournalEntry(database, { date: DATE, prompt: 'Second', body: 'Edited' }, NOW);

    expect(await firstValueFrom(observeInitialJournalEntry(database, DATE))).toMatchObject({
      prompt: 'First',
      body: 'Edited',
    });
  });

  it('deletes an entry whose body became blank', async () => {
    const { database } = await createTestDatabase({
      journalEntries: [buildJournalEntry({ date: DATE })],
    });

    await saveJournalEntry(database, { date: DATE, prompt: '', body: ' \n' }, NOW);

    expect(await firstValueFrom(observeInitialJournalEntry(database, DATE))).toBeNull();
  });
});

describe('observeInitialJournalEntry', () => {
  it('includes a save that is still pending', async () => {
    const { database } = await createTestDatabase();

    void saveJournalEntry(database, { date: DATE, prompt: '', body: 'Pending' }, NOW);

    expect(await firstValueFrom(observeInitialJournalEntry(database, DATE))).toMatchObject({
      body: 'Pending',
    });
  });
});
