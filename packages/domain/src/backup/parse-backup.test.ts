import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { BackupError } from './backup-error';
import { assertBackupSize, parseBackup } from './parse-backup';

const FIXTURE_BYTES = readFileSync(new URL('fixtures/backup-v1.json', import.meta.url));
const FIXTURE_TEXT = FIXTURE_BYTES.toString();
const FIXTURE = JSON.parse(FIXTURE_TEXT);
const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 };

/** Returns the failure of a `BackupError`, or null for a result. Rethrows any other error. */
function getFailure(content) {
  try {
    parseBackup(Buffer.from(content));
    return null;
  } catch (error) {
    if (error instanceof BackupError) {
      return error.failure;
    }
    throw error;
  }
}

/** Returns the fixture's text with `value` at the dot-separated `path`. */
function replaceValue(path, value) {
  const document = structuredClone(FIXTURE);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], document)[keys.at(-1)] = value;
  return JSON.stringify(document);
}

function listPaths(value) {
  const entries = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  return entries.flatMap(([key, child]) => [
    key,
    ...listPaths(child).map((path) => `${key}.${path}`),
  ]);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

describe('parseBackup', () => {
  it('reads the records of the version 1 fixture', () => {
    expect(parseBackup(FIXTURE_BYTES)).toMatchObject({
      settings: { theme: 'dark', reminderTimes: ['08:30', '21:00'], aiEnabled: false },
      moodEntries: [
        { date: '2027-01-04', score: 2, noteTime: Date.UTC(2027, 0, 4, 20) },
        { tags: ['calm', 'garden'], updatedAt: Date.UTC(2027, 0, 6, 7, 15, 30, 250) },
      ],
      moodTags: [{ customLabel: '정원 🌱' }, { labelKey: 'work', hidden: true }],
      habits: [
        { name: 'Read', archived: true, startDate: '2026-11-30' },
        { name: 'Run', scheduleHistory: [{ start: '2027-01-01', weekdays: [1, 2] }] },
      ],
      habitLogs: [{ habitId: 'read' }, { skipped: true }, { done: true }],
      journalEntries: [{ body: 'Planted tulips.\n"좋은 하루" 🌷 :-} \\o/' }],
      insights: [{ kind: 'first', periodEnd: '2027-01-05', status: 'ready' }],
      challenges: [{ key: 'journal_days', startedOn: '2027-01-04', targetDays: 5 }],
      healthDays: [{ steps: null, sleepMinutes: 395 }, { steps: 9120 }],
    });
  });

  it.each([
    ['a BOM', `\uFEFF${FIXTURE_TEXT}`],
    ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
    ['reversed key order', JSON.stringify(FIXTURE, reverseKeys)],
    ['escaped non-ASCII characters', FIXTURE_TEXT.replace('정원', '\\uc815\\uc6d0')],
    ['an added entitlement', replaceValue('entitlement', { tier: 'pro' })],
    ['an added install id', replaceValue('settings.install_id', 'other-phone')],
  ])('returns the same data for a file with %s', (_change, text) => {
    expect(parseBackup(strToU8(text))).toEqual(parseBackup(FIXTURE_BYTES));
  });

  it.each([
    ['plain text', 'notJson', 'Dear diary'],
    ['a JPEG image', 'notJson', [0xff, 0xd8, 0xff, 0xe0]],
    ['JSON with a missing comma', 'notJson', FIXTURE_TEXT.replace('1,', '1')],
    ['a Latin-1 backup', 'notUtf8', Buffer.from(replaceValue('habits.0.name', 'Café'), 'latin1')],
    ['an empty file', 'truncated', ''],
    ['a Daylio CSV', 'otherApp', 'full_date,date,weekday,time,mood,activities,note\n'],
    ['a Loop archive', 'otherApp', zipSync({ 'Habits.csv': strToU8('Position,Name\n') })],
    ['a Pixy export', 'otherApp', '{"items":[],"settings":{}}'],
    ['unrelated JSON', 'notBackup', '{"name":"package"}'],
    ['JSON null', 'notBackup', 'null'],
    ['schema_version 0', 'notBackup', replaceValue('schema_version', 0)],
  ])('rejects %s as %s', (_description, code, content) => {
    expect(getFailure(content)).toEqual({ code });
  });

  it('rejects every proper prefix of a backup as truncated', () => {
    const prefixes = Array.from({ length: FIXTURE_BYTES.lastIndexOf('}') + 1 }, (_, length) =>
      FIXTURE_BYTES.subarray(0, length),
    );

    const codes = new Set(prefixes.map((prefix) => getFailure(prefix)?.code));

    expect([...codes]).toEqual(['truncated']);
  });

  it('rejects a newer schema_version before it validates any table', () => {
    expect(getFailure('{"schema_version":2}')).toEqual({ code: 'newerVersion', schemaVersion: 2 });
  });

  it.each([
    ['journal_entries', undefined],
    ['habits', {}],
    ['settings', { ...FIXTURE.settings, reminder_times: ['25:00'] }],
  ])('rejects a missing or malformed %s table', (table, value) => {
    expect(getFailure(replaceValue(table, value))).toEqual({ code: 'invalidTable', table });
  });

  it.each([
    ['mood_entries', 2, 'score', 6],
    ['mood_entries', 1, 'date', '2027-02-30'],
    ['mood_tags', 2, 'label_key', 'unknown'],
    ['habits', 2, 'weekdays.0', 7],
    ['habits', 2, 'schedule_history.0.weekdays', [1, 1]],
    ['habits', 1, 'schedule_history.0', undefined],
    ['habit_logs', 3, 'done', 'yes'],
    ['journal_entries', 1, 'body', undefined],
    ['insights', 1, 'created_at', 'yesterday'],
    ['challenges', 1, 'target_days', 0],
    ['health_days', 2, 'steps', -1],
  ])('names %s, row %i, column %s for the value %j', (table, rowNumber, column, value) => {
    const text = replaceValue(`${table}.${rowNumber - 1}.${column}`, value);

    expect(getFailure(text)).toEqual({ code: 'invalidRecord', table, rowNumber, column });
  });

  it.each([
    ['mood_entries', 3, '2027-01-04'],
    ['journal_entries', 2, '2027-01-05'],
    ['health_days', 3, '2027-01-04'],
    ['habit_logs', 4, '2027-01-04'],
  ])('rejects a duplicate date in %s', (table, rowNumber, date) => {
    const text = replaceValue(table, [...FIXTURE[table], FIXTURE[table][0]]);

    expect(getFailure(text)).toEqual({ code: 'duplicateDate', table, rowNumber, date });
  });

  it.each([
    ['habits', 3],
    ['mood_tags', 3],
    ['insights', 2],
    ['challenges', 2],
  ])('rejects a duplicate id in %s', (table, rowNumber) => {
    const text = replaceValue(table, [...FIXTURE[table], FIXTURE[table][0]]);

    expect(getFailure(text)).toEqual({ code: 'duplicateId', table, rowNumber });
  });

  it('rejects a log whose habit is not in the file', () => {
    const text = replaceValue('habit_logs.1.habit_id', 'swim');

    expect(getFailure(text)).toEqual({ code: 'orphanLog', table: 'habit_logs', rowNumber: 2 });
  });

  it('throws only BackupError if bytes are replaced at random', () => {
    const mutatedBytes = fc
      .tuple(fc.nat(FIXTURE_BYTES.length), fc.nat(8), fc.uint8Array({ maxLength: 2 }))
      .map(([index, deleteCount, insertedBytes]) =>
        Buffer.concat([
          FIXTURE_BYTES.subarray(0, index),
          insertedBytes,
          FIXTURE_BYTES.subarray(index + deleteCount),
        ]),
      );

    fc.assert(
      fc.property(mutatedBytes, (bytes) => {
        expect(() => getFailure(bytes)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('throws only BackupError if a JSON value is replaced at random', () => {
    fc.assert(
      fc.property(fc.constantFrom(...listPaths(FIXTURE)), fc.jsonValue(), (path, value) => {
        expect(() => getFailure(replaceValue(path, value))).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('assertBackupSize', () => {
  it('accepts 100 MB', () => {
    expect(() => assertBackupSize(100_000_000)).not.toThrow();
  });

  it('rejects one byte over 100 MB', () => {
    expect(() => assertBackupSize(100_000_001)).toThrow('tooLarge');
  });
});
