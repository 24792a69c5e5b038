import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { spawnServer } from '../spawn-server';

it('exits with a message that names MODEL_URI if the host closes every connection', async () => {
  const host = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => host.close());
  await once(host, 'listening');

  const server = spawnServer({ MODEL_URI: `http://127.0.0.1:${host.address().port}/model.gguf` });

  await expect(server).rejects.toThrow(/exited with code 1: .*MODEL_URI/s);
});
