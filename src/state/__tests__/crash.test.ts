import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { close, restart, storedCourse } from './app';

import { countAnswers } from '@/db/repositories/answers';
import { advance } from '@/features/course';
import { DAY_MS } from '@/lib/calendar';
import { seededRandom } from '@/lib/seeded';

import { send } from '../course';
import { currentDatabase } from '../storage';
import { bundleChild } from './bundle';
import { nextEvent } from './script';
import { device, pathOf, readClock } from './standIns';

const KILLS = 200;
const MOST_EVENTS = 30;
const LOADED_AHEAD = 2;

/** Lets the child answer, kills it, and gives the number of events that it had confirmed. */
async function runAndKill(child, seed, random) {
  let confirmed = 0;
  const closed = once(child, 'close');
  const wanted = 1 + random() * MOST_EVENTS;
  const underWay = new Promise((reached) =>
    child.stdout.on('data', (dots) => (confirmed += dots.length) >= wanted && reached()),
  );
  child.stdin.end(JSON.stringify({ folder: device.folder, at: device.at, seed }));
  await Promise.race([underWay, closed]);
  await sleep(1 + random() * 3);
  child.kill('SIGKILL');
  expect(await closed).toEqual([null, 'SIGKILL']);
  return confirmed;
}

/** The records after each event of the child's script, worked out with no storage. */
function* replay(state, seed) {
  const [random, learner] = [seededRandom(seed), seededRandom(-seed)];
  for (let answers = []; ;) {
    const next = advance(state, nextEvent(state.session, learner), readClock(), random);
    state = next.state;
    answers = [...answers, ...next.records.answers.map(({ id }) => id)];
    yield { course: { ...state, session: null }, answers };
  }
}

test(`killed at ${KILLS} random moments, the app reopens with every confirmed answer and no half of one`, async () => {
  const script = await bundleChild(require.resolve('./crashChild'));
  const env = { NODE_COMPILE_CACHE: pathOf('compiled') };
  const load = () => spawn(process.execPath, [script], { env, stdio: ['pipe', 'pipe', 'inherit'] });
  const waiting = Array.from({ length: LOADED_AHEAD }, load);
  const random = seededRandom(7);
  let logged = 0;
  await restart();
  await send({ type: 'skipScan' });

  try {
    for (let seed = 1; seed <= KILLS; seed++) {
      device.at += DAY_MS;
      await send({ type: 'tick' });
      const before = await storedCourse();
      await close();
      waiting.push(load());
      const confirmed = await runAndKill(waiting.shift(), seed, random);

      expect(await restart()).toBe('ready');
      const db = currentDatabase();
      const rows = await db.getAllAsync('SELECT id FROM answers WHERE position > ? ORDER BY position', [
        logged,
      ]);
      const found = { course: await storedCourse(), answers: rows.map(({ id }) => id) };
      // The event under way may have been stored as well, but then all of it.
      const allowed = replay(before, seed)
        .drop(confirmed - 1)
        .take(2)
        .toArray();
      expect(allowed).toContainEqual(found);
      logged += rows.length;
    }
  } finally {
    for (const child of waiting) child.kill();
  }
  expect(await countAnswers(currentDatabase())).toBe(logged);
  expect(logged).toBeGreaterThan(KILLS);
  expect(await currentDatabase().getAllAsync('PRAGMA integrity_check', [])).toEqual([
    { integrity_check: 'ok' },
  ]);
}, 300_000);
