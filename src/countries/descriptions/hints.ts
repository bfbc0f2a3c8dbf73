import type { ParseKeys } from 'i18next';

import type { FlagPart, Iso2 } from '../types';
import { ownFeature } from './contrast';
import { designOf } from './designs';
import type { Side } from './vocabulary';

/** What a hint is about: a box, the whole flag, or the feature that the other flag lacks. */
type Subject = FlagPart | 'whole' | 'feature';

const THIRD = 1 / 3;
const TOP: FlagPart = [0, 0, 1, THIRD];
const TOP_HALF: FlagPart = [0, 0, 1, 0.5];
const ACROSS: FlagPart = [0, THIRD, 1, THIRD];
const BOTTOM: FlagPart = [0, 2 * THIRD, 1, THIRD];
const LEFT: FlagPart = [0, 0, THIRD, 1];
const DOWN: FlagPart = [THIRD, 0, THIRD, 1];
const RIGHT: FlagPart = [2 * THIRD, 0, THIRD, 1];

/** The closest pairs, each in alphabetical order. `hints.<pair>.<iso2>` holds one flag's side of the hint. */
const HINTS: Record<string, [first: Subject, second: Subject]> = {
  'AD-MD': ['feature', 'feature'],
  'AD-RO': ['feature', DOWN],
  'AE-KW': ['feature', 'feature'],
  'AT-LV': [ACROSS, [0, 0.4, 1, 0.2]],
  'AU-NZ': [[0.17, 0.59, 0.16, 0.31], 'feature'],
  'BE-DE': ['whole', 'whole'],
  'BG-HU': [TOP, TOP],
  'BH-QA': ['feature', 'feature'],
  'BO-GH': ['feature', 'feature'],
  'CI-IE': [LEFT, LEFT],
  'CM-SN': ['feature', 'feature'],
  'CN-VN': ['feature', 'feature'],
  'CO-EC': ['whole', 'feature'],
  'CO-VE': [TOP_HALF, 'feature'],
  'CR-TH': [ACROSS, ACROSS],
  'DK-NO': ['whole', 'whole'],
  'EC-VE': ['feature', 'feature'],
  'EG-IQ': ['feature', 'feature'],
  'EG-YE': ['feature', ACROSS],
  'FJ-TV': ['feature', 'feature'],
  'GN-ML': [LEFT, LEFT],
  'HN-NI': ['feature', 'feature'],
  'HN-SV': ['feature', 'feature'],
  'HT-LI': ['feature', 'feature'],
  'ID-MC': ['whole', 'whole'],
  'ID-PL': [TOP_HALF, TOP_HALF],
  'ID-SG': [TOP_HALF, 'feature'],
  'IE-IT': [RIGHT, RIGHT],
  'IN-NE': ['feature', 'feature'],
  'IQ-YE': ['feature', ACROSS],
  'IS-NO': ['whole', 'whole'],
  'IT-MX': [DOWN, 'feature'],
  'JO-PS': [
    [0.11, 0.42, 0.09, 0.16],
    [0, 0, 0.34, 1],
  ],
  'LR-US': ['feature', 'feature'],
  'LU-NL': [BOTTOM, BOTTOM],
  'MC-PL': [TOP_HALF, TOP_HALF],
  'MD-RO': ['feature', DOWN],
  'ML-SN': [DOWN, 'feature'],
  'MY-US': ['feature', 'feature'],
  'NI-SV': ['feature', 'feature'],
  'PS-SD': ['feature', 'feature'],
  'RO-TD': [LEFT, LEFT],
  'RU-SI': ['whole', 'feature'],
  'RU-SK': ['whole', 'feature'],
  'SI-SK': ['feature', 'feature'],
  'TN-TR': ['feature', 'feature'],
};

/** What to remember about `iso2` beside `other`, if the pair has a written hint. */
export function writtenHint(iso2: Iso2, other: Iso2): Side | undefined {
  const pair = iso2 < other ? `${iso2}-${other}` : `${other}-${iso2}`;
  const subject = HINTS[pair]?.[iso2 < other ? 0 : 1];
  if (!subject) return undefined;
  const say: Side['say'] = (t) => t(`hints.${pair}.${iso2}` as ParseKeys);
  if (subject === 'feature') return { say, box: ownFeature(designOf(iso2), designOf(other))?.part.box };
  return subject === 'whole' ? { say } : { say, box: subject };
}
