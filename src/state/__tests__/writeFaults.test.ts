import { backupAfter, exportText, importText, restart, settled, storedCourse } from './app';

import { contentsOf, failAfter } from '@/db/__tests__/inspect';
import { readNumber } from '@/db/database';
import { DAY_MS } from '@/lib/calendar';
import { seededRandom } from '@/lib/seeded';

import { courseAtom, send } from '../course';
import { onboardedAtom } from '../courseViews';
import { letScreenDraw } from '../drawing';
import { sessionAtom } from '../session';
import { changeSettings, settingsAtom } from '../settings';
import { resetProgress } from '../startup';
import { currentDatabase, saveFaultAtom } from '../storage';
import { store } from '../store';
import { nextEvent } from './script';
import { device, pathOf } from './standIns';

const stored = () => contentsOf(pathOf());
const nextTurn = () => new Promise((resume) => setImmediate(resume));
const ROLLBACKS = [{ rolledBack: false }, { rolledBack: true }];

/** Runs an action whose write fails at its first statement, then on retry at its second, and so on to the end. */
async function failEachStatement(action, options) {
  const before = stored();
  const failed = [];
  device.watch = failAfter(0, options);
  const done = action();
  // A right answer is drawn before its write begins.
  await nextTurn().then(letScreenDraw);
  for (await nextTurn(); store.get(saveFaultAtom); await nextTurn()) {
    expect(store.get(saveFaultAtom).cause).toContain('full');
    expect(stored()).toEqual(before);
    failed.push(device.watch.failed);
    const commitFailed = device.watch.failed === 'COMMIT';
    device.watch = commitFailed ? null : failAfter(failed.length, options);
    store.get(saveFaultAtom).retry();
  }
  device.watch = null;
  await done;
  return failed;
}

test.each(ROLLBACKS)(
  'an answer that fails at any statement is shown, kept and stored once (%j)',
  async (options) => {
    await restart();
    await send({ type: 'skipScan' });
    const learner = seededRandom(3);
    const statements = new Set();
    let answers = 0;
    // Until answers have touched every table: a stamp takes weeks.
    while (statements.size < 8) {
      const event = nextEvent(store.get(sessionAtom), learner);
      if (event.type === 'leave') device.at += 4 * DAY_MS;
      // An introduction is a row of the log too.
      if (store.get(sessionAtom)?.step?.kind === 'introduction') answers++;
      if (event.type !== 'answer') await send(event);
      else {
        const failed = await failEachStatement(() => send(event), options);
        for (const sql of failed) if (!sql.startsWith('DELETE')) statements.add(sql.split(' (')[0]);
        expect(stored().rows.answers).toHaveLength(++answers);
      }
    }
    const tables = ['answers', 'awards', 'cards', 'confusions', 'documents', 'traces'];
    expect([...statements].sort()).toEqual([
      'BEGIN',
      'COMMIT',
      ...tables.map((name) => `INSERT INTO ${name}`),
    ]);
    await send({ type: 'leave' });
    expect(await storedCourse()).toEqual(store.get(courseAtom));
  },
);

test('on a really full database the lesson waits, and all is stored in order once there is room', async () => {
  await restart();
  await send({ type: 'skipScan' });
  const db = currentDatabase();
  await db.execAsync(`PRAGMA max_page_count = ${await readNumber(db, 'PRAGMA page_count')}`);
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const learner = seededRandom(5);
  const asked = [];
  while (!store.get(saveFaultAtom)) {
    const session = store.get(sessionAtom);
    const event = nextEvent(session, learner);
    if (event.type === 'answer' || session?.step?.kind === 'introduction') asked.push(session.step.iso2);
    void send(event);
    await nextTurn();
    await jest.advanceTimersByTimeAsync(1);
  }
  const { step } = store.get(sessionAtom);
  void send({ type: 'next', stepId: step.id });
  void changeSettings({ theme: 'dark' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(store.get(saveFaultAtom).cause).toContain('database or disk is full');
  expect(store.get(sessionAtom).step).toBe(step);

  await db.execAsync('PRAGMA max_page_count = 100000');
  await jest.advanceTimersByTimeAsync(5000);
  jest.useRealTimers();
  await settled();
  expect(store.get(saveFaultAtom)).toBeNull();
  expect(store.get(sessionAtom).step).not.toBe(step);
  await restart();
  expect(stored().rows.answers.map(({ iso2 }) => iso2)).toEqual(asked);
  expect(store.get(settingsAtom).theme).toBe('dark');
});

test.each(ROLLBACKS)('an import that fails at any statement changes nothing (%j)', async (options) => {
  await restart();
  const incoming = backupAfter(90, { seed: 2 });
  await importText(backupAfter(5));
  const [before, shown] = [stored(), store.get(courseAtom)];
  for (let passes = 0; device.watch?.failed !== 'COMMIT'; passes++) {
    device.watch = failAfter(passes, options);
    await expect(importText(incoming)).rejects.toThrow('disk is full');
    expect(stored()).toEqual(before);
    expect(store.get(courseAtom)).toBe(shown);
  }
  expect(await importText(incoming)).toBeUndefined();
  expect(JSON.parse(await exportText()).answers).toEqual(JSON.parse(incoming).answers);
});

test('a reset clears every table and returns to onboarding, whichever of its statements fails', async () => {
  await restart();
  const backup = backupAfter(30);
  const failed = [];
  while (!failed.includes('COMMIT')) {
    await importText(backup);
    for (const rows of Object.values(stored().rows)) expect(rows).not.toEqual([]);
    device.watch = failAfter(failed.length);
    await resetProgress();
    failed.push(device.watch.failed);

    expect(store.get(onboardedAtom)).toBe(false);
    expect(store.get(settingsAtom).lang).toBe('en');
    await settled();
    for (const rows of Object.values(stored().rows)) expect(rows).toEqual([]);
  }
});
