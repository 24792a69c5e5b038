import * as v from 'valibot';
import { isImportableDate } from './date-cell';
import { decodeUtf8, ignoredItemsSchema, parseJson } from './file-content';
import type { SourceRecords } from './imported-diary';
import { convertPixyItems } from './pixy-entry';

const tagsSchema = v.nullish(
  v.array(v.object({ id: v.string(), title: v.nullish(v.string()) })),
  [],
);

const itemSchema = v.object({
  date: v.pipe(v.string(), v.check(isImportableDate)),
  dateTime: v.fallback(v.string(), ''),
  rating: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  message: v.nullish(v.string(), ''),
  emotions: v.nullish(v.array(v.string()), []),
  tags: tagsSchema,
  photos: ignoredItemsSchema,
  people: ignoredItemsSchema,
  sleep: v.fallback(v.object({ quality: v.unknown() }), { quality: null }),
  location: v.optional(v.unknown()),
  menstruation: v.optional(v.unknown()),
});
const itemOrNullSchema = v.fallback(v.nullable(itemSchema), null);

const exportSchema = v.object({
  // Until 2022, `items` was keyed by date and the tags were in `settings`.
  items: v.union([v.array(itemOrNullSchema), v.record(v.string(), itemOrNullSchema)]),
  tags: tagsSchema,
  settings: v.nullish(v.object({ tags: tagsSchema }), {}),
});

export function readPixyJson(bytes: Uint8Array): SourceRecords {
  const { items, tags, settings } = parseJson(decodeUtf8(bytes), exportSchema);
  const titlesById = new Map([...settings.tags, ...tags].map(({ id, title }) => [id, title]));
  const allItems = Object.values(items);
  const validItems = allItems.filter((item) => item !== null);
  return {
    entries: convertPixyItems(
      validItems.map((item) => ({
        ...item,
        tagTitles: item.tags.flatMap(({ id, title }) => titlesById.get(id) ?? title ?? []),
      })),
    ),
    omissionCounts: {
      unreadableEntries: allItems.length - validItems.length,
      photos: validItems.flatMap((item) => item.photos).length,
      extraFields: validItems.filter(
        (item) =>
          item.sleep.quality || item.location || item.menstruation || item.people.length > 0,
      ).length,
    },
  };
}
