import type { Moment } from '@/features/time/calendar';

import { withToday } from './day';
import { clamp } from './numbers';
import { PARAM_RANGES, RECENT_ANSWERS, type CourseParams, type ParamName } from './records';
import type { Adjustment } from './session';
import { withProgress, withSummary, type CourseState, type InSession } from './state';

const RAISE_ABOVE = 0.9;
const LOWER_BELOW = 0.7;
/** Far enough above the lowering line that a longer lesson is not taken away again at once. */
const RECOVERED_FROM = 0.8;

export function fitParam(param: ParamName, value: number): number {
  const { min, max, step } = PARAM_RANGES[param];
  return clamp(Number(value.toFixed(Number.isInteger(step) ? 0 : 2)), min, max);
}

/** Numbers chosen by the learner or by MindScan count from now. */
export function withParams<S extends CourseState>(state: S, params: CourseParams, now: Moment): S {
  return withToday({ ...state, params }, now, { newPerDay: params.newPerDay });
}

export function setParam(state: CourseState, param: ParamName, value: number, now: Moment): CourseState {
  if (!Number.isFinite(value) || fitParam(param, value) === state.params[param]) return state;
  const params = { ...state.params, [param]: fitParam(param, value), autoAdjust: false };
  if (param === 'newPerDay') return withParams(state, params, now);
  if (param === 'lessonLength') return withProgress({ ...state, params }, { earlierLength: null });
  return { ...state, params };
}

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

export function autoAdjust(state: InSession): InSession {
  const { params, progress } = state;
  const results = progress.recentResults;
  if (!params.autoAdjust || results.length === 0) return state;
  const accuracy = results.filter(Boolean).length / results.length;
  const adjustments = changesFor(accuracy, results.length)
    .map(([param, by]) => ({ param, from: params[param], to: fitParam(param, params[param] + by) }))
    .filter(({ from, to }) => from !== to);
  const offeredLength = accuracy >= RECOVERED_FROM ? progress.earlierLength : null;
  let next = withSummary(state, { adjustments, offeredLength });
  for (const { param, from, to } of adjustments) {
    next = { ...next, params: { ...next.params, [param]: to } };
    if (param === 'lessonLength')
      next = withProgress(next, { earlierLength: progress.earlierLength ?? from });
  }
  return next;
}

export function takeOfferedLength(state: InSession): InSession {
  const lessonLength = state.session.summary.offeredLength;
  if (lessonLength === null) return state;
  const restored = withProgress(
    { ...state, params: { ...state.params, lessonLength } },
    { earlierLength: null },
  );
  return withSummary(restored, { offeredLength: null });
}
