import * as v from 'valibot';

import { clamp } from '@/lib/math';
import { Count } from '@/lib/schemas';

import { type CourseParams, fitParam, ParamsSchema } from './params';

/** Auto-adjust reads this many answers. */
const WINDOW = 50;
const RAISE_ABOVE = 0.9;
const LOWER_BELOW = 0.7;
const RAISE = { newPerDay: 1, similarity: 0.1 };
const LOWER = { newPerDay: -1, lessonLength: -5 };

export const AdjustingSchema = v.object({
  /** The last lesson answers, oldest first. */
  recentResults: v.pipe(v.array(v.boolean()), v.maxLength(WINDOW)),
  /** Answers that no lowering has used, and those that no step given back has used either. */
  sinceLowering: Count,
  sinceStep: Count,
  /** The numbers as the first lowering found them, until they are back there. */
  found: v.nullable(v.pick(ParamsSchema, ['newPerDay', 'lessonLength'])),
});
export type Adjusting = v.InferOutput<typeof AdjustingSchema>;

export const FIRST_ADJUSTING: Adjusting = { recentResults: [], sinceLowering: 0, sinceStep: 0, found: null };

export interface Adjustment {
  param: (typeof ADJUSTED)[number];
  from: number;
  to: number;
}
const ADJUSTED = ['newPerDay', 'lessonLength', 'similarity'] as const;

export interface Tuning {
  params: CourseParams;
  adjusting: Adjusting;
}

export function noteResult(adjusting: Adjusting, correct: boolean): Adjusting {
  return {
    ...adjusting,
    recentResults: [...adjusting.recentResults, correct].slice(-WINDOW),
    sinceLowering: adjusting.sinceLowering + 1,
    sinceStep: adjusting.sinceStep + 1,
  };
}

export function recentAccuracy({ recentResults }: Adjusting): number {
  return recentResults.length === 0 ? 1 : recentResults.filter(Boolean).length / recentResults.length;
}

function moved(params: CourseParams, steps: Partial<Record<Adjustment['param'], number>>): CourseParams {
  const next = { ...params };
  for (const name of ADJUSTED) next[name] = fitParam(name, params[name] + (steps[name] ?? 0));
  return next;
}

function lowered({ params, adjusting }: Tuning): Tuning {
  const found = adjusting.found ?? { newPerDay: params.newPerDay, lessonLength: params.lessonLength };
  return { params: moved(params, LOWER), adjusting: { ...adjusting, sinceLowering: 0, sinceStep: 0, found } };
}

function givenBack(tuning: Tuning): Tuning {
  const { params, adjusting } = tuning;
  const { found } = adjusting;
  if (!found || adjusting.sinceStep < WINDOW) return tuning;
  const step = (name: keyof typeof LOWER): number => clamp(found[name] - params[name], 0, -LOWER[name]);
  const next = moved(params, { newPerDay: step('newPerDay'), lessonLength: step('lessonLength') });
  const isBack = next.newPerDay >= found.newPerDay && next.lessonLength >= found.lessonLength;
  return { params: next, adjusting: { ...adjusting, sinceStep: 0, found: isBack ? null : found } };
}

/** After a lesson. One bad patch costs one step, and each good one gives a step back. */
export function autoAdjust({ params, adjusting }: Tuning): Tuning {
  const tuning = { params, adjusting };
  if (!params.autoAdjust || adjusting.recentResults.length === 0) return tuning;
  const accuracy = recentAccuracy(adjusting);
  if (accuracy < LOWER_BELOW) return adjusting.sinceLowering >= WINDOW ? lowered(tuning) : tuning;
  const eased = givenBack(tuning);
  return accuracy > RAISE_ABOVE ? { ...eased, params: moved(eased.params, RAISE) } : eased;
}

export function adjustmentsBetween(before: CourseParams, after: CourseParams): Adjustment[] {
  return ADJUSTED.map((param) => ({ param, from: before[param], to: after[param] })).filter(
    ({ from, to }) => from !== to,
  );
}
