import * as v from 'valibot';

import type { Iso2 } from '@/countries/types';
import { type Day, DAY_MS, localDay } from '@/lib/calendar';
import { sigmoid } from '@/lib/math';

import { type Curve, curveOf, gapFor, recallsAfter } from './curve';
import { doubtAbout, type Fame, firstKnowledge, KnowledgeSchema, logOddsKnown } from './knowledge';
import type { Trace } from './trace';
import { firstWeights, WeightsSchema } from './weights';

// The recall estimate. Nothing outside this folder knows how it works.

export const LearnerSchema = v.object({ knowledge: KnowledgeSchema, weights: WeightsSchema });

export interface Estimate {
  learner: v.InferOutput<typeof LearnerSchema>;
  /** Every flag that has been shown, in the course or not. */
  traces: Record<Iso2, Trace>;
}

export type Flag = Fame & { iso2: Iso2 };

export function firstEstimate(): Estimate {
  return { learner: { knowledge: firstKnowledge(), weights: firstWeights() }, traces: {} };
}

export function curveFor({ learner }: Estimate, flag: Flag, trace: Trace): Curve {
  return curveOf(learner.weights, trace, logOddsKnown(learner.knowledge, flag));
}

export const gapSince = ({ seenAt }: Trace, at: number): number => Math.max(0, at - seenAt) / DAY_MS;
export const slipsOf = ({ learner }: Estimate): number => sigmoid(learner.weights.mean.slips) / 2;

/** The chance that the flag was known before the course, for a learner `sds` standard deviations better than they seem. */
export function chanceKnown({ learner: { knowledge }, traces }: Estimate, flag: Flag, sds = 0): number {
  const evidence = traces[flag.iso2]?.knownEvidence ?? 0;
  return sigmoid(logOddsKnown(knowledge, flag) + evidence + sds * doubtAbout(knowledge, flag));
}

/** The chance of naming the flag unaided. */
export function recall(estimate: Estimate, flag: Flag, at: number): number {
  const trace = estimate.traces[flag.iso2];
  if (!trace) return chanceKnown(estimate, flag);
  return recallsAfter(curveFor(estimate, flag, trace), gapSince(trace, at)).overall;
}

/** The days from its last sight until recall falls to `target`. Without a trace, nothing says that it holds at all. */
export function daysHeld(estimate: Estimate, flag: Flag, target: number): number {
  const trace = estimate.traces[flag.iso2];
  return trace ? gapFor(curveFor(estimate, flag, trace), target) : 0;
}

export function chanceRight(estimate: Estimate, recalled: number, guess: number): number {
  return guess + (1 - guess - slipsOf(estimate)) * recalled;
}

/** The last day on which recall is still at `target`, at the hour of the last sight. Never, for a flag without a trace. */
export function fadeDay(estimate: Estimate, flag: Flag, target: number, utcOffset: number): Day {
  const at = estimate.traces[flag.iso2]?.seenAt ?? Infinity;
  return localDay({ at, utcOffset }) + Math.floor(daysHeld(estimate, flag, target));
}
