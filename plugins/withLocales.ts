import type { ExpoConfig } from 'expo/config';

import { type Language, LANGUAGES } from '@/countries/types';

export type SystemTexts = Partial<Record<'android' | 'ios', object>>;

/** Adds texts that the system shows, in each language, to those of other plugins. */
export function withLocales(config: ExpoConfig, textsIn: (language: Language) => SystemTexts): ExpoConfig {
  const locales = LANGUAGES.map((language) => {
    const [had, added] = [config.locales?.[language] as SystemTexts | undefined, textsIn(language)];
    return [language, { android: { ...had?.android, ...added.android }, ios: { ...had?.ios, ...added.ios } }];
  });
  return { ...config, locales: Object.fromEntries(locales) };
}
