import type { SQLiteQuery } from '@nozbe/watermelondb/adapters/sqlite/type';
import type { Database } from './database';
import type { Table } from './define-table';
import { processInChunks } from './process-in-chunks';
import { ALL_TABLES } from './schema';

/** SQL with its parameters. Bulk writes use these, since a model per row takes seconds. */
export type SqlStatement = SQLiteQuery;

export function encodeDeleteAll(table: Table<unknown>): SqlStatement {
  return [`delete from "${table.name}"`, []];
}

/** Returns multi-row upserts for `entities`. */
export async function encodeSaveAll<Entity>(
  table: Table<Entity>,
  entities: NoInfer<Entity>[],
): Promise<SqlStatement[]> {
  const columnNames = ['id', ...Object.keys(table.schema.columns)];
  const columnList = columnNames.map((name) => `"${name}"`).join();
  const placeholders = `('created', '', ${columnNames.map(() => '?').join()})`;
  const statements: SqlStatement[] = [];
  await processInChunks(entities, (chunk) => {
    const rows: Record<string, SqlStatement[1][number]>[] = chunk.map(table.toRow);
    statements.push([
      `insert into "${table.name}" (_status, _changed, ${columnList}) values ${rows.map(() => placeholders).join()}`,
      rows.flatMap((row) => columnNames.map((name) => row[name] ?? null)),
    ]);
  });
  return statements;
}

/** Runs `encodeStatements` with exclusive write access, and commits its result in one transaction. */
export function writeStatements(
  database: Database,
  encodeStatements: () => SqlStatement[] | Promise<SqlStatement[]>,
): Promise<void> {
  return database.write(async () => {
    await database.adapter.unsafeExecute({ sqls: await encodeStatements() });
    // WatermelonDB cannot tell which tables raw SQL has changed, so every observer reads again.
    for (const table of ALL_TABLES) {
      database.get(table.name).changes.next([]);
    }
  });
}
