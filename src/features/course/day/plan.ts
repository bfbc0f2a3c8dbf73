import type { Moment } from '@/lib/calendar';

import { courseTime } from './clock';
import { daysUntilDue } from './due';
import { flagsKnown } from './known';
import type { Schedule } from './schedule';
import { begunDay, countersOf, goalFor, lastWeek, workload, type Workload } from './today';

const FORECAST_DAYS = 7;

export interface DayPlan extends Workload {
  /** The lessons that today asks for, and those of them that are left. */
  goal: number;
  lessons: number;
  done: boolean;
  /** Reviews on each of the next seven days, tomorrow first. What today leaves or a cap holds back moves to the day after. */
  forecast: number[];
  /** The next flags to return after today. */
  nextReturn: { inDays: number; count: number } | null;
  known: number;
  /** How many more are known than a week ago. */
  weekGain: number;
  /** Days since the last sight of a flag; 0 before the first. */
  daysAway: number;
}

function forecastOf(returns: number[], heldOver: number, cap: number): number[] {
  let waiting = heldOver;
  return Array.from({ length: FORECAST_DAYS }, (_, index) => {
    waiting += returns.filter((days) => days === index + 1).length;
    const reviews = Math.min(waiting, cap);
    waiting -= reviews;
    return reviews;
  });
}

export function dayPlan(state: Schedule, now: Moment): DayPlan {
  const time = courseTime(state, now);
  const today = countersOf(state, time);
  const dueDays = Object.values(state.cards).map((card) => daysUntilDue(state, card, time));
  const returns = dueDays.filter((days) => days > 0);
  const load = workload(state, today, dueDays.length - returns.length);
  const set = begunDay(state, time)?.goal ?? goalFor(state, load);
  const goal = load.due + load.newLeft === 0 ? Math.min(set, today.lessons) : set;
  const lessons = Math.max(0, goal - today.lessons);
  const heldOver = lessons === 0 ? load.allDue : load.allDue - load.due;
  const forecast = forecastOf(returns, heldOver, state.params.reviewCap);
  const inDays = heldOver > 0 ? 1 : Math.min(...returns);
  const count = forecast[inDays - 1] ?? returns.filter((days) => days === inDays).length;
  const known = flagsKnown(state, time);
  return {
    ...load,
    goal,
    lessons,
    done: lessons === 0,
    forecast,
    nextReturn: count > 0 ? { inDays, count } : null,
    known,
    weekGain: known - (lastWeek(state, time)[0]?.known ?? known),
    daysAway: time.day - (state.clock?.day ?? time.day),
  };
}

/** Stores a goal that has shrunk, so that it never grows back. */
export function withGoalSettled<S extends Schedule>(state: S, now: Moment): S {
  const today = begunDay(state, courseTime(state, now));
  if (!today || today.lessons >= today.goal) return state;
  const { goal } = dayPlan(state, now);
  return goal < today.goal ? { ...state, today: { ...today, goal } } : state;
}
