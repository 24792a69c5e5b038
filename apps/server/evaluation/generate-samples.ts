import { type Language, LANGUAGES } from '@mood-habit-journal/domain';
import { buildCompletionRequest } from '../src/generation/build-completion-request';
import { MESSAGE_KEYS, type Topic } from '../src/generation/topics';
import type { Completion, CompletionRequest, LanguageModel } from '../src/model/language-model';
import { buildPlainRequest, PLAIN_STATS, type PlainStats } from './plain-prompting';

interface TimedCompletion {
  completion: Completion;
  durationMs: number;
}

/** The model's unvalidated output, so that a changed validator can be run on it again. */
export type Sample = TimedCompletion &
  (
    | { method: 'constrained'; language: Language; topic: Topic }
    | { method: 'plain'; language: Language; stats: PlainStats }
  );

/** Yields `samplesPerKey` samples for every key, and for each of PLAIN_STATS in every language. */
export async function* generateSamples(
  model: LanguageModel,
  samplesPerKey: number,
  firstSeed: number,
): AsyncGenerator<Sample> {
  let seed = firstSeed;
  for (const key of repeatEach(MESSAGE_KEYS, samplesPerKey)) {
    const result = await timeCompletion(model, buildCompletionRequest(key, seed++));
    yield { method: 'constrained', ...key, ...result };
  }
  for (const stats of repeatEach(PLAIN_STATS, samplesPerKey)) {
    for (const language of LANGUAGES) {
      const result = await timeCompletion(model, buildPlainRequest(stats, language, seed++));
      yield { method: 'plain', language, stats, ...result };
    }
  }
}

function repeatEach<Item>(items: Item[], count: number): Item[] {
  return items.flatMap((item) => Array<Item>(count).fill(item));
}

async function timeCompletion(
  model: LanguageModel,
  request: CompletionRequest,
): Promise<TimedCompletion> {
  const startTime = performance.now();
  const completion = await model.generateCompletion(request);
  return { completion, durationMs: performance.now() - startTime };
}
