import { test as base, expect } from '@playwright/test';

import { serve } from '../../tools/web/serve';
import { App } from './App';

const served = (folder) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads which fixtures are needed from this pattern
  async ({}, provide) => {
    const { url, server } = await serve(folder);
    await provide(url);
    server.close();
  },
  { scope: 'worker' },
];

/** `app` drives the test build. Any uncaught error, or request to another origin, fails the test. */
export const test = base.extend({
  testBuild: served('.build/web-test'),
  releasedBuild: served('dist'),
  baseURL: ({ testBuild }, provide) => provide(testBuild),
  app: async ({ page, context }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('request', (request) => {
      if (!/^(blob:)?http:\/\/127\.0\.0\.1:|^data:/.test(request.url())) faults.push(request.url());
    });
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
