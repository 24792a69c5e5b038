import { expect, it } from 'vitest';
import { hasWrongNumber } from './plain-prompting';

it.each([
  [false, 'Your mood was 0.8 lower on 12 of 27 days.'],
  [false, 'Deine Stimmung war 0,8 Punkte niedriger.'],
  [true, 'Your mood was 0.8 lower on 13 days.'],
  [true, 'Your mood was lower on 12 days.'],
])('returns %s for "%s"', (expected, text) => {
  const stats = { habit: 'Yoga', gap: -0.8, days_done: 12, days_not: 15 };

  expect(hasWrongNumber(text, stats)).toBe(expected);
});
