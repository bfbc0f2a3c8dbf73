import { readFileSync } from 'node:fs';

/** What the app has stored, read from a backup. It ends on the Backup screen. */
export async function exported(app) {
  await app.tap('tab-more', 'open-Backup');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('export-backup')]);
  return JSON.parse(readFileSync(await download.path(), 'utf8'));
}
