import type { Colour, Continent, Country } from '@/countries/types';

export interface AtlasFilter {
  continents: Continent[];
  colours: Colour[];
}

export const NO_FILTER: AtlasFilter = { continents: [], colours: [] };

export function isOn({ continents, colours }: AtlasFilter): boolean {
  return continents.length + colours.length > 0;
}

/** A flag passes if it is from any of the chosen continents, and has all of the chosen colours. */
export function passes(country: Country, { continents, colours }: AtlasFilter): boolean {
  return (
    (continents.length === 0 || continents.includes(country.continent)) &&
    colours.every((colour) => country.colours.includes(colour))
  );
}
