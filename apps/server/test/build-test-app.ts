import { INSIGHT_PATH } from '@mood-habit-journal/domain';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { onTestFinished } from 'vitest';
import { type AppOptions, buildApp } from '../src/build-app';
import { EXAMPLE_REQUEST } from './example-request';

export async function buildTestApp(overrides: Partial<AppOptions> = {}): Promise<FastifyInstance> {
  const app = await buildApp({
    getMessage: async () => 'Your mood was {comparison}.',
    rateLimits: { maxPerInstall: 100, maxPerAddress: 100 },
    trustedProxies: [],
    logger: false,
    ...overrides,
  });
  onTestFinished(() => app.close());
  return app;
}

export function injectInsightRequest(
  app: FastifyInstance,
  overrides: InjectOptions = {},
): Promise<LightMyRequestResponse> {
  return app.inject({
    method: 'POST',
    url: INSIGHT_PATH,
    payload: EXAMPLE_REQUEST,
    ...overrides,
    headers: { 'content-type': 'application/json', ...overrides.headers },
  });
}
