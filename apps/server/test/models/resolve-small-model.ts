import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { convertSafetensors } from './convert-safetensors';
import { TOKEN_TYPES, writeGguf } from './write-gguf';

const REPOSITORY_URL = 'https://huggingface.co/HuggingFaceTB/SmolLM2-135M-Instruct';
const MODEL_PATH = path.join(homedir(), '.cache/mood-habit-journal/SmolLM2-135M-Instruct.gguf');

interface ModelConfig {
  max_position_embeddings: number;
  num_hidden_layers: number;
  hidden_size: number;
  intermediate_size: number;
  num_attention_heads: number;
  num_key_value_heads: number;
  rms_norm_eps: number;
  rope_theta: number;
  bos_token_id: number;
  eos_token_id: number;
}

interface Tokenizer {
  added_tokens: { content: string }[];
  model: { vocab: Record<string, number>; merges: string[] };
}

/** Returns the path of a real instruction-tuned model. The first call downloads 270 MB. */
export async function resolveSmallModel(): Promise<string> {
  if (!existsSync(MODEL_PATH)) {
    const partialPath = `${MODEL_PATH}.partial`;
    await mkdir(path.dirname(MODEL_PATH), { recursive: true });
    await downloadAsGguf(partialPath);
    await rename(partialPath, MODEL_PATH);
  }
  return MODEL_PATH;
}

async function downloadAsGguf(filePath: string): Promise<void> {
  const [config, tokenizer, { chat_template }, weights] = await Promise.all([
    downloadJson<ModelConfig>('config.json'),
    downloadJson<Tokenizer>('tokenizer.json'),
    downloadJson<{ chat_template: string }>('tokenizer_config.json'),
    downloadFile('model.safetensors'),
  ]);
  const controlTokens = new Set(tokenizer.added_tokens.map((token) => token.content));
  const tokens = Object.entries(tokenizer.model.vocab)
    .sort(([, firstId], [, secondId]) => firstId - secondId)
    .map(([token]) => token);
  const metadata = {
    'general.architecture': 'llama',
    'llama.context_length': config.max_position_embeddings,
    'llama.block_count': config.num_hidden_layers,
    'llama.embedding_length': config.hidden_size,
    'llama.feed_forward_length': config.intermediate_size,
    'llama.attention.head_count': config.num_attention_heads,
    'llama.attention.head_count_kv': config.num_key_value_heads,
    'llama.attention.layer_norm_rms_epsilon': { float: config.rms_norm_eps },
    'llama.rope.freq_base': { float: config.rope_theta },
    'tokenizer.chat_template': chat_template,
    'tokenizer.ggml.model': 'gpt2',
    'tokenizer.ggml.pre': 'smollm',
    'tokenizer.ggml.tokens': tokens,
    'tokenizer.ggml.token_type': tokens.map((token) =>
      controlTokens.has(token) ? TOKEN_TYPES.control : TOKEN_TYPES.normal,
    ),
    'tokenizer.ggml.merges': tokenizer.model.merges,
    'tokenizer.ggml.bos_token_id': config.bos_token_id,
    'tokenizer.ggml.eos_token_id': config.eos_token_id,
  };
  const headLength = config.hidden_size / config.num_attention_heads;
  await writeGguf(filePath, metadata, convertSafetensors(weights, headLength));
}

async function downloadJson<Content>(fileName: string): Promise<Content> {
  return JSON.parse((await downloadFile(fileName)).toString());
}

async function downloadFile(fileName: string): Promise<Buffer> {
  const url = `${REPOSITORY_URL}/resolve/main/${fileName}`;
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}
