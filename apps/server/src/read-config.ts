import path from 'node:path';
import Joi from 'joi';
import type { ModelOptions } from './model/llama-language-model';
import type { RateLimitOptions } from './routes/rate-limit-hook';

const DEFAULT_MODEL_URI = 'hf:giladgd/gemma-4-E2B-it-GGUF:Q4_K_M';
const REMOTE_URI_PATTERN = /^(hf|https?):/;

export interface Config {
  host: string;
  port: number;
  logLevel: string;
  trustedProxies: string[];
  model: ModelOptions;
  minTokenProbability: number;
  rateLimits: RateLimitOptions;
}

const stringSchema = Joi.string().empty('');
const positiveIntegerSchema = Joi.number().integer().positive().empty('');

const environmentSchema = Joi.object({
  HOST: stringSchema.hostname().default('127.0.0.1'),
  PORT: Joi.number().port().empty('').default(3000),
  LOG_LEVEL: stringSchema.valid('info', 'warn', 'error', 'silent').default('info'),
  TRUSTED_PROXIES: Joi.array().items(Joi.string().ip()).default([]),
  MODEL_URI: stringSchema.default(DEFAULT_MODEL_URI),
  MODEL_THREADS: positiveIntegerSchema,
  MIN_TOKEN_PROBABILITY: Joi.number().min(0).max(1).empty('').default(0.8),
  RATE_LIMIT_PER_INSTALL: positiveIntegerSchema.default(30),
  RATE_LIMIT_PER_ADDRESS: positiveIntegerSchema.default(600),
  VALKEY_URL: stringSchema.uri({ scheme: ['redis', 'rediss'] }),
}).unknown();

/** Throws an error that names the first invalid variable of `environment`. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const { value: variables, error } = environmentSchema.validate({
    ...environment,
    TRUSTED_PROXIES: environment.TRUSTED_PROXIES?.match(/[^,\s]+/g) ?? undefined,
  });
  if (error) {
    // The joi error itself references the whole environment, secrets included.
    throw new Error(error.message);
  }
  return {
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    model: {
      // npm runs a script in its workspace, and sets INIT_CWD to the caller's directory.
      modelUri: resolveModelUri(variables.MODEL_URI, environment.INIT_CWD),
      threadCount: variables.MODEL_THREADS,
    },
    minTokenProbability: variables.MIN_TOKEN_PROBABILITY,
    rateLimits: {
      maxPerInstall: variables.RATE_LIMIT_PER_INSTALL,
      maxPerAddress: variables.RATE_LIMIT_PER_ADDRESS,
      valkeyUrl: variables.VALKEY_URL,
    },
  };
}

function resolveModelUri(modelUri: string, baseDirectory = '.'): string {
  return REMOTE_URI_PATTERN.test(modelUri) ? modelUri : path.resolve(baseDirectory, modelUri);
}
