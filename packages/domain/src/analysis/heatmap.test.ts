import { describe, expect, it } from 'vitest';
import { buildMoodEntries } from '../../testing';
import { buildHeatmapCells, getHeatmapRange, listCalendarMonths } from './heatmap';

describe('getHeatmapRange', () => {
  it('covers the 28 days that end on today', () => {
    expect(getHeatmapRange('2027-01-06')).toEqual({ start: '2026-12-10', end: '2027-01-06' });
  });
});

describe('buildHeatmapCells', () => {
  it('gives an unlogged day a null score', () => {
    const entries = buildMoodEntries('2027-01-04', [1, null, 4]);

    expect(buildHeatmapCells(entries, { start: '2027-01-05', end: '2027-01-06' })).toEqual([
      { date: '2027-01-05', score: null },
      { date: '2027-01-06', score: 4 },
    ]);
  });
});

it('lists the calendar months from today back to the earliest date', () => {
  expect(listCalendarMonths('2026-11-30', '2027-01-06')).toEqual([
    { start: '2027-01-01', end: '2027-01-06' },
    { start: '2026-12-01', end: '2026-12-31' },
    { start: '2026-11-01', end: '2026-11-30' },
  ]);
});

it('lists the current calendar month if the earliest date is after today', () => {
  expect(listCalendarMonths('2030-01-01', '2027-01-06')).toEqual([
    { start: '2027-01-01', end: '2027-01-06' },
  ]);
});
