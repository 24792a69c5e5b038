import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { buildDaylioCsv } from '../../testing/import-files';
import { readImportFixture } from '../../testing/import-fixtures';
import { parseImportFile } from './parse-import-file';

const parseText = (text) => parseImportFile(strToU8(text));

describe('a re-saved Daylio CSV', () => {
  const text = readImportFixture('daylio.csv').toString().slice(1);
  const cellRows = Papa.parse(text).data;

  it.each([
    ['semicolons', Papa.unparse(cellRows, { delimiter: ';' })],
    ['tabs', Papa.unparse(cellRows, { delimiter: '\t' })],
    ['spaces around quoted cells', Papa.unparse(cellRows, { delimiter: ' , ', quotes: true })],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['mixed line endings', text.replace('early"\n', 'early"\r\n')],
    ['empty rows', text.replaceAll('\n', '\n,,,,,,,\n\n')],
    ['trailing empty cells', text.replaceAll('"\n', '",,\n')],
    ['a title line', `My diary, 2025\n\n${text}`],
    ['a sep= line', `sep=;\n${Papa.unparse(cellRows, { delimiter: ';' })}`],
    ['other letter case', text.replace('full_date', 'Full Date').replace('rad', 'RAD')],
    ['reversed columns', Papa.unparse(cellRows.map((cells) => cells.toReversed()))],
    ['the oldest row first', Papa.unparse([cellRows[0], ...cellRows.slice(1).reverse()])],
    ['no header', text.slice(text.indexOf('\n') + 1)],
    ['month-first dates', text.replace(/2025-06-0?(\d+)/g, '6/$1/25')],
    ['day-first dates', text.replace(/2025-06-(\d+)/g, '$1/06/25')],
  ])('gives the same diary with %s', (_, resavedText) => {
    expect(parseText(resavedText)).toEqual(parseText(text));
  });
});

describe('Daylio CSV', () => {
  it.each([
    ['October 7', '2017-10-07'],
    ['7. März', '2017-03-07'],
    ['7 de octubre', '2017-10-07'],
    ['7 października', '2017-10-07'],
    ['7-Oct', '2017-10-07'],
    ['10月7日', '2017-10-07'],
    ['10월 7일', '2017-10-07'],
  ])('combines the year column with the date "%s"', (cell, expectedDate) => {
    const diary = parseText(`year,date,mood\n2017,${cell},good`);

    expect(diary.moodEntries).toMatchObject([{ date: expectedDate }]);
  });

  it('rejects an ambiguous day and month beside the year column', () => {
    expect(() => parseText('year,date,mood\n2017,7/10,good')).toThrow(
      expect.objectContaining({ code: 'ambiguousDateOrder' }),
    );
  });

  it.each([
    ['3-Apr', '2025-04-03'],
    ['4-Mar', '2025-03-04'],
  ])('resolves 3/4/2025 through the date cell "%s"', (cell, expectedDate) => {
    const diary = parseText(`full_date,date,mood\n3/4/2025,${cell},good`);

    expect(diary.moodEntries).toMatchObject([{ date: expectedDate }]);
  });

  it.each([
    [['Lausig', 'Schlecht', 'Ok', 'Gut', 'Super']],
    [['horrible', 'mauvais', 'mouais', 'bien', 'super']],
    [['malissimo', 'male', 'così così', 'bene', 'alla grande']],
    [['okropnie', 'źle', 'tak sobie', 'dobrze', 'wspaniale']],
  ])('scores the default moods %j from 1 to 5', (names) => {
    const bytes = buildDaylioCsv(names.map((name, index) => `2025-06-0${index + 1},,${name}`));

    expect(parseImportFile(bytes).moodEntries.map(({ score }) => score)).toEqual([1, 2, 3, 4, 5]);
  });

  it("treats another language's default mood as unknown", () => {
    const bytes = buildDaylioCsv(['2025-06-02,,ok', '2025-06-01,,good']);

    expect(parseImportFile(bytes).unknownMoodNames).toEqual(['ok']);
  });

  it.each([
    ['an impossible date', '2025-02-30,20:00,good'],
    ['no mood', '2025-06-03,20:00,'],
    ['more cells than columns', '2025-06-03,20:00,good,eat, drink,A note'],
  ])('counts a row with %s as unreadable', (_, row) => {
    expect(parseImportFile(buildDaylioCsv([row, '2025-06-02,20:00,good']))).toMatchObject({
      moodEntries: [{ date: '2025-06-02' }],
      omissionCounts: { unreadableEntries: 1 },
    });
  });

  it.each([
    ['mood', 'full_date,activities\n2025-06-02,work'],
    ['full_date', 'mood,activities\ngood,work'],
  ])('names the missing column %s', (value, text) => {
    expect(() => parseText(text)).toThrow(
      expect.objectContaining({ code: 'missingColumn', value }),
    );
  });
});
