import { openDatabaseSync } from 'expo-sqlite';
import type { SqliteConnection, SqliteValue } from '../database/sqlite-connection';

export function openExpoSqliteConnection(fileName: string): SqliteConnection {
  const sqlite = openDatabaseSync(fileName);
  return {
    executeScript: (sql) => sqlite.execSync(sql),
    executeMany(sql, parameterLists) {
      const statement = sqlite.prepareSync(sql);
      try {
        for (const parameters of parameterLists) {
          statement.executeSync(parameters.map(removeNulCharacters));
        }
      } finally {
        statement.finalizeSync();
      }
    },
    queryRows: (sql, parameters) => sqlite.getAllSync(sql, parameters),
    close: () => sqlite.closeSync(),
  };
}

// On iOS, expo-sqlite binds text as a C string, which would drop everything after U+0000.
function removeNulCharacters(value: SqliteValue): SqliteValue {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}
