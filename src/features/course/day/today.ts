import * as v from 'valibot';

import { localDay, type Moment } from '@/lib/calendar';
import { Count, DaySchema } from '@/lib/schemas';

import type { Deck } from '../card/confusion';
import type { Learner } from '../learner/learner';
import type { Adjusting } from '../params/autoAdjust';
import { type CourseParams, param } from '../params/params';
import type { Preferences } from '../params/preferences';
import type { CourseTime } from '../time';

/** Time zones span 26 hours, so travel can turn the date back by two days. More than that is a changed clock. */
export const MAX_DAYS_WEST = 2;

export const TodaySchema = v.object({
  day: DaySchema,
  /** `newPerDay` as the day began, since auto-adjust's change counts from tomorrow. */
  newPerDay: param('newPerDay'),
  taught: Count,
  /** What is left of "Learn five more". */
  extraNew: Count,
  reviews: Count,
});
export type Today = v.InferOutput<typeof TodaySchema>;

/** What planning a day reads of the course. */
export interface Schedule extends Deck {
  params: CourseParams;
  progress: Preferences & Learner & Adjusting & { today: Today | null };
}

/** Today's counters. After a flight west the day waits for the calendar, so that none is counted twice. */
export function todayOf({ progress: { today }, params }: Schedule, now: Moment): Today {
  const day = localDay(now);
  if (today && day <= today.day && today.day - day <= MAX_DAYS_WEST) return today;
  return { day, newPerDay: params.newPerDay, taught: 0, extraNew: 0, reviews: 0 };
}

export function courseTime(state: Schedule, now: Moment): CourseTime {
  return { at: now.at, utcOffset: now.utcOffset, day: todayOf(state, now).day };
}

export function withToday<S extends Schedule>(state: S, now: Moment, change: Partial<Today>): S {
  return { ...state, progress: { ...state.progress, today: { ...todayOf(state, now), ...change } } };
}

/** Numbers chosen by the learner or by MindScan count from now. */
export function withParams<S extends Schedule>(state: S, params: CourseParams, now: Moment): S {
  return withToday({ ...state, params }, now, { newPerDay: params.newPerDay });
}
