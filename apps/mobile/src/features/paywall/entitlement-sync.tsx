import type { ReactNode } from 'react';

export function EntitlementSync(): ReactNode {
  return null;
}
