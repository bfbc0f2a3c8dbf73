import { atom } from 'jotai';

import { type Database, isDamage } from '@/db/database';

import { store } from './store';

const RETRY_MS = 5000;

/** Set while a write is failing. The write is kept, and later actions wait behind it. */
export const saveFaultAtom = atom<{ cause: string; retry: () => void } | null>(null);
/** The learner has put the notice of that fault away, to export or reset. */
export const saveFaultSetAsideAtom = atom(false);

/** Copies what can be read of a damaged database to a new one, and gives that. */
type Repair = (damaged: Database) => Promise<Database>;

let attached: { db: Database; repair: Repair; damaged: boolean } | null = null;
let lastAction: Promise<unknown> = Promise.resolve();
const actionsAhead = new Set<() => Promise<unknown>>();
let superseded = false;

export function attachDatabase(db: Database, repair: Repair): void {
  attached = { db, repair, damaged: false };
  superseded = false;
}

/** From here on nothing can be written, least of all a state that was never read. */
export async function detachDatabase(): Promise<void> {
  const closing = attached?.db;
  attached = null;
  superseded = false;
  // It is let go because it is failing already, and that first fault is the one to show.
  await closing?.closeAsync().catch(() => undefined);
}

function attachment(): NonNullable<typeof attached> {
  if (!attached) throw new Error('The database is not open.');
  return attached;
}

export function currentDatabase(): Database {
  return attachment().db;
}

/** Nothing more is written to this file: the next write repairs it first. */
export function markDamaged(): void {
  attachment().damaged = true;
}

/** One attempt at one transaction. False, with nothing written, if the file is damaged. */
export async function writeIfSound(write: (db: Database) => Promise<void>): Promise<boolean> {
  const { db, damaged } = attachment();
  if (damaged) return false;
  try {
    await db.withTransactionAsync(() => write(db));
    return true;
  } catch (error) {
    if (!isDamage(error)) throw error;
    markDamaged();
    return false;
  }
}

/** Actions run one at a time, whole: none is computed from stale state, and none strays into another's transaction. */
export function enqueue<T>(action: () => Promise<T>): Promise<T> {
  const result = lastAction.then(action);
  lastAction = result.catch(() => undefined);
  return result;
}

/** As `enqueue`, but behind a failing write it runs between two attempts. It must not call `persist`. */
export function enqueueAhead<T>(action: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const runOnce = async (): Promise<void> => {
      if (actionsAhead.delete(runOnce)) await action().then(resolve, reject);
    };
    actionsAhead.add(runOnce);
    void enqueue(runOnce);
    store.get(saveFaultAtom)?.retry();
  });
}

/** All records are being replaced, so the actions that wait write nothing, until a database is attached again. */
export function supersedeWrites(): void {
  superseded = true;
}

async function waitToRetry(error: unknown): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await new Promise<void>((retry) => {
    timer = setTimeout(retry, RETRY_MS);
    store.set(saveFaultAtom, { cause: String(error), retry });
    if (actionsAhead.size > 0) retry();
  });
  clearTimeout(timer);
  for (const action of actionsAhead) await action();
}

/** Writes in one transaction, and tries again until it succeeds. Call it inside `enqueue`. */
export async function persist(write: (db: Database) => Promise<void>): Promise<void> {
  const file = attachment();
  let repaired = false;
  while (!superseded) {
    try {
      // A second repair would overwrite the damaged file that the first has kept.
      if (repaired) await file.db.withTransactionAsync(() => write(file.db));
      else if (!(await writeIfSound(write))) {
        const old = file.db;
        Object.assign(file, { db: await file.repair(old), damaged: false });
        repaired = true;
        await old.closeAsync();
        continue;
      }
      break;
    } catch (error) {
      await waitToRetry(error);
    }
  }
  store.set(saveFaultAtom, null);
  store.set(saveFaultSetAsideAtom, false);
}
