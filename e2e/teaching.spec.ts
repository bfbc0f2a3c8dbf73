import { countryOf } from '@/countries/catalog';
import { hookOf } from '@/countries/hooks';
import { translatorFor } from '@/i18n/translator';

import { courseWith, dueCard } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';

const t = translatorFor('en');
/** An iPhone SE, less its status bar. */
test.use({ viewport: { width: 375, height: 647 } });

test('an introduction shows flag, name, hook and map at once, and speaks the hook and continent', async ({
  app,
}) => {
  await restore(app, courseWith([]), { settings: { lang: 'de' } });
  await app.startLesson();
  const { kind, iso2 } = await app.step();
  expect(kind).toBe('introduction');
  const german = translatorFor('de');
  await expect(app.id('hook')).toHaveText(hookOf(iso2, german));
  await expect(app.id('locator-country')).toBeVisible();
  for (const part of [
    app.id('step-introduction').locator('img'),
    ...['named-country', 'hook', 'locator'].map((id) => app.id(id)),
  ]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
  const spoken = await app.id('prompt').getAttribute('aria-label');
  expect(spoken).toContain(hookOf(iso2, german));
  expect(spoken).toContain(german(`continents.${countryOf(iso2).continent}`));
});

test('a question shows no help, and its miss rings what differs and gives the hook', async ({ app }) => {
  await restore(
    app,
    courseWith([dueCard('SI', { level: 'typing' })], {
      preferences: { typingEnabled: true },
      params: { newPerDay: 0 },
    }),
  );
  await app.startLesson();
  await app.id('typed-answer').fill('Slovakia');
  for (const help of ['ring', 'hook', 'locator']) await expect(app.id(help)).toHaveCount(0);
  await app.page.clock.fastForward(1000);
  await app.tap('check-typed');
  await expect(app.id('hook')).toHaveText(hookOf('SI', t));
  await expect(app.id('hook')).toBeInViewport({ ratio: 0.99 });
  for (const side of ['compared-answer', 'compared-chosen']) {
    await expect(app.id(side).getByTestId('ring')).toBeVisible();
  }
  expect(await app.id('prompt').getAttribute('aria-label')).toContain(
    `${hookOf('SI', t)}\nIts continent: Europe`,
  );
});

test('the flag to keep in mind in MindScan comes without help', async ({ app }) => {
  await app.open();
  await app.tap('take-mindscan');
  await expect(app.id('step-introduction').getByTestId('named-country')).toBeVisible();
  for (const help of ['ring', 'hook', 'locator']) await expect(app.id(help)).toHaveCount(0);
});

test('an atlas page rings the hook’s part, above the map and the story', async ({ app }) => {
  await app.openHome();
  await app.tap('tab-atlas');
  await app.id('atlas-search').fill('Canada');
  await app.tap('atlas-row-CA');
  await expect(app.id('hook')).toHaveText(hookOf('CA', t));
  await expect(app.id('locator')).toHaveAccessibleName('Map: Canada, North America');
  const [flag, ring, hook, map, story] = await Promise.all(
    [
      app.id('detail-CA').locator('img').first(),
      app.id('ring').first(),
      ...['hook', 'locator', 'story'].map((id) => app.id(id)),
    ].map((part) => part.boundingBox()),
  );
  // The leaf is in the middle, and two fifths of the flag wide.
  expect(Math.abs(ring.x + ring.width / 2 - (flag.x + flag.width / 2))).toBeLessThan(2);
  expect(ring.width / flag.width).toBeGreaterThan(0.4);
  expect(ring.width / flag.width).toBeLessThan(0.5);
  expect(hook.y).toBeLessThan(map.y);
  expect(map.y).toBeLessThan(story.y);
});
