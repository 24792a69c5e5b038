import type { ReactNode } from 'react';

export function AppearanceSection(): ReactNode {
  return null;
}
