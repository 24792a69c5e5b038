import {
  type Insight,
  type InsightContent,
  type Language,
  LANGUAGES,
  type Statement,
} from '@mood-habit-journal/domain';
import { composeInsightText, getInsightText } from './insight-text';
import { createLocale } from './locale';

const RUN_STATS = { habit: '{habit}', gap: 2.1, days_done: 4, days_not: 5 };
const RUN_STATEMENT = { topic: 'run', name: 'Run', stats: RUN_STATS };
const SUMMARY_STATS = { candidate: 'summary', average: 3, days_logged: 7 } as const;

const TEMPLATE_CASES: [Statement['stats'], string][] = [
  [
    RUN_STATS,
    'On days you completed “Run”, your mood averaged 2.1 points higher (4 days with, 5 without). That could still be chance, so we’ll keep checking.',
  ],
  [
    {
      candidate: 'next_day',
      factor_type: 'steps',
      gap: -0.5,
      days_done: 20,
      days_not: 30,
      evidence: 'likely',
    },
    'After days with at least 8,000 steps, your mood averaged 0.5 points lower the next day (20 days with, 30 without). That’s probably more than chance.',
  ],
  [
    { factor_type: 'sleep', gap: 1, days_done: 40, days_not: 30, evidence: 'strong' },
    'On days with at least 7 hours of sleep, your mood averaged 1.0 points higher (40 days with, 30 without). That’s very unlikely to be chance.',
  ],
  [
    { candidate: 'mood_change', average: 2.9, gap: -0.6 },
    'Your mood averaged 2.9 that week, 0.6 points lower than in the weeks before.',
  ],
  [
    { candidate: 'habit_change', habit: '{habit}', days_done: 1, days_before: 4 },
    'You completed “Run” on 1 day that week, compared with 4 the week before.',
  ],
  [
    { candidate: 'habit_change', habit: '{habit}', days_done: 0, days_before: 4 },
    'You took a break from “Run” that week, after completing it on 4 days the week before.',
  ],
  [
    { candidate: 'stable_weekday', weekday: 2, average: 3.3, days_logged: 4 },
    'So far, Tuesday has been your most stable day, averaging 3.3 over 4 check-ins.',
  ],
  [
    { candidate: 'best_day', weekday: 0, score: 5, average: 3.3 },
    'Sunday was your best day: a 5, against an average of 3.3.',
  ],
  [SUMMARY_STATS, 'Your mood averaged 3.0 out of 5 over 7 check-ins.'],
  [
    { action: 'linked_habit', habit: '{habit}', gap: 0.8, evidence: 'likely' },
    'Your mood has averaged 0.8 points higher on days you completed “Run”. Pick an easy moment for it today.',
  ],
  [
    { action: 'plan_habit', habit: '{habit}', days_done: 2, days_scheduled: 5 },
    'You checked off “Run” 2 times in the last seven days. Pick an easy moment for it today.',
  ],
  [{ action: 'reflect' }, 'Pause once today, take three slow breaths, and notice how you feel.'],
];

/** `periodEnd` is epoch day 0, which selects the first tip of each list. */
function buildInsight(content: Partial<InsightContent>): Insight {
  return {
    id: 'first',
    kind: 'first',
    periodStart: '1970-01-01',
    periodEnd: '1970-01-01',
    text: 'Stored text',
    language: 'en',
    statsJson: JSON.stringify(content),
    createdAt: 0,
    status: 'ready',
  };
}

function composeText(overrides: Partial<Statement>, language: Language = 'en', aiText?: string) {
  return composeInsightText(
    buildInsight({ statement: { ...RUN_STATEMENT, ...overrides } }),
    createLocale(language),
    aiText,
  );
}

describe('composeInsightText', () => {
  it.each(TEMPLATE_CASES)('formats %j', (stats, expectedText) => {
    expect(composeText({ stats })).toBe(expectedText);
  });

  it.each(LANGUAGES)('leaves no placeholder or key in %s', (language) => {
    const texts = TEMPLATE_CASES.map(([stats]) => composeText({ stats }, language));

    expect(texts.join()).not.toMatch(/[{}]|insightTemplates/);
  });

  it.each([
    ['en', 0.8, '0.8 points higher'],
    ['fr', 1.9, 'plus haute de 1,9 point ('],
    ['fr', -2, 'plus basse de 2,0 points ('],
    ['pt', 0.8, '0,8 ponto mais alto'],
    ['pt', -2.1, '2,1 pontos mais baixo'],
  ] as const)('in %s selects the plural form for the gap %d', (language, gap, expectedText) => {
    expect(composeText({ stats: { ...RUN_STATS, gap } }, language)).toContain(expectedText);
  });

  it.each(['$&', '{habit}', '{{difference}}', '$t(app.save)'])(
    'inserts the name %s verbatim',
    (name) => {
      expect(composeText({ name })).toContain(`“${name}”, your mood averaged 2.1 points higher`);
    },
  );

  it('translates the name of a default tag', () => {
    expect(composeText({ name: undefined, tagLabelKey: 'family' }, 'de', 'Mit {habit}.')).toBe(
      'Mit Familie.',
    );
  });

  it.each([
    [3, 'Your highest score was a 4, on 3 days.'],
    [7, 'It was the same every time.'],
  ])('appends a top score shared by %i of 7 days', (dayCount, expectedSentence) => {
    expect(
      composeText({ stats: SUMMARY_STATS, topScore: { score: 4, dayCount } }, 'en', 'AI text.'),
    ).toBe(`AI text. ${expectedSentence}`);
  });

  it('appends a caution to the negative gap of a habit', () => {
    expect(
      composeText({ stats: { ...RUN_STATS, factor_type: 'habit', gap: -1 } }, 'en', 'AI text.'),
    ).toBe('AI text. It doesn’t mean the habit is the cause.');
  });

  it('keeps the introduction before the AI text', () => {
    const insight = buildInsight({
      introduction: { topic: 'summary', stats: SUMMARY_STATS },
      statement: RUN_STATEMENT,
    });

    expect(composeInsightText(insight, createLocale('en'), '“{habit}” stands out.')).toBe(
      'Your mood averaged 3.0 out of 5 over 7 check-ins.\n\n“Run” stands out.',
    );
  });
});

describe('getInsightText', () => {
  const insight = buildInsight({ statement: RUN_STATEMENT });

  it('returns the stored text in its own language', () => {
    expect(getInsightText(insight, createLocale('en'))).toBe('Stored text');
  });

  it('returns the template in another language', () => {
    expect(getInsightText(insight, createLocale('de'))).toContain(
      'mit der Gewohnheit „Run“ war deine Stimmung im Schnitt 2,1 Punkte höher',
    );
  });

  it('returns the stored text if statsJson is invalid', () => {
    expect(getInsightText(buildInsight({}), createLocale('de'))).toBe('Stored text');
  });
});
