import { deleteDatabaseAsync } from 'expo-sqlite';

import { connect } from './connect';
import { type Database, readNumber } from './database';
import { migrate } from './migrations';

/**
 * A browser's databases cannot be renamed. So a damaged file is set aside by changing to the other of two names,
 * and the `user_version` of a third file, empty until then, counts the changes.
 */
const SWITCH_FILE = 'flag-learning-switch.db';

function fileAfter(switches: number): string {
  return switches % 2 === 0 ? 'flag-learning.db' : 'flag-learning-2.db';
}

async function withFile<T>(name: string, task: (db: Database) => Promise<T>): Promise<T> {
  const db = await connect(name);
  try {
    return await task(db);
  } finally {
    await db.closeAsync();
  }
}

function readSwitches(): Promise<number> {
  return withFile(SWITCH_FILE, (db) => readNumber(db, 'PRAGMA user_version'));
}

export async function openDatabase(): Promise<Database> {
  const db = await connect(fileAfter(await readSwitches()));
  try {
    await migrate(db);
    // A browser has no shared memory for WAL, so there SQLite keeps its rollback journal.
    await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

/** Fills a new database, and only then makes it the one that opens. The present file stays as it is. */
export async function setDatabaseAside(fill: (db: Database) => Promise<void>): Promise<void> {
  const switches = (await readSwitches()) + 1;
  const name = fileAfter(switches);
  // A phone refuses to delete a database that is not there, and opening makes it.
  await (await connect(name)).closeAsync();
  await deleteDatabaseAsync(name);
  await withFile(name, async (db) => {
    await migrate(db);
    await db.withTransactionAsync(() => fill(db));
  });
  await withFile(SWITCH_FILE, (db) => db.execAsync(`PRAGMA user_version = ${switches}`));
}
