import { getTrailingRange, isInRange, type LocalDate, toLocalDate } from '../local-date';
import type { Insight, InsightKind } from './insight';

const RECENT_DAY_COUNT_BY_KIND: Record<InsightKind, number> = { first: 2, weekly: 2, coaching: 1 };

/** Returns whether Today shows the insight. The day of its creation is the first recent day. */
export function isRecentInsight(
  { kind, createdAt }: Pick<Insight, 'kind' | 'createdAt'>,
  today: LocalDate,
): boolean {
  const recentRange = getTrailingRange(today, RECENT_DAY_COUNT_BY_KIND[kind]);
  return isInRange(toLocalDate(new Date(createdAt)), recentRange);
}
