import { GGMLQuantizationType } from '@huggingface/gguf';
import { type Tensor, TOKEN_TYPES, writeGguf } from './write-gguf';

const LAYER_COUNT = 2;
const EMBEDDING_LENGTH = 64;
const CONTROL_TOKENS = ['<unk>', '<s>', '</s>'];
const BYTE_TOKENS = Array.from(
  { length: 256 },
  (_, byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
);
// SentencePiece encodes a space as U+2581.
const TOKENS = [...CONTROL_TOKENS, ...BYTE_TOKENS, '▁'];
const LAYER_MATRICES = [
  'attn_q',
  'attn_k',
  'attn_v',
  'attn_output',
  'ffn_gate',
  'ffn_up',
  'ffn_down',
];

/** Writes a 370 KB llama model with a byte vocabulary and untrained, deterministic weights. */
export async function writeTinyModel(filePath: string): Promise<void> {
  const layerTensors = Array.from({ length: LAYER_COUNT }, (_, index) => [
    createTensor(`blk.${index}.attn_norm`),
    createTensor(`blk.${index}.ffn_norm`),
    ...LAYER_MATRICES.map((name) => createTensor(`blk.${index}.${name}`, EMBEDDING_LENGTH)),
  ]);
  const metadata = {
    'general.architecture': 'llama',
    'llama.context_length': 4096,
    'llama.block_count': LAYER_COUNT,
    'llama.embedding_length': EMBEDDING_LENGTH,
    'llama.feed_forward_length': EMBEDDING_LENGTH,
    'llama.attention.head_count': 2,
    'llama.attention.layer_norm_rms_epsilon': { float: 1e-5 },
    'tokenizer.ggml.model': 'llama',
    'tokenizer.ggml.tokens': TOKENS,
    'tokenizer.ggml.token_type': [
      ...CONTROL_TOKENS.map(() => TOKEN_TYPES.control),
      ...BYTE_TOKENS.map(() => TOKEN_TYPES.byte),
      TOKEN_TYPES.normal,
    ],
  };
  await writeGguf(filePath, metadata, [
    createTensor('token_embd', TOKENS.length),
    createTensor('output_norm'),
    createTensor('output', TOKENS.length),
    ...layerTensors.flat(),
  ]);
}

function createTensor(name: string, rowCount = 1): Tensor {
  const weights = Float32Array.from(
    { length: EMBEDDING_LENGTH * rowCount },
    (_, index) => Math.sin(index * index + name.length) / 10,
  );
  return {
    name: `${name}.weight`,
    shape: [EMBEDDING_LENGTH, rowCount],
    type: GGMLQuantizationType.F32,
    data: new Uint8Array(weights.buffer),
  };
}
