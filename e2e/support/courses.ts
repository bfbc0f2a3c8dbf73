import { emptyCourse } from '@/features/course';
import { utcDay } from '@/lib/calendar';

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
    firstSeenDay: utcDay(NOW) - 40,
    lastNamedDay: utcDay(NOW) - 2,
    lastAnswerDay: utcDay(NOW) - 2,
    lastGrowthDay: utcDay(NOW) - 2,
    lastLapseDay: null,
    learned: true,
    missedAt: [],
    ...change,
  };
}

const isFilled = (part) => part !== null && !Array.isArray(part);

/** Each of `parts` that is an object, as `params` or `preferences`, may be partial. */
export function courseWith(cards, parts = {}) {
  const course = { ...emptyCourse(), cards: Object.fromEntries(cards.map((card) => [card.iso2, card])) };
  for (const [name, part] of Object.entries(parts)) {
    if (!(name in course)) throw new Error(`A course has no ${name}`);
    course[name] = isFilled(part) ? { ...course[name], ...part } : part;
  }
  return course;
}
