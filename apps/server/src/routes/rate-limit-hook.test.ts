import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { buildTestApp, injectInsightRequest } from '../../test/build-test-app';

const INSTALL_LIMIT = { maxPerInstall: 1, maxPerAddress: 100 };
const ADDRESS_LIMIT = { maxPerInstall: 100, maxPerAddress: 1 };
const INSTALL_A = { headers: { 'X-Install-Id': 'install-a' } };
const INSTALL_B = { headers: { 'X-Install-Id': 'install-b' } };
const OTHER_ADDRESS = { remoteAddress: '127.0.1.1' };
const FORWARDED = { headers: { 'X-Forwarded-For': '127.0.1.1' } };

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
});

afterEach(() => {
  vi.useRealTimers();
});

it.each([
  [
    429,
    'the same install at another address',
    INSTALL_LIMIT,
    INSTALL_A,
    { ...INSTALL_A, ...OTHER_ADDRESS },
  ],
  [200, 'another install', INSTALL_LIMIT, INSTALL_A, INSTALL_B],
  [429, 'the same address without an install id', INSTALL_LIMIT, {}, {}],
  [200, 'another address without an install id', INSTALL_LIMIT, {}, OTHER_ADDRESS],
  [429, 'another install at an exhausted address', ADDRESS_LIMIT, INSTALL_A, INSTALL_B],
  [200, 'another address', ADDRESS_LIMIT, {}, OTHER_ADDRESS],
  [429, 'an address that an untrusted proxy forwards', ADDRESS_LIMIT, {}, FORWARDED],
])('answers %i to a second request from %s', async (status, _, rateLimits, first, second) => {
  const app = await buildTestApp({ rateLimits });
  await injectInsightRequest(app, first);

  expect((await injectInsightRequest(app, second)).statusCode).toBe(status);
});

it('counts the address that a trusted proxy forwards', async () => {
  const app = await buildTestApp({ rateLimits: ADDRESS_LIMIT, trustedProxies: ['127.0.0.1'] });
  await injectInsightRequest(app);

  expect((await injectInsightRequest(app, FORWARDED)).statusCode).toBe(200);
});

it('sets Retry-After to the rest of the time window', async () => {
  const app = await buildTestApp({ rateLimits: INSTALL_LIMIT });
  await injectInsightRequest(app);

  vi.advanceTimersByTime(15_000);

  expect((await injectInsightRequest(app)).headers['retry-after']).toBe('45');
});

it('answers again after the time window', async () => {
  const app = await buildTestApp({ rateLimits: INSTALL_LIMIT });
  await injectInsightRequest(app);

  vi.advanceTimersByTime(60_000);

  expect((await injectInsightRequest(app)).statusCode).toBe(200);
});

it('does not limit the health check', async () => {
  const app = await buildTestApp({ rateLimits: ADDRESS_LIMIT });
  await injectInsightRequest(app);

  expect((await app.inject('/health')).statusCode).toBe(200);
});
