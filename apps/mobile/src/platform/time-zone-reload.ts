import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import type { Services } from '../services/services';

/**
 * Reloads the app when it returns to the foreground in another time zone. Hermes caches the zone
 * for the life of its runtime and React Native 0.86 never resets that cache, so after a flight
 * `Date` would give check-ins the wrong day and reminders the wrong hour. The check-in and the
 * journal entry were saved when the app left the foreground.
 */
export function reloadOnTimeZoneChange({
  appLifecycle,
  systemUiTracker,
}: Pick<Services, 'appLifecycle' | 'systemUiTracker'>): void {
  const launchTimeZone = getDeviceTimeZone();
  appLifecycle.subscribe((state) => {
    // A reload would lose the result of an open file picker or purchase sheet.
    if (state === 'active' && !systemUiTracker.isOpen() && getDeviceTimeZone() !== launchTimeZone) {
      void reloadAppAsync('The time zone changed');
    }
  });
}

function getDeviceTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}
