import type { LocalDate } from '../local-date';
import { type CheckIn, isDefaultTagKey, type MoodScore } from '../mood';
import type { Language } from '../settings';
import type { PromptStats } from './insight-stats';

/** A prompt is stale once `checkIn.score` differs from `prompt.score` by more than this. */
const MAX_SCORE_DIFFERENCE = 1;

/** The result of the request for one day's AI prompt. */
export type DailyPrompt = { date: LocalDate } & (
  { status: 'failed' } | { status: 'ready'; text: string; language: Language; score: MoodScore }
);

/** Omits custom tags, whose keys and names stay on the phone. */
export function buildPromptStats({ score, tags }: CheckIn): PromptStats {
  return { score, tags: tags.filter(isDefaultTagKey) };
}

/** Returns null if there is no AI prompt for `checkIn` in `language`. */
export function getAiPromptText(
  prompt: DailyPrompt | null,
  checkIn: CheckIn,
  language: Language,
): string | null {
  const isApplicable =
    prompt?.status === 'ready' &&
    prompt.date === checkIn.date &&
    prompt.language === language &&
    Math.abs(prompt.score - checkIn.score) <= MAX_SCORE_DIFFERENCE;
  return isApplicable ? prompt.text : null;
}
