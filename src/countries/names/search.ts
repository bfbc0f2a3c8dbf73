import type { Country, Iso2, Language } from '../types';
import { countriesByName } from './alphabet';
import { capitalIndex, countryIndex } from './indexes';
import { tenKeyTaps } from './korean';
import { countriesBegun, meaningOf } from './meaning';
import { perLanguage } from './perLanguage';
import { countriesAtLength, isName, readingsOf, readQuery, spelt, type Query } from './query';
import { SOURCE, type NameIndex, type Spelling } from './spellings';
import { nearMisses } from './typos';

export interface Match {
  country: Country;
  /** Why it is listed. A loose match only resembles the text. */
  by: 'name' | 'capital' | 'loose';
}

export interface Found {
  /** Best first, and by name among equals. */
  matches: Match[];
  /** The place outside the 195 that the text names. */
  place?: string;
}

/** Rank and reason, by the way that a spelling fits. */
const TIERS = {
  exact: [0, 'name'],
  capital: [100, 'capital'],
  prefix: [200, 'name'],
  wordStart: [300, 'name'],
  substring: [400, 'name'],
  tenKey: [500, 'name'],
  capitalPrefix: [600, 'capital'],
  misspelt: [700, 'loose'],
  misspeltCapital: [800, 'capital'],
} as const;
type Tier = keyof typeof TIERS;
type Hit = [spelling: Spelling, tier: Tier, penalty?: number];

/** Fewer letters begin so many capitals that they would bury the names. */
const CAPITALS_FROM = 3;

function literalTier({ text, tails, source, taps }: Spelling, typed: string, tapped: string): Tier | null {
  const at = text.indexOf(typed);
  if (at === 0) return 'prefix';
  if (tails.some((tail) => tail.startsWith(typed))) return 'wordStart';
  // A hit in the middle of a name that the list does not show would look like a mistake.
  if (at > 0 && source === SOURCE.shown) return 'substring';
  return taps?.startsWith(tapped) ? 'tenKey' : null;
}

function literalHits(query: Query): Hit[] {
  const index = countryIndex(query.language);
  const hits = spelt(query, index).map((spelling): Hit => [spelling, 'exact']);
  readingsOf(query).forEach((text, reading) => {
    const tapped = tenKeyTaps(text);
    for (const spelling of index.spellings) {
      const tier = literalTier(spelling, text, tapped);
      if (tier) hits.push([spelling, tier, reading]);
    }
  });
  return hits;
}

function capitalHits(query: Query): Hit[] {
  const texts = query.texts.filter((text) => text.length >= CAPITALS_FROM || /[^a-z]{2}/.test(text));
  if (texts.length === 0) return [];
  const index = capitalIndex(query.language);
  const begun = index.spellings.filter(({ text }) => texts.some((typed) => text.startsWith(typed)));
  return [
    ...spelt(query, index).map((spelling): Hit => [spelling, 'capital']),
    ...begun.map((spelling): Hit => [spelling, 'capitalPrefix']),
  ];
}

function looseHits(query: Query, { spellings }: NameIndex, part: 'whole' | 'beginning', tier: Tier): Hit[] {
  return readingsOf(query)
    .flatMap((text) => nearMisses(text, spellings, part))
    .map(({ spelling, cost }) => [spelling, tier, cost]);
}

function ranked(hits: Hit[], language: Language): Match[] {
  const best = new Map<Iso2, { rank: number; by: Match['by'] }>();
  for (const [{ means, source }, tier, penalty = 0] of hits) {
    const [base, by] = TIERS[tier];
    const rank = base + penalty * 10 + source;
    if (rank < (best.get(means)?.rank ?? Infinity)) best.set(means, { rank, by });
  }
  return countriesByName(language)
    .filter(({ iso2 }) => best.has(iso2))
    .sort((a, b) => best.get(a.iso2)!.rank - best.get(b.iso2)!.rank)
    .map((country) => ({ country, by: best.get(country.iso2)!.by }));
}

/** While the text begins a country's name, or is a slip that fits some row, it is too early to call it a place. */
function placeNamed(query: Query, hits: Hit[]): string | undefined {
  const underWay = hits.some(
    ([spelling, tier, reading = 0]) =>
      tier === 'capital' || (tier === 'prefix' && isName(spelling) && reading < query.texts.length),
  );
  if (underWay) return undefined;
  const { place, exact } = meaningOf(query);
  return exact || hits.length === 0 ? place : undefined;
}

const everyCountry = perLanguage((language): Found => ({
  matches: countriesByName(language).map((country) => ({ country, by: 'name' })),
}));

/** A blank text gives all 195. */
export function findCountries(text: string, language: Language): Found {
  if (text.trim() === '') return everyCountry(language);
  const query = readQuery(text, language);
  const names = countryIndex(language);
  const hits = [...literalHits(query), ...capitalHits(query)];
  const place = placeNamed(query, hits);
  if (place) return { matches: ranked(hits, language), place };

  hits.push(...countriesAtLength(query).map((spelling): Hit => [spelling, 'exact']));
  if (!hits.some(([, tier]) => tier === 'exact' || tier === 'capital'))
    hits.push(...looseHits(query, names, 'whole', 'misspelt'));
  if (hits.length === 0) {
    hits.push(...looseHits(query, names, 'beginning', 'misspelt'));
    hits.push(...looseHits(query, capitalIndex(language), 'whole', 'misspeltCapital'));
  }
  return { matches: ranked(hits, language) };
}

/** The countries of `findCountries`. */
export function searchCountries(text: string, language: Language): Country[] {
  if (text.trim() === '') return countriesByName(language);
  return findCountries(text, language).matches.map(({ country }) => country);
}

/** What Enter takes: the first row, if the text is its name, or misspells or begins no other country's. */
export function enteredCountry(text: string, language: Language): Iso2 | undefined {
  const query = readQuery(text, language);
  const { spellings, exact } = meaningOf(query);
  const begun = exact ? [] : countriesBegun(query);
  const [iso2, another] = new Set([...spellings.map(({ means }) => means), ...begun]);
  return !another && iso2 === searchCountries(text, language)[0]?.iso2 ? iso2 : undefined;
}
