import type { ReactNode } from 'react';

export function TagListScreen(): ReactNode {
  return null;
}
