import { hasPaidAccess, toLocalDate } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { observeEntitlement } from '../database/entitlement';
import { observeSettings } from '../database/settings';
import { IsPaidContext, SettingsContext, TodayContext } from '../hooks/app-contexts';
import { useQuery } from '../hooks/use-query';
import { AppNavigation } from './app-navigation';
import { AppearanceProvider } from './appearance-provider';
import { useHourlyTime } from '../hooks/use-hourly-time';

/** Provides the state that every screen reads. The splash screen stays until it has loaded. */
export function AppContent(): ReactNode {
  const settings = useQuery(observeSettings);
  const entitlement = useQuery(observeEntitlement);
  const now = useHourlyTime();
  if (!settings || !entitlement) {
    return null;
  }
  return (
    <SettingsContext value={settings}>
      <TodayContext value={toLocalDate(now)}>
        <IsPaidContext value={hasPaidAccess(entitlement, now)}>
          <AppearanceProvider settings={settings}>
            <AppNavigation />
          </AppearanceProvider>
        </IsPaidContext>
      </TodayContext>
    </SettingsContext>
  );
}
