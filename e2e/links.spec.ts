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
  await expect(app.id('counter')).toHaveText('2 of 15');
});
