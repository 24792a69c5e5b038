import { resolveModelFile } from 'node-llama-cpp';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { resolveModelPath } from './resolve-model-path';

vi.mock('node-llama-cpp', () => ({ resolveModelFile: vi.fn() }));

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

it.each([
  { downloadedSize: 1, status: 'fulfilled' },
  { downloadedSize: 0, status: 'rejected' },
])(
  'is $status if $downloadedSize bytes arrive within idleTimeoutMs',
  async ({ downloadedSize, status }) => {
    resolveModelFile.mockImplementation((_, { onProgress }) => {
      setTimeout(() => onProgress({ downloadedSize }), 900);
      return new Promise((resolve) => setTimeout(resolve, 1800, '/models/model.gguf'));
    });

    const results = Promise.allSettled([resolveModelPath('hf:owner/model', 1000)]);
    await vi.advanceTimersByTimeAsync(1800);

    expect(await results).toMatchObject([{ status }]);
  },
);
