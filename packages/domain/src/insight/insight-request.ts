import type { LocalDate } from '../local-date';
import type { Language } from '../settings';
import { getCoachingDate } from './coaching';
import type { Insight } from './insight';
import { type InsightRequest, NAME_PLACEHOLDER } from './insight-contract';
import type { Statement } from './statement';

interface RequestPolicy {
  aiEnabled: boolean;
  isPaid: boolean;
  today: LocalDate;
}

/** Returns whether a text may be requested for `insight`. If not, its template is final. */
export function canRequestText(
  insight: Insight,
  { aiEnabled, isPaid, today }: RequestPolicy,
): boolean {
  const isExpired = insight.kind === 'coaching' && getCoachingDate(insight) !== today;
  return aiEnabled && !isExpired && (isPaid || insight.kind === 'first');
}

export function buildInsightRequest(
  { kind }: Insight,
  { stats }: Statement,
  language: Language,
): InsightRequest {
  return 'action' in stats
    ? { kind: 'coaching', language, stats }
    : { kind: kind === 'first' ? kind : 'weekly', language, stats };
}

/** Returns whether `text` contains `NAME_PLACEHOLDER` exactly if `request` does. */
export function hasExpectedPlaceholder({ stats }: InsightRequest, text: string): boolean {
  const hasName = 'habit' in stats;
  return text.includes(NAME_PLACEHOLDER) === hasName;
}
