import type { CourseTime } from '../time';
import type { CardState } from './card';
import { grownStability } from './formulas';

const MASTERY_STABILITY = 21;
const MASTERY_STREAK = 3;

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

export function stageOf(card: CardState, { day }: CourseTime): CardState['stage'] {
  const holds = card.stability >= MASTERY_STABILITY && card.lastCorrectStreak >= MASTERY_STREAK;
  if (holds && (card.stage === 'mastered' || day > card.firstSeenDay)) return 'mastered';
  return card.stability >= 1 || card.stage === 'review' || card.stage === 'mastered' ? 'review' : 'learning';
}
