import { writeFileSync } from 'node:fs';

import { backupAfter, close, exportText, importText, restart, storedCourse } from './app';

import { contentsOf, failAfter } from '@/db/__tests__/inspect';

import { courseAtom, send } from '../course';
import { onboardedAtom } from '../courseViews';
import { changeSettings, settingsAtom } from '../settings';
import { openStorage, replaceProgress, startupAtom } from '../startup';
import { store } from '../store';
import { bytes, execute, PAGE_BYTES } from './harm';
import { device, pathOf } from './standIns';

const status = () => store.get(startupAtom).status;
const answersIn = (text) => JSON.parse(text).answers;

let backup;

beforeEach(async () => {
  await restart();
  backup = backupAfter(5);
  await importText(backup);
  await close();
});

const DAMAGE = {
  'a wiped header': () => writeFileSync(pathOf(), bytes().fill(0, 0, 100)),
  'a wiped list of tables': () => writeFileSync(pathOf(), bytes().fill(0, 100, PAGE_BYTES)),
  'a file with every table wiped': () => writeFileSync(pathOf(), bytes().fill(0, PAGE_BYTES)),
};

test('a read that fails at any statement of the start lets nothing be written, and Retry mends it', async () => {
  const before = contentsOf(pathOf());
  let failures = 0;
  for (; ; failures++) {
    device.watch = failAfter(failures);
    if ((await restart()) === 'ready') break;
    expect(store.get(startupAtom).cause).toContain('disk is full');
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
  expect(bytes('flag-learning-2.db')).toHaveLength(0);

  await importText(backup);
  expect(status()).toBe('ready');
  expect(await restart()).toBe('ready');
  expect(answersIn(await exportText())).toEqual(answersIn(backup));
  expect(bytes().equals(damaged)).toBe(true);
});

test('an import that fails over a damaged file does not set it aside', async () => {
  DAMAGE['a wiped header']();
  await restart();
  // The last statement is the switch to the new file, after its mark.
  let marked = false;
  for (let passes = 0; !(marked && device.watch.failed.startsWith('PRAGMA user_version =')); passes++) {
    marked ||= device.watch?.failed.startsWith('PRAGMA application_id =');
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
    expect((await storedCourse()).preferences.onboarded).toBe(true);
    expect(String(bytes(name))).toBe('no database');
    await close();
  }
});

test('a failure at any statement of the first start leaves no half-made database', async () => {
  for (let passes = 0; device.watch?.failed !== 'COMMIT'; passes++) {
    writeFileSync(pathOf(), '');
    device.watch = failAfter(passes);
    expect(await restart()).toBe('failed');
    expect(contentsOf(pathOf())).toEqual({ version: 0, schema: [], rows: {} });
  }
  expect(await restart()).toBe('ready');
});

test('a database from a newer release keeps every byte', async () => {
  execute('PRAGMA user_version = 99');
  execute('PRAGMA journal_mode = DELETE');
  const before = bytes();
  expect(await restart()).toBe('newer');
  expect(store.get(settingsAtom).lang).toBe('de');
  await expect(send({ type: 'skipScan' })).rejects.toThrow('not open');
  await expect(importText(backup)).rejects.toThrow('not open');
  expect(await restart()).toBe('newer');
  expect(bytes().equals(before)).toBe(true);
});

test('a newer database whose language cannot be read asks for an update in the device’s', async () => {
  execute('PRAGMA user_version = 99');
  execute('DROP TABLE documents');
  expect([await restart(), store.get(settingsAtom).lang]).toEqual(['newer', 'en']);
});
