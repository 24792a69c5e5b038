import { expect, it } from 'vitest';
import { selectTopic } from './select-topic';

it.each([
  ['early_pattern', 'first', {}],
  ['likely_pattern', 'first', { candidate: 'factor', evidence: 'likely' }],
  ['strong_pattern', 'weekly', { candidate: 'next_day', evidence: 'strong' }],
  ['best_day', 'weekly', { candidate: 'best_day' }],
  ['plan_habit', 'coaching', { action: 'plan_habit' }],
  ['low_prompt', 'prompt', { score: 2, tags: [] }],
  ['neutral_prompt', 'prompt', { score: 3, tags: ['calm'] }],
  ['tasks_prompt', 'prompt', { score: 3, tags: ['calm', 'study'] }],
  ['tension_prompt', 'prompt', { score: 2, tags: ['work', 'stressed'] }],
  ['high_prompt', 'prompt', { score: 5, tags: ['stressed'] }],
  ['low_prompt', 'prompt', { score: 1, tags: ['hobby'] }],
])('selects %s for kind %s with %j', (expectedTopic, kind, stats) => {
  expect(selectTopic({ kind, language: 'en', stats })).toBe(expectedTopic);
});
