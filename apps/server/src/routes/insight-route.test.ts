import { expect, it } from 'vitest';
import { buildTestApp, injectInsightRequest } from '../../test/build-test-app';
import { EXAMPLE_REQUEST } from '../../test/example-request';

it("answers the specification's example", async () => {
  const response = await injectInsightRequest(await buildTestApp());

  expect(response.json()).toEqual({
    text: 'Your mood was on average 2.1 points higher on the 4 days with the habit “Run” than on the 3 days without.',
  });
});

it('answers 503 with Retry-After if the pool has no message', async () => {
  const app = await buildTestApp({ getMessage: async () => undefined });

  const response = await injectInsightRequest(app);

  expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '60' } });
});

it.each([
  ['body', '{"kind":'],
  ['body', ''],
  ['body', 'null'],
  ['body', '[]'],
  ['kind', { ...EXAMPLE_REQUEST, kind: 'daily' }],
  ['language', { ...EXAMPLE_REQUEST, language: 'it' }],
  ['journal', { ...EXAMPLE_REQUEST, journal: 'text' }],
  ['stats', { ...EXAMPLE_REQUEST, stats: undefined }],
  ['stats', { ...EXAMPLE_REQUEST, stats: null }],
  ['stats.gap', { ...EXAMPLE_REQUEST, stats: { ...EXAMPLE_REQUEST.stats, gap: 9 } }],
])('answers 400 with the field %s for %j', async (field, payload) => {
  const response = await injectInsightRequest(await buildTestApp(), { payload });

  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({ error: expect.any(String), field });
});

it.each([
  [4096, 200],
  [4097, 413],
])('answers a body of %i bytes with status %i', async (byteCount, expectedStatus) => {
  const payload = JSON.stringify(EXAMPLE_REQUEST).padEnd(byteCount);

  const response = await injectInsightRequest(await buildTestApp(), { payload });

  expect(response.statusCode).toBe(expectedStatus);
});
