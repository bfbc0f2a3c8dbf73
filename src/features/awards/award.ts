import * as v from 'valibot';

import { ContinentSchema, Iso2Schema } from '@/countries/schemas';
import { DaySchema, Instant } from '@/lib/schemas';

export const TIERS = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

export const AwardSchema = v.pipe(
  v.object({
    /** `stamp:FR`, `medal:EU:gold`, or one of `ACHIEVEMENTS`. */
    id: v.pipe(v.string(), v.nonEmpty(), v.maxLength(40)),
    kind: v.picklist(['medal', 'achievement', 'stamp']),
    continent: v.optional(ContinentSchema),
    tier: v.optional(v.picklist(TIERS)),
    iso2: v.optional(Iso2Schema),
    earnedAt: Instant,
    /** The date where and when it was earned. */
    earnedDay: DaySchema,
  }),
  v.check(({ kind, iso2 }) => kind !== 'stamp' || iso2 !== undefined, 'A stamp needs a country'),
  v.check(
    ({ kind, continent, tier }) => kind !== 'medal' || (continent !== undefined && tier !== undefined),
    'A medal needs a continent and a tier',
  ),
);
export type Award = v.InferOutput<typeof AwardSchema>;
