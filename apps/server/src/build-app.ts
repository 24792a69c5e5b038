import fastifyCors from '@fastify/cors';
import { INSIGHT_TIMEOUT_MS } from '@mood-habit-journal/domain';
import Fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';
import { handleError } from './routes/handle-error';
import { type InsightRouteOptions, registerInsightRoute } from './routes/insight-route';

// The app's browser preview runs on a loopback origin. A phone sends no Origin header.
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface AppOptions extends InsightRouteOptions {
  logger: FastifyServerOptions['logger'];
  /** The addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: options.logger,
    // The default request log holds the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies,
    requestTimeout: INSIGHT_TIMEOUT_MS,
  });
  app.setErrorHandler(handleError);
  // Without this, the keep-alive connection of a request that is open at shutdown delays the exit.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) {
      app.server.closeIdleConnections();
    }
  });
  await app.register(fastifyCors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    exposedHeaders: 'Retry-After',
  });
  app.get('/health', async () => ({ status: 'ok' }));
  await registerInsightRoute(app, options);
  return app;
}
