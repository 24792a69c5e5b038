export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

/** 'notEnrolled' means that the device has no passcode, and therefore no biometrics either. */
export type AuthenticationResult = 'success' | 'failure' | 'notEnrolled';

/** Verifies the device's owner by biometrics or the device passcode. */
export interface DeviceAuthenticator {
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}
