import './pluralRules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/countries/types';

import { catalogs } from './catalogs';

export const i18n = createInstance();

// No fallback language: a test holds every catalog complete, so English need not be parsed as well.
void i18n.init({
  lng: 'en',
  resources: {},
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Translates into one language, whatever the screens show. Works outside React: widgets, reminders, tests. */
export function translatorFor(language: Language): TFunction {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', catalogs[language](), false, false, {
      skipCopy: true,
    });
  }
  return i18n.getFixedT(language);
}
