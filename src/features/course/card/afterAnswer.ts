import type { CourseTime } from '../time';
import type { CardState } from './card';
import { grownStability, isDue, lapsed, scheduled } from './formulas';
import { levelled } from './levels';
import { stageOf } from './mastery';
import { recentMisses } from './nemesis';

export interface CardRules {
  targetRetention: number;
  typingEnabled: boolean;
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
