import { describe, expect, it } from 'vitest';
import { parseMoodEntries } from '../../testing/insight-builders';
import { shouldShowSupportCard } from './support-card';

const RANGE_START = '2027-01-17';
const TODAY = '2027-01-20';

describe('shouldShowSupportCard', () => {
  it.each([
    ['3111', true],
    ['111-', true],
    ['1112', true],
    ['3311', false],
    ['1211', false],
    ['1-11', false],
  ])('for the scores %s up to today returns %s', (scores, expected) => {
    expect(shouldShowSupportCard(parseMoodEntries(RANGE_START, scores), null, TODAY)).toBe(
      expected,
    );
  });

  it.each([
    [{ shownOn: TODAY, isDismissed: false }, true],
    [{ shownOn: TODAY, isDismissed: true }, false],
    [{ shownOn: '2027-01-07', isDismissed: false }, false],
    [{ shownOn: '2027-01-06', isDismissed: true }, true],
  ])('with the state %j returns %s', (state, expected) => {
    expect(shouldShowSupportCard(parseMoodEntries(RANGE_START, '1111'), state, TODAY)).toBe(
      expected,
    );
  });
});
