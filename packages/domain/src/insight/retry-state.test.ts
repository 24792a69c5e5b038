import { describe, expect, it } from 'vitest';
import { getRetryDelayMs, recordFailure } from './retry-state';

const FAILED_AT = 1_000_000;
const STATE = { failureCount: 1, failedAt: FAILED_AT, retryAfterMs: 0 };

describe('getRetryDelayMs', () => {
  it.each([
    [1, 5_000],
    [2, 15_000],
    [3, 45_000],
    [5000, 3_600_000],
  ])('after %i failures is %i ms', (failureCount, expectedDelayMs) => {
    expect(getRetryDelayMs({ ...STATE, failureCount }, 'failed', new Date(FAILED_AT))).toBe(
      expectedDelayMs,
    );
  });

  it('subtracts the elapsed time', () => {
    expect(getRetryDelayMs(STATE, 'failed', new Date(FAILED_AT + 2_000))).toBe(3_000);
  });

  it('applies no backoff to a pending request', () => {
    expect(getRetryDelayMs(STATE, 'pending', new Date(FAILED_AT))).toBe(0);
  });

  it.each(['pending', 'failed'] as const)('applies Retry-After to a %s request', (status) => {
    expect(getRetryDelayMs({ ...STATE, retryAfterMs: 60_000 }, status, new Date(FAILED_AT))).toBe(
      60_000,
    );
  });

  it('is 0 after the clock was set back', () => {
    expect(getRetryDelayMs(STATE, 'failed', new Date(0))).toBe(0);
  });
});

describe('recordFailure', () => {
  it('increments failureCount', () => {
    expect(recordFailure(STATE, new Date(2_000_000))).toEqual({
      failureCount: 2,
      failedAt: 2_000_000,
      retryAfterMs: 0,
    });
  });

  it('limits Retry-After to one day', () => {
    expect(recordFailure(null, new Date(0), Infinity).retryAfterMs).toBe(86_400_000);
  });
});
