// A browser's databases cannot be renamed. So a damaged file is set aside by changing to the other of two names,
// and the `user_version` of a third file counts the changes.
import { deleteDatabaseAsync } from 'expo-sqlite';

import { connect } from './connect';
import { type Database, isDamage, readNumber } from './database';

const SWITCH_FILE = 'flag-learning-switch.db';

export function fileAfter(switches: number): string {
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

/** Null if the file is damaged. */
function readNumberIn(name: string, sql: string): Promise<number | null> {
  return withFile(name, (db) => readNumber(db, sql)).catch((error: unknown) => {
    if (isDamage(error)) return null;
    throw error;
  });
}

export async function deleteFile(name: string): Promise<void> {
  // A phone refuses to delete a database that is not there, and opening makes it.
  await (await connect(name)).closeAsync();
  await deleteDatabaseAsync(name);
}

/** The one that was set aside goes first, so that it is never left alone to be taken for the one in use. */
export async function deleteBothDatabases(): Promise<void> {
  const switches = await readSwitches();
  await deleteFile(fileAfter(switches + 1));
  await deleteFile(fileAfter(switches));
}

/** A database repeats the count in its own header, in case the switch file is lost. */
export function markFile(db: Database, switches: number): Promise<void> {
  return db.execAsync(`PRAGMA application_id = ${switches}`);
}

export function writeSwitches(switches: number): Promise<void> {
  return withFile(SWITCH_FILE, (db) => db.execAsync(`PRAGMA user_version = ${switches}`));
}

/** The count as the databases tell it: never 0, which is what an emptied switch file reads as. */
async function recount(): Promise<number> {
  const mark = (switches: number) => readNumberIn(fileAfter(switches), 'PRAGMA application_id');
  const latest = Math.max((await mark(0)) ?? 0, (await mark(1)) ?? 0);
  if (latest > 0) return latest;
  // A second file without a mark is in use if it holds anything.
  const tables = await readNumberIn(fileAfter(1), 'SELECT count(*) FROM sqlite_schema');
  return tables && (await readNumberIn(fileAfter(1), 'SELECT count(*) FROM documents')) ? 1 : 2;
}

export async function readSwitches(): Promise<number> {
  const stored = await readNumberIn(SWITCH_FILE, 'PRAGMA user_version');
  if (stored) return stored;
  if (stored === null) await deleteFile(SWITCH_FILE);
  const switches = await recount();
  // On a full disk, the next start counts again.
  await writeSwitches(switches).catch(() => undefined);
  return switches;
}
