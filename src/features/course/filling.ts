import type { Iso2 } from '@/countries/types';
import { pick } from '@/features/random/random';
import { DAY_MS } from '@/features/time/calendar';

import { isDue, isNearMastery, wasAlwaysKnown } from './card';
import { flagsOfPair, otherOfPair } from './confusion';
import { todayOf } from './day';
import { nextFlagToAsk, nextNewFlag } from './newFlags';
import { clamp, maxBy } from './numbers';
import { workload, type Workload } from './plan';
import { practiceCard, pressingPractice } from './practice';
import { choiceQuestion, introductionOf, questionAgainst, questionFor } from './questions';
import type { CardState } from './records';
import type { Introduction, Question } from './session';
import type { Context, InSession } from './state';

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

/** Where a lesson stands, between two screens. */
interface Standing {
  state: InSession;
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

type Screen = Question | Introduction;
type Filler = (standing: Standing) => Screen | undefined;

function cardsOf({ cards }: InSession, flags: Iso2[]): CardState[] {
  return flags.flatMap((iso2) => cards[iso2] ?? []);
}

/** No flag is asked twice running. */
function rested({ state }: Standing, cards: CardState[]): CardState[] {
  const last = state.session.shown.at(-1);
  return cards.filter(({ iso2 }) => iso2 !== last);
}

function ask({ state, context }: Standing, card: CardState | undefined): Question | undefined {
  return card && questionFor(state, card, context.random);
}

function isFullLesson({ session, params }: InSession): boolean {
  return session.length === params.lessonLength;
}

const confusedPair: Filler = (standing) => {
  const { state, context, untested } = standing;
  for (const pairKey of state.session.pairs) {
    const sides = rested(standing, cardsOf(state, flagsOfPair(pairKey))).filter(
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
const dueReview: Filler = (standing) => {
  const { context, free, load } = standing;
  if (load.due === 0) return undefined;
  const placed = rested(standing, standing.due)
    .sort((a, b) => urgency(b, context.at) - urgency(a, context.at))
    .slice(0, clamp(free, 1, load.due));
  return ask(standing, pick(placed, context.random));
};

const pressing: Filler = (standing) =>
  ask(standing, rested(standing, pressingPractice(standing.state, standing.cards, standing.context))[0]);

const newFlag: Filler = ({ state, context, left, untested, load }) => {
  const flag = load.newLeft > 0 ? nextNewFlag(state, context.day) : undefined;
  if (!flag) return undefined;
  if (flag.ask) return choiceQuestion(state, flag.iso2, 6, context.random);
  if (left <= CLOSING_PLACES && isFullLesson(state)) return undefined;
  const isLastChance = left <= CLOSING_PLACES + 1;
  return untested.length < HELD_IN_MIND || isLastChance ? introductionOf(state, flag.iso2) : undefined;
};

const firstQuestion: Filler = (standing) => {
  const { shown } = standing.state.session;
  return ask(
    standing,
    standing.untested.find(({ iso2 }) => shown.length - shown.indexOf(iso2) > SCREENS_BEFORE_QUESTION),
  );
};

/** A pass costs nothing of the day's new flags, so asking goes on until a miss goes over them. */
const probablyKnown: Filler = ({ state, context, load }) => {
  const { newPerDay, taught } = todayOf(state, context);
  if (load.newPaused || newPerDay === 0 || taught > newPerDay || !isFullLesson(state)) return undefined;
  const iso2 = nextFlagToAsk(state, context.day);
  return iso2 === undefined ? undefined : choiceQuestion(state, iso2, 6, context.random);
};

const retry: Filler = (standing) =>
  ask(standing, rested(standing, cardsOf(standing.state, standing.state.session.retries))[0]);

const practice: Filler = (standing) =>
  ask(
    standing,
    practiceCard(standing.cards, standing.state.session, standing.context) ?? standing.untested[0],
  );

/** What may take the next place, first choice first. */
function fillersFor(standing: Standing): Filler[] {
  const { state, left, free, untested, load } = standing;
  const { started, length } = state.session;
  if (left <= untested.length) return [() => ask(standing, untested[0])];
  if (free <= 0) return [confusedPair, firstQuestion, retry, dueReview, practice];
  const inOrder = [confusedPair, dueReview, pressing, newFlag, firstQuestion, probablyKnown, practice];
  // A new flag that is sure of its place comes early: the longer before its question, the more that teaches.
  const isOwed = started.length === 0 && (length ?? 0) >= ROOMY_LESSON;
  const hasRoom = free - load.due - pressingPractice(state, standing.cards, standing.context).length > 1;
  return isOwed || hasRoom ? [newFlag, ...inOrder] : inOrder;
}

/** Chooses one screen at a time, from the state as it now is, so that each answer shapes the rest of the lesson. */
export function nextLessonScreen(state: InSession, context: Context): Screen | undefined {
  const { length, summary, started, retries, pairs } = state.session;
  const left = (length ?? 0) - summary.answered;
  if (left <= 0) return undefined;
  const untested = cardsOf(state, started).filter(({ stage }) => stage === 'new');
  const cards = Object.values(state.cards).filter((card) => !untested.includes(card));
  const due = cards.filter((card) => isDue(card, context));
  const free = left - untested.length - retries.length - pairs.length;
  const load = workload(state, context, due.length);
  const standing = { state, context, left, free, untested, cards, due, load };
  for (const filler of fillersFor(standing)) {
    const screen = filler(standing);
    if (screen) return screen;
  }
  return undefined;
}

/** The confused pairs that still wait for their question once this screen is shown. */
export function pairsAfter({ session, cards }: InSession, screen: Screen): string[] {
  const card = cards[screen.iso2];
  if (!card || !(screen.kind === 'pair' || ('options' in screen && isNearMastery(card))))
    return session.pairs;
  const options: string[] = screen.options;
  const served = session.pairs.find(
    (key) => key.includes(card.iso2) && options.includes(otherOfPair(key, card.iso2)),
  );
  return session.pairs.filter((key) => key !== served);
}
