/** The reading of each word that a country's name writes in kanji. A word comes before its own beginning. */
const READINGS: Record<string, string> = {
  日本: 'ニホン',
  中国: 'チュウゴク',
  中華: 'チュウカ',
  中央: 'チュウオウ',
  大韓: 'ダイカン',
  韓: 'カン',
  朝鮮: 'チョウセン',
  英: 'エイ',
  米: 'ベイ',
  北京: 'ペキン',
  東京: 'トウキョウ',
  平壌: 'ピョンヤン',
  台湾: 'タイワン',
  香港: 'ホンコン',
  南極: 'ナンキョク',
  象牙海岸: 'ゾウゲカイガン',
  豪州: 'ゴウシュウ',
  白: 'ハク',
  西: 'ニシ',
  北: 'キタ',
  南: 'ミナミ',
  東方: 'トウホウ',
  東: 'ヒガシ',
  赤道: 'セキドウ',
  諸島: 'ショトウ',
  島: 'トウ',
  領: 'リョウ',
  首長: 'シュチョウ',
  連邦: 'レンポウ',
  連合: 'レンゴウ',
  合衆: 'ガッシュウ',
  共和: 'キョウワ',
  民主: 'ミンシュ',
  主義: 'シュギ',
  人民: 'ジンミン',
  社会: 'シャカイ',
  独立: 'ドクリツ',
  多民族: 'タミンゾク',
  大公: 'タイコウ',
  公: 'コウ',
  連: 'レン',
  民: 'ミン',
  自治区: 'ジチク',
  王: 'オウ',
  市: 'シ',
  国: 'コク',
  及: 'オヨ',
};
const KANJI_WORD = new RegExp(Object.keys(READINGS).join('|'), 'g');

export const KANJI = /[\u4e00-\u9fff]/;

export function readKanji(text: string): string {
  return text.replace(KANJI_WORD, (word) => READINGS[word]!);
}

const HIRAGANA_TO_KATAKANA = 0x60;
const VOICED = '\u3099';
const B_ROW: Record<string, string> = { ァ: 'ハ', ィ: 'ヒ', ェ: 'ヘ', ォ: 'ホ', '': 'フ' };

/**
 * Decomposed kana as plain katakana. ヴァ is バ, a long vowel is a short one, and small kana are large,
 * as they are on a phone's keypad until the next tap.
 */
export function foldKana(text: string): string {
  return text
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .replace(/ウ\u3099([ァィェォ]?)/g, (_, vowel: string) => B_ROW[vowel] + VOICED)
    .replace(/[ァィゥェォッャュョ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))
    .replace(/ー/g, '');
}
