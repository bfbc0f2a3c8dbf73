import * as v from 'valibot';

import type { Tallies } from '@/features/profile/scores';
import { DAY_MS, MINUTE_MS } from '@/lib/calendar';
import { clamp } from '@/lib/math';
import { between, Count } from '@/lib/schemas';

import { type CardState, type StartingValues, wasAlwaysKnown } from '../card/card';
import { isDue } from '../card/formulas';
import type { CourseTime } from '../time';
import { chanceRight } from './knowledge';

export const MemorySchema = v.object({
  /** Above 0 the learner holds flags longer than the course first assumes, below 0 less long. */
  hold: between(-10, 10),
  reviews: Count,
});
export type Memory = v.InferOutput<typeof MemorySchema>;

// How fast the learner forgets, and the starting values that follow from it.

const MIN_HOLD = -4.5;
const MAX_HOLD = 3;
/**
 * Cautious, because a card keeps its starting values for life: too short a first gap costs a few questions,
 * while too long a one makes every review of that card late.
 */
const FIRST_HOLD = -2.5;
const FALLS_SHORT_BELOW = -2;
/** The estimate takes half-size steps after this many reviews, and never smaller ones than `MIN_STEP`. */
const SETTLING_REVIEWS = 20;
const MIN_STEP = 0.1;
/** Nearly every flag is recalled a minute after it was shown, so a miss then says much and a pass little. */
const RECALL_JUST_SEEN = 0.98;
const JUST_SEEN_MS = 30 * MINUTE_MS;
/** A review later than this says more about the absence than about the learner's memory. */
const TOO_LATE_MS = 7 * DAY_MS;
/** A flag due within hours waits for the next day's lesson, so its recall falls this far under the target. */
const OVERNIGHT_LOSS = 0.1;
/** From any lower, a flag that is never missed would take more reviews than one that a lapse lifts to 0.2. */
const MIN_STABILITY = 0.03;
const EARLY_TILES = 2;

/** An answer, with the chance that it would have been right by luck. */
export interface Evidence {
  correct: boolean;
  guess: number;
}

export function firstMemory(recalledInScan = true): Memory {
  return { hold: FIRST_HOLD - (recalledInScan ? 0 : 1), reviews: 0 };
}

export function fallsShort({ hold }: Memory): boolean {
  return hold < FALLS_SHORT_BELOW;
}

/** Moves the estimate by how far an answer beat, or fell short of, the recall expected of it. */
function holdAfter({ hold, reviews }: Memory, { correct, guess }: Evidence, expected: number): number {
  const surprise = (Number(correct) - chanceRight(expected, guess)) / (1 - guess);
  const step = Math.max(MIN_STEP, SETTLING_REVIEWS / (reviews + SETTLING_REVIEWS));
  return clamp(hold + step * surprise, MIN_HOLD, MAX_HOLD);
}

/** `card` is as it was before the answer. */
export function learnFromRecall(
  memory: Memory,
  card: CardState,
  result: Evidence,
  time: CourseTime,
  target: number,
): Memory {
  if (wasAlwaysKnown(card)) return memory;
  if (time.at - card.scheduledAt < JUST_SEEN_MS)
    return { ...memory, hold: holdAfter(memory, result, RECALL_JUST_SEEN) };
  if (!isDue(card, time) || time.at - card.dueAt > TOO_LATE_MS) return memory;
  const expected = card.stability < 1 ? target - OVERNIGHT_LOSS : target;
  return { hold: holdAfter(memory, result, expected), reviews: memory.reviews + 1 };
}

export function valuesForTaught({
  memory: { hold },
  tallies,
}: {
  memory: Memory;
  tallies: Tallies;
}): StartingValues {
  if (tallies.answers === 0) return { stability: 0.5, difficulty: 3, level: 'swipe' };
  // Gaps lengthen at half the rate that they shorten: a long gap takes as long to prove itself wrong.
  const stability = Math.max(MIN_STABILITY, 0.5 * Math.exp(Math.min(hold, hold / 2)));
  return { stability, difficulty: clamp(1 - 2 * hold, 1, 5), level: 'swipe' };
}

/**
 * For a flag answered right among six before it was taught. The first few get the shortest gap
 * from which one review reaches mastery (7.6 × 2.8 ≥ 21), so that a tile lights within ten days.
 */
export function valuesForKnown(passedBefore: number): StartingValues {
  return { stability: passedBefore < EARLY_TILES ? 7.6 : 20, difficulty: 1, level: 'choice6' };
}

/** A learner who falls short gets wrong options that look less alike, down to half the similarity. */
export function easedSimilarity(similarity: number, { hold }: Memory): number {
  return similarity * (1 - Math.min(0, hold) / MIN_HOLD / 2);
}
