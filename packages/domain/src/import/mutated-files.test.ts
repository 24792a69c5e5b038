import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { buildUserData } from '../../testing';
import { buildImportContext, EMPTY_IMPORT_RECORDS } from '../../testing/import-context';
import { IMPORT_FIXTURE_NAMES, readImportFixture } from '../../testing/import-fixtures';
import { parseBackup, serializeBackup } from '../backup';
import { DEFAULT_IMPORT_CHOICES } from './import-context';
import { ImportError } from './import-error';
import { parseImportFile } from './parse-import-file';
import { planImport } from './plan-import';

const insertions = fc.oneof(
  fc.uint8Array({ maxLength: 2 }),
  fc
    .constantFrom('', '"', ',', ';', '\n', '|', '-', '/', '0', '9', '.5', 'e999', 'null', '[', '<')
    .map((text) => Buffer.from(text)),
);

/** Returns an arbitrary of `bytes` after one to three splices. */
function mutateBytes(bytes) {
  const splice = fc.tuple(fc.noBias(fc.nat(bytes.length)), fc.nat(3), insertions);
  return fc
    .array(splice, { minLength: 1, maxLength: 3 })
    .map((splices) =>
      Uint8Array.from(
        splices.reduce(
          (result, [offset, length, insertion]) => result.toSpliced(offset, length, ...insertion),
          [...bytes],
        ),
      ),
    );
}

function mutateLoopMember(path) {
  const members = unzipSync(readImportFixture('loop.zip'));
  return mutateBytes(members[path]).map((bytes) =>
    zipSync({ ...members, [path]: bytes }, { level: 0 }),
  );
}

function mutateDaylioPayload() {
  const base64 = Buffer.from(
    unzipSync(readImportFixture('backup.daylio'))['backup.daylio'],
  ).toString();
  return mutateBytes(Buffer.from(base64, 'base64')).map((bytes) =>
    zipSync({ 'backup.daylio': Buffer.from(Buffer.from(bytes).toString('base64')) }, { level: 0 }),
  );
}

/** Returns no records for an `ImportError`, and rethrows any other error. */
function planFile(bytes) {
  try {
    return planImport(parseImportFile(bytes), DEFAULT_IMPORT_CHOICES, buildImportContext());
  } catch (error) {
    if (error instanceof ImportError) {
      return EMPTY_IMPORT_RECORDS;
    }
    throw error;
  }
}

/** `parseBackup` validates every record. */
function roundTripBackup(records) {
  return parseBackup(Buffer.from(serializeBackup(buildUserData(records), new Date(0))));
}

it.each([
  ...IMPORT_FIXTURE_NAMES.map((name) => [name, mutateBytes(readImportFixture(name))]),
  ['Daylio payload', mutateDaylioPayload()],
  ['Habits.csv', mutateLoopMember('Habits.csv')],
  ['Checkmarks.csv', mutateLoopMember('001 Floss/Checkmarks.csv')],
])('gives restorable records or an ImportError for a mutated %s', (_, mutatedFiles) => {
  fc.assert(
    fc.property(mutatedFiles, (bytes) => {
      const records = planFile(bytes);

      expect(roundTripBackup(records)).toMatchObject(records);
    }),
    { seed: 5, numRuns: 300 },
  );
});
