import type { DateRange } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import isEqual from 'fast-deep-equal/es6';
import { debounce, distinctUntilChanged, type Observable, switchMap } from 'rxjs';
import type { Database } from './database';
import type { Table } from './define-table';

/** Reads rows, not cached models, so a result holds only what SQLite has committed. */
export async function fetchRecords<Entity>(
  database: Database,
  table: Table<Entity>,
  ...clauses: Q.Clause[]
): Promise<Entity[]> {
  const rows = await database.get(table.name).query(clauses).unsafeFetchRaw();
  return rows.map(table.fromRow);
}

export async function fetchRecord<Entity>(
  database: Database,
  table: Table<Entity>,
  id: string,
): Promise<Entity | null> {
  const [entity] = await fetchRecords(database, table, Q.where('id', id));
  return entity ?? null;
}

/** Emits the result of `fetchValue` now, and after each write to `tables` that changes it. */
export function observeTables<Value>(
  database: Database,
  tables: Table<unknown>[],
  fetchValue: () => Promise<Value>,
): Observable<Value> {
  return database.withChangesForTables(tables.map((table) => table.name)).pipe(
    // One write notifies once per table; the microtask merges these into one fetch.
    debounce(() => Promise.resolve()),
    switchMap(fetchValue),
    distinctUntilChanged<Value>(isEqual),
  );
}

/** `Q.between` rejects strings. */
export function whereDateInRange(range: DateRange): Q.Where {
  return Q.and(Q.where('date', Q.gte(range.start)), Q.where('date', Q.lte(range.end)));
}
