import { MS_PER_DAY, MS_PER_HOUR } from '../local-date';
import type { InsightStatus } from './insight';

const INITIAL_BACKOFF_MS = 5_000;
const MAX_BACKOFF_MS = MS_PER_HOUR;
const BACKOFF_MULTIPLIER = 3;
const MAX_RETRY_AFTER_MS = MS_PER_DAY;

/** The consecutive failed requests since the last successful one. */
export interface RetryState {
  failureCount: number;
  /** Epoch milliseconds of the last failure. */
  failedAt: number;
  /** The last response's `Retry-After`, or 0. */
  retryAfterMs: number;
}

export function recordFailure(state: RetryState | null, now: Date, retryAfterMs = 0): RetryState {
  return {
    failureCount: (state?.failureCount ?? 0) + 1,
    failedAt: now.getTime(),
    retryAfterMs: Math.min(retryAfterMs, MAX_RETRY_AFTER_MS),
  };
}

/**
 * Returns the time until a request with `status` may be sent. A 'pending' one, which is new or was
 * retried by the user, waits only for `Retry-After`. A 'failed' one also waits for the backoff.
 */
export function getRetryDelayMs(
  state: RetryState | null,
  status: InsightStatus,
  now: Date,
): number {
  // `failedAt` is in the future if the clock was set back.
  if (!state || state.failedAt > now.getTime()) {
    return 0;
  }
  const backoffMs = status === 'failed' ? getBackoffMs(state.failureCount) : 0;
  return Math.max(0, state.failedAt + Math.max(backoffMs, state.retryAfterMs) - now.getTime());
}

function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * BACKOFF_MULTIPLIER ** (failureCount - 1), MAX_BACKOFF_MS);
}
