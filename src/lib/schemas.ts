import * as v from 'valibot';

import { DAY_MS } from './calendar';

/** The last instant that a `Date` can hold. */
const MAX_INSTANT = 8.64e15;

export const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const whole = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
export const Count = whole(0, Number.MAX_SAFE_INTEGER);
export const Instant = whole(-MAX_INSTANT, MAX_INSTANT);
export const DaySchema = whole(-MAX_INSTANT / DAY_MS, MAX_INSTANT / DAY_MS);
export const UtcOffset = between(-24 * 60, 24 * 60);
export const MomentSchema = v.object({ at: Instant, utcOffset: UtcOffset });
