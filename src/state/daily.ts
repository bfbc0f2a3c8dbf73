import { atom } from 'jotai';

import type { Iso2 } from '@/countries/types';
import { readLastDailyAttempts, saveDailyAttempts } from '@/db/repositories/dailyAttempts';
import { attemptFor, type DailyAttempt, guess } from '@/features/daily/attempt';
import { hoursAndMinutes, msUntilNextFlag } from '@/features/daily/schedule';
import { isoDate, MINUTE_MS, utcDay } from '@/lib/calendar';
import { readClock, tickHaptics } from '@/services/device/device';

import { currentDatabase, enqueue, persist } from './storage';
import { store } from './store';

/** At least the last two games, which take in today's and the one before it. */
export const recentAttemptsAtom = atom<DailyAttempt[]>([]);

const CHECK_MS = 5000;

const thisMinute = (): number => Math.floor(readClock().at / MINUTE_MS) * MINUTE_MS;

/** The start of this minute. It ticks only while something shows it. */
export const minuteAtom = atom(thisMinute());
minuteAtom.onMount = (setMinute) => {
  setMinute(thisMinute());
  const timer = setInterval(() => setMinute(thisMinute()), CHECK_MS);
  return () => clearInterval(timer);
};

/** The attempt that Daily Flag would open now. */
export const currentAttemptAtom = atom((get) => attemptFor(get(recentAttemptsAtom), get(minuteAtom)));

export const nextFlagInAtom = atom((get) => hoursAndMinutes(msUntilNextFlag(get(minuteAtom))));

/** Call it inside `enqueue`. */
export async function showDaily(): Promise<void> {
  const today = utcDay(readClock().at);
  store.set(minuteAtom, thisMinute());
  store.set(recentAttemptsAtom, await readLastDailyAttempts(currentDatabase(), isoDate(today), 2));
}

/** Resolves with the attempt as stored. The guess goes to the date of `opened`, whatever the clock says by now. */
export function guessDaily(opened: DailyAttempt, iso2: Iso2): Promise<DailyAttempt> {
  return enqueue(async () => {
    const sameDate = ({ date }: DailyAttempt): boolean => date === opened.date;
    const recent = store.get(recentAttemptsAtom);
    const before = recent.find(sameDate) ?? opened;
    const after = guess(before, iso2);
    if (after !== before) {
      await persist((db) => saveDailyAttempts(db, [after]));
      tickHaptics(after.solved);
      store.set(recentAttemptsAtom, [...recent.filter((attempt) => !sameDate(attempt)), after]);
    }
    return after;
  });
}
