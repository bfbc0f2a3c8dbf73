import * as v from 'valibot';

import { DAY_MS, localDay, type Moment } from '@/lib/calendar';
import { Count, DaySchema, MomentSchema } from '@/lib/schemas';

/** How many days without a lesson a clock that ran ahead may hide. */
const DOUBTFUL_DAYS = 7;
const HALF_A_DAY_MS = DAY_MS / 2;

/** Days running with an answer, by the device's own dates. */
const RunSchema = v.object({ streak: Count, lastActiveDate: DaySchema, lastActive: MomentSchema });
type Run = v.InferOutput<typeof RunSchema>;

export const RunsSchema = v.object({
  run: v.nullable(RunSchema),
  /** The run before the date last leapt, in case the leap was a wrong clock. */
  runBefore: v.nullable(RunSchema),
});
export type Runs = v.InferOutput<typeof RunsSchema>;

/** Days since the last answer, by the kinder time zone: a flight east can swallow a whole date. */
function daysIdle({ lastActiveDate, lastActive }: Run, now: Moment): number {
  return Math.min(
    localDay(now) - lastActiveDate,
    localDay({ at: now.at, utcOffset: lastActive.utcOffset }) - lastActiveDate,
    localDay(now) - localDay({ at: lastActive.at, utcOffset: now.utcOffset }),
  );
}

const wasSetBack = ({ lastActive }: Run, now: Moment): boolean => now.at < lastActive.at - HALF_A_DAY_MS;

/** The last answer was given on a clock that had been set back. */
export function isOnLateClock({ run, runBefore }: Runs): boolean {
  return run !== null && runBefore !== null && run.lastActiveDate < runBefore.lastActiveDate;
}

/** The date leapt ahead, and has now come back to where it would have been. */
export function isBackFromAhead(runs: Runs, now: Moment): boolean {
  const { run, runBefore } = runs;
  if (!run || !runBefore || isOnLateClock(runs) || !wasSetBack(run, now)) return false;
  const gap = localDay(now) - runBefore.lastActiveDate;
  return gap >= 0 && gap <= run.streak + DOUBTFUL_DAYS;
}

/** The last few lessons were on a clock that ran ahead, and the days that they really took are over. */
export function isPastDaysAhead(runs: Runs, now: Moment): boolean {
  const { run, runBefore } = runs;
  if (!run || !runBefore || isOnLateClock(runs) || run.streak > DOUBTFUL_DAYS) return false;
  return localDay(now) > runBefore.lastActiveDate + run.streak;
}

/** The streak as it stands, and as it will after an answer today. A clock that has proved wrong never breaks it. */
function streakAt(runs: Runs, now: Moment): { stands: number; answered: number; runBefore: Run | null } {
  const { run, runBefore } = runs;
  if (!run) return { stands: 0, answered: 1, runBefore };
  const gap = runBefore ? localDay(now) - runBefore.lastActiveDate : -1;
  const isCorrected = isBackFromAhead(runs, now) || (isOnLateClock(runs) && gap >= 0);
  if (runBefore && isCorrected) {
    const counted = isOnLateClock(runs) ? run.streak + 2 : runBefore.streak + run.streak + 1;
    const answered = Math.max(run.streak, Math.min(runBefore.streak + gap, counted));
    return { stands: Math.max(run.streak, runBefore.streak, answered - 1), answered, runBefore: null };
  }
  const isLate = isOnLateClock(runs);
  const idle = daysIdle(run, now);
  if (wasSetBack(run, now))
    return { stands: run.streak, answered: run.streak, runBefore: isLate ? runBefore : run };
  if (idle > 1) return { stands: 0, answered: 1, runBefore: runBefore && run.streak === 1 ? runBefore : run };
  return { stands: run.streak, answered: run.streak + Number(localDay(now) > run.lastActiveDate), runBefore };
}

/** Today's answer may still be to come. */
export function currentStreak({ runs }: { runs: Runs }, now: Moment): number {
  return streakAt(runs, now).stands;
}

export function runsAfterAnswer(runs: Runs, now: Moment): Runs {
  const { answered, runBefore } = streakAt(runs, now);
  const { run } = runs;
  const today = localDay(now);
  // After a flight west the date waits for the calendar, so that none is counted twice.
  const lastActiveDate = run && !wasSetBack(run, now) ? Math.max(today, run.lastActiveDate) : today;
  const lastActive = { at: Math.round(now.at), utcOffset: now.utcOffset };
  return { run: { streak: answered, lastActiveDate, lastActive }, runBefore };
}
