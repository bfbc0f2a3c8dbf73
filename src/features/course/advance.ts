import type { Continent, Iso2 } from '@/countries/types';
import { awardsForLesson } from '@/features/awards/awards';
import { withProfile } from '@/features/profile/profile';
import type { Moment } from '@/features/time/calendar';

import { recordAnswer, teach } from './answer';
import { changedRecords } from './changes';
import { courseTime, mendClock, rollDay } from './day';
import { nextLessonScreen, pairsAfter } from './filling';
import { nextFixScreen, openFix } from './fix';
import { contrastFor, grade } from './grade';
import { allowMoreFlags, openLesson } from './lesson';
import { autoAdjust, setParam, takeOfferedLength } from './params';
import type { AnswerLog, ParamName } from './records';
import { finishScan, nextScanScreen, noteScanAnswer, openScan, skipScan, startRecallWait } from './scan';
import type { Reply } from './session';
import {
  withProgress,
  withSession,
  withSummary,
  type Context,
  type CourseRecords,
  type CourseState,
  type InSession,
} from './state';

export type CourseEvent =
  | { type: 'startScan' }
  | { type: 'skipScan' }
  | { type: 'startLesson' }
  | { type: 'learnMore' }
  | { type: 'startFix' }
  | { type: 'answer'; stepId: number; reply: Reply; ms: number }
  | { type: 'next'; stepId: number }
  | { type: 'timeUp' }
  | { type: 'leave' }
  | { type: 'setParam'; param: ParamName; value: number }
  | { type: 'setAutoAdjust'; on: boolean }
  | { type: 'setStartContinent'; continent: Continent | null }
  | { type: 'setTyping'; on: boolean }
  | { type: 'takeOfferedLength' }
  | { type: 'storyRead'; iso2: Iso2 }
  | { type: 'tick' };

type AnswerEvent = Extract<CourseEvent, { type: 'answer' }>;

const NEXT_SCREEN = { lesson: nextLessonScreen, fix: nextFixScreen, scan: nextScanScreen };

const isInSession = (state: CourseState): state is InSession => state.session !== null;

function planUpcoming(state: InSession, context: Context): InSession {
  const { mode, shown, step } = state.session;
  const screen = NEXT_SCREEN[mode](state, context);
  if (!screen) return withSession(state, { upcoming: null });
  return withSession(state, {
    // Counting on from the time keeps a late tap on one session from answering the next.
    upcoming: { ...screen, id: (step?.id ?? context.at) + 1 },
    shown: [...shown, screen.iso2],
    pairs: pairsAfter(state, screen),
  });
}

function showUpcoming(state: InSession, context: Context): InSession {
  const { mode, upcoming } = state.session;
  const shown = withSession(state, { step: upcoming, upcoming: null, feedback: null });
  if (upcoming || mode === 'fix') return shown;
  return mode === 'scan' ? finishScan(shown, context) : awardsForLesson(autoAdjust(shown), context.at);
}

function moveOn(state: InSession, context: Context): InSession {
  return showUpcoming(planUpcoming(state, context), context);
}

function leaveStep(state: InSession, stepId: number, context: Context): InSession {
  const { step, feedback, mode } = state.session;
  if (step?.id !== stepId) return state;
  if (step.kind !== 'introduction') return feedback ? showUpcoming(state, context) : state;
  return moveOn((mode === 'scan' ? startRecallWait : teach)(state, step.iso2, context), context);
}

function answer(
  state: InSession,
  { stepId, reply, ms }: AnswerEvent,
  context: Context,
): { state: InSession; log?: AnswerLog } {
  const { step, feedback, mode, summary } = state.session;
  if (step?.id !== stepId || step.kind === 'introduction' || feedback) return { state };
  const result = grade(step, reply);
  if (!result) return { state };
  const untaught = mode === 'lesson' && !(step.iso2 in state.cards);
  const verdict = { reply, correct: result.correct, untaught, contrast: contrastFor(step, result) };
  const counted = withSummary(withSession(state, { feedback: verdict }), {
    answered: summary.answered + 1,
    correct: summary.correct + Number(result.correct),
  });
  const wholeMs = Number.isFinite(ms) ? Math.max(0, Math.round(ms)) : 0;
  if (mode === 'scan')
    return { state: planUpcoming(noteScanAnswer(counted, step, result, wholeMs), context) };
  const recorded = recordAnswer(counted, step, result, wholeMs, context);
  return { state: planUpcoming(recorded.state, context), log: recorded.log };
}

function readStory(state: CourseState, iso2: Iso2): CourseState {
  const { storiesRead } = state.progress;
  if (storiesRead.includes(iso2)) return state;
  const read = withProgress(state, { storiesRead: [...storiesRead, iso2] });
  return state.profile ? withProfile(read) : read;
}

function apply(state: CourseState, event: Exclude<CourseEvent, AnswerEvent>, context: Context): CourseState {
  switch (event.type) {
    case 'startScan':
      return moveOn(openScan(state), context);
    case 'skipScan':
      return skipScan(state, context);
    case 'startLesson':
      return moveOn(openLesson(state, context), context);
    case 'learnMore':
      return moveOn(openLesson(allowMoreFlags(state, context), context), context);
    case 'startFix':
      return moveOn(openFix(state, context), context);
    case 'next':
      return isInSession(state) ? leaveStep(state, event.stepId, context) : state;
    case 'timeUp':
      if (!isInSession(state) || state.session.mode !== 'fix') return state;
      return withSession(state, { step: null, feedback: null, upcoming: null });
    case 'leave':
      return state.session ? { ...state, session: null } : state;
    case 'setParam':
      return setParam(state, event.param, event.value, context);
    case 'setAutoAdjust':
      return { ...state, params: { ...state.params, autoAdjust: event.on } };
    case 'setStartContinent':
      return withProgress(state, { startContinent: event.continent });
    case 'setTyping':
      return withProgress(state, { typingEnabled: event.on });
    case 'takeOfferedLength':
      return isInSession(state) ? takeOfferedLength(state) : state;
    case 'storyRead':
      return readStory(state, event.iso2);
    case 'tick':
      return mendClock(state, context);
  }
}

/** The course's one entry: the state after an event, and the records to store for it. */
export function advance(
  state: CourseState,
  event: CourseEvent,
  now: Moment,
  random: () => number,
): { state: CourseState; records: CourseRecords } {
  const context = { ...courseTime(state, now), at: Math.round(now.at), random };
  const current = rollDay(state, context);
  let outcome: { state: CourseState; log?: AnswerLog } = { state: current };
  if (event.type !== 'answer') outcome = { state: apply(current, event, context) };
  else if (isInSession(current)) outcome = answer(current, event, context);
  return { state: outcome.state, records: changedRecords(state, outcome.state, outcome.log) };
}
