import { dailyFlag } from '@/features/daily/schedule';
import { utcDay } from '@/lib/calendar';

import { START } from './support/App';
import { courseWith } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';
import { UNANNOUNCED_AWARD } from './support/tour';

const GAP_MS = 180;
const SETUPS = [
  { name: 'upright', viewport: { width: 390, height: 844 } },
  { name: 'sideways', viewport: { width: 844, height: 390 } },
  { name: 'large text', viewport: { width: 375, height: 667 }, large: true },
];

/** Each is a control, and what shows once it has acted. Add new screens here; the rows of More are found. */
const ONBOARDING = [
  ['open-restore', 'backup'],
  ['back', 'onboarding'],
  ['take-mindscan', 'step-introduction'],
  ['skip-scan', 'tab-home'],
];
const FROM_HOME = [
  ['tip-cup', 'tip-sheet'],
  ['close-tip', 'tab-home'],
  ['open-nemesis', 'nemesis'],
  ['back', 'tab-home'],
  ['start-lesson', 'step-introduction'],
  ['leave', 'tab-home'],
  ['start-with-SA', 'focus-known'],
  ['start-check', 'step-pickName'],
  ['leave', 'tab-home'],
  ['tab-medals', 'show-passport'],
  ['tab-map', 'tile-map'],
  ['map-area-EU', 'map-tile-RO'],
  ['map-tile-RO', 'detail-RO'],
  ['look-alike-TD', 'detail-TD'],
  ['back', 'detail-RO'],
  ['back', 'tile-map'],
  ['tab-atlas', 'atlas-row-AF'],
  ['atlas-row-AF', 'detail-AF'],
  ['back', 'atlas-row-AF'],
];
const END_OF_CHECK = [
  ['awards-seen', 'resume-check'],
  ['resume-check', 'step-pickName'],
  ['dont-know', 'step-miss'],
  ['continue', 'check-result'],
  ['learn-missed', 'step-introduction'],
  ['introduction-next', 'step-swipe'],
];

/** Runs in the page: notes every control that a finger comes down on, or that is clicked. */
function watchControls() {
  const controls = 'button, input, [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]';
  const note = ({ target }) => window.reached?.push(target.closest(controls)?.ariaLabel);
  for (const type of ['touchstart', 'click']) addEventListener(type, note, true);
}

async function middleOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** On a stopped clock, so the second half always meets what the first has opened, however slow the machine. */
async function doubleTap(app, testId, opens) {
  const { page } = app;
  const spot = await middleOf(app.id(testId).first());
  await page.touchscreen.tap(...spot);
  await app.id(opens).waitFor();
  await page.clock.runFor(GAP_MS);
  await page.evaluate(() => (window.reached = []));
  await page.touchscreen.tap(...spot);
  await page.clock.runFor(700);
  expect.soft(await page.evaluate(() => window.reached.filter(Boolean)), testId).toEqual([]);
  await expect(app.id(opens)).toBeVisible();
}

async function open(app, large) {
  if (large) await app.doubleTextSize();
  await app.page.addInitScript(watchControls);
  await app.open();
  await app.id('onboarding').waitFor();
  await app.stopClock();
}

test.use({ hasTouch: true });

for (const { name, viewport, large } of SETUPS) {
  test.describe(name, () => {
    test.use({ viewport });

    test('the second half of a double tap reaches nothing that the first has opened', async ({
      app,
      page,
    }) => {
      await open(app, large);
      for (const [control, opens] of [...ONBOARDING, ...FROM_HOME]) await doubleTap(app, control, opens);

      await doubleTap(app, 'tab-more', 'open-Language');
      const rows = await app.id(/^open-[A-Z]/).evaluateAll((all) => all.map((row) => row.dataset.testid));
      for (const row of rows) {
        const exit = row === 'open-Rescan' ? 'skip-scan' : 'back';
        await doubleTap(app, row, exit);
        await doubleTap(app, exit, row);
      }
      await expect(page.locator('html')).toHaveAttribute('lang', 'en');
      await doubleTap(app, 'open-CourseSettings', 'auto-adjust');
      await doubleTap(app, 'reset-progress', 'confirm-reset');
      await doubleTap(app, 'cancel-reset', 'reset-progress');
      await expect(app.id('auto-adjust')).toBeChecked();
      await doubleTap(app, 'back', 'tab-home');

      await doubleTap(app, 'tab-home', 'open-daily');
      await doubleTap(app, 'open-daily', 'daily-search');
      await expect(app.id('daily-status')).toContainText('Whose flag is hiding');
      const hidden = dailyFlag(utcDay(START.getTime()));
      await app.id('daily-search').fill(app.nameOf(hidden));
      await page.clock.runFor(100);
      await doubleTap(app, `guess-${hidden}`, 'daily-result');
      await page.clock.fastForward('24:00:00');
      await doubleTap(app, 'play-new', 'daily-search');
      await expect(app.id('daily-status')).toContainText('Whose flag is hiding');
    });

    test('nor does it after a check, a lesson or a MindScan', async ({ app, page }) => {
      if (large) await app.doubleTextSize();
      await page.addInitScript(watchControls);
      const news = { checks: [{ area: 'SA', left: ['GY'], missed: [] }], ...UNANNOUNCED_AWARD };
      await restore(app, courseWith([], { ...news, params: { newPerDay: 0 } }));
      await app.stopClock();
      for (const [control, opens] of END_OF_CHECK) await doubleTap(app, control, opens);
      await app.finishLesson();
      await doubleTap(app, 'summary-done', 'tab-more');
      await doubleTap(app, 'tab-more', 'open-Rescan');
      await doubleTap(app, 'open-Rescan', 'step-introduction');
      await app.answer(await app.nextQuestion());
      await doubleTap(app, 'skip-scan', 'scan-result');
      await doubleTap(app, 'scan-done', 'open-Rescan');
    });
  });
}

test('quick taps on plus add up, and a quick tap elsewhere counts', async ({ app, page }) => {
  await app.openHome();
  await app.tap('tab-more', 'open-CourseSettings');
  await app.id('auto-adjust').waitFor();
  await app.stopClock();
  const plus = await middleOf(app.id('newPerDay-more'));
  for (let taps = 0; taps < 3; taps++) await page.touchscreen.tap(...plus);
  await expect(app.id('newPerDay-value')).toHaveText('8');
  await app.tap('auto-adjust', 'newPerDay-less');
  await expect(app.id('newPerDay-value')).toHaveText('7');
});

test('a second half that stays down for long does not act when it lifts', async ({ app, page, context }) => {
  await app.openHome();
  await app.tap('tab-more');
  await app.stopClock();
  const [x, y] = await middleOf(app.id('open-Language'));
  await page.touchscreen.tap(x, y);
  await app.id('language-cs').waitFor();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await page.clock.fastForward(400);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await app.tap('back');
  await expect(app.id('open-Language')).toContainText('English');
});

test('Erase everything is visibly off for its first second', async ({ app, page }) => {
  await app.openHome();
  await app.tap('tab-more', 'open-CourseSettings');
  await app.stopClock();
  await app.tap('reset-progress');
  const erase = app.id('confirm-reset');
  await erase.waitFor();
  await page.clock.runFor(900);
  await expect(erase).toBeDisabled();
  await expect(erase).toHaveCSS('opacity', '0.45');
  await page.clock.resume();
  await erase.click();
  await expect(app.id('onboarding')).toBeVisible();
});
