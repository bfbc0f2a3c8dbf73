import { AxeBuilder } from '@axe-core/playwright';

import { LANGUAGES } from '@/countries/types';

import { layoutFaults } from './support/layoutFaults';
import { expect, test } from './support/test';
import { TOURS } from './support/tour';

const PHONE = { width: 360, height: 640 };
const SETUPS = [
  { name: 'light', lang: 'en', viewport: PHONE, axe: true },
  { name: 'dark', lang: 'en', viewport: PHONE, colorScheme: 'dark', axe: true },
  { name: 'tablet', lang: 'fr', viewport: { width: 768, height: 1024 } },
  { name: 'tablet-wide', lang: 'de', viewport: { width: 1180, height: 820 }, colorScheme: 'dark' },
  ...LANGUAGES.map((lang) => ({
    name: `large-${lang}`,
    lang,
    viewport: { width: 320, height: 568 },
    large: true,
  })),
];

// SCREENSHOTS=folder keeps a picture of each screen.
const SCREENSHOTS = process.env.SCREENSHOTS;

for (const { name, lang, viewport, colorScheme, axe, large } of SETUPS) {
  test.describe(name, () => {
    test.use({ viewport, colorScheme, locale: lang, reducedMotion: 'reduce' });

    for (const [part, tour] of Object.entries(TOURS)) {
      test(`${part}: nothing overflows or is too small to tap${axe ? ', and axe finds nothing' : ''}`, async ({
        app,
        page,
      }) => {
        if (large) await app.doubleTextSize();
        await tour(app, lang, async (screen) => {
          await page.clock.fastForward(300);
          await page.waitForFunction(() => [...document.images].every(({ complete }) => complete));
          if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${name}/${part}-${screen}.png` });
          const rules = {
            mustFitWithoutScrolling: viewport.height >= PHONE.height && screen.startsWith('lesson-pick'),
          };
          expect.soft(await page.evaluate(layoutFaults, rules), screen).toEqual([]);
          if (!axe) return;
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const found = violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
          );
          expect.soft(found, screen).toEqual([]);
        });
      });
    }
  });
}
