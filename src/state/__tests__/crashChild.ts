// Answers through the real actions until it is killed, and prints a dot for each event that was confirmed.
import { readFileSync, writeSync } from 'node:fs';
import { flushCompileCache } from 'node:module';

import { seededRandom } from '@/lib/seeded';

import { send } from '../course';
import { sessionAtom } from '../session';
import { openStorage } from '../startup';
import { store } from '../store';
import { nextEvent } from './script';
import { device } from './standIns';

// A killed process would never write it.
flushCompileCache();

async function answerForever() {
  // Loaded ahead of time, it waits here for its turn.
  const { seed, ...setting } = JSON.parse(readFileSync(0, 'utf8'));
  Object.assign(device, setting);
  await openStorage();
  await send({ type: 'tick' });
  Math.random = seededRandom(seed);
  const learner = seededRandom(-seed);
  for (;;) {
    await send(nextEvent(store.get(sessionAtom), learner));
    writeSync(1, '.');
  }
}

void answerForever();
