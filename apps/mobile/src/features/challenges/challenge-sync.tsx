import type { ReactNode } from 'react';

export function ChallengeSync(): ReactNode {
  return null;
}
