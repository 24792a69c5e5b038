import type { ReactNode } from 'react';

export function AdConsentSection(): ReactNode {
  return null;
}
