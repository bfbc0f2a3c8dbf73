import { NEAR_IDENTICAL_PAIRS, SHADE_ONLY_PAIRS } from '@/countries/twins';
import type { Iso2 } from '@/countries/types';
import { likeness, type Appearance } from './likeness';
import { CONFUSED_PAIRS, FAMILIES, RECOLOURINGS } from './tables/confusions';

const LOOK_ALIKES_KEPT = 24;

/** Added to the pictures' score, for what people confuse beyond what pixels show. */
const BONUSES: [groups: Iso2[][], bonus: number][] = [
  [SHADE_ONLY_PAIRS, 0.3],
  [NEAR_IDENTICAL_PAIRS, 0.4],
  [CONFUSED_PAIRS, 0.25],
  [RECOLOURINGS, 0.2],
  [FAMILIES, 0.17],
];

function bonusFor(a: Iso2, b: Iso2): number {
  return BONUSES.reduce(
    (total, [groups, bonus]) =>
      groups.some((group) => group.includes(a) && group.includes(b)) ? total + bonus : total,
    0,
  );
}

/** The flags most like this one, nearest first. */
export function lookAlikesOf(iso2: Iso2, appearance: Appearance, all: Map<Iso2, Appearance>): Iso2[] {
  return [...all]
    .filter(([other]) => other !== iso2)
    .map(([other, theirs]) => ({ other, score: likeness(appearance, theirs) + bonusFor(iso2, other) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, LOOK_ALIKES_KEPT)
    .map(({ other }) => other);
}
