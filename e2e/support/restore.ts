import { expect } from '@playwright/test';

import { backupText } from '@/features/backup/write';
import { defaultSettings } from '@/features/settings/settings';

import { START } from './App';

/** The text of a backup file that holds this course, past onboarding. `settings` may be partial. */
export function backupOf(course, { answers = [], settings = {}, dailyAttempts = [], time = START } = {}) {
  return backupText({
    course: { ...course, preferences: { ...course.preferences, onboarded: true } },
    settings: { ...defaultSettings(['en']), ...settings },
    dailyAttempts,
    answers,
    at: new Date(time).getTime(),
  });
}

/** Taps Import, and picks a file with this content. */
export async function pickBackup(app, content) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('import-backup')]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

/** Opens a fresh app, brings in any state through the Restore screen, and ends on Home. */
export async function restore(app, course, options = {}) {
  await app.open({ time: options.time });
  await app.tap('open-restore');
  await pickBackup(app, backupOf(course, options));
  const failure = app.id('transfer-failure');
  await app.id('confirm-import').or(failure).waitFor({ timeout: 60_000 });
  expect(await failure.allInnerTexts()).toEqual([]);
  await app.tap('confirm-import');
  await app.id('tab-home').waitFor({ timeout: 60_000 });
  // Past the toast, which a test might take for its own.
  await app.page.clock.fastForward(5000);
  app.language = options.settings?.lang ?? 'en';
}
