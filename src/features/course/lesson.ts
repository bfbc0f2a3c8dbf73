import type { Iso2 } from '@/countries/types';

import { isDue, isNearMastery, lacksOnlyStreak } from './card';
import { confusedPairs, flagsOfPair, otherOfPair } from './confusion';
import { todayOf, withToday } from './day';
import { nextNewFlags } from './newFlags';
import { maxBy } from './numbers';
import { dayPlan, workload } from './plan';
import { practiceCard } from './practice';
import { choiceQuestion, introductionOf, questionAgainst, questionFor } from './questions';
import type { CardState } from './records';
import type { Introduction, Question } from './session';
import { emptySession, type Context, type CourseState, type InSession } from './state';

const PAIRS_PER_LESSON = 2;
const LEARN_MORE = 5;
/** With fewer flags in play, a lesson asks each once. */
const FLAGS_FOR_FULL_LESSON = 3;
/** No flag is introduced in these last places, so that its question can come later. */
const CLOSING_PLACES = 3;
const SCREENS_BEFORE_QUESTION = 2;
/** A lesson this long has room for one new flag, however much is due. */
const ROOMY_LESSON = 10;
/** Introduced flags that a child holds in mind before the first is asked. */
const HELD_IN_MIND = 3;

export function allowMoreFlags(state: CourseState, context: Context): CourseState {
  return withToday(state, context, { extraNew: Math.max(LEARN_MORE, todayOf(state, context).extraNew) });
}

export function openLesson(state: CourseState, context: Context): InSession {
  const inPlay = Object.keys(state.cards).length + dayPlan(state, context).newLeft;
  if (inPlay === 0) return openLesson(allowMoreFlags(state, context), context);
  const length = inPlay < FLAGS_FOR_FULL_LESSON ? inPlay : state.params.lessonLength;
  const pairs = confusedPairs(state).slice(0, PAIRS_PER_LESSON);
  return {
    ...state,
    session: { ...emptySession('lesson', length), pairs: pairs.map(({ pairKey }) => pairKey) },
  };
}

function urgency(card: CardState): number {
  return -card.stability;
}

/** Chooses the next screen from the state as it now is, so that each answer shapes the rest of the lesson. */
export function nextLessonScreen(state: InSession, context: Context): Question | Introduction | undefined {
  const { session } = state;
  const { random } = context;
  const { shown, started, retries, pairs } = session;
  const length = session.length ?? 0;
  const left = length - session.summary.answered;
  if (left <= 0) return undefined;

  const cards = Object.values(state.cards);
  const cardsOf = (flags: Iso2[]): CardState[] => flags.flatMap((iso2) => state.cards[iso2] ?? []);
  const isRested = ({ iso2 }: CardState): boolean => iso2 !== shown.at(-1);
  const ask = (card: CardState | undefined): Question | undefined => card && questionFor(state, card, random);
  const untested = cardsOf(started).filter(({ stage }) => stage === 'new');
  const others = cards.filter((card) => !untested.includes(card));
  const due = others.filter((card) => isDue(card, context));
  const load = workload(state, context, cards, due.length);
  const free = left - untested.length - retries.length - pairs.length;

  const pair = (): Question | undefined => {
    for (const pairKey of pairs) {
      const sides = cardsOf(flagsOfPair(pairKey)).filter(
        (card) => isRested(card) && !untested.includes(card),
      );
      const card = maxBy(sides, (side) => (isNearMastery(side) ? -1 : (side.missedAt.at(-1) ?? 0)));
      if (card) return questionAgainst(state, card, otherOfPair(pairKey, card.iso2), random);
    }
    return undefined;
  };
  const firstQuestion = (): Question | undefined =>
    ask(untested.find(({ iso2 }) => shown.length - shown.indexOf(iso2) > SCREENS_BEFORE_QUESTION));
  const retry = (): Question | undefined => ask(cardsOf(retries).find(isRested));
  const review = (): Question | undefined =>
    load.due > 0 ? ask(maxBy(due.filter(isRested), urgency)) : undefined;
  const firstSight = (iso2: Iso2 | undefined): Question | undefined =>
    iso2 === undefined ? undefined : choiceQuestion(state, iso2, 6, random);
  const newFlag = (): Question | Introduction | undefined => {
    if (load.newLeft === 0) return undefined;
    const { toTeach, toAsk } = nextNewFlags(state, context.day);
    if (toAsk) return firstSight(toAsk);
    const hasRoom = left > CLOSING_PLACES || length < state.params.lessonLength;
    if (!toTeach || !hasRoom) return undefined;
    const isHoldingEnough = untested.length >= HELD_IN_MIND && left > CLOSING_PLACES + 1;
    return isHoldingEnough ? firstQuestion() : introductionOf(state, toTeach);
  };
  const tryFlag = (): Question | undefined => {
    const { newPerDay, taught } = todayOf(state, context);
    const isOpen =
      !load.newPaused && newPerDay > 0 && taught <= newPerDay && length === state.params.lessonLength;
    return isOpen ? firstSight(nextNewFlags(state, context.day).toTry) : undefined;
  };
  const finishMastery = (): Question | undefined =>
    cards.some(({ stage }) => stage === 'mastered')
      ? undefined
      : ask(others.find((card) => lacksOnlyStreak(card) && isRested(card)));
  const practice = (): Question | undefined => ask(practiceCard(others, session, context));

  if (left <= untested.length) return firstQuestion() ?? ask(untested[0]);
  if (free <= 0) return pair() ?? firstQuestion() ?? retry() ?? review() ?? practice();
  const owesNewFlag =
    length >= ROOMY_LESSON && started.length === 0 && left - retries.length <= CLOSING_PLACES + 1;
  return (
    pair() ??
    (owesNewFlag ? newFlag() : undefined) ??
    review() ??
    finishMastery() ??
    newFlag() ??
    firstQuestion() ??
    tryFlag() ??
    practice() ??
    ask(untested[0])
  );
}
