import { toKatakana } from 'wanakana';

import { COUNTRIES } from '../catalog';
import type { Country, Iso2, Language } from '../types';
import { foldWords, keyWords, REPUBLIC } from './fold';
import { readKanji } from './japanese';
import { anyOrder, nameIndex, SOURCE, type NameIndex, type Spelling } from './spellings';
import { nearMisses } from './typos';

export type TypedName =
  | { kind: 'exact' | 'misspelt'; iso2: Iso2 }
  | { kind: 'ambiguous'; candidates: Iso2[] }
  | { kind: 'unknown' };

/** Longer than any name; keeps a pasted page from stalling the keyboard. */
const MAX_LENGTH = 100;

const sorted: Partial<Record<Language, Country[]>> = {};

function sortByName(language: Language): Country[] {
  const collator = new Intl.Collator(language);
  // Japanese lists go by reading, which a collator cannot tell from kanji.
  return COUNTRIES.map((country) => ({ country, name: readKanji(country.names[language]) }))
    .sort((a, b) => collator.compare(a.name, b.name))
    .map(({ country }) => country);
}

/** The same array on every call: copy it before changing it. */
export function countriesByName(language: Language): Country[] {
  return (sorted[language] ??= sortByName(language));
}

interface Query {
  /** Folded ways to read the input, the most literal first. */
  texts: string[];
  /** The countries that it names in full. */
  exact: Spelling[];
  /** The country after "Republic of", which is no typo for another: Iceland, though one letter from Ireland. */
  titled: Spelling[];
}

function readQuery(input: string, language: Language, index: NameIndex): Query {
  const words = foldWords(input.trim().slice(0, MAX_LENGTH));
  const keys = words.length > 1 ? keyWords(words) : words;
  const literal = words.join('');
  const asTyped = index.exact.get(literal);
  if (asTyped) return { texts: [literal], exact: asTyped, titled: [] };

  const readings = [literal, keys.join('')];
  const kana = language === 'ja' && /[a-z]/.test(literal) ? foldWords(toKatakana(literal)).join('') : '';
  const exact = [...readings, kana, anyOrder(keys)].map((key) => index.exact.get(key)).find(Boolean);
  // Romaji may end in consonants that still wait for their vowel.
  const texts = [...new Set([...readings, kana.replace(/[a-z]{1,2}$/, '')])].filter(Boolean);
  const titled = keys[0] === REPUBLIC ? index.exact.get(keys.slice(1).join('')) : undefined;
  return { texts, exact: exact ?? [], titled: titled ?? [] };
}

const TIER = { exact: 0, prefix: 100, wordStart: 200, substring: 300, misspelt: 400 };

function literalTier({ text, tails, source }: Spelling, typed: string): number | null {
  const at = text.indexOf(typed);
  if (at <= 0) return at === 0 ? TIER.prefix : null;
  if (tails.some((tail) => tail.startsWith(typed))) return TIER.wordStart;
  // A hit in the middle of a name that the list does not show would look like a mistake.
  return source === SOURCE.shown ? TIER.substring : null;
}

/** Best match first, and by name among equals. A blank query gives all 195. */
export function searchCountries(query: string, language: Language): Country[] {
  const countries = countriesByName(language);
  if (query.trim() === '') return countries;
  const index = nameIndex(language);
  const { texts, exact, titled } = readQuery(query, language, index);

  const ranks = new Map<Iso2, number>();
  const offer = ({ iso2, source }: Spelling, rank: number): void => {
    ranks.set(iso2, Math.min(rank + source, ranks.get(iso2) ?? Infinity));
  };
  const offerNearMisses = (part: 'whole' | 'beginning'): void => {
    for (const { spelling, cost } of texts.flatMap((text) => nearMisses(text, index.spellings, part))) {
      offer(spelling, TIER.misspelt + cost * 10);
    }
  };

  for (const spelling of exact) offer(spelling, TIER.exact);
  for (const spelling of titled) offer(spelling, TIER.misspelt);
  texts.forEach((text, reading) => {
    for (const spelling of index.spellings) {
      const tier = literalTier(spelling, text);
      if (tier !== null) offer(spelling, tier + reading * 10);
    }
  });
  if (exact.length === 0) offerNearMisses('whole');
  if (ranks.size === 0) offerNearMisses('beginning');

  return countries
    .filter(({ iso2 }) => ranks.has(iso2))
    .sort((a, b) => ranks.get(a.iso2)! - ranks.get(b.iso2)!);
}

function verdict(kind: 'exact' | 'misspelt', spellings: Spelling[], language: Language): TypedName {
  const named = new Set(
    spellings.filter(({ source }) => source !== SOURCE.searchOnly).map(({ iso2 }) => iso2),
  );
  const [iso2] = named;
  if (iso2 === undefined) return { kind: 'unknown' };
  if (named.size === 1) return { kind, iso2 };
  const candidates = countriesByName(language).filter((country) => named.has(country.iso2));
  return { kind: 'ambiguous', candidates: candidates.map((country) => country.iso2) };
}

/** The country that a typed answer means. Blind to the right answer, so one country is never a typo for another. */
export function matchTypedName(text: string, language: Language): TypedName {
  const index = nameIndex(language);
  const { texts, exact, titled } = readQuery(text, language, index);
  if (exact.length > 0) return verdict('exact', exact, language);
  const misses = texts.flatMap((typed) => nearMisses(typed, index.spellings, 'whole'));
  const least = Math.min(...misses.map(({ cost }) => cost));
  const nearest = misses.filter(({ cost }) => cost === least).map(({ spelling }) => spelling);
  return verdict('misspelt', [...nearest, ...titled], language);
}
