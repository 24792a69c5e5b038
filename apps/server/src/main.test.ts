import { expect, it } from 'vitest';
import { spawnServer } from '../test/spawn-server';

it('exits with a message that names MODEL_URI if the model is missing', async () => {
  await expect(spawnServer({ MODEL_URI: 'missing.gguf' })).rejects.toThrow(
    /exited with code 1: MODEL_URI .*missing\.gguf/,
  );
});
