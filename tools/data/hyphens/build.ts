import { readFileSync, writeFileSync } from 'node:fs';

import { hyphenateSync as cs } from 'hyphen/cs';
import { hyphenateSync as de } from 'hyphen/de-1996';
import { hyphenateSync as en } from 'hyphen/en-us';
import { hyphenateSync as es } from 'hyphen/es';
import { hyphenateSync as fr } from 'hyphen/fr';
import { hyphenateSync as it } from 'hyphen/it';
import { hyphenateSync as pl } from 'hyphen/pl';
import { hyphenateSync as pt } from 'hyphen/pt';

import type { Country } from '@/countries/types';
import { WORD } from '@/i18n/words';

const PATTERNS = { en, cs, de, es, fr, it, pl, pt };
type Hyphenated = keyof typeof PATTERNS;

/** Names and labels are set large, in narrow places. Longer texts have a whole line. */
const LONGEST_LABEL = 40;
const LONG_WORD = { inLabel: 9, inSentence: 13 };
const LONGEST_PART = 8;
const SHORTEST_END = 3;

function split(word: string, language: Hyphenated): string[] {
  return PATTERNS[language](word, { hyphenChar: '-' }).split('-');
}

function withHyphens(word: string, language: Hyphenated): string {
  // A language's patterns find little in a foreign name. Italian's go by sound, and fit most.
  const parts = split(word, language).flatMap((part) =>
    part.length > LONGEST_PART ? split(part, 'it') : part,
  );
  let before = 0;
  return parts.reduce((joined, part, index) => {
    before += parts[index - 1]!.length;
    return joined + (Math.min(before, word.length - before) >= SHORTEST_END ? '-' : '') + part;
  });
}

function textsIn(catalog: object | string): string[] {
  return typeof catalog === 'string' ? [catalog] : Object.values(catalog).flatMap(textsIn);
}

function longWordsOf(text: string): string[] {
  const shown = text.replace(/\{\{.*?\}\}/g, '').toLowerCase();
  const shortest = shown.length <= LONGEST_LABEL ? LONG_WORD.inLabel : LONG_WORD.inSentence;
  return (shown.match(WORD) ?? []).filter((word) => word.length >= shortest);
}

/** Lists where each long word may break. It reads the countries and the texts, so it runs after both are written. */
export function buildHyphens(): void {
  const read = <T>(path: string): T => JSON.parse(readFileSync(path, 'utf8'));
  const countries = read<Country[]>('src/countries/countries.json');
  const lines = (Object.keys(PATTERNS) as Hyphenated[]).map((language) => {
    const texts = [
      ...countries.flatMap(({ names, capital }) => [names[language], capital[language]]),
      ...textsIn(read<object>(`src/locales/${language}.json`)),
    ];
    const words = [...new Set(texts.flatMap(longWordsOf))].sort().map((word) => withHyphens(word, language));
    return `  "${language}": "${words.filter((word) => word.includes('-')).join(' ')}"`;
  });
  writeFileSync('src/i18n/hyphens.json', `{\n${lines.join(',\n')}\n}\n`);
}
