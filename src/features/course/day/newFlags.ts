import { BY_FAMILIARITY } from '@/countries/catalog';
import { NEAR_IDENTICAL_PAIRS } from '@/countries/twins';
import type { Country, Iso2 } from '@/countries/types';
import type { Day } from '@/lib/calendar';
import { maxBy } from '@/lib/math';

import { chanceKnown, chanceRight, hopefulChanceKnown, isUntested } from '../learner/knowledge';
import { fallsShort } from '../learner/memory';
import type { Schedule } from './today';

/** So many flags that the learner knows come in their turn, to fill the map. The rest wait for a free place. */
const KNOWN_IN_TURN = 45;
/** A learner who falls short has few places to spare. */
const KNOWN_IN_TURN_IF_SHORT = 10;

/** Unmet flags, most familiar first, but for those near-identical to one first seen today. */
export function flagsToMeet({ cards }: Schedule, day: Day): Country[] {
  const heldBack = NEAR_IDENTICAL_PAIRS.filter((pair) =>
    pair.some((iso2) => cards[iso2]?.firstSeenDay === day),
  ).flat();
  return BY_FAMILIARITY.filter(({ iso2 }) => !(iso2 in cards) && !heldBack.includes(iso2));
}

function candidates(state: Schedule, day: Day): Country[] {
  const flags = flagsToMeet(state, day);
  const chosen = flags.filter(({ continent }) => continent === state.progress.startContinent);
  return chosen.length > 0 ? chosen : flags;
}

export function flagsPassed({ cards }: Schedule): number {
  return Object.values(cards).filter(({ knownBefore }) => knownBefore).length;
}

/** Given the benefit of the doubt, the learner would probably get it right among six. */
function isWorthAsking({ progress }: Schedule, country: Country): boolean {
  const chance = chanceRight(hopefulChanceKnown(progress.knowledge, country), 1 / 6);
  return chance >= 0.5 && !progress.shownInScan.includes(country.iso2);
}

/** The most familiar flag that the learner probably doesn't know, or else the most doubtful. */
function withMostToTeach({ progress }: Schedule, flags: Country[]): Country | undefined {
  const doubt = (country: Country): number =>
    progress.shownInScan.includes(country.iso2) ? 1 : 1 - chanceKnown(progress.knowledge, country);
  return flags.find((country) => doubt(country) > 0.5) ?? maxBy(flags, doubt);
}

/** The flag for a place that is meant for a new one, and whether to ask it in place of teaching it. */
export function nextNewFlag(state: Schedule, day: Day): { iso2: Iso2; ask: boolean } | undefined {
  const flags = candidates(state, day);
  const inTurn = fallsShort(state.progress.memory) ? KNOWN_IN_TURN_IF_SHORT : KNOWN_IN_TURN;
  const flag = flagsPassed(state) < inTurn ? flags[0] : withMostToTeach(state, flags);
  return (
    flag && { iso2: flag.iso2, ask: !isUntested(state.progress.knowledge) && isWorthAsking(state, flag) }
  );
}

/** The flag for a free place. */
export function nextFlagToAsk(state: Schedule, day: Day): Iso2 | undefined {
  return candidates(state, day).find((country) => isWorthAsking(state, country))?.iso2;
}
