import type { ReactNode } from 'react';

export function OnboardingDataSection(): ReactNode {
  return null;
}
