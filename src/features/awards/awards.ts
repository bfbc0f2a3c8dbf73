import { COUNTRIES, countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import type { Award, CardState } from '@/features/course/records';
import { withSummary, type InSession } from '@/features/course/state';

import type { Achievement } from './achievements';
import { medalId, medalProgress } from './medals';

const PERFECT_LESSON_LENGTH = 10;
const NEMESIS_LAPSES = 3;

type Prize = Omit<Award, 'earnedAt'>;

function achievements(reached: Partial<Record<Achievement, boolean>>): Prize[] {
  return Object.entries(reached).flatMap(([id, isReached]) =>
    isReached ? [{ id, kind: 'achievement' as const }] : [],
  );
}

/** An award is earned once, and kept. */
function grant(state: InSession, prizes: Prize[], earnedAt: number): InSession {
  const fresh = prizes.filter(({ id }) => !state.awards.some((award) => award.id === id));
  if (fresh.length === 0) return state;
  const awards = [...state.awards, ...fresh.map((prize) => ({ ...prize, earnedAt }))];
  return withSummary(
    { ...state, awards },
    { awardIds: [...state.session.summary.awardIds, ...fresh.map(({ id }) => id)] },
  );
}

function masteryPrizes({ cards }: InSession, { iso2, lapses }: CardState): Prize[] {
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

function learningPrizes({ cards }: InSession): Prize[] {
  const learned = Object.values(cards).filter((card) => card.learned).length;
  return achievements({
    learned25: learned >= 25,
    learned100: learned >= 100,
    learnedAll: learned === COUNTRIES.length,
  });
}

export function awardsForAnswer(before: InSession, after: InSession, iso2: Iso2, at: number): InSession {
  const was = before.cards[iso2];
  const card = after.cards[iso2];
  const streak = after.progress.run?.streak ?? 0;
  const pairMended =
    before.confusions !== after.confusions &&
    Object.values(after.confusions).some(({ count }) => count === 0);
  const prizes = [
    ...(card?.stage === 'mastered' && was?.stage !== 'mastered' ? masteryPrizes(after, card) : []),
    ...(card?.learned && !was?.learned ? learningPrizes(after) : []),
    ...achievements({ streak7: streak >= 7, streak30: streak >= 30, pairMended }),
  ];
  return grant(after, prizes, at);
}

export function awardsForLesson(state: InSession, at: number): InSession {
  const { answered, correct } = state.session.summary;
  const perfectLesson = answered >= PERFECT_LESSON_LENGTH && correct === answered;
  return grant(state, achievements({ firstLesson: true, perfectLesson }), at);
}
