import type { Weekday } from '../local-date';
import type { DefaultTagKey, MoodScore } from '../mood';
import type { Language } from '../settings';
import { INSIGHT_KINDS } from './insight';

export const INSIGHT_PATH = '/insight';
export const INSTALL_ID_HEADER = 'X-Install-Id';
export const INSIGHT_TIMEOUT_MS = 15_000;

/** The app sends this as `stats.habit`, and replaces it with the real name in the response. */
export const NAME_PLACEHOLDER = '{habit}';

export const INSIGHT_REQUEST_KINDS = [...INSIGHT_KINDS, 'prompt'] as const;
export type InsightRequestKind = (typeof INSIGHT_REQUEST_KINDS)[number];

export const STATS_FACTOR_TYPES = ['habit', 'tag', 'sleep', 'steps'] as const;
export const STATS_EVIDENCE_LEVELS = ['early', 'likely', 'strong'] as const;

/** Mood on the days with a factor ('factor') or on the days after them ('next_day'). */
export interface FactorStats {
  /** Defaults to 'factor'. */
  candidate?: 'factor' | 'next_day';
  /** Defaults to 'habit'. */
  factor_type?: (typeof STATS_FACTOR_TYPES)[number];
  /** The name of the habit or tag. Absent for 'sleep' and 'steps'. */
  habit?: string;
  /** Mean score with the factor minus mean score without it. One decimal, never 0. */
  gap: number;
  days_done: number;
  days_not: number;
  /** Defaults to 'early'. Never 'early' for 'next_day'. */
  evidence?: (typeof STATS_EVIDENCE_LEVELS)[number];
}

/** The week's mean score against that of the four weeks before it. */
export interface MoodChangeStats {
  candidate: 'mood_change';
  average: number;
  /** One decimal, never 0. */
  gap: number;
}

/** The days on which a habit was done in the week and in the week before. They always differ. */
export interface HabitChangeStats {
  candidate: 'habit_change';
  habit: string;
  days_done: number;
  days_before: number;
}

/** The weekday whose scores have varied least so far, with its mean and its number of scores. */
export interface StableWeekdayStats {
  candidate: 'stable_weekday';
  weekday: Weekday;
  average: number;
  days_logged: number;
}

/** The one day of the period with the highest score, with the period's mean. */
export interface BestDayStats {
  candidate: 'best_day';
  weekday: Weekday;
  score: MoodScore;
  average: number;
}

export interface SummaryStats {
  candidate: 'summary';
  average: number;
  days_logged: number;
}

export type PatternStats =
  | FactorStats
  | MoodChangeStats
  | HabitChangeStats
  | StableWeekdayStats
  | BestDayStats
  | SummaryStats;

/** Each `habit` is due today. `days_done` of `days_scheduled` covers the last seven days. */
export type CoachingStats =
  | { action: 'linked_habit'; habit: string; gap: number; evidence: 'likely' | 'strong' }
  | {
      action: 'continue_habit' | 'plan_habit';
      habit: string;
      days_done: number;
      days_scheduled: number;
    }
  | { action: 'start_habit' | 'gentle_habit'; habit: string }
  | { action: 'rest' | 'reflect' | 'savor' };

export type CoachingAction = CoachingStats['action'];

export interface PromptStats {
  score: MoodScore;
  tags: DefaultTagKey[];
}

/** The body of `POST /insight`. */
export type InsightRequest = { language: Language } & (
  | { kind: 'first' | 'weekly'; stats: PatternStats }
  | { kind: 'coaching'; stats: CoachingStats }
  | { kind: 'prompt'; stats: PromptStats }
);

export interface InsightResponse {
  text: string;
}
