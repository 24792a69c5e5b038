// Features do not import each other, so a screen that shows several of them is assembled here.
import type { ReactNode } from 'react';
import { AdConsentSection } from '../features/ads/ad-consent-section';
import { AdSlot } from '../features/ads/ad-slot';
import { AppLockSection } from '../features/app-lock/app-lock-section';
import { BackupReminderCard } from '../features/data-transfer/backup-reminder-card';
import { DataSection } from '../features/data-transfer/data-section';
import { OnboardingDataSection } from '../features/data-transfer/onboarding-data-section';
import { HealthSection } from '../features/health/health-section';
import { AiSection } from '../features/insight-feed/ai-section';
import { InsightCards } from '../features/insight-feed/insight-cards';
import { LatestInsight } from '../features/insight-feed/latest-insight';
import { RecentInsights } from '../features/insight-feed/recent-insights';
import { HiddenBySupportCard, SupportCard } from '../features/insight-feed/support-card';
import { FirstWeekProgress } from '../features/insights/first-week-progress';
import { InsightsScreen } from '../features/insights/insights-screen';
import { MonthlyReportSection } from '../features/monthly-report/monthly-report-section';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import { LegalLinks } from '../features/paywall/legal-links';
import { SubscriptionSection } from '../features/paywall/subscription-section';
import { ReminderSection } from '../features/reminders/reminder-section';
import { AppearanceSection } from '../features/settings/appearance-section';
import { SettingsScreen } from '../features/settings/settings-screen';
import { TodayScreen } from '../features/today/today-screen';

export function ComposedOnboardingScreen(): ReactNode {
  return (
    <OnboardingScreen>
      <AppearanceSection />
      <AiSection />
      <ReminderSection maxCount={1} />
      <HealthSection />
      <OnboardingDataSection />
    </OnboardingScreen>
  );
}

export function ComposedTodayScreen(): ReactNode {
  return (
    <TodayScreen
      notice={<SupportCard />}
      insights={
        <>
          <FirstWeekProgress />
          <RecentInsights />
        </>
      }
      footer={
        <HiddenBySupportCard>
          <BackupReminderCard />
          <AdSlot />
        </HiddenBySupportCard>
      }
    />
  );
}

export function ComposedInsightsScreen(): ReactNode {
  return <InsightsScreen header={<LatestInsight />} footer={<InsightCards />} />;
}

export function ComposedSettingsScreen(): ReactNode {
  return (
    <SettingsScreen>
      <AppearanceSection />
      <ReminderSection />
      <HealthSection />
      <SubscriptionSection />
      <MonthlyReportSection />
      <AppLockSection />
      <AiSection />
      <AdConsentSection />
      <DataSection />
      <LegalLinks />
    </SettingsScreen>
  );
}
