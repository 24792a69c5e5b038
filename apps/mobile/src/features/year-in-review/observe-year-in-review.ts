import { buildYearInReview, getYearRange, type YearInReview } from '@mood-habit-journal/domain';
import { map, type Observable } from 'rxjs';
import { observeAnalysisInput } from '../../database/analysis-input';
import type { Database } from '../../database/database';

export function observeYearInReview(
  database: Database,
  year: number,
): Observable<YearInReview | null> {
  return observeAnalysisInput(database, getYearRange(year)).pipe(
    map((input) => buildYearInReview(input, year)),
  );
}
