import { COUNTRIES } from '@/countries/catalog';
import { localDay, type Moment } from '@/lib/calendar';

import type { CardState } from '../card/card';
import { pairsToDrill } from '../card/confusion';
import { isDue } from '../card/formulas';
import { flagsToMeet } from './newFlags';
import type { Runs } from './streak';
import { courseTime, type Schedule, todayOf } from './today';

const FORECAST_DAYS = 7;
/** Even the shortest lesson gets through this much of the plan, since its last miss has no room for a retry. */
const FEWEST_PLACES = 2;

export interface Workload {
  /** Reviews due today, within the cap. */
  due: number;
  /** All that are due, whatever the cap. */
  allDue: number;
  newLeft: number;
  /** More is due than the cap allows, so new flags wait. */
  newPaused: boolean;
}

export interface DayPlan extends Workload {
  /** About how many lessons the plan takes. */
  lessons: number;
  done: boolean;
  /** The next flags to return once today's plan is done. `inDays` is 0 for later today. */
  nextReturn: { inDays: number; count: number } | null;
  /** Days since the last answer; 0 before the first. */
  daysAway: number;
  allMastered: boolean;
}

export function workload(state: Schedule, now: Moment, allDue: number): Workload {
  const today = todayOf(state, now);
  const due = Math.min(allDue, Math.max(0, state.params.reviewCap - today.reviews));
  const unmet = flagsToMeet(state, today.day).length;
  const isBehind = allDue > due;
  const allowance = today.extraNew + (isBehind ? 0 : Math.max(0, today.newPerDay - today.taught));
  return { due, allDue, newLeft: Math.min(unmet, allowance), newPaused: isBehind && unmet > 0 };
}

/** 0 for a flag that is due today, or overdue. */
export function daysUntilDue(card: CardState, now: Moment): number {
  return Math.max(0, localDay({ at: card.dueAt, utcOffset: now.utcOffset }) - localDay(now));
}

/** Confused pairs and retries take places too: most of a short lesson, for a learner who misses often. */
function lessonsFor(state: Schedule, questions: number): number {
  const { recentResults } = state.progress;
  const missShare = recentResults.filter((correct) => !correct).length / Math.max(1, recentResults.length);
  const places = Math.round(state.params.lessonLength * (1 - missShare)) - pairsToDrill(state).length;
  return Math.ceil(questions / Math.max(FEWEST_PLACES, places));
}

export function dayPlan(state: Schedule & { progress: Runs }, now: Moment): DayPlan {
  const time = courseTime(state, now);
  const cards = Object.values(state.cards);
  const waiting = cards.filter((card) => !isDue(card, time));
  const load = workload(state, now, cards.length - waiting.length);
  const heldOver = Array<number>(load.allDue - load.due).fill(1);
  const returns = [...waiting.map((card) => daysUntilDue(card, now)), ...heldOver];
  const inDays = Math.min(...returns);
  const count = Math.min(state.params.reviewCap, returns.filter((days) => days === inDays).length);
  const questions = load.due + load.newLeft;
  return {
    ...load,
    lessons: lessonsFor(state, questions),
    done: questions === 0,
    nextReturn: count > 0 ? { inDays, count } : null,
    daysAway: Math.max(0, time.day - (state.progress.run?.lastActiveDate ?? time.day)),
    allMastered: cards.filter(({ stage }) => stage === 'mastered').length === COUNTRIES.length,
  };
}

/** Reviews on each of the next seven days, tomorrow first. What the cap holds back moves to the day after. */
export function forecast(state: Schedule, now: Moment): number[] {
  const time = courseTime(state, now);
  const cards = Object.values(state.cards);
  const returns = cards
    .filter((card) => !isDue(card, time))
    .map((card) => Math.max(1, daysUntilDue(card, now)));
  const { due, allDue } = workload(state, now, cards.length - returns.length);
  let heldOver = allDue - due;
  return Array.from({ length: FORECAST_DAYS }, (_, index) => {
    const waiting = heldOver + returns.filter((days) => days === index + 1).length;
    const reviews = Math.min(waiting, state.params.reviewCap);
    heldOver = waiting - reviews;
    return reviews;
  });
}
