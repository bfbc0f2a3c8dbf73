import type { Continent, Iso2 } from '@/countries/types';
import type { Moment } from '@/lib/calendar';

import { changedRecords, type CourseRecords } from './changes';
import { type Course, setParam, withProfile, withProgress } from './course';
import { mendClock, rollDay } from './day/clock';
import { courseTime } from './day/today';
import type { AnswerLog } from './learner/log';
import type { ParamName } from './params/params';
import type { Reply } from './questions/steps';
import { openFix } from './study/fix';
import { answerStep, leaveStep, moveOn } from './study/flow';
import { allowMoreFlags, openLesson, takeOfferedLength } from './study/lesson/lesson';
import { openScan, skipScan } from './study/scan';
import { type Study, type Studying, withSession } from './study/study';
import type { Context } from './time';

/** The session is never stored: the rest is whole without it. */
export type CourseState = Course & { session: Study | null };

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

const isStudying = (state: CourseState): state is Studying => state.session !== null;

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
      return isStudying(state) ? leaveStep(state, event.stepId, context) : state;
    case 'timeUp':
      if (!isStudying(state) || state.session.mode !== 'fix') return state;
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
      return isStudying(state) ? takeOfferedLength(state) : state;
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
  else if (isStudying(current)) outcome = answerStep(current, event, context);
  return { state: outcome.state, records: changedRecords(state, outcome.state, outcome.log) };
}
