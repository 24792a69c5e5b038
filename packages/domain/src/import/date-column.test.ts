import { describe, expect, it } from 'vitest';
import { parseDateColumn } from './date-column';

describe('parseDateColumn', () => {
  it.each([
    '2025-06-14 00:00:00',
    '2025-06-14T00:00:00Z',
    '2025/6/14',
    '2025. 6. 14.',
    '2025年6月14日',
    '20250614',
    '6/14/2025',
    '6/14/25',
    '14/06/2025',
    '14.06.25',
    '14-Jun-25',
    'Saturday, June 14, 2025',
    '14 de junho de 2025',
    '45822',
  ])('reads "%s" as 2025-06-14', (cell) => {
    expect(parseDateColumn([cell])).toEqual(['2025-06-14']);
  });

  it.each([
    [
      ['03/04/2025', '13/04/2025'],
      ['2025-04-03', '2025-04-13'],
    ],
    [
      ['03/04/2025', '03/13/2025'],
      ['2025-03-04', '2025-03-13'],
    ],
    [['03.04.2025'], ['2025-04-03']],
    [['04/04/2025'], ['2025-04-04']],
  ])('finds the one order that fits %j', (cells, expectedDates) => {
    expect(parseDateColumn(cells)).toEqual(expectedDates);
  });

  it.each([
    [['04/04/2025', '03/04/2025'], '03/04/2025'],
    [['13/04/2025', '04/14/2025'], '13/04/2025'],
    [['25-06-14'], '25-06-14'],
  ])('rejects %j as ambiguous', (cells, value) => {
    expect(() => parseDateColumn(cells)).toThrow(
      expect.objectContaining({ code: 'ambiguousDateOrder', value }),
    );
  });

  it.each(['', 'Total', '2025-13-01', '0001-01-01'])('returns null for the cell "%s"', (cell) => {
    expect(parseDateColumn(['2025-06-14', cell])).toEqual(['2025-06-14', null]);
  });

  it('rejects a column without any date', () => {
    expect(() => parseDateColumn(['########'])).toThrow(
      expect.objectContaining({ code: 'unreadableDates', value: '########' }),
    );
  });
});
