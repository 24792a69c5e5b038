import { ALL_TABLES } from '../../src/database/schema';
import type { SqliteConnection } from '../../src/database/sqlite-connection';

/**
 * Makes every write fail with SQLITE_FULL. `max_page_count` alone refuses only a write that needs a
 * new page, so a trigger makes each write need one, as it does in the write-ahead log.
 */
export function fillDisk(connection: SqliteConnection): void {
  connection.executeScript('create table padding (content)');
  for (const { name } of ALL_TABLES) {
    for (const event of ['insert', 'delete']) {
      connection.executeScript(`
        create trigger "pad after ${event} on ${name}" after ${event} on ${name}
        begin insert into padding values (zeroblob(65536)); end`);
    }
  }
  // SQLite raises a limit below the current page count to that count.
  connection.executeScript('pragma max_page_count = 1');
}

export function freeDisk(connection: SqliteConnection): void {
  connection.executeScript('pragma max_page_count = 1000000');
}
