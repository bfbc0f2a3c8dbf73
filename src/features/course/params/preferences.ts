import * as v from 'valibot';

import { ContinentSchema } from '@/countries/schemas';

export const PreferencesSchema = v.object({
  onboarded: v.boolean(),
  mindScanDone: v.boolean(),
  typingEnabled: v.boolean(),
  startContinent: v.nullable(ContinentSchema),
});
export type Preferences = v.InferOutput<typeof PreferencesSchema>;
