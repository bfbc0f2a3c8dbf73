import * as v from 'valibot';

import { isIso2 } from '@/countries/catalog';
import { Iso2Schema } from '@/countries/schemas';
import type { Iso2 } from '@/countries/types';
import { DAY_MS, isoDate, MINUTE_MS, utcDay } from '@/lib/calendar';
import { maxBy } from '@/lib/math';

import { dailyFlag } from './schedule';

export const MAX_GUESSES = 6;

/** How long after midnight UTC a game under way still comes before the new flag. */
const OVERTIME_MS = 60 * MINUTE_MS;

function isCalendarDate(date: string): boolean {
  const at = Date.parse(date);
  return !Number.isNaN(at) && isoDate(utcDay(at)) === date;
}

export const DailyAttemptSchema = v.pipe(
  v.object({
    date: v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate, 'No such date')),
    iso2: Iso2Schema,
    guesses: v.pipe(
      v.array(Iso2Schema),
      v.maxLength(MAX_GUESSES),
      v.check((guesses) => new Set(guesses).size === guesses.length, 'A country is guessed twice'),
    ),
    solved: v.boolean(),
  }),
  v.check(
    ({ iso2, guesses, solved }) => (solved ? guesses.at(-1) === iso2 : !guesses.includes(iso2)),
    'An attempt is solved by its last guess, and by no other',
  ),
);
export type DailyAttempt = v.InferOutput<typeof DailyAttemptSchema>;

export function isFinished({ solved, guesses }: DailyAttempt): boolean {
  return solved || guesses.length >= MAX_GUESSES;
}

export function isUnderWay(attempt: DailyAttempt): boolean {
  return attempt.guesses.length > 0 && !isFinished(attempt);
}

/**
 * The attempt to open at this instant, given those stored: today's, begun or not, unless midnight UTC has
 * just interrupted yesterday's. An open screen keeps to the attempt it opened, so its result can be seen.
 */
export function attemptFor(attempts: readonly DailyAttempt[], at: number): DailyAttempt {
  const day = utcDay(at);
  const date = isoDate(day);
  const overtimeDate = isoDate(utcDay(at - OVERTIME_MS));
  return (
    attempts.find((attempt) => attempt.date === date) ??
    attempts.find((attempt) => attempt.date === overtimeDate && isUnderWay(attempt)) ?? {
      date,
      iso2: dailyFlag(day),
      guesses: [],
      solved: false,
    }
  );
}

/** Until midnight UTC, and then until the overtime of a game under way ends. Null after that. */
export function timeLeft(attempt: DailyAttempt, at: number): { ms: number; overtime: boolean } | null {
  const ms = Date.parse(attempt.date) + DAY_MS - at;
  if (ms > 0) return { ms, overtime: false };
  return isUnderWay(attempt) && ms + OVERTIME_MS > 0 ? { ms: ms + OVERTIME_MS, overtime: true } : null;
}

/** The latest game before a date. One that can still be played keeps its answer to itself. */
export function lastGame(attempts: readonly DailyAttempt[], before: string, at: number): DailyAttempt | null {
  const earlier = attempts.filter(({ date }) => date < before);
  const last = maxBy(earlier, ({ date }) => Date.parse(date));
  return last && last !== attemptFor(attempts, at) ? last : null;
}

/** Returns the very same attempt when the guess is a repeat or comes after the end. */
export function guess(attempt: DailyAttempt, iso2: Iso2): DailyAttempt {
  if (!isIso2(iso2)) throw new Error(`Cannot guess "${iso2}": not one of the 195 countries`);
  if (isFinished(attempt) || attempt.guesses.includes(iso2)) return attempt;
  return { ...attempt, guesses: [...attempt.guesses, iso2], solved: iso2 === attempt.iso2 };
}

export function shareGrid({ guesses, solved }: DailyAttempt): string {
  return solved ? `${'🟥'.repeat(guesses.length - 1)}🟩` : `${'🟥'.repeat(guesses.length)}⬛`;
}
