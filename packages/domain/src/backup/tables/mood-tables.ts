import * as v from 'valibot';
import { DEFAULT_TAG_KEYS, MOOD_SCORES, type MoodEntry, type MoodTag, TAG_KINDS } from '../../mood';
import { defineBackupTable, idSchema, localDateSchema, timestampSchema } from './backup-table';

export const moodEntryTable = defineBackupTable({
  name: 'mood_entries',
  columns: {
    date: localDateSchema,
    score: v.picklist(MOOD_SCORES),
    tags: v.array(idSchema),
    note_time: timestampSchema,
    updated_at: timestampSchema,
  },
  toRow: (entry: MoodEntry) => ({
    date: entry.date,
    score: entry.score,
    tags: entry.tags,
    note_time: new Date(entry.noteTime),
    updated_at: new Date(entry.updatedAt),
  }),
  toRecord: (row) => ({
    date: row.date,
    score: row.score,
    tags: row.tags,
    noteTime: row.note_time,
    updatedAt: row.updated_at,
  }),
});

export const moodTagTable = defineBackupTable({
  name: 'mood_tags',
  columns: {
    key: idSchema,
    label_key: v.nullable(v.picklist(DEFAULT_TAG_KEYS)),
    custom_label: v.nullable(v.string()),
    kind: v.picklist(TAG_KINDS),
    hidden: v.boolean(),
  },
  toRow: (tag: MoodTag) => ({
    key: tag.key,
    label_key: tag.labelKey,
    custom_label: tag.customLabel,
    kind: tag.kind,
    hidden: tag.hidden,
  }),
  toRecord: (row) => ({
    key: row.key,
    labelKey: row.label_key,
    customLabel: row.custom_label,
    kind: row.kind,
    hidden: row.hidden,
  }),
});
