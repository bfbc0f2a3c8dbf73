import * as v from 'valibot';

import { type CourseParams, fitParam, param } from './params';

/** Auto-adjust reads this many answers. */
export const RECENT_ANSWERS = 50;

export interface Adjustment {
  param: 'newPerDay' | 'lessonLength' | 'similarity';
  from: number;
  to: number;
}

const RAISE_ABOVE = 0.9;
const LOWER_BELOW = 0.7;
/** Far enough above the lowering line that a longer lesson is not taken away again at once. */
const RECOVERED_FROM = 0.8;

function changesFor(accuracy: number, answers: number): [Adjustment['param'], number][] {
  if (accuracy > RAISE_ABOVE)
    return [
      ['newPerDay', 1],
      ['similarity', 0.1],
    ];
  if (accuracy < LOWER_BELOW && answers >= RECENT_ANSWERS)
    return [
      ['newPerDay', -1],
      ['lessonLength', -5],
    ];
  return [];
}

export const AdjustingSchema = v.object({
  /** The last lesson answers, oldest first. */
  recentResults: v.pipe(v.array(v.boolean()), v.maxLength(RECENT_ANSWERS)),
  /** The lesson length from before auto-adjust shortened it. */
  earlierLength: v.nullable(param('lessonLength')),
});
export type Adjusting = v.InferOutput<typeof AdjustingSchema>;

export function autoAdjust(
  params: CourseParams,
  { recentResults, earlierLength }: Adjusting,
): { adjustments: Adjustment[]; offeredLength: number | null } {
  if (!params.autoAdjust || recentResults.length === 0) return { adjustments: [], offeredLength: null };
  const accuracy = recentResults.filter(Boolean).length / recentResults.length;
  const adjustments = changesFor(accuracy, recentResults.length)
    .map(([param, by]) => ({ param, from: params[param], to: fitParam(param, params[param] + by) }))
    .filter(({ from, to }) => from !== to);
  return { adjustments, offeredLength: accuracy >= RECOVERED_FROM ? earlierLength : null };
}
