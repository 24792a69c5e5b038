import {
  getRetryDelayMs,
  hasExpectedPlaceholder,
  type InsightRequest,
  recordFailure,
  type RetryState,
} from '@mood-habit-journal/domain';
import type { Database } from '../../database/database';
import {
  type DeviceValue,
  fetchDeviceValue,
  prepareSaveDeviceValue,
  saveDeviceValue,
} from '../../database/device-values';
import { writeChanges } from '../../database/write-records';
import type { InsightResult } from '../../services/insight-client';
import { collectRequestJobs, type RequestJob } from './request-jobs';
import type { SyncContext } from './sync-context';

const INSTALL_ID: DeviceValue<string | null> = { key: 'installId', defaultValue: null };
const RETRY_STATE: DeviceValue<RetryState | null> = { key: 'insightRetry', defaultValue: null };

/**
 * Sends the requests that are due, one at a time. Returns the delay in milliseconds until the next
 * one is due, or null if there is none or the phone is offline.
 * It reads the context and the queue again after each response, since both may have changed.
 */
export async function processRequestQueue(getContext: () => SyncContext): Promise<number | null> {
  // First, so that an opt-out or a deletion during this call applies to the jobs.
  const isOnline = await getContext().services.networkMonitor.isOnline();
  const context = getContext();
  const { database, services } = context;
  const jobs = await collectRequestJobs(context);
  const retryState = await fetchDeviceValue(database, RETRY_STATE);
  const job = selectNextJob(jobs, retryState);
  if (!job) {
    return null;
  }
  const retryDelayMs = getRetryDelayMs(retryState, job.status, services.clock.getNow());

  if (isOnline && retryDelayMs === 0) {
    const result = await sendRequest(context, job.request);
    if (job.request.language === getContext().locale.language) {
      await saveResult(context, job, result);
    }
  } else if (job.status === 'pending') {
    await writeChanges(database, () => job.prepareResult(null));
  } else {
    return isOnline ? retryDelayMs : null;
  }
  return processRequestQueue(getContext);
}

/** Returns whether the server's last `Retry-After` forbids any request at `now`. */
export async function isRetryAfterActive(database: Database, now: Date): Promise<boolean> {
  return getRetryDelayMs(await fetchDeviceValue(database, RETRY_STATE), 'pending', now) > 0;
}

/** Failed jobs are retried in rotation, so one that always fails does not block the others. */
function selectNextJob(jobs: RequestJob[], retryState: RetryState | null): RequestJob | undefined {
  return (
    jobs.find(({ status }) => status === 'pending') ??
    jobs[(retryState?.failureCount ?? 0) % jobs.length]
  );
}

async function sendRequest(context: SyncContext, request: InsightRequest): Promise<InsightResult> {
  const installId = await getOrCreateInstallId(context);
  const result = await context.services.insightClient.requestText(request, installId);
  return result.status === 'ready' && !hasExpectedPlaceholder(request, result.text)
    ? { status: 'failed' }
    : result;
}

async function getOrCreateInstallId({ database, services }: SyncContext): Promise<string> {
  const storedId = await fetchDeviceValue(database, INSTALL_ID);
  if (storedId) {
    return storedId;
  }
  const installId = services.idGenerator.generateId();
  await saveDeviceValue(database, INSTALL_ID, installId);
  return installId;
}

function saveResult(
  { database, services }: SyncContext,
  job: RequestJob,
  result: InsightResult,
): Promise<void> {
  return writeChanges(database, async () => {
    const changes = await job.prepareResult(result.status === 'ready' ? result.text : null);
    if (changes.length === 0) {
      return [];
    }
    const storedState = await fetchDeviceValue(database, RETRY_STATE);
    const retryState =
      result.status === 'failed'
        ? recordFailure(storedState, services.clock.getNow(), result.retryAfterMs)
        : null;
    return [...changes, prepareSaveDeviceValue(database, RETRY_STATE, retryState)];
  });
}
