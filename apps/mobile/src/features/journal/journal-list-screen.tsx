import type { ReactNode } from 'react';

export function JournalListScreen(): ReactNode {
  return null;
}
