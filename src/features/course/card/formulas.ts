import { DAY_MS, localDay } from '@/lib/calendar';

import type { CourseTime } from '../time';
import { type CardState, MAX_DIFFICULTY, MAX_STABILITY } from './card';

export function grownStability({ stability, difficulty }: CardState): number {
  return Math.min(MAX_STABILITY, stability * (1 + (1.8 * (11 - difficulty)) / 10));
}

export function lapsed(card: CardState, { day }: CourseTime): CardState {
  return {
    ...card,
    stability: Math.max(0.2, card.stability * 0.3),
    difficulty: Math.min(MAX_DIFFICULTY, card.difficulty + 1),
    lapses: card.lapses + 1,
    lastLapseDay: day,
  };
}

export function scheduled(card: CardState, at: number, targetRetention: number): CardState {
  const days = (card.stability * Math.log(targetRetention)) / Math.log(0.9);
  return { ...card, scheduledAt: at, dueAt: Math.round(at + days * DAY_MS) };
}

/** Due at any hour of its due date; but once answered today, only when its time has really come. */
export function isDue({ dueAt, scheduledAt }: CardState, { at, utcOffset, day }: CourseTime): boolean {
  if (dueAt <= at) return true;
  return localDay({ at: dueAt, utcOffset }) <= day && localDay({ at: scheduledAt, utcOffset }) < day;
}
