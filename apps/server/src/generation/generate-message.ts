import { randomInt } from 'node:crypto';
import type { LanguageModel } from '../model/language-model';
import { findRejectionReason } from '../validation/message-validator';
import { buildCompletionRequest } from './build-completion-request';
import type { MessageKey } from './topics';

const SEED_COUNT = 2 ** 31;

/** Makes one attempt. Resolves with undefined if the validator rejects the model's text. */
export async function generateMessage(
  model: LanguageModel,
  key: MessageKey,
  minTokenProbability: number,
  signal?: AbortSignal,
): Promise<string | undefined> {
  const request = buildCompletionRequest(key, randomInt(SEED_COUNT));
  const completion = await model.generateCompletion(request, signal);
  return findRejectionReason(key, completion, minTokenProbability) === undefined
    ? completion.text
    : undefined;
}
