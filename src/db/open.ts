import * as v from 'valibot';

import type { Language } from '@/countries/types';
import { SettingsSchema } from '@/features/settings/settings';

import { connect } from './connect';
import { type Database, isDamage, readNumber } from './database';
import { deleteBothDatabases, deleteFile, fileAfter, markFile, readSwitches, writeSwitches } from './files';
import { migrate, MIGRATIONS, NewerDatabaseError } from './migrations';

async function prepare(db: Database): Promise<void> {
  await migrate(db);
  // A browser has no shared memory for WAL, so there SQLite keeps its rollback journal.
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
}

/** SQLite refuses a file that is shorter than its header says, unless it is told that the schema may be amiss. */
async function opensCutShort(db: Database): Promise<boolean> {
  await db.execAsync('PRAGMA writable_schema = ON');
  return (await readNumber(db, 'PRAGMA user_version')) === MIGRATIONS.length;
}

/** A newer format may well keep the language where this one does. */
async function languageIn(db: Database): Promise<Language | undefined> {
  const sql = "SELECT body ->> 'lang' AS lang FROM documents WHERE name = 'settings'";
  const [row] = await db.getAllAsync(sql, []).catch(() => []);
  return v.is(v.pick(SettingsSchema, ['lang']), row) ? row.lang : undefined;
}

/** `onUnwritable` is called if the file is cut short: it can be read in part, and must not be written. */
export async function openDatabase(onUnwritable: () => void): Promise<Database> {
  const db = await connect(fileAfter(await readSwitches()));
  try {
    await prepare(db).catch(async (error: unknown) => {
      if (!isDamage(error) || !(await opensCutShort(db))) throw error;
      onUnwritable();
    });
    return db;
  } catch (error) {
    if (error instanceof NewerDatabaseError) error.language = await languageIn(db);
    await db.closeAsync();
    throw error;
  }
}

/** Erases all records without needing room. If even an empty file does not fit yet, it gives a database in memory. */
export async function deleteAndReopen(onUnwritable: () => void): Promise<Database> {
  await deleteBothDatabases();
  return openDatabase(onUnwritable).catch(async () => {
    onUnwritable();
    const db = await connect(':memory:');
    await migrate(db);
    return db;
  });
}

/** Fills a new database, only then makes it the one that opens, and gives it. The present file stays as it is. */
export async function setDatabaseAside(fill: (db: Database) => Promise<void>): Promise<Database> {
  const switches = (await readSwitches()) + 1;
  const name = fileAfter(switches);
  await deleteFile(name);
  const db = await connect(name);
  try {
    await prepare(db);
    await db.withTransactionAsync(async () => {
      await fill(db);
      await markFile(db, switches);
    });
    await writeSwitches(switches);
    return db;
  } catch (error) {
    await db.closeAsync();
    await deleteFile(name);
    throw error;
  }
}
