import type { CourseTime } from '../time';
import type { CardState } from './card';
import { grownStability } from './formulas';

export const MASTERY_STABILITY = 21;
export const MASTERY_STREAK = 3;

export const nextCompletesStreak = (card: CardState): boolean => card.lastCorrectStreak >= MASTERY_STREAK - 1;

/** Only a flag's first sight of a day can master it: any later answer was given away by that one. */
export function couldBeMastered(card: CardState, { day }: CourseTime): boolean {
  return (
    card.stage !== 'mastered' &&
    card.lastNamedDay < day &&
    nextCompletesStreak(card) &&
    grownStability(card) >= MASTERY_STABILITY
  );
}

export function lacksOnlyStreak(card: CardState): boolean {
  return card.stage !== 'mastered' && card.stability >= MASTERY_STABILITY;
}

export function stageOf(card: CardState, mayRise: boolean): CardState['stage'] {
  const holds = card.stability >= MASTERY_STABILITY && card.lastCorrectStreak >= MASTERY_STREAK;
  if (holds && (card.stage === 'mastered' || mayRise)) return 'mastered';
  return card.stability >= 1 || card.stage === 'review' || card.stage === 'mastered' ? 'review' : 'learning';
}
