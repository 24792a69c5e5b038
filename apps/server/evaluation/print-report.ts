import { LANGUAGES } from '@mood-habit-journal/domain';
import { serializeKey } from '../src/generation/topics';
import { detectLanguage } from '../src/validation/detect-language';
import { findRejectionReason } from '../src/validation/message-validator';
import type { Sample } from './generate-samples';
import { hasWrongNumber } from './plain-prompting';

/** Prints every accepted message, the counts of rejection reasons, and one row per language. */
export function printReport(samples: Sample[], minTokenProbability: number): void {
  const acceptedLines = new Set<string>();
  const countsByResult: Record<string, number> = {};
  for (const sample of samples.filter((sample) => sample.method === 'constrained')) {
    const result =
      findRejectionReason(sample, sample.completion, minTokenProbability) ?? 'accepted';
    countsByResult[result] = (countsByResult[result] ?? 0) + 1;
    if (result === 'accepted') {
      acceptedLines.add(`${serializeKey(sample)}\t${sample.completion.text}`);
    }
  }
  const rows = LANGUAGES.map((language) => [
    language,
    summarizeSamples(
      samples.filter((sample) => sample.language === language),
      minTokenProbability,
    ),
  ]);
  console.log([...acceptedLines].sort().join('\n'));
  console.table(countsByResult);
  console.table({
    ...Object.fromEntries(rows),
    all: summarizeSamples(samples, minTokenProbability),
  });
}

function summarizeSamples(samples: Sample[], minTokenProbability: number): Record<string, number> {
  const constrained = samples.filter((sample) => sample.method === 'constrained');
  const plain = samples.filter((sample) => sample.method === 'plain');
  const accepted = constrained.filter(
    (sample) => !findRejectionReason(sample, sample.completion, minTokenProbability),
  );
  const totalMs = constrained.reduce((sum, sample) => sum + sample.durationMs, 0);
  const wrongNumber = plain.filter((sample) =>
    hasWrongNumber(sample.completion.text, sample.stats),
  );
  const wrongLanguage = plain.filter(
    (sample) => detectLanguage(sample.completion.text) !== sample.language,
  );
  return {
    'accepted %': calculatePercentage(accepted, constrained),
    'ms per attempt': Math.round(totalMs / constrained.length),
    'ms per accepted': Math.round(totalMs / accepted.length),
    'plain: wrong number %': calculatePercentage(wrongNumber, plain),
    'plain: wrong language %': calculatePercentage(wrongLanguage, plain),
  };
}

function calculatePercentage(subset: Sample[], samples: Sample[]): number {
  return Math.round((100 * subset.length) / samples.length);
}
