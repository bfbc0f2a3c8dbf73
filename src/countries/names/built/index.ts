import type { Language } from '../../types';

/** Written by `npm run data`. Each list is one string, which takes half the bytecode of an array. */
export interface BuiltNames {
  /** The codes in the language's alphabetical order, with spaces between. A phone's collator is slow. */
  order: string;
  /** Territories and other places outside the 195, with bars between. */
  places: string;
}

export const BUILT_NAMES: Record<Language, () => BuiltNames> = {
  en: () => require('./en.json'),
  cs: () => require('./cs.json'),
  de: () => require('./de.json'),
  es: () => require('./es.json'),
  fr: () => require('./fr.json'),
  it: () => require('./it.json'),
  pl: () => require('./pl.json'),
  pt: () => require('./pt.json'),
  ja: () => require('./ja.json'),
  ko: () => require('./ko.json'),
};
