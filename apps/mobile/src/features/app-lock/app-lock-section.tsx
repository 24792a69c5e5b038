import type { ReactNode } from 'react';

export function AppLockSection(): ReactNode {
  return null;
}
