import * as v from 'valibot';

import { localDay, type Moment } from '@/lib/calendar';
import { maxBy } from '@/lib/math';
import { Count, DaySchema, MomentSchema } from '@/lib/schemas';

import { MAX_DAYS_WEST } from './today';

const RunSchema = v.object({ streak: Count, lastActiveDate: DaySchema, lastActive: MomentSchema });
export const RunsSchema = v.object({
  /** The day streak as of the last answer; `currentStreak` says whether it still stands. */
  run: v.nullable(RunSchema),
  /** The run before the last break, in case the break was a wrong clock. */
  runBefore: v.nullable(RunSchema),
});
export type Runs = v.InferOutput<typeof RunsSchema>;
type Run = v.InferOutput<typeof RunSchema>;

/** Days since the last answer, by the kinder time zone: a flight east can swallow a whole date. */
function daysIdle({ lastActiveDate, lastActive }: Run, now: Moment): number {
  return Math.min(
    localDay(now) - lastActiveDate,
    localDay({ at: now.at, utcOffset: lastActive.utcOffset }) - lastActiveDate,
    localDay(now) - localDay({ at: lastActive.at, utcOffset: now.utcOffset }),
  );
}

/**
 * The run that an answer would carry on. One that ends in the future was made on a wrong clock, and counts;
 * the run before it counts again once the clock is back at its last day.
 */
function standingRun({ run, runBefore }: Runs, now: Moment): Run | undefined {
  const standing = run && daysIdle(run, now) <= 1 ? [run] : [];
  if (runBefore && Math.abs(daysIdle(runBefore, now)) <= 1) standing.push(runBefore);
  return maxBy(standing, ({ streak }) => streak);
}

/** Days running with at least one answer. Today's may still be to come. */
export function currentStreak(state: { progress: Runs }, now: Moment): number {
  return standingRun(state.progress, now)?.streak ?? 0;
}

export function runsAfterAnswer(progress: Runs, now: Moment): Runs {
  const today = localDay(now);
  const lastActive = { at: now.at, utcOffset: now.utcOffset };
  const standing = standingRun(progress, now);
  if (!standing) return { run: { streak: 1, lastActiveDate: today, lastActive }, runBefore: progress.run };
  if (standing.lastActiveDate > today + MAX_DAYS_WEST) {
    return { run: { streak: standing.streak, lastActiveDate: today, lastActive }, runBefore: standing };
  }
  const run = {
    streak: standing.streak + (today > standing.lastActiveDate ? 1 : 0),
    lastActiveDate: Math.max(today, standing.lastActiveDate),
    lastActive,
  };
  return { run, runBefore: standing === progress.run ? progress.runBefore : null };
}
