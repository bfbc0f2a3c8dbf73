const FIRST_FINAL = 0x11a8;

/** The 27 final consonants in Unicode's order, as the keys that type them. */
const FINALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );

/** Vowels that take two keys: ㅘ ㅙ ㅚ ㅝ ㅞ ㅟ ㅢ. */
const TWO_KEY_VOWELS: Record<string, string> = {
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
  return text.replace(/[\u116a-\u116c\u116f-\u1171\u1174\u11a8-\u11c2]/g, (letter) =>
    (TWO_KEY_VOWELS[letter] ?? FINALS[letter.charCodeAt(0) - FIRST_FINAL]!).normalize('NFKD'),
  );
}

/** Each syllable's first consonant, which Koreans search by: ㄷㅎㅁㄱ for 대한민국. */
export function initialConsonants(name: string): string {
  return name.normalize('NFD').replace(/[^\u1100-\u1112]/g, '');
}
