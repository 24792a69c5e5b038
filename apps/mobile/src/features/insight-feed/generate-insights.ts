import {
  ANALYSIS_DAY_COUNT,
  COACHING_HISTORY_LENGTH,
  draftCoaching,
  draftFirstInsight,
  draftWeeklyInsight,
  FIRST_INSIGHT_DAY_COUNT,
  getCoachingPeriod,
  getFirstInsightPeriod,
  getLastCompleteWeek,
  getRankingInputRange,
  type InsightDraft,
  isFirstInsightFinal,
  type LocalDate,
  MIN_PERIOD_DAY_COUNT,
  toLocalDate,
  WEEKLY_HISTORY_LENGTH,
} from '@mood-habit-journal/domain';
import { fetchAnalysisInput } from '../../database/analysis-input';
import type { Database } from '../../database/database';
import { fetchInsight, fetchLatestInsights, prepareSaveInsight } from '../../database/insights';
import { fetchLatestLoggedDates, fetchMoodEntries } from '../../database/mood-entries';
import { fetchSettings } from '../../database/settings';
import { writeChanges } from '../../database/write-records';
import { composeInsightText } from '../../i18n/insight-text';
import type { SyncContext } from './sync-context';

/** Returns null, before any analysis, if no insight is due. */
type DraftLoader = (database: Database, today: LocalDate) => Promise<InsightDraft | null>;

export function generateFirstInsight(context: SyncContext): Promise<void> {
  return saveDraft(context, loadFirstDraft);
}

export async function generatePaidInsights(context: SyncContext): Promise<void> {
  await saveDraft(context, loadWeeklyDraft);
  await saveDraft(context, loadCoachingDraft);
}

/** Reads and writes under one lock, so that no restore, deletion or second run comes between. */
function saveDraft(
  { database, services, locale }: SyncContext,
  loadDraft: DraftLoader,
): Promise<void> {
  return writeChanges(database, async () => {
    const now = services.clock.getNow();
    const { onboardingDone, aiEnabled } = await fetchSettings(database);
    const draft = onboardingDone && (await loadDraft(database, toLocalDate(now)));
    if (!draft) {
      return [];
    }
    return [
      prepareSaveInsight(database, {
        ...draft,
        text: composeInsightText(draft, locale),
        language: locale.language,
        createdAt: now.getTime(),
        status: aiEnabled ? 'pending' : 'ready',
      }),
    ];
  });
}

async function loadFirstDraft(database: Database, today: LocalDate): Promise<InsightDraft | null> {
  const [storedInsight] = await fetchLatestInsights(database, ['first'], 1);
  if (storedInsight && isFirstInsightFinal(storedInsight, today)) {
    return null;
  }
  const period = getFirstInsightPeriod(
    await fetchLatestLoggedDates(database, today, ANALYSIS_DAY_COUNT),
    // An existing insight also follows the removal of a check-in.
    storedInsight ? MIN_PERIOD_DAY_COUNT : FIRST_INSIGHT_DAY_COUNT,
  );
  if (!period) {
    return null;
  }
  const draft = draftFirstInsight(
    await fetchAnalysisInput(database, getRankingInputRange(period)),
    period,
  );
  if (!draft || draft.statsJson === storedInsight?.statsJson) {
    return null;
  }
  return { ...draft, id: storedInsight?.id ?? draft.id };
}

async function loadWeeklyDraft(database: Database, today: LocalDate): Promise<InsightDraft | null> {
  const week = getLastCompleteWeek(today);
  if (
    (await fetchInsight(database, 'weekly', week.end)) ||
    (await fetchMoodEntries(database, week)).length < MIN_PERIOD_DAY_COUNT
  ) {
    return null;
  }
  const input = await fetchAnalysisInput(database, getRankingInputRange(week));
  const history = await fetchLatestInsights(database, ['first', 'weekly'], WEEKLY_HISTORY_LENGTH);
  return draftWeeklyInsight(input, week, history);
}

async function loadCoachingDraft(
  database: Database,
  today: LocalDate,
): Promise<InsightDraft | null> {
  const period = getCoachingPeriod(today);
  if (await fetchInsight(database, 'coaching', period.end)) {
    return null;
  }
  const input = await fetchAnalysisInput(database, { ...getRankingInputRange(period), end: today });
  const history = await fetchLatestInsights(database, ['coaching'], COACHING_HISTORY_LENGTH);
  return draftCoaching(input, today, history);
}
