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
  const prompt = { date: '2027-01-06', status: 'ready', text: 'Why?', language: 'en' } as const;

  it.each([
    ['2027-01-06', 'en', 'Why?'],
    ['2027-01-07', 'en', null],
    ['2027-01-06', 'ja', null],
  ] as const)('on %s in %s returns %s', (date, language, expectedText) => {
    expect(getAiPromptText(prompt, date, language)).toBe(expectedText);
  });
});
