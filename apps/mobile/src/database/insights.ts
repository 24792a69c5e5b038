import type { Insight, InsightKind, LocalDate } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { insightTable } from './models/insight-table';
import { fetchRecord, fetchRecords, observeTables } from './read-records';
import { type Change, prepareSave, writeChanges } from './write-records';

/** Newest first. */
export async function fetchLatestInsights(
  database: Database,
  kinds: readonly InsightKind[],
  limit: number,
): Promise<Insight[]> {
  // For several kinds in one query, SQLite sorts all their rows instead of following the index.
  const insightLists = await Promise.all(
    kinds.map((kind) =>
      fetchRecords(
        database,
        insightTable,
        Q.where('kind', kind),
        Q.sortBy('created_at', Q.desc),
        Q.take(limit),
      ),
    ),
  );
  return insightLists
    .flat()
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, limit);
}

export function observeLatestInsights(
  database: Database,
  kinds: readonly InsightKind[],
  limit: number,
): Observable<Insight[]> {
  return observeTables(database, [insightTable], () => fetchLatestInsights(database, kinds, limit));
}

export async function fetchInsight(
  database: Database,
  kind: InsightKind,
  periodEnd: LocalDate,
): Promise<Insight | null> {
  const [insight] = await fetchRecords(
    database,
    insightTable,
    Q.where('kind', kind),
    Q.where('period_end', periodEnd),
  );
  return insight ?? null;
}

export function observeInsight(
  database: Database,
  kind: InsightKind,
  periodEnd: LocalDate,
): Observable<Insight | null> {
  return observeTables(database, [insightTable], () => fetchInsight(database, kind, periodEnd));
}

/** Returns the retry queue, newest first. */
export function fetchQueuedInsights(database: Database): Promise<Insight[]> {
  return fetchRecords(
    database,
    insightTable,
    Q.where('status', Q.oneOf(['pending', 'failed'])),
    Q.sortBy('created_at', Q.desc),
  );
}

export function prepareSaveInsight(database: Database, insight: Insight): Change {
  return prepareSave(database, insightTable, insight);
}

/** Returns no change if `insight` has since been deleted, completed or given other statistics. */
export async function prepareUpdateQueuedInsight(
  database: Database,
  insight: Insight,
  changes: Partial<Insight>,
): Promise<Change[]> {
  const storedInsight = await fetchRecord(database, insightTable, insight.id);
  return storedInsight?.statsJson === insight.statsJson && storedInsight.status !== 'ready'
    ? [prepareSaveInsight(database, { ...storedInsight, ...changes })]
    : [];
}

export function updateQueuedInsight(
  database: Database,
  insight: Insight,
  changes: Partial<Insight>,
): Promise<void> {
  return writeChanges(database, () => prepareUpdateQueuedInsight(database, insight, changes));
}
