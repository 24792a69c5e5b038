import { buildHabitLog, buildMoodEntry } from '../../../testing';
import { addDays, type LocalDate } from '../../local-date';
import type { MoodScore } from '../../mood';
import type { Insight } from '../insight';
import { type InsightDraft, parseInsightContent } from '../statement';

/** `scores` has one character per day from `start`: a score, or '-' for an unlogged day. */
export function buildEntries(start: LocalDate, scores: string) {
  return [...scores].flatMap((score, index) =>
    score === '-'
      ? []
      : buildMoodEntry({ date: addDays(start, index), score: Number(score) as MoodScore }),
  );
}

/** `marks` has one character per day from `start`: 'x' for done. */
export function buildLogs(start: LocalDate, marks: string, habitId = 'run') {
  return [...marks].flatMap((mark, index) =>
    mark === 'x' ? buildHabitLog({ habitId, date: addDays(start, index) }) : [],
  );
}

/** Returns 70 days ending on 2027-01-10. Each `scores` cycle is paired with 'xx-x--x---'. */
export function buildTenWeeks(scores: string) {
  return {
    moodEntries: buildEntries('2026-11-02', scores.repeat(7)),
    habitLogs: buildLogs('2026-11-02', 'xx-x--x---'.repeat(7)),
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
