import type { ReactNode } from 'react';

export function YearInReviewScreen(): ReactNode {
  return null;
}
