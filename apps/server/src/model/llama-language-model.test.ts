import { LANGUAGES } from '@mood-habit-journal/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { useTinyModel } from '../../test/models/use-tiny-model';
import { buildCompletionRequest } from '../generation/build-completion-request';
import { generateMessage } from '../generation/generate-message';
import { loadLanguageModel } from './llama-language-model';

const REQUEST = { systemPrompt: 'System', examples: [], prompt: 'Prompt', maxTokens: 60, seed: 1 };

const modelPath = useTinyModel();
let model;

beforeAll(async () => {
  model = await loadLanguageModel({ modelUri: modelPath, threadCount: 1 });
});

afterAll(() => model.dispose());

it('generates digits without a grammar', async () => {
  const { text } = await model.generateCompletion({ ...REQUEST, maxTokens: 200 });

  expect(text).toMatch(/\p{N}/u);
});

it.each(LANGUAGES)('generates no digit under the grammar for %s', async (language) => {
  const { grammar } = buildCompletionRequest({ topic: 'early_pattern', language }, 1);

  const { text } = await model.generateCompletion({ ...REQUEST, grammar });

  expect(text).toMatch(/^\P{N}+$/u);
});

// The untrained model is close to uniform over its 260 tokens, whatever the grammar forces.
it('reports the span and probability of each token', async () => {
  const completion = await model.generateCompletion({ ...REQUEST, grammar: 'root ::= "aé"' });

  expect(completion).toEqual({
    text: 'aé',
    tokens: [
      { start: 0, end: 1, probability: expect.closeTo(1 / 260, 2) },
      { start: 1, end: 1, probability: expect.closeTo(1 / 260, 2) },
      { start: 1, end: 2, probability: expect.closeTo(1 / 260, 2) },
    ],
    isTruncated: false,
  });
});

it('marks a completion that reaches maxTokens as truncated', async () => {
  const request = { ...REQUEST, grammar: 'root ::= "abcdef"', maxTokens: 3 };

  expect(await model.generateCompletion(request)).toMatchObject({ text: 'abc', isTruncated: true });
});

it('generates another text for another seed', async () => {
  const first = await model.generateCompletion(REQUEST);
  const second = await model.generateCompletion({ ...REQUEST, seed: 2 });

  expect(second.text).not.toBe(first.text);
});

it('rejects with the reason of an abort', async () => {
  const request = { ...REQUEST, grammar: 'root ::= [a-z]{1500}', maxTokens: 1500 };

  await expect(model.generateCompletion(request, AbortSignal.timeout(1))).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it('generates the same text for a seed after an aborted request', async () => {
  const before = await model.generateCompletion(REQUEST);
  const otherRequest = { ...REQUEST, prompt: 'Other prompt'.repeat(50) };
  await Promise.allSettled([model.generateCompletion(otherRequest, AbortSignal.timeout(1))]);

  const after = await model.generateCompletion(REQUEST);

  expect(after.text).toBe(before.text);
});

it('yields no message from an untrained model', async () => {
  expect(
    await generateMessage(model, { topic: 'high_prompt', language: 'en' }, 0.5),
  ).toBeUndefined();
});
