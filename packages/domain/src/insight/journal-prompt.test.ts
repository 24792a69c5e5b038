import { describe, expect, it } from 'vitest';
import { buildMoodEntry } from '../../testing';
import { buildPromptStats, getAiPromptText } from './journal-prompt';

describe('buildPromptStats', () => {
  it('omits custom tags', () => {
    expect(buildPromptStats(buildMoodEntry({ score: 4, tags: ['garden', 'calm'] }))).toEqual({
      score: 4,
      tags: ['calm'],
    });
  });
});

describe('getAiPromptText', () => {
  const prompt = {
    date: '2027-01-06',
    status: 'ready',
    text: 'Why?',
    language: 'en',
    score: 5,
  } as const;

  it.each([
    ['2027-01-06', 5, 'en', 'Why?'],
    ['2027-01-06', 4, 'en', 'Why?'],
    ['2027-01-06', 3, 'en', null],
    ['2027-01-07', 5, 'en', null],
    ['2027-01-06', 5, 'ja', null],
  ] as const)('on %s at score %i in %s returns %s', (date, score, language, expectedText) => {
    expect(getAiPromptText(prompt, buildMoodEntry({ date, score }), language)).toBe(expectedText);
  });
});
