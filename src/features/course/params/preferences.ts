import * as v from 'valibot';

import { ContinentSchema } from '@/countries/schemas';

export const PreferencesSchema = v.object({
  onboarded: v.boolean(),
  mindScanDone: v.boolean(),
  typingEnabled: v.boolean(),
  /** Where new flags and practice come from. Null is the whole world. */
  focus: v.nullable(ContinentSchema),
});
export type Preferences = v.InferOutput<typeof PreferencesSchema>;
