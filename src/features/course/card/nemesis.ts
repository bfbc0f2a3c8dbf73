import type { Iso2 } from '@/countries/types';
import { DAY_MS } from '@/lib/calendar';

import type { CardState } from './card';
import { type Deck, twinOf } from './confusion';

const NEMESIS_WINDOW_MS = 30 * DAY_MS;

export function recentMisses({ missedAt }: CardState, at: number): number[] {
  return missedAt.filter((missed) => at - missed < NEMESIS_WINDOW_MS);
}

const NEMESIS_COUNT = 5;

export interface Nemesis {
  iso2: Iso2;
  /** Wrong answers in the last 30 days. */
  misses: number;
  twin: Iso2;
}

/** The most-missed flags; among equals, the one missed last comes first. */
export function nemesisList(state: Deck, at: number): Nemesis[] {
  return Object.values(state.cards)
    .map((card) => ({
      iso2: card.iso2,
      misses: recentMisses(card, at).length,
      last: card.missedAt.at(-1) ?? 0,
    }))
    .filter(({ misses }) => misses > 0)
    .sort((a, b) => b.misses - a.misses || b.last - a.last)
    .slice(0, NEMESIS_COUNT)
    .map(({ iso2, misses }) => ({ iso2, misses, twin: twinOf(state, iso2) }));
}
