import { readdirSync, readFileSync, statSync } from 'node:fs';
import type { SourceMapPayload } from 'node:module';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';

interface ProductionBundle {
  platform: string;
  byteCount: number;
  sourceMap: SourceMapPayload;
}

/** Reads the Hermes bytecode that `expo export --source-maps` wrote for each platform. */
export function readProductionBundles(): ProductionBundle[] {
  return ['ios', 'android'].map((platform) => {
    const directory = path.join(BUNDLE_DIRECTORY, platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!fileName) {
      throw new Error(`${directory} has no Hermes bytecode`);
    }
    const filePath = path.join(directory, fileName);
    const sourceMap = JSON.parse(readFileSync(`${filePath}.map`, 'utf8'));
    return { platform, byteCount: statSync(filePath).size, sourceMap };
  });
}
