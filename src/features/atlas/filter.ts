import type { Colour, Continent, Country } from '@/countries/types';

export interface AtlasFilter {
  continents: Continent[];
  colours: Colour[];
}

export const NO_FILTER: AtlasFilter = { continents: [], colours: [] };

/** Flags from any of the chosen continents that have all of the chosen colours. */
export function filterCountries(countries: Country[], { continents, colours }: AtlasFilter): Country[] {
  return countries.filter(
    (country) =>
      (continents.length === 0 || continents.includes(country.continent)) &&
      colours.every((colour) => country.colours.includes(colour)),
  );
}
