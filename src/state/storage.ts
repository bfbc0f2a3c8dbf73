import { atom } from 'jotai';

import type { Database } from '@/db/database';

import { store } from './store';

const RETRY_MS = 5000;

/** Set while a write is failing. The write is kept, and later actions wait behind it. */
export const saveFaultAtom = atom<{ cause: string; retry: () => void } | null>(null);

let database: Database | null = null;
let lastAction: Promise<unknown> = Promise.resolve();

export function attachDatabase(opened: Database): void {
  database = opened;
}

export function currentDatabase(): Database {
  if (!database) throw new Error('The database is not open.');
  return database;
}

/** Actions run one at a time, whole: none is computed from stale state, and none strays into another's transaction. */
export function enqueue<T>(action: () => Promise<T>): Promise<T> {
  const result = lastAction.then(action);
  lastAction = result.catch(() => undefined);
  return result;
}

/** Writes in one transaction, and tries again until it succeeds. Call it inside `enqueue`. */
export async function persist(write: (db: Database) => Promise<void>): Promise<void> {
  const db = currentDatabase();
  for (;;) {
    try {
      await db.withTransactionAsync(() => write(db));
      store.set(saveFaultAtom, null);
      return;
    } catch (error) {
      await new Promise<void>((retry) => {
        setTimeout(retry, RETRY_MS);
        store.set(saveFaultAtom, { cause: String(error), retry });
      });
    }
  }
}
