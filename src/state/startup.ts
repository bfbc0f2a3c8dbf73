import { atom } from 'jotai';

import { claimStorage } from '@/db/connect';
import { readCourse } from '@/db/courseStore';
import { type Database, isDamage } from '@/db/database';
import { eraseEverything } from '@/db/erase';
import { NewerDatabaseError } from '@/db/migrations';
import { openDatabase, setDatabaseAside } from '@/db/open';

import { followAppearance } from './appearance';
import { followClock } from './clock';
import { send, showCourse } from './course';
import { showDaily } from './daily';
import { startPhoneServices } from './phone';
import { showSettings } from './settings';
import {
  attachDatabase,
  currentDatabase,
  detachDatabase,
  dropDamagedWrite,
  enqueue,
  persist,
  saveFaultAtom,
} from './storage';
import { store } from './store';

type Startup = { status: 'opening' | 'ready' | 'otherTab' } | { status: 'failed' | 'newer'; cause: string };

export const startupAtom = atom<Startup>({ status: 'opening' });

/** Why the stored progress cannot be used, if it cannot: it did not open, or a write found it damaged. */
export const unreadableAtom = atom((get): string | null => {
  const [startup, fault] = [get(startupAtom), get(saveFaultAtom)];
  if (startup.status === 'failed') return startup.cause;
  return fault?.damaged ? fault.cause : null;
});

let started = false;
let following = false;

const isReady = (): boolean => store.get(startupAtom).status === 'ready';

function catchUpWithClock(): void {
  if (!isReady()) return;
  void send({ type: 'tick' });
  void enqueue(showDaily);
}

/** Puts what is stored on screen, or else the fault. Call it inside `enqueue`. */
async function showStored(database: () => Database | Promise<Database>): Promise<void> {
  try {
    const db = await database();
    attachDatabase(db);
    const [{ settings, course }] = await Promise.all([readCourse(db), showDaily()]);
    showSettings(settings);
    showCourse(course);
  } catch (error) {
    await detachDatabase();
    const status = error instanceof NewerDatabaseError ? 'newer' : 'failed';
    store.set(startupAtom, { status, cause: String(error) });
    return;
  }
  store.set(startupAtom, { status: 'ready' });
  void send({ type: 'tick' });
  if (following) return;
  following = true;
  followClock(catchUpWithClock);
  startPhoneServices();
}

async function claimAndOpen(): Promise<Database> {
  await claimStorage(() => store.set(startupAtom, { status: 'otherTab' }));
  return openDatabase();
}

export function openStorage(): Promise<void> {
  return enqueue(async () => {
    if (!isReady()) await showStored(claimAndOpen);
  });
}

/** Runs once in a process: Android mounts `App` anew after Back, while JavaScript and its state live on. */
export function startApp(): void {
  if (started) return;
  started = true;
  followAppearance();
  showSettings();
  void openStorage();
}

export function resetProgress(): Promise<void> {
  return enqueue(async () => {
    await persist(eraseEverything);
    await showStored(currentDatabase);
  });
}

/**
 * Swaps all records for those that `fill` writes, in one transaction. A file that cannot be used is set aside.
 * If it rejects, nothing has changed.
 */
export function replaceProgress(fill: (db: Database) => Promise<void> = eraseEverything): Promise<void> {
  const cause = store.get(unreadableAtom);
  if (cause !== null) store.set(startupAtom, { status: 'failed', cause });
  dropDamagedWrite();
  return enqueue(async () => {
    if (store.get(startupAtom).status !== 'failed') {
      const db = currentDatabase();
      try {
        await db.withTransactionAsync(() => fill(db));
        return showStored(currentDatabase);
      } catch (error) {
        if (!isDamage(error)) throw error;
      }
    }
    await setDatabaseAside(fill);
    await detachDatabase();
    return showStored(openDatabase);
  });
}
