import type { ReactNode } from 'react';
import { ChallengeSync } from '../features/challenges/challenge-sync';
import { HealthSync } from '../features/health/health-sync';
import { InsightSync } from '../features/insight-feed/insight-sync';
import { EntitlementSync } from '../features/paywall/entitlement-sync';
import { ReminderSync } from '../features/reminders/reminder-sync';

/** Each effect is a component, so its state changes re-render only itself. */
export function BackgroundEffects(): ReactNode {
  return (
    <>
      <EntitlementSync />
      <InsightSync />
      <HealthSync />
      <ReminderSync />
      <ChallengeSync />
    </>
  );
}
