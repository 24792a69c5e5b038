import { expect, it } from 'vitest';
import { isRecentInsight } from './recent-insight';

it.each([
  ['first', '2027-01-04', true],
  ['first', '2027-01-05', true],
  ['first', '2027-01-06', false],
  ['weekly', '2027-01-05', true],
  ['weekly', '2027-01-06', false],
  ['coaching', '2027-01-03', false],
  ['coaching', '2027-01-04', true],
  ['coaching', '2027-01-05', false],
] as const)('for a %s insight created on 2027-01-04, on %s returns %s', (kind, today, expected) => {
  const createdAt = new Date('2027-01-04T23:59').getTime();

  expect(isRecentInsight({ kind, createdAt }, today)).toBe(expected);
});
