import type { ReactNode } from 'react';

export function OnboardingScreen({ children }: { children: ReactNode }): ReactNode {
  return children;
}
