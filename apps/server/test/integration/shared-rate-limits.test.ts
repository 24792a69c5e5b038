import { Redis } from 'ioredis';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { buildTestApp, injectInsightRequest } from '../build-test-app';
import { useTinyModel } from '../models/use-tiny-model';
import { postInsight } from '../post-insight';
import { spawnServer } from '../spawn-server';
import { spawnRedis } from './spawn-redis';

describe('two server processes with one VALKEY_URL', () => {
  const modelPath = useTinyModel();
  let redis, firstServer, secondServer;

  beforeAll(async () => {
    redis = await spawnRedis();
    const environment = {
      MODEL_URI: modelPath,
      VALKEY_URL: redis.url,
      RATE_LIMIT_PER_INSTALL: '1',
      RATE_LIMIT_PER_ADDRESS: '2',
      TRUSTED_PROXIES: '127.0.0.1',
    };
    firstServer = await spawnServer(environment);
    secondServer = await spawnServer(environment);
  });

  afterAll(() => Promise.all([firstServer?.stop(), secondServer?.stop(), redis?.stop()]));

  // An empty body is counted like any other, and gets status 400 without waiting for the model.
  async function getStatus(server, installId, address) {
    const headers = { 'X-Install-Id': installId, 'X-Forwarded-For': address };
    return (await postInsight(server.url, {}, headers)).status;
  }

  it('share the counter of an install', async () => {
    const statuses = [
      await getStatus(firstServer, 'install-a', '127.0.1.1'),
      await getStatus(secondServer, 'install-a', '127.0.1.2'),
    ];

    expect(statuses).toEqual([400, 429]);
  });

  it('share the counter of an address', async () => {
    const statuses = [
      await getStatus(firstServer, 'install-b', '127.0.1.3'),
      await getStatus(firstServer, 'install-c', '127.0.1.3'),
      await getStatus(secondServer, 'install-d', '127.0.1.3'),
    ];

    expect(statuses).toEqual([400, 400, 429]);
  });
});

describe('a server with VALKEY_URL', () => {
  async function startRedis() {
    const redis = await spawnRedis();
    onTestFinished(redis.stop);
    return { redis, rateLimits: { maxPerInstall: 1, maxPerAddress: 1, valkeyUrl: redis.url } };
  }

  it('stores only hashes of the install id and the address', async () => {
    const { redis, rateLimits } = await startRedis();
    const app = await buildTestApp({ rateLimits });
    const client = new Redis(redis.url);
    onTestFinished(() => client.disconnect());

    await injectInsightRequest(app, { headers: { 'X-Install-Id': 'install-a' } });

    expect((await client.keys('*')).sort()).toEqual([
      expect.stringMatching(/address:[\w-]{43}$/),
      expect.stringMatching(/install:[\w-]{43}$/),
    ]);
  });

  it('keeps answering during an outage of the store', async () => {
    const { redis, rateLimits } = await startRedis();
    const app = await buildTestApp({ rateLimits });

    await redis.stop();

    expect((await injectInsightRequest(app)).statusCode).toBe(200);
  });

  it('fails to start if the store is unreachable', async () => {
    const { redis, rateLimits } = await startRedis();

    await redis.stop();

    await expect(buildTestApp({ rateLimits })).rejects.toThrow('VALKEY_URL');
  });
});
