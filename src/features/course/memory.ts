import { chanceRight } from './knowledge';
import { clamp } from './numbers';
import type { CardState, Memory } from './records';

// How fast the learner forgets, and the starting values that follow from it.

export type StartingValues = Pick<CardState, 'stability' | 'difficulty' | 'level'>;

const MIN_HOLD = -3;
const MAX_HOLD = 1.5;

/** Moves the estimate by how far a due review beat, or fell short of, the target. */
export function learnFromReview(memory: Memory, correct: boolean, guess: number, target: number): Memory {
  const surprise = (Number(correct) - chanceRight(target, guess)) / (1 - guess);
  const rate = Math.max(0.1, 8 / (memory.reviews + 20));
  return { hold: clamp(memory.hold + rate * surprise, MIN_HOLD, MAX_HOLD), reviews: memory.reviews + 1 };
}

export function valuesForTaught({ hold }: Memory): StartingValues {
  return { stability: 0.5 * Math.exp(hold), difficulty: clamp(3 - 2 * hold, 1, 5), level: 'swipe' };
}

/** For a flag answered right among six before it was taught. */
export function valuesForKnown(chance: number, isAmongFirst: boolean): StartingValues {
  return { stability: isAmongFirst ? 7.6 : 20 * chance ** 2, difficulty: 1, level: 'choice6' };
}

/** A learner who falls short gets wrong options that look less alike. */
export function easedSimilarity(similarity: number, { hold }: Memory): number {
  return similarity * (1 - Math.min(0, hold) / MIN_HOLD);
}
