import { expect, it } from 'vitest';
import { insightRequestSchema } from './request-schema';

const COUNTS = { gap: 2.1, days_done: 4, days_not: 3 };
const FACTOR = { habit: 'Run', ...COUNTS };

function findInvalidField(kind, stats) {
  const { error } = insightRequestSchema.validate({ kind, language: 'en', stats });
  return error?.details[0].path.join('.');
}

it.each([
  ['first', FACTOR],
  ['first', { ...FACTOR, habit: '🏃'.repeat(40) }],
  ['first', { ...FACTOR, candidate: 'factor', factor_type: 'tag', evidence: 'early', gap: -4 }],
  ['first', { ...COUNTS, factor_type: 'sleep' }],
  ['weekly', { ...COUNTS, candidate: 'next_day', factor_type: 'steps', evidence: 'strong' }],
  ['weekly', { candidate: 'mood_change', average: 1, gap: -0.1 }],
  ['weekly', { candidate: 'habit_change', habit: 'Run', days_done: 0, days_before: 7 }],
  ['weekly', { candidate: 'stable_weekday', weekday: 0, average: 5, days_logged: 53 }],
  ['first', { candidate: 'best_day', weekday: 6, score: 2, average: 1.1 }],
  ['first', { candidate: 'summary', average: 3.3, days_logged: 365 }],
  ['coaching', { action: 'linked_habit', habit: 'Run', gap: 0.7, evidence: 'likely' }],
  ['coaching', { action: 'continue_habit', habit: 'Run', days_done: 7, days_scheduled: 7 }],
  ['coaching', { action: 'plan_habit', habit: 'Run', days_done: 1, days_scheduled: 2 }],
  ['coaching', { action: 'start_habit', habit: 'Run' }],
  ['coaching', { action: 'gentle_habit', habit: 'Run' }],
  ['coaching', { action: 'rest' }],
  ['coaching', { action: 'reflect' }],
  ['coaching', { action: 'savor' }],
  ['prompt', { score: 1, tags: [] }],
  ['prompt', { score: 5, tags: ['calm', 'work'] }],
])('accepts kind %s with %j', (kind, stats) => {
  expect(findInvalidField(kind, stats)).toBeUndefined();
});

it.each([
  ['stats.habit', 'first', COUNTS],
  ['stats.habit', 'first', { ...FACTOR, habit: ' ' }],
  ['stats.habit', 'first', { ...FACTOR, habit: 'a'.repeat(41) }],
  ['stats.habit', 'first', { ...FACTOR, factor_type: 'sleep' }],
  ['stats.gap', 'first', { ...FACTOR, gap: 0 }],
  ['stats.gap', 'first', { ...FACTOR, gap: -4.1 }],
  ['stats.gap', 'first', { ...FACTOR, gap: 0.04 }],
  ['stats.gap', 'first', { ...FACTOR, gap: '2.1' }],
  ['stats.days_done', 'first', { ...FACTOR, days_done: 2 }],
  ['stats.days_done', 'first', { ...FACTOR, days_done: 3.5 }],
  ['stats.days_not', 'first', { ...FACTOR, days_not: 366 }],
  ['stats.note', 'first', { ...FACTOR, note: 'text' }],
  ['stats.candidate', 'weekly', { ...FACTOR, candidate: 'trend' }],
  ['stats.evidence', 'weekly', { ...FACTOR, candidate: 'next_day', evidence: 'early' }],
  ['stats.average', 'weekly', { candidate: 'summary', average: 5.1, days_logged: 7 }],
  ['stats.weekday', 'weekly', { candidate: 'best_day', weekday: 7, score: 5, average: 3 }],
  [
    'stats.days_before',
    'weekly',
    { candidate: 'habit_change', habit: 'Run', days_done: 3, days_before: 3 },
  ],
  ['stats.action', 'coaching', FACTOR],
  ['stats.gap', 'coaching', { action: 'linked_habit', habit: 'Run', gap: -1, evidence: 'likely' }],
  [
    'stats.days_done',
    'coaching',
    { action: 'plan_habit', habit: 'Run', days_done: 4, days_scheduled: 3 },
  ],
  ['stats.score', 'prompt', { score: 6, tags: [] }],
  ['stats.tags.0', 'prompt', { score: 3, tags: ['custom tag'] }],
  ['stats.tags.1', 'prompt', { score: 3, tags: ['calm', 'calm'] }],
])('rejects %s in kind %s with %j', (expectedField, kind, stats) => {
  expect(findInvalidField(kind, stats)).toBe(expectedField);
});
