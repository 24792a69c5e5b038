import type { ReactNode } from 'react';

export function HabitsScreen(): ReactNode {
  return null;
}
