import type { ReactNode } from 'react';

export function OnboardingReminderSection(): ReactNode {
  return null;
}
