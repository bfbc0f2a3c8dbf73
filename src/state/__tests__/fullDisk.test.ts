import { backupAfter, exportText, importText, restart, settled } from './app';

import { contentsOf } from '@/db/__tests__/inspect';
import { DAY_MS } from '@/lib/calendar';
import { seededRandom } from '@/lib/seeded';

import { exportBackup } from '../backup';
import { courseAtom, send } from '../course';
import { onboardedAtom } from '../courseViews';
import { letScreenDraw } from '../drawing';
import { sessionAtom } from '../session';
import { changeSettings, settingsAtom } from '../settings';
import { resetProgress, startupAtom } from '../startup';
import { saveFaultAtom, saveFaultSetAsideAtom } from '../storage';
import { store } from '../store';
import { nextEvent } from './script';
import { device, pathOf } from './standIns';

const nextTurn = () => new Promise((resume) => setImmediate(resume));
const storedLog = () => contentsOf(pathOf()).rows.answers;

let logged;

/** An answer waits to be stored, in a file that takes no write at all. A new file would fit in its place. */
beforeEach(async () => {
  await restart();
  await importText(backupAfter(5));
  device.at += 30 * DAY_MS;
  const learner = seededRandom(2);
  let event;
  while ((event = nextEvent(store.get(sessionAtom), learner)).type !== 'answer') await send(event);
  logged = storedLog().length;
  let full;
  device.watch = (sql, connection) => {
    full ??= connection;
    if (connection === full && /^(INSERT|DELETE)/.test(sql)) throw new Error('database or disk is full');
  };
  void send(event);
  await nextTurn();
  await letScreenDraw();
  expect(store.get(saveFaultAtom)).not.toBeNull();
});

async function makeRoom() {
  await nextTurn();
  device.watch = null;
  store.get(saveFaultAtom).retry();
  await settled();
}

test('the learner can leave the lesson, and the answer is stored once there is room', async () => {
  await send({ type: 'leave' });
  expect(store.get(sessionAtom)).toBeNull();
  await makeRoom();
  expect([store.get(sessionAtom), storedLog().length]).toEqual([null, logged + 1]);
});

test('the notice comes back when the learner asks for something that has to wait', async () => {
  store.set(saveFaultSetAsideAtom, true);
  void send({ type: 'tick' });
  await send({ type: 'leave' });
  expect(store.get(saveFaultSetAsideAtom)).toBe(true);
  void send({ type: 'startLesson' });
  expect(store.get(saveFaultSetAsideAtom)).toBe(false);
  await makeRoom();
});

test('an export holds the answer that is not stored yet', async () => {
  const text = await exportText();
  expect(JSON.parse(text).answers).toHaveLength(logged + 1);
  await makeRoom();
  expect(await exportText()).toBe(text);
});

test.each([
  ['full', 'write failed: ENOSPC (No space left on device)'],
  ['write', 'open failed: EACCES (Permission denied)'],
])('an export that cannot be written says that the cause is "%s"', async (reason, message) => {
  device.onWrite = () => {
    throw new Error(message);
  };
  await expect(exportBackup(() => {})).rejects.toMatchObject({ reason, message });
  await makeRoom();
});

test('a reset goes through, and what waited is not written after it', async () => {
  const waiting = changeSettings({ theme: 'dark' });
  await resetProgress();
  await waiting;
  expect([store.get(saveFaultAtom), store.get(sessionAtom), store.get(onboardedAtom)]).toEqual([
    null,
    null,
    false,
  ]);
  await send({ type: 'skipScan' });
  await restart();
  expect([storedLog(), store.get(courseAtom).cards, store.get(onboardedAtom)]).toEqual([[], {}, true]);
  expect(store.get(settingsAtom).theme).toBe('system');
});

test('a reset that leaves no room for an empty file still erases, and is saved once there is room', async () => {
  device.watch = (sql, connection) => {
    if (connection.location() && /^\s*(INSERT|DELETE|CREATE)/.test(sql))
      throw new Error('database or disk is full');
  };
  await resetProgress();
  expect([store.get(startupAtom).status, store.get(onboardedAtom)]).toEqual(['ready', false]);
  void send({ type: 'skipScan' });
  await makeRoom();
  await restart();
  expect([store.get(courseAtom).cards, store.get(onboardedAtom)]).toEqual([{}, true]);
});

test('an import that does not fit says so at once, and keeps the answer that waits', async () => {
  await expect(importText(backupAfter(2))).rejects.toThrow('disk is full');
  await makeRoom();
  expect(storedLog()).toHaveLength(logged + 1);
});

test('an import that fits replaces the answer that waits', async () => {
  const backup = backupAfter(2);
  const refuse = device.watch;
  let erased = false;
  device.watch = (sql, connection) =>
    (erased ||= sql.startsWith('DELETE FROM cards')) || refuse(sql, connection);
  await importText(backup);
  expect(store.get(saveFaultAtom)).toBeNull();
  expect(JSON.parse(await exportText()).answers).toEqual(JSON.parse(backup).answers);
});
