import { atom } from 'jotai';

import { readDailyAttempts } from '@/db/repositories/dailyAttempts';
import type { DailyAttempt } from '@/features/daily/attempt';
import { isoDate, utcDay } from '@/features/time/calendar';
import { readClock } from '@/services/device/device';

import { currentDatabase } from './storage';
import { store } from './store';

/** Yesterday's and today's, where they were begun. */
export const recentAttemptsAtom = atom<DailyAttempt[]>([]);

/** Call it inside `enqueue`. */
export async function showDaily(): Promise<void> {
  const today = utcDay(readClock().at);
  store.set(
    recentAttemptsAtom,
    await readDailyAttempts(currentDatabase(), isoDate(today - 1), isoDate(today)),
  );
}
