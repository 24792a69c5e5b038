import { describe, expect, it } from 'vitest';
import { buildHabit, buildMoodTag, buildUserData } from '../../testing';
import {
  buildInsight,
  buildTenWeeks,
  getContent,
  getStats,
  parseHabitLogs,
  parseMoodEntries,
} from '../../testing/insight-builders';
import { listDates } from '../local-date';
import { draftFirstInsight, getFirstInsightPeriod, isFirstInsightFinal } from './first-insight';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };

function buildRunWeek(scores: string, marks: string, habit = buildHabit()) {
  return buildUserData({
    habits: [habit],
    moodEntries: parseMoodEntries(WEEK.start, scores),
    habitLogs: parseHabitLogs(WEEK.start, marks),
  });
}

function buildTaggedWeek(tagKey: string) {
  const taggedEntries = parseMoodEntries(WEEK.start, '555').map((entry) => ({
    ...entry,
    tags: [tagKey],
  }));
  return buildUserData({
    moodTags: [buildMoodTag()],
    moodEntries: [...taggedEntries, ...parseMoodEntries(WEEK.start, '---3333')],
  });
}

describe('draftFirstInsight', () => {
  it('states the gap of a qualifying habit', () => {
    expect(getStats(draftFirstInsight(buildRunWeek('5544223', 'xxxx---'), WEEK))).toEqual({
      candidate: 'factor',
      factor_type: 'habit',
      habit: '{habit}',
      gap: 2.2,
      days_done: 4,
      days_not: 3,
      evidence: 'early',
    });
  });

  it('ranks a larger negative gap above a smaller positive one', () => {
    const input = buildUserData({
      habits: [buildHabit(), buildHabit({ id: 'news', name: 'News' })],
      moodEntries: parseMoodEntries(WEEK.start, '5544223'),
      habitLogs: [
        ...parseHabitLogs(WEEK.start, 'xx--x--'),
        ...parseHabitLogs(WEEK.start, '----xxx', 'news'),
      ],
    });

    expect(getContent(draftFirstInsight(input, WEEK))?.statement).toMatchObject({
      name: 'News',
      stats: { gap: -2.2 },
    });
  });

  it.each([
    ['has only two missed days', buildRunWeek('3353333', 'xxxxx--')],
    ['is archived', buildRunWeek('3353333', 'xxxx---', { ...buildHabit(), archived: true })],
  ])('describes the best day if the habit %s', (_, input) => {
    expect(getStats(draftFirstInsight(input, WEEK))).toEqual({
      candidate: 'best_day',
      weekday: 3,
      score: 5,
      average: 3.3,
    });
  });

  it('omits a gap of 0', () => {
    expect(getStats(draftFirstInsight(buildRunWeek('3333333', 'xxxx---'), WEEK))).toEqual({
      candidate: 'summary',
      average: 3,
      days_logged: 7,
    });
  });

  it('counts the days that share the highest score', () => {
    const draft = draftFirstInsight(buildRunWeek('3443432', ''), WEEK);

    expect(getContent(draft)?.statement.topScore).toEqual({ score: 4, dayCount: 3 });
  });

  it('names no best day whose weekday occurs twice in the period', () => {
    const draft = draftFirstInsight(buildRunWeek('533-3333', ''), { ...WEEK, end: '2027-01-11' });

    expect(getStats(draft)).toMatchObject({ candidate: 'summary' });
  });

  it.each([
    ['friends', { tagLabelKey: 'friends' }],
    ['garden', { name: 'Garden' }],
  ])('keeps the name of the tag %s outside the stats', (tagKey, expectedName) => {
    const draft = draftFirstInsight(buildTaggedWeek(tagKey), WEEK);

    expect(getContent(draft)?.statement).toMatchObject({
      ...expectedName,
      stats: { factor_type: 'tag', habit: '{habit}' },
    });
  });

  it('states a next-day pattern of an imported diary', () => {
    const input = buildUserData({ habits: [buildHabit()], ...buildTenWeeks('3553532533') });

    const draft = draftFirstInsight(input, { ...WEEK, start: '2026-11-02' });

    expect(getStats(draft)).toMatchObject({ candidate: 'next_day', evidence: 'strong', gap: 2.2 });
  });
});

describe('getFirstInsightPeriod', () => {
  const sixDates = listDates({ start: '2027-01-05', end: '2027-01-10' }).reverse();

  it.each([
    ['is null before the seventh logged day', [], null],
    [
      'starts on the first logged day',
      ['2027-01-01', '2026-12-01'],
      { ...WEEK, start: '2026-12-01' },
    ],
    [
      'omits days before the analysis range',
      ['2027-01-01', '2024-03-01'],
      { ...WEEK, start: '2027-01-01' },
    ],
    [
      'extends to the seventh logged day',
      ['2024-03-02', '2024-03-01'],
      { ...WEEK, start: '2024-03-02' },
    ],
  ])('%s', (_, earlierDates, expectedPeriod) => {
    expect(getFirstInsightPeriod([...sixDates, ...earlierDates])).toEqual(expectedPeriod);
  });
});

describe('isFirstInsightFinal', () => {
  it.each([
    ['2027-01-10', false],
    ['2027-01-11', true],
  ])('on %s returns %s for an insight created on 2027-01-10', (today, expected) => {
    expect(isFirstInsightFinal(buildInsight(), today)).toBe(expected);
  });
});
