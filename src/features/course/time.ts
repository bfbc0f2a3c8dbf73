import type { Day, Moment } from '@/lib/calendar';
import type { Random } from '@/lib/random';

/** An instant, with the course's day. */
export interface CourseTime extends Moment {
  day: Day;
}

/** What the rules get from outside. */
export interface Context extends CourseTime {
  random: Random;
}
