// What format 1 stored, less the fields that the upgrade has no use for. These schemas never change. Those that are
// imported are the same in both formats: whoever changes one leaves its old form here.
import * as v from 'valibot';

import { ContinentSchema, Iso2Schema } from '@/countries/schemas';
import { CONTINENTS } from '@/countries/types';
import { AwardSchema } from '@/features/awards/award';
import { ConfusionSchema, emptyCourse, ParamsSchema } from '@/features/course';
import { ProfileSchema, TalliesSchema } from '@/features/profile/scores';
import { between, Count, DaySchema, Instant, MomentSchema } from '@/lib/schemas';

const LEVELS = ['swipe', 'choice4', 'choice6', 'typing'] as const;

export const OldCardSchema = v.object({
  iso2: Iso2Schema,
  stage: v.picklist(['new', 'learning', 'review', 'mastered']),
  stability: v.pipe(between(0, 36_500), v.gtValue(0)),
  difficulty: between(1, 10),
  dueAt: Instant,
  reps: Count,
  lapses: Count,
  lastCorrectStreak: Count,
  level: v.picklist(LEVELS),
  levelStreak: Count,
  levelMisses: Count,
  /** When `dueAt` was set. */
  scheduledAt: Instant,
  firstSeenDay: DaySchema,
  lastLapseDay: v.nullable(DaySchema),
  learned: v.boolean(),
  missedAt: v.array(Instant),
});
export type OldCard = v.InferOutput<typeof OldCardSchema>;

export const OldAnswerSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  iso2: Iso2Schema,
  shownAs: v.picklist([...LEVELS, 'pair']),
  chosenIso2: v.nullable(Iso2Schema),
  correct: v.boolean(),
  ms: Count,
  /** By the device's clock, right or wrong. */
  at: Instant,
  mode: v.picklist(['lesson', 'fix']),
});
export type OldAnswer = v.InferOutput<typeof OldAnswerSchema>;

export const OldConfusionSchema = v.object({ pairKey: ConfusionSchema.entries.pairKey, count: Count });

export const OldAwardSchema = v.pipe(
  v.object({
    id: v.string(),
    kind: v.picklist(['medal', 'achievement', 'stamp']),
    continent: v.optional(ContinentSchema),
    tier: v.optional(v.picklist(['bronze', 'silver', 'gold', 'platinum'])),
    iso2: v.optional(Iso2Schema),
    earnedAt: Instant,
  }),
  v.check((award) => v.is(AwardSchema, { ...award, earnedDay: 0 }), 'Not a whole award'),
);

const BeliefSchema = v.object({ mean: between(-20, 20), variance: between(0, 20) });
const RunSchema = v.object({ streak: Count, lastActiveDate: DaySchema, lastActive: MomentSchema });

const ProgressSchema = v.object({
  onboarded: v.boolean(),
  mindScanDone: v.boolean(),
  typingEnabled: v.boolean(),
  startContinent: v.nullable(ContinentSchema),
  run: v.nullable(RunSchema),
  runBefore: v.nullable(RunSchema),
  /** Written whenever the app was opened, with or without an answer. */
  today: v.nullable(
    v.object({ day: DaySchema, newPerDay: ParamsSchema.entries.newPerDay, taught: Count, reviews: Count }),
  ),
  /** Null only where damage has cost it. */
  knowledge: v.nullable(
    v.object({ skill: BeliefSchema, continents: v.object(v.entriesFromList(CONTINENTS, BeliefSchema)) }),
  ),
  shownInScan: v.array(Iso2Schema),
  recentResults: v.pipe(v.array(v.boolean()), v.maxLength(50)),
  /** The lesson length from before auto-adjust shortened it. */
  earlierLength: v.nullable(ParamsSchema.entries.lessonLength),
  storiesRead: v.array(Iso2Schema),
  tallies: TalliesSchema,
});
export type OldProgress = v.InferOutput<typeof ProgressSchema>;

export const OldDocumentsSchema = v.object({
  params: ParamsSchema,
  profile: v.nullable(ProfileSchema),
  progress: ProgressSchema,
});
type OldDocuments = v.InferOutput<typeof OldDocumentsSchema>;

export interface OldCourse extends OldDocuments {
  cards: OldCard[];
  confusions: v.InferOutput<typeof OldConfusionSchema>[];
  awards: v.InferOutput<typeof OldAwardSchema>[];
  answers: OldAnswer[];
}

/** What stands in for a document, or a field of one, that is not there. */
export function emptyOldDocuments(): OldDocuments {
  const { params, tallies } = emptyCourse();
  const progress = {
    onboarded: false,
    mindScanDone: false,
    typingEnabled: false,
    startContinent: null,
    run: null,
    runBefore: null,
    today: null,
    knowledge: null,
    shownInScan: [],
    recentResults: [],
    earlierLength: null,
    storiesRead: [],
    tallies,
  };
  return { params, profile: null, progress };
}
