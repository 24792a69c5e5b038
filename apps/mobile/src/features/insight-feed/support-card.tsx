import type { ReactNode } from 'react';

export function SupportCard({ fallback }: { fallback: ReactNode }): ReactNode {
  return fallback;
}
