import { countriesIn } from '@/countries/catalog';
import { type Continent, CONTINENTS, type Iso2 } from '@/countries/types';
import { maxBy } from '@/lib/math';

import { type Tier, TIERS } from './award';

export interface MedalProgress {
  continent: Continent;
  mastered: number;
  total: number;
  /** The tiers that `mastered` reaches now, and those among the awards: a medal outlasts a lapse. */
  tiers: Tier[];
  /** The first tier not yet won, and how many mastered flags it takes in all. */
  next: { tier: Tier; needed: number } | null;
}

export function medalId(continent: Continent, tier: Tier): string {
  return `medal:${continent}:${tier}`;
}

/** Bronze, silver, gold and platinum take a quarter, a half, three quarters and all of a continent. */
function flagsForMedal(tier: Tier, total: number): number {
  return Math.ceil((total * (TIERS.indexOf(tier) + 1)) / TIERS.length);
}

export function medalProgress(
  cards: Record<Iso2, { stage: string }>,
  awards: { id: string }[] = [],
): MedalProgress[] {
  const won = new Set(awards.map(({ id }) => id));
  return CONTINENTS.map((continent) => {
    const flags = countriesIn(continent);
    const total = flags.length;
    const mastered = flags.filter(({ iso2 }) => cards[iso2]?.stage === 'mastered').length;
    const tiers = TIERS.filter(
      (tier) => mastered >= flagsForMedal(tier, total) || won.has(medalId(continent, tier)),
    );
    const tier = TIERS.find((each) => !tiers.includes(each));
    return {
      continent,
      mastered,
      total,
      tiers,
      next: tier ? { tier, needed: flagsForMedal(tier, total) } : null,
    };
  });
}

/** The continent whose next medal takes the fewest more flags. None once every medal is won. */
export function nearestMedal(continents: MedalProgress[]): MedalProgress | undefined {
  return maxBy(
    continents.filter(({ next }) => next),
    ({ mastered, next }) => mastered - next!.needed,
  );
}
