import * as v from 'valibot';

import { DAY_MS, localDay, type Moment } from '@/lib/calendar';
import { Count, DaySchema, Instant, UtcOffset } from '@/lib/schemas';

import type { Context, CourseTime } from '../time';
import { isPastDaysAhead, type Runs } from './streak';

/** Time zones span 26 hours, so travel can turn the date back by two days. More than that is a changed clock. */
export const MAX_DAYS_WEST = 2;
/** On a clock that is known to be off, a longer leap is another change of the clock, and no absence. */
const MAX_SHIFTED_ABSENCE = 365;

/** The course's time at the last sight of a flag. Nothing else moves it, so opening the app changes nothing. */
export const ClockSchema = v.object({
  at: Instant,
  day: DaySchema,
  /** The time zone in which that day began. */
  utcOffset: UtcOffset,
  /** Whole days added to the device's clock, for as long as that is behind. */
  shift: Count,
});
export type Clock = v.InferOutput<typeof ClockSchema>;

export interface Clocked {
  clock: Clock | null;
  runs: Runs;
}

/** A new shift lands on the last sight's own day, unless the streak shows that another day has really begun. */
function shiftFor({ clock, runs }: Clocked, now: Moment): number {
  if (!clock) return 0;
  const behind = clock.day - localDay(now);
  if (behind <= MAX_DAYS_WEST) return 0;
  const elapsed = clock.shift - behind;
  if (elapsed >= -MAX_DAYS_WEST && elapsed <= MAX_SHIFTED_ABSENCE) return clock.shift;
  return behind + Number(isPastDaysAhead(runs, now));
}

/** A new day must have begun both here and where the last one began, so that no flight makes a day count twice. */
export function courseTime(state: Clocked, now: Moment): CourseTime {
  const { clock } = state;
  const { utcOffset } = now;
  if (!clock) return { at: Math.round(now.at), utcOffset, day: localDay(now) };
  const at = Math.round(now.at) + shiftFor(state, now) * DAY_MS;
  const day = localDay({ at, utcOffset });
  const isNewDay = day > clock.day && localDay({ at, utcOffset: clock.utcOffset }) > clock.day;
  return { at: Math.max(at, clock.at), utcOffset, day: isNewDay ? day : clock.day };
}

export function clockAfterSight(state: Clocked, { at, day, utcOffset, device }: Context): Clock {
  const { clock } = state;
  return {
    at,
    day,
    utcOffset: clock?.day === day ? clock.utcOffset : utcOffset,
    shift: shiftFor(state, device),
  };
}
