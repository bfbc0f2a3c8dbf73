import { countriesIn, countryOf } from '@/countries/catalog';
import type { Continent } from '@/countries/types';
import { DAY_MS, type Moment } from '@/lib/calendar';

import type { CardState } from '../card/card';
import { recall } from '../learner/estimate';
import type { CourseTime } from '../time';
import { courseTime } from './clock';
import { daysUntilDue } from './due';
import { flagsToMeet } from './newFlags';
import type { Schedule } from './schedule';

/** The estimate's sum for tomorrow, over the flags met. */
export function flagsKnown(state: Schedule, { at }: CourseTime, area: Continent | null = null): number {
  let sum = 0;
  for (const country of countriesIn(area))
    if (country.iso2 in state.cards) sum += recall(state, country, at + DAY_MS);
  return Math.round(sum);
}

/** How one flag is doing, for the screens. */
export interface Outlook {
  /** The chance of naming it tomorrow. */
  recall: number;
  /** 0 for a flag that is due. */
  returnsIn: number;
}

export function outlookOf(state: Schedule, card: CardState, now: Moment): Outlook {
  const time = courseTime(state, now);
  return {
    recall: recall(state, countryOf(card.iso2), time.at + DAY_MS),
    returnsIn: daysUntilDue(state, card, time),
  };
}

export interface Focus {
  continent: Continent | null;
  /** Null for the world, whose count is the day's plan's. */
  known: number | null;
  total: number;
  /** Its flags that have yet to join the course, and whether any may today. */
  unmet: number;
  canMeetMore: boolean;
}

export function focusOf(state: Schedule, now: Moment): Focus {
  const time = courseTime(state, now);
  const continent = state.preferences.focus;
  const flags = countriesIn(continent);
  return {
    continent,
    known: continent && flagsKnown(state, time, continent),
    total: flags.length,
    unmet: flags.filter(({ iso2 }) => !state.cards[iso2]).length,
    canMeetMore: flagsToMeet(state, time.day).length > 0,
  };
}
