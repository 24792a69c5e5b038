import { describe, expect, it } from 'vitest';
import { getEvidenceLevel } from './evidence-level';

describe('getEvidenceLevel', () => {
  it.each`
    pValue    | withCount | withoutCount | moodGap | coefficient | expected
    ${0.0025} | ${10}     | ${32}        | ${0.2}  | ${1}        | ${'strong'}
    ${0.0025} | ${32}     | ${10}        | ${-0.2} | ${-1}       | ${'strong'}
    ${0.0026} | ${10}     | ${32}        | ${0.2}  | ${1}        | ${'likely'}
    ${0.0025} | ${10}     | ${31}        | ${0.2}  | ${1}        | ${'likely'}
    ${0.0025} | ${9}      | ${33}        | ${0.2}  | ${1}        | ${'likely'}
    ${0.025}  | ${5}      | ${16}        | ${0.2}  | ${1}        | ${'likely'}
    ${0.026}  | ${5}      | ${16}        | ${0.2}  | ${1}        | ${'early'}
    ${0}      | ${5}      | ${15}        | ${0.2}  | ${1}        | ${'early'}
    ${0}      | ${40}     | ${4}         | ${0.2}  | ${1}        | ${'early'}
    ${0}      | ${40}     | ${40}        | ${0.1}  | ${1}        | ${'early'}
    ${0}      | ${40}     | ${40}        | ${1}    | ${-1}       | ${'early'}
  `(
    'is $expected for p $pValue, groups of $withCount and $withoutCount, gap $moodGap, coefficient $coefficient',
    ({ pValue, withCount, withoutCount, moodGap, coefficient, expected }) => {
      const comparison = {
        withFactor: { dayCount: withCount, meanScore: 3 + moodGap },
        withoutFactor: { dayCount: withoutCount, meanScore: 3 },
        moodGap,
      };

      expect(getEvidenceLevel(comparison, coefficient, pValue)).toBe(expected);
    },
  );
});
