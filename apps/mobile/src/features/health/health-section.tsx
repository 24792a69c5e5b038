import type { ReactNode } from 'react';

export function HealthSection(): ReactNode {
  return null;
}
