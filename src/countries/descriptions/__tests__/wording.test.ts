import { translatorFor } from '@/i18n/translator';

import { closeLookAlikes, describeFlag, differingPart, flagDifference } from '..';
import { COUNTRIES, countryOf } from '../../catalog';
import { NEAR_IDENTICAL_PAIRS } from '../../twins';
import { LANGUAGES } from '../../types';
import { writtenHint } from '../hints';

const CODES = COUNTRIES.map((country) => country.iso2);
const LEFTOVER = /flag\.[a-z]|hints\.|\{\{|\}\}|\$t|undefined| {2}/;

/** The real translator, remembering its answers: a few thousand phrases make up all the pairs. */
function remembering(language) {
  const t = translatorFor(language);
  const known = new Map();
  return (key, values) => {
    if (key === 'flag.side') return `${values.phrase}\n`;
    const id = values ? `${key}|${Object.values(values).join('|')}` : key;
    if (!known.has(id)) known.set(id, t(key, values));
    return known.get(id);
  };
}

describe.each(LANGUAGES)('in %s', (language) => {
  const t = translatorFor(language);
  const descriptions = CODES.map((iso2) => describeFlag(iso2, t));

  test('all 195 descriptions are whole and distinct', () => {
    expect(new Set(descriptions).size).toBe(195);
    expect(descriptions.filter((text) => LEFTOVER.test(text))).toEqual([]);
  });

  test('no description names its country', () => {
    const telling = COUNTRIES.filter(({ names }, index) =>
      descriptions[index].toLowerCase().includes(names[language].toLowerCase()),
    );
    expect(telling.map(({ iso2 }) => iso2)).toEqual([]);
  });

  test('every pair has a line with two different sides', () => {
    const sidesOnly = remembering(language);
    const phrases = new Set();
    const alike = [];
    for (const [index, a] of CODES.entries()) {
      for (const b of CODES.slice(index + 1)) {
        const [first, second] = flagDifference(a, b, sidesOnly, language).split('\n');
        if (first === second.trim()) alike.push(`${a}-${b}`);
        phrases.add(first).add(second.trim());
      }
    }
    expect(alike).toEqual([]);
    expect([...phrases].filter((text) => !text || text.length > 110 || LEFTOVER.test(text))).toEqual([]);
  });

  test('a line names both countries unchanged, in the order asked', () => {
    const line = flagDifference('IT', 'HU', t, language);
    expect(line.startsWith(countryOf('IT').names[language])).toBe(true);
    expect(line).toContain(` ${countryOf('HU').names[language]}`);
    expect(line).not.toMatch(LEFTOVER);
  });
});

test('every near-identical pair has a written hint', () => {
  expect(NEAR_IDENTICAL_PAIRS.filter(([a, b]) => !writtenHint(a, b) || !writtenHint(b, a))).toEqual([]);
});

test.each([
  ['IT', 'HU', 'Italy: upright stripes. Hungary: flat stripes.'],
  ['JP', 'PL', 'Japan: a red circle on white. Poland: only stripes (white and red from the top).'],
  ['JP', 'BD', 'Japan: a red circle on white. Bangladesh: a red circle on green.'],
  ['AU', 'TV', 'Australia: 6 white stars on dark blue. Tuvalu: 9 yellow stars on light blue.'],
  ['CZ', 'PL', 'Czechia: a blue triangle on the left. Poland: only stripes.'],
  ['BG', 'RU', 'Bulgaria: a green stripe in the middle. Russia: a blue stripe in the middle.'],
  ['DE', 'EE', 'Germany: black, red and yellow from the top. Estonia: blue, black and white from the top.'],
  ['SN', 'GH', 'Senegal: upright stripes and a green star. Ghana: flat stripes and a black star.'],
  ['AR', 'UY', 'Argentina: a yellow sun in the middle. Uruguay: a yellow sun at the top left.'],
  ['PS', 'CU', 'Palestine: a red triangle with nothing in it. Cuba: a red triangle with a white star.'],
  ['GH', 'GW', 'Ghana: a black star in the middle. Guinea-Bissau: an upright red band with a black star.'],
  ['CL', 'LR', 'Chile: 2 flat stripes. Liberia: 11 flat stripes.'],
  ['CG', 'ML', 'Republic of the Congo: three slanting stripes. Mali: upright stripes.'],
  ['PY', 'SV', 'Paraguay: a red stripe at the top. El Salvador: a blue stripe at the top.'],
  ['BW', 'AR', 'Botswana: only stripes (a black stripe in the middle). Argentina: a yellow sun.'],
  ['NL', 'LU', 'Netherlands: dark blue, like the deep sea. Luxembourg: light blue, like the sky.'],
])('%s beside %s says the most noticeable difference', (a, b, line) => {
  expect(flagDifference(a, b, translatorFor('en'), 'en')).toBe(line);
});

test.each([
  ['en', 'NE', 'An orange circle'],
  ['cs', 'SY', '3 červené hvězdy'],
  ['cs', 'US', '50 bílých hvězd'],
  ['pl', 'FM', '4 białe gwiazdy'],
  ['pl', 'UZ', '12 białych gwiazd'],
  ['de', 'CU', 'ein rotes Dreieck. Darin ein weißer Stern'],
  ['es', 'GH', 'Una estrella negra'],
  ['fr', 'US', 'Une case bleu foncé'],
  ['it', 'FM', '4 stelle bianche'],
  ['pt', 'HN', '5 estrelas azuis'],
  ['ja', 'BD', '赤い丸'],
  ['ko', 'SY', '빨간색 별 3개'],
])('colours agree with their nouns in %s (%s)', (language, iso2, phrase) => {
  expect(describeFlag(iso2, translatorFor(language))).toContain(phrase);
});

test('an unknown code is refused by name', () => {
  expect(() => describeFlag('XX', translatorFor('en'))).toThrow('"XX"');
});

// prettier-ignore
const FAMOUS_EMBLEMS = {
  AL: 'eagle', AO: 'cogwheel', BB: 'trident', BR: 'globe', BT: 'dragon', CA: 'maple leaf', CY: 'island',
  DM: 'parrot', EG: 'eagle', HR: 'chequered', IL: 'star', IN: 'wheel', KG: 'sun', KH: 'temple', KR: 'swirling',
  KZ: 'eagle', LB: 'cedar', LK: 'lion', LS: 'hat', ME: 'eagle', MK: 'sun', MX: 'eagle', MZ: 'rifle',
  NP: 'two stacked triangles', PG: 'bird', SA: 'sword', UG: 'crane', VA: 'keys', ZA: 'green Y', ZW: 'bird',
};

test('a famous emblem is named beside every flag that lacks it', () => {
  const sidesOnly = remembering('en');
  const silent = Object.entries(FAMOUS_EMBLEMS).flatMap(([iso2, emblem]) =>
    CODES.filter(
      (other) =>
        other !== iso2 && !flagDifference(iso2, other, sidesOnly, 'en').split('\n')[0].includes(emblem),
    ).map((other) => `${iso2}-${other}`),
  );
  // Kiribati has a yellow bird too.
  expect(silent).toEqual(['PG-KI']);
});

test.each([
  ['the emblem', 'CA', 'PE', [0.3, 0.09, 0.4, 0.84]],
  ['nothing on bare stripes', 'PE', 'CA', null],
  ['the stripe that differs', 'BE', 'RO', [0, 0, 1 / 3, 1]],
  ['nothing for a layout', 'IT', 'HU', null],
  ['the corner of a written hint', 'US', 'LR', [0, 0, 0.4, 0.54]],
  ['the stripe of a written hint', 'LV', 'AT', [0, 0.4, 1, 0.2]],
])('the ring is round %s (%s beside %s)', (_, iso2, other, box) => {
  expect(differingPart(iso2, other)).toEqual(box);
});

describe('close look-alikes', () => {
  test('include the pairs that people mix up most', () => {
    const pairs = [...NEAR_IDENTICAL_PAIRS, ['IS', 'NO'], ['RU', 'SK'], ['BE', 'DE'], ['BD', 'JP']];
    expect(pairs.filter(([a, b]) => !closeLookAlikes(a).includes(b))).toEqual([]);
  });

  test('are mutual, and nearest first', () => {
    for (const { iso2, lookAlikes } of COUNTRIES) {
      const close = closeLookAlikes(iso2);
      expect(close).toEqual(lookAlikes.filter((other) => closeLookAlikes(other).includes(iso2)));
    }
  });

  test('are none for a flag like no other', () => {
    expect(['NP', 'BT', 'BR', 'SC'].flatMap(closeLookAlikes)).toEqual([]);
  });
});
