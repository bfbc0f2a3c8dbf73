import type { Language } from '../types';
import { foldWords } from './fold';
import { readKanji } from './japanese';

/** Key words that say what kind of state it is, in the eight languages that use Latin letters. */
const STATE =
  /^(rep|bundesrepublik|volksrepublik|kingdom|kralovstvi|konigreich|koenigreich|reino|royaume|regno|krolestwo|states?|staty?|staat(en)?|estados?|etats?|stat[oi]|panstwo|stany|(con|kon)?f[eo]e?dera[ctz]\w+|eidgenossenschaft|commonwealth|spolecenstvi|mancomunidad|comunidade|wspolnota|uni(on|one|ao|e)|svazu?|zwiaz(ek|ku)|principa\w+|knizectvi|fue?rstentum|ksiestwo|duchy|velkovevodstvi|grossherzogtum|ducado|duche|granducato|sultanat[eou]?|[ei]mirat[eo]?)$/;

/** Key words that describe such a state, and stand only beside one of those above. */
const KIND_OF_STATE =
  /^(dem|s?federa\w+|federes|sfederowane|sjednocena|mestsky|most|serene|sereniss?ima|sovereign|spolkova|foe?derierte|peoples?|s|lidov[ae]|popula(r|ire)|popolare|ludow[ao]|islam\w+|arab(e|a|ska|ische)?|s[oz]+[cz][ij]alist\w*|united|spojen[ae]|vereinigte|unid(a|os)|unie?s?|unit[ai]|zjednoczon[ae]|in?d[ei]pend\w+|nezavisly|unabhae?ngiger?|niezalezne|pluri\w+|mnohonarodnostni|wielonarodowe|bolivar\w+|boliwarianska|co|c?o?operati\w+|kooper\w+|ha[cs]+h?[ei]m\w+|haszymidzkie|oriental[e]?|eastern|vychodni|oe?stlich|wschodnia|grand?|grao|wielkie)$/;

/** Japanese and Korean put these after the name, with no space. Each comes before any that ends it. */
const SUFFIXES: Partial<Record<Language, string>> = {
  ja: '共和国 合衆国 大公国 公国 王国 国 連邦 連合 民主 人民 社会主義 独立 多民族 東方 協同 イスラム アラブ ボリバル ハシェミット ハシミテ ダルサラーム スルタン',
  ko: '공화국 합중국 대공국 공국 왕국 국 연방 연합 민주 민주주의 인민 사회주의 독립 다민족 동방 협동 이슬람 아랍 볼리바르 하심 하셰미트 다루살람 술탄',
};
const foldedSuffixes: Partial<Record<Language, string[]>> = {};

function withoutSuffixes(text: string, suffixes: string[]): string[][] {
  const suffix = suffixes.find((word) => text.endsWith(word) && text !== word);
  if (!suffix) return [];
  const rest = text.slice(0, -suffix.length);
  return [[rest], ...withoutSuffixes(rest, suffixes)];
}

/** What may be the short name inside an official long form, as key words: Iran in "Islamic Republic of Iran". */
export function shortForms(keys: string[], language: Language): string[][] {
  const suffixes = (foldedSuffixes[language] ??= foldWords(readKanji(SUFFIXES[language] ?? '')));
  if (!keys.some((word) => STATE.test(word))) {
    return withoutSuffixes(foldWords(readKanji(keys.join(''))).join(''), suffixes);
  }
  // At the end, "Co" is the beginning of a name, not of "Co-operative".
  const begun = (word: string, at: number): boolean => at === keys.length - 1 && word.length < 3;
  const rest = keys.filter((word, at) => begun(word, at) || !(STATE.test(word) || KIND_OF_STATE.test(word)));
  return rest.length > 0 ? [rest] : [];
}

const SOUTHERN_ENDING = /(es[ae]|i?an[ao]s?|[aeiou]+)$/;
const ENDINGS: Partial<Record<Language, RegExp>> = {
  en: /(ian|(ol)?ese|[aeiouy]+)$/,
  cs: /[aeiouy]*(an|j)?([sc]k)?[aeiouy]*$/,
  de: /(ische[rs]?|ien)$/,
  es: SOUTHERN_ENDING,
  fr: /((ol)?aise|ienne|[aeiou]+s?)$/,
  it: SOUTHERN_ENDING,
  pl: /[aiy]?j?(sk)?(i?ego|i?ej|ow|[aeiouy]*)$/,
  pt: SOUTHERN_ENDING,
};
const SHORTEST_STEM = 3;

/** A word without the ending that a long form changes: Polsko and Polská, Kenia and Kenii, Italia and Italiana. */
export function stemOf(word: string, language: Language): string {
  const ending = ENDINGS[language];
  return ending ? word.slice(0, SHORTEST_STEM) + word.slice(SHORTEST_STEM).replace(ending, '') : word;
}
