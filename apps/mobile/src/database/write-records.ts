import type { Model, Q } from '@nozbe/watermelondb';
import type { Database } from './database';
import type { Table } from './define-table';

/** A prepared upsert or deletion. It has no effect until `writeChanges` commits it. */
export type Change = Model;

/** Runs `prepareChanges` with exclusive write access, and commits its result in one transaction. */
export function writeChanges(
  database: Database,
  prepareChanges: () => Change[] | Promise<Change[]>,
): Promise<void> {
  return database.write(async () => {
    const changes = await prepareChanges();
    if (changes.length > 0) {
      await database.batch(changes);
    }
  });
}

/** Prepares an upsert. `Model.update` would keep the unsaved value cached after a failed write. */
export function prepareSave<Entity>(
  database: Database,
  table: Table<Entity>,
  entity: NoInfer<Entity>,
): Change {
  return database.get(table.name).prepareCreateFromDirtyRaw(table.toRow(entity));
}

/** Prepares the deletion of the records that match `clauses`, or of all if there is no clause. */
export async function prepareDelete(
  database: Database,
  table: Table<unknown>,
  ...clauses: Q.Clause[]
): Promise<Change[]> {
  const models = await database.get(table.name).query(clauses).fetch();
  return models.map((model) => model.prepareDestroyPermanently());
}

export function saveRecord<Entity>(
  database: Database,
  table: Table<Entity>,
  entity: NoInfer<Entity>,
): Promise<void> {
  return writeChanges(database, () => [prepareSave(database, table, entity)]);
}
