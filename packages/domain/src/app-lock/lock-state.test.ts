import { describe, expect, it } from 'vitest';

import { type LockEvent, reduceLockState, UNLOCKED_STATE } from './lock-state';

const BACKGROUND: LockEvent = { type: 'background', timestamp: 0, isSystemUiOpen: false };
const SYSTEM_UI: LockEvent = { type: 'background', timestamp: 0, isSystemUiOpen: true };
const START: LockEvent = { type: 'authenticationStart' };
const SUCCESS: LockEvent = { type: 'authenticationEnd', isAuthorized: true };
const FAILURE: LockEvent = { type: 'authenticationEnd', isAuthorized: false };

function buildForegroundEvent(timestamp: number): LockEvent {
  return { type: 'foreground', timestamp };
}

describe('reduceLockState', () => {
  it.each([
    {
      title: 'locks after any time in the background',
      events: [BACKGROUND, buildForegroundEvent(1)],
      expected: { status: 'locked', shouldPrompt: true },
    },
    {
      title: 'unlocks after a successful authentication',
      events: [BACKGROUND, buildForegroundEvent(1), START, SUCCESS],
      expected: { status: 'unlocked' },
    },
    {
      title: 'stays unlocked after 5 minutes behind system UI',
      events: [SYSTEM_UI, buildForegroundEvent(300_000)],
      expected: { status: 'unlocked' },
    },
    {
      title: 'locks after more than 5 minutes behind system UI',
      events: [SYSTEM_UI, buildForegroundEvent(300_001)],
      expected: { status: 'locked', shouldPrompt: true },
    },
    {
      title: 'locks if the clock is set back behind system UI',
      events: [SYSTEM_UI, buildForegroundEvent(-1)],
      expected: { status: 'locked', shouldPrompt: true },
    },
    {
      title: 'grants no exemption while locked',
      events: [BACKGROUND, buildForegroundEvent(0), SYSTEM_UI, buildForegroundEvent(1)],
      expected: { status: 'locked', shouldPrompt: true },
    },
    {
      title: 'unlocks if the passcode screen reports success before the foreground event',
      events: [START, BACKGROUND, SUCCESS, buildForegroundEvent(1)],
      expected: { status: 'unlocked' },
    },
    {
      title: 'unlocks if the passcode screen reports success after the foreground event',
      events: [START, BACKGROUND, buildForegroundEvent(1), SUCCESS],
      expected: { status: 'unlocked' },
    },
    {
      title: 'expires a success that arrives in the background',
      events: [START, BACKGROUND, SUCCESS, buildForegroundEvent(300_001)],
      expected: { status: 'locked', shouldPrompt: true },
    },
    {
      title: 'does not prompt again after the passcode screen is cancelled',
      events: [START, BACKGROUND, FAILURE, buildForegroundEvent(1)],
      expected: { status: 'locked', shouldPrompt: false },
    },
    {
      title: 'prompts again on the next return from the background after a failure',
      events: [START, FAILURE, BACKGROUND, buildForegroundEvent(1)],
      expected: { status: 'locked', shouldPrompt: true },
    },
    {
      title: 'ignores a result while no authentication is in progress',
      events: [BACKGROUND, SUCCESS],
      expected: { status: 'locked', shouldPrompt: true },
    },
  ])('$title', ({ events, expected }) => {
    expect(events.reduce(reduceLockState, UNLOCKED_STATE)).toEqual(expected);
  });
});
