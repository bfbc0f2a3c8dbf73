import { spawnSync } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';

import { close, exportText, importText, restart, settled } from './app';

import { format1Text, longLog, writeFormat1 } from '@/db/__tests__/format1';
import { contentsOf, failAfter } from '@/db/__tests__/inspect';
import { seededRandom } from '@/lib/seeded';

import { courseAtom, send } from '../course';
import { onboardedAtom } from '../courseViews';
import { sessionAtom } from '../session';
import { lossesAtom } from '../damage';
import { settingsAtom } from '../settings';
import { openStorage, startupAtom } from '../startup';
import { saveFaultAtom } from '../storage';
import { store } from '../store';
import { bundleChild } from './bundle';
import { bytes, execute, leavesOf, PAGE_BYTES, zeroPages } from './harm';
import { nextEvent } from './script';
import { device, pathOf } from './standIns';

const old = JSON.parse(format1Text());
const LISTS = ['cards', 'confusions', 'awards', 'dailyAttempts', 'answers'];
const exported = async () => JSON.parse(await exportText());
const lost = () => [...new Set(store.get(lossesAtom).map(({ of }) => of))];
const nextTurn = () => new Promise((resume) => setImmediate(resume));

/** Leaves the device as format 1 left it. */
async function installFormat1(answers) {
  await close();
  for (const name of readdirSync(device.folder)) if (name.includes('.db')) rmSync(pathOf(name));
  writeFormat1(pathOf(), answers);
}

let whole;

beforeEach(async () => {
  device.at = Date.parse(old.exportedAt);
  await installFormat1();
  await restart();
  whole = await exported();
  await installFormat1();
});

test('a database is upgraded in place, once, and to the same records as its backup', async () => {
  const statuses = new Set();
  const stop = store.sub(startupAtom, () => statuses.add(store.get(startupAtom).status));
  await restart();
  stop();
  expect([lost(), statuses.has('upgrading')]).toEqual([[], false]);
  const { version, schema } = contentsOf(pathOf());
  expect({ version, schema }).toEqual({
    version: 2,
    schema: contentsOf('src/db/__tests__/fixtures/format-2.db').schema,
  });
  expect(whole).toMatchObject({
    settings: old.settings,
    dailyAttempts: old.dailyAttempts,
    answers: old.answers,
  });

  const statements = [];
  device.watch = (sql) => statements.push(sql);
  await restart();
  expect(statements.join()).not.toMatch(/answers|BEGIN/);
  await importText(format1Text());
  expect(await exported()).toEqual(whole);
});

test('the course carries on after an upgrade', async () => {
  await restart();
  const learner = seededRandom(1);
  for (let left = 100; left > 0; left--) await send(nextEvent(store.get(sessionAtom), learner));
  const course = { ...store.get(courseAtom), session: null };
  await restart();
  expect([store.get(courseAtom), lost()]).toEqual([course, []]);
  expect((await exported()).answers.length).toBeGreaterThan(old.answers.length + 20);
});

test('a database that never got past the first screen opens there, in the device’s language', async () => {
  for (const table of [...LISTS, 'documents']) execute(`DELETE FROM ${table}`);
  expect(await restart()).toBe('ready');
  expect([store.get(onboardedAtom), store.get(settingsAtom).lang, lost()]).toEqual([false, 'en', []]);
});

test('100,000 answers are upgraded under a bar that only rises, in the learner’s language', async () => {
  const answers = longLog(100_000);
  await installFormat1(answers);
  const shown = [];
  const stop = store.sub(startupAtom, () =>
    shown.push({ ...store.get(startupAtom), ...store.get(settingsAtom) }),
  );
  await openStorage();
  stop();
  expect(shown.pop().status).toBe('ready');
  expect(shown).toMatchObject(
    Array.from({ length: 100 }, (_, percent) => ({ status: 'upgrading', percent, lang: 'cs' })),
  );
  const text = await exportText();
  const kept = JSON.parse(text).answers.map(({ utcOffset, options, direction, gaveUp, ...row }) => row);
  expect(JSON.stringify(kept) === JSON.stringify(answers)).toBe(true);
  await importText(JSON.stringify({ ...old, answers }));
  expect((await exportText()) === text).toBe(true);
});

test.each([
  ['sound', () => {}],
  ['damaged', () => execute("UPDATE documents SET body = '{' WHERE name = 'profile'")],
])('killed at any write of a %s file’s upgrade, the app opens whole the next time', async (_, harm) => {
  const script = await bundleChild(require.resolve('./upgradeChild'));
  const env = { NODE_COMPILE_CACHE: pathOf('compiled') };
  const install = () => installFormat1(longLog(1500)).then(harm);
  await install();
  const statements = [];
  device.watch = (sql, connection) => statements.push(connection.location() && !/^SELECT/.test(sql));
  await restart();
  device.watch = null;
  const expected = await exportText();
  const writes = statements.flatMap((isWrite, place) => (isWrite ? [place] : []));
  expect(writes.length).toBeGreaterThan(15);
  for (const place of writes) {
    await install();
    const { signal } = spawnSync(process.execPath, [script, device.folder, place], { env });
    expect([place, signal, await restart()]).toEqual([place, 'SIGKILL', 'ready']);
    expect((await exportText()) === expected).toBe(true);
  }
});

test.each([false, true])('a failure at any statement loses nothing (rolled back: %s)', async (rolledBack) => {
  for (let [passes, failing] = [0, null]; failing?.failed !== 'COMMIT'; passes++) {
    await installFormat1();
    const before = contentsOf(pathOf());
    failing = failAfter(passes, { rolledBack });
    device.watch = (sql, connection) =>
      connection.location()?.endsWith('learning.db') && failing(sql, connection);
    const status = await restart();
    expect(contentsOf(pathOf())).toEqual(before);
    if (status === 'failed') await openStorage();
    expect(await exported()).toEqual(whole);
  }
});

test('on a full disk the progress opens and exports, and is stored once there is room', async () => {
  const before = bytes();
  device.watch = (sql, connection) => {
    if (connection.location() && /^\s*(INSERT|CREATE)/.test(sql)) throw new Error('database or disk is full');
  };
  await openStorage();
  await nextTurn();
  expect([store.get(startupAtom).status, store.get(saveFaultAtom)]).toEqual(['ready', expect.anything()]);
  expect(await exported()).toEqual(whole);
  await nextTurn();
  device.watch = null;
  store.get(saveFaultAtom).retry();
  await settled();
  await restart();
  expect([await exported(), bytes().equals(before)]).toEqual([whole, true]);
});

describe('a damaged database', () => {
  /** Gives what was said to be lost, and what is left, which must last. The file keeps every byte. */
  async function openDamaged() {
    const damaged = bytes();
    expect(await restart()).toBe('ready');
    const [losses, left] = [lost(), await exported()];
    await restart();
    expect([lost(), await exported(), bytes().equals(damaged)]).toEqual([[], left, true]);
    return { losses, left };
  }

  test('loses only the field that is bad', async () => {
    execute("UPDATE documents SET body = json_set(body, '$.startContinent', 7) WHERE name = 'progress'");
    execute("UPDATE cards SET level = 'expert' WHERE level = 'choice4'");
    expect(await openDamaged()).toEqual({ losses: ['progress', 'cardParts'], left: whole });
  });

  test('without its progress keeps every flag and trace, and does not lead back to onboarding', async () => {
    execute("UPDATE documents SET body = '{' WHERE name = 'progress'");
    const { cards, traces, awards, answers, clock } = whole;
    expect(await openDamaged()).toMatchObject({
      losses: ['progress'],
      left: { cards, traces, awards, answers, clock, preferences: { onboarded: true } },
    });
  });

  test('that is cut short loses what was on its end', async () => {
    await installFormat1(longLog(500));
    const last = leavesOf('answers').at(-1);
    writeFileSync(pathOf(), bytes().subarray(0, -PAGE_BYTES));
    const { losses, left } = await openDamaged();
    expect([losses, left.records]).toEqual([['answers'], { ...whole.records, answers: 500 - last.ncell }]);
  });

  test('opens with any page but the first zeroed, and names each list that is shorter', async () => {
    for (let page = 2, pages = bytes().length / PAGE_BYTES; page <= pages; page++) {
      await installFormat1();
      zeroPages(page);
      const { losses, left } = await openDamaged();
      const shorter = LISTS.filter((list) => left[list].length < whole[list].length);
      expect([page, LISTS.filter((list) => losses.includes(list))]).toEqual([page, shorter]);
      expect(await importText(await exportText())).toBeUndefined();
    }
  });

  test('with nothing readable is left alone', async () => {
    writeFileSync(pathOf(), bytes().fill(0, PAGE_BYTES));
    const damaged = bytes();
    expect([await restart(), bytes().equals(damaged)]).toEqual(['failed', true]);
  });
});
