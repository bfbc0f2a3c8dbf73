import { areNearIdentical, countryOf, differOnlyInShade } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { type Random, sample, shuffle } from '@/lib/random';

import type { CardState } from '../card/card';
import { askedLevel } from '../card/levels';
import { isNearMastery } from '../card/mastery';
import type { Schedule } from '../day/today';
import { easedSimilarity } from '../learner/memory';
import type { ChoiceQuestion, Introduction, Question, SwipeQuestion } from './steps';

/** How far down a flag's look-alikes an introduction searches for one that the learner has met. */
const CLOSE_LOOK_ALIKES = 5;
/** A flag with a near-identical twin is asked beside it once in this many questions. */
const TWIN_EVERY = 3;

/** `count` of the candidates (nearest first): the very nearest at similarity 1, any of them at 0. */
function drawSimilar(candidates: Iso2[], count: number, similarity: number, random: Random): Iso2[] {
  const reach = count + Math.round((1 - similarity) * Math.max(0, candidates.length - count));
  return sample(candidates.slice(0, reach), count, random);
}

/** Wrong options that the learner has met, so that "the one I have seen" is no clue. */
function drawMet(
  state: Schedule,
  iso2: Iso2,
  count: number,
  fair: (other: Iso2) => boolean,
  random: Random,
): Iso2[] {
  const { cards, params, progress } = state;
  const lookAlikes = countryOf(iso2).lookAlikes.filter(fair);
  const similarity = easedSimilarity(params.similarity, progress.memory);
  const alike = lookAlikes.filter((other) => other in cards);
  const unlike = Object.keys(cards).filter(
    (other) => other !== iso2 && !alike.includes(other) && fair(other),
  );
  // A few unlike flags, so that a flag with one met look-alike does not face it every time.
  const met = drawSimilar([...alike, ...sample(unlike, count + 3, random)], count, similarity, random);
  const unmet = lookAlikes.filter((other) => !(other in cards));
  return [...met, ...drawSimilar(unmet, count - met.length, similarity, random)];
}

/** With `twin`, that flag is among the wrong options. */
export function choiceQuestion(
  state: Schedule,
  iso2: Iso2,
  size: 4 | 6,
  random: Random,
  twin?: Iso2,
): ChoiceQuestion {
  const needsBothShown = twin !== undefined && differOnlyInShade(iso2, twin);
  const kind = needsBothShown || random() < 0.5 ? 'pickFlag' : 'pickName';
  const fair = (other: Iso2): boolean =>
    other !== twin && (kind === 'pickFlag' || !differOnlyInShade(iso2, other));
  const given = twin === undefined ? [iso2] : [iso2, twin];
  const count = size - given.length;
  const wrong =
    size === 4
      ? drawMet(state, iso2, count, fair, random)
      : drawSimilar(countryOf(iso2).lookAlikes.filter(fair), count, state.params.similarity, random);
  return { kind, iso2, options: shuffle([...given, ...wrong], random) };
}

export function swipeQuestion(state: Schedule, iso2: Iso2, random: Random): SwipeQuestion {
  if (random() < 0.5) return { kind: 'swipe', iso2, claimed: iso2 };
  const [claimed = iso2] = drawMet(state, iso2, 1, (other) => !differOnlyInShade(iso2, other), random);
  return { kind: 'swipe', iso2, claimed };
}

export function sideBySide(iso2: Iso2, twin: Iso2, random: Random): ChoiceQuestion {
  return { kind: 'pair', iso2, options: shuffle([iso2, twin], random) };
}

/** Side by side, unless a lucky half chance could master the flag. */
export function questionAgainst(
  state: Schedule,
  card: CardState,
  twin: Iso2,
  random: Random,
): ChoiceQuestion {
  return isNearMastery(card)
    ? choiceQuestion(state, card.iso2, 6, random, twin)
    : sideBySide(card.iso2, twin, random);
}

export function questionFor(state: Schedule, card: CardState, random: Random): Question {
  const { iso2 } = card;
  if (card.stage === 'new') return swipeQuestion(state, iso2, random);
  if (card.reps % TWIN_EVERY === 1) {
    const twins = countryOf(iso2).lookAlikes.filter(
      (other) => other in state.cards && areNearIdentical(iso2, other),
    );
    const [twin] = sample(twins, 1, random);
    if (twin) return questionAgainst(state, card, twin, random);
  }
  const level = askedLevel(card.level, state.progress.typingEnabled);
  if (level === 'typing') return { kind: 'typing', iso2 };
  if (level === 'choice6' || isNearMastery(card)) return choiceQuestion(state, iso2, 6, random);
  return level === 'choice4' ? choiceQuestion(state, iso2, 4, random) : swipeQuestion(state, iso2, random);
}

export function introductionOf({ cards }: Schedule, iso2: Iso2): Introduction {
  const close = countryOf(iso2).lookAlikes.slice(0, CLOSE_LOOK_ALIKES);
  return { kind: 'introduction', iso2, lookAlike: close.find((other) => other in cards) ?? null };
}
