import { BY_FAMILIARITY, countryOf } from '@/countries/catalog';
import { NEAR_IDENTICAL_PAIRS } from '@/countries/twins';
import type { Country } from '@/countries/types';
import type { Day } from '@/lib/calendar';

import { chanceKnown } from '../learner/estimate';
import type { Schedule } from './schedule';

/** From this chance, an answer among six is about as likely right as wrong. */
const WORTH_ASKING = 0.35;

/** The learner gets one standard deviation's benefit of the doubt, since a pass saves a whole ladder of reviews. */
export function isProbablyKnown(state: Schedule, country: Country): boolean {
  return !state.wanted.includes(country.iso2) && chanceKnown(state, country, 1) >= WORTH_ASKING;
}

export function isInFocus({ preferences: { focus } }: Schedule, { continent }: Country): boolean {
  return focus === null || focus === continent;
}

/** Unmet flags of the focus: those missed in a check, then the most familiar. Near-identical flags never start on one day. */
export function flagsToMeet(state: Schedule, day: Day): Country[] {
  const { cards, wanted } = state;
  const heldBack = NEAR_IDENTICAL_PAIRS.filter((pair) =>
    pair.some((iso2) => cards[iso2]?.firstSeenDay === day),
  ).flat();
  const unmet = (countries: Country[]): Country[] =>
    countries.filter(
      (country) => !cards[country.iso2] && isInFocus(state, country) && !heldBack.includes(country.iso2),
    );
  return [...new Set([...unmet(wanted.map(countryOf)), ...unmet(BY_FAMILIARITY)])];
}

/** The first that the learner probably doesn't know, or else the least familiar. */
export function withMostToTeach(state: Schedule, flags: Country[]): Country | undefined {
  const isUnknown = (flag: Country): boolean =>
    state.wanted.includes(flag.iso2) || chanceKnown(state, flag) < 0.5;
  return flags.find(isUnknown) ?? flags.at(-1);
}
