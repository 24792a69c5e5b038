import { describe, expect, it, onTestFinished } from 'vitest';
import { createHttpInsightClient } from '../../mobile/src/platform/http-insight-client';
import { EXAMPLE_REQUEST } from '../test/example-request';
import { FakeLanguageModel } from '../test/fakes/fake-language-model';
import { readConfig } from './read-config';
import { startServer } from './start-server';

const MODEL_TEXTS = [
  'Your mood was {comparison} because you ran. This proves it.',
  'So far, your mood was {comparison}. That could be chance.',
  'Overall, your mood was {comparison}. What do you recall about that week?',
  'You checked off {habit} on {days}. Pick a time for it today.',
  'Take your time. What surprised you today?',
];

async function startServerWithClient(environment = {}) {
  const model = new FakeLanguageModel(MODEL_TEXTS);
  const config = readConfig({ PORT: '0', LOG_LEVEL: 'silent', ...environment });
  const server = await startServer(config, model);
  onTestFinished(() => server.close());
  return { model, client: createHttpInsightClient(server.listeningOrigin) };
}

describe("the app's HTTP client against the server", () => {
  it.each([
    {
      kind: 'first',
      stats: { habit: '{habit}', gap: 2.1, days_done: 4, days_not: 3 },
      text: 'So far, your mood was on average 2.1 points higher on the 4 days with the habit “{habit}” than on the 3 days without. That could be chance.',
    },
    {
      kind: 'weekly',
      stats: { candidate: 'mood_change', average: 2.9, gap: -0.6 },
      text: 'Overall, your mood was on average 0.6 points lower that week (2.9 out of 5) than in the weeks before. What do you recall about that week?',
    },
    {
      kind: 'coaching',
      stats: { action: 'plan_habit', habit: '{habit}', days_done: 2, days_scheduled: 7 },
      text: 'You checked off the habit “{habit}” on 2 of the 7 days it was due in the past week. Pick a time for it today.',
    },
    {
      kind: 'prompt',
      stats: { score: 3, tags: ['calm'] },
      text: 'Take your time. What surprised you today?',
    },
  ])('receives the text for kind $kind', async ({ kind, stats, text }) => {
    const { client } = await startServerWithClient();

    const result = await client.requestText({ kind, language: 'en', stats }, 'install-a');

    expect(result).toEqual({ status: 'ready', text });
  });

  it('receives the delay of a rate limit', async () => {
    const { client } = await startServerWithClient({ RATE_LIMIT_PER_INSTALL: '1' });
    await client.requestText(EXAMPLE_REQUEST, 'install-a');

    const result = await client.requestText(EXAMPLE_REQUEST, 'install-a');

    expect(result).toEqual({ status: 'failed', retryAfterMs: expect.any(Number) });
  });
});

it('passes no name or statistic to the model', async () => {
  const { client, model } = await startServerWithClient();
  const stats = { ...EXAMPLE_REQUEST.stats, habit: 'MARKER' };

  const { text } = await client.requestText({ ...EXAMPLE_REQUEST, stats }, 'install-a');

  expect(text).toContain('MARKER');
  expect(JSON.stringify(model.requests)).not.toMatch(/MARKER|2\.1/);
});
