import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import type { Day } from '@/features/time/calendar';

import { maxBy } from './numbers';
import type { ConfusionCount } from './records';
import type { CourseState } from './state';

const PAIRS_PER_LESSON = 2;

type Confusions = CourseState['confusions'];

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

export function raiseConfusion(confusions: Confusions, pairKey: string): Confusions {
  const { count = 0, loweredDay = null } = confusions[pairKey] ?? {};
  return { ...confusions, [pairKey]: { pairKey, count: count + 1, loweredDay } };
}

/** A right side-by-side answer lowers the count by one, once a day. */
export function lowerConfusion(confusions: Confusions, pairKey: string, day: Day): Confusions {
  const pair = confusions[pairKey];
  if (!pair || pair.count === 0 || pair.loweredDay === day) return confusions;
  return { ...confusions, [pairKey]: { pairKey, count: pair.count - 1, loweredDay: day } };
}

/** A pair at zero only says that it was lowered today. Kept any longer, such pairs would pile up for years. */
export function withoutMended(confusions: Confusions): Confusions {
  return Object.fromEntries(Object.entries(confusions).filter(([, { count }]) => count > 0));
}

/** The pairs that a lesson sets side by side: highest count first; among equals, the one with the latest miss. */
export function pairsToDrill({ confusions, cards }: CourseState): string[] {
  const lastMiss = ({ pairKey }: ConfusionCount): number =>
    Math.max(...flagsOfPair(pairKey).map((iso2) => cards[iso2]?.missedAt.at(-1) ?? 0));
  return Object.values(confusions)
    .filter(({ pairKey, count }) => count > 0 && flagsOfPair(pairKey).some((iso2) => iso2 in cards))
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
export function twinOf({ confusions }: CourseState, iso2: Iso2): Iso2 {
  const own = Object.values(confusions).filter(({ pairKey, count }) => count > 0 && pairKey.includes(iso2));
  const worst = maxBy(own, ({ count }) => count);
  return worst ? otherOfPair(worst.pairKey, iso2) : nearestLookAlike(iso2);
}
