import { areNearIdentical, BY_FAMILIARITY, COUNTRIES, countryOf, differOnlyInShade, isIso2 } from './catalog';
import { NEAR_IDENTICAL_PAIRS } from './twins';
import { COLOURS, CONTINENTS, LANGUAGES } from './types';

const codes = COUNTRIES.map(({ iso2 }) => iso2);
const on = (continent) => COUNTRIES.filter((country) => country.continent === continent);
const pairs = (text) => text.split(/,\s*/).map((pair) => pair.split(' '));
const cellsBetween = (a, b) =>
  Math.max(Math.abs(a.tilePos.x - b.tilePos.x), Math.abs(a.tilePos.y - b.tilePos.y));

describe('the countries', () => {
  it('are the 195, in order of code', () => {
    expect(codes).toEqual([...new Set(codes)].sort());
    const counts = Object.fromEntries(CONTINENTS.map((continent) => [continent, on(continent).length]));
    expect(counts).toEqual({ AF: 54, AS: 48, EU: 44, NA: 23, SA: 12, OC: 14 });
  });

  it('are found by code, and nothing else is', () => {
    expect(countryOf('NA').names.en).toBe('Namibia');
    expect(['VA', 'PS'].every(isIso2)).toBe(true);
    expect(['fr', 'GL', '', 'constructor'].filter(isIso2)).toEqual([]);
    expect(() => countryOf('GL')).toThrow('"GL"');
  });

  it.each(LANGUAGES)('have a plain name of their own and a capital in %s', (language) => {
    const names = COUNTRIES.map((country) => country.names[language]);
    const capitals = COUNTRIES.map((country) => country.capital[language]);
    const script = { ja: /^[\p{scx=Katakana}\p{sc=Han}]/u, ko: /^\p{sc=Hangul}/u }[language] ?? /^\p{Lu}/u;
    expect(new Set(names).size).toBe(195);
    expect(names.filter((name) => /[(&]| [-–] /.test(name))).toEqual([]);
    expect([...names, ...capitals].filter((text) => !script.test(text))).toEqual([]);
  });
});

describe('colours', () => {
  it('are two or more of the filter’s, in its order', () => {
    for (const { colours } of COUNTRIES) {
      expect(colours.length).toBeGreaterThanOrEqual(2);
      expect(colours).toEqual(COLOURS.filter((colour) => colours.includes(colour)));
    }
  });

  it.each([
    ['ES', 'red yellow'],
    ['MX', 'red green white'],
    ['CN', 'red yellow'],
    ['HU', 'red green white'],
    ['TH', 'red blue white'],
    ['QA', 'red white'],
    ['IE', 'orange green white'],
    ['NP', 'red blue white'],
  ])('of %s are %s', (iso2, colours) => {
    expect(countryOf(iso2).colours.join(' ')).toBe(colours);
  });
});

describe('familiarity', () => {
  it('ranks every flag once', () => {
    expect(BY_FAMILIARITY.map(({ familiarity }) => familiarity)).toEqual([...codes.keys()]);
  });

  it.each(['JP', 'CA', 'CH', 'JM', 'VA'])('puts %s before populous Bangladesh', (iso2) => {
    expect(countryOf(iso2).familiarity).toBeLessThan(countryOf('BD').familiarity);
  });

  it('opens with every continent and no near-identical pair', () => {
    const first = BY_FAMILIARITY.slice(0, 15);
    expect(new Set(first.map(({ continent }) => continent)).size).toBe(6);
    expect(first.filter((a) => first.some((b) => areNearIdentical(a.iso2, b.iso2)))).toEqual([]);
  });
});

describe('look-alikes', () => {
  it('are 24 other countries', () => {
    for (const { iso2, lookAlikes } of COUNTRIES) {
      expect(lookAlikes).toHaveLength(24);
      expect(new Set(lookAlikes.filter((other) => isIso2(other) && other !== iso2)).size).toBe(24);
    }
  });

  it.each(NEAR_IDENTICAL_PAIRS)('%s and %s are among each other’s five nearest', (a, b) => {
    expect(areNearIdentical(b, a)).toBe(true);
    expect(countryOf(a).lookAlikes.slice(0, 5)).toContain(b);
    expect(countryOf(b).lookAlikes.slice(0, 5)).toContain(a);
  });

  it.each(pairs('RO TD, TD RO, ID MC, MC ID, LU NL, NL LU'))('%s is %s in another shade', (a, b) => {
    expect(differOnlyInShade(a, b)).toBe(true);
    expect(countryOf(a).lookAlikes[0]).toBe(b);
  });

  it('do not count a mirrored or upturned flag as a shade', () => {
    expect(pairs('IE CI, ID PL, GN ML, RO RO').filter(([a, b]) => differOnlyInShade(a, b))).toEqual([]);
  });
});

describe('the tile map', () => {
  it('gives each country a cell of its own, within 28 columns', () => {
    expect(new Set(COUNTRIES.map(({ tilePos }) => `${tilePos.x},${tilePos.y}`)).size).toBe(195);
    expect(Math.max(...COUNTRIES.map(({ tilePos }) => tilePos.x))).toBeLessThan(28);
  });

  it.each(CONTINENTS)('keeps %s within 11 cells either way, for a phone', (continent) => {
    const spans = on(continent).flatMap((a) => on(continent).map((b) => cellsBetween(a, b)));
    expect(Math.max(...spans)).toBeLessThan(11);
  });

  it('has sea between continents, but for Panama', () => {
    const touching = COUNTRIES.filter((a) =>
      COUNTRIES.some((b) => a.continent !== b.continent && cellsBetween(a, b) === 1),
    );
    expect(touching.map(({ iso2 }) => iso2)).toEqual(['CO', 'PA']);
  });

  it('keeps neighbours within two cells', () => {
    const neighbours =
      pairs(`CA US, US MX, HT DO, AR CL, AR BR, BR VE, ES PT, ES FR, FR DE, DE AT, IT CH, PL UA,
      RU UA, NO SE, GB IE, EG SD, MA DZ, NG NE, KE TZ, ZA NA, CD AO, IN PK, IN CN, CN VN, KP KR, IR IQ, SA YE, AU NZ`);
    expect(neighbours.filter(([a, b]) => cellsBetween(countryOf(a), countryOf(b)) > 2)).toEqual([]);
  });
});
