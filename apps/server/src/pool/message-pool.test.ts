import { expect, it, onTestFinished, vi } from 'vitest';
import { MessagePool } from './message-pool';

const BACKGROUND_KEY = { topic: 'summary', language: 'en' };
const MISS_KEY = { topic: 'rest', language: 'en' };
const OTHER_MISS_KEY = { topic: 'savor', language: 'en' };

/** Resolves once attempt 0, for BACKGROUND_KEY, is running. A test settles each attempt itself. */
async function startPool(missTimeoutMs = 60_000) {
  const attempts = [];
  const onError = vi.fn();
  const generateMessage = (key, signal) =>
    new Promise((resolve, reject) => {
      attempts.push({ key, signal, resolve, reject });
      signal.addEventListener('abort', () => reject(signal.reason));
    });
  const waitForAttempt = (index) => vi.waitUntil(() => attempts[index], { timeout: 30_000 });
  const pool = new MessagePool({ keys: [BACKGROUND_KEY], generateMessage, missTimeoutMs, onError });
  pool.start();
  onTestFinished(() => pool.stop());
  await waitForAttempt(0);
  return { pool, attempts, waitForAttempt, onError };
}

it('serves a background message while the next generation runs', async () => {
  const { pool, attempts, waitForAttempt } = await startPool();
  attempts[0].resolve('message');
  await waitForAttempt(1);

  expect(await pool.getMessage(BACKGROUND_KEY)).toBe('message');
});

it('generates once for all requests that miss the same key', async () => {
  const { pool, waitForAttempt } = await startPool();

  const messages = Promise.all([pool.getMessage(MISS_KEY), pool.getMessage({ ...MISS_KEY })]);
  (await waitForAttempt(1)).resolve('message');

  expect(await messages).toEqual(['message', 'message']);
});

it('resumes background generation after a miss', async () => {
  const { pool, waitForAttempt } = await startPool();
  pool.getMessage(MISS_KEY);

  (await waitForAttempt(1)).resolve('message');

  expect((await waitForAttempt(2)).key).toEqual(BACKGROUND_KEY);
});

it('preempts a background generation for a miss', async () => {
  const { pool, waitForAttempt } = await startPool();

  pool.getMessage(MISS_KEY);

  expect((await waitForAttempt(1)).key).toEqual(MISS_KEY);
});

it('does not report a preemption as an error', async () => {
  const { pool, waitForAttempt, onError } = await startPool();

  pool.getMessage(MISS_KEY);
  await waitForAttempt(1);

  expect(onError).not.toHaveBeenCalled();
});

it('does not abort a background generation that a miss waits for', async () => {
  const { pool, attempts } = await startPool();

  pool.getMessage({ ...BACKGROUND_KEY });
  pool.getMessage(MISS_KEY);

  expect(attempts[0].signal.aborted).toBe(false);
});

it('does not abort the generation for one miss because of another', async () => {
  const { pool, waitForAttempt } = await startPool();
  pool.getMessage(MISS_KEY);
  const { signal } = await waitForAttempt(1);

  pool.getMessage(OTHER_MISS_KEY);

  expect(signal.aborted).toBe(false);
});

it('regenerates a rejected message', async () => {
  const { pool, waitForAttempt } = await startPool();

  const message = pool.getMessage(MISS_KEY);
  (await waitForAttempt(1)).resolve(undefined);
  (await waitForAttempt(2)).resolve('second attempt');

  expect(await message).toBe('second attempt');
});

it('alternates between missed keys after a rejection', async () => {
  const { pool, waitForAttempt } = await startPool();
  pool.getMessage(MISS_KEY);
  pool.getMessage(OTHER_MISS_KEY);

  (await waitForAttempt(1)).resolve(undefined);

  expect((await waitForAttempt(2)).key).toEqual(OTHER_MISS_KEY);
});

it('resolves with undefined at the deadline, while the generation still runs', async () => {
  const { pool } = await startPool(1);

  expect(await pool.getMessage(MISS_KEY)).toBeUndefined();
});

it('keeps a message that arrives after the deadline', async () => {
  const { pool, waitForAttempt } = await startPool(1);
  await pool.getMessage(MISS_KEY);

  (await waitForAttempt(1)).resolve('late message');
  await waitForAttempt(2);

  expect(await pool.getMessage(MISS_KEY)).toBe('late message');
});

it('continues after reporting an error of the model', async () => {
  const { attempts, waitForAttempt, onError } = await startPool();

  attempts[0].reject(new Error('decode failed'));
  await waitForAttempt(1);

  expect(onError).toHaveBeenCalledExactlyOnceWith(new Error('decode failed'));
});
