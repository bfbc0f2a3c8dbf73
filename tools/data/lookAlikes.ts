import { NEAR_IDENTICAL_PAIRS, SHADE_ONLY_PAIRS } from '@/countries/twins';
import type { Country, Iso2 } from '@/countries/types';
import { likeness, type Appearance } from './likeness';
import { CONFUSED_PAIRS, FAMILIES, RECOLOURINGS } from './tables/confusions';

const LOOK_ALIKES_KEPT = 24;

/** The score from which two flags really look alike. Less will do for those known to be mixed up. */
const CLOSE = { any: 0.85, confused: 0.7 };

/** Added to the pictures' score, for what people confuse beyond what pixels show. */
const BONUSES: [groups: Iso2[][], bonus: number][] = [
  [SHADE_ONLY_PAIRS, 0.3],
  [NEAR_IDENTICAL_PAIRS, 0.4],
  [CONFUSED_PAIRS, 0.25],
  [RECOLOURINGS, 0.2],
  [FAMILIES, 0.17],
];

function together(groups: Iso2[][], a: Iso2, b: Iso2): boolean {
  return groups.some((group) => group.includes(a) && group.includes(b));
}

function bonusFor(a: Iso2, b: Iso2): number {
  return BONUSES.reduce((total, [groups, bonus]) => (together(groups, a, b) ? total + bonus : total), 0);
}

/** The flags most like this one, nearest first. */
export function lookAlikesOf(
  iso2: Iso2,
  appearance: Appearance,
  all: Map<Iso2, Appearance>,
): Pick<Country, 'lookAlikes' | 'closeLookAlikes'> {
  const nearest = [...all]
    .filter(([other]) => other !== iso2)
    .map(([other, theirs]) => ({ other, score: likeness(appearance, theirs) + bonusFor(iso2, other) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, LOOK_ALIKES_KEPT);
  const close = nearest.filter(
    ({ other, score }) =>
      score >= (together([...CONFUSED_PAIRS, ...RECOLOURINGS], iso2, other) ? CLOSE.confused : CLOSE.any),
  );
  return { lookAlikes: nearest.map(({ other }) => other), closeLookAlikes: close.map(({ other }) => other) };
}
