import { describe, expect, it } from 'vitest';
import { buildMoodTag } from '../../testing';
import { isDefaultTagKey, mergeWithDefaultTags, sortTagsByUsage } from './mood-tag';

describe('mergeWithDefaultTags', () => {
  it('replaces a default tag with its stored version', () => {
    const hiddenWorkTag = buildMoodTag({ key: 'work', labelKey: 'work', hidden: true });

    const tags = mergeWithDefaultTags([hiddenWorkTag]);

    expect(tags.filter((tag) => tag.key === 'work')).toEqual([hiddenWorkTag]);
  });

  it('appends custom tags', () => {
    expect(mergeWithDefaultTags([buildMoodTag({ key: 'garden' })]).at(-1)?.key).toBe('garden');
  });
});

describe('sortTagsByUsage', () => {
  it('puts the most used tag first', () => {
    const tags = ['a', 'b', 'c'].map((key) => buildMoodTag({ key }));

    const sortedTags = sortTagsByUsage(tags, [{ tags: ['b', 'c'] }, { tags: ['c'] }]);

    expect(sortedTags.map((tag) => tag.key)).toEqual(['c', 'b', 'a']);
  });
});

describe('isDefaultTagKey', () => {
  it('rejects a property of Object.prototype', () => {
    expect(isDefaultTagKey('constructor')).toBe(false);
  });
});
