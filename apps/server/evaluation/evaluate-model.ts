import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import Joi from 'joi';
import { loadLanguageModel } from '../src/model/llama-language-model';
import { readConfig } from '../src/read-config';
import { generateSamples, type Sample } from './generate-samples';
import { printReport } from './print-report';

const { values: options } = parseArgs({
  options: {
    samples: { type: 'string', default: '2' },
    seed: { type: 'string', default: '1' },
    save: { type: 'string' },
    replay: { type: 'string' },
  },
});

const config = readConfig(process.env);

printReport(
  await (options.replay === undefined ? runModel() : readSamples(options.replay)),
  config.minTokenProbability,
);

async function runModel(): Promise<Sample[]> {
  const samplesPerKey = parseIntegerOption('samples');
  const firstSeed = parseIntegerOption('seed');
  const model = await loadLanguageModel(config.model);
  const samples: Sample[] = [];
  for await (const sample of generateSamples(model, samplesPerKey, firstSeed)) {
    samples.push(sample);
    process.stderr.write(`Generated ${samples.length} samples\r`);
    if (options.save !== undefined) {
      await appendFile(resolvePath(options.save), `${JSON.stringify(sample)}\n`);
    }
  }
  await model.dispose();
  return samples;
}

async function readSamples(filePath: string): Promise<Sample[]> {
  const lines = (await readFile(resolvePath(filePath), 'utf8')).trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

function parseIntegerOption(name: 'samples' | 'seed'): number {
  return Joi.attempt(options[name], Joi.number().integer().positive().label(`--${name}`));
}

function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}
