import * as v from 'valibot';

import { countryOf, isIso2 } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { maxBy } from '@/lib/math';
import { Count } from '@/lib/schemas';

import type { Cards } from './card';

function isPairKey(key: string): boolean {
  const [first = '', second = '', ...more] = key.split('-');
  return isIso2(first) && isIso2(second) && first < second && more.length === 0;
}

export const ConfusionSchema = v.object({
  /** The two codes in alphabetical order: `HU-IT`. */
  pairKey: v.pipe(v.string(), v.check(isPairKey, 'Not a sorted pair of countries')),
  count: v.pipe(Count, v.minValue(1)),
});
export type ConfusionCount = v.InferOutput<typeof ConfusionSchema>;

const PAIRS_PER_LESSON = 2;

export type Confusions = Record<string, ConfusionCount>;

/** The flags in play, and which of them are taken for each other. */
export interface Deck {
  cards: Cards;
  confusions: Confusions;
}

export function pairKeyOf(a: Iso2, b: Iso2): string {
  return a < b ? `${a}-${b}` : `${b}-${a}`;
}

export function flagsOfPair(pairKey: string): [Iso2, Iso2] {
  return [pairKey.slice(0, 2), pairKey.slice(3)];
}

export function otherOfPair(pairKey: string, iso2: Iso2): Iso2 {
  const [first, second] = flagsOfPair(pairKey);
  return first === iso2 ? second : first;
}

/** A pair whose count reaches zero is mended, and forgotten. */
export function changeConfusion(confusions: Confusions, pairKey: string, by: 1 | -1): Confusions {
  const { [pairKey]: pair, ...others } = confusions;
  const count = (pair?.count ?? 0) + by;
  if (count > 0) return { ...confusions, [pairKey]: { pairKey, count } };
  return pair ? others : confusions;
}

/** The pairs that a lesson sets side by side: highest count first; among equals, the one with the latest miss. */
export function pairsToDrill({ confusions, cards }: Deck): string[] {
  const lastMiss = ({ pairKey }: ConfusionCount): number =>
    Math.max(...flagsOfPair(pairKey).map((iso2) => cards[iso2]?.missedAt.at(-1) ?? 0));
  return Object.values(confusions)
    .filter(({ pairKey }) => flagsOfPair(pairKey).some((iso2) => iso2 in cards))
    .map((pair) => ({ pair, missed: lastMiss(pair) }))
    .sort(
      (a, b) =>
        b.pair.count - a.pair.count || b.missed - a.missed || (a.pair.pairKey < b.pair.pairKey ? -1 : 1),
    )
    .slice(0, PAIRS_PER_LESSON)
    .map(({ pair }) => pair.pairKey);
}

export function nearestLookAlike(iso2: Iso2): Iso2 {
  const [nearest] = countryOf(iso2).lookAlikes;
  if (!nearest) throw new Error(`The flag of ${iso2} has no look-alikes`);
  return nearest;
}

/** The flag that this one is most often confused with, else its nearest look-alike. */
export function twinOf({ confusions }: Deck, iso2: Iso2): Iso2 {
  const own = Object.values(confusions).filter(({ pairKey }) => pairKey.includes(iso2));
  const worst = maxBy(own, ({ count }) => count);
  return worst ? otherOfPair(worst.pairKey, iso2) : nearestLookAlike(iso2);
}
