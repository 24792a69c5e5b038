import type { SqliteConnection } from './sqlite-connection';

/** Commits everything that `task` executes, or rolls it back and rethrows the cause. */
export async function runTransaction(
  connection: SqliteConnection,
  task: () => void | Promise<void>,
): Promise<void> {
  connection.executeScript('begin immediate');
  try {
    await task();
    connection.executeScript('commit');
  } catch (error) {
    try {
      connection.executeScript('rollback');
    } catch {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back, so ROLLBACK fails.
    }
    throw error;
  }
}
