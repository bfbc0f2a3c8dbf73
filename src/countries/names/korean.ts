const FIRST_FINAL = 0x11a8;

/** The 27 final consonants in Unicode's order, as the keys that type them. */
const FINALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );

/** The vowels ㅘ ㅙ ㅚ ㅝ ㅞ ㅟ ㅢ, and ㅀ and ㅄ, which a keyboard makes of two initials. */
const TWO_KEY_LETTERS: Record<string, string> = {
  '\u111a': 'ㄹㅎ',
  '\u1121': 'ㅂㅅ',
  '\u116a': 'ㅗㅏ',
  '\u116b': 'ㅗㅐ',
  '\u116c': 'ㅗㅣ',
  '\u116f': 'ㅜㅓ',
  '\u1170': 'ㅜㅔ',
  '\u1171': 'ㅜㅣ',
  '\u1174': 'ㅡㅣ',
};

/**
 * Decomposed Hangul as the keys that type it, in which a half-built syllable is an ordinary beginning:
 * on the way to 불가리아 the field shows 붉.
 */
export function foldHangul(text: string): string {
  return text.replace(/[\u111a\u1121\u116a-\u116c\u116f-\u1171\u1174\u11a8-\u11c2]/g, (letter) =>
    (TWO_KEY_LETTERS[letter] ?? FINALS[letter.charCodeAt(0) - FIRST_FINAL]!).normalize('NFKD'),
  );
}

/** Each syllable's first consonant, which Koreans search by: ㄷㅎㅁㄱ for 대한민국. */
export function initialConsonants(name: string): string {
  return name.normalize('NFD').replace(/[^\u1100-\u1112]/g, '');
}

/** A ten-key pad builds vowels from ㅣ, a dot and ㅡ, and reaches most consonants by tapping a key again (+). */
const TEN_KEY_TAPS = new Map(
  `ㅏ|. ㅐ|.| ㅑ|.. ㅒ|..| ㅓ.| ㅔ.|| ㅕ..| ㅖ..|| ㅗ._ ㅛ.._ ㅜ_. ㅠ_.. ㅡ_ ㅣ|
   ㅋㄱ+ ㄲㄱ++ ㄹㄴ+ ㅌㄷ+ ㄸㄷ++ ㅍㅂ+ ㅃㅂ++ ㅎㅅ+ ㅆㅅ++ ㅊㅈ+ ㅉㅈ++ ㅁㅇ+`
    .normalize('NFKD')
    .split(/\s+/)
    .map((entry) => [entry.charAt(0), entry.slice(1)]),
);

/** Folded Hangul as taps on that pad (cheonjiin), in which 머 is a beginning of 멕시코. */
export function tenKeyTaps(text: string): string {
  return text.replace(/[\u1100-\u1175]/g, (letter) => TEN_KEY_TAPS.get(letter) ?? letter);
}
