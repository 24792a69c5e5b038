import type { ReactNode } from 'react';
import { ReminderSection } from './reminder-section';

export function OnboardingReminderSection(): ReactNode {
  return <ReminderSection maxCount={1} />;
}
