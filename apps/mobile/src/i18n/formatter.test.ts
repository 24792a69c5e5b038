import { Formatter } from './formatter';

it.each([
  ['en', 2.1, '+2.1'],
  ['de', -0.4, '-0,4'],
  ['en', -0, '0.0'],
])('in %s formats the gap %d as %s', (language, gap, expectedText) => {
  expect(new Formatter(language).formatGap(gap)).toBe(expectedText);
});

it.each([
  ['de', 'Mittwoch, 6. Januar'],
  ['ja', '1月6日水曜日'],
])('formats a date in %s', (language, expectedText) => {
  expect(new Formatter(language).formatDate('2027-01-06', 'weekdayAndDate')).toBe(expectedText);
});

it('formats a time in the convention of the language', () => {
  expect(new Formatter('en').formatTime('21:05')).toMatch(/^9:05\sPM$/);
});
