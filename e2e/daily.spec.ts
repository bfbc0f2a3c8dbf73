import { dailyFlag } from '@/features/daily/schedule';
import { DAY_MS, utcDay } from '@/lib/calendar';

import { App } from './support/App';
import { expect, test } from './support/test';

/** The flag is Moldova's, and the next day's is Cameroon's. */
const NOON = new Date('2027-01-06T12:00:00Z');
const WRONG = ['FR', 'DE', 'IT', 'ES', 'PL', 'JP'];

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function openDaily(app, time = NOON) {
  await app.openHome({ time });
  await app.tap('open-daily');
}

async function guess(app, ...codes) {
  for (const iso2 of codes) {
    const open = await app.id('daily').getByTestId('tile-open').count();
    await app.id('daily-search').fill(app.nameOf(iso2));
    await app.tap(`guess-${iso2}`);
    await app
      .id('daily')
      .getByTestId('tile-open')
      .nth(open)
      .or(app.id('daily-result'))
      .waitFor({ state: 'attached' });
  }
}

async function sharedText(app) {
  await app.hurry(app.id('share-daily'));
  await expect(app.id('toast')).toContainText('Copied');
  return app.page.evaluate(() => navigator.clipboard.readText());
}

test('check 4: at one instant, devices around the world hide the same flag', async ({ browser, baseURL }) => {
  for (const timezoneId of ['America/Los_Angeles', 'Europe/Prague', 'Pacific/Kiritimati']) {
    const device = await browser.newContext({ baseURL, timezoneId });
    const app = new App(await device.newPage());
    await openDaily(app, new Date('2027-01-06T02:30:00Z'));
    await guess(app, ...WRONG);
    await expect(app.id('daily-answer')).toHaveText('Moldova');
    await expect(app.id('daily-result')).toContainText(/Next flag in 21\sh (30|29)\smin/);
    await device.close();
  }
});

test('check 5: solved on the third guess, the shared text has 🟥🟥🟩 and no country', async ({ app }) => {
  await openDaily(app);
  await guess(app, 'RO', 'AD', 'MD');
  expect(await sharedText(app)).toBe('Flag Learning: Daily Flag, Jan 6, 2027\n🟥🟥🟩');
});

test('six wrong guesses end the one attempt of the day, until Home brings the next', async ({
  app,
  page,
}) => {
  await openDaily(app);
  await guess(app, ...WRONG);
  expect(await sharedText(app)).toContain('🟥🟥🟥🟥🟥🟥⬛');

  await app.restart();
  await expect(app.id('open-daily')).toContainText('Next flag in');
  await app.tap('open-daily');
  await expect(app.id('daily-answer')).toHaveText('Moldova');
  await app.tap('back');
  await page.clock.fastForward(DAY_MS / 2);
  await expect(app.id('open-daily')).toContainText('Guess the hidden flag');
});

test('an attempt keeps its date, flag and guesses across midnight UTC and a restart', async ({ app }) => {
  await openDaily(app, new Date('2027-01-06T23:58:00Z'));
  await guess(app, 'RO');
  await app.page.clock.fastForward('03:00');
  await guess(app, 'CM');

  await app.restart();
  await expect(app.id('open-daily')).toContainText('4 guesses left');
  await app.tap('open-daily');
  await guess(app, 'MD');
  expect(await sharedText(app)).toContain('Jan 6, 2027\n🟥🟥🟩');

  await app.tap('play-new');
  await guess(app, 'CM');
  await expect(app.id('daily-guesses')).toContainText('Solved on guess 1 of 6');
});

test('a game shows its time left, and its answer once that has run out', async ({ app }) => {
  await openDaily(app, new Date('2027-01-06T15:30:00-08:00'));
  await expect(app.id('daily-time-left')).toHaveText(/Time left: 0\sh (30|29)\smin/);
  await expect(app.id('daily-last-answer')).toHaveCount(0);
  await guess(app, 'FR');

  await app.restart(new Date('2027-01-06T16:10:00-08:00'));
  await expect(app.id('open-daily')).toContainText(/Extra time: (50|49)\smin/);
  await app.restart(new Date('2027-01-20T17:10:00-08:00'));
  await app.tap('open-daily');
  await expect(app.id('daily-last-answer')).toContainText('Moldova');
});

test('a repeat, a double tap, and text that names no one country spend no guess', async ({ app, page }) => {
  await openDaily(app);
  const status = app.id('daily-status');
  await app.id('daily-search').fill('france');
  await app.id('guess-FR').dblclick({ delay: 40 });
  await expect(status).toContainText('5 guesses left');

  await app.id('daily-search').fill('france');
  await app.tap('guess-FR');
  await expect(app.id('toast')).toHaveText('Already guessed');

  for (const [typed, offered] of [
    ['Congo', ['CD', 'CG']],
    ['Korea', ['KP', 'KR']],
  ]) {
    await app.id('daily-search').fill(typed);
    await page.keyboard.press('Enter');
    for (const iso2 of offered) await expect(app.id(`guess-${iso2}`)).toBeInViewport();
  }
  await app.id('daily-search').fill('Guam');
  await page.keyboard.press('Enter');
  await expect(app.id('place-outside')).toContainText('Guam is not one of the 195');
  await app.id('daily-search').fill('phillip');
  await page.keyboard.press('Enter');
  await expect(app.id('guess-PH')).toContainText('Did you mean');
  await app.id('daily-search').fill('niger');
  await page.keyboard.press('Enter');
  await expect(status).toHaveText('Not this one: Niger4 guesses left');
  await expect(app.id('daily').getByTestId('tile-open')).toHaveCount(2);
});

test('Nepal, Switzerland and Qatar lie under the very same board as any flag', async ({ app }) => {
  await openDaily(app);
  const picture = () => app.id('board').screenshot();
  const usual = await picture();
  for (const iso2 of ['NP', 'CH', 'QA']) {
    let day = utcDay(NOON.getTime());
    while (dailyFlag(day) !== iso2) day++;
    await app.restart(new Date((day + 0.5) * DAY_MS));
    await app.tap('open-daily');
    await expect(app.id('board').locator('img')).toHaveAttribute(
      'src',
      new RegExp(`/${iso2.toLowerCase()}\\.`),
    );
    expect((await picture()).equals(usual)).toBe(true);
  }
});

test('a screen reader hears the way and a clue after each wrong guess, and never the answer', async ({
  app,
}) => {
  await openDaily(app);
  const status = app.id('daily-status');
  for (const [iso2, clue] of [
    ['FR', /colours: .*yellow/],
    ['DE', /3 upright stripes/],
    ['IT', /eagle/],
  ]) {
    await expect(status).not.toHaveAccessibleName(clue);
    await guess(app, iso2);
    await expect(status).toBeFocused();
    await expect(status).toHaveAccessibleName(clue);
    await expect(status).not.toHaveAccessibleName(/Moldova/);
  }
  await expect(status).toHaveAccessibleName(/From Italy, .+ about 1,[34]00 kilometres to the (north-)?east/);
  await expect(app.id('way-FR')).toContainText(/2,000\skm/);
  await expect(app.id('way-FR')).toHaveAccessibleName(/From France, .+ to the east/);
});

test('with a keyboard over half of the screen, the field and the best match stay in view', async ({
  app,
  page,
}) => {
  await openDaily(app);
  await app.id('daily-search').fill('gu');
  await page.setViewportSize({ width: 360, height: 320 });
  await expect(app.id('daily-search')).toBeInViewport({ ratio: 1 });
  await expect(app.id('guess-GT')).toBeInViewport({ ratio: 1 });
});

test('a share that fails gets a toast', async ({ app, page }) => {
  await openDaily(app);
  await guess(app, 'MD');
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await app.hurry(app.id('share-daily'));
  await expect(app.id('toast')).toContainText('Sharing didn’t work');
});
