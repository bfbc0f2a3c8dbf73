import type { Iso2 } from '@/countries/types';
import type { Random } from '@/features/random/random';
import type { Day, Moment } from '@/features/time/calendar';

import { firstKnowledge } from './knowledge';
import { firstMemory } from './memory';
import {
  DEFAULT_PARAMS,
  type AnswerLog,
  type Award,
  type CardState,
  type ConfusionCount,
  type CourseParams,
  type Knowledge,
  type ProfileScores,
  type Progress,
  type Tallies,
} from './records';
import type { SessionView } from './session';

export interface Session extends SessionView {
  /** The flag of each screen so far, the upcoming one included. */
  shown: Iso2[];
  /** Flags that were missed and have not been asked again. */
  retries: Iso2[];
  /** Confused pairs that still get their side-by-side question. */
  pairs: string[];
  /** Flags that this lesson has added to the course. */
  started: Iso2[];
  /** The flags of a Fix. */
  drill: Iso2[];
  /** What MindScan has found so far. It is kept only if the scan is finished. */
  findings: { knowledge: Knowledge; tallies: Tallies; named: Iso2[]; recallFrom: number } | null;
}

export interface CourseState {
  /** Only the flags that the learner has met. */
  cards: Record<Iso2, CardState>;
  confusions: Record<string, ConfusionCount>;
  awards: Award[];
  params: CourseParams;
  /** Null before any answer. */
  profile: ProfileScores | null;
  progress: Progress;
  /** Never stored: the rest is whole without it. */
  session: Session | null;
}

/** What an event changed. Each is an upsert. */
export interface CourseRecords {
  cards: CardState[];
  answers: AnswerLog[];
  confusions: ConfusionCount[];
  /** Keys of the confusions to delete. */
  mendedPairs?: string[];
  awards: Award[];
  params?: CourseParams;
  profile?: ProfileScores;
  progress?: Progress;
}

/** An instant, with the course's day. */
export interface CourseTime extends Moment {
  day: Day;
}

/** What the rules get from outside. */
export interface Context extends CourseTime {
  random: Random;
}

export function emptyCourse(): CourseState {
  return {
    cards: {},
    confusions: {},
    awards: [],
    params: DEFAULT_PARAMS,
    profile: null,
    progress: {
      onboarded: false,
      mindScanDone: false,
      typingEnabled: false,
      startContinent: null,
      run: null,
      runBefore: null,
      today: null,
      knowledge: firstKnowledge(),
      memory: firstMemory(),
      shownInScan: [],
      recentResults: [],
      earlierLength: null,
      storiesRead: [],
      tallies: {
        answers: 0,
        detailAsked: 0,
        detailRight: 0,
        rightMs: null,
        scanContinent: null,
        scanRecall: null,
      },
    },
    session: null,
  };
}

export function emptySession(mode: Session['mode'], length: number | null): Session {
  return {
    mode,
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
    retries: [],
    pairs: [],
    started: [],
    drill: [],
    findings: null,
  };
}

/** The state while a lesson, a Fix or a MindScan is open. */
export type InSession = CourseState & { session: Session };

export function withProgress<S extends CourseState>(state: S, change: Partial<Progress>): S {
  return { ...state, progress: { ...state.progress, ...change } };
}

export function withSession(state: InSession, change: Partial<Session>): InSession {
  return { ...state, session: { ...state.session, ...change } };
}

export function withSummary(state: InSession, change: Partial<Session['summary']>): InSession {
  return withSession(state, { summary: { ...state.session.summary, ...change } });
}

export function withCard<S extends CourseState>(state: S, card: CardState): S {
  return { ...state, cards: { ...state.cards, [card.iso2]: card } };
}
