import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { EXAMPLE_REQUEST } from '../example-request';
import { useTinyModel } from '../models/use-tiny-model';
import { spawnServer } from '../spawn-server';

const modelPath = useTinyModel();

// The tiny model never produces a valid message, so the request stays open until its deadline.
it('finishes an open request before it exits on SIGTERM', async () => {
  const server = await spawnServer({ MODEL_URI: modelPath });
  const openRequest = request(`${server.url}/insight`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(openRequest.end(JSON.stringify(EXAMPLE_REQUEST)), 'continue');

  const [[response], exitCode] = await Promise.all([once(openRequest, 'response'), server.stop()]);

  expect({ status: response.statusCode, exitCode }).toEqual({ status: 503, exitCode: 0 });
});
