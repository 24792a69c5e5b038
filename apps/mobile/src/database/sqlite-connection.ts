export type SqliteValue = string | number | null;

/** A synchronous connection to one SQLite database. Every method throws on an SQLite error. */
export interface SqliteConnection {
  /** Executes one or more statements that have no parameters. */
  executeScript(sql: string): void;
  /** Prepares `sql` once and executes it for each element of `parameterLists`. */
  executeMany(sql: string, parameterLists: SqliteValue[][]): void;
  queryRows<Row>(sql: string, parameters: SqliteValue[]): Row[];
  close(): void;
}
