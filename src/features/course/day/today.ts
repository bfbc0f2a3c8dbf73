import { clamp } from '@/lib/math';

import { recentAccuracy } from '../params/autoAdjust';
import type { CourseParams, ParamName } from '../params/params';
import type { CourseTime } from '../time';
import { fadedFlags, isDue } from './due';
import { flagsKnown } from './known';
import { flagsToMeet } from './newFlags';
import type { Schedule, Today } from './schedule';

const MAX_GOAL = 3;
const WEEK = 7;

export interface Workload {
  /** Reviews due today, within the cap. */
  due: number;
  /** All that are due, whatever the cap. */
  allDue: number;
  newLeft: number;
  /** More is due than three lessons or the cap can hold, so new flags wait. */
  newPaused: boolean;
}

/** One place goes to a new flag, and each miss takes one for its pair. */
function reviewsPerLesson({ params, adjusting }: Schedule): number {
  const missShare = 1 - recentAccuracy(adjusting);
  return Math.max(1, params.lessonLength / (1 + missShare) - 1);
}

type Counters = Pick<Today, 'day' | 'lessons' | 'newPerDay' | 'taught' | 'reviews'>;

/** The day as stored, once it has had a sight of a flag. */
export function begunDay({ today }: Schedule, { day }: CourseTime): Today | null {
  return today?.day === day ? today : null;
}

export function countersOf(state: Schedule, time: CourseTime): Counters {
  const { newPerDay } = state.params;
  return begunDay(state, time) ?? { day: time.day, lessons: 0, newPerDay, taught: 0, reviews: 0 };
}

export function workload(state: Schedule, today: Counters, allDue: number): Workload {
  const capLeft = Math.max(0, state.params.reviewCap - today.reviews);
  const isBehind = allDue > Math.min(capLeft, MAX_GOAL * state.params.lessonLength);
  const unmet = flagsToMeet(state, today.day).length;
  const allowance = isBehind ? 0 : Math.max(0, today.newPerDay - today.taught);
  return {
    due: Math.min(allDue, capLeft),
    allDue,
    newLeft: Math.min(unmet, allowance),
    newPaused: isBehind && unmet > 0,
  };
}

export function goalFor(state: Schedule, { due, newLeft }: Workload): number {
  return due + newLeft === 0 ? 0 : clamp(Math.ceil(due / reviewsPerLesson(state)), 1, MAX_GOAL);
}

export function lastWeek({ today }: Schedule, { day }: CourseTime): Today['week'] {
  return today?.week.filter((past) => past.day > day - WEEK) ?? [];
}

/** The day to store with a sight. The first fixes its reviews and its goal, which come to the same at any hour. */
export function todayOf(state: Schedule, time: CourseTime): Today {
  const begun = begunDay(state, time);
  if (begun) return begun.faded ? begun : { ...begun, faded: fadedFlags(state, time) };
  const week = [...lastWeek(state, time), { day: time.day, known: flagsKnown(state, time) }];
  const today = { ...countersOf(state, time), faded: fadedFlags(state, time), goal: 0, week };
  const fixed = { ...state, today };
  const allDue = Object.values(state.cards).filter((card) => isDue(fixed, card, time)).length;
  return { ...today, goal: goalFor(state, workload(state, today, allDue)) };
}

export function withToday<S extends Schedule>(
  state: S,
  time: CourseTime,
  change: (today: Today) => Partial<Today>,
): S {
  const today = todayOf(state, time);
  return { ...state, today: { ...today, ...change(today) } };
}

/** Numbers chosen by the learner or by MindScan count from now, and auto-adjust owes no step back to earlier ones. */
export function withParams<S extends Schedule>(state: S, params: CourseParams): S {
  const { today, adjusting } = state;
  const changes = (name: ParamName): boolean => params[name] !== state.params[name];
  return {
    ...state,
    params,
    adjusting: adjusting.found ? { ...adjusting, found: null } : adjusting,
    today: today && {
      ...today,
      newPerDay: changes('newPerDay') ? params.newPerDay : today.newPerDay,
      faded: changes('targetRetention') ? null : today.faded,
    },
  };
}
