import { expect, it } from 'vitest';
import { getJournalPreview } from './journal-preview';

it('returns the first non-blank line', () => {
  expect(getJournalPreview(' \r\n First\r\nSecond')).toBe('First');
});

it('returns the first line that matches the search text', () => {
  expect(getJournalPreview('First\nAt the Café\nThird', 'cafe')).toBe('At the Café');
});
