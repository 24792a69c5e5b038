import { DEFAULT_ENTITLEMENT, type Entitlement } from '@mood-habit-journal/domain';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { entitlementTable } from './models/entitlement-table';
import { fetchRecords, observeTables } from './read-records';
import { prepareSave, writeChanges } from './write-records';

export async function fetchEntitlement(database: Database): Promise<Entitlement> {
  const [entitlement] = await fetchRecords(database, entitlementTable);
  return entitlement ?? DEFAULT_ENTITLEMENT;
}

export function observeEntitlement(database: Database): Observable<Entitlement> {
  return observeTables(database, [entitlementTable], () => fetchEntitlement(database));
}

export function updateEntitlement(
  database: Database,
  update: (current: Entitlement) => Entitlement,
): Promise<void> {
  return writeChanges(database, async () => {
    const current = await fetchEntitlement(database);
    return [prepareSave(database, entitlementTable, update(current))];
  });
}
