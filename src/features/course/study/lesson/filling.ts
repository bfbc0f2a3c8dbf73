import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { clamp, maxBy } from '@/lib/math';
import { pick } from '@/lib/random';

import type { CardState } from '../../card/card';
import { flagsOfPair, otherOfPair } from '../../card/confusion';
import { couldBeMastered, lacksOnlyStreak } from '../../card/mastery';
import { isDue } from '../../day/due';
import { flagsToMeet, isProbablyKnown, withMostToTeach } from '../../day/newFlags';
import { countersOf, workload, type Workload } from '../../day/today';
import { recall } from '../../learner/estimate';
import { introductionOf, nameAmongSix, questionAgainst, questionFor } from '../../questions/questions';
import type { Question } from '../../questions/steps';
import type { Context } from '../../time';
import type { Screen } from '../study';
import { practiceCard } from './practice';
import { type InLesson, MAX_INTRODUCTIONS } from './state';

/** No flag is introduced in these last places, so that its question can come later. */
const CLOSING_PLACES = 3;
const SCREENS_BEFORE_QUESTION = 2;
/** A lesson this long has room for one new flag, however much is due. */
const ROOMY_LESSON = 10;
/** Introduced flags that a child holds in mind before the first is asked. */
const HELD_IN_MIND = 3;

/** The next place of a lesson, and what it may be filled from. */
interface Place {
  state: InLesson;
  context: Context;
  /** Questions still to come. */
  left: number;
  /** Those of them that no first question or pair is waiting for. */
  free: number;
  /** Introduced in this lesson, and not yet asked. */
  untested: CardState[];
  /** The other flags in play, but for the last one shown: no flag is asked twice running. */
  cards: CardState[];
  due: CardState[];
  load: Workload;
}

type Filler = (place: Place) => Screen | undefined;

function ask({ state, context }: Place, card: CardState | undefined): Question | undefined {
  return card && questionFor(state, card, context);
}

function askPair({ state, context }: Place, card: CardState, pairKey: string): Question {
  return questionAgainst(state, card, otherOfPair(pairKey, card.iso2), context);
}

function meet({ state, context }: Place, iso2: Iso2): Screen {
  const isAsked = state.session.asksUntaught && isProbablyKnown(state, countryOf(iso2));
  return isAsked
    ? { ...nameAmongSix(state, iso2, context.random), isNew: true }
    : introductionOf(state, iso2);
}

const demandedFlag: Filler = (place) => {
  const { demanded, shown } = place.state.session;
  const iso2 = demanded.find((flag) => !shown.includes(flag));
  if (iso2 === undefined) return undefined;
  return iso2 in place.state.cards ? ask(place, place.state.cards[iso2]) : meet(place, iso2);
};

const confusedPair: Filler = (place) => {
  const { state, context, cards, due } = place;
  const need = (card: CardState): number =>
    Number(due.includes(card)) -
    recall(state, countryOf(card.iso2), context.at) -
    2 * Number(couldBeMastered(card, context));
  for (const pairKey of state.session.pairs) {
    const card = maxBy(
      cards.filter(({ iso2 }) => flagsOfPair(pairKey).includes(iso2)),
      need,
    );
    if (card) return askPair(place, card, pairKey);
  }
  return undefined;
};

/** The weakest reviews get the lesson's places, in any order: a fixed one would be learned as a clue. A miss is followed by the surest. */
const dueReview: Filler = (place) => {
  const { state, context, free, load } = place;
  if (load.due === 0) return undefined;
  const weakestFirst = place.due
    .map((card) => ({ card, chance: recall(state, countryOf(card.iso2), context.at) }))
    .sort((a, b) => a.chance - b.chance);
  const isStruggling = state.adjusting.recentResults.at(-1) === false;
  const next = isStruggling
    ? weakestFirst.at(-1)
    : pick(weakestFirst.slice(0, clamp(free, 1, load.due)), context.random);
  if (!next) return undefined;
  // A pair's question counts as the review, so the flag is not asked a second time for it.
  const pairKey = state.session.pairs.find((key) => flagsOfPair(key).includes(next.card.iso2));
  return pairKey ? askPair(place, next.card, pairKey) : ask(place, next.card);
};

const newFlag: Filler = (place) => {
  const { state, context, left, untested, load } = place;
  const { introductions, length, started } = state.session;
  const flags = load.newLeft > 0 && introductions < MAX_INTRODUCTIONS ? flagsToMeet(state, context.day) : [];
  // By turns, so that someone who knows many flags both learns from the first day and gets credit for the rest.
  const flag = started.length % 2 === 0 ? withMostToTeach(state, flags) : flags[0];
  // In the last place, "I don't know" would be followed by the introduction and at once by its question.
  if (!flag || (left === 1 && length === state.params.lessonLength)) return undefined;
  const screen = meet(place, flag.iso2);
  if (left <= CLOSING_PLACES && length === state.params.lessonLength && screen.kind === 'introduction')
    return undefined;
  return untested.length < HELD_IN_MIND || left <= CLOSING_PLACES + 1 ? screen : undefined;
};

const firstQuestion: Filler = (place) => {
  const { shown } = place.state.session;
  return ask(
    place,
    place.untested.find(({ iso2 }) => shown.length - shown.indexOf(iso2) > SCREENS_BEFORE_QUESTION),
  );
};

/** One flag that lacks only its run of three is sure of a place, if that lights a first tile or a dimmed one. */
const tileToLight: Filler = (place) => {
  const { state, context, cards } = place;
  if (state.session.shown.length > 0) return undefined;
  const hasStamp = state.awards.some(({ kind }) => kind === 'stamp');
  const ready = cards.filter(
    (card) => lacksOnlyStreak(card) && card.lastNamedDay < context.day && (!hasStamp || card.lapses > 0),
  );
  return ask(
    place,
    maxBy(ready, ({ lastCorrectStreak }) => lastCorrectStreak),
  );
};

const practice: Filler = (place) => {
  const { state, context, cards, due, untested } = place;
  return ask(place, practiceCard(state, cards, due, context) ?? untested[0] ?? Object.values(state.cards)[0]);
};

/** What may take the next place, first choice first. */
function fillersFor(place: Place): Filler[] {
  const { state, context, left, free, untested, load } = place;
  const { started, length, pairs } = state.session;
  if (left <= untested.length) return [() => ask(place, untested[0])];
  if (free <= 0) return [demandedFlag, confusedPair, firstQuestion, dueReview, practice];
  // A new flag that is sure of its place comes early: the longer before its question, the more that teaches.
  const hasRoom = free > load.due || (started.length === 0 && (length ?? 0) >= ROOMY_LESSON);
  const isPairsTurn = context.random() * free < pairs.length;
  return [
    demandedFlag,
    tileToLight,
    ...(hasRoom ? [newFlag] : []),
    ...(isPairsTurn ? [confusedPair] : []),
    dueReview,
    firstQuestion,
    practice,
  ];
}

/** Chooses one screen at a time, from the state as it now is, so that each answer shapes the rest of the lesson. */
export function nextLessonScreen(state: InLesson, context: Context): Screen | undefined {
  const { length, summary, started, pairs, shown } = state.session;
  const left = (length ?? 0) - summary.answered;
  if (left <= 0) return undefined;
  const untested = started.flatMap((iso2) => state.cards[iso2] ?? []).filter(({ stage }) => stage === 'new');
  const last = shown.at(-1);
  const cards = Object.values(state.cards).filter((card) => card.iso2 !== last && !untested.includes(card));
  const due = cards.filter((card) => isDue(state, card, context));
  const free = left - untested.length - pairs.length;
  const load = workload(state, countersOf(state, context), due.length);
  const place = { state, context, left, free, untested, cards, due, load };
  for (const filler of fillersFor(place)) {
    const screen = filler(place);
    if (screen) return screen;
  }
  return undefined;
}
