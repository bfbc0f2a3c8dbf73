import { toKatakana } from 'wanakana';

import type { Language } from '../types';
import { foldWords, keyWords } from './fold';
import { countryIndex, stemIndex, stemKey } from './indexes';
import { shortForms } from './longForms';
import { anyOrder, SOURCE, type NameIndex, type Spelling } from './spellings';

/** Longer than any name; keeps a pasted page from stalling the keyboard. */
const MAX_LENGTH = 100;

export interface Query {
  language: Language;
  /** Folded ways to read the input, the most literal first. */
  texts: string[];
  /** The input's key words. */
  keys: string[];
  /** Each way to take the state words off it, as key words. */
  shortForms: string[][];
  /** The keys under which an index holds a name that it spells in full. */
  wholes: string[];
}

export function readQuery(input: string, language: Language): Query {
  const words = foldWords(input.trim().slice(0, MAX_LENGTH));
  const literal = words.join('');
  const keys = words.length > 1 ? keyWords(words) : words;
  const query = { language, keys, texts: [literal], wholes: [literal], shortForms: [] };
  if (countryIndex(language).exact.has(literal)) return query;

  const readings = [literal, keys.join('')];
  const kana = language === 'ja' && /[a-z]/.test(literal) ? foldWords(toKatakana(literal)).join('') : '';
  return {
    ...query,
    // Romaji may end in consonants that still wait for their vowel.
    texts: [...new Set([...readings, kana.replace(/[a-z]{1,2}$/, '')])].filter(Boolean),
    wholes: [...readings, kana, anyOrder(keys)],
    shortForms: shortForms(keys, language),
  };
}

function firstOf(keys: string[], byKey: NameIndex['exact']): Spelling[] {
  return keys.map((key) => byKey.get(key)).find(Boolean) ?? [];
}

/** The names that the query spells in full. */
export function spelt({ wholes }: Query, { exact }: NameIndex): Spelling[] {
  return firstOf(wholes, exact);
}

/** The names that it spells with state words around them. */
export function speltAtLength(query: Query, { exact }: NameIndex): Spelling[] {
  const keys = query.shortForms.flatMap((words) => [words.join(''), anyOrder(words)]);
  return firstOf(keys, exact);
}

/** The countries whose long form it is. A bent form of a listed name goes first: "República Dominica". */
export function countriesAtLength(query: Query): Spelling[] {
  const { language, keys } = query;
  if (query.shortForms.length === 0) return [];
  const byStem = (forms: string[][]): Spelling[] =>
    firstOf(
      forms.map((words) => stemKey(words, language)),
      stemIndex(language),
    );
  const readings = [byStem([keys]), speltAtLength(query, countryIndex(language)), byStem(query.shortForms)];
  return readings.map((spellings) => spellings.filter(isName)).find(({ length }) => length > 0) ?? [];
}

/** Such a spelling names its country, and does not merely lead to it in a search. */
export function isName({ source }: Spelling): boolean {
  return source !== SOURCE.searchOnly;
}

/** Every reading that may begin a name, or be a slip for one. */
export function readingsOf({ texts, shortForms }: Query): string[] {
  return [...texts, ...shortForms.map((words) => words.join(''))];
}
