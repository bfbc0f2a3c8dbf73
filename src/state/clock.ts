import { atom } from 'jotai';
import { AppState } from 'react-native';

import { localDay, type Moment, utcDay } from '@/lib/calendar';
import { readClock } from '@/services/device/device';

import { store } from './store';

const CHECK_MS = 15_000;

/** The time that screens are drawn for. It moves with each action, each new day and each return to the app. */
export const nowAtom = atom<Moment>(readClock());

export const foregroundAtom = atom(true);

/** Calls back when the app is left or returned to, and when the local or the UTC date changes. */
export function followClock(onChange: () => void): void {
  AppState.addEventListener('change', (status) => {
    store.set(foregroundAtom, status === 'active');
    onChange();
  });
  setInterval(() => {
    const [shown, now] = [store.get(nowAtom), readClock()];
    if (localDay(shown) !== localDay(now) || utcDay(shown.at) !== utcDay(now.at)) onChange();
  }, CHECK_MS);
}

export function secondsUntil(at: number): number {
  return Math.max(0, Math.ceil((at - readClock().at) / 1000));
}
