import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, type Iso2, type Language } from '@/countries/types';

/** A row is a code, then a cell per language in the order of `LANGUAGES`. An empty cell is the English. */
const ROWS = readFileSync(join(__dirname, 'tables/capitals.txt'), 'utf8')
  .split('\n')
  .map((line) => line.split('|'));

export function capitalOf(iso2: Iso2, language: Language): string {
  const [, ...cells] = ROWS.find(([code]) => code === iso2) ?? [];
  const capital = cells[LANGUAGES.indexOf(language)] || cells[0];
  if (!capital || cells.length !== LANGUAGES.length) {
    throw new Error(`${iso2}: capitals.txt needs a row of ${LANGUAGES.length} cells for it`);
  }
  return capital;
}
