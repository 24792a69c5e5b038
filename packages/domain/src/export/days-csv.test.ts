import { describe, expect, it } from 'vitest';
import {
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildMoodEntry,
  buildMoodTag,
  buildUserData,
} from '../../testing';
import { serializeDaysCsv } from './days-csv';

const MONDAY = 1;

function serializeLines(records) {
  const getTagLabel = (tag) => tag.customLabel ?? tag.labelKey.toUpperCase();
  return serializeDaysCsv(buildUserData(records), getTagLabel).trim().split('\r\n');
}

describe('serializeDaysCsv', () => {
  it("joins a day's records into one row", () => {
    const lines = serializeLines({
      moodEntries: [buildMoodEntry({ score: 4, tags: ['calm', 'garden'] })],
      moodTags: [buildMoodTag()],
      habits: [buildHabit({ sort: 1 }), buildHabit({ id: 'read', name: 'Read', sort: 0 })],
      habitLogs: [buildHabitLog()],
      journalEntries: [buildJournalEntry()],
      healthDays: [{ date: '2027-01-06', steps: 9120, sleepMinutes: 395, syncedAt: 0 }],
    });

    expect(lines).toEqual([
      'date,mood,tags,steps,sleep_minutes,Read,Run,journal',
      '2027-01-06,4,CALM | Garden,9120,395,0,1,A quiet day.',
    ]);
  });

  it('orders the days of all tables oldest first', () => {
    const lines = serializeLines({
      moodEntries: [buildMoodEntry({ date: '2027-01-06' })],
      journalEntries: [buildJournalEntry({ date: '2026-12-31' })],
    });

    expect(lines.slice(1)).toEqual(['2026-12-31,,,,,A quiet day.', '2027-01-06,3,,,,']);
  });

  it.each([
    ['a missed day', { date: '2027-01-04', done: false }, '2027-01-04,,,,,0,'],
    ['a skipped day', { date: '2027-01-04', done: false, skipped: true }, '2027-01-04,,,,,,'],
    ['an unscheduled day', { date: '2027-01-05', done: false }, '2027-01-05,,,,,,'],
    ['a done, unscheduled day', { date: '2027-01-05', done: true }, '2027-01-05,,,,,1,'],
  ])('writes the habit cell of %s', (_description, log, expectedLine) => {
    const lines = serializeLines({
      habits: [buildHabit({ weekdays: [MONDAY] })],
      habitLogs: [buildHabitLog(log)],
    });

    expect(lines[1]).toBe(expectedLine);
  });
});
