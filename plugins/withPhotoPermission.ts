import type { ExpoConfig } from 'expo/config';

import type { Language } from '@/countries/types';
import { translatorFor } from '@/i18n/translator';

import { withLocales } from './withLocales';

const usageIn = (language: Language): object => ({
  NSPhotoLibraryAddUsageDescription: translatorFor(language)('sharing.photoPermission'),
});

/** Without this text, iOS ends the app when Save Image is chosen in the Mind Card's share sheet. */
export default function withPhotoPermission(config: ExpoConfig): ExpoConfig {
  const infoPlist = { ...config.ios?.infoPlist, ...usageIn('en') };
  return withLocales({ ...config, ios: { ...config.ios, infoPlist } }, (language) => ({
    ios: usageIn(language),
  }));
}
