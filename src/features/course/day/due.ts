import { countryOf } from '@/countries/catalog';
import { type Day, localDay } from '@/lib/calendar';

import type { CardState } from '../card/card';
import { fadesAt } from '../learner/estimate';
import type { CourseTime } from '../time';
import type { Schedule } from './schedule';

/**
 * The one definition of "due", for Home, the forecast and lessons alike: the day of `dueAt`, or sooner the day
 * on which recall falls to the learner's goal. A flag answered today is not due again today.
 */
export function dueDay(state: Schedule, card: CardState, { utcOffset }: CourseTime): Day {
  const at = Math.min(
    card.dueAt,
    fadesAt(state, countryOf(card.iso2), state.params.targetRetention),
  );
  return Math.max(localDay({ at, utcOffset }), (card.lastAnswerDay ?? -Infinity) + 1);
}

export function isDue(state: Schedule, card: CardState, time: CourseTime): boolean {
  return card.lastAnswerDay !== time.day && dueDay(state, card, time) <= time.day;
}

export function dueCards(state: Schedule, time: CourseTime): CardState[] {
  return Object.values(state.cards).filter((card) => isDue(state, card, time));
}
