import type { MessageKey } from '../generation/topics';
import { MAX_MESSAGES_PER_KEY, type MessageStore } from './message-store';

const MAX_ATTEMPTS_PER_PASS = 4;
const RENEWAL_INTERVAL_MS = 30_000;

export interface BackgroundJob {
  key: MessageKey;
  delayMs: number;
}

/**
 * Yields one job per generation, without end. Each pass over `keys` adds one message to every key,
 * with a bounded number of attempts, so a key that the model cannot word does not block the rest.
 * After the last pass, the keys are renewed in turn at a low rate.
 */
export function* scheduleBackgroundJobs(
  keys: MessageKey[],
  store: MessageStore,
): Generator<BackgroundJob, never> {
  for (let targetCount = 1; targetCount <= MAX_MESSAGES_PER_KEY; targetCount++) {
    for (const key of keys) {
      let attemptCount = 0;
      while (store.countMessages(key) < targetCount && attemptCount++ < MAX_ATTEMPTS_PER_PASS) {
        yield { key, delayMs: 0 };
      }
    }
  }
  while (true) {
    yield* keys.map((key) => ({ key, delayMs: RENEWAL_INTERVAL_MS }));
  }
}
