import { countriesIn } from '@/countries/catalog';
import { type Continent, CONTINENTS, type Iso2 } from '@/countries/types';

import { type Tier, TIERS } from './award';

export interface MedalProgress {
  continent: Continent;
  mastered: number;
  total: number;
  /** The tiers that `mastered` reaches now. A medal once earned stays in the awards after a lapse. */
  tiers: Tier[];
  /** The next tier, and how many mastered flags it takes in all. */
  next: { tier: Tier; needed: number } | null;
}

export function medalId(continent: Continent, tier: Tier): string {
  return `medal:${continent}:${tier}`;
}

/** Bronze, silver, gold and platinum take a quarter, a half, three quarters and all of a continent. */
export function flagsForMedal(tier: Tier, total: number): number {
  return Math.ceil((total * (TIERS.indexOf(tier) + 1)) / TIERS.length);
}

export function medalProgress(cards: Record<Iso2, { stage: string }>): MedalProgress[] {
  return CONTINENTS.map((continent) => {
    const flags = countriesIn(continent);
    const total = flags.length;
    const mastered = flags.filter(({ iso2 }) => cards[iso2]?.stage === 'mastered').length;
    const tiers = TIERS.filter((tier) => mastered >= flagsForMedal(tier, total));
    const tier = TIERS[tiers.length];
    return {
      continent,
      mastered,
      total,
      tiers,
      next: tier ? { tier, needed: flagsForMedal(tier, total) } : null,
    };
  });
}
