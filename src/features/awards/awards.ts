import { COUNTRIES, countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';

import type { Achievement } from './achievements';
import type { Award } from './award';
import { medalId, medalProgress } from './medals';

const PERFECT_LESSON_LENGTH = 10;
const NEMESIS_LAPSES = 3;

export type Prize = Omit<Award, 'earnedAt' | 'earnedDay'>;

interface Flag {
  iso2: Iso2;
  stage: string;
  learned: boolean;
  lapses: number;
}
type Flags = Record<Iso2, Flag>;

interface AnswerOutcome {
  cards: Flags;
  iso2: Iso2;
  /** The answered flag as it was before. */
  was: Flag | undefined;
  streak: number;
}

function achievements(reached: Partial<Record<Achievement, boolean>>): Prize[] {
  return Object.entries(reached).flatMap(([id, isReached]) =>
    isReached ? [{ id, kind: 'achievement' as const }] : [],
  );
}

function masteryPrizes(cards: Flags, { iso2, lapses }: Flag): Prize[] {
  const continents = medalProgress(cards);
  const mastered = continents.reduce((sum, continent) => sum + continent.mastered, 0);
  return [
    { id: `stamp:${iso2}`, kind: 'stamp', iso2, continent: countryOf(iso2).continent },
    ...continents.flatMap(({ continent, tiers }) =>
      tiers.map((tier): Prize => ({ id: medalId(continent, tier), kind: 'medal', continent, tier })),
    ),
    ...achievements({
      firstMastered: true,
      mastered50: mastered >= 50,
      masteredAll: mastered === COUNTRIES.length,
      everyContinent: continents.every((continent) => continent.mastered > 0),
      nemesisBeaten: lapses >= NEMESIS_LAPSES,
    }),
  ];
}

function learningPrizes(cards: Flags): Prize[] {
  const learned = Object.values(cards).filter((card) => card.learned).length;
  return achievements({
    learned25: learned >= 25,
    learned100: learned >= 100,
    learnedAll: learned === COUNTRIES.length,
  });
}

export function prizesForAnswer({ cards, iso2, was, streak }: AnswerOutcome): Prize[] {
  const card = cards[iso2];
  return [
    ...(card?.stage === 'mastered' && was?.stage !== 'mastered' ? masteryPrizes(cards, card) : []),
    ...(card?.learned && !was?.learned ? learningPrizes(cards) : []),
    ...achievements({ streak7: streak >= 7, streak30: streak >= 30 }),
  ];
}

export function prizesForLesson({ answered, correct }: { answered: number; correct: number }): Prize[] {
  const perfectLesson = answered >= PERFECT_LESSON_LENGTH && correct === answered;
  return achievements({ firstLesson: true, perfectLesson });
}

export const MENDED_PAIR_PRIZES = achievements({ pairMended: true });
