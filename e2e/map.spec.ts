import { COUNTRIES } from '@/countries/catalog';
import { CONTINENTS } from '@/countries/types';
import { TIERS } from '@/features/awards/award';
import { DEFAULT_PARAMS, emptyCourse, newCard } from '@/features/course';
import { DAY_MS, utcDay } from '@/lib/calendar';

import { START } from './support/App';
import { restore } from './support/restore';
import { expect, test } from './support/test';

const GREY = 'rgb(217, 222, 230)';
const MINT = 'rgb(0, 235, 199)';
const NOW = START.getTime();

/** A card that was last reviewed 20 days ago, and is due now. */
function reviewed(iso2, change) {
  const at = NOW - 20 * DAY_MS;
  return {
    ...newCard(
      iso2,
      { stability: 18, difficulty: 5, level: 'choice4' },
      { at, utcOffset: 60, day: utcDay(at) },
    ),
    stage: 'review',
    dueAt: NOW - DAY_MS,
    reps: 5,
    lastCorrectStreak: 4,
    learned: true,
    ...change,
  };
}

const mastered = (iso2, change) => reviewed(iso2, { stage: 'mastered', stability: 22, ...change });
const stamp = (iso2, earnedAt) => ({ id: `stamp:${iso2}`, kind: 'stamp', iso2, earnedAt });

const courseOf = (cards, awards = []) => ({
  ...emptyCourse(),
  cards: Object.fromEntries(cards.map((card) => [card.iso2, card])),
  awards,
  params: { ...DEFAULT_PARAMS, newPerDay: 0, lessonLength: 5 },
});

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
  await expect(page.getByRole('button', { name: /: Not started$/ })).toHaveCount(195);
  const looks = await page
    .getByTestId(/^map-tile-/)
    .evaluateAll((tiles) =>
      tiles.map((tile) => `${getComputedStyle(tile).backgroundColor}${tile.innerHTML}`),
    );
  expect(looks).toEqual(Array(195).fill(GREY));
  await expect(app.id('map-mastered')).toHaveText('0');

  await app.tap('tab-medals');
  await expect(page.getByRole('img', { name: /^Not yet: / })).toHaveCount(24);
  await app.tap('show-achievements');
  await expect(app.id('achievements')).toContainText('Earned: 0 of');
  await app.tap('show-passport');
  await expect(page.getByText('No stamps yet')).toBeVisible();
});

test('check 7: the review that masters a flag lights its tile and stamps the passport', async ({ app }) => {
  await restore(app, courseOf([reviewed('JP')]));
  await app.tap('tab-medals', 'show-passport', 'tab-map');
  await expect(app.id('map-tile-JP')).toHaveAccessibleName('Japan: Learning');

  await app.tap('tab-home');
  await app.startLesson();
  await app.finishLesson();
  await expect(app.id('earned-awards')).toContainText('New passport stamp');
  await app.hurry(app.id('summary-done'));

  await app.tap('tab-map');
  await expect(app.id('map-tile-JP')).toHaveAccessibleName('Japan: Mastered');
  await expect(app.id('map-tile-JP')).toHaveCSS('background-color', MINT);
  await app.tap('tab-medals');
  await expect(app.id('stamp-JP')).toHaveText('JapanMar 1, 2027');
});

test('a lapse dims the tile, and the stamp and the medal are kept', async ({ app }) => {
  const resting = ['AR', 'CL'].map((iso2) => mastered(iso2, { dueAt: NOW + 9 * DAY_MS }));
  const bronze = { id: 'medal:SA:bronze', kind: 'medal', continent: 'SA', tier: 'bronze', earnedAt: NOW };
  await restore(app, courseOf([mastered('BR'), ...resting], [stamp('BR', NOW), bronze]));
  await answerOneQuestion(app, 'BR', false);

  await app.tap('tab-map');
  await expect(app.id('map-tile-BR')).toHaveAccessibleName('Brazil: Learning');
  await expect(app.id('map-tile-BR')).not.toHaveCSS('background-color', MINT);
  await app.tap('tab-medals');
  await expect(app.id('medals-SA').getByRole('img', { name: 'Bronze medal', exact: true })).toBeVisible();
  await expect(app.id('medals-SA')).toContainText('Silver medal: 4 more flags to master');
  await app.tap('show-passport');
  await expect(app.id('stamp-BR')).toBeVisible();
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
