import { areNearIdentical, countryOf, differOnlyInShade } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { pick, type Random, sample, shuffle } from '@/lib/random';

import type { CardState } from '../card/card';
import { askedLevel } from '../card/levels';
import { couldBeMastered } from '../card/mastery';
import type { Schedule } from '../day/schedule';
import type { Context } from '../time';
import type { ChoiceQuestion, Introduction, Question, SwipeQuestion } from './steps';

/** How far down a flag's look-alikes an introduction searches for one that the learner has met. */
const CLOSE_LOOK_ALIKES = 5;
/** A flag meets its near-identical twin after this many answers, and from then on whenever they are mixed up. */
const TWIN_AFTER_ANSWERS = 3;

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
  const { cards, params } = state;
  const lookAlikes = countryOf(iso2).lookAlikes.filter(fair);
  const { similarity } = params;
  const alike = lookAlikes.filter((other) => other in cards);
  const unlike = Object.keys(cards).filter(
    (other) => other !== iso2 && !alike.includes(other) && fair(other),
  );
  // A few unlike flags, so that a flag with one met look-alike does not face it every time.
  const met = drawSimilar([...alike, ...sample(unlike, count + 3, random)], count, similarity, random);
  const unmet = lookAlikes.filter((other) => !(other in cards));
  return [...met, ...drawSimilar(unmet, count - met.length, similarity, random)];
}

export function swipeQuestion(state: Schedule, iso2: Iso2, random: Random): SwipeQuestion {
  if (random() < 0.5) return { kind: 'swipe', iso2, claimed: iso2 };
  const [claimed = iso2] = drawMet(state, iso2, 1, (other) => !differOnlyInShade(iso2, other), random);
  return { kind: 'swipe', iso2, claimed };
}

export function introductionOf({ cards }: Schedule, iso2: Iso2): Introduction {
  const close = countryOf(iso2).lookAlikes.slice(0, CLOSE_LOOK_ALIKES);
  return { kind: 'introduction', iso2, lookAlike: close.find((other) => other in cards) ?? null };
}

interface ChoiceTerms {
  size: 4 | 6;
  against?: Iso2;
  /** Show the flag and ask its name. Among look-alike flags, the one most like all the others is usually right. */
  byName?: boolean;
}

export function choiceQuestion(
  state: Schedule,
  iso2: Iso2,
  { size, against, byName }: ChoiceTerms,
  random: Random,
): ChoiceQuestion {
  const needsBothShown = against !== undefined && differOnlyInShade(iso2, against);
  const kind = needsBothShown || (!byName && random() < 0.5) ? 'pickFlag' : 'pickName';
  const fair = (other: Iso2): boolean =>
    other !== against && (kind === 'pickFlag' || !differOnlyInShade(iso2, other));
  const given = against === undefined ? [iso2] : [iso2, against];
  const count = size - given.length;
  const wrong =
    size === 4
      ? drawMet(state, iso2, count, fair, random)
      : drawSimilar(countryOf(iso2).lookAlikes.filter(fair), count, state.params.similarity, random);
  return { kind, iso2, options: shuffle([...given, ...wrong], random), against };
}

/** The hardest question that takes one tap: for whatever may pass or master a flag. */
export function nameAmongSix(state: Schedule, iso2: Iso2, random: Random, against?: Iso2): ChoiceQuestion {
  return choiceQuestion(state, iso2, { size: 6, against, byName: true }, random);
}

/** Typed, or as `nameAmongSix` asks. */
export function isHardest(question: Question): boolean {
  if (question.kind !== 'pickName' && question.kind !== 'pickFlag') return question.kind === 'typing';
  const { kind, iso2, options, against } = question;
  return options.length === 6 && (kind === 'pickName' || (!!against && differOnlyInShade(iso2, against)));
}

export function sideBySide(iso2: Iso2, against: Iso2, random: Random): ChoiceQuestion {
  return { kind: 'pair', iso2, options: shuffle([iso2, against], random), against };
}

/** Side by side, unless a lucky half chance could master the flag. */
export function questionAgainst(
  state: Schedule,
  card: CardState,
  twin: Iso2,
  context: Context,
): ChoiceQuestion {
  return couldBeMastered(card, context)
    ? nameAmongSix(state, card.iso2, context.random, twin)
    : sideBySide(card.iso2, twin, context.random);
}

export function questionFor(state: Schedule, card: CardState, context: Context): Question {
  const { iso2 } = card;
  const { random } = context;
  if (card.stage === 'new') return swipeQuestion(state, iso2, random);
  if (card.reps === TWIN_AFTER_ANSWERS) {
    const twins = countryOf(iso2).lookAlikes.filter(
      (other) => other in state.cards && areNearIdentical(iso2, other),
    );
    const twin = pick(twins, random);
    if (twin) return questionAgainst(state, card, twin, context);
  }
  const level = askedLevel(card.level, state.preferences.typingEnabled);
  if (level === 'typing') return { kind: 'typing', iso2 };
  if (couldBeMastered(card, context)) return nameAmongSix(state, iso2, random);
  if (level === 'swipe') return swipeQuestion(state, iso2, random);
  return choiceQuestion(state, iso2, { size: level === 'choice4' ? 4 : 6 }, random);
}
