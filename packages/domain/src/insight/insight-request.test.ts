import { describe, expect, it } from 'vitest';
import { buildInsight } from '../../testing/insight-builders';
import { canRequestText } from './insight-request';

const POLICY = { aiEnabled: true, isPaid: true, today: '2027-01-11' };

describe('canRequestText', () => {
  it.each([
    ['first', { isPaid: false }, true],
    ['first', { aiEnabled: false }, false],
    ['weekly', { today: '2027-03-01' }, true],
    ['weekly', { isPaid: false }, false],
    ['coaching', {}, true],
    ['coaching', { isPaid: false }, false],
    ['coaching', { today: '2027-01-12' }, false],
  ] as const)('for %s with %j returns %s', (kind, overrides, expected) => {
    expect(canRequestText(buildInsight({ kind }), { ...POLICY, ...overrides })).toBe(expected);
  });
});
