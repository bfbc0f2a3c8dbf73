import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from './database';
import { migrate } from './migrations';

const DATABASE_NAME = 'flag-learning.db';

export async function openDatabase(): Promise<Database> {
  const db = await openDatabaseAsync(DATABASE_NAME);
  await db.execAsync('PRAGMA journal_mode = WAL');
  await migrate(db);
  return db;
}
