import { get, set } from 'idb-keyval';
import initializeSqlJs from 'sql.js';
import type { SqliteConnection, SqliteValue } from '../../src/database/sqlite-connection';

/** Runs SQLite as WebAssembly in memory, and copies the file to IndexedDB after each commit. */
export async function openBrowserSqliteConnection(fileName: string): Promise<SqliteConnection> {
  const sqlJs = await initializeSqlJs({ locateFile: (wasmFileName) => `/wasm/${wasmFileName}` });
  const sqlite = new sqlJs.Database(await get<Uint8Array>(fileName));
  return {
    executeScript(sql) {
      sqlite.exec(sql);
      if (sql === 'commit') {
        void set(fileName, sqlite.export());
      }
    },
    executeMany(sql, parameterLists) {
      const statement = sqlite.prepare(sql);
      parameterLists.forEach((parameters) => statement.run(parameters));
      statement.free();
    },
    queryRows<Row>(sql: string, parameters: SqliteValue[]) {
      const statement = sqlite.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
    close: () => sqlite.close(),
  };
}
