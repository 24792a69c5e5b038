import type { ReactNode } from 'react';

export function HealthSync(): ReactNode {
  return null;
}
