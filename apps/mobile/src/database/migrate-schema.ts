import type { AppSchema } from '@nozbe/watermelondb';
import {
  encodeMigrationSteps,
  encodeSchema,
} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';
import { runTransaction } from './run-transaction';
import type { SqliteConnection } from './sqlite-connection';

const EMPTY_DATABASE_VERSION = 0;

/** Creates or upgrades the tables. Rejects, changing nothing, if no migration path exists. */
export async function migrateSchema(
  connection: SqliteConnection,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  const [row] = connection.queryRows<{ user_version: number }>('pragma user_version', []);
  const storedVersion = row?.user_version ?? EMPTY_DATABASE_VERSION;
  if (storedVersion === schema.version) {
    return;
  }
  const sql = encodeUpgrade(storedVersion, schema, migrations);
  await runTransaction(connection, () => {
    connection.executeScript(sql);
    connection.executeScript(`pragma user_version = ${schema.version}`);
  });
}

function encodeUpgrade(
  fromVersion: number,
  schema: AppSchema,
  migrations: SchemaMigrations,
): string {
  if (fromVersion === EMPTY_DATABASE_VERSION) {
    return encodeSchema(schema);
  }
  const steps = stepsForMigration({ migrations, fromVersion, toVersion: schema.version });
  if (!steps || fromVersion > schema.version) {
    throw new Error(`No migration from user_version ${fromVersion} to ${schema.version}`);
  }
  return encodeMigrationSteps(steps);
}
