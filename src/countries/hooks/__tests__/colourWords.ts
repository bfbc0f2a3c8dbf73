import type { Colour, Language } from '../../types';

/** How each language names a colour, in every ending. Gold is yellow; the names of Cape Verde and Montenegro are no colours. */
const PATTERNS: Record<Language, Record<Colour, string>> = {
  en: {
    red: '<red>',
    orange: 'orange',
    yellow: 'yellow|gold',
    green: 'green',
    blue: 'blue',
    white: 'white',
    black: 'black',
  },
  cs: {
    red: 'červen|<rud',
    orange: 'oranž',
    yellow: 'žlut|<žluť|zlat',
    green: 'zele[nň]',
    blue: 'mod[rř]',
    white: '<b[íě]l',
    black: '<čer[nň](?!.{1,2} Ho[rř])',
  },
  de: {
    red: '<(dunkel|hell|glut|feuer)?rot',
    orange: 'orange',
    yellow: 'gelb|gold',
    green: '<(dunkel|hell)?grün(?!d)',
    blue: 'blau',
    white: 'weiß',
    black: 'schwarz',
  },
  es: {
    red: '<roj',
    orange: 'naranja',
    yellow: 'amarill|dorad|<oro>',
    green: '(?<!Cabo )verd(?!ad)',
    blue: 'azul|celeste',
    white: 'blanc',
    black: '<negr',
  },
  fr: {
    red: 'rouge',
    orange: 'orange',
    yellow: 'jaune|<dor[ée]|<or>',
    green: '(?<!Cap-)<verte?s?>',
    blue: 'bleu',
    white: 'blanc',
    black: 'noir',
  },
  it: {
    red: '<ross',
    orange: 'arancio',
    yellow: 'giall|<dorat|<oro>',
    green: '(?<!Capo )<verd',
    blue: '<blu>|azzurr',
    white: 'bianc',
    black: '<ner[oaie]>',
  },
  pl: {
    red: 'czerw[oi]',
    orange: 'pomarańcz',
    yellow: 'żół[tc]|<zło[tc]',
    green: 'ziel[oe][nń](?!ego Przyl)',
    blue: 'niebiesk|błękit|granatow',
    white: '<bia[łl](?!oru)|<biel',
    black: '<czarn(?!ogór)|<czer[nń]',
  },
  pt: {
    red: 'vermelh',
    orange: 'laranja',
    yellow: 'amarel|dourad|<ouro>',
    green: '(?<!Cabo )verde',
    blue: 'azu[li]',
    white: 'branc',
    black: '<pret[oa]|<negr',
  },
  ja: {
    red: '赤(?!道)',
    orange: 'オレンジ',
    yellow: '黄|金色|金の',
    green: '緑',
    blue: '青|水色|紺',
    white: '白',
    black: '黒',
  },
  ko: {
    red: '빨[간강갛]|붉',
    orange: '주황',
    yellow: '노[란랑랗]|금빛|금색|황금',
    green: '초록|녹색',
    blue: '파[란랑랗]|하늘색|남색',
    white: '흰|하[얀양얗]',
    black: '<검[은정]|까만',
  },
};

/** In the patterns, < and > are the start and end of a word: `\b` knows only ASCII letters. */
function wordPattern(pattern: string): RegExp {
  return new RegExp(pattern.replace(/(?<!\?)</g, '(?<!\\p{L})').replaceAll('>', '(?!\\p{L})'), 'iu');
}

export function coloursNamed(text: string, language: Language): string[] {
  return Object.entries(PATTERNS[language])
    .filter(([, pattern]) => wordPattern(pattern).test(text))
    .map(([colour]) => colour);
}
