import type { ResourceLanguage } from 'i18next';

import type { Language } from '@/countries/types';

/** Required on demand, so that only the language in use is parsed. */
export const catalogs: Record<Language, () => ResourceLanguage[string]> = {
  en: () => require('@/locales/en.json'),
  cs: () => require('@/locales/cs.json'),
  de: () => require('@/locales/de.json'),
  es: () => require('@/locales/es.json'),
  fr: () => require('@/locales/fr.json'),
  it: () => require('@/locales/it.json'),
  pl: () => require('@/locales/pl.json'),
  pt: () => require('@/locales/pt.json'),
  ja: () => require('@/locales/ja.json'),
  ko: () => require('@/locales/ko.json'),
};
