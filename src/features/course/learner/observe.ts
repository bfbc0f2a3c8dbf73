import { clamp } from '@/lib/math';

import { doubtOf, gradientOf, recallsAfter } from './curve';
import { chanceRight, curveFor, type Estimate, type Flag, gapSince, slipsOf } from './estimate';
import { learnFromFirstSight } from './knowledge';
import { newTrace, type Trace, traceAfter } from './trace';
import { weightsAfter } from './weights';

/** No answer is ever held to be impossible. */
const LEAST_CHANCE = 1e-3;

export interface Sight {
  at: number;
  /** Null where the flag was only shown. */
  correct: boolean | null;
  /** The chance of a lucky answer. */
  guess: number;
  /** "I don't know" is neither a guess nor a slip. */
  gaveUp: boolean;
}

interface Learned {
  learner: Estimate['learner'];
  trace: Trace;
}

/** The chance of this answer, from a learner who recalls the flag with the given chance. */
function likelihood(estimate: Estimate, recalled: number, { correct, guess, gaveUp }: Sight): number {
  const right = gaveUp ? recalled : chanceRight(estimate, recalled, guess);
  return clamp(correct ? right : 1 - right, LEAST_CHANCE, 1 - LEAST_CHANCE);
}

function afterFirstSight(estimate: Estimate, flag: Flag, sight: Sight): Learned {
  const { learner } = estimate;
  const trace = newTrace(flag.iso2, sight.at);
  if (sight.correct === null) return { learner, trace };
  const [ifKnown, ifUnknown] = [likelihood(estimate, 1, sight), likelihood(estimate, 0, sight)];
  return {
    learner: { ...learner, knowledge: learnFromFirstSight(learner.knowledge, flag, { ifKnown, ifUnknown }) },
    trace: { ...trace, knownEvidence: Math.log(ifKnown / ifUnknown) },
  };
}

function afterLaterSight(estimate: Estimate, flag: Flag, trace: Trace, sight: Sight): Learned {
  const { learner } = estimate;
  const gap = gapSince(trace, sight.at);
  const curve = curveFor(estimate, flag, trace);
  const { ifKnown, ifTaught, overall } = recallsAfter(curve, gap);
  const seen = { ...trace, seenAt: Math.max(trace.seenAt, sight.at) };
  if (sight.correct === null) return { learner, trace: seen };

  const chance = (recalled: number): number => likelihood(estimate, recalled, sight);
  const slips = sight.gaveUp ? 0 : slipsOf(estimate);
  const gradient = {
    ...gradientOf(curve, trace, gap, 1 - sight.guess - slips),
    slips: -overall * slips * (1 - 2 * slips),
  };
  const expected = sight.correct ? chance(overall) : 1 - chance(overall);
  const recalled = Math.min(1, (overall * chance(1)) / chance(overall));
  const knownEvidence = trace.knownEvidence + Math.log(chance(ifKnown) / chance(ifTaught));
  return {
    learner: { ...learner, weights: weightsAfter(learner.weights, gradient, expected, sight.correct) },
    trace: { ...traceAfter(seen, gap, recalled, overall), knownEvidence },
  };
}

/** Learns from one sight of a flag with its name, in constant time and space. */
export function observe(estimate: Estimate, flag: Flag, sight: Sight): Estimate {
  const before = estimate.traces[flag.iso2];
  const { learner, trace } = before
    ? afterLaterSight(estimate, flag, before, sight)
    : afterFirstSight(estimate, flag, sight);
  return {
    learner,
    traces: { ...estimate.traces, [flag.iso2]: { ...trace, doubt: doubtOf(learner.weights, trace) } },
  };
}
