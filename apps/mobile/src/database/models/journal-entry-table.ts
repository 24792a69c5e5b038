import { foldText, type JournalEntry } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const journalEntryTable = defineTable({
  name: 'journal_entries',
  columns: [
    { name: 'date', type: 'string', isIndexed: true },
    { name: 'prompt', type: 'string' },
    { name: 'body', type: 'string' },
    { name: 'created_at', type: 'number' },
    { name: 'updated_at', type: 'number' },
    // SQLite's own case folding covers only ASCII.
    { name: 'folded_body', type: 'string' },
  ],
  toRow: (entry: JournalEntry) => ({
    id: entry.date,
    date: entry.date,
    prompt: entry.prompt,
    body: entry.body,
    created_at: entry.createdAt,
    updated_at: entry.updatedAt,
    folded_body: foldText(entry.body),
  }),
  fromRow: (row): JournalEntry => ({
    date: row.date,
    prompt: row.prompt,
    body: row.body,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  }),
});
