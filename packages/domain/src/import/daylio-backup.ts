import { toByteArray } from 'base64-js';
import * as v from 'valibot';
import { MINUTES_PER_HOUR } from '../local-date';
import { MOOD_SCORES } from '../mood';
import { buildDate } from './date-cell';
import { formatDaylioNote } from './daylio-note';
import { decodeUtf8, ignoredItemsSchema, parseJson } from './file-content';
import { ImportError } from './import-error';
import { DAYLIO_PAYLOAD_PATH } from './import-format';
import type { SourceEntry, SourceRecords } from './imported-diary';
import { normalizeName } from './record-name';
import { DEFAULT_HOUR } from './time-cell';
import { extractZipMembers, hasZipSignature } from './zip-archive';

const optionalTextSchema = v.nullish(v.string(), '');

const entrySchema = v.object({
  year: v.number(),
  /** 0 is January. */
  month: v.number(),
  day: v.number(),
  hour: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(23)), DEFAULT_HOUR),
  minute: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(59)), 0),
  /** An id of `customMoods`, not a score. */
  mood: v.number(),
  tags: v.nullish(v.array(v.number()), []),
  note_title: optionalTextSchema,
  note: optionalTextSchema,
  assets: ignoredItemsSchema,
  scaleValues: ignoredItemsSchema,
});

const payloadSchema = v.object({
  dayEntries: v.array(v.fallback(v.nullable(entrySchema), null)),
  customMoods: v.array(
    v.object({ id: v.number(), custom_name: optionalTextSchema, mood_group_id: v.number() }),
  ),
  tags: v.nullish(v.array(v.object({ id: v.number(), name: v.string() })), []),
  goals: ignoredItemsSchema,
});

export function readDaylioBackup(bytes: Uint8Array): SourceRecords {
  const { dayEntries, customMoods, tags, goals } = parseJson(decodePayload(bytes), payloadSchema);
  const moodsById = new Map(customMoods.map((mood) => [mood.id, mood]));
  const tagNamesById = new Map(tags.map(({ id, name }) => [id, normalizeName(name)]));
  const validEntries = dayEntries.filter((entry) => entry !== null);

  const entries = validEntries.flatMap((entry): SourceEntry[] => {
    const date = buildDate(String(entry.year), String(entry.month + 1), String(entry.day));
    const mood = moodsById.get(entry.mood);
    // Group 1 is the best mood and group 5 the worst.
    const score = mood && MOOD_SCORES[MOOD_SCORES.length - mood.mood_group_id];
    if (!date || !score) {
      return [];
    }
    return [
      {
        date,
        minuteOfDay: entry.hour * MINUTES_PER_HOUR + entry.minute,
        moodName: normalizeName(mood.custom_name),
        score,
        activityNames: entry.tags.map((id) => tagNamesById.get(id) ?? '').filter(Boolean),
        feelingNames: [],
        note: formatDaylioNote(entry.note_title, entry.note),
      },
    ];
  });
  return {
    // Daylio lists the newest entry first.
    entries: entries.reverse(),
    omissionCounts: {
      unreadableEntries: dayEntries.length - entries.length,
      photos: validEntries.flatMap((entry) => entry.assets).length,
      goals: goals.length,
      extraFields: validEntries.filter((entry) => entry.scaleValues.length > 0).length,
    },
  };
}

/** Returns the JSON text of a backup archive, or of its bare base64 payload. */
function decodePayload(bytes: Uint8Array): string {
  const members = hasZipSignature(bytes) ? extractZipMembers(bytes, [DAYLIO_PAYLOAD_PATH]) : {};
  const payloadBytes = Object.values(members)[0] ?? bytes;
  try {
    return decodeUtf8(toByteArray(decodeUtf8(payloadBytes).replace(/\s+/g, '')));
  } catch (cause) {
    throw new ImportError('damagedFile', 'backup.daylio must be base64 of UTF-8 text', { cause });
  }
}
