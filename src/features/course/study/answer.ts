import { v4 as uuid } from 'uuid';

import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { prizesForAnswer } from '@/features/awards/awards';
import { tallyAnswer } from '@/features/profile/profile';
import { excluding, including } from '@/lib/lists';

import { afterAnswer, afterFirstSight, type CardRules } from '../card/afterAnswer';
import { type CardState, newCard } from '../card/card';
import { lowerConfusion, pairKeyOf, raiseConfusion } from '../card/confusion';
import { isDue } from '../card/formulas';
import { type Course, withCard, withProfile, withProgress } from '../course';
import { flagsPassed } from '../day/newFlags';
import { runsAfterAnswer } from '../day/streak';
import { todayOf, withToday } from '../day/today';
import { learnFromFirstSight } from '../learner/knowledge';
import type { AnswerLog } from '../learner/log';
import { learnFromRecall, valuesForKnown, valuesForTaught } from '../learner/memory';
import { RECENT_ANSWERS } from '../params/autoAdjust';
import { type Grade, shownAs } from '../questions/grade';
import type { Question } from '../questions/steps';
import type { Context } from '../time';
import { type Answer, grant, type Studying, withSummary } from './study';

function rulesOf({ params, progress }: Course): CardRules {
  return { targetRetention: params.targetRetention, typingEnabled: progress.typingEnabled };
}

export function withStarted<T extends Course>(state: T, card: CardState, context: Context): T {
  const started = withCard(state, card);
  if (card.knownBefore) return started;
  const { extraNew, taught } = todayOf(state, context);
  return withToday(started, context, extraNew > 0 ? { extraNew: extraNew - 1 } : { taught: taught + 1 });
}

function answerFirstSight<T extends Studying>(
  state: T,
  iso2: Iso2,
  { correct, guess }: Grade,
  context: Context,
): T {
  const { progress } = state;
  const values = correct ? valuesForKnown(flagsPassed(state)) : valuesForTaught(progress);
  const started = newCard(iso2, values, context);
  const knowledge = learnFromFirstSight(progress.knowledge, countryOf(iso2), correct, guess);
  const card = afterFirstSight(started, correct, context, rulesOf(state));
  return withStarted(withProgress(state, { knowledge }), card, context);
}

function answerCard<T extends Studying>(state: T, card: CardState, result: Grade, context: Context): T {
  const answered = withProgress(withCard(state, afterAnswer(card, result.correct, context, rulesOf(state))), {
    memory: learnFromRecall(state.progress.memory, card, result, context, state.params.targetRetention),
  });
  if (card.stage === 'new' || !isDue(card, context)) return answered;
  return withToday(answered, context, { reviews: todayOf(state, context).reviews + 1 });
}

function noteConfusion<T extends Studying>(
  state: T,
  question: Question,
  { correct, chosen }: Grade,
  { day }: Context,
): T {
  if (!correct && chosen !== null) {
    return { ...state, confusions: raiseConfusion(state.confusions, pairKeyOf(question.iso2, chosen)) };
  }
  const twin = question.kind === 'pair' ? question.options.find((iso2) => iso2 !== question.iso2) : undefined;
  if (!correct || twin === undefined) return state;
  return { ...state, confusions: lowerConfusion(state.confusions, pairKeyOf(question.iso2, twin), day) };
}

function noteInSession<T extends Studying>(
  state: T,
  before: CardState | undefined,
  { iso2, correct }: AnswerLog,
): T {
  const { summary } = state.session;
  const isMastered = state.cards[iso2]?.stage === 'mastered';
  const mastered = before?.stage === 'mastered' ? summary.mastered : including(summary.mastered, iso2);
  return withSummary(state, {
    asked: including(summary.asked, iso2),
    learned: correct && !before?.learned ? including(summary.learned, iso2) : summary.learned,
    mastered: isMastered ? mastered : excluding(mastered, iso2),
  });
}

/** Everything that an answer in a lesson or a Fix changes, and its row in the log. */
export function recordAnswer<T extends Studying>(
  state: T,
  { step: question, result, ms }: Answer,
  context: Context,
): { state: T; log: AnswerLog } {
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
  const prizes = prizesForAnswer({
    cards: next.cards,
    iso2,
    was: before,
    streak: next.progress.run?.streak ?? 0,
    pairMended:
      state.confusions !== next.confusions && Object.values(next.confusions).some(({ count }) => count === 0),
  });
  return { state: grant(next, prizes, context.at), log };
}
