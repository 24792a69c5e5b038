import { describe, expect, it } from 'vitest';
import { buildLoopArchive, buildZip } from '../../testing/import-files';
import { readImportFixture } from '../../testing/import-fixtures';
import { parseImportFile } from './parse-import-file';

const LEGACY_HABITS = 'Position,Name,Description,NumRepetitions,Interval\n001,Row,,3,7\n';

const listDoneFlags = (bytes) => parseImportFile(bytes).habitLogs.map(({ done }) => done);

describe('the Loop fixture', () => {
  const diary = parseImportFile(readImportFixture('loop.zip'));

  it('gives each habit with its frequency', () => {
    expect(diary.habits).toMatchObject([
      { name: 'Floss', repetitionCount: 1, intervalDayCount: 1, archived: false },
      { name: '水泳, 30 min', repetitionCount: 2, intervalDayCount: 7, archived: true },
    ]);
  });

  it('gives one log for each checkmark', () => {
    const [floss, swim] = diary.habits;

    expect(diary.habitLogs).toEqual([
      { habitId: floss.id, date: '2025-06-15', done: true, skipped: false },
      { habitId: floss.id, date: '2025-06-14', done: false, skipped: true },
      { habitId: floss.id, date: '2025-06-13', done: false, skipped: false },
      { habitId: swim.id, date: '2025-06-14', done: false, skipped: true },
      { habitId: swim.id, date: '2025-06-13', done: true, skipped: false },
    ]);
  });

  it('gives a journal entry for the note of a checkmark', () => {
    expect(diary.journalEntries).toEqual([
      { date: '2025-06-14', body: 'Floss: Camping, forgot it' },
    ]);
  });
});

describe('Loop archive', () => {
  it.each([
    ['2', [{ done: true, skipped: false }]],
    ['1', [{ done: false, skipped: true }]],
    ['3', [{ done: false, skipped: true }]],
    ['0', [{ done: false, skipped: false }]],
    ['-1', []],
    ['1500', [{ done: true, skipped: false }]],
  ])('reads the value %s of a file without a header', (value, expectedLogs) => {
    const bytes = buildZip({
      'Habits.csv': LEGACY_HABITS,
      '001 Row/Checkmarks.csv': `2025-06-02,${value}\n`,
    });

    expect(parseImportFile(bytes).habitLogs).toMatchObject(expectedLogs);
  });

  it.each([
    [{ target: ['AT_LEAST', 2] }, [false, false, true, true]],
    [{ target: ['AT_MOST', 2] }, [true, true, true, false]],
    [{ target: ['AT_LEAST', 20], frequency: [1, 7] }, [false, true, true, true]],
  ])('completes the days of a numeric habit with %j', (options, expectedFlags) => {
    const checkmarks = ['2025-06-01,NO', '2025-06-02,1999', '2025-06-03,2000', '2025-06-04,2001'];

    const bytes = buildLoopArchive([{ name: 'Tea', checkmarks, ...options }]);

    expect(listDoneFlags(bytes)).toEqual(expectedFlags);
  });

  it('gives habits with the same name different ids', () => {
    const habit = { name: 'Pills', checkmarks: [] };

    const [first, second] = parseImportFile(buildLoopArchive([habit, habit])).habits;

    expect(first.id).not.toBe(second.id);
  });

  it('reads an archive that was re-saved and zipped with its parent directory', () => {
    const bytes = buildZip({
      'Loop/Habits.csv': '\ufeffPOSITION;NAME;TYPE;TARGET VALUE\r\n1;Tea;numerical;1,5\r\n',
      'Loop/001 Tea/Checkmarks.csv': '02.06.2025;1.500\r\n01.06.2025;1400\r\n',
      '__MACOSX/Loop/._Habits.csv': '\0\u0005',
    });

    expect(listDoneFlags(bytes)).toEqual([true, false]);
  });

  it.each([
    ['a duplicate position', '001,Run,,1,1'],
    ['a frequency that is not a number', '002,Run,,#REF!,1'],
  ])('rejects a habit with %s', (_, row) => {
    const bytes = buildZip({ 'Habits.csv': LEGACY_HABITS + row });

    expect(() => parseImportFile(bytes)).toThrow(expect.objectContaining({ code: 'damagedFile' }));
  });
});
