import { BY_FAMILIARITY, NEAR_IDENTICAL_PAIRS } from '@/countries/catalog';
import type { Country, Iso2 } from '@/countries/types';
import type { Day } from '@/features/time/calendar';

import { chanceKnown, hopefulChanceKnown, isUntested } from './knowledge';
import type { CourseState } from './state';

/** From this chance on, a flag has little to teach the learner. */
const LIKELY_KNOWN = 0.6;
/** So many such flags come in their turn, to fill the map. The rest wait for a free place. */
const KNOWN_IN_TURN = 40;

/** Unmet flags, most familiar first, but for those near-identical to one first seen today. */
export function flagsToMeet({ cards }: CourseState, day: Day): Country[] {
  const heldBack = NEAR_IDENTICAL_PAIRS.filter((pair) =>
    pair.some((iso2) => cards[iso2]?.firstSeenDay === day),
  ).flat();
  return BY_FAMILIARITY.filter(({ iso2 }) => !(iso2 in cards) && !heldBack.includes(iso2));
}

function candidates(state: CourseState, day: Day): Country[] {
  const flags = flagsToMeet(state, day);
  const chosen = flags.filter(({ continent }) => continent === state.progress.startContinent);
  return chosen.length > 0 ? chosen : flags;
}

export function flagsPassed({ cards }: CourseState): number {
  return Object.values(cards).filter(({ knownBefore }) => knownBefore).length;
}

/** Given the benefit of the doubt, the learner probably knows it. */
function isWorthAsking({ progress }: CourseState, country: Country): boolean {
  return (
    hopefulChanceKnown(progress.knowledge, country) >= 0.5 && !progress.shownInScan.includes(country.iso2)
  );
}

/** The flag for a place that is meant for a new one, and whether to ask it in place of teaching it. */
export function nextNewFlag(state: CourseState, day: Day): { iso2: Iso2; ask: boolean } | undefined {
  const { knowledge, shownInScan } = state.progress;
  const flags = candidates(state, day);
  const mayBeUnknown = (country: Country): boolean =>
    chanceKnown(knowledge, country) < LIKELY_KNOWN || shownInScan.includes(country.iso2);
  const flag = (flagsPassed(state) < KNOWN_IN_TURN ? undefined : flags.find(mayBeUnknown)) ?? flags[0];
  return flag && { iso2: flag.iso2, ask: !isUntested(knowledge) && isWorthAsking(state, flag) };
}

/** The flag for a free place. */
export function nextFlagToAsk(state: CourseState, day: Day): Iso2 | undefined {
  return candidates(state, day).find((country) => isWorthAsking(state, country))?.iso2;
}
