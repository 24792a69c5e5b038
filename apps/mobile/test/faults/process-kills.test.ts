import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { createTemporaryDatabasePath } from '../temporary-database-path';
import { createTestDatabase } from '../test-database';
import { REPEATED_WRITES, type RepeatedWriteName } from './repeated-writes';

const KILL_DELAYS_MS = fc.sample(fc.noBias(fc.nat(60)), { seed: 7, numRuns: 50 });
const KILL_SERIES_TIMEOUT_MS = 300_000;

const bundlePath = `${createTemporaryDatabasePath()}.cjs`;

beforeAll(() => {
  execFileSync(require.resolve('esbuild/bin/esbuild'), [
    require.resolve('./writer-process'),
    '--bundle',
    '--minify',
    '--platform=node',
    '--external:better-sqlite3',
    '--log-level=error',
    `--outfile=${bundlePath}`,
  ]);
});

/** Returns the lines that the writer printed before SIGKILL, sent `delayMs` after the first. */
async function runWriterUntilKilled(args: string[], delayMs: number) {
  const writer = spawn(process.execPath, [bundlePath, ...args], {
    env: { NODE_PATH: path.join(require.resolve('better-sqlite3/package.json'), '../..') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closeEvent = once(writer, 'close');
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));

  await Promise.race([once(writer.stdout, 'data'), closeEvent]);
  await setTimeout(delayMs);
  writer.kill('SIGKILL');

  const [exitCode] = await closeEvent;
  if (exitCode !== null) {
    throw new Error(`The writer exited with code ${exitCode} before SIGKILL`);
  }
  return output.trim().split('\n');
}

async function killAndReopen(writeName: RepeatedWriteName, delayMs: number) {
  const databasePath = createTemporaryDatabasePath();
  const events = await runWriterUntilKilled([writeName, databasePath], delayMs);

  const { connection } = await createTestDatabase({}, databasePath);
  const queryValues = (sql: string) => connection.queryRows(sql, []).flatMap(Object.values);
  const result = {
    isInTransaction: events.at(-1) === 'begin',
    confirmedVersion: events.filter((event) => event === 'confirmed').length,
    tableVersions: REPEATED_WRITES[writeName].versionExpressions.flatMap((expression) =>
      queryValues(`select ${expression}`),
    ),
    integrity: queryValues('pragma integrity_check').join(),
  };
  connection.close();
  return result;
}

describe.each(['checkIn', 'autosave', 'import', 'restore'] as const)(
  '50 kills of a process that repeats %s',
  (writeName) => {
    const results: Awaited<ReturnType<typeof killAndReopen>>[] = [];

    beforeAll(async () => {
      for (const delayMs of KILL_DELAYS_MS) {
        results.push(await killAndReopen(writeName, delayMs));
      }
    }, KILL_SERIES_TIMEOUT_MS);

    it('include one between BEGIN and the end of COMMIT', () => {
      expect(results).toContainEqual(expect.objectContaining({ isInTransaction: true }));
    });

    it('lose no confirmed write', () => {
      expect(
        results.filter((result) => Math.min(...result.tableVersions) < result.confirmedVersion),
      ).toEqual([]);
    });

    it('leave no partial write', () => {
      expect(
        results.filter(
          ({ tableVersions }) =>
            new Set(tableVersions).size > 1 || !tableVersions.every(Number.isInteger),
        ),
      ).toEqual([]);
    });

    it('corrupt no database', () => {
      expect(results.filter(({ integrity }) => integrity !== 'ok')).toEqual([]);
    });
  },
);
