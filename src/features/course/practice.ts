import { DAY_MS } from '@/features/time/calendar';

import { isDue, isNearMastery, lacksOnlyStreak } from './card';
import { maxBy } from './numbers';
import type { CardState } from './records';
import type { CourseTime, Session } from './state';

const RECENT_MISS_MS = 3 * DAY_MS;

function need(card: CardState, at: number): number {
  if (lacksOnlyStreak(card)) return 4;
  if (card.stage === 'mastered') return 0;
  if (at - (card.missedAt.at(-1) ?? -Infinity) < RECENT_MISS_MS) return 3;
  return 1 + card.levelStreak / 2;
}

/** The flag for a place that nothing else needs. Flags take turns, and within a turn the neediest goes first. */
export function practiceCard(
  cards: CardState[],
  { shown }: Session,
  time: CourseTime,
): CardState | undefined {
  // A due flag that is still here is over the day's cap.
  const allowed = cards.filter(
    (card) => lacksOnlyStreak(card) || !(isNearMastery(card) || isDue(card, time)),
  );
  return maxBy(allowed.length > 0 ? allowed : cards, (card) => {
    const turn = shown.lastIndexOf(card.iso2) + 1;
    return need(card, time.at) + 1 / (2 + card.stability) - 10 * turn;
  });
}
