import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { buildDaylioCsv, buildZip } from '../../testing/import-files';
import { readImportFixture } from '../../testing/import-fixtures';
import { isImportFile } from './import-format';
import { parseImportFile } from './parse-import-file';

function buildZipWithDeclaredSize(byteCount) {
  const bytes = Buffer.from(buildZip({ 'backup.daylio': 'eyJ' }));
  const directoryOffset = bytes.indexOf('PK\x01\x02');
  // Offset 10 is the compression method (0 is "stored"), and offset 24 the uncompressed size.
  bytes.writeUInt16LE(0, directoryOffset + 10);
  bytes.writeUInt32LE(byteCount, directoryOffset + 24);
  return bytes;
}

describe.each([
  ['daylio.csv', 'daylioCsv'],
  ['backup.daylio', 'daylioBackup'],
  ['pixy.json', 'pixyJson'],
  ['pixy.csv', 'pixyCsv'],
])('the diary in %s', (fixtureName, expectedFormat) => {
  const bytes = readImportFixture(fixtureName);

  it('is an import file', () => {
    expect(isImportFile(bytes)).toBe(true);
  });

  it(`has the format ${expectedFormat}`, () => {
    expect(parseImportFile(bytes).format).toBe(expectedFormat);
  });

  it('gives one mood entry a date', () => {
    expect(parseImportFile(bytes).moodEntries).toMatchObject([
      { date: '2025-06-02', score: 2, tags: ['work'] },
      { date: '2025-06-14', score: 3, tags: [] },
      { date: '2025-06-15', score: 5, tags: ['swim', 'family'] },
    ]);
  });

  it('joins the notes of a date in chronological order', () => {
    expect(parseImportFile(bytes).journalEntries).toEqual([
      { date: '2025-06-02', body: 'Deadline; no lunch' },
      { date: '2025-06-15', body: 'Up early\n\nLake day\nCold water, "worth it"\n수영 🏊' },
    ]);
  });
});

describe('parseImportFile', () => {
  it.each([
    [['awful', 'bad'], 2],
    [['bad', 'meh'], 3],
    [['meh', 'meh', 'good'], 3],
    [['awful', 'rad', 'rad'], 4],
  ])('rounds the mean of %j to %i', (moodNames, expectedScore) => {
    const bytes = buildDaylioCsv(moodNames.map((name) => `2025-06-02,20:00,${name}`));

    expect(parseImportFile(bytes).moodEntries).toMatchObject([{ score: expectedScore }]);
  });

  it('lists activities by day count, ignoring letter case but not accents', () => {
    const bytes = buildDaylioCsv([
      '2025-06-03,20:00,good,PAPÁ',
      '2025-06-02,20:00,good,papá',
      '2025-06-02,08:00,good,papa | papá',
    ]);

    expect(parseImportFile(bytes).activities).toEqual([
      { name: 'papá', kind: 'context', dayCount: 2 },
      { name: 'papa', kind: 'context', dayCount: 1 },
    ]);
  });

  it('does not truncate a note over the typing limit', () => {
    const note = 'é'.repeat(10_000);

    const diary = parseImportFile(buildDaylioCsv([`2025-06-02,20:00,good,,${note}`]));

    expect(diary.journalEntries).toEqual([{ date: '2025-06-02', body: note }]);
  });
});

describe('unknown mood names', () => {
  const bytes = buildDaylioCsv([
    '2025-06-04,20:00,FOGGY ',
    '2025-06-03,20:00,Foggy,,Slow day',
    '2025-06-02,20:00,constructor',
    '2025-06-01,20:00,good',
  ]);

  it('are listed once each, most used first', () => {
    expect(parseImportFile(bytes).unknownMoodNames).toEqual(['Foggy', 'constructor']);
  });

  it('produce no mood entry', () => {
    expect(parseImportFile(bytes).moodEntries).toMatchObject([{ date: '2025-06-01' }]);
  });

  it('keep their notes', () => {
    expect(parseImportFile(bytes).journalEntries).toEqual([
      { date: '2025-06-03', body: 'Slow day' },
    ]);
  });

  it('take their score from scoresByMoodName, in any letter case', () => {
    const diary = parseImportFile(bytes, { ' foggy': 2, constructor: 5 });

    expect(diary.moodEntries.map(({ score }) => score)).toEqual([4, 5, 2, 2]);
  });

  it.each([0, 6, 2.5, Number.NaN])('remain unknown if assigned the score %d', (score) => {
    expect(parseImportFile(bytes, { Foggy: score, constructor: 5 }).unknownMoodNames).toEqual([
      'Foggy',
    ]);
  });
});

describe('errors', () => {
  const unsupportedFiles = [
    ['an empty file', new Uint8Array(), 'noEntries'],
    ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10), 'unknownFormat'],
    ['an unrelated CSV', strToU8('date,amount\n2025-06-02,12'), 'unknownFormat'],
    ['an unrelated JSON object', strToU8('{"items":[1]}'), 'unknownFormat'],
    ['an unrelated zip archive', buildZip({ 'xl/workbook.xml': '' }), 'unknownFormat'],
    ['the CSV export of this app', buildZip({ 'habits.csv': '', 'days.csv': '' }), 'unknownFormat'],
    ['a backup of this app', strToU8('{"schema_version":1}'), 'ownBackup'],
    ['a SQLite database', strToU8('SQLite format 3\0'), 'databaseFile'],
  ];

  it.each(unsupportedFiles)('isImportFile returns false for %s', (_, bytes) => {
    expect(isImportFile(bytes)).toBe(false);
  });

  it.each([
    ...unsupportedFiles,
    ['UTF-16 CSV', Buffer.from('\ufefffull_date,mood\n', 'utf16le'), 'notUtf8'],
    ['UTF-16 JSON', Buffer.from('\ufeff{"items":[]}', 'utf16le'), 'notUtf8'],
    ['Latin-1 text', Buffer.from('full_date,mood\n2025-06-02,müde', 'latin1'), 'notUtf8'],
    ['a CSV without rows', buildDaylioCsv([]), 'noEntries'],
    [
      'a CSV truncated in a quoted cell',
      readImportFixture('daylio.csv').subarray(0, -3),
      'damagedFile',
    ],
    ['a truncated JSON file', readImportFixture('pixy.json').subarray(0, -3), 'damagedFile'],
    ['a truncated zip archive', readImportFixture('loop.zip').subarray(0, -30), 'damagedFile'],
    ['a backup payload that is not base64', buildZip({ 'backup.daylio': 'eyJ' }), 'damagedFile'],
    ['a file over 100 MB', new Uint8Array(100_000_001), 'tooLarge'],
    ['an archive that unzips to over 100 MB', buildZipWithDeclaredSize(100_000_001), 'tooLarge'],
  ])('parseImportFile rejects %s', (_, bytes, code) => {
    expect(() => parseImportFile(bytes)).toThrow(
      expect.objectContaining({ name: 'ImportError', code }),
    );
  });
});
