import type { ReactNode } from 'react';
import { InsightCard } from './insight-card';
import { useLatestInsight } from './use-latest-insight';

export function LatestInsight(): ReactNode {
  const insight = useLatestInsight();
  return insight && <InsightCard insight={insight} isHighlighted />;
}
