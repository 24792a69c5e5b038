import { afterAll, beforeAll, expect, it } from 'vitest';
import { EXAMPLE_REQUEST } from '../example-request';
import { resolveSmallModel } from '../models/resolve-small-model';
import { waitForInsightText } from '../post-insight';
import { spawnServer } from '../spawn-server';

let server;

beforeAll(async () => {
  // With 135 million parameters, some keys get no message past the default probability threshold.
  server = await spawnServer({ MODEL_URI: await resolveSmallModel(), MIN_TOKEN_PROBABILITY: '0' });
});

afterAll(() => server?.stop());

it('answers the health check once the model is loaded', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

it.each([
  {
    ...EXAMPLE_REQUEST,
    expected: '2.1 points higher on the 4 days with the habit “Run” than on the 3 days without.',
  },
  {
    kind: 'weekly',
    stats: { candidate: 'mood_change', average: 2.9, gap: -0.6 },
    expected: '0.6 points lower that week (2.9 out of 5) than in the weeks before.',
  },
  {
    kind: 'coaching',
    stats: { action: 'plan_habit', habit: 'Run', days_done: 2, days_scheduled: 7 },
    expected: 'the habit “Run” on 2 of the 7 days',
  },
  { kind: 'prompt', stats: { score: 2, tags: ['stressed'] }, expected: /^[A-Z][^\d{}]+\?$/ },
])('generates a message of kind $kind with SmolLM2', async ({ kind, stats, expected }) => {
  const text = await waitForInsightText(server.url, { kind, language: 'en', stats });

  expect(text).toMatch(expected);
});
