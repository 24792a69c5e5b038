import { createDeviceServices } from '../src/platform/device-services';
import { openExpoSqliteConnection } from '../src/platform/expo-sqlite-connection';
import type { DevHost } from './dev-services';

export function createExpoGoHost(): DevHost {
  return {
    deviceServices: createDeviceServices(),
    isDemo: process.env.EXPO_PUBLIC_DEMO === 'true',
    openConnection: openExpoSqliteConnection,
  };
}
