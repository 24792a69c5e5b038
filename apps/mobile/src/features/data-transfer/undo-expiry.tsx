import type { ReactNode } from 'react';

export function UndoExpiry(): ReactNode {
  return null;
}
