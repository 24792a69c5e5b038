import type { ReactNode } from 'react';

export function InsightHistoryScreen(): ReactNode {
  return null;
}
