import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { observeIsDayComplete } from '../../database/day-completion';
import { useIsPaid, useServices, useSettings, useToday } from '../../hooks/app-contexts';
import { useHourlyTime } from '../../hooks/use-hourly-time';
import { useQuery } from '../../hooks/use-query';
import { useAppNavigation } from '../../navigation/routes';
import { useShowToast } from '../../ui/toast';
import { PendingReminders } from './pending-reminders';

/** Keeps the scheduled reminders consistent with the database, and opens Today on a tap. */
export function ReminderSync(): ReactNode {
  const { t } = useTranslation();
  const { clock, reminderScheduler } = useServices();
  const { onboardingDone, reminderTimes } = useSettings();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const today = useToday();
  const isTodayComplete = useQuery(observeIsDayComplete, today, useIsPaid());
  // Changes on each foreground, when the permission or the time zone may have changed too.
  const refreshTime = useHourlyTime();
  const [pendingReminders] = useState(() => new PendingReminders(reminderScheduler, clock));

  useEffect(() => {
    if (isTodayComplete === undefined) {
      return;
    }
    pendingReminders
      .updateRequests({
        times: reminderTimes,
        completedDate: isTodayComplete ? today : null,
        text: {
          channelName: t('reminders.title'),
          title: t('reminders.notificationTitle'),
          body: t('reminders.notificationBody'),
        },
      })
      .catch(() => showToast(t('reminders.scheduleFailed')));
  }, [pendingReminders, reminderTimes, isTodayComplete, today, refreshTime, t, showToast]);

  useEffect(() => {
    if (onboardingDone) {
      return reminderScheduler.subscribe(() =>
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      );
    }
  }, [reminderScheduler, navigation, onboardingDone]);

  return null;
}
