import { v4 as uuid } from 'uuid';

import type { Iso2 } from '@/countries/types';
import { excluding, including } from '@/lib/lists';

import { type Course, withCards } from '../course';
import { clockAfterSight } from '../day/clock';
import { isDue } from '../day/due';
import { withGoalSettled } from '../day/plan';
import { todayOf } from '../day/today';
import type { AnswerLog } from '../learner/log';
import { afterRow } from '../learner/replay';
import { feedbackFor, grade, type Grade, shapeOf } from '../questions/grade';
import type { Feedback, Question, Reply, Step } from '../questions/steps';
import type { Context } from '../time';
import { checkRules } from './check';
import { fixRules } from './fix';
import { lessonRules } from './lesson/lesson';
import { scanRules } from './scan';
import { type Screen, type Study, type Studying, type StudyRules, withSession, withSummary } from './study';

// The steps that every kind of study goes through.

const RULES: Record<Study['mode'], StudyRules<Study>> = {
  lesson: lessonRules,
  fix: fixRules,
  scan: scanRules,
  check: checkRules,
};

export interface Outcome<S> {
  state: S;
  log?: AnswerLog;
}

/** Counting on from the time keeps a late tap on one study from answering the next. */
const stepAfter = ({ session }: Studying, screen: Screen, { at }: Context): Step => ({
  ...screen,
  id: (session.step?.id ?? at) + 1,
});

function planUpcoming(state: Studying, context: Context): Studying {
  const { mode, shown } = state.session;
  const screen = RULES[mode].nextScreen(state, context);
  if (!screen) return withSession(state, { upcoming: null });
  return withSession(state, { upcoming: stepAfter(state, screen, context), shown: [...shown, screen.iso2] });
}

function settled(state: Studying, { device }: Context): Studying {
  return state.session.summary.answered > 0 ? withGoalSettled(state, device) : state;
}

export function leave(state: Studying, context: Context): Course & { session: null } {
  return { ...settled(state, context), session: null };
}

/** Its last screen announces every award that has not been yet. */
export function finish(state: Studying, context: Context): Studying {
  const over = withSession(state, { step: null, upcoming: null, feedback: null });
  const finished = settled(RULES[over.session.mode].finished?.(over, context) ?? over, context);
  if (finished.unannounced.length === 0 || over.session.mode === 'scan') return finished;
  return withSummary({ ...finished, unannounced: [] }, { awardIds: finished.unannounced });
}

function showUpcoming(state: Studying, context: Context): Studying {
  const step = state.session.upcoming;
  return step ? withSession(state, { step, upcoming: null, feedback: null }) : finish(state, context);
}

export function moveOn(state: Studying, context: Context): Studying {
  return showUpcoming(planUpcoming(state, context), context);
}

/** Logs a sight of the step's flag. This alone moves the course's clock, begins its day and teaches the estimate. */
function sighted(
  state: Studying,
  step: Step,
  result: Grade | null,
  ms: number,
  context: Context,
): Required<Outcome<Studying>> {
  const log: AnswerLog = {
    id: uuid({ random: Uint8Array.from({ length: 16 }, () => context.random() * 256) }),
    iso2: step.iso2,
    ...shapeOf(step),
    chosenIso2: result?.chosen ?? null,
    correct: result?.correct ?? null,
    gaveUp: result?.gaveUp ?? false,
    ms: Number.isFinite(ms) ? Math.max(0, Math.round(ms)) : 0,
    at: context.at,
    utcOffset: context.utcOffset,
    mode: state.session.mode,
  };
  const day = { today: todayOf(state, context), clock: clockAfterSight(state, context) };
  return { state: { ...state, ...day, ...afterRow(state, log) }, log };
}

/** A flag that was shown with its name has been given away for today. */
function withNamed(state: Studying, iso2: Iso2 | null | undefined, { day }: Context): Studying {
  const card = iso2 ? state.cards[iso2] : undefined;
  return card && card.lastNamedDay !== day ? withCards(state, { ...card, lastNamedDay: day }) : state;
}

export function leaveStep(state: Studying, stepId: number, context: Context): Outcome<Studying> {
  const { step, feedback, mode } = state.session;
  if (step?.id !== stepId) return { state };
  if (step.kind !== 'introduction') return { state: feedback ? showUpcoming(state, context) : state };
  const named = withNamed(withNamed(state, step.iso2, context), step.lookAlike, context);
  const { state: seen, log } = sighted(named, step, null, 0, context);
  return { state: moveOn(RULES[mode].introduced?.(seen, step.iso2, context) ?? seen, context), log };
}

interface Answering {
  stepId: number;
  reply: Reply;
  ms: number;
}

/** Null for an answer that does nothing: a repeat, a late one, or one that does not fit. */
export function verdictOn(
  { step, feedback }: Study,
  { stepId, reply }: Answering,
): { step: Step & Question; result: Grade; feedback: Feedback } | null {
  if (step?.id !== stepId || step.kind === 'introduction' || feedback) return null;
  const result = grade(step, reply);
  return result && { step, result, feedback: feedbackFor(step, reply, result) };
}

export function answerStep(state: Studying, answering: Answering, context: Context): Outcome<Studying> {
  const { mode, summary } = state.session;
  const verdict = verdictOn(state.session, answering);
  if (!verdict) return { state };
  const { step, result, feedback } = verdict;
  const { state: seen, log } = sighted(state, step, result, answering.ms, context);
  const instead = result.gaveUp && RULES[mode].insteadOfMiss?.(seen, step);
  if (instead) return { state: withSession(seen, { step: stepAfter(seen, instead, context) }), log };

  const { correct } = result;
  const counted = withSummary(withSession(withNamed(seen, feedback.contrast?.iso2, context), { feedback }), {
    answered: summary.answered + 1,
    correct: summary.correct + Number(correct),
    asked: including(summary.asked, step.iso2),
    missed: (correct ? excluding : including)(summary.missed, step.iso2),
  });
  const card = state.cards[step.iso2];
  const answer = { ...result, step, row: log, isReview: card !== undefined && isDue(state, card, context) };
  const answered = withNamed(RULES[mode].answered(counted, answer, context), step.iso2, context);
  return { state: planUpcoming(answered, context), log };
}
