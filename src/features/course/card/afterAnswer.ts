import { localDay } from '@/lib/calendar';

import type { CourseTime } from '../time';
import { type CardState, recentMisses } from './card';
import { grownStability, lapsed, scheduled } from './formulas';
import { atLevel, levelled } from './levels';
import { couldBeMastered, nextCompletesStreak, stageOf } from './mastery';

export interface AnswerTerms {
  time: CourseTime;
  targetRetention: number;
  typingEnabled: boolean;
  /** The flag was due. */
  isReview: boolean;
  /** The question was one that may master a flag. It was chosen earlier, perhaps on another day. */
  isHardest: boolean;
  /** The longest stability that the recall estimate supports, this answer included. */
  supported: number;
}

/** A third right answer running, on a later day: the lapse was probably a slip. One growth undoes most of it. */
function isBackFromSlip(card: CardState, { day }: CourseTime): boolean {
  const { lastLapseDay, lastGrowthDay, lastNamedDay } = card;
  return (
    (lastGrowthDay ?? -Infinity) < (lastLapseDay ?? -Infinity) &&
    nextCompletesStreak(card) &&
    lastNamedDay < day
  );
}

function grows(card: CardState, { time, supported }: AnswerTerms): boolean {
  if (localDay({ at: card.dueAt, utcOffset: time.utcOffset }) <= time.day) return true;
  if (card.lastGrowthDay === time.day) return false;
  return grownStability(card) <= supported || isBackFromSlip(card, time);
}

function withFormulas(card: CardState, correct: boolean, terms: AnswerTerms): CardState {
  const { time, targetRetention, isReview } = terms;
  let next = card;
  if (!correct && card.lastLapseDay !== time.day) next = lapsed(card, time);
  if (correct && grows(card, terms))
    next = { ...card, stability: grownStability(card), lastGrowthDay: time.day };
  return isReview || next !== card ? scheduled(next, time.at, targetRetention) : card;
}

function counted(card: CardState, correct: boolean, { day }: CourseTime, mayMaster: boolean): CardState {
  const next = {
    ...card,
    reps: card.reps + 1,
    lastCorrectStreak: correct ? card.lastCorrectStreak + 1 : 0,
    lastNamedDay: day,
    lastAnswerDay: day,
    learned: card.learned || correct,
  };
  return { ...next, stage: stageOf(next, mayMaster) };
}

/** A flag that was asked before it was taught. The answer chose its starting values, and a miss is held against nobody. */
export function afterFirstSight(card: CardState, correct: boolean, terms: AnswerTerms): CardState {
  const started = scheduled({ ...card, levelStreak: Number(correct) }, terms.time.at, terms.targetRetention);
  return counted(started, correct, terms.time, false);
}

export function afterAnswer(card: CardState, correct: boolean, terms: AnswerTerms): CardState {
  const { time, typingEnabled, isHardest } = terms;
  const next = withFormulas(card, correct, terms);
  const placed =
    card.stage === 'new' && correct ? atLevel(next, 'choice4') : levelled(next, correct, typingEnabled);
  const missedAt = [...recentMisses(card, time.at), ...(correct ? [] : [time.at])];
  return counted({ ...placed, missedAt }, correct, time, isHardest && couldBeMastered(card, time));
}
