import { atom } from 'jotai';

import { copyReadable } from '@/db/backupStore';
import type { Database } from '@/db/database';
import { setDatabaseAside } from '@/db/open';
import type { Loss } from '@/features/backup/losses';

import { courseAsStored } from './course';
import { showDaily } from './daily';
import { settingsAtom } from './settings';
import { persist } from './storage';
import { store } from './store';

/** What damage has cost, until the learner has read it. */
export const lossesAtom = atom<Loss[]>([]);

/** The course and the settings come from memory, so damage that happens while the app is open costs none of them. */
export async function repair(damaged: Database): Promise<Database> {
  const losses: Loss[] = [];
  const held = { course: courseAsStored(), settings: store.get(settingsAtom) };
  const sound = await setDatabaseAside((db) => copyReadable(damaged, db, held, losses));
  store.set(lossesAtom, (earlier) => earlier.concat(losses));
  return sound;
}

/** Repairs a database that is marked as damaged, unless a write has done so. Call it inside `enqueue`. */
export async function repairNow(): Promise<void> {
  await persist(async () => {});
  await showDaily();
}
