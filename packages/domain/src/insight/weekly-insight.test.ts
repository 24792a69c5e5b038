import { describe, expect, it } from 'vitest';
import { buildHabit, buildUserData } from '../../testing';
import {
  buildInsight,
  buildTenWeeks,
  getContent,
  getStats,
  parseHabitLogs,
  parseMoodEntries,
} from '../../testing/insight-builders';
import { draftWeeklyInsight, getLastCompleteWeek } from './weekly-insight';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };
const PREVIOUS_MONDAY = '2026-12-28';

function buildTwoWeeks(scores: string, marks = '', habit = buildHabit()) {
  return buildUserData({
    habits: [habit],
    moodEntries: parseMoodEntries(PREVIOUS_MONDAY, scores),
    habitLogs: parseHabitLogs(PREVIOUS_MONDAY, marks),
  });
}

function buildHistory(topics: string[]) {
  const stats = { candidate: 'summary', average: 3, days_logged: 7 };
  return topics.map((topic) =>
    buildInsight({ statsJson: JSON.stringify({ statement: { topic, stats } }) }),
  );
}

describe('getLastCompleteWeek', () => {
  it.each(['2027-01-11', '2027-01-17'])('returns the previous Monday to Sunday on %s', (today) => {
    expect(getLastCompleteWeek(today)).toEqual(WEEK);
  });
});

describe('draftWeeklyInsight', () => {
  const strongPatternInput = buildUserData({
    habits: [buildHabit()],
    ...buildTenWeeks('5535325333'),
  });

  it('returns null for a week with three logged days', () => {
    expect(draftWeeklyInsight(buildTwoWeeks('3333333444----'), WEEK, [])).toBeNull();
  });

  it.each([
    ['33333334444---', { average: 4, gap: 1 }],
    ['33333332223322', { average: 2.3, gap: -0.7 }],
  ])('states the change in mood for the scores %s', (scores, expectedStats) => {
    expect(getStats(draftWeeklyInsight(buildTwoWeeks(scores), WEEK, []))).toEqual({
      candidate: 'mood_change',
      ...expectedStats,
    });
  });

  it('ignores the days after the week', () => {
    expect(getStats(draftWeeklyInsight(buildTwoWeeks('33333333333333555'), WEEK, []))).toEqual({
      candidate: 'summary',
      average: 3,
      days_logged: 7,
    });
  });

  it('states the change in a habit', () => {
    const input = buildTwoWeeks('33333333333333', 'xx-----xxxxx--');

    expect(getStats(draftWeeklyInsight(input, WEEK, []))).toEqual({
      candidate: 'habit_change',
      habit: '{habit}',
      days_done: 5,
      days_before: 2,
    });
  });

  it.each([
    [
      'the habit started in the previous week',
      buildTwoWeeks('33333333333333', '------xxxxxx--', buildHabit({ startDate: '2027-01-03' })),
    ],
    ['the previous week is unlogged', buildTwoWeeks('-------3333333', '-------xxxxx--')],
  ])('states no habit change if %s', (_, input) => {
    expect(getStats(draftWeeklyInsight(input, WEEK, []))).toMatchObject({ candidate: 'summary' });
  });

  it("does not repeat last week's statement while there is another", () => {
    const draft = draftWeeklyInsight(
      buildTwoWeeks('33333334445444'),
      WEEK,
      buildHistory(['mood_increase']),
    );

    expect(getStats(draft)).toMatchObject({ candidate: 'best_day' });
  });

  it("repeats last week's statement if there is no other", () => {
    const draft = draftWeeklyInsight(
      buildTwoWeeks('33333333333333'),
      WEEK,
      buildHistory(['summary']),
    );

    expect(getStats(draft)).toMatchObject({ candidate: 'summary' });
  });

  it('omits an early pattern with fewer than five days in a group', () => {
    const input = buildTwoWeeks('-------5544223', '-------xxxx---');

    expect(getStats(draftWeeklyInsight(input, WEEK, []))).toMatchObject({ candidate: 'summary' });
  });

  it('introduces a new pattern with a statement about the week', () => {
    expect(getContent(draftWeeklyInsight(strongPatternInput, WEEK, []))).toMatchObject({
      introduction: { stats: { average: 3.4 } },
      statement: { stats: { candidate: 'factor', evidence: 'strong', gap: 2.2 } },
    });
  });

  it('does not repeat a pattern from two weeks ago', () => {
    const history = buildHistory(['best_day', 'factor:strong:habit:run']);

    expect(getStats(draftWeeklyInsight(strongPatternInput, WEEK, history))).not.toMatchObject({
      candidate: 'factor',
    });
  });

  it('states a pattern again when its evidence level rises', () => {
    const history = buildHistory(['best_day', 'factor:likely:habit:run']);

    expect(getStats(draftWeeklyInsight(strongPatternInput, WEEK, history))).toMatchObject({
      candidate: 'factor',
      evidence: 'strong',
    });
  });

  it('states the most stable weekday once each has three scores', () => {
    const input = buildUserData({
      moodEntries: parseMoodEntries('2026-12-21', '232444243422242324442'),
    });

    expect(getStats(draftWeeklyInsight(input, WEEK, []))).toEqual({
      candidate: 'stable_weekday',
      weekday: 2,
      average: 3,
      days_logged: 3,
    });
  });
});
