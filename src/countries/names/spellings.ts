import { COUNTRIES } from '../catalog';
import type { Country, Iso2, Language } from '../types';
import { foldWords, keyWords, soundOf } from './fold';
import { KANJI, readKanji } from './japanese';
import { initialConsonants } from './korean';
import { OTHER_NAMES } from './otherNames';

/** Where a spelling comes from. The lower one wins a clash, and is listed first. */
export const SOURCE = { shown: 0, other: 1, english: 2, searchOnly: 3 } as const;

/** One way to write one country, folded. */
export interface Spelling {
  iso2: Iso2;
  source: number;
  /** Without spaces. */
  text: string;
  /** The text from each later word on. */
  tails: string[];
  /** Null where one wrong character makes another word: abbreviations and kanji. */
  sound: string | null;
}

export interface NameIndex {
  spellings: Spelling[];
  /** By text, and by `anyOrder` of the key words. */
  exact: Map<string, Spelling[]>;
}

/** The same for "Korea, South" as for "South Korea". */
export function anyOrder(words: string[]): string {
  return [...words].sort().join(' ');
}

/** How a name is also typed without the language's own letters. */
function respell(name: string, language: Language): string {
  if (language === 'de') return name.normalize('NFD').replace(/\u0308/g, 'e');
  return language === 'ja' ? readKanji(name) : name;
}

function buildIndex(language: Language): NameIndex {
  const spellings: Spelling[] = [];
  const exact = new Map<string, Spelling[]>();

  function claim(key: string, spelling: Spelling): boolean {
    const owners = exact.get(key);
    if (!owners) exact.set(key, [spelling]);
    else if (owners.some(({ iso2, source }) => iso2 === spelling.iso2 || source < spelling.source))
      return false;
    else owners.push(spelling);
    return true;
  }

  function addWords(words: string[], iso2: Iso2, source: number): Spelling {
    const text = words.join('');
    const spelling: Spelling = { iso2, source, text, tails: [], sound: null };
    if (text && claim(text, spelling)) {
      for (let first = 1; first < words.length; first++) spelling.tails.push(words.slice(first).join(''));
      if (text.length > 3 && source !== SOURCE.searchOnly && !KANJI.test(text))
        spelling.sound = soundOf(text);
      spellings.push(spelling);
    }
    return spelling;
  }

  function addName(name: string, iso2: Iso2, source: number): void {
    const words = foldWords(name);
    addWords(words, iso2, source);
    if (words.length < 2) return;
    const keys = keyWords(words);
    claim(anyOrder(keys), addWords(keys, iso2, source));
  }

  function addAll(namesOf: (country: Country) => string[] | undefined, source: number): void {
    for (const country of COUNTRIES) {
      for (const name of namesOf(country) ?? []) {
        addName(name, country.iso2, source);
        const respelt = respell(name, language);
        if (respelt !== name) addName(respelt, country.iso2, source);
      }
    }
  }

  const own = OTHER_NAMES[language];
  addAll(({ names }) => [names[language]], SOURCE.shown);
  addAll(({ iso2 }) => own.names[iso2], SOURCE.other);
  if (language !== 'en') {
    addAll(({ iso2, names }) => [names.en, ...(OTHER_NAMES.en.names[iso2] ?? [])], SOURCE.english);
    addAll(({ iso2 }) => OTHER_NAMES.en.parts[iso2], SOURCE.searchOnly);
  }
  addAll(({ iso2 }) => own.parts[iso2], SOURCE.searchOnly);
  if (language === 'ko') addAll(({ names }) => [initialConsonants(names.ko)], SOURCE.searchOnly);
  return { spellings, exact };
}

const indexes: Partial<Record<Language, NameIndex>> = {};

export function nameIndex(language: Language): NameIndex {
  return (indexes[language] ??= buildIndex(language));
}
