import type { Language } from '../types';

/** Builds a language's value when it is first needed, and keeps it. */
export function perLanguage<T>(build: (language: Language) => T): (language: Language) => T {
  const built: Partial<Record<Language, T>> = {};
  return (language) => (built[language] ??= build(language));
}
