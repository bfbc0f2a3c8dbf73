import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { excluding } from '@/lib/lists';
import { clamp } from '@/lib/math';
import type { Random } from '@/lib/random';

import { newCard, type StartingValues } from '../card/card';
import { STABLE_RECALL } from '../card/formulas';
import { MASTERY_STABILITY } from '../card/mastery';
import { type Course, withCards } from '../course';
import { withToday } from '../day/today';
import { daysHeld } from '../learner/estimate';
import type { Context } from '../time';

/** Under the shortest, a flag would climb the formula's ladder more slowly than any memory grows. */
const TAUGHT_STABILITY = { min: 0.5, max: 7 };
/** A stability above the estimate does no harm, since the estimate brings the flag back by itself. */
const HEADROOM = 1.4;
/** A pass starts anywhere from half of this to all of it, so that flags passed together don't return together. */
const PASSED_STABILITY = { min: 20, max: 35 };

/** The longest stability that the estimate supports. Mastery gets no headroom. */
export function supportedStability(state: Course, iso2: Iso2): number {
  const held = daysHeld(state, countryOf(iso2), STABLE_RECALL);
  return Math.max(held, Math.min(held * HEADROOM, MASTERY_STABILITY - 1));
}

function startingValues(supported: number, passed: boolean, random: Random): StartingValues {
  const { min, max } = passed ? PASSED_STABILITY : TAUGHT_STABILITY;
  return passed
    ? { stability: clamp(supported, min, max) * (1 - random() / 2), difficulty: 1, level: 'choice6' }
    : { stability: clamp(supported, min, max), difficulty: 1, level: 'swipe' };
}

/** A flag joins the course. One that was passed before it was taught doesn't use up the day's new flags. */
export function startCard<T extends Course>(state: T, iso2: Iso2, passed: boolean, context: Context): T {
  const values = startingValues(supportedStability(state, iso2), passed, context.random);
  const wanted = state.wanted.includes(iso2) ? excluding(state.wanted, iso2) : state.wanted;
  const started = withCards({ ...state, wanted }, newCard(iso2, values, context));
  return passed ? started : withToday(started, context, ({ taught }) => ({ taught: taught + 1 }));
}
