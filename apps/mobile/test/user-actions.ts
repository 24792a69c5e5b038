import { setImmediate } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import type { FakeServices } from './fakes/fake-services';

/** Runs `action`, then waits for the promises and renders that follow it. Timers do not advance. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await setImmediate();
  });
}

export function advanceTime(durationMs: number): Promise<void> {
  return flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await flushUpdates(() => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await flushUpdates(() => void fireEvent.changeText(input, text));
}

export async function setSwitch(name: string | RegExp, value: boolean): Promise<void> {
  const control = await screen.findByRole('switch', { name, checked: !value });
  await flushUpdates(() => void fireEvent.press(control));
}

/** Emits the event of the native back button or swipe on the top stack screen. */
export async function navigateBack(): Promise<void> {
  const stackScreens = screen.UNSAFE_root.findAll(
    (node) => String(node.type) === 'RNSScreen' && node.props.onNativeDismissCancelled,
  );
  await flushUpdates(() =>
    stackScreens.at(-1)?.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
  );
}

/** Sends the app to the background, and returns it to the foreground at `localTime`. */
export async function resumeApp(
  { appLifecycle, clock }: Pick<FakeServices, 'appLifecycle' | 'clock'>,
  localTime = clock.localTime,
): Promise<void> {
  await flushUpdates(() => appLifecycle.setState('background'));
  clock.localTime = localTime;
  await flushUpdates(() => appLifecycle.setState('active'));
}
