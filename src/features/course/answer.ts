import { v4 as uuid } from 'uuid';

import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { awardsForAnswer } from '@/features/awards/awards';
import { tallyAnswer, withProfile } from '@/features/profile/profile';

import { afterAnswer, afterFirstSight, isDue, newCard, type CardRules } from './card';
import { lowerConfusion, pairKeyOf, raiseConfusion } from './confusion';
import { todayOf, withToday } from './day';
import { shownAs, type Grade } from './grade';
import { learnFromFirstSight } from './knowledge';
import { learnFromRecall, valuesForKnown, valuesForTaught } from './memory';
import { flagsPassed } from './newFlags';
import { RECENT_ANSWERS, type AnswerLog, type CardState } from './records';
import type { Question } from './session';
import { withCard, withProgress, withSession, withSummary, type Context, type InSession } from './state';
import { runsAfterAnswer } from './streak';

function rulesOf({ params, progress }: InSession): CardRules {
  return { targetRetention: params.targetRetention, typingEnabled: progress.typingEnabled };
}

function withStarted(state: InSession, card: CardState, context: Context): InSession {
  const started = withSession(withCard(state, card), { started: [...state.session.started, card.iso2] });
  if (card.knownBefore) return started;
  const { extraNew, taught } = todayOf(state, context);
  return withToday(started, context, extraNew > 0 ? { extraNew: extraNew - 1 } : { taught: taught + 1 });
}

export function teach(state: InSession, iso2: Iso2, context: Context): InSession {
  return withStarted(state, newCard(iso2, valuesForTaught(state.progress), context), context);
}

function answerFirstSight(
  state: InSession,
  iso2: Iso2,
  { correct, guess }: Grade,
  context: Context,
): InSession {
  const { progress } = state;
  const values = correct ? valuesForKnown(flagsPassed(state)) : valuesForTaught(progress);
  const started = newCard(iso2, values, context);
  const knowledge = learnFromFirstSight(progress.knowledge, countryOf(iso2), correct, guess);
  const card = afterFirstSight(started, correct, context, rulesOf(state));
  return withStarted(withProgress(state, { knowledge }), card, context);
}

function answerCard(state: InSession, card: CardState, result: Grade, context: Context): InSession {
  const answered = withProgress(withCard(state, afterAnswer(card, result.correct, context, rulesOf(state))), {
    memory: learnFromRecall(state.progress.memory, card, result, context, state.params.targetRetention),
  });
  if (card.stage === 'new' || !isDue(card, context)) return answered;
  return withToday(answered, context, { reviews: todayOf(state, context).reviews + 1 });
}

function noteConfusion(
  state: InSession,
  question: Question,
  { correct, chosen }: Grade,
  { day }: Context,
): InSession {
  if (!correct && chosen !== null) {
    return { ...state, confusions: raiseConfusion(state.confusions, pairKeyOf(question.iso2, chosen)) };
  }
  const twin = question.kind === 'pair' ? question.options.find((iso2) => iso2 !== question.iso2) : undefined;
  if (!correct || twin === undefined) return state;
  return { ...state, confusions: lowerConfusion(state.confusions, pairKeyOf(question.iso2, twin), day) };
}

const including = (flags: Iso2[], iso2: Iso2): Iso2[] => (flags.includes(iso2) ? flags : [...flags, iso2]);
const excluding = (flags: Iso2[], iso2: Iso2): Iso2[] => flags.filter((other) => other !== iso2);

function noteInSession(
  state: InSession,
  before: CardState | undefined,
  { iso2, correct }: AnswerLog,
): InSession {
  const { summary, retries } = state.session;
  const isMastered = state.cards[iso2]?.stage === 'mastered';
  const mastered = before?.stage === 'mastered' ? summary.mastered : including(summary.mastered, iso2);
  const noted = withSummary(state, {
    asked: including(summary.asked, iso2),
    learned: correct && !before?.learned ? including(summary.learned, iso2) : summary.learned,
    mastered: isMastered ? mastered : excluding(mastered, iso2),
  });
  return withSession(noted, { retries: correct ? excluding(retries, iso2) : including(retries, iso2) });
}

/** Everything that an answer in a lesson or a Fix changes, and its row in the log. */
export function recordAnswer(
  state: InSession,
  question: Question,
  result: Grade,
  ms: number,
  context: Context,
): { state: InSession; log: AnswerLog } {
  const { iso2 } = question;
  const log: AnswerLog = {
    id: uuid({ random: Uint8Array.from({ length: 16 }, () => context.random() * 256) }),
    iso2,
    shownAs: shownAs(question),
    chosenIso2: result.chosen,
    correct: result.correct,
    ms,
    at: context.at,
    mode: state.session.mode === 'fix' ? 'fix' : 'lesson',
  };
  const before = state.cards[iso2];
  let next = before
    ? answerCard(state, before, result, context)
    : answerFirstSight(state, iso2, result, context);
  const { recentResults, tallies } = next.progress;
  next = withProgress(noteConfusion(next, question, result, context), {
    ...runsAfterAnswer(next.progress, context),
    tallies: tallyAnswer(tallies, log),
    recentResults:
      log.mode === 'lesson' ? [...recentResults, log.correct].slice(-RECENT_ANSWERS) : recentResults,
  });
  next = noteInSession(withProfile(next), before, log);
  return { state: awardsForAnswer(state, next, iso2, context.at), log };
}
