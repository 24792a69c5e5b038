import {
  type CoachingStats,
  type FactorStats,
  type Language,
  type LocalDate,
  MINUTES_PER_HOUR,
  type PatternStats,
  SLEEP_MINUTES_THRESHOLD,
  STEP_COUNT_THRESHOLD,
} from '@mood-habit-journal/domain';
import type { Locale } from './locale';
import { selectDailyText } from './select-daily-text';

const LANGUAGES_WITHOUT_SPACES: Language[] = ['ja', 'zh'];

/** Returns the local equivalent of the server's text for `stats`. `date` selects a coaching variant. */
export function formatInsightTemplate(
  stats: PatternStats | CoachingStats,
  date: LocalDate,
  locale: Locale,
): string {
  return 'action' in stats ? formatCoaching(stats, date, locale) : formatPattern(stats, locale);
}

export function joinSentences(sentences: (string | undefined)[], { language }: Locale): string {
  return sentences.filter(Boolean).join(LANGUAGES_WITHOUT_SPACES.includes(language) ? '' : ' ');
}

function formatPattern(stats: PatternStats, locale: Locale): string {
  const { t, formatter } = locale;
  switch (stats.candidate) {
    case 'mood_change':
      return t('insightTemplates.moodChange', {
        average: formatter.formatNumber(stats.average, 'decimal'),
        difference: formatDifference(stats.gap, locale),
      });
    case 'habit_change':
      return t('insightTemplates.habitChange', {
        name: stats.habit,
        count: stats.days_done,
        previousCount: stats.days_before,
      });
    case 'stable_weekday':
      return t('insightTemplates.stableWeekday', {
        weekday: formatter.formatWeekday(stats.weekday),
        average: formatter.formatNumber(stats.average, 'decimal'),
        dayCount: stats.days_logged,
      });
    case 'best_day':
      return t('insightTemplates.bestDay', {
        weekday: formatter.formatWeekday(stats.weekday),
        score: stats.score,
        average: formatter.formatNumber(stats.average, 'decimal'),
      });
    case 'summary':
      return t('insightTemplates.summary', {
        average: formatter.formatNumber(stats.average, 'decimal'),
        dayCount: stats.days_logged,
      });
    default:
      return formatFactor(stats, locale);
  }
}

function formatFactor(stats: FactorStats, locale: Locale): string {
  const { t, formatter } = locale;
  const { candidate = 'factor', factor_type: factorType = 'habit', evidence = 'early' } = stats;
  const comparison = t(`insightTemplates.${candidate}`, {
    condition: t(`insightTemplates.condition.${factorType}`, {
      name: stats.habit,
      hours: SLEEP_MINUTES_THRESHOLD / MINUTES_PER_HOUR,
      steps: formatter.formatNumber(STEP_COUNT_THRESHOLD),
    }),
    difference: formatDifference(stats.gap, locale),
    withCount: stats.days_done,
    withoutCount: stats.days_not,
  });
  return joinSentences([comparison, t(`insightTemplates.evidence.${evidence}`)], locale);
}

function formatCoaching(stats: CoachingStats, date: LocalDate, locale: Locale): string {
  const { t } = locale;
  if (!('habit' in stats)) {
    return selectDailyText(
      t(`insightTemplates.tips.${stats.action}`, { returnObjects: true }),
      date,
    );
  }
  const observations = t(`insightTemplates.coaching.${stats.action}`, {
    returnObjects: true,
    name: stats.habit,
    ...('gap' in stats && { difference: formatDifference(stats.gap, locale) }),
    ...('days_done' in stats && {
      doneCount: stats.days_done,
      scheduledCount: stats.days_scheduled,
    }),
  });
  const tip = selectDailyText(t('insightTemplates.tips.habit', { returnObjects: true }), date);
  return joinSentences([selectDailyText(observations, date), tip], locale);
}

function formatDifference(gap: number, { t, formatter }: Locale): string {
  const magnitude = Math.abs(gap);
  return t(gap > 0 ? 'insightTemplates.higher' : 'insightTemplates.lower', {
    count: magnitude,
    gap: formatter.formatNumber(magnitude, 'decimal'),
  });
}
