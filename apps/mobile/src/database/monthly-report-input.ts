import type { DateRange, MonthlyReportInput } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import { fetchAnalysisInput } from './analysis-input';
import type { Database } from './database';
import { insightTable } from './models/insight-table';
import { fetchRecords } from './read-records';

export async function fetchMonthlyReportInput(
  database: Database,
  range: DateRange,
): Promise<MonthlyReportInput> {
  return {
    ...(await fetchAnalysisInput(database, range)),
    insights: await fetchRecords(database, insightTable, Q.where('period_end', Q.gte(range.start))),
  };
}
