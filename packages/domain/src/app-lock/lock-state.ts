import { MS_PER_MINUTE } from '../local-date';

/** The user can leave the phone from a share sheet, so its exemption from the lock expires. */
const EXEMPTION_TIMEOUT_MS = 5 * MS_PER_MINUTE;

export type LockState =
  | { status: 'unlocked' }
  /** Unlocked, and in the background behind system UI that the app opened. */
  | { status: 'exempt'; backgroundedAt: number }
  /** `shouldPrompt` is false after a failure, so that cancelling does not reopen the prompt. */
  | { status: 'locked'; shouldPrompt: boolean }
  /** Android's passcode screen moves the app to the background during authentication. */
  | { status: 'authenticating'; backgroundedAt: number | null };

export type LockEvent =
  | { type: 'background'; timestamp: number; isSystemUiOpen: boolean }
  | { type: 'foreground'; timestamp: number }
  | { type: 'authenticationStart' }
  | { type: 'authenticationEnd'; isAuthorized: boolean };

export const LOCKED_STATE: LockState = { status: 'locked', shouldPrompt: true };
export const UNLOCKED_STATE: LockState = { status: 'unlocked' };

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'background':
      return enterBackground(state, event.timestamp, event.isSystemUiOpen);
    case 'foreground':
      return enterForeground(state, event.timestamp);
    case 'authenticationStart':
      return { status: 'authenticating', backgroundedAt: null };
    case 'authenticationEnd':
      return endAuthentication(state, event.isAuthorized);
  }
}

function enterBackground(state: LockState, timestamp: number, isSystemUiOpen: boolean): LockState {
  if (state.status === 'authenticating') {
    return { ...state, backgroundedAt: timestamp };
  }
  return state.status === 'unlocked' && isSystemUiOpen
    ? { status: 'exempt', backgroundedAt: timestamp }
    : LOCKED_STATE;
}

function enterForeground(state: LockState, timestamp: number): LockState {
  if (state.status === 'authenticating') {
    return { ...state, backgroundedAt: null };
  }
  if (state.status !== 'exempt') {
    return state;
  }
  // `elapsedMs` is negative if the clock was set back.
  const elapsedMs = timestamp - state.backgroundedAt;
  return elapsedMs >= 0 && elapsedMs <= EXEMPTION_TIMEOUT_MS ? UNLOCKED_STATE : LOCKED_STATE;
}

function endAuthentication(state: LockState, isAuthorized: boolean): LockState {
  if (state.status !== 'authenticating') {
    return state;
  }
  if (!isAuthorized) {
    return { status: 'locked', shouldPrompt: false };
  }
  return state.backgroundedAt === null
    ? UNLOCKED_STATE
    : { status: 'exempt', backgroundedAt: state.backgroundedAt };
}
