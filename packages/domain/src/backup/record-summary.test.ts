import { describe, expect, it } from 'vitest';
import {
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildMoodEntry,
  buildUserData,
} from '../../testing';
import { summarizeRecords } from './record-summary';

describe('summarizeRecords', () => {
  it('covers the records of every dated table', () => {
    const records = buildUserData({
      moodEntries: [buildMoodEntry({ date: '2026-06-02' }), buildMoodEntry({ date: '2026-06-01' })],
      journalEntries: [buildJournalEntry({ date: '2027-01-03' })],
      habits: [buildHabit()],
      habitLogs: [buildHabitLog({ date: '2026-02-01' })],
    });

    expect(summarizeRecords(records)).toEqual({
      dateRange: { start: '2026-02-01', end: '2027-01-03' },
      moodEntryCount: 2,
      journalEntryCount: 1,
      habitCount: 1,
      doneLogCount: 1,
    });
  });

  it('ignores a log that is not done', () => {
    const records = buildUserData({ habitLogs: [buildHabitLog({ done: false })] });

    expect(summarizeRecords(records)).toMatchObject({ dateRange: null, doneLogCount: 0 });
  });
});
