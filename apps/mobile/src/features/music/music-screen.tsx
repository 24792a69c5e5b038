import type { ReactNode } from 'react';

export function MusicScreen(): ReactNode {
  return null;
}
