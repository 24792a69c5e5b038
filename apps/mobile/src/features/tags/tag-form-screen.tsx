import type { ReactNode } from 'react';

export function TagFormScreen(): ReactNode {
  return null;
}
