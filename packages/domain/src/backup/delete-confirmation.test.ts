import { describe, expect, it } from 'vitest';
import { isDeleteConfirmation } from './delete-confirmation';

describe('isDeleteConfirmation', () => {
  it.each([
    ['DELETE', true],
    ['DELETE ', true],
    ['ＤＥＬＥＴＥ', true],
    ['delete', false],
    ['DELET', false],
    ['LÖSCHEN', false],
    ['', false],
  ])('for %j returns %s', (text, expected) => {
    expect(isDeleteConfirmation(text)).toBe(expected);
  });
});
