import type { Continent, Iso2 } from '@/countries/types';
import type { Moment } from '@/lib/calendar';
import type { Random } from '@/lib/random';

import { atLevel, awaitsTyping } from './card/levels';
import { changedRecords, type CourseRecords } from './changes';
import { type Course, withCards, withPreferences, withProfile } from './course';
import { courseTime } from './day/clock';
import { withParams } from './day/today';
import { fitParam, type ParamName } from './params/params';
import type { Reply } from './questions/steps';
import { openCheck } from './study/check';
import { openFix } from './study/fix';
import { answerStep, finish, leave, leaveStep, moveOn, type Outcome } from './study/flow';
import { fiveMore, openLesson } from './study/lesson/lesson';
import { openScan } from './study/scan';
import type { Study, Studying } from './study/study';
import type { Context } from './time';

/** The session is never stored: the rest is whole without it. */
export type CourseState = Course & { session: Study | null };

export type CourseEvent =
  | { type: 'startScan' }
  | { type: 'skipScan' }
  | { type: 'startLesson' }
  | { type: 'learnMore' }
  | { type: 'learnFlags'; flags: Iso2[] }
  | { type: 'startFix' }
  | { type: 'startCheck'; area: Continent | null }
  | { type: 'answer'; stepId: number; reply: Reply; ms: number }
  | { type: 'next'; stepId: number }
  | { type: 'timeUp' }
  | { type: 'leave' }
  | { type: 'setParam'; param: ParamName; value: number }
  | { type: 'setAutoAdjust'; on: boolean }
  | { type: 'setFocus'; continent: Continent | null }
  | { type: 'setTyping'; on: boolean }
  | { type: 'awardsSeen' }
  | { type: 'storyRead'; iso2: Iso2 }
  | { type: 'tick' };

type StepEvent = Extract<CourseEvent, { stepId: number }>;

const isStudying = (state: CourseState): state is Studying => state.session !== null;

/** The answers given so far count. With none, the course keeps its defaults. */
function skipScan(state: CourseState, context: Context): CourseState {
  if (isStudying(state) && state.session.mode === 'scan' && state.session.summary.answered > 0)
    return finish(state, context);
  const closed = { ...state, session: null };
  return state.preferences.onboarded ? closed : withPreferences(closed, { onboarded: true });
}

function setParam(state: CourseState, param: ParamName, value: number): CourseState {
  if (!Number.isFinite(value) || fitParam(param, value) === state.params[param]) return state;
  return withParams(state, { ...state.params, [param]: fitParam(param, value), autoAdjust: false });
}

function setTyping(state: CourseState, typingEnabled: boolean): CourseState {
  const ready = typingEnabled ? Object.values(state.cards).filter(awaitsTyping) : [];
  return withCards(
    withPreferences(state, { typingEnabled }),
    ...ready.map((card) => atLevel(card, 'typing')),
  );
}

function readStory(state: CourseState, iso2: Iso2): CourseState {
  if (state.storiesRead.includes(iso2)) return state;
  const read = { ...state, storiesRead: [...state.storiesRead, iso2] };
  return state.profile ? withProfile(read) : read;
}

function apply(state: CourseState, event: Exclude<CourseEvent, StepEvent>, context: Context): CourseState {
  switch (event.type) {
    case 'startScan':
      return moveOn(openScan(state, context), context);
    case 'skipScan':
      return skipScan(state, context);
    case 'startLesson':
      return moveOn(openLesson(state, context), context);
    case 'learnMore':
      return moveOn(openLesson(state, context, fiveMore(state, context)), context);
    case 'learnFlags':
      return moveOn(openLesson(state, context, event.flags), context);
    case 'startFix':
      return moveOn(openFix(state, context), context);
    case 'startCheck':
      return moveOn(openCheck(state, event.area, context), context);
    case 'timeUp':
      return isStudying(state) && state.session.mode === 'fix' && state.session.step
        ? finish(state, context)
        : state;
    case 'leave':
      return isStudying(state) ? leave(state, context) : state;
    case 'setParam':
      return setParam(state, event.param, event.value);
    case 'setAutoAdjust':
      return { ...state, params: { ...state.params, autoAdjust: event.on } };
    case 'setFocus':
      return withPreferences(state, { focus: event.continent });
    case 'setTyping':
      return setTyping(state, event.on);
    case 'awardsSeen':
      return { ...state, unannounced: [] };
    case 'storyRead':
      return readStory(state, event.iso2);
    case 'tick':
      return state;
  }
}

function outcomeOf(state: CourseState, event: CourseEvent, context: Context): Outcome<CourseState> {
  if (!('stepId' in event)) return { state: apply(state, event, context) };
  if (!isStudying(state)) return { state };
  return event.type === 'answer'
    ? answerStep(state, event, context)
    : leaveStep(state, event.stepId, context);
}

/** The course's one entry: the state after an event, and the records to store for it. */
export function advance(
  state: CourseState,
  event: CourseEvent,
  now: Moment,
  random: Random,
): { state: CourseState; records: CourseRecords } {
  const outcome = outcomeOf(state, event, { ...courseTime(state, now), device: now, random });
  return { state: outcome.state, records: changedRecords(state, outcome.state, outcome.log) };
}
