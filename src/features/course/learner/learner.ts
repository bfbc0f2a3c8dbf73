import * as v from 'valibot';

import { Iso2Schema } from '@/countries/schemas';

import { KnowledgeSchema } from './knowledge';
import { MemorySchema } from './memory';

export const LearnerSchema = v.object({
  knowledge: KnowledgeSchema,
  memory: MemorySchema,
  /** Flags that MindScan named to a learner who did not know them, so a right answer would prove nothing. */
  shownInScan: v.array(Iso2Schema),
});
export type Learner = v.InferOutput<typeof LearnerSchema>;
