import { COUNTRIES, countriesIn } from '@/countries/catalog';
import { STORY_COUNTRIES } from '@/countries/stories';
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

const FASTEST_MS = 1000;
const SLOWEST_MS = 8000;
/** The weight of each new time in the moving average. */
const SPEED_WEIGHT = 0.05;
/** A quick miss takes back what this many right answers as quick have earned, so guessing earns nothing. */
const MISS_COST = 2;
/** MindScan's one task is worth this share of the Geography and Story scores: little, as it may be luck. */
const SCAN_SHARE = 0.1;
/** What a Mind Card needs before it says anything true: this many answers, and one score this high. */
const CARD_NEEDS = { answers: 30, score: 40 };

export function tallyAnswer(
  tallies: Tallies,
  { shownAs, correct, ms }: { shownAs: string; correct: boolean; ms: number },
): Tallies {
  const isDetail = shownAs === 'choice6' || shownAs === 'pair';
  const spare = SLOWEST_MS - clamp(ms, FASTEST_MS, SLOWEST_MS);
  const time = SLOWEST_MS + (correct ? -spare : MISS_COST * spare);
  const average = tallies.rightMs ?? SLOWEST_MS;
  return {
    ...tallies,
    answers: tallies.answers + 1,
    detailAsked: tallies.detailAsked + Number(isDetail),
    detailRight: tallies.detailRight + Number(isDetail && correct),
    // Typing takes as long as the name is, so it says nothing of speed.
    rightMs: shownAs === 'typing' ? tallies.rightMs : average + SPEED_WEIGHT * (time - average),
  };
}

export interface CardNeed {
  name: keyof typeof CARD_NEEDS;
  have: number;
  needed: number;
}

/** What the Mind Card still lacks. It is offered when nothing is left. */
export function cardNeeds(profile: ProfileScores | null, answers: number): CardNeed[] {
  const best = Math.max(...SCORES.map((name) => profile?.[name] ?? 0));
  const needs: CardNeed[] = [
    { name: 'answers', have: answers, needed: CARD_NEEDS.answers },
    { name: 'score', have: best, needed: CARD_NEEDS.score },
  ];
  return needs.filter(({ have, needed }) => have < needed);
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
  const detailMissed = tallies.detailAsked - tallies.detailRight;
  const scores = {
    // A miss takes back a right answer, and two more questions in the divisor keep luck from scoring high.
    detail: percent((tallies.detailRight - detailMissed) / (tallies.detailAsked + 2)),
    geography: percent(withScanTask(known.continents, tallies.scanContinent)),
    story: percent(withScanTask(storiesRead.length / STORY_COUNTRIES.length, tallies.scanRecall)),
    speed: percent((SLOWEST_MS - (tallies.rightMs ?? SLOWEST_MS)) / (SLOWEST_MS - FASTEST_MS)),
    breadth: percent(known.world),
  };
  return { ...scores, type: profileType(scores) };
}
