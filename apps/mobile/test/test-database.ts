import type { UserRecords } from '@mood-habit-journal/domain';
import { writeStatements } from '../src/database/bulk-write';
import { type Database, openDatabase } from '../src/database/database';
import type { SqliteConnection } from '../src/database/sqlite-connection';
import { encodeSaveUserRecords } from '../src/database/user-record-tables';
import { openNodeSqliteConnection } from './node-sqlite-connection';

/** Opens the production adapter on real SQLite, in memory unless `filePath` is given. */
export async function createTestDatabase(
  records: Partial<UserRecords> = {},
  filePath?: string,
): Promise<{ database: Database; connection: SqliteConnection }> {
  const connection = openNodeSqliteConnection(filePath);
  const database = await openDatabase(connection);
  await writeStatements(database, () => encodeSaveUserRecords(records));
  return { database, connection };
}
