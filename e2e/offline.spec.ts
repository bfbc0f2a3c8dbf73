import { serve } from '../tools/web/serve';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('check 9: the released build runs a lesson and the Atlas with the network off', async ({
  app,
  page,
  context,
}) => {
  const { url, server } = await serve('dist');
  await app.openHome({ url });
  await page.evaluate(() => navigator.serviceWorker.ready);
  // With the server gone too, not even the service worker can reach anything.
  server.close();
  server.closeAllConnections();
  await context.setOffline(true);
  const failed = [];
  page.on('requestfailed', (request) => failed.push(request.url()));

  await app.restart();
  await app.startLesson();
  expect(await app.finishLesson((_, index) => index !== 3)).toHaveLength(15);
  await app.tap('summary-done', 'tab-atlas');
  await app.id('atlas-search').fill('Tuvalu');
  await expect(app.id('atlas-row-TV').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  expect(failed).toEqual([]);
});
