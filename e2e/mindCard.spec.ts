import sharp from 'sharp';

import { SCORES } from '@/features/profile/profile';
import { DAY_MS } from '@/lib/calendar';

import { playHistory } from '../tools/testing/history';
import { START } from './support/App';
import { restore } from './support/restore';
import { expect, test } from './support/test';

async function openMindCard(app) {
  await app.tap('tab-more');
  await app.page.getByRole('button', { name: 'Mind Card' }).click();
}

async function restoreLearner(app) {
  const { state } = playHistory({ days: 20, startAt: START.getTime() - 20 * DAY_MS });
  await restore(app, state);
  return state.profile;
}

test('until a card means something it says what is still needed, and leads to a lesson', async ({
  app,
  page,
}) => {
  await app.openHome();
  await openMindCard(app);
  await expect(page.getByText('No Mind Card yet')).toBeVisible();
  await expect(app.id('mind-card-needs')).toContainText('Questions answered: 0 of 30');

  await app.tap('earn-mind-card');
  await app.id('counter').waitFor();
  await app.answer(await app.nextQuestion());
  await page.getByRole('button', { name: 'Stop for now' }).click();
  await expect(app.id('mind-card-needs')).toContainText('Questions answered: 1 of 30');
  await expect(app.id('mind-type').or(app.id('share-mind-card'))).toHaveCount(0);
});

test('it shows the five scores, and Share downloads a picture of them', async ({ app, page }) => {
  const profile = await restoreLearner(app);
  await openMindCard(app);
  for (const name of SCORES) await expect(app.id(`score-${name}`)).toHaveText(String(profile[name]));
  const onScreen = await app.id('mind-card').boundingBox();

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('share-mind-card')]);
  expect(download.suggestedFilename()).toBe('mind-card.png');
  const picture = sharp(await download.path());
  const { format, width, height } = await picture.metadata();
  expect({ format, width, height }).toEqual({
    format: 'png',
    width: onScreen.width,
    height: onScreen.height,
  });
  const { channels, isOpaque } = await picture.stats();
  expect(isOpaque).toBe(true);
  // A blank picture would be one flat colour.
  expect(channels[0].stdev).toBeGreaterThan(50);
  await expect(app.id('toast')).toContainText('downloads');
});

test('reading a story raises the Story score', async ({ app }) => {
  const { story } = await restoreLearner(app);
  await app.tap('tab-atlas');
  await app.id('atlas-search').fill('nepal');
  await app.tap('atlas-row-NP', 'back');
  await openMindCard(app);
  await expect.poll(async () => Number(await app.id('score-story').innerText())).toBeGreaterThan(story);
});
