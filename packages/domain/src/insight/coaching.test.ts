import { describe, expect, it } from 'vitest';
import { buildHabit, buildUserData } from '../../testing';
import {
  buildTenWeeks,
  getContent,
  getStats,
  parseHabitLogs,
  parseMoodEntries,
} from '../../testing/insight-builders';
import { draftCoaching } from './coaching';

const PERIOD_START = '2027-01-04';
const MONDAY = '2027-01-11';

function buildWeek(scores: string, marks: string, habits = [buildHabit()]) {
  return buildUserData({
    habits,
    moodEntries: parseMoodEntries(PERIOD_START, scores),
    habitLogs: parseHabitLogs(PERIOD_START, marks),
  });
}

describe('draftCoaching', () => {
  it('covers the seven days before today', () => {
    expect(draftCoaching(buildUserData(), MONDAY, [])).toMatchObject({
      periodStart: '2027-01-04',
      periodEnd: '2027-01-10',
    });
  });

  it.each([
    ['3333333', 'xxxxx--', { action: 'continue_habit', days_done: 5, days_scheduled: 7 }],
    ['3333333', 'xxxx---', { action: 'plan_habit', days_done: 4, days_scheduled: 7 }],
    ['3333333', '-------', { action: 'start_habit' }],
    ['2212322', 'xxxxx--', { action: 'gentle_habit' }],
  ])('for scores %s and a habit done %s suggests %j', (scores, marks, expectedStats) => {
    expect(getStats(draftCoaching(buildWeek(scores, marks), MONDAY, []))).toEqual({
      habit: '{habit}',
      ...expectedStats,
    });
  });

  it.each([
    ['2212322', 'rest'],
    ['3333333', 'reflect'],
    ['4454434', 'savor'],
    ['111----', 'reflect'],
  ])('for scores %s and no habit suggests %s', (scores, action) => {
    expect(getStats(draftCoaching(buildWeek(scores, '', []), MONDAY, []))).toEqual({ action });
  });

  it.each([
    ['not due today', buildWeek('3333333', '', [buildHabit({ weekdays: [2] })])],
    ['archived', buildWeek('3333333', '', [buildHabit({ archived: true })])],
    ['already done today', buildWeek('3333333', '-------x')],
  ])('omits a habit that is %s', (_, input) => {
    expect(getStats(draftCoaching(input, MONDAY, []))).toEqual({ action: 'reflect' });
  });

  it('cites a strong link to mood', () => {
    const input = buildUserData({ habits: [buildHabit()], ...buildTenWeeks('5535325333') });

    expect(getStats(draftCoaching(input, MONDAY, []))).toEqual({
      action: 'linked_habit',
      habit: '{habit}',
      gap: 2.2,
      evidence: 'strong',
    });
  });

  it.each([
    ['plan_habit', buildWeek('22222222', '-xxx---')],
    ['reflect', buildWeek('22222222', '', [])],
  ])('suggests %s instead of mentioning low days twice in a row', (action, input) => {
    const history = [draftCoaching(input, MONDAY, [])];

    expect(getStats(draftCoaching(input, '2027-01-12', history))).toMatchObject({ action });
  });

  it('cites no early link', () => {
    expect(getStats(draftCoaching(buildWeek('5544223', 'xxxx---'), MONDAY, []))).toMatchObject({
      action: 'plan_habit',
    });
  });

  it('still encourages a habit with a strong negative gap', () => {
    const input = buildUserData({ habits: [buildHabit()], ...buildTenWeeks('2242452444') });

    expect(getStats(draftCoaching(input, MONDAY, []))).toMatchObject({ action: 'plan_habit' });
  });

  it('picks the habit that was suggested least recently', () => {
    const input = buildWeek('3333333', '', [
      buildHabit(),
      buildHabit({ id: 'read', name: 'Read', sort: 1 }),
    ]);
    const monday = draftCoaching(input, MONDAY, []);
    const tuesday = draftCoaching(input, '2027-01-12', [monday]);
    const wednesday = draftCoaching(input, '2027-01-13', [tuesday, monday]);

    const names = [monday, tuesday, wednesday].map((draft) => getContent(draft)?.statement.name);

    expect(names).toEqual(['Run', 'Read', 'Run']);
  });
});
