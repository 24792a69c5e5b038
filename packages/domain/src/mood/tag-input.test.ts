import * as v from 'valibot';
import { expect, it } from 'vitest';
import { createTagInputSchema } from './tag-input';

function getErrorCode(label, currentLabel = '') {
  const schema = createTagInputSchema(currentLabel, ['Work']);
  return v.safeParse(schema, { label, kind: 'context', hidden: false }).issues?.[0].message;
}

it.each([
  ['  ', 'labelRequired'],
  ['x'.repeat(41), 'labelTooLong'],
  [' WORK ', 'labelDuplicate'],
])('rejects "%s" with %s', (label, expectedCode) => {
  expect(getErrorCode(label)).toBe(expectedCode);
});

it('counts an emoji as one character', () => {
  expect(getErrorCode('🌱'.repeat(40))).toBeUndefined();
});

it('accepts an unchanged label that duplicates another', () => {
  expect(getErrorCode('Work', 'Work')).toBeUndefined();
});
