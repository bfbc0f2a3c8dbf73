import * as v from 'valibot';

import { between } from '@/lib/schemas';

/**
 * What is believed of a new learner, weight by weight: a mean, a standard deviation, and how the weight moves
 * with the one trait that links them, a good memory. Fitted to simulated learners and real logs (docs/recall.md).
 */
const PRIOR = {
  base: [1.42, 0.4, 0.83],
  held: [0.31, 0.11, 0.12],
  rights: [0.68, 0.19, -0.15],
  misses: [0.22, 0.13, -0.45],
  stumbles: [-0.18, 0.17, 0.07],
  knack: [0.15, 0.19, 0.07],
  /** What each e-fold of the gap takes off the log-odds of recall. */
  decay: [0.64, 0.17, -0.06],
  /** What being in the same sitting adds, and what having known the flag before. */
  fresh: [0.2, 0.8, 0.5],
  lead: [4, 1.3, 0],
  /** The log-odds of twice the share of taps that slip. */
  slips: [-3.6, 1.5, 0],
} satisfies Record<string, [mean: number, spread: number, goodMemory: number]>;

type Name = keyof typeof PRIOR;
const NAMES = Object.keys(PRIOR) as Name[];

/** A number for each weight. */
export type Vector = Record<Name, number>;

/** How far `base` may wander with each answer. People change, but a larger step makes reviews come in waves. */
const DRIFT = 0.024;
/** Floors that keep recall from rising with time away, and a known flag from being the weaker. */
const FLOORS: Partial<Vector> = { decay: 0.15, fresh: 0, lead: 0 };

const Weight = between(-1e6, 1e6);

export const WeightsSchema = v.object({
  mean: v.object(v.entriesFromList(NAMES, Weight)),
  /** Row by row, in the order of `PRIOR`. */
  covariance: v.pipe(v.array(Weight), v.length(NAMES.length ** 2)),
});
export type Weights = v.InferOutput<typeof WeightsSchema>;

function vectorOf(value: (name: Name, index: number) => number): Vector {
  return Object.fromEntries(NAMES.map((name, index) => [name, value(name, index)])) as Vector;
}

export function firstWeights(): Weights {
  const covariance = NAMES.flatMap((row) =>
    NAMES.map((column) => (row === column ? PRIOR[row][1] ** 2 : 0) + PRIOR[row][2] * PRIOR[column][2]),
  );
  return { mean: vectorOf((name) => PRIOR[name][0]), covariance };
}

/** For a quantity with this gradient: its covariance with each weight, and its own variance. */
export function project(
  { covariance }: Weights,
  gradient: Partial<Vector>,
): { pull: number[]; variance: number } {
  const slopes = NAMES.map((name) => gradient[name] ?? 0);
  const along = (values: number[], from: number): number =>
    slopes.reduce((sum, slope, index) => sum + slope * values[from + index]!, 0);
  const pull = NAMES.map((_, row) => along(covariance, row * NAMES.length));
  return { pull, variance: Math.max(0, along(pull, 0)) };
}

/** One step of an extended Kalman filter. `expected` was the chance of a right answer, and `gradient` is its gradient. */
export function weightsAfter(
  weights: Weights,
  gradient: Vector,
  expected: number,
  correct: boolean,
): Weights {
  const { pull, variance } = project(weights, gradient);
  const total = variance + expected * (1 - expected);
  const step = (Number(correct) - expected) / total;
  const covariance = weights.covariance.map(
    (cell, index) => cell - (pull[Math.floor(index / NAMES.length)]! * pull[index % NAMES.length]!) / total,
  );
  covariance[0]! += DRIFT ** 2;
  return {
    mean: vectorOf((name, index) =>
      Math.max(FLOORS[name] ?? -Infinity, weights.mean[name] + pull[index]! * step),
    ),
    covariance,
  };
}
