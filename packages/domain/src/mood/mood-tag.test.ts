import { describe, expect, it } from 'vitest';
import { buildMoodTag } from '../../testing';
import { isDefaultTagKey, mergeWithDefaultTags } from './mood-tag';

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

describe('isDefaultTagKey', () => {
  it('rejects a property of Object.prototype', () => {
    expect(isDefaultTagKey('constructor')).toBe(false);
  });
});
