import type { Iso2 } from '@/countries/types';
import { CODES, figuresOf } from './cldr';
import { BEST_KNOWN, FAME } from './tables/fame';

/** Wealth brings a country into the news more than headcount does. */
const GDP_WEIGHT = 0.8;

function prominence(iso2: Iso2): number {
  const { gdp, population } = figuresOf(iso2);
  const fame = FAME.find(([, countries]) => countries.split(' ').includes(iso2))?.[0] ?? 0;
  return GDP_WEIGHT * Math.log10(gdp) + (1 - GDP_WEIGHT) * Math.log10(population) + fame;
}

/** All codes, the best-known flag first. */
export const FAMILIARITY_ORDER: Iso2[] = [
  ...BEST_KNOWN,
  ...CODES.filter((iso2) => !BEST_KNOWN.includes(iso2)).sort((a, b) => prominence(b) - prominence(a)),
];
