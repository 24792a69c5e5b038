import { describe, expect, it } from 'vitest';
import { buildHabit, buildMoodTag } from '../../testing';
import { findFactor } from './factor';

const records = { habits: [buildHabit({ id: 'sleep' })], moodTags: [buildMoodTag()] };

describe('findFactor', () => {
  it.each([
    ['sleep', { type: 'sleep' }],
    ['steps', { type: 'steps' }],
    ['habit:sleep', { type: 'habit', habit: { id: 'sleep' } }],
    ['tag:garden', { type: 'tag', tag: { customLabel: 'Garden' } }],
    ['tag:work', { type: 'tag', tag: { labelKey: 'work' } }],
  ])('resolves %s', (factorId, expectedFactor) => {
    expect(findFactor(records, factorId)).toMatchObject(expectedFactor);
  });

  it('returns null for a deleted habit', () => {
    expect(findFactor(records, 'habit:run')).toBeNull();
  });
});
