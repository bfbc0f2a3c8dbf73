import * as v from 'valibot';

import { DAY_MS } from '@/lib/calendar';
import { between, Count, whole } from '@/lib/schemas';

const PROFILE_TYPES = ['detailDetective', 'cartographer', 'storyteller', 'sprinter', 'collector'] as const;
export type ProfileType = (typeof PROFILE_TYPES)[number];

const Score = whole(0, 100);
export const ProfileSchema = v.object({
  detail: Score,
  geography: Score,
  story: Score,
  speed: Score,
  breadth: Score,
  type: v.picklist(PROFILE_TYPES),
});
export type ProfileScores = v.InferOutput<typeof ProfileSchema>;

export const TalliesSchema = v.object({
  answers: Count,
  /** Questions among six or side by side. */
  detailAsked: Count,
  detailRight: Count,
  /** A moving average of the time to answer, in which a quick miss counts as a very slow answer. */
  rightMs: v.nullable(between(0, DAY_MS)),
  scanContinent: v.nullable(v.boolean()),
  scanRecall: v.nullable(v.boolean()),
});
export type Tallies = v.InferOutput<typeof TalliesSchema>;
