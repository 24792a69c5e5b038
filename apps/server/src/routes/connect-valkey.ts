import type { FastifyInstance } from 'fastify';
import { Redis } from 'ioredis';

const COMMAND_TIMEOUT_MS = 1000;

/** Returns a client that reconnects by itself, and closes with `app`. */
export async function connectValkey(app: FastifyInstance, url: string): Promise<Redis> {
  const client = new Redis(url, {
    lazyConnect: true,
    // During an outage, commands fail at once instead of delaying requests.
    enableOfflineQueue: false,
    commandTimeout: COMMAND_TIMEOUT_MS,
  });
  client.on('error', ({ code }: NodeJS.ErrnoException) => {
    app.log.warn({ code }, 'The connection to VALKEY_URL failed');
  });
  try {
    await client.connect();
  } catch (cause) {
    client.disconnect();
    // The URL may contain a password, so the message omits it.
    throw new Error('VALKEY_URL must be the URL of a running Valkey or Redis server', { cause });
  }
  app.addHook('onClose', async () => client.disconnect());
  return client;
}
