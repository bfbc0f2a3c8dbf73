import { playHistory } from '../tools/testing/history';
import { onDay } from './support/App';
import { exported } from './support/exported';
import { restore } from './support/restore';
import { expect, test } from './support/test';

async function takeScan(app, expert) {
  await app.open();
  await app.tap('take-mindscan');
  await app.id('step-introduction').waitFor();
  const { iso2: memorised } = await app.step();
  for (let task = 1; task <= 8; task++) {
    if (task === 8) {
      await expect(app.id('recall-wait')).toBeVisible();
      await expect(app.id('skip-scan')).toBeVisible();
      await app.page.clock.fastForward(60_000);
    }
    const step = await app.nextQuestion();
    await expect(app.id('scan-dots')).toHaveAccessibleName(`Question ${task} of 8`);
    await expect(app.id('skip-scan')).toBeVisible();
    if (task === 8) expect(step.iso2).toBe(memorised);
    await app.answer(step, expert);
  }
  await expect(app.id('scan-result')).toContainText('Your course is ready');
  await expect(app.id('scan-score')).toHaveText(expert ? '100%' : '0%');
  const [presumed, newPerDay] = (await app.id('scan-result').innerText()).match(/\d+/g).slice(-2).map(Number);
  expect(presumed > 195 / 2).toBe(expert);
  await app.tap('scan-done', 'tab-more', 'open-CourseSettings');
  await expect(app.id('newPerDay-value')).toHaveText(String(newPerDay));
  await app.tap('back', 'tab-home');
  await app.startLesson();
  return { newPerDay, opening: await app.step() };
}

test('a novice gets a gentle start that opens with an introduction', async ({ app }) => {
  const { newPerDay, opening } = await takeScan(app, false);
  expect(newPerDay).toBeLessThanOrEqual(5);
  expect(opening.kind).toBe('introduction');
});

test('an expert gets more new flags, and is asked among six at once', async ({ app }) => {
  const { newPerDay, opening } = await takeScan(app, true);
  expect(newPerDay).toBeGreaterThan(5);
  expect(opening.options).toHaveLength(6);
});

async function skipAfter(app, answers) {
  await app.id('step-introduction').waitFor();
  for (let given = 0; given < answers; given++) await app.answer(await app.nextQuestion());
  await app.tap('skip-scan');
}

test('Skip before any answer writes the default numbers', async ({ app }) => {
  await app.open();
  await app.tap('take-mindscan');
  await skipAfter(app, 0);
  await app.tap('tab-more', 'open-CourseSettings');
  await expect(app.id('newPerDay-value')).toHaveText('5');
  await expect(app.id('lessonLength-value')).toHaveText('15');
});

test('Skip midway keeps the answers given', async ({ app }) => {
  await app.open();
  await app.tap('take-mindscan');
  await skipAfter(app, 4);
  await expect(app.id('scan-score')).toHaveText('100%');
  await app.tap('scan-done');
  await app.restart();
  expect((await app.numbers('new-count'))[0]).toBeGreaterThan(5);
  await app.startLesson();
  await expect(app.id('prompt')).toContainText('Do you know it?');
});

test('MindScan can be taken later from More, and no progress is lost', async ({ app }) => {
  const { state } = playHistory({ days: 10, startAt: onDay(-10).getTime() });
  await restore(app, state);
  const before = await exported(app);
  await app.tap('back', 'open-Rescan');
  await skipAfter(app, 3);
  await expect(app.id('scan-score')).toHaveText('100%');
  await app.tap('scan-done');
  const { cards, awards, confusions, runs } = before;
  expect(await exported(app)).toMatchObject({ cards, awards, confusions, runs });
});
