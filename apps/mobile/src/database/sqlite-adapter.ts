import type { AppSchema, RawRecord } from '@nozbe/watermelondb';
import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { SQLiteQuery } from '@nozbe/watermelondb/adapters/sqlite/type';
import type {
  BatchOperation,
  CachedQueryResult,
  DatabaseAdapter,
  UnsafeExecuteOperations,
} from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { Subject } from 'rxjs';
import { SerialQueue } from '../concurrency/serial-queue';
import { yieldToEventLoop } from '../concurrency/yield-to-event-loop';
import { processInChunks } from './process-in-chunks';
import { runTransaction } from './run-transaction';
import type { SqliteConnection, SqliteValue } from './sqlite-connection';

const LARGE_STATEMENT_PARAMETER_COUNT = 1000;

/**
 * Runs WatermelonDB on an injected SQLite connection. WatermelonDB's own native adapter needs the
 * old bridge, is absent from Expo Go, and erases the database when a migration is missing.
 */
export class SqliteAdapter implements DatabaseAdapter {
  readonly dbName = 'main';
  /** The executed share, from 0 to 1, of the running batch. */
  readonly batchProgress = new Subject<number>();

  // A long batch yields inside its transaction; the queue keeps reads from seeing partial data.
  private readonly queue = new SerialQueue();
  // WatermelonDB expects an id instead of a row for each record that it has already cached.
  private readonly cachedRecordKeys = new Set<string>();

  constructor(
    private readonly connection: SqliteConnection,
    readonly schema: AppSchema,
  ) {}

  query(query: SerializedQuery, callback: ResultCallback<CachedQueryResult>): void {
    this.enqueueTask(callback, () =>
      this.queryRows(query).map((row) => {
        const key = getRecordKey(query.table, row.id);
        const isCached = this.cachedRecordKeys.has(key);
        this.cachedRecordKeys.add(key);
        return isCached ? row.id : row;
      }),
    );
  }

  unsafeQueryRaw(query: SerializedQuery, callback: ResultCallback<RawRecord[]>): void {
    this.enqueueTask(callback, () => this.queryRows(query));
  }

  count(query: SerializedQuery, callback: ResultCallback<number>): void {
    this.enqueueTask(callback, () => {
      const [row] = this.connection.queryRows<{ count: number }>(...encodeQuery(query, true));
      return row?.count ?? 0;
    });
  }

  batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    this.enqueueTask(callback, async () => {
      await runTransaction(this.connection, () =>
        processInChunks(operations, (chunk, endIndex) => {
          this.executeOperations(chunk);
          this.batchProgress.next(endIndex / operations.length);
        }),
      );
      this.updateCachedRecordKeys(operations);
    });
  }

  unsafeExecute(operations: UnsafeExecuteOperations, callback: ResultCallback<void>): void {
    this.enqueueTask(callback, () => {
      if ('sqls' in operations) {
        return this.executeStatements(operations.sqls);
      }
      return 'sqlString' in operations
        ? this.connection.executeScript(operations.sqlString)
        : throwUnsupportedError();
    });
  }

  // The app uses no Collection.find, Query.fetchIds, sync, local storage or reset.
  find = throwUnsupportedError;
  queryIds = throwUnsupportedError;
  getDeletedRecords = throwUnsupportedError;
  destroyDeletedRecords = throwUnsupportedError;
  unsafeLoadFromSync = throwUnsupportedError;
  provideSyncJson = throwUnsupportedError;
  unsafeResetDatabase = throwUnsupportedError;
  getLocal = throwUnsupportedError;
  setLocal = throwUnsupportedError;
  removeLocal = throwUnsupportedError;

  private enqueueTask<Value>(
    callback: ResultCallback<Value>,
    task: () => Value | Promise<Value>,
  ): void {
    this.queue.enqueueTask(task).then(
      (value) => callback({ value }),
      (error: Error) => callback({ error }),
    );
  }

  private queryRows(query: SerializedQuery): RawRecord[] {
    return this.connection.queryRows<RawRecord>(...encodeQuery(query));
  }

  private executeOperations(operations: BatchOperation[]): void {
    for (const [, , sql, parameterLists] of encodeBatch(operations, this.schema)) {
      this.connection.executeMany(
        sql,
        parameterLists.map((parameters) => parameters.map(toSqliteValue)),
      );
    }
  }

  private executeStatements(statements: SQLiteQuery[]): Promise<void> {
    return runTransaction(this.connection, async () => {
      for (const [index, [sql, parameters]] of statements.entries()) {
        this.connection.executeMany(sql, [parameters.map(toSqliteValue)]);
        if (parameters.length >= LARGE_STATEMENT_PARAMETER_COUNT) {
          this.batchProgress.next((index + 1) / statements.length);
          await yieldToEventLoop();
        }
      }
    });
  }

  private updateCachedRecordKeys(operations: BatchOperation[]): void {
    for (const [type, table, rowOrId] of operations) {
      if (type === 'create') {
        this.cachedRecordKeys.add(getRecordKey(table, rowOrId.id));
      } else if (type !== 'update') {
        this.cachedRecordKeys.delete(getRecordKey(table, rowOrId));
      }
    }
  }
}

function getRecordKey(table: string, id: string): string {
  return `${table}#${id}`;
}

function toSqliteValue(value: SqliteValue | boolean): SqliteValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

function throwUnsupportedError(): never {
  throw new Error('SqliteAdapter does not implement this DatabaseAdapter operation');
}
