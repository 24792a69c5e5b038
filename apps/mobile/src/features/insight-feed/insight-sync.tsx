import type { ReactNode } from 'react';

export function InsightSync(): ReactNode {
  return null;
}
