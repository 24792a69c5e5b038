import { expect, it } from 'vitest';
import { parseTimeCell } from './time-cell';

it.each([
  ['21:10', 1270],
  ['9:05', 545],
  ['21:10:00', 1270],
  ['9:05\u202fPM', 1265],
  ['9:05 p. m.', 1265],
  ['午後9:05', 1265],
  ['12:05 am', 5],
  ['12:30 PM', 750],
  ['25:00', null],
  ['', null],
])('parses the time "%s" as minute %s', (cell, expectedMinute) => {
  expect(parseTimeCell(cell)).toBe(expectedMinute);
});
