import { atom } from 'jotai';

import { type Database, isDamage } from '@/db/database';

import { store } from './store';

const RETRY_MS = 5000;

/** Set while a write is failing. The write is kept, and later actions wait behind it. */
export const saveFaultAtom = atom<{ cause: string; damaged: boolean; retry: () => void } | null>(null);

let database: Database | null = null;
let lastAction: Promise<unknown> = Promise.resolve();

export function attachDatabase(opened: Database): void {
  database = opened;
}

/** From here on nothing can be written, least of all a state that was never read. */
export async function detachDatabase(): Promise<void> {
  const closing = database;
  database = null;
  // It is let go because it is failing already, and that first fault is the one to show.
  await closing?.closeAsync().catch(() => undefined);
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

/** Gives up a write that a damaged file keeps refusing, and the actions that wait behind it. */
export function dropDamagedWrite(): void {
  if (!store.get(saveFaultAtom)?.damaged) return;
  lastAction = Promise.resolve();
  store.set(saveFaultAtom, null);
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
      const damaged = isDamage(error);
      let timer: ReturnType<typeof setTimeout> | undefined;
      await new Promise<void>((retry) => {
        // Space may be freed at any moment, but waiting mends no damage.
        if (!damaged) timer = setTimeout(retry, RETRY_MS);
        store.set(saveFaultAtom, { cause: String(error), damaged, retry });
      });
      clearTimeout(timer);
    }
  }
}
