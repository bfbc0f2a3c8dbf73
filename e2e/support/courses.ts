import { emptyCourse } from '@/features/course';
import { DAY_MS, utcDay } from '@/lib/calendar';

import { START } from './App';

const NOW = START.getTime();

/** A flag met a while ago and due today. */
export function dueCard(iso2, change = {}) {
  return {
    iso2,
    stage: 'review',
    stability: 2,
    difficulty: 3,
    dueAt: NOW - 1000,
    reps: 3,
    lapses: 0,
    lastCorrectStreak: 1,
    level: 'choice4',
    levelStreak: 0,
    levelMisses: 0,
    scheduledAt: NOW - 2 * DAY_MS,
    firstSeenDay: utcDay(NOW) - 40,
    lastLapseDay: null,
    learned: true,
    knownBefore: false,
    missedAt: [],
    ...change,
  };
}

export function courseWith(cards, { params, progress, ...rest } = {}) {
  const empty = emptyCourse();
  return {
    ...empty,
    cards: Object.fromEntries(cards.map((card) => [card.iso2, card])),
    params: { ...empty.params, ...params },
    progress: { ...empty.progress, ...progress },
    ...rest,
  };
}
