import { COUNTRIES } from '@/countries/catalog';
import type { Continent, Country } from '@/countries/types';

const grouped: Partial<Record<Continent, Country[]>> = {};

export function countriesIn(continent: Continent): Country[] {
  return (grouped[continent] ??= COUNTRIES.filter((country) => country.continent === continent));
}
