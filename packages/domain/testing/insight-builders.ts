import type { Insight } from '../src/insight/insight';
import { type InsightDraft, parseInsightContent } from '../src/insight/statement';
import { addDays, type LocalDate } from '../src/local-date';
import type { MoodScore } from '../src/mood';
import { buildHabitLog, buildMoodEntry } from './record-builders';

/** `scores` has one character per day from `start`: a score, or '-' for an unlogged day. */
export function parseMoodEntries(start: LocalDate, scores: string) {
  return [...scores].flatMap((score, index) =>
    score === '-'
      ? []
      : buildMoodEntry({ date: addDays(start, index), score: Number(score) as MoodScore }),
  );
}

/** `marks` has one character per day from `start`: 'x' for done. */
export function parseHabitLogs(start: LocalDate, marks: string, habitId = 'run') {
  return [...marks].flatMap((mark, index) =>
    mark === 'x' ? buildHabitLog({ habitId, date: addDays(start, index) }) : [],
  );
}

/** Returns 70 days ending on 2027-01-10. Each `scores` cycle is paired with 'xx-x--x---'. */
export function buildTenWeeks(scores: string) {
  return {
    moodEntries: parseMoodEntries('2026-11-02', scores.repeat(7)),
    habitLogs: parseHabitLogs('2026-11-02', 'xx-x--x---'.repeat(7)),
  };
}

export function buildInsight(overrides: Partial<Insight> = {}): Insight {
  return {
    id: 'first',
    kind: 'first',
    periodStart: '2027-01-04',
    periodEnd: '2027-01-10',
    text: 'Text',
    language: 'en',
    statsJson: '{}',
    createdAt: new Date(2027, 0, 10, 23, 59).getTime(),
    status: 'pending',
    ...overrides,
  };
}

export function getContent(draft: InsightDraft | null) {
  return draft && parseInsightContent(draft.statsJson);
}

export function getStats(draft: InsightDraft | null) {
  return getContent(draft)?.statement.stats;
}
