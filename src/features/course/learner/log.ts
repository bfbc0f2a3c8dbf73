import * as v from 'valibot';

import { Iso2Schema } from '@/countries/schemas';
import { Count, Instant, UtcOffset } from '@/lib/schemas';

import { LEVELS } from '../card/card';

/** One row for each time that a flag was shown. It holds all that the recall estimate reads. */
export const AnswerSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  iso2: Iso2Schema,
  shownAs: v.picklist([...LEVELS, 'pair', 'continent', 'introduction']),
  chosenIso2: v.nullable(Iso2Schema),
  /** Null for an introduction. */
  correct: v.nullable(v.boolean()),
  ms: Count,
  /** On the course's clock. */
  at: Instant,
  mode: v.picklist(['lesson', 'fix', 'scan', 'check']),
  // The next three are null in rows from format 1, which did not keep them.
  utcOffset: v.nullable(UtcOffset),
  /** The countries or continents offered, in order, as `FR IT IE`. */
  options: v.nullable(v.pipe(v.string(), v.regex(/^([A-Z]{2}( [A-Z]{2}){0,5})?$/))),
  /** What had to be picked or given. */
  direction: v.nullable(v.picklist(['name', 'flag'])),
  /** The answer was "I don't know". */
  gaveUp: v.boolean(),
});
export type AnswerLog = v.InferOutput<typeof AnswerSchema>;
