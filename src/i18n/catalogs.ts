import type { ResourceLanguage } from 'i18next';

import type { Language } from '@/countries/types';

/** Required on demand, so that only the language in use is parsed. */
export const catalogs: Record<Language, () => ResourceLanguage[string]> = {
  en: () => ({
    ...require('@/locales/en.json'),
    ...require('@/locales/parts/flags/en.json'),
    ...require('@/locales/parts/stories/en.json'),
    ...require('@/locales/parts/phone.json'),
    ...require('@/locales/parts/backup.json'),
    ...require('@/locales/parts/explore.json'),
  }),
  cs: () => ({
    ...require('@/locales/cs.json'),
    ...require('@/locales/parts/flags/cs.json'),
    ...require('@/locales/parts/stories/cs.json'),
  }),
  de: () => ({
    ...require('@/locales/de.json'),
    ...require('@/locales/parts/flags/de.json'),
    ...require('@/locales/parts/stories/de.json'),
  }),
  es: () => ({
    ...require('@/locales/es.json'),
    ...require('@/locales/parts/flags/es.json'),
    ...require('@/locales/parts/stories/es.json'),
  }),
  fr: () => ({
    ...require('@/locales/fr.json'),
    ...require('@/locales/parts/flags/fr.json'),
    ...require('@/locales/parts/stories/fr.json'),
  }),
  it: () => ({
    ...require('@/locales/it.json'),
    ...require('@/locales/parts/flags/it.json'),
    ...require('@/locales/parts/stories/it.json'),
  }),
  pl: () => ({
    ...require('@/locales/pl.json'),
    ...require('@/locales/parts/flags/pl.json'),
    ...require('@/locales/parts/stories/pl.json'),
  }),
  pt: () => ({
    ...require('@/locales/pt.json'),
    ...require('@/locales/parts/flags/pt.json'),
    ...require('@/locales/parts/stories/pt.json'),
  }),
  ja: () => ({
    ...require('@/locales/ja.json'),
    ...require('@/locales/parts/flags/ja.json'),
    ...require('@/locales/parts/stories/ja.json'),
  }),
  ko: () => ({
    ...require('@/locales/ko.json'),
    ...require('@/locales/parts/flags/ko.json'),
    ...require('@/locales/parts/stories/ko.json'),
  }),
};
