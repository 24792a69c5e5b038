import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseImportFile } from './parse-import-file';

const item = { date: '2025-06-02', rating: 'good' };
const parseJsonExport = (content) =>
  parseImportFile(strToU8(JSON.stringify({ settings: {}, ...content })));
const parseCsvRow = (row) =>
  parseImportFile(strToU8(`date,date_time,rating,emotions,tags,note\n${row}`));

describe('Pixy JSON', () => {
  it.each([
    ['extremely_bad', 1],
    ['very_bad', 1],
    ['bad', 2],
    ['neutral', 3],
    ['good', 4],
    ['very_good', 5],
    ['extremely_good', 5],
  ])('maps the rating %s to the score %i', (rating, score) => {
    expect(parseJsonExport({ items: [{ ...item, rating }] }).moodEntries).toMatchObject([
      { score },
    ]);
  });

  it('lists any other rating as an unknown mood name', () => {
    const diary = parseJsonExport({ items: [{ ...item, rating: 'mixed' }] });

    expect(diary.unknownMoodNames).toEqual(['mixed']);
  });

  it('reads items that are keyed by date, with inline tags', () => {
    const items = { '2025-06-02': { ...item, tags: [{ id: '1', title: 'Pottery' }] } };

    expect(parseJsonExport({ items }).moodEntries).toMatchObject([
      { date: '2025-06-02', tags: ['Pottery'] },
    ]);
  });

  it('gives emotions the kind feeling', () => {
    const diary = parseJsonExport({ items: [{ ...item, emotions: ['hopeful'] }] });

    expect(diary.activities).toEqual([{ name: 'hopeful', kind: 'feeling', dayCount: 1 }]);
  });

  it('counts the content that it omits', () => {
    const items = [
      { ...item, photos: [{}, {}], sleep: { quality: 'good' } },
      { ...item, sleep: { quality: null } },
      { ...item, date: 'yesterday' },
    ];

    expect(parseJsonExport({ items }).omissionCounts).toEqual({
      unreadableEntries: 1,
      photos: 2,
      extraFields: 1,
    });
  });
});

describe('Pixy CSV', () => {
  it.each([
    ["'- call the vet", '- call the vet'],
    ["'Tis done", "'Tis done"],
  ])('reads the note cell %s as %s', (cell, body) => {
    expect(parseCsvRow(`2025-06-02,,good,,,${cell}`).journalEntries).toMatchObject([{ body }]);
  });

  it('splits emotions and tags at semicolons', () => {
    expect(parseCsvRow('2025-06-02,,good,calm; proud,Gym; Tea,').moodEntries).toMatchObject([
      { tags: ['Gym', 'Tea', 'calm', 'proud'] },
    ]);
  });

  it('resolves the order of day and month through date_time', () => {
    expect(parseCsvRow('6/2/2025,2025-06-03T02:00:00.000Z,good,,,').moodEntries).toMatchObject([
      { date: '2025-06-02' },
    ]);
  });
});
