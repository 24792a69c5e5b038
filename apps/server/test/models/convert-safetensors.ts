import { GGMLQuantizationType } from '@huggingface/gguf';
import type { Tensor } from './write-gguf';

const HEADER_OFFSET = 8;
const BF16_BYTES = 2;

const GGUF_NAMES: Record<string, string> = {
  embed_tokens: 'token_embd',
  norm: 'output_norm',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  q_proj: 'attn_q',
  k_proj: 'attn_k',
  v_proj: 'attn_v',
  o_proj: 'attn_output',
  gate_proj: 'ffn_gate',
  up_proj: 'ffn_up',
  down_proj: 'ffn_down',
};

type SafetensorsHeader = Record<string, { shape: number[]; data_offsets: [number, number] }>;

/** Converts the BF16 weights of a llama model in safetensors format to GGUF tensors. */
export function convertSafetensors(file: Buffer, headLength: number): Tensor[] {
  const dataOffset = HEADER_OFFSET + Number(file.readBigUInt64LE());
  const { __metadata__, ...header }: SafetensorsHeader = JSON.parse(
    file.toString('utf8', HEADER_OFFSET, dataOffset),
  );
  return Object.entries(header).map(([sourceName, { shape, data_offsets }]) => {
    const name = convertTensorName(sourceName);
    const data = file.subarray(dataOffset).subarray(...data_offsets);
    const [, columnCount] = shape;
    if (columnCount === undefined) {
      return { name, shape, type: GGMLQuantizationType.F32, data: convertToFloat32(data) };
    }
    return {
      name,
      shape: shape.toReversed(),
      type: GGMLQuantizationType.BF16,
      data: /attn_[qk]/.test(name) ? interleaveRows(data, columnCount, headLength) : data,
    };
  });
}

function convertTensorName(sourceName: string): string {
  const layerIndex = /\d+/.exec(sourceName)?.[0];
  const name = GGUF_NAMES[sourceName.split('.').at(-2) ?? ''];
  return layerIndex === undefined ? `${name}.weight` : `blk.${layerIndex}.${name}.weight`;
}

/** llama.cpp requires float32 normalization weights. BF16 is the upper half of a float32. */
function convertToFloat32(data: Buffer): Uint8Array {
  const values = Uint32Array.from(
    { length: data.length / BF16_BYTES },
    (_, index) => data.readUInt16LE(index * BF16_BYTES) << 16,
  );
  return new Uint8Array(values.buffer);
}

/** Rotary embedding pairs adjacent rows in llama.cpp, and the two halves of a head in the source. */
function interleaveRows(data: Buffer, columnCount: number, headLength: number): Buffer {
  const rowBytes = columnCount * BF16_BYTES;
  const rows = Array.from({ length: data.length / rowBytes }, (_, rowIndex) => {
    const indexInHead = rowIndex % headLength;
    const sourceIndex =
      rowIndex - indexInHead + Math.floor(indexInHead / 2) + (indexInHead % 2) * (headLength / 2);
    return data.subarray(sourceIndex * rowBytes, (sourceIndex + 1) * rowBytes);
  });
  return Buffer.concat(rows);
}
