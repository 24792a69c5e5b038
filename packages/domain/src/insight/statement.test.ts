import { describe, expect, it } from 'vitest';
import { parseInsightContent } from './statement';

describe('parseInsightContent', () => {
  it.each([
    '',
    'null',
    '{}',
    '{"statement":{"topic":"a","stats":{"candidate":"best_day","weekday":9,"score":3,"average":3}}}',
  ])('returns null for %j', (statsJson) => {
    expect(parseInsightContent(statsJson)).toBeNull();
  });
});
