import { DAY_MS, type Moment } from '@/lib/calendar';

import type { CardState } from '../card/card';
import { withoutMended } from '../card/confusion';
import type { CourseTime } from '../time';
import { type Schedule, todayOf, withToday } from './today';

/** A card answered in the future counts as answered now, and keeps its gap. */
function broughtBack(card: CardState, { at, day }: CourseTime): CardState {
  const ahead = Math.max(0, card.scheduledAt - at);
  return {
    ...card,
    scheduledAt: card.scheduledAt - ahead,
    dueAt: card.dueAt - ahead,
    firstSeenDay: Math.min(card.firstSeenDay, day),
    lastLapseDay: card.lastLapseDay === null ? null : Math.min(card.lastLapseDay, day),
    missedAt: card.missedAt.map((missed) => Math.min(missed, at)),
  };
}

/** Mends what a clock that ran ahead left in the future. A clock set back by hours needs no mending. */
export function mendClock<S extends Schedule>(state: S, time: CourseTime): S {
  const isAhead = (at: number): boolean => at > time.at + DAY_MS;
  const stranded = Object.values(state.cards).filter((card) =>
    isAhead(Math.max(card.scheduledAt, ...card.missedAt)),
  );
  if (stranded.length === 0) return state;
  return {
    ...state,
    cards: {
      ...state.cards,
      ...Object.fromEntries(stranded.map((card) => [card.iso2, broughtBack(card, time)])),
    },
  };
}

export function rollDay<S extends Schedule>(state: S, now: Moment): S {
  const today = todayOf(state, now);
  if (today === state.progress.today) return state;
  const confusions = withoutMended(state.confusions);
  return mendClock(withToday({ ...state, confusions }, now, today), { ...now, day: today.day });
}
