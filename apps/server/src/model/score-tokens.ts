import type { ControlledEvaluateInputItem, LlamaContextSequence, Token } from 'node-llama-cpp';

/**
 * Evaluates `tokens` after the current state of `sequence`, and returns the probability of each but
 * the first. Sampling reports probabilities too, but inflated by the grammar and by `minP`.
 */
export async function scoreTokens(
  sequence: LlamaContextSequence,
  tokens: Token[],
): Promise<number[]> {
  const scoredTokens = tokens.slice(1);
  const generateNext = {
    logits: { filter: { tokens: scoredTokens, includeMax: true } },
    totalLogitWeight: true,
  };
  const outputs = await sequence.controlledEvaluate(
    tokens.map((token): ControlledEvaluateInputItem => [token, { generateNext }]),
  );
  return scoredTokens.map((token, index) => {
    const { logits, totalLogitWeight } = outputs[index]?.next ?? {};
    const logit = logits?.get(token);
    if (logits === undefined || logit === undefined || totalLogitWeight === undefined) {
      throw new Error(`controlledEvaluate returned no logit for the token at index ${index}`);
    }
    return Math.exp(logit - Math.max(...logits.values())) / totalLogitWeight;
  });
}
