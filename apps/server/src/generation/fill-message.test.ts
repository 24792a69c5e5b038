import { expect, it } from 'vitest';
import { fillMessage } from './fill-message';

const FACTOR = { habit: 'Yoga', gap: -0.8, days_done: 12, days_not: 15 };

it.each([
  [
    'en',
    'on average 0.8 points lower on the 12 days with the habit “Yoga” than on the 15 days without',
  ],
  ['ko', '‘Yoga’ 습관을 실천한 날(총 12일)에 그렇지 않은 날(총 15일)보다 평균 0.8점 낮게'],
  [
    'ja',
    '習慣「Yoga」を実行した日（12日間）のほうが、それ以外の日（15日間）より平均で0.8ポイント低く',
  ],
  ['zh', '在完成“Yoga”习惯的12天里，比其余15天平均低0.8分'],
  [
    'de',
    'an den 12 Tagen mit der Gewohnheit „Yoga“ im Schnitt 0,8 Punkte niedriger als an den 15 Tagen ohne',
  ],
  [
    'es',
    'en promedio 0,8 puntos más bajo en los 12 días con el hábito «Yoga» que en los otros 15 días',
  ],
  [
    'fr',
    'en moyenne plus basse de 0,8 point les 12 jours avec l’habitude «\u00a0Yoga\u00a0» que les 15 jours sans',
  ],
  ['pt', 'em média 0,8 ponto mais baixo nos 12 dias com o hábito “Yoga” do que nos outros 15 dias'],
])('fills a negative gap with its unit and direction in %s', (language, expectedText) => {
  expect(fillMessage('{comparison}', { kind: 'first', language, stats: FACTOR })).toBe(
    expectedText,
  );
});

it.each([
  {
    stats: { ...FACTOR, factor_type: 'tag', gap: 1 },
    text: 'on average 1.0 points higher on the 12 days with the tag “Yoga” than on the 15 days without',
  },
  {
    stats: { factor_type: 'sleep', gap: 0.5, days_done: 3, days_not: 4 },
    text: 'on average 0.5 points higher on the 3 days with at least 7 hours of sleep than on the 4 days without',
  },
  {
    stats: { candidate: 'next_day', factor_type: 'steps', gap: 0.5, days_done: 30, days_not: 40 },
    text: 'on average 0.5 points higher on the 30 days after a day with at least 8,000 steps than on the 40 days after a day without',
  },
  {
    stats: { candidate: 'mood_change', average: 4, gap: 0.6 },
    text: 'on average 0.6 points higher that week (4.0 out of 5) than in the weeks before',
  },
  {
    stats: { candidate: 'habit_change', habit: 'Yoga', days_done: 5, days_before: 1 },
    message: '{habit} on {days}',
    text: 'the habit “Yoga” on 5 days that week, compared with 1 day the week before',
  },
  {
    stats: { candidate: 'stable_weekday', weekday: 0, average: 3.4, days_logged: 5 },
    message: '{weekday}',
    text: 'Sundays (an average of 3.4 over 5 days)',
  },
  {
    stats: { candidate: 'best_day', weekday: 6, score: 4, average: 2.9 },
    message: '{weekday}',
    text: 'Saturday (4 out of 5, against an average of 2.9)',
  },
  {
    stats: { candidate: 'summary', average: 3, days_logged: 7 },
    message: '{average}',
    text: '3.0 out of 5 over 7 days',
  },
  {
    kind: 'coaching',
    stats: { action: 'linked_habit', habit: 'Yoga', gap: 0.7, evidence: 'likely' },
    text: 'on average 0.7 points higher on days with the habit “Yoga”',
  },
  {
    kind: 'coaching',
    stats: { action: 'continue_habit', habit: 'Yoga', days_done: 5, days_scheduled: 6 },
    message: '{habit} on {days}',
    text: 'the habit “Yoga” on 5 of the 6 days it was due in the past week',
  },
])('fills "$text"', ({ kind = 'weekly', stats, message = '{comparison}', text }) => {
  expect(fillMessage(message, { kind, language: 'en', stats })).toBe(text);
});

it('applies typography to the message but not to the name', () => {
  const request = {
    kind: 'coaching',
    language: 'fr',
    stats: { action: 'start_habit', habit: "L'eau ?" },
  };

  expect(fillMessage("Et {habit} aujourd'hui ?", request)).toBe(
    "Et l’habitude «\u00a0L'eau ?\u00a0» aujourd’hui\u00a0?",
  );
});

it.each(['$&', '{gap}', '{habit}', '<b>'])('keeps the name %s as text', (habit) => {
  const request = { kind: 'first', language: 'en', stats: { ...FACTOR, habit } };

  expect(fillMessage('{comparison}', request)).toContain(`“${habit}”`);
});
