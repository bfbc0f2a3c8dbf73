import type { Award } from '@/features/awards/award';
import type { Prize } from '@/features/awards/awards';
import { localDay, type Moment } from '@/lib/calendar';

import type { Course } from '../course';
import { isBackFromAhead, isOnLateClock } from '../day/streak';
import type { Context } from '../time';

/** The awards, with the dates of those that were earned on a clock that ran ahead brought back. */
export function datedAwards({ awards, runs }: Course, device: Moment): Award[] {
  if (!isBackFromAhead(runs, device)) return awards;
  const now = { earnedAt: Math.round(device.at), earnedDay: localDay(device) };
  return awards.map((award) => (award.earnedAt > now.earnedAt ? { ...award, ...now } : award));
}

/** An award is earned once, and kept. */
export function grant<T extends Course>(state: T, prizes: Prize[], context: Context): T {
  const fresh = prizes.filter(({ id }) => !state.awards.some((award) => award.id === id));
  if (fresh.length === 0) return state;
  const earned = isOnLateClock(state.runs) ? context : context.device;
  const date = { earnedAt: Math.round(earned.at), earnedDay: localDay(earned) };
  return {
    ...state,
    awards: [...state.awards, ...fresh.map((prize) => ({ ...prize, ...date }))],
    unannounced: [...state.unannounced, ...fresh.map(({ id }) => id)],
  };
}
