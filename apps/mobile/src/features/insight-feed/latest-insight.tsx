import type { ReactNode } from 'react';

export function LatestInsight(): ReactNode {
  return null;
}
