import type { Language } from '../types';
import { foldWords, keyWords, soundOf } from './fold';
import { KANJI, readKanji } from './japanese';
import { tenKeyTaps } from './korean';

/** Where a spelling comes from. The lower one wins a clash, and is listed first. */
export const SOURCE = { shown: 0, other: 1, english: 2, searchOnly: 3 } as const;

export interface Name {
  name: string;
  /** A country's code, or the proper name of a place outside the 195. */
  means: string;
  source: number;
}

/** One way to write one name, folded. */
export interface Spelling extends Omit<Name, 'name'> {
  words: string[];
  /** Without spaces. */
  text: string;
  /** The text from each later word on. */
  tails: string[];
  /** Null where one wrong character makes another word: abbreviations and kanji. */
  sound: string | null;
  /** On a Korean ten-key pad. */
  taps: string | null;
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

/** Files a spelling under a key, unless its own name or a better source has that key already. */
export function claim(exact: NameIndex['exact'], key: string, spelling: Spelling): boolean {
  const owners = exact.get(key);
  if (!owners) exact.set(key, [spelling]);
  else if (owners.some(({ means, source }) => means === spelling.means || source < spelling.source))
    return false;
  else owners.push(spelling);
  return true;
}

/** The names come in the order of their sources. */
export function indexNames(names: Name[], language: Language): NameIndex {
  const spellings: Spelling[] = [];
  const exact = new Map<string, Spelling[]>();

  function addWords(words: string[], { means, source }: Name): Spelling {
    const text = words.join('');
    const spelling: Spelling = { means, source, words, text, tails: [], sound: null, taps: null };
    if (text && claim(exact, text, spelling)) {
      for (let first = 1; first < words.length; first++) spelling.tails.push(words.slice(first).join(''));
      if (text.length > 3 && source !== SOURCE.searchOnly && !KANJI.test(text))
        spelling.sound = soundOf(text);
      if (language === 'ko') spelling.taps = tenKeyTaps(text);
      spellings.push(spelling);
    }
    return spelling;
  }

  for (const entry of names) {
    for (const written of new Set([entry.name, respell(entry.name, language)])) {
      const words = foldWords(written);
      addWords(words, entry);
      if (words.length < 2) continue;
      const keys = keyWords(words);
      claim(exact, anyOrder(keys), addWords(keys, entry));
    }
  }
  return { spellings, exact };
}
