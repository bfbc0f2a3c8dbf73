import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';

import type { Estimate } from './estimate';
import type { AnswerLog } from './log';
import { observe } from './observe';

const GUESS: Record<AnswerLog['shownAs'], number> = {
  introduction: 0,
  typing: 0,
  swipe: 1 / 2,
  pair: 1 / 2,
  choice4: 1 / 4,
  choice6: 1 / 6,
  continent: 1 / 6,
};

/** The estimate after one row of the log. Studying and replaying both come through here, so they agree. */
export function afterRow(
  estimate: Estimate,
  { iso2, shownAs, correct, at, mode, gaveUp }: AnswerLog,
): Estimate {
  const flag = countryOf(iso2);
  // A lesson shows a swipe card only after an introduction, which format 1 did not log.
  const wasIntroduced = shownAs === 'swipe' && mode === 'lesson' && !(iso2 in estimate.traces);
  const known = wasIntroduced
    ? observe(estimate, flag, { at, correct: null, guess: 0, gaveUp: false })
    : estimate;
  return observe(known, flag, { at, correct, guess: gaveUp ? 0 : GUESS[shownAs], gaveUp });
}

/**
 * For a long replay, which edits its own estimate. A sight reads only its flag's trace and copies all that it is given,
 * so `learn` gets that one alone.
 */
export function learnInPlace(estimate: Estimate, iso2: Iso2, learn: (own: Estimate) => Estimate): void {
  const trace = estimate.traces[iso2];
  const { learner, traces } = learn({ learner: estimate.learner, traces: trace ? { [iso2]: trace } : {} });
  estimate.learner = learner;
  Object.assign(estimate.traces, traces);
}
