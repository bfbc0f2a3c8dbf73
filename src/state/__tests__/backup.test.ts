import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { backupAfter, exportText, importText, restart, storedCourse } from './app';

import { COUNTRIES } from '@/countries/catalog';
import { LANGUAGES } from '@/countries/types';
import { contentsOf } from '@/db/__tests__/inspect';
import { MIGRATIONS } from '@/db/migrations';
import { FORMAT_VERSION } from '@/features/backup/format';
import { DAY_MS } from '@/lib/calendar';
import { pick } from '@/lib/random';
import { seededRandom } from '@/lib/seeded';

import { courseAtom, send } from '../course';
import { sessionAtom } from '../courseViews';
import { changeSettings, settingsAtom } from '../settings';
import { resetProgress } from '../startup';
import { store } from '../store';
import { nextEvent } from './script';
import { device, pathOf } from './standIns';

const FIXTURES = join(__dirname, '../../db/__tests__/fixtures');
const range = (length) => Array.from({ length }, (_, index) => index + 1);
const sortedBy = (key, list) => list.toSorted((one, other) => one[key].localeCompare(other[key]));

/** A file's records. Cards and confusions have no order of their own. */
function recordsIn(text) {
  const { version, exportedAt, records, cards, confusions, ...rest } = JSON.parse(text);
  return { ...rest, cards: sortedBy('iso2', cards), confusions: sortedBy('pairKey', confusions) };
}

/** Lessons, Fixes, changed settings, and a clock that mostly moves on but is sometimes wrong. */
async function playAtRandom(random) {
  const asides = () => [
    { type: 'startFix' },
    { type: 'setTyping', on: random() < 0.5 },
    { type: 'setParam', param: 'similarity', value: random() },
    { type: 'setStartContinent', continent: pick([null, 'AF', 'OC'], random) },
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
      for (const list of ['cards', 'confusions', 'awards', 'dailyAttempts']) {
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
  const few = JSON.parse(backupAfter(20)).answers;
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
  const { records, ...backup } = JSON.parse(backupAfter(10));
  const confusions = codes.flatMap((one) =>
    codes
      .filter((other) => one < other)
      .map((other) => ({ pairKey: `${one}-${other}`, count: 1, loweredDay: null })),
  );
  expect(await importText(JSON.stringify({ ...backup, confusions }))).toBeUndefined();
  expect(Object.keys((await storedCourse()).confusions)).toHaveLength((195 * 194) / 2);
});

test('a mended pair is stored until its day ends, and a confused one stays', async () => {
  await restart();
  const { records, ...backup } = JSON.parse(backupAfter(10));
  const loweredDay = backup.progress.today.day;
  const confusions = [
    { pairKey: 'HU-IT', count: 0, loweredDay },
    { pairKey: 'RO-TD', count: 1, loweredDay },
  ];
  await importText(JSON.stringify({ ...backup, confusions }));
  await restart();
  expect(JSON.parse(await exportText()).confusions).toEqual(confusions);
  device.at += DAY_MS;
  await restart();
  expect(JSON.parse(await exportText()).confusions).toEqual([confusions[1]]);
  expect(await storedCourse()).toEqual(store.get(courseAtom));
});

test('backups and the database share a format number', () => {
  expect(MIGRATIONS).toHaveLength(FORMAT_VERSION);
});

describe.each(range(FORMAT_VERSION))('format %i', (version) => {
  const text = readFileSync(join(FIXTURES, `format-${version}.json`), 'utf8');
  beforeEach(() => {
    device.at = Date.parse(JSON.parse(text).exportedAt);
  });

  test('its database opens with every record', async () => {
    copyFileSync(join(FIXTURES, `format-${version}.db`), pathOf());
    expect(await restart()).toBe('ready');
    expect(recordsIn(await exportText())).toMatchObject(recordsIn(text));
  });

  test('its backup imports with every record', async () => {
    await restart();
    expect(await importText(text)).toBeUndefined();
    expect(recordsIn(await exportText())).toMatchObject(recordsIn(text));
  });
});
