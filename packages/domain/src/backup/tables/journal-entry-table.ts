import * as v from 'valibot';
import type { JournalEntry } from '../../journal';
import { defineBackupTable, localDateSchema, timestampSchema } from './backup-table';

export const journalEntryTable = defineBackupTable({
  name: 'journal_entries',
  columns: {
    date: localDateSchema,
    prompt: v.string(),
    // No length limit: an imported body can exceed the limit of the editor.
    body: v.string(),
    created_at: timestampSchema,
    updated_at: timestampSchema,
  },
  toRow: (entry: JournalEntry) => ({
    date: entry.date,
    prompt: entry.prompt,
    body: entry.body,
    created_at: new Date(entry.createdAt),
    updated_at: new Date(entry.updatedAt),
  }),
  toRecord: (row) => ({
    date: row.date,
    prompt: row.prompt,
    body: row.body,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  }),
});
