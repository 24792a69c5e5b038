import type { Language } from '../settings';
import { INSIGHT_KINDS } from './insight';
import type { CoachingStats, PatternStats, PromptStats } from './insight-stats';

export const INSIGHT_PATH = '/insight';
export const INSTALL_ID_HEADER = 'X-Install-Id';
export const INSIGHT_TIMEOUT_MS = 15_000;

/** The app sends this as `stats.habit`, and replaces it with the real name in the response. */
export const NAME_PLACEHOLDER = '{habit}';

export const INSIGHT_REQUEST_KINDS = [...INSIGHT_KINDS, 'prompt'] as const;

/** The body of `POST /insight`. */
export type InsightRequest = { language: Language } & (
  | { kind: 'first' | 'weekly'; stats: PatternStats }
  | { kind: 'coaching'; stats: CoachingStats }
  | { kind: 'prompt'; stats: PromptStats }
);

export interface InsightResponse {
  text: string;
}
