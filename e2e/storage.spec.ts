import { readFileSync } from 'node:fs';

import { fixturePath, format1Text } from '@/db/__tests__/format1';
import { FORMAT_VERSION } from '@/features/backup/format';
import { DAY_MS, utcDay } from '@/lib/calendar';

import { playHistory } from '../tools/testing/history';
import { App, START } from './support/App';
import { courseWith, dueCard } from './support/courses';
import { overwriteDatabase } from './support/overwriteDatabase';
import { backupOf, pickBackup, restore } from './support/restore';
import { expect, test } from './support/test';

const DAYS = 12;
const history = () => playHistory({ days: DAYS, startAt: START.getTime() - DAYS * DAY_MS });

async function openBackupScreen(app) {
  await app.tap('tab-more', 'open-Backup');
}

/** Exports from a tab, returns to Home, and gives the file's text. */
async function exportText(app) {
  await openBackupScreen(app);
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('export-backup')]);
  expect(download.suggestedFilename()).toMatch(/^flag-learning-\d{4}-\d\d-\d\d\.json$/);
  await app.tap('back', 'tab-home');
  return readFileSync(await download.path(), 'utf8');
}

async function exported(app) {
  const { exportedAt, ...records } = JSON.parse(await exportText(app));
  return records;
}

/** The log also holds introductions. */
const answersIn = ({ answers }) => answers.filter(({ correct }) => correct !== null);

async function answerSome(app, count) {
  const asked = [];
  while (asked.length < count) {
    const step = await app.nextQuestion();
    const correct = asked.length !== 1;
    await app.answer(step, correct);
    asked.push({ iso2: step.iso2, correct });
  }
  return asked;
}

test('a reload in the middle of a lesson keeps every answer that had moved on', async ({ app }) => {
  await app.openHome();
  await app.startLesson();
  const asked = await answerSome(app, 4);
  await app.restart();
  await expect(app.id('streak')).toContainText('1');
  expect(answersIn(await exported(app))).toMatchObject(asked);
});

test('export, reset and import bring back every record', async ({ app }) => {
  const { state, answers } = history();
  const dailyAttempts = [{ date: '2027-02-27', iso2: 'FR', guesses: ['IT', 'FR'], solved: true }];
  await restore(app, state, { answers, dailyAttempts, settings: { theme: 'dark' } });
  const text = await exportText(app);
  const { exportedAt, ...before } = JSON.parse(text);
  expect(before).toMatchObject({ answers, dailyAttempts, settings: { theme: 'dark' } });

  await app.tap('tab-more', 'open-CourseSettings', 'reset-progress', 'confirm-reset');
  await expect(app.id('onboarding')).toBeVisible();
  await app.page.reload();
  await app.tap('skip-mindscan');
  expect(await exported(app)).toMatchObject({ cards: [], answers: [], awards: [], dailyAttempts: [] });

  await openBackupScreen(app);
  await pickBackup(app, text);
  await expect(app.id('in-backup')).toContainText(`Flags started: ${before.cards.length}`);
  await expect(app.id('on-device')).toContainText('Flags started: 0');
  await app.tap('confirm-import');
  await expect(app.id('toast')).toContainText('Your progress is back');
  await app.restart();
  expect(await exported(app)).toEqual(before);
});

test('a refused or cancelled import changes nothing', async ({ app }) => {
  const { state, answers } = history();
  await app.openHome();
  const before = await exported(app);
  await openBackupScreen(app);
  const text = backupOf(state, { answers });
  for (const [content, cause] of [
    [text.slice(0, -100), 'cut short'],
    ['{"name": "shopping list"}', 'not a backup'],
    [text.replace(`"version": ${FORMAT_VERSION}`, '"version": 99'), 'newer version'],
    [text.replace(/"lessonLength":\d+/, '"lessonLength":400'), 'impossible value'],
    [text.replace(/^\{"iso2".*\n/m, ''), 'Records missing: 1'],
  ]) {
    await pickBackup(app, content);
    await expect(app.id('transfer-failure')).toContainText(cause);
    await app.tap('failure-action');
  }
  await pickBackup(app, text);
  await app.tap('cancel-import');
  await app.restart();
  expect(await exported(app)).toEqual(before);
});

test('a reload in the middle of an import leaves the earlier progress whole', async ({ app }) => {
  const { state, answers } = history();
  await restore(app, state, { answers });
  const before = await exported(app);
  await openBackupScreen(app);
  // More than SQLite's page cache holds, so that unfinished pages reach the file.
  const many = Array.from({ length: 100_000 }, (_, index) => answers[index % answers.length]);
  await pickBackup(app, backupOf({ ...state, cards: {} }, { answers: many }));
  await app.id('confirm-import').waitFor();
  await app.page.evaluate(() =>
    new MutationObserver((_, observer) => {
      if (Number(document.querySelector('[role=progressbar]')?.ariaValueNow ?? 0) < 50) return;
      observer.disconnect();
      // Stops the import where it stands, however long the reload takes to begin.
      Worker.prototype.postMessage = () => {};
      location.reload();
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] }),
  );
  await Promise.all([app.page.waitForEvent('load', { timeout: 60_000 }), app.tap('confirm-import')]);
  expect(await exported(app)).toEqual(before);
});

/** Leaves an answer waiting to be stored. Gives what makes room again. */
async function answerOnFullDisk({ app, context, baseURL }) {
  // Reviews only, so that the lesson's first write is an answer.
  const { state } = history();
  const time = START.getTime() + 30 * DAY_MS;
  await restore(app, { ...state, params: { ...state.params, newPerDay: 0 } }, { time });
  const devTools = await context.newCDPSession(app.page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  // An open file keeps the room that it was granted.
  await app.restart();
  await app.startLesson();
  await app.reply(await app.nextQuestion(), true);
  await expect(app.id('save-fault')).toBeVisible();
  return () => devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
}

test('a full disk lets the learner leave the lesson, export and reset', async ({ app, context, baseURL }) => {
  await answerOnFullDisk({ app, context, baseURL });
  await app.tap('leave-save-fault');
  await expect(app.id('save-fault-strip')).toBeVisible();
  expect((await exported(app)).answers).toHaveLength(1);
  await app.tap('tab-more', 'open-CourseSettings', 'reset-progress', 'confirm-reset');
  await expect(app.id('onboarding')).toBeVisible();
});

test('a full disk is shown, and the answer is stored once there is room', async ({
  app,
  context,
  baseURL,
}) => {
  const makeRoom = await answerOnFullDisk({ app, context, baseURL });
  await makeRoom();
  await expect(app.id('save-fault')).toBeHidden();
  await app.restart();
  expect((await exported(app)).answers).toHaveLength(1);
});

test('a second tab gets a plain message, and carries on once the first is closed', async ({
  app,
  context,
}) => {
  await app.openHome();
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.id('fault-otherTab')).toContainText('Already open in another tab');
  await app.startLesson();
  const asked = await answerSome(app, 1);
  await app.page.close();
  expect(answersIn(await exported(second))).toMatchObject(asked);
});

test('a damaged database offers Retry and Import, and is not replaced unasked', async ({ app }) => {
  const { state, answers } = history();
  await app.openHome();
  await overwriteDatabase(app, 0, [0]);
  await app.tap('show-detail');
  await expect(app.id('fault-open')).toContainText('not a database');
  await app.tap('retry-open');
  await app.page.reload();
  await expect(app.id('fault-open')).toBeVisible();

  await pickBackup(app, backupOf(state, { answers }));
  await expect(app.id('import-question')).toContainText('put aside');
  await app.tap('confirm-import');
  await expect(app.id('tab-home')).toBeVisible();
  await app.restart();
  expect((await exported(app)).answers).toEqual(answers);
});

test('a damaged page costs what was on it, and the app says so', async ({ app }) => {
  const { state, answers } = history();
  await restore(app, state, { answers });
  const before = await exported(app);
  // The confusions begin on the fifth page.
  await overwriteDatabase(app, 4 * 4096, [0]);
  await expect(app.id('losses')).toHaveText('Pairs of flags that you mix up: we can’t tell how many');
  await app.tap('failure-action');
  const left = await exported(app);
  expect(left).toEqual({ ...before, records: { ...before.records, confusions: 0 }, confusions: [] });
  await app.restart();
  expect(await exported(app)).toEqual(left);
});

test('a database from a newer release is left as it is', async ({ app }) => {
  const VERSION_BYTE = 63;
  const { state, answers } = history();
  await restore(app, state, { answers });
  const before = await exported(app);
  await overwriteDatabase(app, VERSION_BYTE, [99]);
  await expect(app.id('fault-newer')).toContainText('Please update the app');
  await overwriteDatabase(app, VERSION_BYTE, [FORMAT_VERSION]);
  expect(await exported(app)).toEqual(before);
});

test('a database and a backup of format 1 open whole, and alike', async ({ app }) => {
  const old = JSON.parse(format1Text());
  await app.openHome({ time: new Date(old.exportedAt) });
  await overwriteDatabase(app, 0, [...readFileSync(fixturePath(1, 'db'))]);
  // Its reminders are on, and this device has not been asked yet.
  await app.tap('reminders-accept');
  await expect(app.id('streak')).toContainText(String(old.progress.run.streak));
  const upgraded = await exported(app);
  const { settings, params, awards, answers, dailyAttempts } = old;
  expect(upgraded).toMatchObject({
    version: FORMAT_VERSION,
    settings,
    params,
    awards,
    answers,
    dailyAttempts,
  });
  const cards = old.cards.map(({ iso2, stability, dueAt, reps }) =>
    expect.objectContaining({ iso2, stability, dueAt, reps }),
  );
  expect(upgraded.cards).toEqual(expect.arrayContaining(cards));

  await app.tap('tab-more', 'open-CourseSettings', 'reset-progress', 'confirm-reset', 'open-restore');
  await pickBackup(app, format1Text());
  await app.tap('confirm-import');
  await app.id('tab-home').waitFor();
  await app.restart();
  expect(await exported(app)).toEqual(upgraded);
});

test.describe('a wrong clock', () => {
  const NOW = START.getTime();
  const HOUR_MS = 3_600_000;
  const YEAR_MS = 365 * DAY_MS;

  async function playAt(app, time, count) {
    await app.restart(time);
    await app.startLesson();
    return answerSome(app, count);
  }

  test('on which the app is only opened changes no record', async ({ app }) => {
    const { state, answers } = history();
    await restore(app, state, { answers });
    const [before, due] = [await exported(app), await app.id('due-count').innerText()];
    for (const time of [Date.parse('2001-01-01'), NOW + YEAR_MS, NOW + HOUR_MS]) await app.restart(time);
    await expect(app.id('due-count')).toHaveText(due, { useInnerText: true });
    expect(await exported(app)).toEqual(before);
  });

  test('a year ahead overnight costs no streak, strands no flag, and leaves no award in the future', async ({
    app,
  }) => {
    const { state, answers } = history();
    const ahead = NOW + YEAR_MS;
    const stamp = { id: 'stamp:TV', kind: 'stamp', iso2: 'TV', earnedAt: ahead, earnedDay: utcDay(ahead) };
    await restore(app, { ...state, awards: [...state.awards, stamp] }, { answers });
    const onWrongClock = await playAt(app, ahead, 2);
    await app.restart(NOW + HOUR_MS);
    await expect(app.id('streak')).toContainText(String(DAYS));

    const onRightClock = [
      ...(await playAt(app, NOW + DAY_MS, 1)),
      ...(await playAt(app, NOW + 2 * DAY_MS, 1)),
    ];
    await app.restart();
    await expect(app.id('streak')).toContainText(String(DAYS + 3));
    const after = await exported(app);
    expect(answersIn(after)).toMatchObject([...answersIn({ answers }), ...onWrongClock, ...onRightClock]);
    // The course's day moves on with the real one, so what was answered on the wrong clock comes back.
    expect(after.clock.day).toBe(utcDay(ahead) + 2);
    for (const { earnedDay } of after.awards) expect(earnedDay).toBeLessThanOrEqual(utcDay(NOW) + 2);
  });

  test.describe('after a flight west', () => {
    // Chromium lets only one session set the time zone.
    test.use({ timezoneId: '' });

    test('makes no flag that was just answered due again, and moves no award’s date', async ({
      app,
      context,
    }) => {
      const devTools = await context.newCDPSession(app.page);
      const flyTo = (timezoneId) => devTools.send('Emulation.setTimezoneOverride', { timezoneId });
      const morning = Date.parse('2027-03-10T08:00+13:00');
      const weak = ['FR', 'JP'].map((iso2) => dueCard(iso2, { stability: 0.2 }));
      await flyTo('Pacific/Auckland');
      await restore(app, courseWith(weak, { params: { newPerDay: 0 } }), { time: morning });
      await app.startLesson();
      await app.finishLesson();
      await app.restart();
      const before = await exported(app);
      expect(before).toMatchObject({
        clock: { utcOffset: 13 * 60 },
        awards: expect.arrayContaining([expect.anything()]),
      });

      await flyTo('Pacific/Honolulu');
      await app.restart(morning + 9 * HOUR_MS);
      await expect(app.id('plan-done')).toBeVisible();
      await app.startLesson();
      await answerSome(app, 1);
      await app.restart();
      const after = await exported(app);
      expect(after.answers.at(-1).utcOffset).toBe(-10 * 60);
      expect(after.today).toMatchObject({ day: before.today.day, reviews: before.today.reviews });
      expect(after.awards).toEqual(expect.arrayContaining(before.awards));
    });
  });
});
