import { readFileSync } from 'node:fs';

export const IMPORT_FIXTURE_NAMES = [
  'daylio.csv',
  'backup.daylio',
  'pixy.json',
  'pixy.csv',
  'loop.zip',
];

export function readImportFixture(fileName: string): Buffer {
  return readFileSync(new URL(`../src/import/fixtures/${fileName}`, import.meta.url));
}
