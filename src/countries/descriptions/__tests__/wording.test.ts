import { translatorFor } from '@/i18n/translator';

import { describeFlag, flagDifference } from '..';
import { COUNTRIES, countryOf } from '../../catalog';
import { NEAR_IDENTICAL_PAIRS } from '../../twins';
import { LANGUAGES } from '../../types';
import { hintKey } from '../hints';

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
  expect(NEAR_IDENTICAL_PAIRS.filter(([a, b]) => !hintKey(a, b) || !hintKey(b, a))).toEqual([]);
});

test.each([
  ['IT', 'HU', 'Italy: upright stripes. Hungary: flat stripes.'],
  ['JP', 'PL', 'Japan: a red circle on white. Poland: flat stripes.'],
  ['JP', 'BD', 'Japan: a white background. Bangladesh: a green background.'],
  ['AU', 'FJ', 'Australia: a dark blue background. Fiji: a light blue background.'],
  ['CZ', 'PL', 'Czechia: a blue triangle on the left. Poland: only stripes.'],
  ['BG', 'RU', 'Bulgaria: a green stripe in the middle. Russia: a blue stripe in the middle.'],
  ['DE', 'EE', 'Germany: black, red and yellow from the top. Estonia: blue, black and white from the top.'],
  // Thin white lines give North Korea the very stripes of Costa Rica.
  ['CR', 'KP', 'Costa Rica: a small coat of arms with volcanoes and ships. North Korea: a white circle.'],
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
