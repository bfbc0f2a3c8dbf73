import { readdirSync, readFileSync, statSync } from 'node:fs';
import sharp from 'sharp';
import { COUNTRIES, countryOf, NEPAL_OUTLINE } from '@/countries/catalog';
import { LANGUAGES } from '@/countries/types';
import { capitalOf } from './capitals';
import { CODES } from './cldr';
import { FAMILIARITY_ORDER } from './familiarity';
import { PRINTED_NAMES } from './flags/printedNames';
import { appearanceOf, likeness } from './likeness';
import { CONFUSED_PAIRS, FAMILIES, RECOLOURINGS } from './tables/confusions';
import { FAME } from './tables/fame';
import { NAMED_COLOURS } from './tables/namedColours';
import { PLAIN_NAMES } from './tables/plainNames';
import { tileOf } from './tiles';

const files = ['assets/flags', 'assets/flags-nameless'].flatMap((folder) =>
  readdirSync(folder).map((file) => `${folder}/${file}`),
);
const pixelsOf = (image) => sharp(image).ensureAlpha().raw().toBuffer();

describe('the tables', () => {
  it('name only the 195', () => {
    const named = [
      ...[...CONFUSED_PAIRS, ...FAMILIES, ...RECOLOURINGS].flat(),
      ...FAME.flatMap(([, countries]) => countries.split(' ')),
      ...[NAMED_COLOURS, PLAIN_NAMES].flatMap(Object.keys),
    ];
    expect(named.filter((iso2) => !CODES.includes(iso2))).toEqual([]);
  });

  it('agree with the committed rows (if not, run `npm run data`)', () => {
    for (const country of COUNTRIES) {
      const { iso2 } = country;
      expect(country).toMatchObject({
        names: PLAIN_NAMES[iso2] ?? {},
        capital: Object.fromEntries(LANGUAGES.map((language) => [language, capitalOf(iso2, language)])),
        tilePos: tileOf(iso2),
        familiarity: FAMILIARITY_ORDER.indexOf(iso2),
      });
    }
  });
});

describe('the pictures', () => {
  it('are all bundled, in 2 MB at most', () => {
    const module = readFileSync('src/countries/flagImages.ts', 'utf8');
    expect(module.match(/assets\/[^']+/g).sort()).toEqual([...files].sort());
    expect(files.reduce((bytes, file) => bytes + statSync(file).size, 0)).toBeLessThanOrEqual(2_000_000);
  });

  it('are lossless, at true proportions, and transparent only for Nepal', async () => {
    for (const { iso2, flagAsset, aspect } of COUNTRIES) {
      const { width, height, hasAlpha } = await sharp(flagAsset).metadata();
      expect(readFileSync(flagAsset).toString('ascii', 8, 16)).toBe('WEBPVP8L');
      expect(width / height / aspect).toBeCloseTo(1, 2);
      expect([iso2, hasAlpha]).toEqual([iso2, iso2 === 'NP']);
    }
    expect(['CH', 'OM', 'ID', 'MC'].map((iso2) => countryOf(iso2).aspect)).toEqual([1, 1.75, 1.5, 1.25]);
  });

  it('show Nepal exactly inside its outline', async () => {
    const { flagAsset } = countryOf('NP');
    const { width, height } = await sharp(flagAsset).metadata();
    const points = NEPAL_OUTLINE.map(([x, y]) => `${x * width},${y * height}`).join(' ');
    const shape = `<svg width="${width}" height="${height}"><polygon points="${points}"/></svg>`;
    const [flag, outline] = await Promise.all([flagAsset, Buffer.from(shape)].map(pixelsOf));
    const stray = flag.filter((alpha, index) => index % 4 === 3 && Math.abs(alpha - outline[index]) > 128);
    expect(stray).toHaveLength(0);
  });

  it.each(Object.keys(PRINTED_NAMES))('hide the name on %s and leave the rest alone', async (iso2) => {
    const { flagAsset } = countryOf(iso2);
    const [whole, nameless] = await Promise.all(
      [flagAsset, flagAsset.replace('flags', 'flags-nameless')].map(pixelsOf),
    );
    const changed = whole.filter((value, index) => Math.abs(value - nameless[index]) > 16).length;
    expect(changed).toBeGreaterThan(500);
    expect(changed / whole.length).toBeLessThan(0.02);
  });
});

describe('likeness of the pictures alone', () => {
  const score = async (...codes) =>
    likeness(
      ...(await Promise.all(codes.map((iso2) => appearanceOf(readFileSync(countryOf(iso2).flagAsset))))),
    );

  it('is 1 for a flag and itself', async () => {
    expect(await score('BR', 'BR')).toBeCloseTo(1);
  });

  it.each([
    ['another shade', 'RO', 'TD', 'FR'],
    ['a mirrored layout', 'IE', 'CI', 'FR'],
    ['an upturned layout', 'ID', 'PL', 'UA'],
    ['a turned layout', 'FR', 'NL', 'DE'],
  ])('sees through %s', async (_, flag, near, far) => {
    expect(await score(flag, near)).toBeGreaterThan((await score(flag, far)) + 0.1);
  });
});
