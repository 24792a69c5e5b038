import {
  buildMoodOverview,
  type DateRange,
  getAnalysisRange,
  type LocalDate,
  type MoodOverview,
} from '@mood-habit-journal/domain';
import { map, type Observable, switchMap } from 'rxjs';
import { observeAnalysisInput } from '../../database/analysis-input';
import type { Database } from '../../database/database';
import { observeLatestLoggedDates } from '../../database/mood-entries';

export function observeMoodOverview(
  database: Database,
  range: DateRange,
): Observable<MoodOverview> {
  return observeAnalysisInput(database, range).pipe(
    map((input) => buildMoodOverview(input, range)),
  );
}

/** Covers the analysis range that ends on the latest logged day, or on `today` in an empty diary. */
export function observeLatestMoodOverview(
  database: Database,
  today: LocalDate,
): Observable<MoodOverview> {
  return observeLatestLoggedDates(database, today, 1).pipe(
    switchMap(([endDate = today]) => observeMoodOverview(database, getAnalysisRange(endDate))),
  );
}
