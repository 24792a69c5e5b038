import { reloadAppAsync } from 'expo';
import { FakeAppLifecycle } from '../../test/fakes/fake-app-lifecycle';
import { createSystemUiTracker } from '../services/system-ui-tracker';
import { reloadOnTimeZoneChange } from './time-zone-reload';

const mockCalendar = { timeZone: '' };
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [mockCalendar] }));

afterEach(() => jest.clearAllMocks());

function launchInKathmandu() {
  const services = {
    appLifecycle: new FakeAppLifecycle(),
    systemUiTracker: createSystemUiTracker(),
  };
  mockCalendar.timeZone = 'Asia/Kathmandu';
  reloadOnTimeZoneChange(services);
  return services;
}

it.each([
  ['active', 'America/Santiago', 1],
  ['active', 'Asia/Kathmandu', 0],
  ['inactive', 'America/Santiago', 0],
  ['background', 'America/Santiago', 0],
] as const)('on the state %s in %s reloads %i times', (state, timeZone, expectedCount) => {
  const { appLifecycle } = launchInKathmandu();
  mockCalendar.timeZone = timeZone;

  appLifecycle.setState(state);

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});

it('does not reload while system UI is open', async () => {
  const { appLifecycle, systemUiTracker } = launchInKathmandu();
  mockCalendar.timeZone = 'America/Santiago';

  await systemUiTracker.track(async () => appLifecycle.setState('active'));

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
