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
  // By tap alone, so that one whole lesson shows that nothing lies over its controls.
  let asked = 0;
  for (let step; (step = await app.step());) {
    await app.leaving(async () => {
      if (step.kind === 'introduction') return app.hurry(app.id('introduction-next'));
      if (step.kind === 'miss') return app.hurry(app.id('continue'));
      await app.reply(step, ++asked !== 4);
      await page.clock.fastForward(700);
    });
  }
  expect(asked).toBe(15);
  await app.tap('summary-done', 'tab-atlas');
  await app.id('atlas-search').fill('Tuvalu');
  await expect(app.id('atlas-row-TV').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  expect(failed).toEqual([]);
});
