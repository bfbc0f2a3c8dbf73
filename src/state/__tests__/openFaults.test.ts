import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { backupAfter, close, exportText, importText, restart, settled, storedCourse } from './app';

import { contentsOf, failAfter } from '@/db/__tests__/inspect';
import { MIGRATIONS } from '@/db/migrations';
import { seededRandom } from '@/lib/seeded';

import { courseAtom, send } from '../course';
import { onboardedAtom, sessionAtom } from '../courseViews';
import { changeSettings } from '../settings';
import { openStorage, replaceProgress, startupAtom, unreadableAtom } from '../startup';
import { store } from '../store';
import { nextEvent } from './script';
import { device, pathOf } from './standIns';

const PAGE_BYTES = 4096;
const bytes = (name) => readFileSync(pathOf(name));
const status = () => store.get(startupAtom).status;
const answersIn = (text) => JSON.parse(text).answers;

let backup;

beforeEach(async () => {
  await restart();
  backup = backupAfter(5);
  await importText(backup);
  await close();
});

function execute(sql) {
  const connection = new DatabaseSync(pathOf());
  const row = connection.prepare(sql).get();
  connection.close();
  return row;
}

function wipePageOf(table) {
  const { rootpage } = execute(`SELECT rootpage FROM sqlite_schema WHERE name = '${table}'`);
  writeFileSync(pathOf(), bytes().fill(0xff, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES));
}

const DAMAGE = {
  'a wiped header': () => writeFileSync(pathOf(), bytes().fill(0, 0, 100)),
  'a file cut short': () => writeFileSync(pathOf(), bytes().subarray(0, 3 * PAGE_BYTES)),
  'a wiped page of cards': () => wipePageOf('cards'),
  'a record out of range': () => execute('UPDATE cards SET difficulty = 99'),
  'a document that is no JSON': () => execute("UPDATE documents SET body = '{' WHERE name = 'progress'"),
};

test('a read that fails at any statement of the start lets nothing be written, and Retry mends it', async () => {
  const before = contentsOf(pathOf());
  let failures = 0;
  for (; ; failures++) {
    device.watch = failAfter(failures);
    if ((await restart()) === 'ready') break;
    expect(store.get(unreadableAtom)).toContain('disk is full');
    await expect(send({ type: 'skipScan' })).rejects.toThrow('not open');
    await expect(changeSettings({ theme: 'dark' })).rejects.toThrow('not open');
    expect(contentsOf(pathOf())).toEqual(before);
    await openStorage();
    expect(status()).toBe('ready');
    expect(Object.keys(store.get(courseAtom).cards)).toHaveLength(before.rows.cards.length);
  }
  expect(failures).toBeGreaterThan(5);
});

test.each(Object.keys(DAMAGE))('%s is left alone until an import sets it aside', async (kind) => {
  DAMAGE[kind]();
  const damaged = bytes();
  expect(await restart()).toBe('failed');
  await openStorage();
  expect(await importText('{}')).toEqual({ reason: 'foreign' });
  expect(status()).toBe('failed');
  expect(readdirSync(device.folder)).not.toContain('flag-learning-2.db');

  await importText(backup);
  expect(status()).toBe('ready');
  expect(await restart()).toBe('ready');
  expect(answersIn(await exportText())).toEqual(answersIn(backup));
  expect(bytes().equals(damaged)).toBe(true);
});

test('an import that fails over a damaged file does not set it aside', async () => {
  DAMAGE['a wiped header']();
  await restart();
  // The last statement is the switch to the new file, after the commits of the migration and the import.
  const isLast = () => device.watch?.failed === 'PRAGMA user_version = 1' && commits > MIGRATIONS.length;
  let commits = 0;
  for (let passes = 0; !isLast(); passes++) {
    if (device.watch?.failed === 'COMMIT') commits++;
    device.watch = failAfter(passes);
    await expect(importText(backup)).rejects.toThrow('disk is full');
    expect(await restart()).toBe('failed');
  }
});

test('starting again leads to onboarding, also after a second damage', async () => {
  for (const name of ['flag-learning.db', 'flag-learning-2.db']) {
    writeFileSync(pathOf(name), 'no database');
    expect(await restart()).toBe('failed');
    await replaceProgress();
    expect([status(), store.get(onboardedAtom)]).toEqual(['ready', false]);
    await send({ type: 'skipScan' });
    await restart();
    expect((await storedCourse()).progress.onboarded).toBe(true);
    expect(String(bytes(name))).toBe('no database');
    await close();
  }
});

describe('damage in the answer log, which the start does not read,', () => {
  beforeEach(async () => {
    wipePageOf('answers');
    expect(await restart()).toBe('ready');
  });

  test('is shown at the next answer, and an import gets past it', async () => {
    const learner = seededRandom(1);
    while (store.get(unreadableAtom) === null) {
      void send(nextEvent(store.get(sessionAtom), learner));
      await new Promise((resume) => setImmediate(resume));
    }
    expect(store.get(unreadableAtom)).toContain('malformed');
    await importText(backup);
    expect([store.get(unreadableAtom), store.get(sessionAtom)]).toEqual([null, null]);
    expect(answersIn(await exportText())).toEqual(answersIn(backup));
  });

  test('fails an export rather than shorten it, and does not stop an import', async () => {
    await expect(exportText()).rejects.toThrow('malformed');
    await importText(backup);
    await settled();
    expect(answersIn(await exportText())).toEqual(answersIn(backup));
  });
});

test('a database from a newer release keeps every byte', async () => {
  execute('PRAGMA user_version = 99');
  execute('PRAGMA journal_mode = DELETE');
  const before = bytes();
  expect(await restart()).toBe('newer');
  await expect(send({ type: 'skipScan' })).rejects.toThrow('not open');
  await expect(importText(backup)).rejects.toThrow('not open');
  expect(await restart()).toBe('newer');
  expect(bytes().equals(before)).toBe(true);
});
