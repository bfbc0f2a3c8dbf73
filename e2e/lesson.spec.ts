import { expect, test } from './support/test';

async function firstQuestion(app) {
  await app.openHome();
  await app.startLesson();
  return app.nextQuestion();
}

test('check 2: after a right answer the next item appears within a second, with no tap', async ({
  app,
  page,
}) => {
  const step = await firstQuestion(app);
  await expect(app.id('answer').first()).toBeEnabled();
  await app.stopClock();
  await app.id('answer').nth(step.right).click();
  await expect(app.id('right')).toContainText(app.nameOf(step.iso2));
  await page.clock.runFor(690);
  await expect(app.id('counter')).toHaveText('1 of 15');
  await page.clock.runFor(300);
  await expect(app.id('counter')).toHaveText('2 of 15');
});

test('check 3: after a wrong answer both flags stay until Continue', async ({ app, page }) => {
  const step = await firstQuestion(app);
  await app.reply(step, false);
  await page.clock.fastForward(60_000);
  await app.setHidden(true);
  await app.setHidden(false);
  await expect(app.id('step-miss').getByRole('img', { name: /^Flag\. / })).toHaveCount(2);
  await expect(app.id('compared-answer')).toContainText(app.nameOf(step.iso2));
  await expect(app.id('difference')).toContainText(`${app.nameOf(step.iso2)}: `);
  await expect(app.id('counter')).toHaveText('1 of 15');
  await app.tap('continue');
  await expect(app.id('counter')).toHaveText('2 of 15');
});

test('“I don’t know” on a taught flag shows it gently, and is a miss that confuses nothing', async ({
  app,
}) => {
  let step = await firstQuestion(app);
  for (; step.kind === 'swipe'; step = await app.nextQuestion()) await app.answer(step);
  await app.giveUp(step);
  await expect(app.id('prompt')).toContainText('Here it is');
  await expect(app.id('compared-answer')).toContainText(app.nameOf(step.iso2));
  await expect(app.id('compared-chosen')).toBeHidden();
  await app.leaving(() => app.hurry(app.id('continue')));
  expect((await app.finishLesson()).map(({ kind }) => kind)).not.toContain('pair');
  await expect(app.id('accuracy')).toHaveText('93%');
});

test('a swipe card follows the finger, ignores a nudge, and answers when thrown', async ({ app, page }) => {
  const step = await firstQuestion(app);
  await expect(app.id('answer').first()).toBeEnabled();
  const card = app.id('swipe-card');
  const left = async () => (await card.boundingBox()).x;
  const home = await left();
  const direction = step.right === 1 ? 1 : -1;
  await page.mouse.move(180, 300);
  await page.mouse.down();
  await page.mouse.move(180 + 120 * direction, 300, { steps: 8 });
  await expect.poll(async () => ((await left()) - home) * direction).toBeGreaterThan(60);
  await page.mouse.move(180, 300, { steps: 8 });
  await page.mouse.up();
  await expect.poll(left).toBe(home);
  await expect(app.id('step-swipe')).toBeVisible();
  await expect(app.id('counter')).toHaveText('1 of 15');

  await page.mouse.down();
  await page.mouse.move(180 + 150 * direction, 300, { steps: 8 });
  await page.mouse.up();
  await expect(app.id('counter')).toHaveText('2 of 15');
});

test('double taps and taps during the flash log one answer and skip no question', async ({ app, page }) => {
  const tapTwice = async (control, other = control) => {
    await expect(control).toBeEnabled();
    const [first, second] = [await control.boundingBox(), await other.boundingBox()];
    await app.stopClock();
    await page.mouse.click(first.x + 20, first.y + 20);
    await page.clock.runFor(80);
    await page.mouse.click(second.x + 20, second.y + 20);
    await page.clock.resume();
  };
  const first = await firstQuestion(app);
  await tapTwice(app.id('answer').nth(first.right), app.id('answer').nth(1 - first.right));
  await expect(app.id('counter')).toHaveText('2 of 15');

  // The second tap of each of these lands where the next screen has a button of its own.
  const second = await app.nextQuestion();
  await tapTwice(app.id('answer').nth((second.right + 1) % second.options.length));
  await tapTwice(app.id('continue'));
  await expect(app.id('counter')).toHaveText('3 of 15');

  expect(await app.finishLesson()).toHaveLength(13);
  await expect(app.id('accuracy')).toHaveText('93%');
});

test('leaving midway keeps the answers given', async ({ app }) => {
  const step = await firstQuestion(app);
  await app.answer(step, false);
  await app.tap('leave');
  await expect(app.id('streak')).toHaveText(/1$/);
  await app.restart();
  await app.tap('open-nemesis');
  await expect(app.id('nemesis-row')).toContainText(app.nameOf(step.iso2));
});

test('the next question’s pictures are loaded while the answer still flashes', async ({ app, page }) => {
  await firstQuestion(app);
  let preloaded = [];
  for (let step = await app.nextQuestion(); step.kind !== 'pickFlag'; step = await app.nextQuestion()) {
    await app.leaving(async () => {
      await app.stopClock();
      await app.reply(step, true);
      // Half of the flash.
      await page.clock.runFor(350);
      await expect(page.getByTestId('preload').locator('img').first()).toHaveJSProperty('complete', true);
      preloaded = await page
        .getByTestId('preload')
        .locator('img')
        .evaluateAll((all) => all.map(({ src }) => src));
      await page.clock.resume();
    });
  }
  const shown = await app
    .id('answer')
    .locator('img')
    .evaluateAll((all) => all.map(({ src }) => src));
  expect(shown).toEqual(preloaded);
});
