import type { TFunction } from 'i18next';

import { countryOf } from '../catalog';
import type { FlagPart, Iso2, Language } from '../types';
import { contrast } from './contrast';
import { designOf } from './designs';
import { writtenHint } from './hints';
import { backgroundPhrase, partPhrase } from './phrases';
import type { Side } from './vocabulary';

/** What the flag looks like, for the screen reader. It never names the country. */
export function describeFlag(iso2: Iso2, t: TFunction): string {
  const design = designOf(iso2);
  return [
    backgroundPhrase(design, t),
    ...design.remarks.map((remark) => t(`flag.remark.${remark}`)),
    ...design.parts.map((part) => partPhrase(part, t)),
  ]
    .map((phrase) => t('flag.sentence', { phrase: phrase.charAt(0).toUpperCase() + phrase.slice(1) }))
    .join(' ');
}

function sideOf(iso2: Iso2, other: Iso2): Side {
  return writtenHint(iso2, other) ?? contrast(designOf(iso2), designOf(other));
}

/** One line on what tells two different flags apart: "Canada: a red maple leaf. Peru: only stripes." */
export function flagDifference(a: Iso2, b: Iso2, t: TFunction, language: Language): string {
  const side = (iso2: Iso2, other: Iso2): string =>
    t('flag.side', { name: countryOf(iso2).names[language], phrase: sideOf(iso2, other).say(t) });
  return `${side(a, b)} ${side(b, a)}`;
}

/** The box on `iso2` that its side of that line is about, or null when it is about the whole flag. */
export function differingPart(iso2: Iso2, other: Iso2): FlagPart | null {
  return sideOf(iso2, other).box ?? null;
}

/** The flags that really look like this one, nearest first. There may be none. */
export function closeLookAlikes(iso2: Iso2): Iso2[] {
  return countryOf(iso2).closeLookAlikes;
}
