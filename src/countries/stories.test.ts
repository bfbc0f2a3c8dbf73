import { translatorFor } from '@/i18n/translator';

import { countryOf } from './catalog';
import { NOTED_COUNTRIES, STORY_COUNTRIES } from './stories';
import { CONTINENTS, LANGUAGES } from './types';

// A full stop after a day's number (25. Mai) or inside a figure (32.000) ends no sentence.
const sentences = (text: string) => text.match(/(?<!\b\d?5)[.!?](?= |$)|[。！？]/g)?.length ?? 0;

test('23 stories cover every continent', () => {
  expect(new Set(STORY_COUNTRIES).size).toBe(23);
  expect(new Set(STORY_COUNTRIES.map((iso2) => countryOf(iso2).continent))).toEqual(new Set(CONTINENTS));
});

test.each(LANGUAGES)('in %s, each story has three to five sentences and each note has one', (language) => {
  const t = translatorFor(language);
  const stories = t('stories', { returnObjects: true });
  const notes = t('atlasNotes', { returnObjects: true });
  expect(Object.keys(stories)).toEqual(STORY_COUNTRIES);
  expect(Object.keys(notes)).toEqual(NOTED_COUNTRIES);
  expect(Object.values(stories).filter((text) => sentences(text) < 3 || sentences(text) > 5)).toEqual([]);
  expect(Object.values(notes).filter((text) => sentences(text) !== 1)).toEqual([]);
});
