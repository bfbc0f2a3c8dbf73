import { expect, test } from './support/test';

test('check 1: skipping MindScan opens Home with the default numbers', async ({ app }) => {
  await app.openHome();
  await expect(app.id('new-count')).toHaveText('5');
  await expect(app.id('due-count')).toHaveText('0');
  await app.tap('tab-more', 'open-CourseSettings');
  await expect(app.id('newPerDay-value')).toHaveText('5');
  await expect(app.id('lessonLength-value')).toHaveText('15');
  await expect(app.id('auto-adjust')).toBeChecked();
});

test('check 6: a lesson length of 20 turns auto-adjust off and gives 20 questions', async ({ app }) => {
  await app.openHome();
  await app.tap('tab-more', 'open-CourseSettings');
  const slider = app.id('lessonLength-slider');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: (width * (20 - 5)) / (40 - 5), y: height / 2 } });
  await expect(app.id('lessonLength-value')).toHaveText('20');
  await expect(app.id('auto-adjust')).not.toBeChecked();
  await app.tap('back', 'tab-home');
  await app.startLesson();
  await expect(app.id('counter')).toHaveText('1 of 20');
  expect(await app.finishLesson()).toHaveLength(20);
  await expect(app.id('adjustments')).toBeHidden();
});

test('with no new flags a day, a fresh install can still meet some', async ({ app }) => {
  await app.openHome();
  await app.tap('tab-more', 'open-CourseSettings', ...Array(5).fill('newPerDay-less'));
  await expect(app.id('newPerDay-value')).toHaveText('0');
  await app.tap('back', 'tab-home', 'learn-more');
  await expect(app.id('step-introduction')).toBeVisible();
});

test('the summary says what auto-adjust changed, and the settings show it', async ({ app }) => {
  await app.openHome();
  await app.startLesson();
  await app.finishLesson();
  await expect(app.id('adjustments')).toContainText('go up to 6');
  await app.tap('summary-done');
  await expect(app.id('plan-done')).toContainText(/flags? comes? back/);
  await expect(app.id('forecast').getByRole('img').first()).toHaveAccessibleName(/^Tue: [1-9]/);
  await app.tap('tab-more', 'open-CourseSettings');
  await expect(app.id('newPerDay-value')).toHaveText('6');
  await expect(app.id('similarity-value')).toHaveText('60%');
});

test('language and theme apply at once and outlast a restart', async ({ app, page }) => {
  await app.openHome();
  await app.tap('tab-more', 'open-Theme', 'theme-dark', 'back', 'open-Language', 'language-cs');
  await expect(page.getByRole('heading', { name: 'Jazyk' })).toBeVisible();
  await app.restart();
  await expect(page.locator('html')).toHaveAttribute('lang', 'cs');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(0, 21, 52)');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a scroll that starts on a slider leaves it, and a sideways drag moves it', async ({
    app,
    context,
    page,
  }) => {
    await app.openHome();
    await app.tap('tab-more', 'open-CourseSettings');
    const slider = app.id('lessonLength-slider');
    const devTools = await context.newCDPSession(page);
    const drag = async (across, down) => {
      await slider.click({ trial: true });
      const { x, y, width, height } = await slider.boundingBox();
      const touch = (type, ...touchPoints) =>
        devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
      for (let part = 0; part <= 20; part++) {
        const point = { x: x + width / 2 + (across * part) / 20, y: y + height / 2 + (down * part) / 20 };
        await touch(part === 0 ? 'touchStart' : 'touchMove', point);
      }
      await touch('touchEnd');
    };
    const { y: before } = await slider.boundingBox();
    await drag(20, -100);
    await expect.poll(async () => (await slider.boundingBox()).y).toBeLessThan(before - 50);
    await expect(app.id('lessonLength-value')).toHaveText('15');
    await expect(app.id('auto-adjust')).toBeChecked();
    await drag(120, 20);
    await expect(app.id('lessonLength-value')).toHaveText('40');
  });
});
