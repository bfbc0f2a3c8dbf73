import * as v from 'valibot';

import { COUNTRIES } from '@/countries/catalog';
import { CONTINENTS, type Country } from '@/countries/types';
import { clamp, sigmoid } from '@/lib/math';
import { between } from '@/lib/schemas';

const BeliefSchema = v.object({ mean: between(-20, 20), variance: between(0, 20) });
type Belief = v.InferOutput<typeof BeliefSchema>;

export const KnowledgeSchema = v.object({
  skill: BeliefSchema,
  /** What each continent adds to the skill. */
  continents: v.object(v.entriesFromList(CONTINENTS, BeliefSchema)),
});
export type Knowledge = v.InferOutput<typeof KnowledgeSchema>;

// What the learner knew before the course: log-odds of knowing a flag are
// skill + the continent's share + the flag's fame. Each belief is a mean and a variance.

/** Log-odds between the best-known flag and the least-known. */
const FAME_SPAN = 5;
const MAX_RATING = 8;

/** A beginner, who may well turn out to be an expert. */
const FIRST_SKILL: Belief = { mean: -2.6, variance: 6 };
const FIRST_CONTINENT: Belief = { mean: 0, variance: 1.5 };

export function firstKnowledge(): Knowledge {
  const continents = Object.fromEntries(CONTINENTS.map((continent) => [continent, FIRST_CONTINENT]));
  return { skill: FIRST_SKILL, continents: continents as Knowledge['continents'] };
}

/** What is known of a flag before the learner has seen it. */
export type Fame = Pick<Country, 'continent' | 'familiarity'>;

export function logOddsKnown({ skill, continents }: Knowledge, { continent, familiarity }: Fame): number {
  return skill.mean + continents[continent].mean + FAME_SPAN * (0.5 - familiarity / COUNTRIES.length);
}

/** Bayes' rule for an answer on a flag that the course has not taught, summed over a grid of ratings. */
export function learnFromFirstSight(
  knowledge: Knowledge,
  country: Fame,
  likelihood: { ifKnown: number; ifUnknown: number },
): Knowledge {
  const continent = knowledge.continents[country.continent];
  const variance = knowledge.skill.variance + continent.variance;
  const centre = logOddsKnown(knowledge, country);
  let total = 0;
  let first = 0;
  let second = 0;
  for (let z = -4; z <= 4; z += 0.5) {
    const known = sigmoid(centre + z * Math.sqrt(variance));
    const weight = Math.exp((-z * z) / 2) * (known * likelihood.ifKnown + (1 - known) * likelihood.ifUnknown);
    total += weight;
    first += weight * z;
    second += weight * z * z;
  }
  if (total === 0 || variance === 0) return knowledge;
  const shift = (first / total) * Math.sqrt(variance);
  const narrowing = Math.max(0, 1 - (second / total - (first / total) ** 2));
  const revise = (belief: Belief): Belief => {
    const share = belief.variance / variance;
    return {
      mean: clamp(belief.mean + share * shift, -MAX_RATING, MAX_RATING),
      variance: belief.variance * (1 - share * narrowing),
    };
  };
  return {
    skill: revise(knowledge.skill),
    continents: { ...knowledge.continents, [country.continent]: revise(continent) },
  };
}

/** The standard deviation of `logOddsKnown`. */
export function doubtAbout({ skill, continents }: Knowledge, { continent }: Fame): number {
  return Math.sqrt(skill.variance + continents[continent].variance);
}
