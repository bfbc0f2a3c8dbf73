import type { Iso2 } from '@/countries/types';
import { DAY_MS } from '@/lib/calendar';
import { clamp, maxBy } from '@/lib/math';
import { pick } from '@/lib/random';

import { type CardState, wasAlwaysKnown } from '../../card/card';
import { flagsOfPair, otherOfPair } from '../../card/confusion';
import { isDue } from '../../card/formulas';
import { isNearMastery } from '../../card/mastery';
import { nextFlagToAsk, nextNewFlag } from '../../day/newFlags';
import { workload, type Workload } from '../../day/plan';
import { todayOf } from '../../day/today';
import { choiceQuestion, introductionOf, questionAgainst, questionFor } from '../../questions/questions';
import type { Question } from '../../questions/steps';
import type { Context } from '../../time';
import type { Screen } from '../study';
import { practiceCard, pressingPractice } from './practice';
import type { InLesson } from './state';

/** No flag is introduced in these last places, so that its question can come later. */
const CLOSING_PLACES = 3;
const SCREENS_BEFORE_QUESTION = 2;
/** A lesson this long has room for one new flag, however much is due. */
const ROOMY_LESSON = 10;
/** Introduced flags that a child holds in mind before the first is asked. */
const HELD_IN_MIND = 3;
/** In a backlog, a flag still being learned has little to lose: it waits like one with a gap of this many days. */
const LEARNING_PATIENCE = 3;
/** And a flag that the learner has always known waits this many times as long as another. */
const KNOWN_PATIENCE = 4;

/** The next place of a lesson, and what it may be filled from. */
interface Place {
  state: InLesson;
  context: Context;
  /** Questions still to come. */
  left: number;
  /** Those of them that no first question, retry or pair is waiting for. */
  free: number;
  /** Introduced in this lesson, and not yet asked. */
  untested: CardState[];
  /** The other flags in play. */
  cards: CardState[];
  due: CardState[];
  load: Workload;
}

type Filler = (place: Place) => Screen | undefined;

function cardsOf({ cards }: InLesson, flags: Iso2[]): CardState[] {
  return flags.flatMap((iso2) => cards[iso2] ?? []);
}

/** No flag is asked twice running. */
function rested({ state }: Place, cards: CardState[]): CardState[] {
  const last = state.session.shown.at(-1);
  return cards.filter(({ iso2 }) => iso2 !== last);
}

function ask({ state, context }: Place, card: CardState | undefined): Question | undefined {
  return card && questionFor(state, card, context.random);
}

function isFullLesson({ session, params }: InLesson): boolean {
  return session.length === params.lessonLength;
}

const confusedPair: Filler = (place) => {
  const { state, context, untested } = place;
  for (const pairKey of state.session.pairs) {
    const sides = rested(place, cardsOf(state, flagsOfPair(pairKey))).filter(
      (card) => !untested.includes(card),
    );
    const card = maxBy(sides, (side) => (isNearMastery(side) ? -1 : (side.missedAt.at(-1) ?? 0)));
    if (card) return questionAgainst(state, card, otherOfPair(pairKey, card.iso2), context.random);
  }
  return undefined;
};

/** The time waited, in gaps. */
function urgency(card: CardState, at: number): number {
  const waited = (at - card.scheduledAt) / DAY_MS / (card.stability < 1 ? LEARNING_PATIENCE : card.stability);
  return wasAlwaysKnown(card) ? waited / KNOWN_PATIENCE : waited;
}

/** The most urgent reviews get the lesson's places, in any order: a fixed one would be learned as a clue. */
const dueReview: Filler = (place) => {
  const { context, free, load } = place;
  if (load.due === 0) return undefined;
  const placed = rested(place, place.due)
    .sort((a, b) => urgency(b, context.at) - urgency(a, context.at))
    .slice(0, clamp(free, 1, load.due));
  return ask(place, pick(placed, context.random));
};

const pressing: Filler = (place) =>
  ask(place, rested(place, pressingPractice(place.state, place.cards, place.context))[0]);

const newFlag: Filler = ({ state, context, left, untested, load }) => {
  const flag = load.newLeft > 0 ? nextNewFlag(state, context.day) : undefined;
  if (!flag) return undefined;
  if (flag.ask) return choiceQuestion(state, flag.iso2, 6, context.random);
  if (left <= CLOSING_PLACES && isFullLesson(state)) return undefined;
  const isLastChance = left <= CLOSING_PLACES + 1;
  return untested.length < HELD_IN_MIND || isLastChance ? introductionOf(state, flag.iso2) : undefined;
};

const firstQuestion: Filler = (place) => {
  const { shown } = place.state.session;
  return ask(
    place,
    place.untested.find(({ iso2 }) => shown.length - shown.indexOf(iso2) > SCREENS_BEFORE_QUESTION),
  );
};

/** A pass costs nothing of the day's new flags, so asking goes on until a miss goes over them. */
const probablyKnown: Filler = ({ state, context, load }) => {
  const { newPerDay, taught } = todayOf(state, context);
  if (load.newPaused || newPerDay === 0 || taught > newPerDay || !isFullLesson(state)) return undefined;
  const iso2 = nextFlagToAsk(state, context.day);
  return iso2 === undefined ? undefined : choiceQuestion(state, iso2, 6, context.random);
};

const retry: Filler = (place) =>
  ask(place, rested(place, cardsOf(place.state, place.state.session.retries))[0]);

const practice: Filler = (place) =>
  ask(place, practiceCard(place.cards, place.state.session, place.context) ?? place.untested[0]);

/** What may take the next place, first choice first. */
function fillersFor(place: Place): Filler[] {
  const { state, left, free, untested, load } = place;
  const { started, length } = state.session;
  if (left <= untested.length) return [() => ask(place, untested[0])];
  if (free <= 0) return [confusedPair, firstQuestion, retry, dueReview, practice];
  const inOrder = [confusedPair, dueReview, pressing, newFlag, firstQuestion, probablyKnown, practice];
  // A new flag that is sure of its place comes early: the longer before its question, the more that teaches.
  const isOwed = started.length === 0 && (length ?? 0) >= ROOMY_LESSON;
  const hasRoom = free - load.due - pressingPractice(state, place.cards, place.context).length > 1;
  return isOwed || hasRoom ? [newFlag, ...inOrder] : inOrder;
}

/** Chooses one screen at a time, from the state as it now is, so that each answer shapes the rest of the lesson. */
export function nextLessonScreen(state: InLesson, context: Context): Screen | undefined {
  const { length, summary, started, retries, pairs } = state.session;
  const left = (length ?? 0) - summary.answered;
  if (left <= 0) return undefined;
  const untested = cardsOf(state, started).filter(({ stage }) => stage === 'new');
  const cards = Object.values(state.cards).filter((card) => !untested.includes(card));
  const due = cards.filter((card) => isDue(card, context));
  const free = left - untested.length - retries.length - pairs.length;
  const load = workload(state, context, due.length);
  const place = { state, context, left, free, untested, cards, due, load };
  for (const filler of fillersFor(place)) {
    const screen = filler(place);
    if (screen) return screen;
  }
  return undefined;
}

/** The confused pairs that still wait for their question once this screen is shown. */
export function pairsAfter({ session, cards }: InLesson, screen: Screen): string[] {
  const card = cards[screen.iso2];
  if (!card || !(screen.kind === 'pair' || ('options' in screen && isNearMastery(card))))
    return session.pairs;
  const options: string[] = screen.options;
  const served = session.pairs.find(
    (key) => key.includes(card.iso2) && options.includes(otherOfPair(key, card.iso2)),
  );
  return session.pairs.filter((key) => key !== served);
}
