import type { Language } from '@/countries/types';

import { WORD } from './words';

export const SOFT_HYPHEN = '\u00ad';

const dictionaries = new Map<Language, Map<string, string>>();

/** Written by `npm run data`, and read only once text is large. */
function dictionaryOf(language: Language): Map<string, string> {
  if (!dictionaries.has(language)) {
    const words: string[] = require('./hyphens.json')[language]?.split(' ') ?? [];
    dictionaries.set(language, new Map(words.map((word) => [word.replaceAll('-', ''), word])));
  }
  return dictionaries.get(language)!;
}

/** The text with a soft hyphen wherever one of its long words may break. */
export function hyphenate(text: string, language: Language): string {
  const dictionary = dictionaryOf(language);
  return text.replace(WORD, (word) => {
    let letter = 0;
    const marked = dictionary.get(word.toLowerCase());
    return marked?.replace(/./g, (mark) => (mark === '-' ? SOFT_HYPHEN : word[letter++]!)) ?? word;
  });
}
