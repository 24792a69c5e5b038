import {
  type CoachingStats,
  type FactorStats,
  type InsightRequest,
  MINUTES_PER_HOUR,
  type PatternStats,
  SLEEP_MINUTES_THRESHOLD,
  STEP_COUNT_THRESHOLD,
} from '@mood-habit-journal/domain';
import { LOCALES } from '../locales';
import type { Phrases } from '../locales/locale';
import { fillPlaceholders } from './placeholders';
import { getQuantityFormatter, type QuantityFormatter } from './quantity-formatter';

type PlaceholderValues = Record<string, string>;

/** Replaces the placeholders of the model's `message` with the name and numbers of `request`. */
export function fillMessage(message: string, { kind, language, stats }: InsightRequest): string {
  const { phrases } = LOCALES[language];
  const formatter = getQuantityFormatter(language);
  // The grammar has only the plain apostrophe and space, which models write more reliably.
  const text = message.replaceAll("'", '’').replaceAll(' ?', '\u00a0?');
  switch (kind) {
    case 'first':
    case 'weekly':
      return fillPlaceholders(text, formatPatternValues(stats, phrases, formatter));
    case 'coaching':
      return fillPlaceholders(text, formatCoachingValues(stats, phrases, formatter));
    case 'prompt':
      return text;
  }
}

function formatPatternValues(
  stats: PatternStats,
  phrases: Phrases,
  { formatDays, formatDecimal, formatGap, formatInteger, formatWeekday }: QuantityFormatter,
): PlaceholderValues {
  switch (stats.candidate) {
    case undefined:
    case 'factor':
    case 'next_day':
      return {
        comparison: fillPlaceholders(selectFactorComparison(stats, phrases), {
          factor: fillPlaceholders(phrases.factors[stats.factor_type ?? 'habit'], {
            name: stats.habit,
            hours: formatInteger(SLEEP_MINUTES_THRESHOLD / MINUTES_PER_HOUR),
            steps: formatInteger(STEP_COUNT_THRESHOLD),
          }),
          gap: formatGap(stats.gap),
          daysWith: formatDays(stats.days_done),
          daysWithout: formatDays(stats.days_not),
        }),
      };
    case 'mood_change':
      return {
        comparison: fillPlaceholders(phrases.weekComparison, {
          gap: formatGap(stats.gap),
          average: formatDecimal(stats.average),
        }),
      };
    case 'habit_change':
      return {
        habit: formatHabit(stats.habit, phrases),
        days: fillPlaceholders(phrases.habitChange, {
          days: formatDays(stats.days_done),
          daysBefore: formatDays(stats.days_before),
        }),
      };
    case 'stable_weekday':
      return {
        weekday: fillPlaceholders(phrases.stableWeekday, {
          weekday: formatWeekday(stats.weekday),
          average: formatDecimal(stats.average),
          days: formatDays(stats.days_logged),
        }),
      };
    case 'best_day':
      return {
        weekday: fillPlaceholders(phrases.bestDay, {
          weekday: formatWeekday(stats.weekday),
          score: stats.score,
          average: formatDecimal(stats.average),
        }),
      };
    case 'summary':
      return {
        average: fillPlaceholders(phrases.average, {
          average: formatDecimal(stats.average),
          days: formatDays(stats.days_logged),
        }),
      };
  }
}

function formatHabit(name: string, phrases: Phrases): string {
  return fillPlaceholders(phrases.habit, { name });
}

function selectFactorComparison({ candidate }: FactorStats, phrases: Phrases): string {
  return candidate === 'next_day' ? phrases.nextDayComparison : phrases.sameDayComparison;
}

function formatCoachingValues(
  stats: CoachingStats,
  phrases: Phrases,
  { formatDays, formatGap }: QuantityFormatter,
): PlaceholderValues {
  switch (stats.action) {
    case 'linked_habit':
      return {
        comparison: fillPlaceholders(phrases.habitComparison, {
          factor: fillPlaceholders(phrases.factors.habit, { name: stats.habit }),
          gap: formatGap(stats.gap),
        }),
      };
    case 'continue_habit':
    case 'plan_habit':
      return {
        habit: formatHabit(stats.habit, phrases),
        days: fillPlaceholders(phrases.habitProgress, {
          doneCount: stats.days_done,
          days: formatDays(stats.days_scheduled),
        }),
      };
    case 'start_habit':
    case 'gentle_habit':
      return { habit: formatHabit(stats.habit, phrases) };
    case 'rest':
    case 'reflect':
    case 'savor':
      return {};
  }
}
