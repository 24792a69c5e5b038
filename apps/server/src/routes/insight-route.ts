import {
  INSIGHT_PATH,
  type InsightRequest,
  type InsightResponse,
} from '@mood-habit-journal/domain';
import type { FastifyInstance } from 'fastify';
import { fillMessage } from '../generation/fill-message';
import { selectTopic } from '../generation/select-topic';
import type { MessageKey } from '../generation/topics';
import { insightRequestSchema } from './request-schema';
import { createRateLimitHook, type RateLimitOptions } from './rate-limit-hook';

const MAX_BODY_BYTES = 4096;
const UNAVAILABLE_RETRY_AFTER_SECONDS = 60;

export interface InsightRouteOptions {
  /** Resolves with a validated message that still has its placeholders, or undefined. */
  getMessage(key: MessageKey): Promise<string | undefined>;
  rateLimits: RateLimitOptions;
}

export async function registerInsightRoute(
  app: FastifyInstance,
  { getMessage, rateLimits }: InsightRouteOptions,
): Promise<void> {
  app.post<{ Body: InsightRequest }>(INSIGHT_PATH, {
    onRequest: await createRateLimitHook(app, rateLimits),
    bodyLimit: MAX_BODY_BYTES,
    schema: { body: insightRequestSchema },
    validatorCompiler: () => (body) => insightRequestSchema.validate(body),
    async handler({ body }, reply): Promise<InsightResponse> {
      const message = await getMessage({ topic: selectTopic(body), language: body.language });
      if (message === undefined) {
        return reply
          .code(503)
          .header('Retry-After', UNAVAILABLE_RETRY_AFTER_SECONDS)
          .send({ error: 'No generated message passed validation before the deadline' });
      }
      return { text: fillMessage(message, body) };
    },
  });
}
