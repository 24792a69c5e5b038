import type { Insight } from '@mood-habit-journal/domain';
import { observeLatestInsights } from '../../database/insights';
import { useFocusedQuery } from '../../hooks/use-query';

/** Returns the insight that leads the Insights screen. Coaching has a card of its own. */
export function useLatestInsight(): Insight | undefined {
  return useFocusedQuery(observeLatestInsights, ['first', 'weekly'], 1)?.[0];
}
