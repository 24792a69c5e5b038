import type { ReactNode } from 'react';

export function PatternDetailScreen(): ReactNode {
  return null;
}
