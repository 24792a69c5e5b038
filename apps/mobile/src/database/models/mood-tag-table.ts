import type { MoodTag } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const moodTagTable = defineTable({
  name: 'mood_tags',
  columns: [
    { name: 'label_key', type: 'string', isOptional: true },
    { name: 'custom_label', type: 'string', isOptional: true },
    { name: 'kind', type: 'string' },
    { name: 'hidden', type: 'boolean' },
  ],
  toRow: (tag: MoodTag) => ({
    id: tag.key,
    label_key: tag.labelKey,
    custom_label: tag.customLabel,
    kind: tag.kind,
    hidden: tag.hidden,
  }),
  fromRow: (row): MoodTag => ({
    key: row.id,
    labelKey: row.label_key,
    customLabel: row.custom_label,
    kind: row.kind,
    hidden: Boolean(row.hidden),
  }),
});
