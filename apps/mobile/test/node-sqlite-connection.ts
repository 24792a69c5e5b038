import Sqlite from 'better-sqlite3';
import type { SqliteConnection, SqliteValue } from '../src/database/sqlite-connection';

export function openNodeSqliteConnection(filePath = ':memory:'): SqliteConnection {
  const sqlite = new Sqlite(filePath);
  return {
    executeScript: (sql) => void sqlite.exec(sql),
    executeMany(sql, parameterLists) {
      const statement = sqlite.prepare(sql);
      parameterLists.forEach((parameters) => statement.run(parameters));
    },
    queryRows: <Row>(sql: string, parameters: SqliteValue[]) =>
      sqlite.prepare(sql).all(parameters) as Row[],
    close: () => void sqlite.close(),
  };
}

/** Makes SQLite refuse, or accept again, every write on `connection`. */
export function setReadOnly(connection: SqliteConnection, isReadOnly: boolean): void {
  connection.executeScript(`pragma query_only = ${isReadOnly}`);
}
