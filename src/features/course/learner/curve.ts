import { sigmoid } from '@/lib/math';

import { SITTING, type Trace } from './trace';
import { project, type Vector, type Weights } from './weights';

/** The log-odds of 0.9, about where reviews come. */
const REVIEW_LOG_ODDS = 2.2;
/** The log-odds that each unit of doubt takes off, since overrating a memory costs more recall than underrating it gains. */
const CAUTION = 0.6;

/** A flag's forgetting curve: two logistic curves over the log of time, mixed by the chance that it was known before. */
export interface Curve {
  weights: Vector;
  /** The log-odds of recall one day after its last sight, if the course taught it. */
  strength: number;
  known: number;
}

function historyOf({ held, rights, misses, stumbles, knack }: Trace) {
  const { log1p } = Math;
  return {
    held: log1p(held),
    rights: log1p(rights),
    misses: log1p(misses),
    stumbles: log1p(stumbles),
    knack,
  };
}

function strengthOf(w: Vector, trace: Trace): number {
  const x = historyOf(trace);
  return (
    w.base +
    w.held * x.held +
    w.rights * x.rights +
    w.misses * x.misses +
    w.stumbles * x.stumbles +
    w.knack * x.knack
  );
}

export function curveOf({ mean }: Weights, trace: Trace, logOddsKnown: number): Curve {
  const strength = strengthOf(mean, trace) - CAUTION * trace.doubt;
  return { weights: mean, strength, known: sigmoid(logOddsKnown + trace.knownEvidence) };
}

/** The variance of the flag's log-odds at its next review. */
export function doubtOf(weights: Weights, trace: Trace): number {
  const logGap = Math.max(0, (strengthOf(weights.mean, trace) - REVIEW_LOG_ODDS) / weights.mean.decay);
  return project(weights, { base: 1, ...historyOf(trace), decay: -logGap }).variance;
}

const logOf = (gap: number): number => Math.log(Math.max(gap, SITTING));
const freshness = (gap: number): number => Math.max(0, 1 - gap / SITTING);

export interface Recalls {
  ifKnown: number;
  ifTaught: number;
  overall: number;
}

export function recallsAfter({ weights, strength, known }: Curve, gap: number): Recalls {
  const logOdds = strength - weights.decay * logOf(gap) + weights.fresh * freshness(gap);
  const ifKnown = sigmoid(logOdds + weights.lead);
  const ifTaught = sigmoid(logOdds);
  return { ifKnown, ifTaught, overall: known * ifKnown + (1 - known) * ifTaught };
}

/** The gap after which recall is `target`. In the odds of forgetting, that is the root of a quadratic. */
export function gapFor({ weights, strength, known }: Curve, target: number): number {
  const edge = Math.exp(-weights.lead);
  const b = target * (1 + edge) - known - (1 - known) * edge;
  const odds = (2 * (1 - target)) / (b + Math.sqrt(b * b + 4 * target * edge * (1 - target)));
  return Math.exp((strength + Math.log(odds)) / weights.decay);
}

/** How recall after this gap moves with each weight, times `scale`. */
export function gradientOf(curve: Curve, trace: Trace, gap: number, scale: number): Omit<Vector, 'slips'> {
  const { ifKnown, ifTaught } = recallsAfter(curve, gap);
  const lead = scale * curve.known * ifKnown * (1 - ifKnown);
  const slope = lead + scale * (1 - curve.known) * ifTaught * (1 - ifTaught);
  const x = historyOf(trace);
  return {
    base: slope,
    held: slope * x.held,
    rights: slope * x.rights,
    misses: slope * x.misses,
    stumbles: slope * x.stumbles,
    knack: slope * x.knack,
    decay: -slope * logOf(gap),
    fresh: slope * freshness(gap),
    lead,
  };
}
