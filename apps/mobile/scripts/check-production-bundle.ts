// Fails if an exported production bundle contains a development or test module.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const FORBIDDEN_MODULE = /\/(dev|test|testing|bench)\/|\.test\./;

function readModulePaths(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const mapFileName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  if (!mapFileName) {
    throw new Error(`${directory} has no source map of Hermes bytecode`);
  }
  return JSON.parse(readFileSync(path.join(directory, mapFileName), 'utf8')).sources;
}

for (const platform of ['ios', 'android']) {
  const projectPaths = readModulePaths(platform).filter(
    (modulePath) => !modulePath.includes('node_modules'),
  );
  const forbiddenPaths = projectPaths.filter((modulePath) => FORBIDDEN_MODULE.test(modulePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${projectPaths.length} project modules, none from dev or test`);
}
