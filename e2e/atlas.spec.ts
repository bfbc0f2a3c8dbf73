import { countryOf } from '@/countries/catalog';
import { countriesByName } from '@/countries/names';
import { emptyCourse } from '@/features/course';

import { restore } from './support/restore';
import { expect, test } from './support/test';

/** The codes of the rows that are drawn, from the top. */
const rows = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[data-testid^="atlas-row-"]')]
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.dataset.testid.slice(-2)),
  );

async function openAtlas(app) {
  await app.openHome();
  await app.tap('tab-atlas');
}

test('scrolling passes all 195 in order, at their true proportions', async ({ app, page }) => {
  await openAtlas(app);
  await app.id('atlas-row-AF').waitFor();
  const seen = new Set();
  await expect(async () => {
    const drawn = await rows(page);
    for (const iso2 of drawn) seen.add(iso2);
    // The row may have been recycled by now, and then the next round scrolls.
    await app.id(`atlas-row-${drawn.at(-1)}`).evaluateAll(([row]) => row?.scrollIntoView());
    expect(seen.size).toBe(195);
  }).toPass({ intervals: [50] });
  expect([...seen]).toEqual(countriesByName('en').map(({ iso2 }) => iso2));

  for (const iso2 of ['QA', 'CH', 'NP']) {
    await app.id('atlas-search').fill(app.nameOf(iso2));
    await expect(app.id(`atlas-row-${iso2}`)).toBeInViewport();
    const { width, height } = await app.id(`atlas-row-${iso2}`).locator('img').boundingBox();
    expect(width / height).toBeCloseTo(countryOf(iso2).aspect, 1);
  }
});

test('search knows other names and capitals, and puts the exact match first', async ({ app, page }) => {
  await openAtlas(app);
  for (const [typed, first] of [
    ['Ivory Coast', 'CI'],
    ['usa', 'US'],
    ['niger', 'NE'],
    ['Guinea', 'GN'],
  ]) {
    await app.id('atlas-search').fill(typed);
    await expect.poll(async () => (await rows(page))[0]).toBe(first);
  }
  await app.id('atlas-search').fill('Paris');
  await expect.poll(() => rows(page)).toEqual(['FR']);
  await expect(app.id('atlas-row-FR')).toContainText('Capital: Paris');
  await app.id('atlas-search').fill('Taiwan');
  await expect(app.id('place-outside')).toContainText('Taiwan is not one of the 195');
  await app.id('atlas-search').fill('qqqq');
  await expect(app.id('atlas-empty')).toContainText('No country has that name');
  await app.tap('atlas-clear');
  await expect(app.id('atlas-found')).toHaveText('195 flags');
});

test('the list is sorted and searched in the language', async ({ app, page }) => {
  await restore(app, emptyCourse(), { settings: { lang: 'de' } });
  await app.tap('tab-atlas');
  await expect.poll(async () => (await rows(page)).slice(0, 3)).toEqual(['AF', 'EG', 'AL']);
  await app.id('atlas-search').fill('oesterreich');
  await expect.poll(() => rows(page)).toEqual(['AT']);
});

test('chips combine with each other and with the search', async ({ app, page }) => {
  await openAtlas(app);
  await app.tap('atlas-continent-EU', 'atlas-colour-green', 'atlas-colour-orange');
  await expect.poll(() => rows(page)).toEqual(['IE']);
  await app.tap('atlas-continent-AF');
  await expect.poll(() => rows(page)).toEqual(expect.arrayContaining(['CI', 'IE', 'NE']));
  await expect(app.id('atlas-row-IN')).toHaveCount(0);

  await app.id('atlas-search').fill('india');
  await expect(app.id('atlas-empty')).toContainText('Try fewer colours');
  await app.tap('atlas-clear');
  await expect.poll(async () => (await rows(page))[0]).toBe('IN');
  await expect(app.id('atlas-colour-green')).not.toBeChecked();
});

test('a filter stays in sight when its chip does not, and one tap clears it', async ({ app, page }) => {
  await openAtlas(app);
  await app.tap('atlas-continent-AF', 'atlas-colour-green');
  await app.id('atlas-list').hover();
  await page.mouse.wheel(0, 900);
  await expect(app.id('atlas-colour-green')).not.toBeInViewport();
  await expect(app.id('atlas-filter-on')).toBeInViewport({ ratio: 1 });
  await expect(app.id('atlas-filter-on')).toContainText('Only: Africa, green');
  await app.tap('atlas-filter-on');
  await expect(app.id('atlas-found')).toHaveText('195 flags');
  await expect(app.id('atlas-filter-on')).toHaveCount(0);
});

test('on a tablet the flags fill the width in columns', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openAtlas(app);
  const [first, third] = [
    await app.id('atlas-row-AF').boundingBox(),
    await app.id('atlas-row-DZ').boundingBox(),
  ];
  expect(third.y).toBe(first.y);
  expect(third.x + third.width - first.x).toBeGreaterThan(950);
});

test('the Tab key goes down the rows in order, past the recycled ones', async ({ app, page }) => {
  await openAtlas(app);
  // Rows below the screen come a moment after it opens, sooner than any person tabs that far.
  await app.id('atlas-row-BS').waitFor();
  await app.id('atlas-row-AF').focus();
  for (const { iso2 } of countriesByName('en').slice(1, 60)) {
    await page.keyboard.press('Tab');
    await expect(app.id(`atlas-row-${iso2}`)).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await expect(app.id(`detail-${countriesByName('en')[59].iso2}`)).toBeVisible();
});

test('a detail has the facts, and look-alikes lead on and back', async ({ app }) => {
  await openAtlas(app);
  await app.id('atlas-search').fill('chad');
  await app.tap('atlas-row-TD');
  await expect(app.id('detail-TD')).toContainText(countryOf('TD').capital.en);
  await expect(app.id('detail-TD')).toContainText('Africa');
  await expect(app.id('course-standing')).toContainText('Not started');
  await expect(app.id('story')).toHaveCount(0);
  await expect(app.id('look-alike-RO')).toContainText(/Romania: .+ Chad: .+/);

  await app.tap('look-alike-RO');
  await expect(app.id('detail-RO')).toContainText('Bucharest');
  await app.tap('back');
  await expect(app.id('detail-TD')).toBeVisible();
  await app.tap('back');
  await expect(app.id('atlas-search')).toHaveValue('chad');
});

test('under a detail the list keeps its place, and draws no more rows', async ({ app, page }) => {
  await openAtlas(app);
  await app.id('atlas-row-BJ').scrollIntoViewIfNeeded();
  const place = await app.id('atlas-row-BJ').boundingBox();
  await app.tap('atlas-row-BJ');
  await app.id('locator-country').waitFor();
  expect((await rows(page)).length).toBeLessThan(60);
  await app.tap('back');
  expect(await app.id('atlas-row-BJ').boundingBox()).toEqual(place);
});

test('South Africa has its story and its note on capitals', async ({ app }) => {
  await openAtlas(app);
  await app.id('atlas-search').fill('south africa');
  await app.tap('atlas-row-ZA');
  await expect(app.id('story')).toContainText('1994');
  await expect(app.id('detail-ZA')).toContainText('There are three capitals');
});
