import { INSIGHT_TIMEOUT_MS } from '@mood-habit-journal/domain';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './build-app';
import { generateMessage } from './generation/generate-message';
import { MESSAGE_KEYS } from './generation/topics';
import type { LanguageModel } from './model/language-model';
import { MessagePool } from './pool/message-pool';
import type { Config } from './read-config';

const NETWORK_ALLOWANCE_MS = 3000;
const MISS_TIMEOUT_MS = INSIGHT_TIMEOUT_MS - NETWORK_ALLOWANCE_MS;

/** Closing the result finishes the open requests, then stops using `model`. */
export async function startServer(config: Config, model: LanguageModel): Promise<FastifyInstance> {
  const pool: MessagePool = new MessagePool({
    keys: MESSAGE_KEYS,
    generateMessage: (key, signal) =>
      generateMessage(model, key, config.minTokenProbability, signal),
    missTimeoutMs: MISS_TIMEOUT_MS,
    onError: (error) => app.log.error(error, 'Generation failed'),
  });
  const app = await buildApp({
    getMessage: (key) => pool.getMessage(key),
    rateLimits: config.rateLimits,
    trustedProxies: config.trustedProxies,
    logger: { level: config.logLevel },
  });
  app.addHook('onClose', () => pool.stop());
  await app.listen({
    host: config.host,
    port: config.port,
    listenTextResolver: (address) => `Listening on port ${address.split(':').at(-1)}`,
  });
  pool.start();
  return app;
}
