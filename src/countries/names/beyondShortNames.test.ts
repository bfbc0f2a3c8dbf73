import * as fc from 'fast-check';

import { COUNTRIES } from '../catalog';
import { LANGUAGES } from '../types';
import { enteredCountry, findCountries, matchTypedName, placeOutside, searchCountries } from '.';
import { BUILT_NAMES } from './built';

const found = (text, language) => searchCountries(text, language).map(({ iso2 }) => iso2);
const reasons = (text, language) =>
  findCountries(text, language).matches.map(({ country, by }) => `${country.iso2} ${by}`);
const rows = (table) =>
  Object.entries(table).flatMap(([language, texts]) =>
    texts.split('|').map((entry) => [language, ...entry.split('=')]),
  );

test.each(
  rows({
    en: 'Islamic Republic of Iran=IR|Republic of Kenya=KE|Co-operative Republic of Guyana=GY|Hellenic Republic=GR|Federal Republic of Nigeria=NG|Republic of the Niger=NE|Commonwealth of Dominica=DM|Italian Republic=IT|Surinam=SR|Rumania=RO',
    cs: 'Polská republika=PL|Íránská islámská republika=IR|Švédské království=SE|Čadská republika=TD|Kampučia=KH',
    de: 'Bundesrepublik Nigeria=NG|Großherzogtum Luxemburg=LU|Koenigreich Spanien=ES|Belorussland=BY',
    es: 'Estados Federados de Micronesia=FM|República Oriental del Uruguay=UY|República Italiana=IT|Rodesia=ZW',
    fr: 'Royaume du Maroc=MA|République gabonaise=GA|République populaire démocratique de Corée=KP|Zaïre=CD',
    it: 'Regno dei Paesi Bassi=NL|Repubblica Federale di Germania=DE|Repubblica francese=FR|Malesia=MY',
    pl: 'Islamska Republika Iranu=IR|Republika Kenii=KE|Demokratyczna Republika Kongo=CD|Syjam=TH',
    pt: 'República Federativa do Brasil=BR|Reino da Noruega=NO|Estado Plurinacional da Bolívia=BO|Sião=TH',
    ja: 'モルドバ共和国=MD|もるどばきょうわこく=MD|イラン・イスラム共和国=IR|ルクセンブルク大公国=LU|白ロシア=BY',
    ko: '사이프러스=CY|이란 이슬람 공화국=IR|태국 왕국=TH|멕시코합중국=MX|불란서=FR',
  }),
)('%s: the long or older name %s means %s', (language, text, iso2) => {
  expect(matchTypedName(text, language)).toEqual({ kind: 'exact', iso2 });
  expect(reasons(text, language)[0]).toBe(`${iso2} name`);
});

test('a country is listed while its long form is typed', () => {
  expect(found('Islamic Republic of Ir', 'en').slice(0, 3).sort()).toEqual(['IE', 'IQ', 'IR']);
  expect(found('Republic of Co', 'en')).toContain('CO');
});

test.each(
  rows({
    en: 'Guam=Guam|england=England|Tiawan=Taiwan|Republic of Kosovo=Kosovo|Bali=Bali|Prussia=Prussia|Siberia=Siberia',
    es: 'Taiwán=Taiwán|Islas Malvinas=Islas Malvinas|malvinas=Islas Malvinas',
    pt: 'Macau=Macau',
    de: 'Groenland=Grönland',
    pl: 'Anglia=Anglia',
    ja: 'たいわん=台湾|ハワイ=ハワイ',
    ko: '괌=괌',
  }),
)('%s: %s is the place %s, and no typo of a country', (language, text, place) => {
  expect(matchTypedName(text, language)).toEqual({ kind: 'unknown' });
  expect(placeOutside(text, language)).toBe(place);
  expect(enteredCountry(text, language)).toBeUndefined();
  expect(findCountries(text, language).place).toBe(place);
  expect(reasons(text, language).join()).not.toContain('loose');
});

describe.each(LANGUAGES)('in %s', (language) => {
  test('every listed place is outside the 195, and spends nothing', () => {
    const taken = BUILT_NAMES[language]()
      .places.split('|')
      .filter((place) => !placeOutside(place, language) || enteredCountry(place, language));
    expect(taken).toEqual([]);
  });

  test('every capital finds its country first, and is no typo for another', () => {
    for (const { iso2, capital } of COUNTRIES) {
      const city = capital[language];
      expect([city, found(city, language)[0]]).toEqual([city, iso2]);
      expect([city, matchTypedName(city, language).iso2 ?? iso2]).toEqual([city, iso2]);
    }
  });

  test('Enter on the beginning of a name takes no other country, unless it spells that one', () => {
    const typing = fc.property(fc.constantFrom(...COUNTRIES), fc.nat(), ({ iso2, names }, cut) => {
      const typed = names[language].slice(0, 1 + (cut % names[language].length));
      fc.pre(matchTypedName(typed, language).kind !== 'exact');
      expect(enteredCountry(typed, language) ?? iso2).toBe(iso2);
    });
    fc.assert(typing, { seed: 1 });
  });
});

test('a row says why it is listed', () => {
  expect(findCountries('Paris', 'en').place).toBeUndefined();
  expect(reasons('Paris', 'en')).toEqual(['FR capital']);
  expect(reasons('ぱり', 'ja')[0]).toBe('FR capital');
  expect(reasons('Austra', 'en')).toEqual(['AU name', 'AT loose']);
});

test.each([
  ['niger', 'NE'],
  ['Phillipines', 'PH'],
  ['Swaz', 'SZ'],
  ['Tunis', 'TN'],
  ...['', '?!', 'Congo', 'Nige', 'Austra', 'phillip', 'Man', 'Paris', 'Engl', 'stan'].map((text) => [
    text,
    undefined,
  ]),
])('Enter on %j takes %s', (text, iso2) => {
  expect(enteredCountry(text, 'en')).toBe(iso2);
});

test.each(rows({ ko: 'ㅎㄱ=KR|ㅎㅈ=AU|ㅄㄴㅇ=BA|ㅀㅌ=LI' }))(
  '%s: the initials %s lead to %s',
  (language, text, iso2) => {
    expect(found(text, language)[0]).toBe(iso2);
  },
);

test.each([
  ['MX', 'ㅇ ㅁ ㅁㆍ 머 메 멕 멕ㅅ 멕시 멕식 멕싴 멕시ㅋㆍ 멕시코'],
  ['FR', 'ㅂ ㅍ 프 픈 플 프리 프라 프랑 프랑ㅅ 프랑스'],
  ['GT', 'ㄱ ㄱㆍ 고 괴 과 괃 괕 과ㅌㆍ 과터 과테'],
  ['SE', 'ㅅ 스 승 스으 스우 스유 스워 스웨'],
])('%s stays listed at every tap of a ten-key pad', (iso2, fields) => {
  expect(fields.split(' ').filter((field) => !found(field, 'ko').includes(iso2))).toEqual([]);
});
