import sharp from 'sharp';

import { countryOf } from '@/countries/catalog';

import { courseWith, dueCard } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';

const OUTLINE = [0x76, 0x84, 0x9a];
const DARK_CARD = [0x1b, 0x2d, 0x45];

async function pictureOf(app, iso2, theme) {
  const course = courseWith([dueCard(iso2, { level: 'swipe' })], { params: { newPerDay: 0 } });
  await restore(app, course, { settings: { theme } });
  await app.startLesson();
  const picture = app.id('swipe-card').locator('img');
  await expect(picture).toHaveJSProperty('complete', true);
  const box = await picture.boundingBox();
  expect(box.width / box.height).toBeCloseTo(countryOf(iso2).aspect, 2);
  const { data, info } = await sharp(await app.page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const colourAt = (x, y) => {
    const start = 3 * (Math.round(y) * info.width + Math.round(x));
    return [...data.subarray(start, start + 3)];
  };
  return { box, colourAt, src: await picture.getAttribute('src') };
}

for (const [iso2, theme] of [
  ['JP', 'light'],
  ['PL', 'light'],
  ['BE', 'dark'],
  ['EG', 'dark'],
]) {
  test(`${iso2} on ${theme} has an outline outside its true proportions`, async ({ app }) => {
    const { box, colourAt } = await pictureOf(app, iso2, theme);
    expect(colourAt(box.x - 1, box.y + 10)).toEqual(OUTLINE);
  });
}

test('Nepal keeps its own shape in the dark, with no box behind it', async ({ app }) => {
  const { box, colourAt } = await pictureOf(app, 'NP', 'dark');
  expect(colourAt(box.x + box.width - 4, box.y + 4)).toEqual(DARK_CARD);
  expect(colourAt(box.x + box.width, box.y + 4)).toEqual(DARK_CARD);
});

test('Paraguay’s printed name is blurred while it is asked, and whole after a miss', async ({ app }) => {
  const { src } = await pictureOf(app, 'PY', 'light');
  expect(src).toContain('nameless');
  await app.reply(await app.step(), false);
  await expect(app.id('compared-answer').locator('img')).toHaveAttribute('src', /flags\/py\./);
});

test('Hungary picked for Italy is drilled side by side, with what tells them apart', async ({ app }) => {
  const confusions = { 'HU-IT': { pairKey: 'HU-IT', count: 2 } };
  await restore(
    app,
    courseWith(
      ['IT', 'JP', 'BR'].map((iso2) => dueCard(iso2)),
      { confusions, params: { newPerDay: 0, lessonLength: 5 } },
    ),
  );
  await app.startLesson();
  let step = await app.step();
  for (; step.kind !== 'pair'; step = await app.step()) await app.answer(step);
  expect(step.options.toSorted()).toEqual(['HU', 'IT']);
  await app.reply(step, false);
  await expect(app.id('difference')).toHaveText('Italy: upright stripes. Hungary: flat stripes.');
});
