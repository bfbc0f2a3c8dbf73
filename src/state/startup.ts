import { atom } from 'jotai';

import { readCourse } from '@/db/courseStore';
import { eraseEverything } from '@/db/erase';
import { openDatabase } from '@/db/open';
import { readDocuments } from '@/db/repositories/documents';

import { followAppearance } from './appearance';
import { followClock } from './clock';
import { send, showCourse } from './course';
import { showDaily } from './daily';
import { startPhoneServices } from './phone';
import { showSettings } from './settings';
import { attachDatabase, currentDatabase, enqueue, persist } from './storage';
import { store } from './store';

type Startup = { status: 'opening' | 'ready' } | { status: 'failed'; cause: string };

export const startupAtom = atom<Startup>({ status: 'opening' });

/** Puts what is stored on screen. Call it inside `enqueue`. */
async function showStored(): Promise<void> {
  const db = currentDatabase();
  const [{ settings }, course] = await Promise.all([readDocuments(db), readCourse(db), showDaily()]);
  showSettings(settings);
  showCourse(course);
}

function catchUpWithClock(): void {
  void send({ type: 'tick' });
  void enqueue(showDaily);
}

export async function openStorage(): Promise<void> {
  try {
    await enqueue(async () => {
      attachDatabase(await openDatabase());
      await showStored();
    });
  } catch (error) {
    store.set(startupAtom, { status: 'failed', cause: String(error) });
    return;
  }
  store.set(startupAtom, { status: 'ready' });
  void send({ type: 'tick' });
  followClock(catchUpWithClock);
  startPhoneServices();
}

export function startApp(): void {
  followAppearance();
  showSettings();
  void openStorage();
}

export function resetProgress(): Promise<void> {
  return enqueue(async () => {
    await persist(eraseEverything);
    await showStored();
  });
}
