import { randomLcg } from 'd3-random';
import { describe, expect, it } from 'vitest';
import { addDays, getWeekday } from '../local-date';
import { analyzeFactors } from './analyze-factors';

const START_DATE = '2026-01-05';

/** `runValues` holds 1, 0 or undefined (unknown) for each score. */
function buildRecords(scores, runValues) {
  return scores.map((score, index) => ({
    date: addDays(START_DATE, index),
    score,
    factors: runValues[index] === undefined ? {} : { run: runValues[index] === 1 },
  }));
}

/** Returns seeded records whose score is 2 or 3 at random, plus `getMoodShift`. */
function generateRecords({ dayCount, getRunRate = () => 0.5, getMoodShift }) {
  const random = randomLcg(1);
  let didRun = false;
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(START_DATE, index);
    const day = { index, weekday: getWeekday(date), didRunYesterday: didRun };
    didRun = random() < getRunRate(day);
    const score = 2 + Math.round(random()) + getMoodShift({ ...day, didRun });
    return { date, score, factors: { run: didRun } };
  });
}

const isWeekend = ({ weekday }) => weekday === 0 || weekday === 6;
const getSameDayShift = ({ didRun }) => Number(didRun);

describe('the mood gap', () => {
  it('comes with the mean and day count of both groups', () => {
    const records = buildRecords([5, 2, 5, 2, 2, 4, 4, 3, 3], [1, 0, 1, 0, 0, 1, 1, 0, 0]);

    expect(analyzeFactors(records)).toEqual([
      {
        factorId: 'run',
        lagDays: 0,
        moodGap: 2.1,
        evidenceLevel: 'early',
        withFactor: { dayCount: 4, meanScore: 4.5 },
        withoutFactor: { dayCount: 5, meanScore: 2.4 },
      },
    ]);
  });

  it.each([
    ['without a score', null, 1],
    ['on which the factor is unknown', 1, undefined],
  ])('excludes a day %s', (_, score, runValue) => {
    const records = buildRecords([4, 4, 4, 3, 3, 3, score], [1, 1, 1, 0, 0, 0, runValue]);

    expect(analyzeFactors(records)).toMatchObject([{ moodGap: 1 }]);
  });

  it.each([
    ['no records', []],
    ['no scores', buildRecords([null, null], [1, 0])],
    ['a group of two days', buildRecords([5, 5, 1, 1, 1, 1], [1, 1, 0, 0, 0, 0])],
  ])('is absent with %s', (_, records) => {
    expect(analyzeFactors(records)).toEqual([]);
  });

  it('is 0 for a constant mood', () => {
    const records = generateRecords({ dayCount: 100, getMoodShift: () => 0 });

    expect(analyzeFactors(records.map((record) => ({ ...record, score: 3 })))).toMatchObject([
      { moodGap: 0, evidenceLevel: 'early' },
    ]);
  });
});

describe('the evidence level', () => {
  it.each([
    [20, 'early'],
    [41, 'likely'],
    [42, 'strong'],
  ])('of a true effect after %i days is %s', (dayCount, evidenceLevel) => {
    const records = generateRecords({ dayCount, getMoodShift: getSameDayShift });

    expect(analyzeFactors(records)).toMatchObject([{ lagDays: 0, evidenceLevel }]);
  });

  it('of a negative effect is strong', () => {
    const records = generateRecords({ dayCount: 365, getMoodShift: ({ didRun }) => -didRun });

    expect(analyzeFactors(records)).toMatchObject([
      { moodGap: expect.closeTo(-1, 0), evidenceLevel: 'strong' },
    ]);
  });

  it('of a next-day effect ranks it before the same-day pattern', () => {
    const getMoodShift = ({ didRunYesterday }) => Number(didRunYesterday);

    expect(analyzeFactors(generateRecords({ dayCount: 120, getMoodShift }))).toMatchObject([
      { lagDays: 1, evidenceLevel: 'strong' },
      { lagDays: 0, evidenceLevel: 'early' },
    ]);
  });

  it.each([
    ['weekends', 80, isWeekend],
    ['Fridays', 365, ({ weekday }) => weekday === 5],
    ['the second half of the diary', 180, ({ index }) => index >= 90],
  ])('stays early if mood and the factor both rise on %s', (_, dayCount, isRaised) => {
    const records = generateRecords({
      dayCount,
      getRunRate: (day) => (isRaised(day) ? 0.8 : 0.2),
      getMoodShift: (day) => Number(isRaised(day)),
    });

    expect(analyzeFactors(records)).toMatchObject([{ evidenceLevel: 'early' }]);
  });

  it('stays early for a factor that the weekday determines', () => {
    const weekendValues = Array(10).fill([0, 0, 0, 0, 0, 1, 1]).flat();
    const scores = weekendValues.map((value) => 3 + 2 * value);

    expect(analyzeFactors(buildRecords(scores, weekendValues))).toMatchObject([
      { moodGap: 2, evidenceLevel: 'early' },
    ]);
  });

  it.each([
    [1, 'likely'],
    [40, 'early'],
  ])('of a weak effect among %i tested factors is %s', (factorCount, expectedLevel) => {
    const getMoodShift = ({ didRun, index }) => Number(didRun && index % 2 === 0);
    const records = generateRecords({ dayCount: 110, getMoodShift }).map((record) => ({
      ...record,
      factors: { ...Array(factorCount).fill(record.factors.run) },
    }));

    expect(analyzeFactors(records)[0].evidenceLevel).toBe(expectedLevel);
  });
});

describe('the dates of the records', () => {
  const records = generateRecords({
    dayCount: 120,
    getMoodShift: ({ didRunYesterday }) => Number(didRunYesterday),
  });

  it('may be in any order', () => {
    expect(analyzeFactors([...records].reverse())).toEqual(analyzeFactors(records));
  });

  it('give no next-day effect across an omitted date', () => {
    const spacedRecords = records.map((record, index) => ({
      ...record,
      date: addDays(START_DATE, 2 * index),
    }));

    expect(analyzeFactors(spacedRecords)).toMatchObject([{ lagDays: 0 }]);
  });
});
