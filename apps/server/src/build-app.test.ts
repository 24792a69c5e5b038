import { describe, expect, it } from 'vitest';
import { buildTestApp, injectInsightRequest } from '../test/build-test-app';
import { EXAMPLE_REQUEST } from '../test/example-request';

it('answers GET /health with status 200', async () => {
  const app = await buildTestApp();

  expect((await app.inject('/health')).statusCode).toBe(200);
});

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example', undefined],
])('answers a preflight from %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const app = await buildTestApp();

  const response = await app.inject({
    method: 'OPTIONS',
    url: '/insight',
    headers: { origin, 'access-control-request-method': 'POST' },
  });

  expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
});

describe('the log', () => {
  const payload = { ...EXAMPLE_REQUEST, stats: { ...EXAMPLE_REQUEST.stats, habit: 'MARKER' } };

  it.each([
    { status: 200 },
    { status: 400, request: { payload: { ...payload, MARKER: 1 } } },
    { status: 400, request: { payload: '{"MARKER' } },
    { status: 404, request: { url: '/MARKER' } },
    { status: 413, request: { payload: 'MARKER'.repeat(1000) } },
    { status: 429, options: { rateLimits: { maxPerInstall: 0, maxPerAddress: 0 } } },
    { status: 500, options: { getMessage: async () => '{unknown}' } },
    { status: 503, options: { getMessage: async () => undefined } },
  ])('holds no body, install id or address after status $status', async (testCase) => {
    const lines = [];
    const logger = { level: 'info', stream: { write: (line) => lines.push(line) } };
    const app = await buildTestApp({ logger, ...testCase.options });

    const response = await injectInsightRequest(app, {
      payload,
      headers: { 'X-Install-Id': 'MARKER' },
      remoteAddress: '127.0.1.1',
      ...testCase.request,
    });

    expect(response.statusCode).toBe(testCase.status);
    expect(lines.join()).not.toMatch(/MARKER|127\.0\.1\.1/);
  });
});
