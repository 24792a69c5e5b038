import type { ReactNode } from 'react';

export function InsightCards(): ReactNode {
  return null;
}
