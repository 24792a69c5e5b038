import { describe, expect, it } from 'vitest';
import { buildMoodTag } from '../../testing';
import { sortTagsByUsage } from './tag-usage';

describe('sortTagsByUsage', () => {
  it('puts the most used tag first', () => {
    const tags = ['a', 'b', 'c'].map((key) => buildMoodTag({ key }));

    const sortedTags = sortTagsByUsage(tags, [{ tags: ['b', 'c'] }, { tags: ['c'] }]);

    expect(sortedTags.map((tag) => tag.key)).toEqual(['c', 'b', 'a']);
  });
});
