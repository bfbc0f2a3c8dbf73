import { DAY_MS } from '@/lib/calendar';

import type { CourseTime } from '../time';
import { type CardState, MAX_DIFFICULTY, MAX_STABILITY } from './card';

/** A stability is the days after which this much is still recalled. */
export const STABLE_RECALL = 0.9;

export function grownStability({
  stability,
  difficulty,
}: Pick<CardState, 'stability' | 'difficulty'>): number {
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
  const days = (card.stability * Math.log(targetRetention)) / Math.log(STABLE_RECALL);
  return { ...card, dueAt: Math.round(at + days * DAY_MS) };
}
