import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { userDataArbitrary } from '../../testing/user-data-arbitrary';
import { parseBackup } from './parse-backup';
import { serializeBackup } from './serialize-backup';

const NOW = new Date('2027-01-06T21:00:00.000Z');

describe('serializeBackup', () => {
  it('writes the same JSON values as the version 1 fixture', () => {
    const fixtureBytes = readFileSync(new URL('fixtures/backup-v1.json', import.meta.url));

    const text = serializeBackup(parseBackup(fixtureBytes), NOW);

    expect(JSON.parse(text)).toEqual(JSON.parse(fixtureBytes.toString()));
  });

  it.each([0, 2])('round-trips any user data at indentWidth %i', (indentWidth) => {
    fc.assert(
      fc.property(userDataArbitrary, (userData) => {
        const text = serializeBackup(userData, NOW, indentWidth);

        expect(parseBackup(Buffer.from(text))).toEqual(userData);
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});
