import type { Language } from '@mood-habit-journal/domain';
import { LOCALES } from '../src/locales';
import type { CompletionRequest } from '../src/model/language-model';

export const PLAIN_STATS = [
  { habit: 'Run', gap: 2.1, days_done: 4, days_not: 3 },
  { habit: 'Yoga', gap: -0.8, days_done: 12, days_not: 15 },
  { habit: 'Piano', gap: 0.4, days_done: 31, days_not: 58 },
];

export type PlainStats = (typeof PLAIN_STATS)[number];

/** The baseline: the statistics go into the prompt, and the model's reply is the response. */
export function buildPlainRequest(
  stats: PlainStats,
  language: Language,
  seed: number,
): CompletionRequest {
  return {
    systemPrompt: 'You write short, kind insights for a mood journal app.',
    examples: [],
    prompt:
      `${JSON.stringify(stats)}\n"gap" is the average mood on the days with the habit minus ` +
      `that on the days without. Tell the user this in one sentence in ` +
      `${LOCALES[language].englishName}, with the numbers.`,
    maxTokens: 80,
    seed,
  };
}

/** Returns whether `text` omits the gap, or has a number that is not in `stats`. */
export function hasWrongNumber(text: string, stats: PlainStats): boolean {
  const gap = Math.abs(stats.gap);
  const expectedNumbers = [gap, stats.days_done, stats.days_not, stats.days_done + stats.days_not];
  const numbers = (text.normalize('NFKC').match(/\d+([.,]\d+)?/g) ?? []).map((digits) =>
    Number(digits.replace(',', '.')),
  );
  return !numbers.includes(gap) || numbers.some((number) => !expectedNumbers.includes(number));
}
