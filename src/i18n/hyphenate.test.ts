import { COUNTRIES } from '@/countries/catalog';
import { LANGUAGES } from '@/countries/types';

import { hyphenate, SOFT_HYPHEN } from './hyphenate';
import { WORD } from './words';

const shown = (text, language) => hyphenate(text, language).replaceAll(SOFT_HYPHEN, '|');

test('long words get break points, in the case in which they are written', () => {
  expect(shown('Es war: Äquatorialguinea!', 'de')).toBe('Es war: Äqua|to|ri|al|gui|nea!');
  expect(shown('ÄQUATORIALGUINEA', 'de')).toBe('ÄQUA|TO|RI|AL|GUI|NEA');
});

test.each(LANGUAGES)('%s: every name and capital keeps its letters, and can break within ten', (language) => {
  for (const text of COUNTRIES.flatMap(({ names, capital }) => [names[language], capital[language]])) {
    const broken = hyphenate(text, language);
    expect(broken.replaceAll(SOFT_HYPHEN, '')).toBe(text);
    expect(broken.match(WORD)?.filter((part) => part.length > 10) ?? []).toEqual([]);
  }
});
