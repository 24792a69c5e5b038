// Usage: writer-process <write name> <database path>. Repeats the write until it is killed.
// Prints "begin" and "commit" after those statements, and "confirmed" after each write resolves.
import { writeSync } from 'node:fs';
import { openDatabase } from '../../src/database/database';
import { openNodeSqliteConnection } from '../node-sqlite-connection';
import { REPEATED_WRITES, type RepeatedWriteName } from './repeated-writes';

const STDOUT_DESCRIPTOR = 1;

/** Unbuffered, so that SIGKILL loses no line. */
function printEvent(event: string): void {
  writeSync(STDOUT_DESCRIPTOR, `${event}\n`);
}

async function repeatWrite(writeName: RepeatedWriteName, databasePath: string): Promise<never> {
  const connection = openNodeSqliteConnection(databasePath);
  const database = await openDatabase(connection);
  // A small cache spills uncommitted pages to disk, as a restore of many years does.
  connection.executeScript('pragma cache_size = 10');

  const { executeScript } = connection;
  connection.executeScript = (sql) => {
    executeScript(sql);
    printEvent(sql.replace(/ .*/s, ''));
  };
  for (let version = 1; ; version += 1) {
    await REPEATED_WRITES[writeName].writeVersion(database, version);
    printEvent('confirmed');
  }
}

void repeatWrite(...(process.argv.slice(2) as [RepeatedWriteName, string]));
