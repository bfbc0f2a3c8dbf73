import { expect } from '@playwright/test';

import { writeIntoDatabase } from '../../tools/web/databaseFile';

/** Closes the app, and overwrites bytes of its database where the browser keeps it. */
export async function overwriteDatabase(app, at, bytes) {
  await app.page.goto('/metadata.json');
  await expect(() =>
    app.page.evaluate(writeIntoDatabase, [at, Buffer.from(bytes).toString('base64')]),
  ).toPass();
  await app.page.goto('/');
}
