import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from '../../src/services/device-authenticator';

export class FakeDeviceAuthenticator implements DeviceAuthenticator {
  /** A pending promise keeps the system prompt open. */
  result: AuthenticationResult | Promise<AuthenticationResult> = 'success';
  readonly prompts: AuthenticationPrompt[] = [];

  async authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
    this.prompts.push(prompt);
    return this.result;
  }
}
