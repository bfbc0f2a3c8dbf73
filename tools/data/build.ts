import { mkdir, rm, writeFile } from 'node:fs/promises';
import { LANGUAGES, type Country, type Iso2, type Language } from '@/countries/types';
import { capitalOf } from './capitals';
import { buildCentres } from './centres/build';
import { CODES, continentOf, nameOf } from './cldr';
import { coloursOf } from './colours';
import { FAMILIARITY_ORDER } from './familiarity';
import { PRINTED_NAMES } from './flags/printedNames';
import { blurInscription, renderFlag, type Picture } from './flags/render';
import { buildHyphens } from './hyphens/build';
import { appearanceOf, type Appearance } from './likeness';
import { buildLocator } from './locator/build';
import { lookAlikesOf } from './lookAlikes';
import { buildNames } from './names/build';
import { tileOf } from './tiles';

const FLAGS = 'assets/flags';
const NAMELESS_FLAGS = 'assets/flags-nameless';

interface Flag extends Picture {
  iso2: Iso2;
  appearance: Appearance;
}

function assetPath(folder: string, iso2: Iso2): string {
  return `${folder}/${iso2.toLowerCase()}.webp`;
}

function inEveryLanguage(text: (language: Language) => string): Record<Language, string> {
  const entries = LANGUAGES.map((language) => [language, text(language)]);
  return Object.fromEntries(entries) as Record<Language, string>;
}

async function flagOf(iso2: Iso2): Promise<Flag> {
  const picture = await renderFlag(iso2);
  return { ...picture, iso2, appearance: await appearanceOf(picture.webp) };
}

async function rowOf({ iso2, webp, aspect, appearance }: Flag, all: Map<Iso2, Appearance>): Promise<Country> {
  return {
    iso2,
    names: inEveryLanguage((language) => nameOf(iso2, language)),
    capital: inEveryLanguage((language) => capitalOf(iso2, language)),
    continent: continentOf(iso2),
    colours: await coloursOf(iso2, webp),
    aspect: Number(aspect.toFixed(4)),
    flagAsset: assetPath(FLAGS, iso2),
    ...lookAlikesOf(iso2, appearance, all),
    tilePos: tileOf(iso2),
    familiarity: FAMILIARITY_ORDER.indexOf(iso2),
  };
}

async function writePictures(flags: Flag[]): Promise<void> {
  for (const folder of [FLAGS, NAMELESS_FLAGS]) {
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder, { recursive: true });
  }
  for (const { iso2, webp } of flags) {
    await writeFile(assetPath(FLAGS, iso2), webp);
    const printedName = PRINTED_NAMES[iso2];
    if (printedName)
      await writeFile(assetPath(NAMELESS_FLAGS, iso2), await blurInscription(webp, printedName));
  }
}

/** Metro bundles only the assets that a literal `require` names. */
function imageModule(): string {
  const requires = (folder: string, codes: Iso2[]): string =>
    codes.map((iso2) => `  ${iso2}: require('../../${assetPath(folder, iso2)}'),`).join('\n');
  return `// Written by \`npm run data\`: change tools/data, not this file.
import type { Iso2 } from './types';

export const FLAG_IMAGES: Record<Iso2, number> = {
${requires(FLAGS, CODES)}
};

/** Shown while a flag is asked: the country's name, where the flag prints it, is blurred. */
export const NAMELESS_FLAG_IMAGES: Partial<Record<Iso2, number>> = {
${requires(NAMELESS_FLAGS, Object.keys(PRINTED_NAMES))}
};
`;
}

async function buildCountries(): Promise<void> {
  const flags = await Promise.all(CODES.map(flagOf));
  const appearances = new Map(flags.map(({ iso2, appearance }) => [iso2, appearance]));
  const rows = await Promise.all(flags.map((flag) => rowOf(flag, appearances)));

  // Nothing is written until every row is made, so a fault in a table leaves the last output whole.
  await writePictures(flags);
  await writeFile('src/countries/flagImages.ts', imageModule());
  // A row per line keeps diffs readable.
  await writeFile(
    'src/countries/countries.json',
    `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`,
  );
}

async function build(): Promise<void> {
  await buildCountries();
  await buildLocator();
  await buildNames();
  await buildCentres();
  buildHyphens();
  console.log(`Wrote ${CODES.length} countries, with their flags, maps and names.`);
}

void build();
