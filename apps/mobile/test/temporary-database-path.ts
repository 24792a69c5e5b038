import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'mood-habit-journal-'));
afterAll(() => rmSync(directory, { recursive: true, force: true }));

/** Returns an unused file path that is removed after the test file. */
export function createTemporaryDatabasePath(): string {
  return path.join(directory, `${randomUUID()}.db`);
}
