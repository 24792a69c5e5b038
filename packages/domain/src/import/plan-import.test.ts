import { describe, expect, it } from 'vitest';
import { buildJournalEntry, buildMoodEntry, buildMoodTag } from '../../testing';
import { buildImportContext, EMPTY_IMPORT_RECORDS } from '../../testing/import-context';
import { buildDaylioCsv } from '../../testing/import-files';
import { IMPORT_FIXTURE_NAMES, readImportFixture } from '../../testing/import-fixtures';
import { DEFAULT_IMPORT_CHOICES } from './import-context';
import { parseImportFile } from './parse-import-file';
import { planImport } from './plan-import';

function planRows(rows, { context = buildImportContext(), kinds = {} } = {}) {
  const choices = {
    ...DEFAULT_IMPORT_CHOICES,
    kindsByActivityName: new Map(Object.entries(kinds)),
  };
  return planImport(parseImportFile(buildDaylioCsv(rows)), choices, context);
}

describe('planImport', () => {
  const rows = ['2025-06-03,20:15,good,knitting,Second', '2025-06-02,08:00,bad,,First'];

  it('omits the mood of a date that has a check-in', () => {
    const context = buildImportContext({ moodEntries: [buildMoodEntry({ date: '2025-06-03' })] });

    expect(planRows(rows, { context })).toMatchObject({
      moodEntries: [{ date: '2025-06-02' }],
      moodTags: [],
      journalEntries: [{ body: 'First' }, { body: 'Second' }],
    });
  });

  it('omits the note of a date that has a journal entry', () => {
    const context = buildImportContext({
      journalEntries: [buildJournalEntry({ date: '2025-06-03' })],
    });

    expect(planRows(rows, { context }).journalEntries).toMatchObject([
      { date: '2025-06-02', prompt: '', body: 'First' },
    ]);
  });

  it('omits dates after today', () => {
    expect(planRows(rows, { context: buildImportContext({}, '2025-06-02') })).toMatchObject({
      moodEntries: [{ date: '2025-06-02' }],
      journalEntries: [{ date: '2025-06-02' }],
    });
  });

  it("stores the entry's local time as noteTime", () => {
    expect(planRows(rows).moodEntries[1].noteTime).toBe(new Date(2025, 5, 3, 20, 15).getTime());
  });

  it.each(IMPORT_FIXTURE_NAMES)(
    'plans nothing for a second import of %s on a later day',
    (name) => {
      const diary = parseImportFile(readImportFixture(name));
      const records = planImport(diary, DEFAULT_IMPORT_CHOICES, buildImportContext());

      const plan = planImport(
        diary,
        DEFAULT_IMPORT_CHOICES,
        buildImportContext(records, '2025-07-01'),
      );

      expect(plan).toEqual(EMPTY_IMPORT_RECORDS);
    },
  );
});

describe('activities', () => {
  const rows = ['2025-06-15,20:00,good,knitting'];

  it.each([
    [{}, 'context'],
    [{ knitting: 'feeling' }, 'feeling'],
  ])('with the choices %j become a custom %s tag', (kinds, kind) => {
    const { moodTags, moodEntries } = planRows(rows, { kinds });

    expect(moodTags).toEqual([
      { key: moodEntries[0].tags[0], labelKey: null, customLabel: 'knitting', kind, hidden: false },
    ]);
  });

  it('become a habit instead of a tag', () => {
    expect(planRows(rows, { kinds: { knitting: 'habit' } })).toMatchObject({
      habits: [{ name: 'knitting', frequency: 'daily', startDate: '2025-06-15' }],
      moodEntries: [{ tags: [] }],
      moodTags: [],
    });
  });

  it('remain a habit in a later import', () => {
    const context = buildImportContext(planRows(rows, { kinds: { knitting: 'habit' } }));

    expect(planRows(['2025-06-16,09:00,good,knitting', ...rows], { context })).toMatchObject({
      habitLogs: [{ date: '2025-06-16', done: true }],
      habits: [],
      moodTags: [],
    });
  });

  it.each([
    ['the key of a default tag', 'Work', ['work']],
    ['the translated label of a default tag', 'arbeit', ['work']],
    ['the key and the label of one tag', 'Arbeit | work', ['work']],
    ['the label of a custom tag', 'ALLOTMENT', ['tag-1']],
  ])('reuse the existing tag if named like %s', (_, cell, expectedKeys) => {
    const labelsByKey = { work: 'Arbeit', 'tag-1': 'Allotment' };
    const context = {
      ...buildImportContext({ moodTags: [buildMoodTag({ key: 'tag-1' })] }),
      getTagLabel: ({ key }) => labelsByKey[key] ?? key,
    };

    expect(planRows([`2025-06-15,20:00,good,${cell}`], { context })).toMatchObject({
      moodEntries: [{ tags: expectedKeys }],
      moodTags: [],
    });
  });

  it('can change the kind of an unedited default tag', () => {
    const { moodTags } = planRows(['2025-06-15,,good,rest'], { kinds: { rest: 'feeling' } });

    expect(moodTags).toMatchObject([{ key: 'rest', labelKey: 'rest', kind: 'feeling' }]);
  });

  it('cannot change the kind of a stored tag', () => {
    const context = buildImportContext({ moodTags: [buildMoodTag({ customLabel: 'Knitting' })] });

    expect(planRows(rows, { context, kinds: { knitting: 'feeling' } }).moodTags).toEqual([]);
  });

  it('reuse an imported tag that the user has renamed', () => {
    const [importedTag] = planRows(rows).moodTags;
    const context = buildImportContext({ moodTags: [{ ...importedTag, customLabel: 'Crafts' }] });

    expect(planRows(rows, { context })).toMatchObject({
      moodEntries: [{ tags: [importedTag.key] }],
      moodTags: [],
    });
  });
});
