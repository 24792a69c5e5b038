import type { DateRange, Habit, HabitLog, LocalDate } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { fetchRecord, fetchRecords, observeTables } from './read-records';
import { type Change, prepareSave, writeChanges } from './write-records';

/** In no particular order. */
export function fetchHabitLogs(database: Database, { start, end }: DateRange): Promise<HabitLog[]> {
  return fetchLogsWhere(database, 'date between ? and ?', [start, end]);
}

export function fetchLogsOfHabit(
  database: Database,
  habitId: string,
  { start, end }: DateRange,
): Promise<HabitLog[]> {
  return fetchLogsWhere(database, 'habit_id = ? and date between ? and ?', [habitId, start, end]);
}

export function observeHabitLogs(database: Database, range: DateRange): Observable<HabitLog[]> {
  return observeTables(database, [habitLogTable], () => fetchHabitLogs(database, range));
}

/** Saves `log`, and keeps the habit's `startDate` consistent with it. */
export function saveHabitLog(database: Database, log: HabitLog): Promise<void> {
  return writeChanges(database, async () => {
    const habit = await fetchRecord(database, habitTable, log.habitId);
    if (!habit) {
      throw new Error(`No habit has the id ${log.habitId}`);
    }
    const habitChanges = await prepareStartDateUpdate(database, habit, log);
    return [prepareSave(database, habitLogTable, log), ...habitChanges];
  });
}

/** Groups the logs that differ only in their date: transferring a row costs more than finding it. */
async function fetchLogsWhere(
  database: Database,
  conditionSql: string,
  parameters: string[],
): Promise<HabitLog[]> {
  const sql = `
    select habit_id, done, skipped, group_concat(date) as dates from ${habitLogTable.name}
    where ${conditionSql} group by habit_id, done, skipped`;
  const query = database.get(habitLogTable.name).query(Q.unsafeSqlQuery(sql, parameters));
  const logs: HabitLog[] = [];
  for (const row of await query.unsafeFetchRaw()) {
    const { habitId, done, skipped } = habitLogTable.fromRow(row);
    for (const date of row.dates.split(',')) {
      logs.push({ habitId, date, done, skipped });
    }
  }
  return logs;
}

async function prepareStartDateUpdate(
  database: Database,
  habit: Habit,
  newLog: HabitLog,
): Promise<Change[]> {
  const creationDate = habit.scheduleHistory[0].start;
  if (newLog.date >= creationDate) {
    return [];
  }
  const otherLogs = await fetchRecords(
    database,
    habitLogTable,
    Q.where('habit_id', habit.id),
    Q.where('date', Q.lt(creationDate)),
    Q.where('date', Q.notEq(newLog.date)),
  );
  const doneDates: LocalDate[] = [...otherLogs, newLog]
    .filter((log) => log.done)
    .map((log) => log.date);
  const startDate = doneDates.sort()[0] ?? creationDate;
  return [prepareSave(database, habitTable, { ...habit, startDate })];
}
