import * as v from 'valibot';

import type { Language } from '@/countries/types';
import { FORMAT_VERSION } from '@/features/backup/format';
import type { Loss } from '@/features/backup/losses';
import { SettingsSchema } from '@/features/settings/settings';

import { connect } from './connect';
import { type Database, isDamage, readNumber } from './database';
import { deleteBothDatabases, deleteFile, fileAfter, markFile, readSwitches, writeSwitches } from './files';
import { createTables } from './tables';
import { type OnUpgrade, prepareUpgrade } from './upgrade';

export class NewerDatabaseError extends Error {
  /** The one chosen in that database, where it can be read. */
  language?: Language;
}

export interface Opened {
  db: Database;
  /** It can be read, in whole or in part, but what it holds must move to a new file before anything is written. */
  unwritable?: boolean;
  /** What an upgrade could not read. */
  losses?: Loss[];
}

/** Gives a new database its tables, and any database's format. One from a newer release is only read. */
async function prepare(db: Database): Promise<number> {
  const format = await readNumber(db, 'PRAGMA user_version');
  if (format > FORMAT_VERSION) {
    throw new NewerDatabaseError(`The database has format ${format}; this release knows ${FORMAT_VERSION}.`);
  }
  if (format === 0) await db.withTransactionAsync(() => createTables(db));
  // A browser has no shared memory for WAL, so there SQLite keeps its rollback journal.
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return format || FORMAT_VERSION;
}

/** SQLite refuses a file that is shorter than its header says, unless it is told that the schema may be amiss. */
async function formatOf(db: Database): Promise<{ format: number; cutShort: boolean }> {
  try {
    return { format: await prepare(db), cutShort: false };
  } catch (error) {
    if (!isDamage(error)) throw error;
    await db.execAsync('PRAGMA writable_schema = ON');
    const format = await readNumber(db, 'PRAGMA user_version');
    if (format < 1 || format > FORMAT_VERSION) throw error;
    return { format, cutShort: true };
  }
}

async function inMemory(fill: (db: Database) => Promise<unknown>): Promise<Opened> {
  const db = await connect(':memory:');
  try {
    await fill(db);
    return { db, unwritable: true };
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

/** A file that is damaged, or has no room to grow, stays as it is: its upgrade opens in memory, for a repair to store. */
async function upgraded(db: Database, cutShort: boolean, onUpgrade: OnUpgrade): Promise<Opened> {
  const losses: Loss[] = [];
  const fill = await prepareUpgrade(db, losses, onUpgrade);
  const isSound = !cutShort && losses.length === 0;
  if (
    isSound &&
    (await fill(db).then(
      () => true,
      () => false,
    ))
  )
    return { db };
  const opened = await inMemory(fill);
  await db.closeAsync();
  return { ...opened, losses };
}

/** A newer format may well keep the language where this one does. */
async function languageIn(db: Database): Promise<Language | undefined> {
  const sql = "SELECT body ->> 'lang' AS lang FROM documents WHERE name = 'settings'";
  const [row] = await db.getAllAsync(sql, []).catch(() => []);
  return v.is(v.pick(SettingsSchema, ['lang']), row) ? row.lang : undefined;
}

export async function openDatabase(onUpgrade: OnUpgrade = async () => {}): Promise<Opened> {
  const db = await connect(fileAfter(await readSwitches()));
  try {
    const { format, cutShort } = await formatOf(db);
    return format === FORMAT_VERSION ? { db, unwritable: cutShort } : await upgraded(db, cutShort, onUpgrade);
  } catch (error) {
    if (error instanceof NewerDatabaseError) error.language = await languageIn(db);
    await db.closeAsync();
    throw error;
  }
}

/** Erases all records without needing room. If even an empty file does not fit yet, it gives a database in memory. */
export async function deleteAndReopen(): Promise<Opened> {
  await deleteBothDatabases();
  return openDatabase().catch(() => inMemory(prepare));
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
