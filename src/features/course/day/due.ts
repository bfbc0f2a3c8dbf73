// The one definition of "due", for Home, the forecast and lessons alike: from the day of `dueAt`, or sooner from
// the day on which recall falls to the learner's goal. A flag answered today is not due again today.
import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { type Day, localDay } from '@/lib/calendar';

import type { CardState } from '../card/card';
import { fadeDay } from '../learner/estimate';
import type { CourseTime } from '../time';
import type { Schedule } from './schedule';

function estimatedDay(state: Schedule, { iso2 }: CardState, { utcOffset }: CourseTime): Day {
  return fadeDay(state, countryOf(iso2), state.params.targetRetention, utcOffset);
}

function formulaDay({ dueAt }: CardState, { utcOffset }: CourseTime): Day {
  return localDay({ at: dueAt, utcOffset });
}

export function fadedFlags(state: Schedule, time: CourseTime): Iso2[] {
  const faded = Object.values(state.cards).filter((card) => estimatedDay(state, card, time) <= time.day);
  return faded.map(({ iso2 }) => iso2);
}

/** `fades` is the estimate's day for the flag, where the caller has it already. */
export function isDue(state: Schedule, card: CardState, time: CourseTime, fades?: Day): boolean {
  if (card.lastAnswerDay === time.day) return false;
  if (formulaDay(card, time) <= time.day) return true;
  const faded = state.today?.day === time.day ? state.today.faded : null;
  return faded ? faded.includes(card.iso2) : (fades ?? estimatedDay(state, card, time)) <= time.day;
}

/** 0 for a flag that is due. */
export function daysUntilDue(state: Schedule, card: CardState, time: CourseTime): number {
  const fades = estimatedDay(state, card, time);
  return isDue(state, card, time, fades)
    ? 0
    : Math.max(1, Math.min(formulaDay(card, time), fades) - time.day);
}
