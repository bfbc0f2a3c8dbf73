import { BY_FAMILIARITY, NEAR_IDENTICAL_PAIRS } from '@/countries/catalog';
import type { Country, Iso2 } from '@/countries/types';
import type { Day } from '@/features/time/calendar';

import { chanceKnown, hopefulChanceKnown } from './knowledge';
import type { CourseState } from './state';

const PROBABLY = 0.5;

/** Most familiar first, from the chosen continent while it lasts, and never two near-identical flags in a day. */
function candidates({ cards, progress }: CourseState, day: Day): Country[] {
  const heldBack = NEAR_IDENTICAL_PAIRS.filter((pair) =>
    pair.some((iso2) => cards[iso2]?.firstSeenDay === day),
  ).flat();
  const unmet = BY_FAMILIARITY.filter(({ iso2 }) => !(iso2 in cards) && !heldBack.includes(iso2));
  const chosen = unmet.filter(({ continent }) => continent === progress.startContinent);
  return chosen.length > 0 ? chosen : unmet;
}

export interface NewFlags {
  /** The next flag that the learner probably does not know. */
  toTeach: Iso2 | undefined;
  /** The next that they probably know. */
  toAsk: Iso2 | undefined;
  /** The next that they may know, if they are better than they have shown. */
  toTry: Iso2 | undefined;
}

export function nextNewFlags(state: CourseState, day: Day): NewFlags {
  const { knowledge, shownInScan } = state.progress;
  const flags = candidates(state, day);
  const isLikely = (country: Country, chance: typeof chanceKnown): boolean =>
    chance(knowledge, country) >= PROBABLY && !shownInScan.includes(country.iso2);
  return {
    toTeach: flags.find((country) => !isLikely(country, chanceKnown))?.iso2,
    toAsk: flags.find((country) => isLikely(country, chanceKnown))?.iso2,
    toTry: flags.find((country) => isLikely(country, hopefulChanceKnown))?.iso2,
  };
}
