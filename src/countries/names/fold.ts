import { foldKana } from './japanese';
import { foldHangul } from './korean';

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ı: 'i' };

const NOT_ASCII = /[^ -~]/;
/** Digits, Latin, Hangul letters, voicing marks, katakana and kanji. */
const WORD = /[0-9a-z\u1100-\u1175\u3099\u309a\u30a1-\u30fa\u4e00-\u9fff]+/g;

/** The words of a text, without case, accents, punctuation, or differences of width and kana. */
export function foldWords(text: string): string[] {
  if (!NOT_ASCII.test(text)) return text.toLowerCase().match(WORD) ?? [];
  const latin = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łßæœøı]/g, (letter) => PLAIN_LETTERS[letter]!);
  return foldHangul(foldKana(latin)).match(WORD) ?? [];
}

/** Articles, joining words and "islands", which people add and leave out at will. */
const OPTIONAL_WORD =
  /^(the|of|and|der|die|das|und|von|el|la|los|las|del?|y|les?|l|d|du|et|il|lo|gli|di|ed?|i|os?|as?|d[oa]s?|del(l[aeo]?)|de[is]|degli|islands?|inseln|islas?|iles?|isol[ae]|ilhas?|wyspy?|ostrovy)$/;
const SAINT = /^(sainte?|sankt|san|sant[ao]|sao|svat[ya]|sv|st[aeo])$/;
const SHORTENED = /^(rep(?=ubb?li)|dem(?=o[ck]rat))/;

/** What stays the same in "St Kitts & Nevis" and "Saint Kitts and Nevis". */
export function keyWords(words: string[]): string[] {
  return words
    .filter((word) => !OPTIONAL_WORD.test(word))
    .map((word) => (SAINT.test(word) ? 'st' : (SHORTENED.exec(word)?.[1] ?? word)));
}

const SOUND_ALIKES: Record<string, string> = {
  ph: 'f',
  ge: 'je',
  gi: 'ji',
  gy: 'ji',
  c: 'k',
  q: 'k',
  w: 'v',
  y: 'i',
  z: 's',
  // Japanese voicing marks, and Korean ㅐ, which sounds as ㅔ.
  '\u3099': '',
  '\u309a': '',
  '\u1162': '\u1166',
};
const SOUND_ALIKE = new RegExp(Object.keys(SOUND_ALIKES).join('|'), 'g');

/** Folded text as someone who spells by ear might write it: Morroco is Morocco, and Irak is Iraq. */
export function soundOf(text: string): string {
  return text.replace(SOUND_ALIKE, (letters) => SOUND_ALIKES[letters]!).replace(/(.)\1+/g, '$1');
}
