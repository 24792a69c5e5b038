import { describe, expect, it } from 'vitest';
import {
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildMoodEntry,
  buildMoodTag,
} from '../../testing';
import { buildImportContext } from '../../testing/import-context';
import { buildDaylioCsv, buildLoopArchive } from '../../testing/import-files';
import { DEFAULT_IMPORT_CHOICES } from './import-context';
import { parseImportFile } from './parse-import-file';
import { previewImport } from './preview-import';

const previewFile = (bytes, records, choices = DEFAULT_IMPORT_CHOICES) =>
  previewImport(parseImportFile(bytes), choices, buildImportContext(records));

describe('the preview of a diary', () => {
  const preview = previewFile(
    buildDaylioCsv([
      '2031-01-01,,good,,Wrong clock',
      '2025-06-04,,good,cozy | knitting,Third',
      '2025-06-03,,good,knitting,Second',
      '2025-06-02,,good,,First',
    ]),
    {
      moodTags: [buildMoodTag({ customLabel: 'cozy', kind: 'feeling' })],
      moodEntries: [buildMoodEntry({ date: '2025-06-02' })],
      journalEntries: ['2025-06-02', '2025-06-03'].map((date) => buildJournalEntry({ date })),
    },
  );

  it('has the range of the dates until today', () => {
    expect(preview.additions.dateRange).toEqual({ start: '2025-06-02', end: '2025-06-04' });
  });

  it('counts the new records', () => {
    expect(preview.additions).toMatchObject({
      moodEntryCount: 2,
      journalEntryCount: 1,
      habitCount: 0,
      doneLogCount: 0,
    });
  });

  it('counts the omitted days', () => {
    expect(preview.omissionCounts).toMatchObject({
      existingMoodDays: 1,
      existingJournalDays: 2,
      futureDays: 1,
    });
  });

  it('counts an activity that becomes a habit', () => {
    const choices = {
      ...DEFAULT_IMPORT_CHOICES,
      kindsByActivityName: new Map([['yoga', 'habit']]),
    };

    const { additions } = previewFile(buildDaylioCsv(['2025-06-02,,good,yoga']), {}, choices);

    expect(additions).toMatchObject({ habitCount: 1, doneLogCount: 1 });
  });

  it('does not offer to change the kind of a stored tag', () => {
    expect(preview.activities).toMatchObject([
      { name: 'knitting', kind: 'context', availableKinds: ['context', 'feeling', 'habit'] },
      { name: 'cozy', kind: 'feeling', availableKinds: ['feeling', 'habit'] },
    ]);
  });
});

describe('the preview of Loop habits', () => {
  // Two Tuesdays, two Saturdays and a Monday.
  const checkmarks = ['03', '07', '09', '10', '14'].map((day) => `2025-06-${day},YES_MANUAL`);

  it.each([
    [
      [2, 7],
      [2, 6],
    ],
    [
      [3, 7],
      [1, 2, 6],
    ],
    [[1, 30], [2]],
  ])('suggests the most used weekdays for the frequency %j', (frequency, weekdays) => {
    const preview = previewFile(buildLoopArchive([{ name: 'Swim', frequency, checkmarks }]));

    expect(preview.weekdayQuestions).toMatchObject([{ habit: { name: 'Swim' }, weekdays }]);
  });

  it.each([
    ['daily', { name: 'Swim' }],
    ['archived', { name: 'Swim', frequency: [2, 7], archived: true }],
    ['already in the app', { name: 'Run', frequency: [2, 7] }],
  ])('asks no weekdays for a habit that is %s', (_, habit) => {
    const bytes = buildLoopArchive([{ ...habit, checkmarks }]);

    expect(previewFile(bytes, { habits: [buildHabit()] }).weekdayQuestions).toEqual([]);
  });

  it.each([
    [5, false],
    [6, true],
  ])('with %i active habits sets exceedsFreeHabitLimit to %s', (activeCount, expectedFlag) => {
    const habit = { name: 'Swim', checkmarks };
    const bytes = buildLoopArchive([
      ...Array(activeCount).fill(habit),
      { ...habit, archived: true },
    ]);

    expect(previewFile(bytes).exceedsFreeHabitLimit).toBe(expectedFlag);
  });

  it('counts only the done days without a log', () => {
    const records = { habits: [buildHabit()], habitLogs: [buildHabitLog({ date: '2025-06-14' })] };

    const preview = previewFile(buildLoopArchive([{ name: 'Run', checkmarks }]), records);

    expect(preview.additions).toMatchObject({ habitCount: 0, doneLogCount: 4 });
  });
});
