import type { Iso2 } from './types';

/** The same picture but for shade or proportion: seen alone, one cannot be told from the other. */
export const SHADE_ONLY_PAIRS: [Iso2, Iso2][] = [
  ['ID', 'MC'],
  ['LU', 'NL'],
  ['RO', 'TD'],
];

/** Pairs so close that they need practice side by side. */
export const NEAR_IDENTICAL_PAIRS: [Iso2, Iso2][] = [
  ...SHADE_ONLY_PAIRS,
  ['AD', 'MD'],
  ['AT', 'LV'],
  ['AU', 'NZ'],
  ['BH', 'QA'],
  ['BO', 'GH'],
  ['CI', 'IE'],
  ['CM', 'SN'],
  ['CO', 'EC'],
  ['EG', 'IQ'],
  ['EG', 'YE'],
  ['GN', 'ML'],
  ['HN', 'SV'],
  ['ID', 'PL'],
  ['IQ', 'YE'],
  ['JO', 'PS'],
  ['MC', 'PL'],
  ['ML', 'SN'],
  ['NI', 'SV'],
  ['PS', 'SD'],
  ['SI', 'SK'],
];
