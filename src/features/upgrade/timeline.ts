// Format 1 wrote down the device's clock, right or wrong. The upgrade never reads that clock, which may be wrong now.
import { type Course, MAX_DAYS_WEST } from '@/features/course';
import { type Day, localDay, utcDay } from '@/lib/calendar';

import type { OldAnswer, OldCourse, OldProgress } from './format1';

type Clock = NonNullable<Course['clock']>;

export interface Timeline {
  clock: Clock;
  runs: Course['runs'];
  /** For each row of the log: never earlier than the one before, and never later than `clock`. */
  times: number[];
}

/** The run that ended on a clock that was right, if the two can be told apart. */
function trustedRun({ run, runBefore, today }: OldProgress, answers: OldAnswer[]): OldProgress['run'] {
  if (!run || !runBefore) return run;
  const cameBack =
    today && today.day >= runBefore.lastActiveDate && today.day < run.lastActiveDate - MAX_DAYS_WEST;
  const wasSetBack =
    run.lastActiveDate < runBefore.lastActiveDate &&
    2 * answers.filter(({ at }) => at > run.lastActive.at).length >= answers.length;
  return cameBack || wasSetBack ? runBefore : run;
}

/** The places of as many times as possible that are in order and not after `end`: a longest rising subsequence. */
function placesInOrder(times: number[], end: number): number[] {
  const lastOfLength: number[] = [];
  const previous: (number | undefined)[] = [];
  times.forEach((at, place) => {
    let [low, high] = [0, lastOfLength.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (times[lastOfLength[middle]!]! <= at) low = middle + 1;
      else high = middle;
    }
    previous.push(lastOfLength[low - 1]);
    if (at <= end) lastOfLength[low] = place;
  });
  const places: number[] = [];
  for (let place = lastOfLength.at(-1); place !== undefined; place = previous[place]) places.push(place);
  return places.reverse();
}

/** An answer that is out of order counts as given with the last one that was in order. */
function steadied(times: number[], end: number): number[] {
  const places = placesInOrder(times, end);
  let next = 0;
  return times.map((_, place) => {
    if (place === places[next]) next++;
    return times[places[Math.max(0, next - 1)] ?? -1] ?? end;
  });
}

/** Null if no flag was ever shown in a lesson. */
export function timelineOf({ progress, answers, cards }: OldCourse): Timeline | null {
  const { run, runBefore } = progress;
  const trusted = trustedRun(progress, answers);
  const times = steadied(
    answers.map(({ at }) => at),
    trusted?.lastActive.at ?? Infinity,
  );
  if (trusted) {
    const wasAhead = trusted === run && runBefore && runBefore.lastActiveDate > trusted.lastActiveDate;
    const clock = { ...trusted.lastActive, day: trusted.lastActiveDate, shift: 0 };
    return { clock, runs: { run, runBefore: wasAhead ? null : runBefore }, times };
  }
  const at = times.at(-1) ?? Math.max(...cards.map(({ scheduledAt }) => scheduledAt));
  if (at === -Infinity) return null;
  return { clock: { at, utcOffset: 0, day: utcDay(at), shift: 0 }, runs: { run, runBefore }, times };
}

/** Format 1 kept only the last answer's time zone. */
export function dayOf({ clock }: Timeline, at: number): Day {
  return Math.min(clock.day, localDay({ at, utcOffset: clock.utcOffset }));
}
