import * as v from 'valibot';

import { Iso2Schema } from '@/countries/schemas';
import { Count, Instant } from '@/lib/schemas';

import { LEVELS } from '../card/card';

export const AnswerSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  iso2: Iso2Schema,
  shownAs: v.picklist([...LEVELS, 'pair']),
  chosenIso2: v.nullable(Iso2Schema),
  correct: v.boolean(),
  ms: Count,
  at: Instant,
  mode: v.picklist(['lesson', 'fix']),
});
export type AnswerLog = v.InferOutput<typeof AnswerSchema>;
