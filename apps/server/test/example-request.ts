import type { InsightRequest } from '@mood-habit-journal/domain';

/** The specification's example. */
export const EXAMPLE_REQUEST = {
  kind: 'first',
  language: 'en',
  stats: { habit: 'Run', gap: 2.1, days_done: 4, days_not: 3 },
} satisfies InsightRequest;
