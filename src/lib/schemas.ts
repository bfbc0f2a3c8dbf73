import * as v from 'valibot';

import { DAY_MS } from './calendar';

/** The last instant that a `Date` can hold. */
const MAX_INSTANT = 8.64e15;

/** One check in place of a pipe of four, since a start reads some 5,000 numbers. */
const ranged = (kind: string, isKind: (value: unknown) => boolean) => (min: number, max: number) =>
  v.custom<number>(
    (value) => isKind(value) && (value as number) >= min && (value as number) <= max,
    ({ received }) => `Expected ${kind} from ${min} to ${max} but received ${received}`,
  );

export const between = ranged('a number', Number.isFinite);
export const whole = ranged('a whole number', Number.isInteger);
export const Count = whole(0, Number.MAX_SAFE_INTEGER);
export const Instant = whole(-MAX_INSTANT, MAX_INSTANT);
export const DaySchema = whole(-MAX_INSTANT / DAY_MS, MAX_INSTANT / DAY_MS);
export const UtcOffset = between(-24 * 60, 24 * 60);
export const MomentSchema = v.object({ at: Instant, utcOffset: UtcOffset });
