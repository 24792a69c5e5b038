import type { MessageKey } from '../generation/topics';
import { MAX_MESSAGES_PER_KEY, type MessageStore } from './message-store';

const MAX_ATTEMPTS_PER_PASS = 4;
const RENEWAL_INTERVAL_MS = 30_000;

export interface BackgroundJob {
  key: MessageKey;
  delayMs: number;
}

/**
 * Yields an infinite sequence of generations. Each pass over `keys` adds one message to every key,
 * in a bounded number of attempts, so a key whose messages are all rejected blocks no other.
 * After the last pass, the keys are renewed in turn at a low rate.
 */
export function* scheduleBackgroundJobs(
  keys: MessageKey[],
  store: MessageStore,
): Generator<BackgroundJob, never> {
  for (let targetCount = 1; targetCount <= MAX_MESSAGES_PER_KEY; targetCount++) {
    for (const key of keys) {
      for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_PASS; attempt++) {
        if (store.countMessages(key) < targetCount) {
          yield { key, delayMs: 0 };
        }
      }
    }
  }
  while (true) {
    yield* keys.map((key) => ({ key, delayMs: RENEWAL_INTERVAL_MS }));
  }
}
