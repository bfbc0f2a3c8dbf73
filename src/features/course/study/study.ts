import type { Iso2 } from '@/countries/types';
import type { Prize } from '@/features/awards/awards';

import type { Course } from '../course';
import type { AnswerLog } from '../learner/log';
import type { Adjustment } from '../params/autoAdjust';
import type { Grade } from '../questions/grade';
import type { Feedback, Introduction, Question, Step } from '../questions/steps';
import type { Context } from '../time';

export interface Summary {
  answered: number;
  correct: number;
  /** Answered right for the first time. */
  learned: Iso2[];
  mastered: Iso2[];
  /** Every flag that was asked, in order of first appearance. */
  asked: Iso2[];
  awardIds: string[];
  adjustments: Adjustment[];
  /** The lesson length from before auto-adjust shortened it, once accuracy has recovered. */
  offeredLength: number | null;
}

/** What a lesson, a Nemesis Fix and a MindScan have in common, and screens read. It is never stored. */
export interface Study {
  mode: 'lesson' | 'fix' | 'scan';
  /** Null once the session is over. */
  step: Step | null;
  /** Set from an answer until `next`. */
  feedback: Feedback | null;
  /** The step after this one, known from the answer on, so that its pictures can be decoded early. */
  upcoming: Step | null;
  /** Questions in all; null in a Fix, which ends on time. */
  length: number | null;
  /** Kept up to date with each answer. */
  summary: Summary;
  /** The flag of each screen so far, the upcoming one included. */
  shown: Iso2[];
}

export type Studying<S extends Study = Study> = Course & { session: S };

export type Screen = Question | Introduction;

export interface Answer {
  step: Step & Question;
  result: Grade;
  ms: number;
}

/** What sets one kind of study apart from the others. */
export interface StudyRules<S extends Study> {
  nextScreen(state: Studying<S>, context: Context): Screen | undefined;
  planned?(state: Studying<S>, screen: Screen): Studying<S>;
  introduced?(state: Studying<S>, iso2: Iso2, context: Context): Studying<S>;
  answered(state: Studying<S>, answer: Answer, context: Context): { state: Studying<S>; log?: AnswerLog };
  finished?(state: Studying<S>, context: Context): Studying<S>;
}

export function newStudy(length: number | null): Omit<Study, 'mode'> {
  return {
    length,
    step: null,
    feedback: null,
    upcoming: null,
    summary: {
      answered: 0,
      correct: 0,
      learned: [],
      mastered: [],
      asked: [],
      awardIds: [],
      adjustments: [],
      offeredLength: null,
    },
    shown: [],
  };
}

export function withSession<T extends Studying>(state: T, change: Partial<T['session']>): T {
  return { ...state, session: { ...state.session, ...change } };
}

export function withSummary<T extends Studying>(state: T, change: Partial<Summary>): T {
  return { ...state, session: { ...state.session, summary: { ...state.session.summary, ...change } } };
}

/** An award is earned once, and kept. */
export function grant<T extends Studying>(state: T, prizes: Prize[], earnedAt: number): T {
  const fresh = prizes.filter(({ id }) => !state.awards.some((award) => award.id === id));
  if (fresh.length === 0) return state;
  const awards = [...state.awards, ...fresh.map((prize) => ({ ...prize, earnedAt }))];
  return withSummary(
    { ...state, awards },
    { awardIds: [...state.session.summary.awardIds, ...fresh.map(({ id }) => id)] },
  );
}
