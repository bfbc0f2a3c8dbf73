import rows from './countries.json';
import { NEAR_IDENTICAL_PAIRS, SHADE_ONLY_PAIRS } from './twins';
import type { Continent, Country, Iso2 } from './types';

/** All 195, by code. */
export const COUNTRIES = rows as Country[];

/** Best known first. */
export const BY_FAMILIARITY: Country[] = [...COUNTRIES].sort((a, b) => a.familiarity - b.familiarity);

/** The outer edge of Nepal's flag, as [x, y] fractions of its picture. */
export const NEPAL_OUTLINE: [number, number][] = [
  [0, 0],
  [1, 0.5137],
  [0.3687, 0.5137],
  [0.9615, 1],
  [0, 1],
];

const BY_CODE = new Map(COUNTRIES.map((country) => [country.iso2, country]));

export function isIso2(text: string): boolean {
  return BY_CODE.has(text);
}

export function countryOf(iso2: Iso2): Country {
  const country = BY_CODE.get(iso2);
  if (!country) throw new Error(`"${iso2}" is not the code of one of the ${COUNTRIES.length} countries`);
  return country;
}

function hasPair(pairs: [Iso2, Iso2][], a: Iso2, b: Iso2): boolean {
  return pairs.some((pair) => (pair[0] === a && pair[1] === b) || (pair[0] === b && pair[1] === a));
}

/** Such flags are only fair to set against each other with both on screen. */
export function differOnlyInShade(a: Iso2, b: Iso2): boolean {
  return hasPair(SHADE_ONLY_PAIRS, a, b);
}

export function areNearIdentical(a: Iso2, b: Iso2): boolean {
  return hasPair(NEAR_IDENTICAL_PAIRS, a, b);
}

const grouped: Partial<Record<Continent, Country[]>> = {};

/** Null is the whole world. */
export function countriesIn(continent: Continent | null): Country[] {
  if (continent === null) return COUNTRIES;
  return (grouped[continent] ??= COUNTRIES.filter((country) => country.continent === continent));
}
