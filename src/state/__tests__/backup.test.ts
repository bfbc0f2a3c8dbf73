import { copyFileSync, readFileSync } from 'node:fs';

import { backupAfter, exportText, importText, restart, storedCourse } from './app';

import { COUNTRIES } from '@/countries/catalog';
import { LANGUAGES } from '@/countries/types';
import { fixturePath } from '@/db/__tests__/format1';
import { contentsOf } from '@/db/__tests__/inspect';
import { FORMAT_VERSION } from '@/features/backup/format';
import { DAY_MS } from '@/lib/calendar';
import { pick } from '@/lib/random';
import { seededRandom } from '@/lib/seeded';

import { courseAtom, send } from '../course';
import { sessionAtom } from '../session';
import { changeSettings, settingsAtom } from '../settings';
import { resetProgress } from '../startup';
import { store } from '../store';
import { nextEvent } from './script';
import { device, pathOf } from './standIns';

const range = (length) => Array.from({ length }, (_, index) => index + 1);

/** Lessons, Fixes, changed settings, and a clock that mostly moves on but is sometimes wrong. */
async function playAtRandom(random) {
  const asides = () => [
    { type: 'startFix' },
    { type: 'setTyping', on: random() < 0.5 },
    { type: 'setParam', param: 'similarity', value: random() },
    { type: 'setFocus', continent: pick([null, 'AF', 'OC'], random) },
  ];
  await send({ type: pick(['startScan', 'skipScan'], random) });
  await changeSettings({ lang: pick(LANGUAGES, random), reminderOn: random() < 0.5 });
  for (let left = 30 + random() * 600; left > 0; left--) {
    if (random() < 0.03) {
      device.at += pick([1, 1, 2, 9, 30, 365, -300], random) * DAY_MS;
      await send({ type: 'leave' });
      await send(pick(asides(), random));
    }
    await send(nextEvent(store.get(sessionAtom), random));
  }
  await send({ type: 'leave' });
  await send({ type: 'tick' });
}

test.each(range(25))('export, reset and import give back random history %i', async (seed) => {
  await restart();
  await playAtRandom(seededRandom(seed));
  const shown = () => [store.get(courseAtom), store.get(settingsAtom)];
  const [before, text] = [shown(), await exportText()];
  await resetProgress();
  expect(await importText(text)).toBeUndefined();
  expect(shown()).toEqual(before);
  await restart();
  expect(shown()).toEqual(before);
  expect(await exportText()).toBe(text);
});

function damaged(text, random) {
  const at = Math.floor(random() * text.length);
  const values = [...text.matchAll(/(?<=":\s?)("[^"]*"|[-\d.]+|true|false|null)/g)];
  const { index, 0: value } = pick(values, random);
  const odd = [
    '-1',
    '1e999',
    '0.5',
    '9e15',
    'null',
    '"XX"',
    '""',
    '[]',
    '{}',
    'true',
    `"'); DROP TABLE cards"`,
  ];
  const lines = text.split('\n');
  const line = Math.floor(random() * lines.length);
  const ways = [
    () => text.slice(0, at),
    () => text.slice(0, at) + text.slice(at + 1 + random() * 500),
    () => text.slice(0, at) + String.fromCharCode(random() * 256) + text.slice(at + 1),
    () => text.slice(0, index) + pick(odd, random) + text.slice(index + value.length),
    () => lines.toSpliced(line, 1).join('\n'),
    () => lines.toSpliced(line, 0, lines[line]).join('\n'),
  ];
  return pick(ways, random)();
}

test('a damaged backup is refused with nothing changed, or else is still valid and comes in whole', async () => {
  await restart();
  const [own, sound] = [backupAfter(2, { seed: 1 }), backupAfter(3)];
  await importText(own);
  const before = contentsOf(pathOf());
  const random = seededRandom(11);
  const reasons = new Set();
  for (let left = 400; left > 0; left--) {
    const text = damaged(sound, random);
    const refusal = await importText(text);
    if (refusal) reasons.add(refusal.reason);
    else {
      expect(await restart()).toBe('ready');
      const [found, given] = [JSON.parse(await exportText()), JSON.parse(text)];
      expect(given.answers).toMatchObject(found.answers);
      for (const list of ['cards', 'traces', 'confusions', 'awards', 'dailyAttempts']) {
        expect(found[list]).toHaveLength(given[list].length);
      }
      await send({ type: 'startLesson' });
      await importText(own);
    }
    expect(contentsOf(pathOf())).toEqual(before);
  }
  expect([...reasons]).toEqual(expect.arrayContaining(['broken', 'invalid', 'short']));
});

test('100,000 answers go in and out with progress, and a restart keeps them without reading them', async () => {
  await restart();
  await importText(backupAfter(20));
  const few = JSON.parse(await exportText()).answers;
  const answers = range(100_000).map((ms) => ({ ...few[ms % few.length], ms }));
  const [coming, going] = [[], []];
  await importText(backupAfter(20, { answers }), (share) => coming.push(share));

  const statements = [];
  device.watch = (sql) => statements.push(sql);
  expect(await restart()).toBe('ready');
  expect(statements.join()).toContain('cards');
  expect(statements.join()).not.toContain('answers');

  const text = await exportText((share) => going.push(share));
  expect(JSON.stringify(JSON.parse(text).answers) === JSON.stringify(answers)).toBe(true);
  expect(going).toEqual([0, ...range(100).map((percent) => percent / 100)]);
  expect(coming.slice(-100)).toEqual(range(100).map((percent) => (percent - 1) / 100));
});

test('every pair of countries fits in one import', async () => {
  await restart();
  const codes = COUNTRIES.map(({ iso2 }) => iso2);
  const backup = JSON.parse(backupAfter(10));
  const confusions = codes.flatMap((one) =>
    codes.filter((other) => one < other).map((other) => ({ pairKey: `${one}-${other}`, count: 1 })),
  );
  const records = { ...backup.records, confusions: confusions.length };
  expect(await importText(JSON.stringify({ ...backup, records, confusions }))).toBeUndefined();
  expect(Object.keys((await storedCourse()).confusions)).toHaveLength((195 * 194) / 2);
});

test('a pair that a lesson mends leaves the database, and the others stay', async () => {
  await restart();
  const backup = JSON.parse(backupAfter(10));
  const confusions = [
    { pairKey: 'FR-US', count: 1 },
    { pairKey: 'TO-TV', count: 500 },
  ];
  await importText(JSON.stringify({ ...backup, records: { ...backup.records, confusions: 2 }, confusions }));
  const learner = seededRandom(1);
  const pairs = () => Object.keys(store.get(courseAtom).confusions);
  for (let before = pairs(); before.every((pair) => pairs().includes(pair));) {
    before = pairs();
    const event = nextEvent(store.get(sessionAtom), learner);
    if (event.type === 'leave') device.at += DAY_MS;
    await send(event);
  }
  expect(pairs()).toContain('TO-TV');
  expect((await storedCourse()).confusions).toEqual(store.get(courseAtom).confusions);
});

// Those of earlier formats are in upgrade.test.ts.
describe('the fixtures of the current format', () => {
  const text = readFileSync(fixturePath(FORMAT_VERSION, 'json'), 'utf8');
  beforeEach(() => {
    device.at = Date.parse(JSON.parse(text).exportedAt);
  });

  test('have the tables that a first start makes', async () => {
    await restart();
    const { version, schema } = contentsOf(fixturePath(FORMAT_VERSION, 'db'));
    expect(contentsOf(pathOf())).toMatchObject({ version, schema });
    expect(version).toBe(FORMAT_VERSION);
  });

  test('open with every record', async () => {
    copyFileSync(fixturePath(FORMAT_VERSION, 'db'), pathOf());
    expect(await restart()).toBe('ready');
    expect(await exportText()).toBe(text);
  });

  test('import with every record', async () => {
    await restart();
    expect(await importText(text)).toBeUndefined();
    expect(await exportText()).toBe(text);
  });
});
