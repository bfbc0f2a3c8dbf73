import { atom } from 'jotai';

import type { Scheme } from './palette';

// What the theme is built from. `state/appearance.ts` keeps these in step with the device and the settings.

export const schemeAtom = atom<Scheme>('light');
export const tabletAtom = atom(false);
export const textScaleAtom = atom(1);
/** False for Japanese and Korean. */
export const latinAtom = atom(true);
