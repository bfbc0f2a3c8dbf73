import { getLocales } from 'expo-localization';

export function deviceLanguageTags(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}
