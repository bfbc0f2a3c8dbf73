import type { TFunction } from 'i18next';

import { countryOf } from '../catalog';
import type { FlagPart, Iso2, Language } from '../types';
import { contrast, ownPart } from './contrast';
import { designOf } from './designs';
import { hintKey } from './hints';
import { backgroundPhrase, partPhrase } from './phrases';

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

/** One line on what tells two different flags apart: "Italy: upright stripes. Hungary: flat stripes." */
export function flagDifference(a: Iso2, b: Iso2, t: TFunction, language: Language): string {
  const side = (iso2: Iso2, other: Iso2): string => {
    const hint = hintKey(iso2, other);
    return t('flag.side', {
      name: countryOf(iso2).names[language],
      phrase: hint ? t(hint) : contrast(designOf(iso2), designOf(other), t),
    });
  };
  return `${side(a, b)} ${side(b, a)}`;
}

/** The box on `iso2` that its side of that line is about, or null when it is about the whole flag. */
export function differingPart(iso2: Iso2, other: Iso2): FlagPart | null {
  return ownPart(designOf(iso2), designOf(other))?.box ?? null;
}

/** The flags that really look like this one, nearest first. There may be none. */
export function closeLookAlikes(iso2: Iso2): Iso2[] {
  return countryOf(iso2).closeLookAlikes;
}
