import type { Iso2 } from '@/countries/types';

import type { Course } from '../course';
import { flagsKnown } from '../day/known';
import type { AnswerLog } from '../learner/log';
import type { Adjustment } from '../params/autoAdjust';
import type { Grade } from '../questions/grade';
import type { Feedback, Introduction, Question, Step } from '../questions/steps';
import type { Context, CourseTime } from '../time';

export interface Summary {
  answered: number;
  correct: number;
  /** Every flag that was asked, in order of first appearance. */
  asked: Iso2[];
  /** Those of them that were asked for the first time. */
  fresh: Iso2[];
  /** Those whose last answer was wrong. */
  missed: Iso2[];
  /** Fresh flags whose last answer was right. */
  learned: Iso2[];
  mastered: Iso2[];
  /** Flags known as the study began. */
  knownBefore: number;
  awardIds: string[];
  adjustments: Adjustment[];
}

/** What a lesson, a Nemesis Fix, a MindScan and a check have in common, and screens read. It is never stored. */
export interface Study {
  mode: 'lesson' | 'fix' | 'scan' | 'check';
  /** Null once it is over. */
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

export type Screen = (Question | Introduction) & Omit<Step, 'id' | 'kind'>;

export interface Answer extends Grade {
  step: Step & Question;
  row: AnswerLog;
  /** The flag was due as the question came up. */
  isReview: boolean;
}

/** What sets one kind of study apart from the others. The estimate has already learned from each sight. */
export interface StudyRules<S extends Study> {
  nextScreen(state: Studying<S>, context: Context): Screen | undefined;
  /** A screen to show in place of the question, if the learner does not know it. That is then no answer. */
  insteadOfMiss?(state: Studying<S>, step: Step): Screen | undefined;
  introduced?(state: Studying<S>, iso2: Iso2, context: Context): Studying<S>;
  answered(state: Studying<S>, answer: Answer, context: Context): Studying<S>;
  finished?(state: Studying<S>, context: Context): Studying<S>;
}

export function newStudy(state: Course, time: CourseTime, length: number | null): Omit<Study, 'mode'> {
  const flags = { asked: [], fresh: [], missed: [], learned: [], mastered: [] };
  const knownBefore = flagsKnown(state, time);
  const summary = { answered: 0, correct: 0, ...flags, knownBefore, awardIds: [], adjustments: [] };
  return { length, step: null, feedback: null, upcoming: null, summary, shown: [] };
}

export function withSession<T extends Studying>(state: T, change: Partial<T['session']>): T {
  return { ...state, session: { ...state.session, ...change } };
}

export function withSummary<T extends Studying>(state: T, change: Partial<Summary>): T {
  return { ...state, session: { ...state.session, summary: { ...state.session.summary, ...change } } };
}
