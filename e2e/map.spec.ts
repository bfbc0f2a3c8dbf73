import sharp from 'sharp';

import { COUNTRIES } from '@/countries/catalog';
import { CONTINENTS } from '@/countries/types';
import { TIERS } from '@/features/awards/award';
import { tileGrid } from '@/features/map/tiles';
import { DAY_MS, utcDay } from '@/lib/calendar';
import { palettes } from '@/theme/palette';

import { START } from './support/App';
import { courseWith, dueCard } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';

const NOW = START.getTime();
const WORLD = tileGrid('world');
const { track, tileStarted, tileLevel, tileLit } = palettes.light;
const GREY = [track, track];
const PARTLY_FILLED = [tileStarted, tileLevel];
const LIT = [tileLit, tileLit];

/** A card that is due now, and one right answer from mastery. */
const reviewed = (iso2, change) =>
  dueCard(iso2, {
    stability: 18,
    difficulty: 5,
    dueAt: NOW - DAY_MS,
    reps: 5,
    lastCorrectStreak: 4,
    ...change,
  });
const mastered = (iso2, change) => reviewed(iso2, { stage: 'mastered', stability: 22, ...change });
const earned = (at) => ({ earnedAt: at, earnedDay: utcDay(at) });
const stamp = (iso2, at) => ({ id: `stamp:${iso2}`, kind: 'stamp', iso2, ...earned(at) });
const courseOf = (cards, awards = []) =>
  courseWith(cards, { awards, params: { newPerDay: 0, lessonLength: 5 } });

/** The colours that each of the world's tiles has on screen, at its head and at its foot. */
async function worldColours(app) {
  const picture = sharp(await app.id('tile-map').screenshot({ scale: 'css' }));
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const pitch = Math.round(info.width / WORLD.columns);
  const colourAt = (x, y) => {
    const start = (Math.floor(y * pitch) * info.width + Math.floor(x * pitch)) * info.channels;
    return `#${data.toString('hex', start, start + 3).toUpperCase()}`;
  };
  return Object.fromEntries(
    WORLD.tiles.map(({ iso2, x, y }) => [iso2, [colourAt(x + 0.3, y + 0.15), colourAt(x + 0.7, y + 0.78)]]),
  );
}

async function answerOneQuestion(app, iso2, correct) {
  await app.tap('tab-home');
  await app.startLesson();
  const step = await app.nextQuestion();
  expect(step.iso2).toBe(iso2);
  await app.answer(step, correct);
  await app.restart();
}

test('empty start: every tile is grey, and nothing is earned', async ({ app, page }) => {
  await app.openHome();
  await app.tap('tab-map');
  expect(Object.values(await worldColours(app))).toEqual(Array(195).fill(GREY));
  await expect(app.id('map-mastered')).toHaveText('0');

  await app.tap('tab-medals');
  await expect(app.id('nearest-medal')).toContainText('South AmericaBronze medal: 3 more flags to master');
  await expect(page.getByRole('img', { name: /^Not yet: / })).toHaveCount(24);
  await app.tap('show-achievements');
  await expect(app.id('achievements')).toContainText('Earned: 0 of');
  await app.tap('show-passport');
  await expect(page.getByText('No stamps yet')).toBeVisible();
});

test('check 7: the review that masters a flag lights its tile and stamps the passport', async ({ app }) => {
  await restore(app, courseOf([reviewed('JP')]));
  await app.tap('tab-medals', 'show-passport', 'tab-map');
  expect((await worldColours(app)).JP).toEqual(PARTLY_FILLED);

  await app.tap('tab-home');
  await app.startLesson();
  await app.finishLesson();
  await expect(app.id('earned-awards')).toContainText('New passport stamp');
  await app.hurry(app.id('summary-done'));

  await app.tap('tab-map');
  expect((await worldColours(app)).JP).toEqual(LIT);
  await app.tap('map-area-AS');
  await expect(app.id('map-tile-JP')).toHaveAccessibleName('Japan: Mastered');
  await app.tap('tab-medals');
  await expect(app.id('stamp-JP')).toHaveText('JapanMar 1, 2027');
});

test('a lapse dims the tile, and the stamp and the medal are kept', async ({ app }) => {
  const resting = ['AR', 'CL'].map((iso2) => mastered(iso2, { dueAt: NOW + 9 * DAY_MS }));
  const bronze = { id: 'medal:SA:bronze', kind: 'medal', continent: 'SA', tier: 'bronze', ...earned(NOW) };
  await restore(app, courseOf([mastered('BR'), ...resting], [stamp('BR', NOW), bronze]));
  await answerOneQuestion(app, 'BR', false);

  await app.tap('tab-map');
  expect(await worldColours(app)).toMatchObject({ BR: PARTLY_FILLED, AR: LIT, PE: GREY });
  await app.tap('map-area-SA');
  await expect(app.id('map-tile-BR')).toHaveAccessibleName('Brazil: Learning');
  await expect(app.id('map-tile-BR').locator('img')).toHaveAttribute('src', /\bbr\b/i);
  await expect(app.id('tile-map').locator('img')).toHaveCount(3);
  await app.tap('tab-medals');
  await expect(app.id('medals-SA').getByRole('img', { name: 'Bronze medal', exact: true })).toBeVisible();
  await expect(app.id('medals-SA')).toContainText('Silver medal: 4 more flags to master');
  await app.tap('show-passport');
  await expect(app.id('stamp-BR')).toBeVisible();
});

test('the world takes a tablet’s width in one drawing, where a tap opens the flag', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 1366 });
  await app.openHome();
  await app.tap('tab-map');
  const { width } = await app.id('tile-map').boundingBox();
  expect(width).toBeGreaterThan(900);
  expect(await app.id('tile-map').locator('*').count()).toBeLessThan(10);

  const { x, y } = WORLD.tiles.find(({ iso2 }) => iso2 === 'TD');
  const pitch = width / WORLD.columns;
  await app.id('tile-map').click({ position: { x: (x + 0.5) * pitch, y: (y + 0.5) * pitch } });
  await expect(app.id('detail-TD')).toBeVisible();
});

test('on a small phone each continent has tiles for a thumb, which open the detail', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openHome();
  await app.tap('tab-map');
  for (const continent of CONTINENTS) {
    await app.tap(`map-area-${continent}`);
    const tiles = page.getByTestId(/^map-tile-/);
    await expect(tiles).toHaveCount(COUNTRIES.filter((country) => country.continent === continent).length);
    const sides = await tiles.evaluateAll((all) =>
      all.flatMap((tile) => [tile.offsetWidth, tile.offsetHeight]),
    );
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
  }
  await app.tap('map-tile-TO');
  await expect(app.id('detail-TO')).toBeVisible();
});

test('a full passport is paged, newest first, and every medal is won', async ({ app, page }) => {
  const stamps = COUNTRIES.map(({ iso2 }, index) => stamp(iso2, NOW - index * DAY_MS));
  await restore(
    app,
    courseOf(
      COUNTRIES.map(({ iso2 }) => mastered(iso2)),
      stamps,
    ),
  );
  await app.tap('tab-medals');
  await expect(page.getByRole('img', { name: /^\w+ medal$/ })).toHaveCount(CONTINENTS.length * TIERS.length);

  await app.tap('show-passport');
  await expect(page.getByTestId(/^stamp-/)).toHaveCount(8);
  await expect(app.id(`stamp-${stamps[0].iso2}`)).toBeVisible();
  await app.tap('previous-page');
  await expect(app.id('passport')).toContainText('Page 25 of 25');
  await expect(app.id(`stamp-${stamps.at(-1).iso2}`)).toBeVisible();
  await app.tap('next-page', 'next-page');
  await expect(app.id(`stamp-${stamps[8].iso2}`)).toBeVisible();
});
