import type { ReactNode } from 'react';

export function HabitFormScreen(): ReactNode {
  return null;
}
