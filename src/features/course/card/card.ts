import * as v from 'valibot';

import { Iso2Schema } from '@/countries/schemas';
import type { Iso2 } from '@/countries/types';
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
  /** When `dueAt` was set. */
  scheduledAt: Instant,
  firstSeenDay: DaySchema,
  lastLapseDay: v.nullable(DaySchema),
  /** Answered right at least once. */
  learned: v.boolean(),
  /** Answered right before it was ever taught. */
  knownBefore: v.boolean(),
  /** Times of the wrong answers of the last 30 days, oldest first. */
  missedAt: v.array(Instant),
});
export type CardState = v.InferOutput<typeof CardSchema>;

export type StartingValues = Pick<CardState, 'stability' | 'difficulty' | 'level'>;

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
    scheduledAt: at,
    firstSeenDay: day,
    lastLapseDay: null,
    learned: false,
    knownBefore: false,
    missedAt: [],
  };
}

/** Passed at first sight, and never missed since. */
export function wasAlwaysKnown({ knownBefore, lapses }: CardState): boolean {
  return knownBefore && lapses === 0;
}

/** Only the flags that the learner has met. */
export type Cards = Record<Iso2, CardState>;
