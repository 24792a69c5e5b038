import { expect, it } from 'vitest';
import { readConfig } from './read-config';

it.each([{}, { HOST: '', PORT: '', MODEL_URI: '', VALKEY_URL: '', TRUSTED_PROXIES: '' }])(
  'returns the defaults for %j',
  (environment) => {
    expect(readConfig(environment)).toEqual({
      host: '127.0.0.1',
      port: 3000,
      logLevel: 'info',
      trustedProxies: [],
      model: { modelUri: 'hf:giladgd/gemma-4-E2B-it-GGUF:Q4_K_M' },
      minTokenProbability: 0.8,
      rateLimits: { maxPerInstall: 30, maxPerAddress: 600 },
    });
  },
);

it.each([
  ['hf:owner/model:Q8_0', 'hf:owner/model:Q8_0'],
  ['/models/small.gguf', '/models/small.gguf'],
  ['models/small.gguf', '/project/models/small.gguf'],
])('resolves MODEL_URI %s to %s', (modelUri, expectedUri) => {
  const config = readConfig({ MODEL_URI: modelUri, INIT_CWD: '/project' });

  expect(config.model.modelUri).toBe(expectedUri);
});

it('splits TRUSTED_PROXIES at commas', () => {
  const config = readConfig({ TRUSTED_PROXIES: '127.0.0.0/8, ::1' });

  expect(config.trustedProxies).toEqual(['127.0.0.0/8', '::1']);
});

it.each([
  ['PORT', '70000'],
  ['LOG_LEVEL', 'trace'],
  ['MODEL_THREADS', '0'],
  ['RATE_LIMIT_PER_INSTALL', 'many'],
  ['TRUSTED_PROXIES', 'true'],
  ['VALKEY_URL', 'http://localhost'],
])('rejects %s=%s with the name of the variable', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(name);
});
