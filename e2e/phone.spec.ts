import { AxeBuilder } from '@axe-core/playwright';

import { courseWith, dueCard } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';

const pretend = (app, outcome) => app.id('stand-in').getByRole('radio', { name: outcome }).click();

async function openNotifications(app) {
  await app.openHome();
  await app.tap('tab-more', 'open-Notifications');
}

async function openTips(app, outcome) {
  await app.openHome();
  await app.tap('tip-cup');
  await pretend(app, outcome);
}

test('check 10: with permission denied, a reminder’s toggle reverts and explains', async ({ app }) => {
  await openNotifications(app);
  await pretend(app, 'denied');
  for (const toggle of ['reminder-daily', 'reminder-comeback']) {
    await expect(app.id(toggle)).not.toBeChecked();
    await app.tap(toggle);
    await expect(app.id('reminders-blocked')).toContainText('doesn’t allow notifications');
    await app.id('reminders-blocked').getByRole('button', { name: 'Close' }).click();
    await expect(app.id(toggle)).not.toBeChecked();
  }
});

test('a reminder and its time outlast a restart, and withdrawn permission switches it off', async ({
  app,
  page,
}) => {
  await openNotifications(app);
  await app.tap('reminder-daily');
  await page.getByLabel('Reminder time').fill('07:45');
  await app.tap('reminder-comeback');
  await expect(app.id('reminder-comeback')).toBeChecked();
  await app.tap('back', 'open-Theme');
  await app.restart();
  await app.tap('tab-more', 'open-Notifications');
  await expect(app.id('reminder-daily')).toBeChecked();
  await expect(page.getByLabel('Reminder time')).toHaveValue('07:45');

  await pretend(app, 'denied');
  await app.setHidden(true);
  await app.setHidden(false);
  await expect(app.id('reminders-blocked')).toBeVisible();
  await expect(app.id('reminder-daily')).not.toBeChecked();
  await expect(app.id('reminder-comeback')).not.toBeChecked();
});

test('check 11: a cancelled tip shows a toast and changes nothing', async ({ app, page }) => {
  await app.openHome();
  const home = await page.getByRole('main').ariaSnapshot();
  await app.tap('tip-cup');
  await pretend(app, 'cancelled');
  await app.tap('tip-small');
  await expect(app.id('toast')).toContainText('Tip cancelled');
  await expect(app.id('tip-sheet').getByRole('button', { name: /\$\d/ })).toHaveCount(3);
  await app.tap('close-tip');
  await expect(page.getByRole('main')).toMatchAriaSnapshot(home);
});

test('a failed tip shows a toast, and a paid one a thank-you', async ({ app }) => {
  await openTips(app, 'failed');
  await app.tap('tip-medium');
  await expect(app.id('toast')).toContainText('didn’t go through');
  await pretend(app, 'success');
  await app.tap('tip-large');
  await expect(app.id('tip-sheet').getByRole('heading', { name: 'Thank you!' })).toBeFocused();
});

test('a tip that awaits approval is thanked for later, with the sheet closed', async ({ app, page }) => {
  await openTips(app, 'pending');
  await app.tap('tip-small');
  await expect(app.id('toast')).toContainText('waiting for approval');
  await app.tap('close-tip');
  await expect(app.id('toast')).toBeHidden();
  await page.clock.fastForward(10_000);
  await expect(app.id('toast')).toContainText('Thank you');
});

test('the spinner gives up on a silent store, when buying and when loading', async ({ app, page }) => {
  await openTips(app, 'no answer');
  await app.tap('tip-small');
  await expect(app.id('tip-spinner')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(app.id('toast')).toContainText('hasn’t answered');
  await expect(app.id('tip-spinner')).toBeHidden();

  await app.tap('close-tip', 'tip-cup');
  await expect(app.id('tip-spinner')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(app.id('toast')).toContainText('can’t be reached');
  await pretend(app, 'success');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(app.id('tip-small')).toBeVisible();
});

test('the tip sheet holds the focus, closes on Escape and hands the focus back', async ({ app, page }) => {
  await app.openHome();
  await app.tap('tab-more', 'open-Parents');
  const opener = page.getByRole('main').getByRole('button', { name: 'Buy us a coffee' });
  await opener.click();
  await expect(app.id('tip-sheet').getByRole('heading')).toBeFocused();
  for (const key of [...Array(12).fill('Tab'), ...Array(12).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(app.id('tip-sheet').locator(':focus')).toHaveCount(1);
  }
  const { violations } = await new AxeBuilder({ page }).include('[data-testid="tip-sheet"]').analyze();
  expect(violations).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(app.id('tip-sheet')).toBeHidden();
  await expect(opener).toBeFocused();
});

test('parents read the privacy statement, the version and the licences, and can reach export', async ({
  app,
  page,
}) => {
  await app.openHome();
  await app.tap('tab-more', 'open-Parents');
  const statement = page.getByRole('heading', { name: 'No data leaves this device' });
  await expect(statement).toBeVisible();
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText('SIL Open Font License')).toBeVisible();
  await page.getByRole('button', { name: 'Export and import' }).click();
  await expect(statement).toBeHidden();
});

test('the released web build has no stand-in, and points to the phone app', async ({
  app,
  page,
  releasedBuild,
}) => {
  await app.openHome({ url: releasedBuild });
  await app.tap('tip-cup');
  await expect(app.id('tip-sheet')).toContainText('Tips are in the phone app.');
  await expect(app.id('stand-in')).toHaveCount(0);
  await app.tap('close-tip', 'tab-more', 'open-Notifications');
  await expect(page.getByText('Reminders are in the phone app.')).toBeVisible();
  await expect(app.id('stand-in')).toHaveCount(0);
});

test('“I have a backup” is in view on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.open();
  await expect(app.id('open-restore')).toBeInViewport({ ratio: 1 });
});

test('on a tablet the due badge stays clear of the Home icon', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await restore(app, courseWith([dueCard('JP')]));
  const icon = await app.id('tab-home').locator('[aria-hidden="true"]').boundingBox();
  const badge = await app.id('due-badge').boundingBox();
  expect(badge.x).toBeGreaterThanOrEqual(Math.floor(icon.x + icon.width));
});
