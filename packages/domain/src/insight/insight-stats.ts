import * as v from 'valibot';
import { EVIDENCE_LEVELS } from '../analysis';
import { WEEKDAYS } from '../local-date';
import { type DefaultTagKey, MOOD_SCORES, type MoodScore } from '../mood';

export const STATS_FACTOR_TYPES = ['habit', 'tag', 'sleep', 'steps'] as const;

/** Mood on the days with a factor ('factor') or on the days after them ('next_day'). */
const factorStatsSchema = v.object({
  /** Defaults to 'factor'. */
  candidate: v.optional(v.picklist(['factor', 'next_day'])),
  /** Defaults to 'habit'. */
  factor_type: v.optional(v.picklist(STATS_FACTOR_TYPES)),
  /** The name of the habit or tag. Absent for 'sleep' and 'steps'. */
  habit: v.optional(v.string()),
  /** Mean score with the factor minus mean score without it. One decimal, never 0. */
  gap: v.number(),
  days_done: v.number(),
  days_not: v.number(),
  /** Defaults to 'early'. Never 'early' for 'next_day'. */
  evidence: v.optional(v.picklist(EVIDENCE_LEVELS)),
});

/** The week's mean score, and its nonzero gap to that of the four weeks before it. */
const moodChangeStatsSchema = v.object({
  candidate: v.literal('mood_change'),
  average: v.number(),
  gap: v.number(),
});

/** The days on which a habit was done in the week and in the week before. They always differ. */
const habitChangeStatsSchema = v.object({
  candidate: v.literal('habit_change'),
  habit: v.string(),
  days_done: v.number(),
  days_before: v.number(),
});

/** The weekday whose scores have varied least so far, with its mean and its number of scores. */
const stableWeekdayStatsSchema = v.object({
  candidate: v.literal('stable_weekday'),
  weekday: v.picklist(WEEKDAYS),
  average: v.number(),
  days_logged: v.number(),
});

/** The one day of the period with the highest score, with the period's mean. */
const bestDayStatsSchema = v.object({
  candidate: v.literal('best_day'),
  weekday: v.picklist(WEEKDAYS),
  score: v.picklist(MOOD_SCORES),
  average: v.number(),
});

const summaryStatsSchema = v.object({
  candidate: v.literal('summary'),
  average: v.number(),
  days_logged: v.number(),
});

export const patternStatsSchema = v.union([
  factorStatsSchema,
  moodChangeStatsSchema,
  habitChangeStatsSchema,
  stableWeekdayStatsSchema,
  bestDayStatsSchema,
  summaryStatsSchema,
]);

/** Each `habit` is due today. `days_done` of `days_scheduled` covers the last seven days. */
export const coachingStatsSchema = v.variant('action', [
  v.object({
    action: v.literal('linked_habit'),
    habit: v.string(),
    gap: v.number(),
    evidence: v.picklist(['likely', 'strong']),
  }),
  v.object({
    action: v.picklist(['continue_habit', 'plan_habit']),
    habit: v.string(),
    days_done: v.number(),
    days_scheduled: v.number(),
  }),
  v.object({ action: v.picklist(['start_habit', 'gentle_habit']), habit: v.string() }),
  v.object({ action: v.picklist(['rest', 'reflect', 'savor']) }),
]);

export type FactorStats = v.InferOutput<typeof factorStatsSchema>;
export type PatternStats = v.InferOutput<typeof patternStatsSchema>;
export type CoachingStats = v.InferOutput<typeof coachingStatsSchema>;
export type CoachingAction = CoachingStats['action'];

export interface PromptStats {
  score: MoodScore;
  tags: DefaultTagKey[];
}
