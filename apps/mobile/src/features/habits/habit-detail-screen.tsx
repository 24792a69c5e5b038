import type { ReactNode } from 'react';

export function HabitDetailScreen(): ReactNode {
  return null;
}
