import * as v from 'valibot';

import { Iso2Schema } from '@/countries/schemas';
import type { Iso2 } from '@/countries/types';
import { Count, DaySchema } from '@/lib/schemas';

import type { Deck } from '../card/confusion';
import type { Estimate } from '../learner/estimate';
import type { Tuning } from '../params/autoAdjust';
import { ParamsSchema } from '../params/params';
import type { Preferences } from '../params/preferences';
import type { Clocked } from './clock';

/** The last day with a sight of a flag. */
export const TodaySchema = v.object({
  day: DaySchema,
  /** Lessons that the day asks for, and lessons finished. */
  goal: Count,
  lessons: Count,
  /** `newPerDay` as the day began, since auto-adjust's change counts from tomorrow. */
  newPerDay: ParamsSchema.entries.newPerDay,
  taught: Count,
  reviews: Count,
  /**
   * The flags whose recall falls to the goal by this day, as it began. The estimate moves with every answer,
   * but today's reviews must not multiply while they are done. Null when they have to be found again.
   */
  faded: v.nullable(v.array(Iso2Schema)),
  /** Flags known as each day of the last week began, oldest first. */
  week: v.array(v.object({ day: DaySchema, known: Count })),
});
export type Today = v.InferOutput<typeof TodaySchema>;

/** What planning a day reads of the course. */
export interface Schedule extends Deck, Estimate, Tuning, Clocked {
  preferences: Preferences;
  today: Today | null;
  /** Unmet flags that a check found missing. They go to the front of the new flags. */
  wanted: Iso2[];
}
