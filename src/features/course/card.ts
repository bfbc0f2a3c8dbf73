import type { Iso2 } from '@/countries/types';
import { DAY_MS, localDay } from '@/features/time/calendar';

import { LEVELS, MAX_DIFFICULTY, MAX_STABILITY, type CardState, type Level } from './records';
import type { CourseTime } from './state';

const MASTERY_STABILITY = 21;
const MASTERY_STREAK = 3;
const RIGHT_TO_RISE = 3;
const MISSES_TO_FALL = 2;
const NEMESIS_WINDOW_MS = 30 * DAY_MS;

function grownStability({ stability, difficulty }: CardState): number {
  return Math.min(MAX_STABILITY, stability * (1 + (1.8 * (11 - difficulty)) / 10));
}

function lapsed(card: CardState, { day }: CourseTime): CardState {
  return {
    ...card,
    stability: Math.max(0.2, card.stability * 0.3),
    difficulty: Math.min(MAX_DIFFICULTY, card.difficulty + 1),
    lapses: card.lapses + 1,
    lastLapseDay: day,
  };
}

function scheduled(card: CardState, at: number, targetRetention: number): CardState {
  const days = (card.stability * Math.log(targetRetention)) / Math.log(0.9);
  return { ...card, scheduledAt: at, dueAt: Math.round(at + days * DAY_MS) };
}

/** Due at any hour of its due date; but once answered today, only when its time has really come. */
export function isDue({ dueAt, scheduledAt }: CardState, { at, utcOffset, day }: CourseTime): boolean {
  if (dueAt <= at) return true;
  return localDay({ at: dueAt, utcOffset }) <= day && localDay({ at: scheduledAt, utcOffset }) < day;
}

/** Whether one more right answer, at a review, would master the flag. */
export function isNearMastery(card: CardState): boolean {
  return (
    card.stage !== 'mastered' &&
    card.lastCorrectStreak >= MASTERY_STREAK - 1 &&
    grownStability(card) >= MASTERY_STABILITY
  );
}

export function lacksOnlyStreak(card: CardState): boolean {
  return card.stage !== 'mastered' && card.stability >= MASTERY_STABILITY;
}

/** 1 when mastered. Before that it grows with each review, by about equal steps. */
export function masteryProgress(card: CardState): number {
  if (card.stage === 'mastered') return 1;
  return 0.1 + 0.8 * Math.min(1, Math.log1p(card.stability) / Math.log1p(MASTERY_STABILITY));
}

export function recentMisses({ missedAt }: CardState, at: number): number[] {
  return missedAt.filter((missed) => at - missed < NEMESIS_WINDOW_MS);
}

/** Passed at first sight, and never missed since. */
export function wasAlwaysKnown({ knownBefore, lapses }: CardState): boolean {
  return knownBefore && lapses === 0;
}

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

export interface CardRules {
  targetRetention: number;
  typingEnabled: boolean;
}

/** The level that a flag is asked at: typing only while it is switched on. */
export function askedLevel(level: Level, typingEnabled: boolean): Level {
  return level === 'typing' && !typingEnabled ? 'choice6' : level;
}

function levelled(card: CardState, correct: boolean, typingEnabled: boolean): CardState {
  const levelStreak = correct ? card.levelStreak + 1 : 0;
  const levelMisses = card.levelMisses + (correct ? 0 : 1);
  if (levelStreak < RIGHT_TO_RISE && levelMisses < MISSES_TO_FALL)
    return { ...card, levelStreak, levelMisses };
  const current = askedLevel(card.level, typingEnabled);
  const level = LEVELS[LEVELS.indexOf(current) + (correct ? 1 : -1)] ?? current;
  return { ...card, level: askedLevel(level, typingEnabled), levelStreak: 0, levelMisses: 0 };
}

function stageOf(card: CardState, { day }: CourseTime): CardState['stage'] {
  const holds = card.stability >= MASTERY_STABILITY && card.lastCorrectStreak >= MASTERY_STREAK;
  if (holds && (card.stage === 'mastered' || day > card.firstSeenDay)) return 'mastered';
  return card.stability >= 1 || card.stage === 'review' || card.stage === 'mastered' ? 'review' : 'learning';
}

/** What every answer changes, whether it is a review or practice. */
function tallied(card: CardState, correct: boolean, time: CourseTime, rules: CardRules): CardState {
  const misses = recentMisses(card, time.at);
  const next = {
    ...levelled(card, correct, rules.typingEnabled),
    reps: card.reps + 1,
    lastCorrectStreak: correct ? card.lastCorrectStreak + 1 : 0,
    learned: card.learned || correct,
    missedAt: correct ? misses : [...misses, time.at],
  };
  return { ...next, stage: stageOf(next, time) };
}

/** A flag that was asked before it was taught: the answer chose its starting values, and they stand. */
export function afterFirstSight(
  card: CardState,
  correct: boolean,
  time: CourseTime,
  rules: CardRules,
): CardState {
  const started = scheduled({ ...card, knownBefore: correct }, time.at, rules.targetRetention);
  return tallied(started, correct, time, rules);
}

export function afterAnswer(
  card: CardState,
  correct: boolean,
  time: CourseTime,
  rules: CardRules,
): CardState {
  const isReview = card.stability < 1 || isDue(card, time);
  const isLapse = !correct && card.lastLapseDay !== time.day;
  let next = card;
  if (isLapse) next = lapsed(card, time);
  else if (correct && isReview) next = { ...card, stability: grownStability(card) };
  if (isLapse || isReview) next = scheduled(next, time.at, rules.targetRetention);
  return tallied(next, correct, time, rules);
}
