export interface CompletionRequest {
  systemPrompt: string;
  /** Earlier turns of the chat, which show the model what to answer. */
  examples: { prompt: string; response: string }[];
  prompt: string;
  /** A GBNF grammar that constrains sampling. */
  grammar?: string;
  maxTokens: number;
  seed: number;
}

/** A range of UTF-16 offsets. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface Completion {
  text: string;
  /** Where each token lies in `text`, and its probability under the unconstrained model. */
  tokens: (TextSpan & { probability: number })[];
  /** True unless the model itself ended the text. */
  isTruncated: boolean;
}

export interface LanguageModel {
  /** Calls must not overlap. Rejects with `signal.reason` once `signal` is aborted. */
  generateCompletion(request: CompletionRequest, signal?: AbortSignal): Promise<Completion>;
  dispose(): Promise<void>;
}
