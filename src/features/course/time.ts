import type { Day, Moment } from '@/lib/calendar';
import type { Random } from '@/lib/random';

/** An instant on the course's own clock, which never runs backwards, and the course's day. */
export interface CourseTime extends Moment {
  day: Day;
}

/** What the rules get from outside. */
export interface Context extends CourseTime {
  /** The device's clock, right or wrong. */
  device: Moment;
  random: Random;
}
