import { getLlama, LlamaLogLevel, resolveChatWrapper } from 'node-llama-cpp';
import type { LanguageModel } from './language-model';
import { resolveModelPath } from './resolve-model-path';
import { sampleCompletion } from './sample-completion';

const CONTEXT_TOKEN_COUNT = 2048;
const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

export interface ModelOptions {
  /** A Hugging Face URI, which is downloaded once, or an absolute path. */
  modelUri: string;
  /** Defaults to the number of physical cores. */
  threadCount?: number;
}

/** Rejects with a message that names MODEL_URI if the model cannot be downloaded or loaded. */
export async function loadLanguageModel(options: ModelOptions): Promise<LanguageModel> {
  try {
    return await loadLlamaModel(options);
  } catch (cause) {
    throw new Error(
      `MODEL_URI must be the Hugging Face URI or the path of a GGUF model. ` +
        `Loading "${options.modelUri}" failed. ${String(cause)}`,
      { cause },
    );
  }
}

async function loadLlamaModel({ modelUri, threadCount }: ModelOptions): Promise<LanguageModel> {
  const modelPath = await resolveModelPath(modelUri, DOWNLOAD_IDLE_TIMEOUT_MS);
  const llama = await getLlama({ build: 'never', logLevel: LlamaLogLevel.error });
  const model = await llama.loadModel({ modelPath });
  const context = await model.createContext({
    contextSize: CONTEXT_TOKEN_COUNT,
    threads: threadCount ?? llama.cpuMathCores,
    // Lets a model with sliding window attention, such as Gemma, reuse any prompt prefix.
    swaFullCache: true,
  });
  const sequence = context.getSequence();
  // Thinking is on by default, and would consume the output that the grammar constrains.
  const chatWrapper = resolveChatWrapper(model, {
    customWrapperSettings: { gemma4: { reasoning: false }, qwen: { thoughts: 'discourage' } },
  });
  return {
    generateCompletion: (request, signal) =>
      sampleCompletion(sequence, chatWrapper, request, signal),
    dispose: () => llama.dispose(),
  };
}
