import type { Habit } from '../habit';
import { analyzeFactors, type FactorPattern } from './analyze-factors';
import type { AnalysisInput, DailyRecord } from './daily-record';
import { compareEvidence } from './evidence-level';
import { type Factor, findFactor, getHabitFactorId } from './factor';
import { MIN_GROUP_DAY_COUNT } from './mood-gap';

export interface FactorSummary {
  factorId: string;
  factor: Factor;
  sameDay: FactorPattern;
  nextDay: FactorPattern | null;
  /** Whichever of `sameDay` and `nextDay` has more evidence; `sameDay` on a tie. */
  primaryPattern: FactorPattern;
}

/** An active habit that has no mood gap yet, with the logged days that each group still needs. */
export interface UnqualifiedHabit {
  habit: Habit;
  missingWithDayCount: number;
  missingWithoutDayCount: number;
}

/** Returns one summary per factor that has a mood gap, in the order of their primary patterns. */
export function summarizeFactors(input: AnalysisInput, records: DailyRecord[]): FactorSummary[] {
  const patterns = analyzeFactors(records);
  return patterns
    .filter(({ lagDays }) => lagDays === 0)
    .flatMap((sameDay) => {
      const { factorId } = sameDay;
      const factor = findFactor(input, factorId);
      const nextDay =
        patterns.find((pattern) => pattern.factorId === factorId && pattern.lagDays === 1) ?? null;
      const primaryPattern = nextDay && compareEvidence(nextDay, sameDay) < 0 ? nextDay : sameDay;
      return factor ? [{ factorId, factor, sameDay, nextDay, primaryPattern }] : [];
    })
    .sort((a, b) => patterns.indexOf(a.primaryPattern) - patterns.indexOf(b.primaryPattern));
}

export function listUnqualifiedHabits(habits: Habit[], records: DailyRecord[]): UnqualifiedHabit[] {
  const loggedRecords = records.filter(({ score }) => score !== null);
  const countMissingDays = (habit: Habit, isDone: boolean): number => {
    const factorId = getHabitFactorId(habit.id);
    const dayCount = loggedRecords.filter(({ factors }) => factors[factorId] === isDone).length;
    return Math.max(0, MIN_GROUP_DAY_COUNT - dayCount);
  };
  return habits
    .filter(({ archived }) => !archived)
    .map((habit) => ({
      habit,
      missingWithDayCount: countMissingDays(habit, true),
      missingWithoutDayCount: countMissingDays(habit, false),
    }))
    .filter((counts) => counts.missingWithDayCount + counts.missingWithoutDayCount > 0);
}
