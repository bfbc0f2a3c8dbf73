import type { Language } from '@/countries/types';

/** Each in its own language, so that anyone finds theirs whatever the app shows. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  cs: 'Čeština',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  pt: 'Português',
  ja: '日本語',
  ko: '한국어',
};
