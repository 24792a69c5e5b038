import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { buildJournalEntry, buildUserData } from '../../testing';
import { createCsvArchive } from './csv-archive';

function exportFiles(records) {
  return unzipSync(
    createCsvArchive(buildUserData(records), (tag) => tag.key, new Date(2027, 0, 6)),
  );
}

describe('createCsvArchive', () => {
  it('holds one file per table beside days.csv', () => {
    expect(Object.keys(exportFiles({}))).toEqual([
      'days.csv',
      'mood_entries.csv',
      'mood_tags.csv',
      'habits.csv',
      'habit_logs.csv',
      'journal_entries.csv',
      'insights.csv',
      'challenges.csv',
      'health_days.csv',
      'settings.csv',
    ]);
  });

  it('encodes a table as UTF-8 with a byte order mark', () => {
    const files = exportFiles({
      journalEntries: [buildJournalEntry({ prompt: '', body: '좋은 하루 🌷' })],
    });

    expect(Buffer.from(files['journal_entries.csv']).toString()).toBe(
      '\uFEFFdate,prompt,body,created_at,updated_at\r\n' +
        '2027-01-06,,좋은 하루 🌷,2027-01-06T12:00:00.000Z,2027-01-06T12:00:00.000Z\r\n',
    );
  });

  it('writes the header of an empty table', () => {
    const files = exportFiles({});

    expect(Buffer.from(files['habit_logs.csv']).toString()).toBe(
      '\uFEFFhabit_id,date,done,skipped\r\n',
    );
  });
});
