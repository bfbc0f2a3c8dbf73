import { DAY_MS, localDay, type Moment } from '@/features/time/calendar';

import { withoutMended } from './confusion';
import type { CardState, Today } from './records';
import { withProgress, type CourseState, type CourseTime } from './state';

/** Time zones span 26 hours, so travel can turn the date back by two days. More than that is a changed clock. */
export const MAX_DAYS_WEST = 2;

/** Today's counters. After a flight west the day waits for the calendar, so that none is counted twice. */
export function todayOf({ progress: { today }, params }: CourseState, now: Moment): Today {
  const day = localDay(now);
  if (today && day <= today.day && today.day - day <= MAX_DAYS_WEST) return today;
  return { day, newPerDay: params.newPerDay, taught: 0, extraNew: 0, reviews: 0 };
}

export function courseTime(state: CourseState, now: Moment): CourseTime {
  return { at: now.at, utcOffset: now.utcOffset, day: todayOf(state, now).day };
}

export function withToday<S extends CourseState>(state: S, now: Moment, change: Partial<Today>): S {
  return withProgress(state, { today: { ...todayOf(state, now), ...change } });
}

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
export function mendClock(state: CourseState, time: CourseTime): CourseState {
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

export function rollDay(state: CourseState, now: Moment): CourseState {
  const today = todayOf(state, now);
  if (today === state.progress.today) return state;
  const confusions = withoutMended(state.confusions);
  return mendClock(withProgress({ ...state, confusions }, { today }), { ...now, day: today.day });
}
