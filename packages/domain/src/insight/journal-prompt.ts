import type { LocalDate } from '../local-date';
import { type CheckIn, isDefaultTagKey } from '../mood';
import type { Language } from '../settings';
import type { PromptStats } from './insight-stats';

/** The request for one day's AI prompt, and its result. */
export type DailyPrompt = { date: LocalDate } & (
  { status: 'pending' | 'failed' } | { status: 'ready'; text: string; language: Language }
);

/** Omits custom tags, whose keys and names stay on the phone. */
export function buildPromptStats({ score, tags }: CheckIn): PromptStats {
  return { score, tags: tags.filter(isDefaultTagKey) };
}

/** Returns null if there is no AI prompt for `date` in `language`. */
export function getAiPromptText(
  prompt: DailyPrompt | null,
  date: LocalDate,
  language: Language,
): string | null {
  return prompt?.status === 'ready' && prompt.date === date && prompt.language === language
    ? prompt.text
    : null;
}
