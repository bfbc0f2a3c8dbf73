import { writeFileSync } from 'node:fs';

import { backupAfter, close, exportText, importText, restart, settled } from './app';

import { failAfter } from '@/db/__tests__/inspect';
import { countLost } from '@/features/backup/losses';
import { isoDate, utcDay } from '@/lib/calendar';
import { pick } from '@/lib/random';
import { seededRandom } from '@/lib/seeded';

import { exportBackup } from '../backup';
import { courseAtom, send } from '../course';
import { onboardedAtom } from '../courseViews';
import { sessionAtom } from '../session';
import { lossesAtom } from '../damage';
import { changeSettings, settingsAtom } from '../settings';
import { openStorage, startupAtom } from '../startup';
import { saveFaultAtom } from '../storage';
import { store } from '../store';
import { bytes, execute, leavesOf, PAGE_BYTES, rootOf, zeroPages } from './harm';
import { nextEvent } from './script';
import { device, pathOf } from './standIns';

const SWITCH_FILE = 'flag-learning-switch.db';
const nextTurn = () => new Promise((resume) => setImmediate(resume));
const rowsOn = (leaves) => leaves.reduce((sum, { ncell }) => sum + ncell, 0);

async function exported() {
  const { records, ...rest } = JSON.parse(await exportText());
  return rest;
}

function lost(losses = store.get(lossesAtom)) {
  const kinds = [...new Set(losses.map(({ of }) => of))];
  return Object.fromEntries(kinds.map((kind) => [kind, countLost(losses.filter(({ of }) => of === kind))]));
}

let backup, at, sound;

beforeAll(() => {
  backup = backupAfter(30);
  at = device.at;
});

beforeEach(async () => {
  device.at = at;
  await restart();
  await importText(backup);
  sound = await exported();
  await close();
});

/** Opens the app on damage, and gives what it said was lost and what it exports, which must last. */
async function openDamaged() {
  const damaged = bytes();
  expect(await restart()).toBe('ready');
  const [losses, left] = [lost(), await exported()];
  expect(await restart()).toBe('ready');
  expect([lost(), await exported()]).toEqual([{}, left]);
  expect(bytes().equals(damaged)).toBe(true);
  return { losses, left };
}

describe('one bad value', () => {
  const setBody = (name, body) => execute(`UPDATE documents SET body = ${body} WHERE name = '${name}'`);

  test('as the profile costs the profile', async () => {
    setBody('profile', "'{'");
    expect(await openDamaged()).toEqual({ losses: { profile: 1 }, left: { ...sound, profile: null } });
  });

  test('as the theme costs the theme, and not the language', async () => {
    setBody('settings', "json_set(body, '$.theme', 'sepia')");
    expect(await openDamaged()).toEqual({ losses: { settings: 1 }, left: sound });
    expect(store.get(settingsAtom)).toMatchObject({ lang: 'de', theme: 'system' });
  });

  test('as a card’s level costs that level', async () => {
    const [card, ...others] = sound.cards;
    execute(`UPDATE cards SET level = 'expert' WHERE iso2 = '${card.iso2}'`);
    const left = { ...sound, cards: [{ ...card, level: 'choice4' }, ...others] };
    expect(await openDamaged()).toEqual({ losses: { cardParts: 1 }, left });
  });

  test('as a card’s country costs that card', async () => {
    execute(`UPDATE cards SET iso2 = 'XX' WHERE iso2 = '${sound.cards[0].iso2}'`);
    expect(await openDamaged()).toEqual({
      losses: { cards: 1 },
      left: { ...sound, cards: sound.cards.slice(1) },
    });
  });

  test('in a trace costs that trace, and not its card', async () => {
    execute(`UPDATE traces SET body = '{' WHERE iso2 = '${sound.traces[0].iso2}'`);
    const left = { ...sound, traces: sound.traces.slice(1) };
    expect(await openDamaged()).toEqual({ losses: { cardParts: 1 }, left });
  });

  test('in an award costs that award', async () => {
    execute("UPDATE awards SET kind = 'cup' WHERE rowid = 1");
    expect(await openDamaged()).toEqual({
      losses: { awards: 1 },
      left: { ...sound, awards: sound.awards.slice(1) },
    });
  });

  test('in today’s Daily Flag costs that game', async () => {
    execute(
      `INSERT INTO dailyAttempts (date, iso2, guesses, solved) VALUES ('${isoDate(utcDay(at))}', 'FR', '[', 0)`,
    );
    expect(await openDamaged()).toEqual({ losses: { dailyAttempts: 1 }, left: sound });
  });

  test('as the preferences keeps every flag, and does not lead back to onboarding', async () => {
    setBody('preferences', "'{'");
    const { losses, left } = await openDamaged();
    expect([losses, { ...left, preferences: sound.preferences }]).toEqual([{ progress: 1 }, sound]);
    expect(store.get(onboardedAtom)).toBe(true);
  });

  test('in the log is left out of an export, which says so and imports', async () => {
    execute("UPDATE answers SET iso2 = 'XX' WHERE position = 3");
    await restart();
    expect(lost((await exportBackup(() => {})).losses)).toEqual({ answers: 1 });
    expect(await importText(await exportText())).toBeUndefined();
    expect((await exported()).answers).toEqual(sound.answers.toSpliced(2, 1));
  });
});

describe('zeroed pages', () => {
  test('of cards cost the cards on them', async () => {
    const [, leaf] = leavesOf('cards');
    zeroPages(leaf.pageno);
    const { losses, left } = await openDamaged();
    expect(losses).toEqual({ cards: leaf.ncell });
    expect(left.cards).toHaveLength(sound.cards.length - leaf.ncell);
    expect(sound.cards).toEqual(expect.arrayContaining(left.cards));
    expect({ ...left, cards: sound.cards }).toEqual(sound);
  });

  test('of an index cost nothing', async () => {
    zeroPages(rootOf('sqlite_autoindex_documents_1'), rootOf('sqlite_autoindex_dailyAttempts_1'));
    expect(await openDamaged()).toEqual({ losses: {}, left: sound });
  });

  test('amid the log cost an export only the answers on them', async () => {
    const [first, second, third, fourth] = leavesOf('answers');
    zeroPages(second.pageno, fourth.pageno);
    await restart();
    expect(lost((await exportBackup(() => {})).losses)).toEqual({ answers: rowsOn([second, fourth]) });
    const answers = sound.answers
      .toSpliced(rowsOn([first, second, third]), fourth.ncell)
      .toSpliced(first.ncell, second.ncell);
    expect(await exported()).toEqual({ ...sound, answers });
  });

  test('at the end of the log stop neither an export nor the next answer', async () => {
    const last = leavesOf('answers').slice(-2);
    zeroPages(...last.map(({ pageno }) => pageno));
    await restart();
    const answers = sound.answers.slice(0, -rowsOn(last));
    expect(lost((await exportBackup(() => {})).losses)).toEqual({ answers: null });
    expect(await exported()).toEqual({ ...sound, answers });

    const learner = seededRandom(1);
    await send({ type: 'learnMore' });
    while (store.get(lossesAtom).length === 0) await send(nextEvent(store.get(sessionAtom), learner));
    expect([lost(), store.get(sessionAtom)]).toEqual([{ answers: null }, expect.anything()]);
    const { cards } = store.get(courseAtom);
    await restart();
    expect(store.get(courseAtom).cards).toEqual(cards);
    expect((await exported()).answers.slice(0, -1)).toEqual(answers);
  });

  test('at the root of the log do not stop an import', async () => {
    zeroPages(rootOf('answers'));
    await restart();
    await importText(backup);
    expect(await exported()).toEqual(sound);
  });

  test('anywhere but the first leave an app that opens, invents nothing, and imports its own export', async () => {
    const [whole, switchFile] = [bytes(), bytes(SWITCH_FILE)];
    const random = seededRandom(4);
    const pages = Array.from({ length: whole.length / PAGE_BYTES - 1 }, (_, index) => index + 2);
    for (const page of pages) {
      writeFileSync(pathOf(), whole);
      writeFileSync(pathOf(SWITCH_FILE), switchFile);
      zeroPages(page, pick(pages, random));
      expect(await restart()).toBe('ready');
      const told = { ...lost(), ...lost((await exportBackup(() => {})).losses) };
      const left = await exported();
      for (const list of ['cards', 'traces', 'confusions', 'awards', 'dailyAttempts', 'answers']) {
        const known = new Set(sound[list].map((record) => JSON.stringify(record)));
        expect(left[list].filter((record) => !known.has(JSON.stringify(record)))).toEqual([]);
        expect([page, list, (list === 'traces' ? 'cardParts' : list) in told]).toEqual([
          page,
          list,
          left[list].length < sound[list].length,
        ]);
      }
      expect(await importText(await exportText())).toBeUndefined();
      await close();
    }
  });
});

test('a file that is cut short costs what was on its end', async () => {
  const last = leavesOf('answers').slice(-2);
  expect(last.at(-1).pageno * PAGE_BYTES).toBe(bytes().length);
  writeFileSync(pathOf(), bytes().subarray(0, -2 * PAGE_BYTES));
  const left = { ...sound, answers: sound.answers.slice(0, -rowsOn(last)) };
  expect(await openDamaged()).toEqual({ losses: { answers: null }, left });
});

test('the app is on screen before a repair reads the log', async () => {
  execute("UPDATE documents SET body = '{' WHERE name = 'profile'");
  const statuses = [];
  device.watch = (sql) => sql.includes('FROM answers') && statuses.push(store.get(startupAtom).status);
  await restart();
  expect(new Set(statuses)).toEqual(new Set(['ready']));
});

test('a change that comes before the repair does not cost the damaged file', async () => {
  execute("UPDATE documents SET body = '{' WHERE name = 'profile'");
  const damaged = bytes();
  await Promise.all([openStorage(), changeSettings({ theme: 'dark' })]);
  await restart();
  expect([store.get(settingsAtom).theme, bytes().equals(damaged)]).toEqual(['dark', true]);
});

test('a repair that fails at any statement loses nothing, lets the learner export, and is tried again', async () => {
  execute("UPDATE documents SET body = '{' WHERE name = 'profile'");
  const [damaged, switchFile] = [bytes(), bytes(SWITCH_FILE)];
  let failures = 0;
  for (; ; failures++) {
    writeFileSync(pathOf(SWITCH_FILE), switchFile);
    const failing = failAfter(failures);
    device.watch = (...statement) => store.get(startupAtom).status === 'ready' && failing(...statement);
    await openStorage();
    await nextTurn();
    device.watch = null;
    if (!store.get(saveFaultAtom)) break;
    expect(await exported()).toEqual({ ...sound, profile: null });
    await settled();
    await restart();
    expect([lost(), await exported()]).toEqual([{}, { ...sound, profile: null }]);
    await close();
  }
  expect(failures).toBeGreaterThan(10);
  expect(bytes().equals(damaged)).toBe(true);
});

describe.each([
  ['zeroed', () => bytes(SWITCH_FILE).fill(0)],
  ['emptied', () => ''],
])('a switch file that is %s', (_, harmed) => {
  test('costs nothing, whichever file is in use', async () => {
    for (const [name, lang] of [
      ['flag-learning.db', 'pl'],
      ['flag-learning-2.db', 'ja'],
      ['flag-learning.db', 'cs'],
    ]) {
      execute(
        `UPDATE documents SET body = json_set(body, '$.lang', '${lang}') WHERE name = 'settings'`,
        name,
      );
      writeFileSync(pathOf(SWITCH_FILE), harmed());
      expect(await restart()).toBe('ready');
      expect([lost(), await exported()]).toEqual([{}, { ...sound, settings: { ...sound.settings, lang } }]);
      await close();
      // Moves the app on to its other file.
      execute("UPDATE documents SET body = json_set(body, '$.theme', 'sepia') WHERE name = 'settings'", name);
      await restart();
      await close();
    }
  });

  test('does not hide a second file that carries no count', async () => {
    writeFileSync(pathOf('flag-learning-2.db'), bytes());
    writeFileSync(pathOf(), 'no database');
    writeFileSync(pathOf(SWITCH_FILE), harmed());
    expect(await restart()).toBe('ready');
    expect(await exported()).toEqual(sound);
  });
});
