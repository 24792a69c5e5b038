import { writeFile } from 'node:fs/promises';
import {
  type GGMLQuantizationType,
  type GGUFTypedMetadata,
  GGUFValueType,
  serializeGgufMetadata,
} from '@huggingface/gguf';

const ALIGNMENT_BYTES = 32;

/** The values of `tokenizer.ggml.token_type`. */
export const TOKEN_TYPES = { normal: 1, control: 3, byte: 6 };

export interface Tensor {
  name: string;
  /** Innermost dimension first. */
  shape: number[];
  type: GGMLQuantizationType;
  data: Uint8Array;
}

/** A plain number is written as an integer. */
type MetadataValue = string | number | { float: number } | string[] | number[];

/** Writes a version 3 GGUF file. `@huggingface/gguf` serializes only the metadata. */
export async function writeGguf(
  filePath: string,
  metadata: Record<string, MetadataValue>,
  tensors: Tensor[],
): Promise<void> {
  const typedMetadata = {
    version: { value: 3, type: GGUFValueType.UINT32 },
    tensor_count: { value: BigInt(tensors.length), type: GGUFValueType.UINT64 },
    ...Object.fromEntries(Object.entries(metadata).map(([key, value]) => [key, addType(value)])),
  } as GGUFTypedMetadata;
  const headerChunks = [serializeGgufMetadata(typedMetadata, { alignment: 1 })];
  let offset = 0;
  for (const tensor of tensors) {
    headerChunks.push(serializeTensorInfo(tensor, offset));
    offset += tensor.data.length + createPadding(tensor.data).length;
  }
  const sections = [Buffer.concat(headerChunks), ...tensors.map((tensor) => tensor.data)];
  await writeFile(
    filePath,
    sections.flatMap((section) => [section, createPadding(section)]),
  );
}

function addType(value: MetadataValue): object {
  if (Array.isArray(value)) {
    const subType = typeof value[0] === 'string' ? GGUFValueType.STRING : GGUFValueType.INT32;
    return { value, type: GGUFValueType.ARRAY, subType };
  }
  if (typeof value === 'object') {
    return { value: value.float, type: GGUFValueType.FLOAT32 };
  }
  return { value, type: typeof value === 'string' ? GGUFValueType.STRING : GGUFValueType.UINT32 };
}

function serializeTensorInfo({ name, shape, type }: Tensor, offset: number): Uint8Array {
  const fields = [
    BigUint64Array.of(BigInt(name.length)),
    new TextEncoder().encode(name),
    Uint32Array.of(shape.length),
    BigUint64Array.from(shape, BigInt),
    Uint32Array.of(type),
    BigUint64Array.of(BigInt(offset)),
  ];
  return Buffer.concat(fields.map((field) => new Uint8Array(field.buffer)));
}

function createPadding({ length }: Uint8Array): Uint8Array {
  return new Uint8Array(Math.ceil(length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES - length);
}
