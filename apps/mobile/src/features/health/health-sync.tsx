import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { observeEarliestLoggedDate } from '../../database/mood-entries';
import { useDatabase, useServices, useSettings } from '../../hooks/app-contexts';
import { useHourlyTime } from '../../hooks/use-hourly-time';
import { useQuery } from '../../hooks/use-query';
import { useShowToast } from '../../ui/toast';
import { syncHealthDays } from './sync-health-days';

/** Syncs when health is turned on, on each foreground, and when an import adds earlier moods. */
export function HealthSync(): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { healthSource } = useServices();
  const { healthEnabled } = useSettings();
  const now = useHourlyTime();
  const earliestMoodDate = useQuery(observeEarliestLoggedDate);
  const showToast = useShowToast();
  const showFailure = useEffectEvent(() => showToast(t('health.syncFailed')));
  // A new connection may grant a type that the stored days lack, such as sleep.
  const isFullSyncDueRef = useRef(false);

  useEffect(() => {
    if (!healthEnabled) {
      isFullSyncDueRef.current = true;
      return;
    }
    if (earliestMoodDate === undefined) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const isFullSync = isFullSyncDueRef.current;
    syncHealthDays(database, healthSource, { now, earliestMoodDate, isFullSync, signal }).then(
      () => {
        if (!signal.aborted) {
          isFullSyncDueRef.current = false;
        }
      },
      () => {
        if (!signal.aborted) {
          showFailure();
        }
      },
    );
    return () => controller.abort();
  }, [database, healthSource, healthEnabled, earliestMoodDate, now]);

  return null;
}
