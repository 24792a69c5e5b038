import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { writeTinyModel } from './write-tiny-model';

/** Returns the path of a tiny model that exists while the calling test file runs. */
export function useTinyModel(): string {
  const modelPath = path.join(tmpdir(), `tiny-model-${randomUUID()}.gguf`);
  beforeAll(() => writeTinyModel(modelPath));
  afterAll(() => rm(modelPath));
  return modelPath;
}
