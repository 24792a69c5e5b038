import type { LocalDate } from '../local-date';
import type { MoodScore } from '../mood';
import type { SourceEntry } from './imported-diary';
import { normalizeName, toNameKey } from './record-name';

/** Pixy has seven ratings; the outer two on each side share a score. */
const SCORES_BY_RATING = new Map<string, MoodScore>([
  ['extremely_bad', 1],
  ['very_bad', 1],
  ['bad', 2],
  ['neutral', 3],
  ['good', 4],
  ['very_good', 5],
  ['extremely_good', 5],
]);

/** The fields that Pixy's JSON and CSV have in common. */
export interface PixyItem {
  date: LocalDate;
  /** ISO time in UTC, or empty. It orders the items, but gives no local time. */
  dateTime: string;
  rating: string;
  message: string;
  emotions: string[];
  tagTitles: string[];
}

/** Returns the entries in chronological order. */
export function convertPixyItems(items: PixyItem[]): SourceEntry[] {
  return items
    .map((item) => ({ item, timestamp: Date.parse(item.dateTime) || 0 }))
    .sort((a, b) => a.timestamp - b.timestamp)
    .map(({ item }) => ({
      date: item.date,
      minuteOfDay: null,
      moodName: normalizeName(item.rating),
      score: SCORES_BY_RATING.get(toNameKey(item.rating)) ?? null,
      activityNames: item.tagTitles.map(normalizeName).filter(Boolean),
      feelingNames: item.emotions.map(normalizeName).filter(Boolean),
      note: item.message.trim(),
    }));
}
