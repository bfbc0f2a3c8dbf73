import { atom } from 'jotai';

import { claimStorage } from '@/db/connect';
import { readCourse } from '@/db/courseStore';
import { type Database, isDamage } from '@/db/database';
import { eraseEverything } from '@/db/erase';
import { deleteAndReopen, NewerDatabaseError, openDatabase, type Opened, setDatabaseAside } from '@/db/open';

import { followAppearance } from './appearance';
import { followClock } from './clock';
import { send, showCourse } from './course';
import { showDaily } from './daily';
import { lossesAtom, repair, repairNow } from './damage';
import { letScreenDraw } from './drawing';
import { startPhoneServices } from './phone';
import { deviceSettings, showSettings } from './settings';
import {
  attachDatabase,
  currentDatabase,
  detachDatabase,
  enqueue,
  enqueueAhead,
  markDamaged,
  supersedeWrites,
  writeIfSound,
} from './storage';
import { store } from './store';

type Startup =
  | { status: 'opening' | 'ready' | 'otherTab' }
  | { status: 'upgrading'; percent: number }
  | { status: 'failed' | 'newer'; cause: string };

export const startupAtom = atom<Startup>({ status: 'opening' });

let started = false;
let following = false;

const isReady = (): boolean => store.get(startupAtom).status === 'ready';

/** False if what it reads is damaged. */
function showDailyIfSound(): Promise<boolean> {
  return showDaily().then(
    () => true,
    (error: unknown) => (isDamage(error) ? false : Promise.reject(error)),
  );
}

function catchUpWithClock(): void {
  if (!isReady()) return;
  void send({ type: 'tick' });
  void enqueue(async () => {
    if (await showDailyIfSound()) return;
    markDamaged();
    await repairNow();
  });
}

/** Puts all that can be read on screen, or else the fault. Call it inside `enqueue`. */
async function showStored(open: () => Opened | Promise<Opened>): Promise<void> {
  try {
    const { db, unwritable, losses: notUpgraded = [] } = await open();
    attachDatabase(db, repair);
    const [{ settings, course, losses }, dailySound] = await Promise.all([
      readCourse(db, deviceSettings()),
      showDailyIfSound(),
    ]);
    showSettings(settings);
    showCourse(course);
    store.set(lossesAtom, [...notUpgraded, ...losses]);
    if (unwritable || losses.length > 0 || !dailySound) {
      markDamaged();
      void enqueue(repairNow);
    }
  } catch (error) {
    await detachDatabase();
    const newer = error instanceof NewerDatabaseError;
    if (newer && error.language) showSettings({ ...deviceSettings(), lang: error.language });
    store.set(startupAtom, { status: newer ? 'newer' : 'failed', cause: String(error) });
    return;
  }
  store.set(startupAtom, { status: 'ready' });
  void send({ type: 'tick' });
  if (following) return;
  following = true;
  followClock(catchUpWithClock);
  startPhoneServices();
}

async function claimAndOpen(): Promise<Opened> {
  await claimStorage(() => store.set(startupAtom, { status: 'otherTab' }));
  return openDatabase(async (share, settings) => {
    const shown = store.get(startupAtom);
    const percent = Math.floor(100 * share);
    if (shown.status !== 'upgrading') showSettings(settings);
    else if (percent <= shown.percent) return;
    store.set(startupAtom, { status: 'upgrading', percent });
    await letScreenDraw();
  });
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

async function erasedDatabase(): Promise<Opened> {
  if (await writeIfSound(eraseEverything).catch(() => false)) return { db: currentDatabase() };
  // Deleting rows takes room for a journal, and deleting files takes none.
  await detachDatabase();
  return deleteAndReopen();
}

/** It also gets past a write that is failing. */
export function resetProgress(): Promise<void> {
  void enqueueAhead(async () => supersedeWrites());
  return enqueue(() => showStored(erasedDatabase));
}

/**
 * Swaps all records for those that `fill` writes, in one transaction. A file that cannot be used is set aside.
 * If it rejects, nothing has changed.
 */
export function replaceProgress(fill: (db: Database) => Promise<void> = eraseEverything): Promise<void> {
  const filled = enqueueAhead(async () => {
    const inPlace = store.get(startupAtom).status !== 'failed' && (await writeIfSound(fill));
    const db = inPlace ? currentDatabase() : await setDatabaseAside(fill);
    supersedeWrites();
    return { db, inPlace };
  });
  // Behind a failing write its own turn may be long in coming, and a failure must not wait for that.
  const shown = enqueue(async () => {
    const { db, inPlace } = await filled;
    if (!inPlace) await detachDatabase();
    await showStored(() => ({ db }));
  });
  return Promise.all([filled, shown]).then(() => undefined);
}
