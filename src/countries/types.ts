export const LANGUAGES = ['en', 'cs', 'de', 'es', 'fr', 'it', 'pl', 'pt', 'ja', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CONTINENTS = ['AF', 'AS', 'EU', 'NA', 'SA', 'OC'] as const;
export type Continent = (typeof CONTINENTS)[number];

/** The colours that the atlas filters by, as a child would name them. */
export const COLOURS = ['red', 'orange', 'yellow', 'green', 'blue', 'white', 'black'] as const;
export type Colour = (typeof COLOURS)[number];

/** An upper-case ISO 3166-1 alpha-2 code. */
export type Iso2 = string;

export interface Country {
  iso2: Iso2;
  names: Record<Language, string>;
  capital: Record<Language, string>;
  continent: Continent;
  colours: Colour[];
  /** Width over height. */
  aspect: number;
  flagAsset: string;
  /** The 24 nearest, nearest first, however far off: questions draw their options from them. */
  lookAlikes: Iso2[];
  /** Only those that really look alike, nearest first. There may be none. */
  closeLookAlikes: Iso2[];
  tilePos: { x: number; y: number };
  /** Rank: 0 is the flag that people are likeliest to know, 194 the least. */
  familiarity: number;
}

/** A box on a flag, as fractions of its picture. */
export type FlagPart = [left: number, top: number, width: number, height: number];
