import { expect, test } from './support/test';

async function missTwoFlags(app) {
  await app.openHome();
  await app.startLesson();
  const missed = new Set();
  while (missed.size < 2) {
    const step = await app.nextQuestion();
    await app.answer(step, missed.has(step.iso2));
    missed.add(step.iso2);
  }
  await app.tap('leave', 'open-nemesis');
  return [...missed];
}

const secondsLeft = async (app) => parseInt(await app.id('counter').textContent(), 10);

test('with no misses there is no nemesis', async ({ app }) => {
  await app.openHome();
  await app.tap('open-nemesis');
  await expect(app.id('nemesis')).toContainText('No nemesis yet');
  await expect(app.id('start-fix')).toBeHidden();
});

test('check 8: two missed flags are listed, and their Fix runs for 60 seconds', async ({ app, page }) => {
  const missed = await missTwoFlags(app);
  await expect(app.id('nemesis-row')).toHaveCount(2);
  await app.stopClock();
  await app.tap('start-fix');
  await expect(app.id('counter')).toHaveText('60 s');

  const first = await app.nextQuestion();
  expect(missed).toContain(first.iso2);
  await app.answer(first);
  const second = await app.nextQuestion();
  await app.reply(second, false);

  // The timer stops for a miss on screen, and in the background.
  const before = await secondsLeft(app);
  await page.clock.fastForward(90_000);
  await app.leaving(() => app.tap('continue'));
  await app.setHidden(true);
  await page.clock.fastForward(90_000);
  await app.setHidden(false);
  expect(await secondsLeft(app)).toBe(before);

  await page.clock.fastForward((before - 2) * 1000);
  await expect(app.id('counter')).toHaveText('2 s');
  await page.clock.fastForward(2000);
  await expect(app.id('fix-score')).toHaveText('1');
  await expect(app.id('nemesis-row').first()).toContainText(`${app.nameOf(second.iso2)}2 misses`);
});

test('a Fix without the timer ends after 15 questions, and if perfect mends its flags but masters none', async ({
  app,
  page,
}) => {
  await missTwoFlags(app);
  await expect(app.id('nemesis')).not.toContainText('Mended');
  await app.tap('start-untimed-fix');
  await expect(app.id('counter')).toHaveText('1 of 15');
  await page.clock.fastForward(600_000);
  expect(await app.finishLesson()).toHaveLength(15);
  await expect(app.id('fix-score')).toHaveText('15');
  await expect(app.id('fix-result')).not.toContainText('stamp');
  await expect(app.id('nemesis-row')).toHaveText([/Mended1 miss$/, /Mended1 miss$/]);
  await app.tap('fix-done', 'back');
  await expect(app.id('open-nemesis')).toContainText('All mended!');
});
