import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database, SqlValue } from './database';

const LOCK = 'flag-learning-storage';
/** A page that is being reloaded lets go of the lock well within this time. */
const OTHER_TAB_AFTER_MS = 1000;
/** Its worker can hold the files for some seconds longer, if it was busy. */
const ATTEMPTS = 50;
const ATTEMPT_GAP_MS = 100;

let claim: Promise<void> | undefined;

/** Resolves once no other tab uses the files, and keeps them until this one closes. */
export function claimStorage(onWaiting?: () => void): Promise<void> {
  claim ??= new Promise((claimed, refused) => {
    const keep = (): Promise<never> => {
      claimed();
      // Without this, a browser that is short of space may clear the site's files.
      void navigator.storage.persist();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, keep).catch(refused);
  });
  const timer = setTimeout(() => onWaiting?.(), OTHER_TAB_AFTER_MS);
  return claim.finally(() => clearTimeout(timer));
}

/** expo-sqlite's own shorthands report every failed statement here as "Error finalizing statement". */
function keepingCauses(db: SQLiteDatabase): Database {
  async function withStatement<T>(sql: string, task: (statement: SQLiteStatement) => Promise<T>): Promise<T> {
    const statement = await db.prepareAsync(sql);
    try {
      return await task(statement);
    } finally {
      // The worker takes its messages in order, so nothing has to wait for this.
      void statement.finalizeAsync().catch(() => undefined);
    }
  }
  return {
    execAsync: (sql) => db.execAsync(sql),
    runAsync: (sql, params) => withStatement(sql, (statement) => statement.executeAsync(params)),
    getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
      withStatement(sql, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),
    withTransactionAsync: (task) => db.withTransactionAsync(task),
    closeAsync: () => db.closeAsync(),
  };
}

export async function connect(name: string): Promise<Database> {
  for (let attempt = 1; ; attempt++) {
    try {
      return keepingCauses(await openDatabaseAsync(name));
    } catch (error) {
      if (attempt === ATTEMPTS) throw error;
      await new Promise((resume) => setTimeout(resume, ATTEMPT_GAP_MS));
    }
  }
}
