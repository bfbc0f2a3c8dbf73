import type { Iso2, Language } from '@/countries/types';

/** What a school atlas says, where CLDR has a form made for menus or for protocol. */
export const PLAIN_NAMES: Record<Iso2, Partial<Record<Language, string>>> = {
  BN: { de: 'Brunei' },
  CD: {
    en: 'Democratic Republic of the Congo',
    cs: 'Konžská demokratická republika',
    de: 'Demokratische Republik Kongo',
    fr: 'République démocratique du Congo',
    it: 'Repubblica Democratica del Congo',
    pt: 'República Democrática do Congo',
    ja: 'コンゴ民主共和国',
    ko: '콩고 민주 공화국',
  },
  CG: {
    en: 'Republic of the Congo',
    cs: 'Konžská republika',
    de: 'Republik Kongo',
    es: 'República del Congo',
    fr: 'République du Congo',
    it: 'Repubblica del Congo',
    pl: 'Republika Konga',
    ja: 'コンゴ共和国',
    ko: '콩고 공화국',
  },
  CI: { de: 'Elfenbeinküste', es: 'Costa de Marfil', pl: 'Wybrzeże Kości Słoniowej' },
  PS: {
    en: 'Palestine',
    cs: 'Palestina',
    de: 'Palästina',
    es: 'Palestina',
    fr: 'Palestine',
    it: 'Palestina',
    pl: 'Palestyna',
    pt: 'Palestina',
    ja: 'パレスチナ',
    ko: '팔레스타인',
  },
  VA: { fr: 'Vatican' },
  VC: { en: 'Saint Vincent and the Grenadines' },
};
