import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import {
  catchError,
  concatMap,
  debounceTime,
  defer,
  EMPTY,
  merge,
  type OperatorFunction,
  Subject,
  switchMap,
  timer,
} from 'rxjs';
import { observeInsightTriggers } from '../../database/insight-triggers';
import { useDatabase, useIsPaid, useServices, useToday } from '../../hooks/app-contexts';
import { useForegroundListener } from '../../hooks/use-foreground-listener';
import { useLocale } from '../../i18n/language-provider';
import { generateFirstInsight, generatePaidInsights } from './generate-insights';
import { processRequestQueue } from './process-request-queue';
import type { SyncContext } from './sync-context';

/** Lets the first screen render before the day's analysis starts. */
const PAID_INSIGHTS_DELAY_MS = 500;

/** Generates the insights that are due, and requests their wording and the day's prompt. */
export function InsightSync(): ReactNode {
  const database = useDatabase();
  const services = useServices();
  const locale = useLocale();
  const isPaid = useIsPaid();
  const today = useToday();
  const getContext = useEffectEvent((): SyncContext => ({ database, services, locale, isPaid }));
  const [retryTriggers] = useState(() => new Subject<void>());

  useEffect(() => {
    const subscription = observeInsightTriggers(database, 'firstInsight')
      .pipe(runSerially(() => generateFirstInsight(getContext())))
      .subscribe();
    return () => subscription.unsubscribe();
  }, [database, today]);

  useEffect(() => {
    const subscription = (isPaid ? observeInsightTriggers(database, 'paidInsights') : EMPTY)
      .pipe(
        debounceTime(PAID_INSIGHTS_DELAY_MS),
        runSerially(() => generatePaidInsights(getContext())),
      )
      .subscribe();
    return () => subscription.unsubscribe();
  }, [database, isPaid, today]);

  useEffect(() => {
    const subscription = merge(observeInsightTriggers(database, 'requestQueue'), retryTriggers)
      .pipe(
        runSerially(() => processRequestQueue(() => getContext())),
        switchMap((retryDelayMs) => (retryDelayMs === null ? EMPTY : timer(retryDelayMs))),
      )
      .subscribe(() => retryTriggers.next());
    return () => subscription.unsubscribe();
  }, [database, retryTriggers]);

  useEffect(
    () => services.networkMonitor.subscribe(() => retryTriggers.next()),
    [services, retryTriggers],
  );
  useForegroundListener(() => retryTriggers.next());

  return null;
}

/** Runs `task` once per trigger, never concurrently. After a failed write, the next trigger repeats it. */
function runSerially<Result>(task: () => Promise<Result>): OperatorFunction<unknown, Result> {
  return concatMap(() => defer(task).pipe(catchError(() => EMPTY)));
}
