import { COUNTRIES, countriesIn } from '@/countries/catalog';
import { CONTINENTS, type Country, type Iso2 } from '@/countries/types';
import { clamp, maxBy } from '@/lib/math';

import type { ProfileScores, ProfileType, Tallies } from './scores';

/** In the order that breaks ties. */
export const SCORES = ['detail', 'geography', 'story', 'speed', 'breadth'] as const;
export type ScoreName = (typeof SCORES)[number];

const TYPE_OF_SCORE: Record<ScoreName, ProfileType> = {
  detail: 'detailDetective',
  geography: 'cartographer',
  story: 'storyteller',
  speed: 'sprinter',
  breadth: 'collector',
};

const STORY_COUNT = 23;
const FASTEST_MS = 1000;
const SLOWEST_MS = 8000;
/** The weight of each new time in the moving average. */
const SPEED_WEIGHT = 0.1;
/** MindScan's one task is worth this share of the Geography and Story scores. */
const SCAN_SHARE = 0.3;

export function tallyAnswer(
  tallies: Tallies,
  { shownAs, correct, ms }: { shownAs: string; correct: boolean; ms: number },
): Tallies {
  const isDetail = shownAs === 'choice6' || shownAs === 'pair';
  const time = Math.min(ms, SLOWEST_MS);
  const average = tallies.rightMs ?? time;
  return {
    ...tallies,
    answers: tallies.answers + 1,
    detailAsked: tallies.detailAsked + Number(isDetail),
    detailRight: tallies.detailRight + Number(isDetail && correct),
    // Typing takes as long as the name is, so it says nothing of speed.
    rightMs: correct && shownAs !== 'typing' ? average + SPEED_WEIGHT * (time - average) : tallies.rightMs,
  };
}

export function profileType(scores: Record<ScoreName, number>): ProfileType {
  return TYPE_OF_SCORE[maxBy(SCORES, (name) => scores[name]) ?? SCORES[0]];
}

interface ProfileSource {
  tallies: Tallies;
  storiesRead: Iso2[];
  isKnown: (iso2: Iso2) => boolean;
  /** The chance that a flag which the course has yet to ask is known all the same. */
  presumed: (country: Country) => number;
}

function knownShares({ isKnown, presumed }: ProfileSource): { world: number; continents: number } {
  let known = 0;
  let spread = 0;
  for (const continent of CONTINENTS) {
    const flags = countriesIn(continent);
    let proven = 0;
    for (const country of flags) {
      proven += Number(isKnown(country.iso2));
      known += presumed(country);
    }
    known += proven;
    spread += Math.sqrt(proven / flags.length);
  }
  return { world: known / COUNTRIES.length, continents: spread / CONTINENTS.length };
}

function withScanTask(share: number, passed: boolean | null): number {
  return passed ? SCAN_SHARE + (1 - SCAN_SHARE) * share : share;
}

const percent = (share: number): number => Math.round(100 * clamp(share, 0, 1));

export function profileOf(source: ProfileSource): ProfileScores {
  const { tallies, storiesRead } = source;
  const known = knownShares(source);
  const scores = {
    // Two more questions in the divisor keep one lucky answer from scoring 100.
    detail: percent(tallies.detailRight / (tallies.detailAsked + 2)),
    geography: percent(withScanTask(known.continents, tallies.scanContinent)),
    story: percent(withScanTask(storiesRead.length / STORY_COUNT, tallies.scanRecall)),
    speed: percent((SLOWEST_MS - (tallies.rightMs ?? SLOWEST_MS)) / (SLOWEST_MS - FASTEST_MS)),
    breadth: percent(known.world),
  };
  return { ...scores, type: profileType(scores) };
}
