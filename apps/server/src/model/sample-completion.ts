import {
  type ChatHistoryItem,
  type ChatWrapper,
  type LlamaContextSequence,
  LlamaGrammarEvaluationState,
  type LlamaModel,
  type Token,
  TokenBias,
} from 'node-llama-cpp';
import type { Completion, CompletionRequest } from './language-model';
import { scoreTokens } from './score-tokens';

const SAMPLING_OPTIONS = { temperature: 0.8, minP: 0.15 };
// Favors the examples' tokens. Without it, a fluent model paraphrases beyond what can be validated.
const EXAMPLE_LOGIT_BIAS = 4;
// An abort takes effect only between two batches.
const PROMPT_BATCH_TOKEN_COUNT = 32;
const PARTIAL_CHARACTER_PATTERN = /\uFFFD+$/;

/** Uses the token-level API, because the chat API does not report probabilities. */
export async function sampleCompletion(
  sequence: LlamaContextSequence,
  chatWrapper: ChatWrapper,
  request: CompletionRequest,
  signal?: AbortSignal,
): Promise<Completion> {
  const { model } = sequence;
  const promptTokens = chatWrapper
    .generateContextState({ chatHistory: buildChatHistory(request) })
    .contextText.tokenize(model.tokenizer);
  const prefix = promptTokens.slice(0, -1);
  const inputTokens = promptTokens.slice(-1);
  await evaluatePrefix(sequence, prefix, signal);
  const outputTokens = await sampleTokens(sequence, inputTokens, request, signal);
  await evaluatePrefix(sequence, prefix, signal);
  const probabilities = await scoreTokens(sequence, [...inputTokens, ...outputTokens]);

  const decodeTokens = (tokenCount: number): string =>
    model
      .detokenize(outputTokens.slice(0, tokenCount))
      .trimStart()
      .replace(PARTIAL_CHARACTER_PATTERN, '');
  return {
    text: decodeTokens(outputTokens.length),
    tokens: probabilities.map((probability, index) => ({
      start: decodeTokens(index).length,
      end: decodeTokens(index + 1).length,
      probability,
    })),
    isTruncated: outputTokens.length === request.maxTokens,
  };
}

async function sampleTokens(
  sequence: LlamaContextSequence,
  inputTokens: Token[],
  { examples, grammar, maxTokens, seed }: CompletionRequest,
  signal?: AbortSignal,
): Promise<Token[]> {
  const grammarEvaluationState = await createGrammarState(sequence.model, grammar);
  const exampleTokens = examples.flatMap(({ response }) => sequence.model.tokenize(response));
  const tokenBias = TokenBias.for(sequence.model).set(exampleTokens, { logit: EXAMPLE_LOGIT_BIAS });
  const options = { ...SAMPLING_OPTIONS, seed, grammarEvaluationState, tokenBias };
  const outputTokens: Token[] = [];
  for await (const token of sequence.evaluate(inputTokens, options)) {
    signal?.throwIfAborted();
    outputTokens.push(token);
    if (outputTokens.length === maxTokens) {
      break;
    }
  }
  return outputTokens;
}

function buildChatHistory(request: CompletionRequest): ChatHistoryItem[] {
  return [
    { type: 'system', text: request.systemPrompt },
    ...request.examples.flatMap(({ prompt, response }): ChatHistoryItem[] => [
      { type: 'user', text: prompt },
      { type: 'model', response: [response] },
    ]),
    { type: 'user', text: request.prompt },
    { type: 'model', response: [] },
  ];
}

/** Sets the state of `sequence` to `tokens`, evaluating only those that it has not cached. */
async function evaluatePrefix(
  sequence: LlamaContextSequence,
  tokens: Token[],
  signal?: AbortSignal,
): Promise<void> {
  await sequence.adaptStateToTokens(tokens, false);
  while (sequence.nextTokenIndex < tokens.length) {
    signal?.throwIfAborted();
    const start = sequence.nextTokenIndex;
    await sequence.evaluateWithoutGeneratingNewTokens(
      tokens.slice(start, start + PROMPT_BATCH_TOKEN_COUNT),
    );
  }
}

async function createGrammarState(
  model: LlamaModel,
  grammar: string | undefined,
): Promise<LlamaGrammarEvaluationState | undefined> {
  if (grammar === undefined) {
    return undefined;
  }
  return new LlamaGrammarEvaluationState({
    model,
    grammar: await model.llama.createGrammar({ grammar }),
  });
}
