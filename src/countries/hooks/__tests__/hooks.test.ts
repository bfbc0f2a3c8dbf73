import { translatorFor } from '@/i18n/translator';

import { COUNTRIES, isIso2 } from '../../catalog';
import { readFlag } from '../../descriptions/__tests__/pixels';
import { COLOURS, LANGUAGES } from '../../types';
import { hookOf } from '..';
import { HOOK_PARTS } from '../parts';
import { coloursNamed } from './colourWords';

/** In characters. A Japanese or Korean one is about twice as wide as a letter. */
const LONGEST = { en: 95, ja: 55, ko: 60, other: 115 };
/** Of the flag: a small star is enough, and the blended pixels along an edge are not. */
const VISIBLE = 0.002;

const onFlag = {};
beforeAll(async () => {
  for (const { iso2, colours } of COUNTRIES) {
    const flag = await readFlag(iso2);
    // The atlas's colours settle a shade between two names, such as Armenia's orange.
    onFlag[iso2] = COLOURS.filter((colour) => colours.includes(colour) || flag.share(colour) >= VISIBLE);
  }
}, 60_000);

const hooksIn = (language) => COUNTRIES.map(({ iso2 }) => [iso2, hookOf(iso2, translatorFor(language))]);

describe.each(LANGUAGES)('the hooks in %s', (language) => {
  const hooks = hooksIn(language);

  test('are a sentence for each flag', () => {
    expect(
      hooks.filter(([iso2, hook]) => hook === `hooks.${iso2}` || !/[.!?。！？][”“»」]?$/.test(hook)),
    ).toEqual([]);
  });

  test('are short enough to read at a glance', () => {
    expect(hooks.filter(([, hook]) => hook.length > (LONGEST[language] ?? LONGEST.other))).toEqual([]);
  });

  test('name only colours that are on the flag', () => {
    const named = hooks.flatMap(([iso2, hook]) =>
      coloursNamed(hook, language).map((colour) => ({ iso2, colour, hook })),
    );
    expect(named.filter(({ iso2, colour }) => !onFlag[iso2].includes(colour))).toEqual([]);
    expect(new Set(named.map(({ colour }) => colour))).toEqual(new Set(COLOURS));
    expect(named.length).toBeGreaterThan(180);
  });
});

test('no two flags, and no two languages, share a hook', () => {
  expect(new Set(LANGUAGES.flatMap(hooksIn).map(([, hook]) => hook)).size).toBe(195 * LANGUAGES.length);
});

test('every ringed part lies on its flag, and is less than all of it', () => {
  const misplaced = Object.entries(HOOK_PARTS).filter(
    ([iso2, [left, top, width, height]]) =>
      !isIso2(iso2) ||
      Math.min(left, top) < 0 ||
      Math.max(left + width, top + height) > 1.001 ||
      Math.min(width, height) < 0.05 ||
      width * height > 0.6,
  );
  expect(misplaced).toEqual([]);
});
