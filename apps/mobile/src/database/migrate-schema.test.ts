import { appSchema, tableSchema } from '@nozbe/watermelondb';
import {
  addColumns,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations';
import { openNodeSqliteConnection } from '../../test/node-sqlite-connection';
import { migrateSchema } from './migrate-schema';

const NO_MIGRATIONS = schemaMigrations({ migrations: [] });
const ADD_TITLE_STEP = addColumns({ table: 'notes', columns: [{ name: 'title', type: 'string' }] });

function buildSchema(version) {
  return appSchema({
    version,
    tables: [tableSchema({ name: 'notes', columns: [{ name: 'body', type: 'string' }] })],
  });
}

async function createConnectionWithNote(version) {
  const connection = openNodeSqliteConnection();
  await migrateSchema(connection, buildSchema(version), NO_MIGRATIONS);
  connection.executeScript("insert into notes (id, body) values ('1', 'text')");
  return connection;
}

it('keeps the rows through a migration', async () => {
  const connection = await createConnectionWithNote(1);
  const migrations = schemaMigrations({ migrations: [{ toVersion: 2, steps: [ADD_TITLE_STEP] }] });

  await migrateSchema(connection, buildSchema(2), migrations);

  expect(connection.queryRows('select body, title from notes', [])).toEqual([
    { body: 'text', title: '' },
  ]);
});

it('rolls back every step of a migration that fails', async () => {
  const connection = await createConnectionWithNote(1);
  const steps = [ADD_TITLE_STEP, unsafeExecuteSql('drop table missing;')];

  await Promise.allSettled([
    migrateSchema(
      connection,
      buildSchema(2),
      schemaMigrations({ migrations: [{ toVersion: 2, steps }] }),
    ),
  ]);

  expect(connection.queryRows('select * from notes', [])[0]).not.toHaveProperty('title');
});

describe.each([
  { storedVersion: 1, appVersion: 2 },
  { storedVersion: 2, appVersion: 1 },
])('without a migration from $storedVersion to $appVersion', ({ storedVersion, appVersion }) => {
  it('rejects', async () => {
    const connection = await createConnectionWithNote(storedVersion);

    await expect(migrateSchema(connection, buildSchema(appVersion), NO_MIGRATIONS)).rejects.toThrow(
      'No migration from user_version',
    );
  });

  it('keeps the rows', async () => {
    const connection = await createConnectionWithNote(storedVersion);

    await Promise.allSettled([migrateSchema(connection, buildSchema(appVersion), NO_MIGRATIONS)]);

    expect(connection.queryRows('select body from notes', [])).toEqual([{ body: 'text' }]);
  });
});
