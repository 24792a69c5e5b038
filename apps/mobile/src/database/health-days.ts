import type { DateRange, HealthDay } from '@mood-habit-journal/domain';
import type { Database } from './database';
import { healthDayTable } from './models/health-day-table';
import { fetchRecords, whereDateInRange } from './read-records';

export function fetchHealthDays(database: Database, range: DateRange): Promise<HealthDay[]> {
  return fetchRecords(database, healthDayTable, whereDateInRange(range));
}
