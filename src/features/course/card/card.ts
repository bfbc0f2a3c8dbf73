import * as v from 'valibot';

import { Iso2Schema } from '@/countries/schemas';
import type { Iso2 } from '@/countries/types';
import { DAY_MS } from '@/lib/calendar';
import { between, Count, DaySchema, Instant } from '@/lib/schemas';

import type { CourseTime } from '../time';

/** A century. The growth formula has no limit of its own, and a due date must stay a date. */
export const MAX_STABILITY = 36_500;
export const MAX_DIFFICULTY = 10;

export const LEVELS = ['swipe', 'choice4', 'choice6', 'typing'] as const;
export type Level = (typeof LEVELS)[number];

export const CardSchema = v.object({
  iso2: Iso2Schema,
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
  firstSeenDay: DaySchema,
  /** The last day on which it was shown with its name, as the answer or beside one. */
  lastNamedDay: DaySchema,
  lastAnswerDay: v.nullable(DaySchema),
  lastGrowthDay: v.nullable(DaySchema),
  lastLapseDay: v.nullable(DaySchema),
  /** Answered right at least once. */
  learned: v.boolean(),
  /** Times of the wrong answers of the last 30 days, oldest first. */
  missedAt: v.array(Instant),
});
export type CardState = v.InferOutput<typeof CardSchema>;

export type StartingValues = Pick<CardState, 'stability' | 'difficulty' | 'level'>;

/** Only the flags that the learner has met. */
export type Cards = Record<Iso2, CardState>;

export function newCard(iso2: Iso2, values: StartingValues, { at, day }: CourseTime): CardState {
  return {
    iso2,
    stage: 'new',
    ...values,
    dueAt: at,
    reps: 0,
    lapses: 0,
    lastCorrectStreak: 0,
    levelStreak: 0,
    levelMisses: 0,
    firstSeenDay: day,
    lastNamedDay: day,
    lastAnswerDay: null,
    lastGrowthDay: null,
    lastLapseDay: null,
    learned: false,
    missedAt: [],
  };
}

const NEMESIS_WINDOW_MS = 30 * DAY_MS;

export function recentMisses({ missedAt }: CardState, at: number): number[] {
  return missedAt.filter((missed) => at - missed < NEMESIS_WINDOW_MS);
}
