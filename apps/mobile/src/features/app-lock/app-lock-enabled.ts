import type { DeviceValue } from '../../database/device-values';

/** A device value, so that restoring a backup neither sets nor removes the lock. */
export const APP_LOCK_ENABLED: DeviceValue<boolean> = {
  key: 'appLockEnabled',
  defaultValue: false,
};
