import { hash } from 'node:crypto';
import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import { INSTALL_ID_HEADER, MS_PER_MINUTE } from '@mood-habit-journal/domain';
import type { FastifyInstance, FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import { connectValkey } from './connect-valkey';

export interface RateLimitOptions {
  /** Requests a minute. */
  maxPerInstall: number;
  maxPerAddress: number;
  /** Without it, the counters are in this process's memory. */
  valkeyUrl?: string;
}

export async function createRateLimitHook(
  app: FastifyInstance,
  { maxPerInstall, maxPerAddress, valkeyUrl }: RateLimitOptions,
): Promise<onRequestAsyncHookHandler> {
  await app.register(fastifyRateLimit, {
    global: false,
    timeWindow: MS_PER_MINUTE,
    redis: valkeyUrl === undefined ? undefined : await connectValkey(app, valkeyUrl),
    // A pooled response is cheap, so an outage of Valkey suspends the limits, not the service.
    skipOnError: true,
  });
  // The plugin skips a second `rateLimit()` hook on one route, but not a second `createRateLimit()`.
  const limiters = [
    app.createRateLimit({
      max: maxPerAddress,
      keyGenerator: (request) => buildCounterKey('address', normalizeIP(request.ip)),
    }),
    app.createRateLimit({
      max: maxPerInstall,
      keyGenerator: (request) => buildCounterKey('install', getInstallId(request)),
    }),
  ];
  return async (request, reply) => {
    for (const countRequest of limiters) {
      const result = await countRequest(request);
      // `isAllowed` is true only for a key on the plugin's allow list.
      if (!result.isAllowed && result.isExceeded) {
        return reply
          .code(429)
          .header('Retry-After', Math.max(1, result.ttlInSeconds))
          .send({ error: `Rate limit of ${result.max} requests a minute exceeded` });
      }
    }
  };
}

function getInstallId(request: FastifyRequest): string {
  return request.headers[INSTALL_ID_HEADER.toLowerCase()]?.toString() || normalizeIP(request.ip);
}

/** Hashing bounds the key's length, and keeps the plain `identifier` out of the store. */
function buildCounterKey(scope: string, identifier: string): string {
  return `${scope}:${hash('sha256', identifier, 'base64url')}`;
}
