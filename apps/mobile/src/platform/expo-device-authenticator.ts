import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthenticator } from '../services/device-authenticator';

export function createExpoDeviceAuthenticator(): DeviceAuthenticator {
  return {
    async authenticate({ message, cancelLabel }) {
      // `isEnrolledAsync` covers biometrics only, so it is false on a device with just a passcode.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
        return 'notEnrolled';
      }
      const { success } = await authenticateAsync({
        promptMessage: message,
        cancelLabel,
        requireConfirmation: false,
      });
      return success ? 'success' : 'failure';
    },
  };
}
