import * as v from 'valibot';

import { clamp } from '@/lib/math';
import { between, whole } from '@/lib/schemas';

export const PARAM_RANGES = {
  newPerDay: { min: 0, max: 20, step: 1 },
  lessonLength: { min: 5, max: 40, step: 1 },
  similarity: { min: 0, max: 1, step: 0.1 },
  targetRetention: { min: 0.75, max: 0.97, step: 0.01 },
  reviewCap: { min: 10, max: 300, step: 5 },
} as const;
export type ParamName = keyof typeof PARAM_RANGES;

function param(name: ParamName) {
  const { min, max, step } = PARAM_RANGES[name];
  return Number.isInteger(step) ? whole(min, max) : between(min, max);
}

export const ParamsSchema = v.object({
  newPerDay: param('newPerDay'),
  lessonLength: param('lessonLength'),
  similarity: param('similarity'),
  targetRetention: param('targetRetention'),
  reviewCap: param('reviewCap'),
  autoAdjust: v.boolean(),
});
export type CourseParams = v.InferOutput<typeof ParamsSchema>;

export const DEFAULT_PARAMS: CourseParams = {
  newPerDay: 5,
  lessonLength: 15,
  similarity: 0.5,
  targetRetention: 0.9,
  reviewCap: 60,
  autoAdjust: true,
};

export function fitParam(param: ParamName, value: number): number {
  const { min, max, step } = PARAM_RANGES[param];
  return clamp(Number(value.toFixed(Number.isInteger(step) ? 0 : 2)), min, max);
}
