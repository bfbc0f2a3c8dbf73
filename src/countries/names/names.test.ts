import * as fc from 'fast-check';
import { toHiragana } from 'wanakana';

import { COUNTRIES, countryOf } from '../catalog';
import { LANGUAGES, type Language } from '../types';
import { countriesByName, matchTypedName, searchCountries } from '.';
import { KANJI, readKanji } from './japanese';
import { OTHER_NAMES } from './otherNames';

const found = (query: string, language: Language = 'en') =>
  searchCountries(query, language).map(({ iso2 }) => iso2);
const meant = (text: string, language: Language) => {
  const match = matchTypedName(text, language);
  if (match.kind === 'unknown') return [];
  return match.kind === 'ambiguous' ? match.candidates : [match.iso2];
};
const rows = (table: Partial<Record<Language, Record<string, string[]>>>) =>
  Object.entries(table).flatMap(([language, byCountry]) =>
    Object.entries(byCountry).flatMap(([iso2, texts]) => texts.map((text) => [language, text, iso2])),
  );

test.each(
  rows({
    en: {
      CI: ['Ivory Coast', 'cote d’ivoire', "Cote d'Ivoire", 'cote divoire'],
      CZ: ['Czech Republic', 'czech rep.'],
      TR: ['Turkey', 'TÜRKİYE'],
      SZ: ['Swaziland'],
      TL: ['East Timor'],
      LC: ['St Lucia', 'st.lucia'],
      KN: ['St. Kitts & Nevis'],
      US: ['USA', 'U.S.A.', 'the United States'],
      NR: ['Naoero'],
      GM: ['The Gambia'],
      KR: ['Korea, South'],
      CD: ['Democratic Congo', 'Dem. Rep. Congo', 'Congo, Democratic Republic of the'],
      CG: ['Republic of Congo'],
      NZ: ['newzealand', '  NEW   ZEALAND\n'],
      JP: ['Ｊａｐａｎ', 'Japan 🇯🇵'],
      NE: ['Niger'],
      GN: ['Guinea'],
      DM: ['Dominica'],
      SD: ['Sudan'],
      IR: ['Iran'],
      ZM: ['Zambia'],
    },
    cs: { CZ: ['cesko', 'ČR'], SI: ['slovinsko'], LC: ['sv. Lucie'] },
    de: { AT: ['oesterreich', 'osterreich'], BY: ['Weissrussland'], CH: ['die Schweiz'], IS: ['Island'] },
    es: { US: ['EEUU'], ES: ['espana'] },
    fr: { CI: ['cote d’ivoire'], IT: ["l'Italie"], MU: ['île Maurice'], DE: ['Germany'] },
    it: { SS: ['Sudan del Sud'] },
    pl: { LV: ['lotwa'], IT: ['wlochy'], KP: ['Północna Korea'], DO: ['Dominikana'] },
    pt: { US: ['eua'], NR: ['Naoero'] },
    ja: {
      DE: ['どいつ', 'ﾄﾞｲﾂ', 'doitsu'],
      JP: ['にほん', 'にっぽん', 'Japan'],
      CN: ['ちゅうごく'],
      ZA: ['みなみあふりか', '南あふりか'],
      VN: ['ヴェトナム'],
      PE: ['ペル-'],
    },
    ko: { KR: ['한국'], AU: ['호주'], SA: ['사우디 아라비아'] },
  }),
)('%s: %j names %s, and finds it first', (language, text, iso2) => {
  expect(matchTypedName(text, language)).toEqual({ kind: 'exact', iso2 });
  expect(found(text, language)[0]).toBe(iso2);
});

test.each(
  rows({
    en: {
      PH: ['Phillipines'],
      KE: ['Kenia', 'Republic of Kenja'],
      SN: ['Senagal'],
      CD: ['Demcratic Republic of Congo'],
      MA: ['Morroco'],
      IT: ['Itlay'],
      IQ: ['Irak'],
      DE: ['Jermany'],
      AU: ['Austalia'],
      KG: ['Kirgistan'],
      LC: ['St Lusia'],
    },
    de: { LY: ['Lybien'] },
    pl: { HR: ['Horwacja'] },
    ja: { CA: ['カナタ'], SE: ['スエーデン'] },
    ko: { VN: ['배트남'], IT: ['이탈리야'] },
  }),
)('%s: %j is a misspelling of %s', (language, text, iso2) => {
  expect(matchTypedName(text, language)).toEqual({ kind: 'misspelt', iso2 });
  expect(found(text, language)[0]).toBe(iso2);
});

test.each([
  ['Congo', 'CD', 'CG'],
  ['Korea', 'KP', 'KR'],
  ['Corea', 'KP', 'KR'],
  ['Nigera', 'NE', 'NG'],
  ['Slovania', 'SK', 'SI'],
  ['Dominican', 'DM', 'DO'],
])('%s offers both %s and %s', (text, ...candidates) => {
  expect(matchTypedName(text, 'en')).toEqual({ kind: 'ambiguous', candidates });
  expect(found(text)).toEqual(candidates);
});

test('a title does not turn one country into a typo for another', () => {
  expect(meant('Republic of Iceland', 'en')).toEqual(['IS']);
  expect(meant('Republic of Icelnd', 'en')).toEqual(['IS']);
  expect(meant('Slovinská republika', 'cs')).toEqual(['SI']);
  expect(meant('República Dominica', 'es')).toEqual(['DO']);
});

test.each(['', '  ', '?!', 'idk', 'banana', 'Taiwan', 'Greenland', 'England', 'south', 'x'.repeat(50_000)])(
  'input %# names no country',
  (text) => {
    expect(matchTypedName(text, 'en')).toEqual({ kind: 'unknown' });
  },
);

describe('search', () => {
  test('lists the exact name, then beginnings, then later words, then the middle of a word', () => {
    expect(found('Guinea')).toEqual(['GN', 'GW', 'GQ', 'PG']);
    expect(found('mali')).toEqual(['ML', 'SO']);
  });

  test.each([
    ['en', 'phillip', 'PH'],
    ['en', 'England', 'GB'],
    ['fr', 'la fr', 'FR'],
    ['ja', 'どいｔ', 'DE'],
    ['ja', '日', 'JP'],
    ['ko', '붉', 'BG'],
    ['ko', '플', 'FR'],
    ['ko', '프ㄹ', 'FR'],
    ['ko', '고ㅏ', 'GT'],
    ['ko', 'ㄷㅎㅁㄱ', 'KR'],
  ])('%s: %j leads to %s', (language, query, iso2) => {
    expect(found(query, language)[0]).toBe(iso2);
  });

  test('finds nothing for what is no name', () => {
    expect(['?!', '.*', 'qqqq', 'Россия'].flatMap((query) => found(query))).toEqual([]);
  });

  test('sorts by the language’s own alphabet, and Japanese by reading', () => {
    const before = (language: Language, a: string, b: string) =>
      found('', language).indexOf(a) < found('', language).indexOf(b);
    expect(before('cs', 'HN', 'CL')).toBe(true);
    expect(before('de', 'AT', 'PK')).toBe(true);
    expect(before('ja', 'JP', 'NZ')).toBe(true);
  });
});

describe.each(LANGUAGES)('in %s', (language) => {
  test('a blank search gives all 195', () => {
    expect(searchCountries(' ', language)).toBe(countriesByName(language));
    expect(new Set(found('', language)).size).toBe(195);
  });

  test('every name is exact, and finds itself first', () => {
    for (const { iso2, names } of COUNTRIES) {
      expect(matchTypedName(names[language], language)).toEqual({ kind: 'exact', iso2 });
      expect(found(names[language], language)[0]).toBe(iso2);
    }
  });

  test('every other name, and every English name, means its country', () => {
    const english = COUNTRIES.map(({ iso2, names }) => [iso2, [names.en]]);
    const missed = [...Object.entries(OTHER_NAMES[language]().names), ...english].flatMap(([iso2, names]) =>
      names.filter((name) => !meant(name, language).includes(iso2)),
    );
    expect(missed).toEqual([]);
  });

  test('a country stays listed while its name is typed', () => {
    const typing = fc.property(fc.constantFrom(...COUNTRIES), fc.nat(), ({ iso2, names }, cut) => {
      const letters = names[language].normalize('NFD');
      const typed = letters.slice(0, 1 + (cut % letters.length)).normalize('NFC');
      expect(found(typed, language)).toContain(iso2);
    });
    fc.assert(typing, { seed: 1 });
  });

  test('any text gets an answer, in which no country is listed twice', () => {
    const anyText = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const codes = found(text, language);
      expect(new Set(codes).size).toBe(codes.length);
      expect(COUNTRIES.map(({ iso2 }) => iso2)).toEqual(expect.arrayContaining(meant(text, language)));
    });
    fc.assert(anyText, { seed: 1, numRuns: 50 });
  });
});

test('a dropped letter in a long name still means its country, unless it spells another', () => {
  const latin = fc.constantFrom(...LANGUAGES.filter((language) => !['ja', 'ko'].includes(language)));
  const slip = fc.property(latin, fc.constantFrom(...COUNTRIES), fc.nat(), (language, country, place) => {
    const name = country.names[language];
    fc.pre(name.length >= 6);
    const typed = name.slice(0, place % name.length) + name.slice((place % name.length) + 1);
    fc.pre(matchTypedName(typed, language).kind !== 'exact');
    expect(meant(typed, language)).toContain(country.iso2);
  });
  fc.assert(slip, { seed: 1, numRuns: 300 });
});

test('every Japanese name has a reading, and can be typed in hiragana', () => {
  const others = Object.values(OTHER_NAMES.ja().names).flat();
  expect(others.filter((name) => KANJI.test(readKanji(name)))).toEqual([]);
  for (const { iso2 } of COUNTRIES) {
    const hiragana = toHiragana(readKanji(countryOf(iso2).names.ja), { convertLongVowelMark: false });
    expect(hiragana).not.toMatch(KANJI);
    expect(matchTypedName(hiragana, 'ja')).toEqual({ kind: 'exact', iso2 });
  }
});
