import {
  buildInsightRequest,
  buildPromptStats,
  canRequestText,
  type DailyPrompt,
  type Insight,
  type InsightRequest,
  type InsightStatus,
  type MoodEntry,
  parseInsightContent,
  type Statement,
  toLocalDate,
} from '@mood-habit-journal/domain';
import { DAILY_PROMPT } from '../../database/daily-prompt';
import { fetchDeviceValue, prepareSaveDeviceValue } from '../../database/device-values';
import {
  fetchQueuedInsights,
  prepareUpdateQueuedInsight,
  updateQueuedInsight,
} from '../../database/insights';
import { fetchMoodEntry } from '../../database/mood-entries';
import { fetchSettings } from '../../database/settings';
import type { Change } from '../../database/write-records';
import { composeInsightText } from '../../i18n/insight-text';
import type { SyncContext } from './sync-context';

export interface RequestJob {
  status: InsightStatus;
  request: InsightRequest;
  /** `aiText` is null for a failure. Returns no change if the job's record no longer exists. */
  prepareResult: (aiText: string | null) => Promise<Change[]>;
}

/** Returns the requests to make. An insight that may not be requested leaves the queue. */
export async function collectRequestJobs(context: SyncContext): Promise<RequestJob[]> {
  const { database, services, isPaid } = context;
  const today = toLocalDate(services.clock.getNow());
  const { aiEnabled, onboardingDone } = await fetchSettings(database);
  // An import during onboarding adds records before the user has decided on the AI switch.
  if (!onboardingDone) {
    return [];
  }
  const jobs: RequestJob[] = [];
  for (const insight of await fetchQueuedInsights(database)) {
    const content = parseInsightContent(insight.statsJson);
    if (content && canRequestText(insight, { aiEnabled, isPaid, today })) {
      jobs.push(createInsightJob(context, insight, content.statement));
    } else {
      await updateQueuedInsight(database, insight, { status: 'ready' });
    }
  }

  const entry = await fetchMoodEntry(database, today);
  const prompt = await fetchDeviceValue(database, DAILY_PROMPT);
  const promptStatus = prompt?.date === today ? prompt.status : 'pending';
  if (aiEnabled && entry && promptStatus !== 'ready') {
    jobs.push(createPromptJob(context, entry, promptStatus));
  }
  return jobs;
}

function createInsightJob(
  { database, locale }: SyncContext,
  insight: Insight,
  statement: Statement,
): RequestJob {
  const { language } = locale;
  return {
    status: insight.status,
    request: buildInsightRequest(insight, statement, language),
    prepareResult(aiText) {
      const changes: Partial<Insight> =
        aiText === null
          ? { status: 'failed' }
          : { status: 'ready', language, text: composeInsightText(insight, locale, aiText) };
      return prepareUpdateQueuedInsight(database, insight, changes);
    },
  };
}

function createPromptJob(
  { database, locale }: SyncContext,
  entry: MoodEntry,
  status: InsightStatus,
): RequestJob {
  const { language } = locale;
  const { date, score } = entry;
  return {
    status,
    request: { kind: 'prompt', language, stats: buildPromptStats(entry) },
    async prepareResult(text) {
      const storedEntry = await fetchMoodEntry(database, date);
      const prompt: DailyPrompt =
        text === null
          ? { date, status: 'failed' }
          : { date, status: 'ready', text, language, score };
      return storedEntry?.noteTime === entry.noteTime
        ? [prepareSaveDeviceValue(database, DAILY_PROMPT, prompt)]
        : [];
    },
  };
}
