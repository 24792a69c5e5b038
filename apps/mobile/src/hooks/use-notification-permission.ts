import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from './app-contexts';
import { useAction } from './use-action';
import { useHourlyTime } from './use-hourly-time';
import type { NotificationPermission } from '../services/reminder-scheduler';

interface NotificationPermissionControls {
  isPermissionMissing: boolean;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission: () => Promise<void>;
  /** Shows the system prompt, or opens the system settings if the prompt is blocked. */
  enableNotifications: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionControls {
  const { t } = useTranslation();
  const { reminderScheduler, systemUiTracker } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();
  // Changes on each foreground, which includes the return from the system settings.
  const refreshTime = useHourlyTime();

  useEffect(() => {
    reminderScheduler.getPermission().then(setPermission, () => setPermission(undefined));
  }, [reminderScheduler, refreshTime]);

  const request = useAction(async () => {
    await reminderScheduler.configureChannel(t('reminders.title'));
    await systemUiTracker.track(() => reminderScheduler.requestPermission());
    setPermission(await reminderScheduler.getPermission());
  }, t('reminders.permissionFailed'));

  const openSettings = useAction(
    () => reminderScheduler.openSystemSettings(),
    t('reminders.permissionFailed'),
  );

  return {
    isPermissionMissing: permission === 'requestable' || permission === 'blocked',
    requestPermission: request.run,
    enableNotifications: permission === 'blocked' ? openSettings.run : request.run,
  };
}
