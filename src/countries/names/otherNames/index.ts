import type { Iso2, Language } from '../../types';

interface OtherNames {
  /** Other and former names, and abbreviations. A name under two countries is ambiguous. */
  names: Record<Iso2, string[]>;
  /** Places that people search for a country by, but which are no name for it: England, Dubai. */
  parts: Record<Iso2, string[]>;
}

export const OTHER_NAMES: Record<Language, () => OtherNames> = {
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
