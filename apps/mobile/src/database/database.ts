import { Database as WatermelonDatabase } from '@nozbe/watermelondb';
import type { ReaderInterface, WriterInterface } from '@nozbe/watermelondb/Database/WorkQueue';
import type { Observable } from 'rxjs';
import { SerialQueue } from '../concurrency/serial-queue';
import { migrateSchema } from './migrate-schema';
import { ALL_TABLES, migrations, schema } from './schema';
import { SqliteAdapter } from './sqlite-adapter';
import type { SqliteConnection } from './sqlite-connection';

// synchronous = full: a commit survives a power loss. On iOS that also needs fullfsync, because
// fsync() does not flush the storage's cache there. secure_delete: deleted text is overwritten.
const CONNECTION_PRAGMAS = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma fullfsync = on;
  pragma secure_delete = on;
`;

export class Database extends WatermelonDatabase {
  /** The executed share, from 0 to 1, of the running write. */
  readonly writeProgress: Observable<number>;

  // WatermelonDB starts a waiting writer from a timer, and Android suspends timers in the
  // background. This queue uses promises, so a save on backgrounding always completes.
  private readonly queue = new SerialQueue();

  constructor(adapter: SqliteAdapter) {
    super({ adapter, modelClasses: ALL_TABLES.map((table) => table.modelClass) });
    this.writeProgress = adapter.batchProgress;
  }

  override write<Result>(work: (writer: WriterInterface) => Promise<Result>): Promise<Result> {
    return this.queue.enqueueTask(() => super.write(work));
  }

  override read<Result>(work: (reader: ReaderInterface) => Promise<Result>): Promise<Result> {
    return this.queue.enqueueTask(() => super.read(work));
  }
}

/** Migrates and wraps `connection`. On failure it closes `connection`, and never resets the file. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    connection.executeScript(CONNECTION_PRAGMAS);
    await migrateSchema(connection, schema, migrations);
  } catch (error) {
    connection.close();
    throw error;
  }
  return new Database(new SqliteAdapter(connection, schema));
}
