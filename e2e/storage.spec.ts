import { readFileSync } from 'node:fs';

import { DAY_MS } from '@/lib/calendar';

import { playHistory } from '../tools/testing/history';
import { App, START } from './support/App';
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
  expect((await exported(app)).answers).toMatchObject(asked);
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
    [text.replace('"version": 1', '"version": 99'), 'newer version'],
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
  // An export also waits for the new day's own write.
  expect((await exported(app)).answers).toEqual([]);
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
  expect((await exported(second)).answers).toMatchObject(asked);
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
  // The first migration puts the confusions on the fifth page.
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
  await overwriteDatabase(app, VERSION_BYTE, [1]);
  expect(await exported(app)).toEqual(before);
});

test.describe('a clock set a year ahead and then corrected', () => {
  const corrected = START.getTime() + 3_600_000;

  test.beforeEach(async ({ app }) => {
    const { state, answers } = history();
    await restore(app, state, { answers });
    await app.restart(START.getTime() + 365 * DAY_MS);
    await app.startLesson();
    await answerSome(app, 3);
    await app.restart(corrected);
  });

  test('strands no flag, and the course carries on', async ({ app }) => {
    const before = await exported(app);
    for (const { scheduledAt, dueAt } of before.cards) {
      expect(scheduledAt).toBeLessThan(corrected + DAY_MS);
      expect(dueAt).toBeLessThan(corrected + 365 * DAY_MS);
    }
    await app.startLesson();
    const asked = await answerSome(app, 1);
    await app.restart();
    expect((await exported(app)).answers).toMatchObject([...before.answers, ...asked]);
  });

  test('keeps the streak', async ({ app }) => {
    await expect(app.id('streak')).toContainText(String(DAYS));
  });
});
