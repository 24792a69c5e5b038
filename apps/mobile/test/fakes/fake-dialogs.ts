import type { Confirmation, Dialogs } from '../../src/services/dialogs';

export class FakeDialogs implements Dialogs {
  /** The user's answer to every confirmation. */
  isConfirmed = true;
  readonly confirmations: Confirmation[] = [];

  async requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    this.confirmations.push(confirmation);
    return this.isConfirmed;
  }
}
