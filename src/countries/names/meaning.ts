import { countryOf } from '../catalog';
import type { Iso2, Language } from '../types';
import { countriesByName } from './alphabet';
import { capitalIndex, countryIndex, placeIndex } from './indexes';
import { countriesAtLength, isName, readingsOf, readQuery, spelt, speltAtLength, type Query } from './query';
import type { NameIndex, Spelling } from './spellings';
import { nearMisses } from './typos';

export type TypedName =
  | { kind: 'exact' | 'misspelt'; iso2: Iso2 }
  | { kind: 'ambiguous'; candidates: Iso2[] }
  | { kind: 'unknown' };

interface Meaning {
  /** The countries that the text can mean. */
  spellings: Spelling[];
  exact: boolean;
  /** The proper name of the place outside the 195 that it means instead. */
  place?: string;
}

function nearest(query: Query, { spellings }: NameIndex): { spellings: Spelling[]; cost: number } {
  const misses = readingsOf(query).flatMap((text) => nearMisses(text, spellings, 'whole'));
  const cost = Math.min(...misses.map((miss) => miss.cost));
  return { cost, spellings: misses.filter((miss) => miss.cost === cost).map(({ spelling }) => spelling) };
}

const outside = (place: string, exact = true): Meaning => ({ spellings: [], exact, place });

/** A name spelt right comes before any slip, so no real place is a typo for a country. */
export function meaningOf(query: Query): Meaning {
  const { language } = query;
  const named = spelt(query, countryIndex(language)).filter(isName);
  if (named.length > 0) return { spellings: named, exact: true };

  // "Republic of China" is listed as a place, and must not lose its state word.
  const places = placeIndex(language);
  const [place] = spelt(query, places);
  if (place) return outside(place.means);
  const atLength = countriesAtLength(query);
  if (atLength.length > 0) return { spellings: atLength, exact: true };
  const [placeAtLength] = speltAtLength(query, places);
  if (placeAtLength) return outside(placeAtLength.means);

  const country = nearest(query, countryIndex(language));
  // Manama is no slip for Panama, but Tunis may be on its way to Tunisia.
  const [capital] = spelt(query, capitalIndex(language));
  if (capital) {
    const own = country.spellings.filter(({ means }) => means === capital.means);
    const towardsOwn = own.length > 0 || countriesBegun(query).includes(capital.means);
    return towardsOwn
      ? { spellings: own, exact: false }
      : outside(countryOf(capital.means).capital[language]);
  }
  const nearPlace = nearest(query, places);
  if (nearPlace.cost < country.cost) return outside(nearPlace.spellings[0]!.means, false);
  return { spellings: country.spellings, exact: false };
}

/** The country that a typed answer means. Blind to the right answer, so one country is never a typo for another. */
export function matchTypedName(text: string, language: Language): TypedName {
  const { spellings, exact } = meaningOf(readQuery(text, language));
  const meant = new Set(spellings.map(({ means }) => means));
  const [iso2] = meant;
  if (iso2 === undefined) return { kind: 'unknown' };
  if (meant.size === 1) return { kind: exact ? 'exact' : 'misspelt', iso2 };
  const candidates = countriesByName(language).filter((country) => meant.has(country.iso2));
  return { kind: 'ambiguous', candidates: candidates.map((country) => country.iso2) };
}

/** The proper name of the place that a text means, if that is not one of the 195. */
export function placeOutside(text: string, language: Language): string | undefined {
  return meaningOf(readQuery(text, language)).place;
}

/** The countries with a name that begins with the query. */
export function countriesBegun(query: Query): Iso2[] {
  const readings = readingsOf(query);
  return countryIndex(query.language)
    .spellings.filter(
      (spelling) => isName(spelling) && readings.some((text) => spelling.text.startsWith(text)),
    )
    .map(({ means }) => means);
}
