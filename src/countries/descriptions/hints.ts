import type { ParseKeys } from 'i18next';

import type { Iso2 } from '../types';

/** The closest pairs, each in alphabetical order. `hints.<pair>.<iso2>` holds one flag's side of the hint. */
// prettier-ignore
const HINTED_PAIRS: readonly string[] = [
  'AD-MD', 'AD-RO', 'AE-KW', 'AT-LV', 'AU-NZ', 'BE-DE', 'BG-HU', 'BH-QA', 'BO-GH', 'CI-IE', 'CM-SN', 'CN-VN',
  'CO-EC', 'CO-VE', 'CR-TH', 'DK-NO', 'EC-VE', 'EG-IQ', 'EG-YE', 'FJ-TV', 'GN-ML', 'HN-NI', 'HN-SV', 'HT-LI',
  'ID-MC', 'ID-PL', 'ID-SG', 'IE-IT', 'IN-NE', 'IQ-YE', 'IS-NO', 'IT-MX', 'JO-PS', 'LR-US', 'LU-NL', 'MC-PL',
  'MD-RO', 'ML-SN', 'MY-US', 'NI-SV', 'PS-SD', 'RO-TD', 'RU-SI', 'RU-SK', 'SI-SK', 'TN-TR',
];

/** The translation key of what to remember about `iso2` beside `other`, if the pair has a written hint. */
export function hintKey(iso2: Iso2, other: Iso2): ParseKeys | undefined {
  const pair = iso2 < other ? `${iso2}-${other}` : `${other}-${iso2}`;
  return HINTED_PAIRS.includes(pair) ? (`hints.${pair}.${iso2}` as ParseKeys) : undefined;
}
