import { COUNTRIES } from '../catalog';
import type { Country, Language } from '../types';
import { BUILT_NAMES } from './built';
import { initialConsonants } from './korean';
import { stemOf } from './longForms';
import { OTHER_NAMES } from './otherNames';
import { perLanguage } from './perLanguage';
import { anyOrder, claim, indexNames, SOURCE, type Name, type Spelling } from './spellings';

function namesBy(namesOf: (country: Country) => string[] | undefined, source: number): Name[] {
  return COUNTRIES.flatMap((country) =>
    (namesOf(country) ?? []).map((name) => ({ name, means: country.iso2, source })),
  );
}

export const countryIndex = perLanguage((language) => {
  const [own, english] = [OTHER_NAMES[language](), OTHER_NAMES.en()];
  const shown = namesBy(({ names }) => [names[language]], SOURCE.shown);
  const other = namesBy(({ iso2 }) => own.names[iso2], SOURCE.other);
  const inEnglish =
    language === 'en'
      ? []
      : namesBy(({ iso2, names }) => [names.en, ...(english.names[iso2] ?? [])], SOURCE.english);
  const parts = namesBy(
    ({ iso2 }) => [...(own.parts[iso2] ?? []), ...(english.parts[iso2] ?? [])],
    SOURCE.searchOnly,
  );
  const initials = (language === 'ko' ? [...shown, ...other] : []).map(({ name, means }) => ({
    name: initialConsonants(name),
    means,
    source: SOURCE.searchOnly,
  }));
  return indexNames([...shown, ...other, ...inEnglish, ...parts, ...initials], language);
});

export function stemKey(words: string[], language: Language): string {
  return anyOrder(words.map((word) => stemOf(word, language)));
}

/** The countries by `stemKey`, for long forms that bend the name. */
export const stemIndex = perLanguage((language) => {
  const byStem = new Map<string, Spelling[]>();
  for (const spelling of countryIndex(language).spellings) {
    // Abbreviations have no stem.
    if (spelling.source === SOURCE.shown || spelling.sound !== null)
      claim(byStem, stemKey(spelling.words, language), spelling);
  }
  return byStem;
});

export const capitalIndex = perLanguage((language) => {
  const own = namesBy(({ capital }) => [capital[language]], SOURCE.shown);
  const inEnglish = language === 'en' ? [] : namesBy(({ capital }) => [capital.en], SOURCE.english);
  return indexNames([...own, ...inEnglish], language);
});

function placesIn(language: Language, source: number): Name[] {
  const names = BUILT_NAMES[language]().places.split('|');
  return names.map((name) => ({ name, means: name, source }));
}

export const placeIndex = perLanguage((language) => {
  const inEnglish = language === 'en' ? [] : placesIn('en', SOURCE.english);
  return indexNames([...placesIn(language, SOURCE.shown), ...inEnglish], language);
});
