import * as v from 'valibot';

import { isIso2 } from '@/countries/catalog';
import { CONTINENTS } from '@/countries/types';
import { DAY_MS } from '@/features/time/calendar';

/** The last instant that a `Date` can hold. */
const MAX_INSTANT = 8.64e15;
/** A century. The growth formula has no limit of its own, and a due date must stay a date. */
export const MAX_STABILITY = 36_500;
export const MAX_DIFFICULTY = 10;
/** Auto-adjust reads this many answers. */
export const RECENT_ANSWERS = 50;

const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
/** One check, not a pipe of four: a start reads some four thousand whole numbers. */
const whole = (min: number, max: number) =>
  v.custom<number>(
    (value) => Number.isInteger(value) && (value as number) >= min && (value as number) <= max,
    ({ received }) => `Expected a whole number from ${min} to ${max} but received ${received}`,
  );
const Count = whole(0, Number.MAX_SAFE_INTEGER);
const Instant = whole(-MAX_INSTANT, MAX_INSTANT);
const Day = whole(-MAX_INSTANT / DAY_MS, MAX_INSTANT / DAY_MS);
const Iso2 = v.pipe(
  v.string(),
  v.check((text) => isIso2(text), 'Unknown country'),
);
const Continent = v.picklist(CONTINENTS);

export const LEVELS = ['swipe', 'choice4', 'choice6', 'typing'] as const;
export type Level = (typeof LEVELS)[number];

export const CardSchema = v.object({
  iso2: Iso2,
  /** `new`: introduced, and not yet asked. */
  stage: v.picklist(['new', 'learning', 'review', 'mastered']),
  stability: v.pipe(between(0, MAX_STABILITY), v.gtValue(0)),
  difficulty: between(1, MAX_DIFFICULTY),
  dueAt: Instant,
  reps: Count,
  lapses: Count,
  lastCorrectStreak: Count,
  level: v.picklist(LEVELS),
  /** Right answers running, and misses, at the current level. */
  levelStreak: Count,
  levelMisses: Count,
  /** When `dueAt` was set. */
  scheduledAt: Instant,
  firstSeenDay: Day,
  lastLapseDay: v.nullable(Day),
  /** Answered right at least once. */
  learned: v.boolean(),
  /** Answered right before it was ever taught. */
  knownBefore: v.boolean(),
  /** Times of the wrong answers of the last 30 days, oldest first. */
  missedAt: v.array(Instant),
});
export type CardState = v.InferOutput<typeof CardSchema>;

export const AnswerSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  iso2: Iso2,
  shownAs: v.picklist([...LEVELS, 'pair']),
  chosenIso2: v.nullable(Iso2),
  correct: v.boolean(),
  ms: Count,
  at: Instant,
  mode: v.picklist(['lesson', 'fix']),
});
export type AnswerLog = v.InferOutput<typeof AnswerSchema>;

function isPairKey(key: string): boolean {
  const [first = '', second = '', ...more] = key.split('-');
  return isIso2(first) && isIso2(second) && first < second && more.length === 0;
}

export const ConfusionSchema = v.object({
  /** The two codes in alphabetical order: `HU-IT`. */
  pairKey: v.pipe(v.string(), v.check(isPairKey, 'Not a sorted pair of countries')),
  count: Count,
  /** The last day on which a right side-by-side answer lowered the count. */
  loweredDay: v.nullable(Day),
});
export type ConfusionCount = v.InferOutput<typeof ConfusionSchema>;

export const TIERS = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

export const AwardSchema = v.pipe(
  v.object({
    /** `stamp:FR`, `medal:EU:gold`, or one of `ACHIEVEMENTS`. */
    id: v.pipe(v.string(), v.nonEmpty(), v.maxLength(40)),
    kind: v.picklist(['medal', 'achievement', 'stamp']),
    continent: v.optional(Continent),
    tier: v.optional(v.picklist(TIERS)),
    iso2: v.optional(Iso2),
    earnedAt: Instant,
  }),
  v.check(({ kind, iso2 }) => kind !== 'stamp' || iso2 !== undefined, 'A stamp needs a country'),
  v.check(
    ({ kind, continent, tier }) => kind !== 'medal' || (continent !== undefined && tier !== undefined),
    'A medal needs a continent and a tier',
  ),
);
export type Award = v.InferOutput<typeof AwardSchema>;

export const PARAM_RANGES = {
  newPerDay: { min: 0, max: 20, step: 1 },
  lessonLength: { min: 5, max: 40, step: 1 },
  similarity: { min: 0, max: 1, step: 0.1 },
  targetRetention: { min: 0.75, max: 0.97, step: 0.01 },
  reviewCap: { min: 10, max: 300, step: 5 },
} as const;
export type ParamName = keyof typeof PARAM_RANGES;

function param(name: ParamName) {
  const { min, max, step } = PARAM_RANGES[name];
  return Number.isInteger(step) ? whole(min, max) : between(min, max);
}

export const ParamsSchema = v.object({
  newPerDay: param('newPerDay'),
  lessonLength: param('lessonLength'),
  similarity: param('similarity'),
  targetRetention: param('targetRetention'),
  reviewCap: param('reviewCap'),
  autoAdjust: v.boolean(),
});
export type CourseParams = v.InferOutput<typeof ParamsSchema>;

export const DEFAULT_PARAMS: CourseParams = {
  newPerDay: 5,
  lessonLength: 15,
  similarity: 0.5,
  targetRetention: 0.9,
  reviewCap: 60,
  autoAdjust: true,
};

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

const BeliefSchema = v.object({ mean: between(-20, 20), variance: between(0, 20) });
export type Belief = v.InferOutput<typeof BeliefSchema>;

const KnowledgeSchema = v.object({
  skill: BeliefSchema,
  /** What each continent adds to the skill. */
  continents: v.object(v.entriesFromList(CONTINENTS, BeliefSchema)),
});
export type Knowledge = v.InferOutput<typeof KnowledgeSchema>;

const MemorySchema = v.object({
  /** Above 0 the learner holds flags longer than the course first assumes, below 0 less long. */
  hold: between(-10, 10),
  reviews: Count,
});
export type Memory = v.InferOutput<typeof MemorySchema>;

const MomentSchema = v.object({ at: Instant, utcOffset: between(-24 * 60, 24 * 60) });
const RunSchema = v.object({ streak: Count, lastActiveDate: Day, lastActive: MomentSchema });
export type Run = v.InferOutput<typeof RunSchema>;

const TodaySchema = v.object({
  day: Day,
  /** `newPerDay` as the day began, since auto-adjust's change counts from tomorrow. */
  newPerDay: param('newPerDay'),
  taught: Count,
  /** What is left of "Learn five more". */
  extraNew: Count,
  reviews: Count,
});
export type Today = v.InferOutput<typeof TodaySchema>;

const TalliesSchema = v.object({
  answers: Count,
  /** Questions among six or side by side. */
  detailAsked: Count,
  detailRight: Count,
  /** A moving average of the time to a right answer. */
  rightMs: v.nullable(between(0, DAY_MS)),
  scanContinent: v.nullable(v.boolean()),
  scanRecall: v.nullable(v.boolean()),
});
export type Tallies = v.InferOutput<typeof TalliesSchema>;

export const ProgressSchema = v.object({
  onboarded: v.boolean(),
  mindScanDone: v.boolean(),
  typingEnabled: v.boolean(),
  startContinent: v.nullable(Continent),
  /** The day streak as of the last answer; `currentStreak` says whether it still stands. */
  run: v.nullable(RunSchema),
  /** The run before the last break, in case the break was a wrong clock. */
  runBefore: v.nullable(RunSchema),
  today: v.nullable(TodaySchema),
  knowledge: KnowledgeSchema,
  memory: MemorySchema,
  /** Flags that MindScan named to a learner who did not know them, so a right answer would prove nothing. */
  shownInScan: v.array(Iso2),
  /** The last lesson answers, oldest first. */
  recentResults: v.pipe(v.array(v.boolean()), v.maxLength(RECENT_ANSWERS)),
  /** The lesson length from before auto-adjust shortened it. */
  earlierLength: v.nullable(param('lessonLength')),
  storiesRead: v.array(Iso2),
  tallies: TalliesSchema,
});
export type Progress = v.InferOutput<typeof ProgressSchema>;
