import { setImmediate } from 'node:timers/promises';
import type { Completion, CompletionRequest, LanguageModel } from '../../src/model/language-model';

/** Responds with each of `texts` in rotation, whatever the prompt. */
export class FakeLanguageModel implements LanguageModel {
  readonly requests: CompletionRequest[] = [];

  constructor(private readonly texts: string[]) {}

  async generateCompletion(request: CompletionRequest, signal?: AbortSignal): Promise<Completion> {
    const text = this.texts[this.requests.length % this.texts.length] ?? '';
    this.requests.push(request);
    return setImmediate({ text, tokens: [], isTruncated: false }, { signal });
  }

  async dispose(): Promise<void> {}
}
