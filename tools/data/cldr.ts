import { createRequire } from 'node:module';
import { CONTINENTS, type Continent, type Iso2, type Language } from '@/countries/types';
import { PLAIN_NAMES } from './tables/plainNames';

const load = createRequire(__filename);

function read<Content>(file: string): Content {
  return load(file);
}

function supplemental<Entry>(name: string): Record<string, Entry> {
  type File = { supplemental: Record<string, Record<string, Entry>> };
  return read<File>(`cldr-core/supplemental/${name}.json`).supplemental[name] ?? {};
}

const CONTAINMENT = supplemental<{ _contains: string[] }>('territoryContainment');
const FIGURES = supplemental<{ _gdp: string; _population: string }>('territoryInfo');
const MAPPINGS = supplemental<{ _numeric?: string }>('codeMappings');

/** UN M49 regions. 003 is North America with Central America and the Caribbean. */
const REGIONS: Record<Continent, string> = {
  AF: '002',
  AS: '142',
  EU: '150',
  NA: '003',
  SA: '005',
  OC: '009',
};

function territoriesIn(region: string): Iso2[] {
  return CONTAINMENT[region]?._contains.flatMap(territoriesIn) ?? [region];
}

/** The members of the United Nations and its two observer states. */
export const CODES: Iso2[] = [...territoriesIn('UN'), 'PS', 'VA'].sort();

export function continentOf(iso2: Iso2): Continent {
  const continent = CONTINENTS.find((candidate) => territoriesIn(REGIONS[candidate]).includes(iso2));
  if (!continent) throw new Error(`${iso2}: CLDR puts it on no continent`);
  return continent;
}

/** The three digits of ISO 3166-1. */
export function numericCodeOf(iso2: Iso2): string | undefined {
  return MAPPINGS[iso2]?._numeric;
}

export function figuresOf(iso2: Iso2): { gdp: number; population: number } {
  const figures = FIGURES[iso2];
  if (!figures) throw new Error(`${iso2}: CLDR has no GDP or population for it`);
  return { gdp: Number(figures._gdp), population: Number(figures._population) };
}

/** By code; other forms are under keys such as `HK-alt-short`. */
export function territoryNames(language: Language): Record<string, string> {
  type File = { main: Record<string, { localeDisplayNames: { territories: Record<string, string> } }> };
  const { main } = read<File>(`cldr-localenames-full/main/${language}/territories.json`);
  return main[language]?.localeDisplayNames.territories ?? {};
}

export function nameOf(iso2: Iso2, language: Language): string {
  const name = PLAIN_NAMES[iso2]?.[language] ?? territoryNames(language)[iso2];
  if (!name) throw new Error(`${iso2}: CLDR has no name for it in ${language}`);
  const withoutAside = name.replace(/\s*\(.*\)$/, '');
  return language === 'en' ? withoutAside.replace(' & ', ' and ').replace(/^St\. /, 'Saint ') : withoutAside;
}
