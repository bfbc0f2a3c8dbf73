import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readKanji } from '@/countries/names/japanese';
import type { BuiltNames } from '@/countries/names/built';
import { LANGUAGES, type Language } from '@/countries/types';
import { CODES, nameOf, territoryNames } from '../cldr';

/** A cell per language in the order of `LANGUAGES`, with a slash between names. An empty cell is the English. */
const WELL_KNOWN = readFileSync(join(__dirname, 'places.txt'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('|'));

/** The continents, Melanesia, the Caribbean and Polynesia. */
const REGIONS = ['002', '003', '005', '009', '142', '150', '054', '029', '061'];
/** CLDR's test codes and groupings. */
const NO_PLACES = ['XA', 'XB', 'ZZ', 'QO', 'EZ', 'UN'];

function isOutside(key: string): boolean {
  const code = key.split('-')[0]!;
  return /\d/.test(code) ? REGIONS.includes(code) : !CODES.includes(code) && !NO_PLACES.includes(code);
}

/** "Falkland Islands (Islas Malvinas)" is two names. */
function splitAside(name: string): string[] {
  const [, main, aside] = /^(.+?)\s*\((.+)\)$/.exec(name) ?? [];
  return main && aside ? [main, aside] : [name];
}

function placesIn(language: Language): string[] {
  const territories = Object.entries(territoryNames(language))
    .filter(([key]) => isOutside(key))
    .flatMap(([, name]) => splitAside(name));
  const wellKnown = WELL_KNOWN.flatMap((cells) => {
    if (cells.length !== LANGUAGES.length) {
      throw new Error(`${cells[0]}: places.txt needs a row of ${LANGUAGES.length} cells for it`);
    }
    return (cells[LANGUAGES.indexOf(language)] || cells[0]!).split('/');
  });
  // An aside may only say whose the place is: "Hongkong (China)".
  const countries = CODES.map((iso2) => nameOf(iso2, language));
  return [...new Set([...territories, ...wellKnown])].filter((name) => !countries.includes(name));
}

export function builtNames(language: Language): BuiltNames {
  const { compare } = new Intl.Collator(language);
  // Japanese lists go by reading, which a collator cannot tell from kanji.
  const order = CODES.map((iso2) => ({ iso2, name: readKanji(nameOf(iso2, language)) }))
    .sort((a, b) => compare(a.name, b.name))
    .map(({ iso2 }) => iso2);
  return { order: order.join(' '), places: placesIn(language).join('|') };
}

export async function buildNames(): Promise<void> {
  for (const language of LANGUAGES) {
    const json = JSON.stringify(builtNames(language), null, 2);
    await writeFile(`src/countries/names/built/${language}.json`, `${json}\n`);
  }
}
