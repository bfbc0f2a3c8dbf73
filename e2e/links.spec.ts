import { expect, test } from './support/test';

test('a link waits for onboarding, then opens its screen on top of Home', async ({ app }) => {
  await app.open({ url: '/nemesis' });
  await app.tap('skip-mindscan');
  await expect(app.id('nemesis')).toBeVisible();
  await app.tap('back');
  await expect(app.id('start-lesson')).toBeVisible();
});

test('links open the atlas detail and Daily Flag from a cold start, and an unknown one opens Home', async ({
  app,
  page,
}) => {
  await app.openHome();
  await page.goto('/atlas/np');
  await expect(page.getByText('Kathmandu')).toBeVisible();
  await page.goto('/daily');
  await expect(page.getByRole('heading', { name: 'Daily Flag' })).toBeVisible();
  for (const unknown of ['/atlas/XX', '/nowhere']) {
    await page.goto(unknown);
    await expect(app.id('start-lesson')).toBeVisible();
  }
});

test('a message from a browser extension is no link, and leaves the lesson alone', async ({ app, page }) => {
  await app.openHome();
  await app.startLesson();
  await page.evaluate(() => window.postMessage('hello'));
  await app.answer(await app.nextQuestion());
  await expect(app.id('counter')).toHaveText(/^2 of /);
});

test('the browser’s Back closes one thing at a time, and from Home leaves the app', async ({ app, page }) => {
  await page.goto('/metadata.json');
  await app.openHome();
  await app.tap('tab-more', 'open-Theme', 'back', 'open-Parents');
  await page.getByRole('main').getByRole('button', { name: 'Buy us a coffee' }).click();
  for (const closed of [app.id('tip-sheet'), app.id('back'), app.id('open-Parents')]) {
    await expect(closed).toBeVisible();
    await page.goBack();
    await expect(closed).toBeHidden();
  }
  await app.tap('open-daily', 'back');
  await expect(app.id('start-lesson')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('/metadata.json');
});

test('Back leaves a lesson or a link’s screen, and neither Forward nor a reload returns to it', async ({
  app,
  page,
}) => {
  await app.openHome();
  await app.startLesson();
  await page.goBack();
  await expect(app.id('start-lesson')).toBeVisible();
  await page.goForward();
  await app.startLesson();
  await app.restart();

  await page.goto('/nemesis');
  await expect(app.id('nemesis')).toBeVisible();
  await page.reload();
  await expect(app.id('nemesis')).toBeVisible();
  await page.goBack();
  await expect(app.id('start-lesson')).toBeVisible();
  await app.restart();
});
