import type { Iso2 } from '@/countries/types';
import type { Moment } from '@/lib/calendar';

import { recentMisses } from '../card/card';
import { twinOf } from '../card/confusion';
import { courseTime } from './clock';
import type { Schedule } from './schedule';

const NEMESIS_COUNT = 5;
/** One right answer may be the retry just after a miss. */
const MENDING_STREAK = 2;

export interface Nemesis {
  iso2: Iso2;
  /** Wrong answers in the last 30 days. */
  misses: number;
  twin: Iso2;
  /** It is remembered again. */
  mended: boolean;
}

/** The most-missed flags; among equals, the one missed last comes first. */
export function nemesisList(state: Schedule, now: Moment): Nemesis[] {
  const time = courseTime(state, now);
  return Object.values(state.cards)
    .filter(({ missedAt }) => missedAt.length > 0)
    .map((card) => ({ card, misses: recentMisses(card, time.at).length, last: card.missedAt.at(-1) ?? 0 }))
    .filter(({ misses }) => misses > 0)
    .sort((a, b) => b.misses - a.misses || b.last - a.last)
    .slice(0, NEMESIS_COUNT)
    .map(({ card, misses }) => ({
      iso2: card.iso2,
      misses,
      twin: twinOf(state, card.iso2),
      mended: card.lastCorrectStreak >= MENDING_STREAK,
    }));
}
