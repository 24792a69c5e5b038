import type { MoodEntry } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const moodEntryTable = defineTable({
  name: 'mood_entries',
  columns: [
    { name: 'date', type: 'string', isIndexed: true },
    { name: 'score', type: 'number' },
    { name: 'tags', type: 'string' },
    { name: 'note_time', type: 'number' },
    { name: 'updated_at', type: 'number' },
  ],
  toRow: (entry: MoodEntry) => ({
    id: entry.date,
    date: entry.date,
    score: entry.score,
    tags: JSON.stringify(entry.tags),
    note_time: entry.noteTime,
    updated_at: entry.updatedAt,
  }),
  fromRow: (row): MoodEntry => ({
    date: row.date,
    score: row.score,
    tags: JSON.parse(row.tags),
    noteTime: row.note_time,
    updatedAt: row.updated_at,
  }),
});
