import { atom } from 'jotai';
import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';

import { dressShell, readTextScale } from '@/services/device/shell';
import { palettes, type Scheme } from '@/theme/palette';
import { size } from '@/theme/tokens';

import { settingsAtom } from './settings';
import { store } from './store';

const systemSchemeAtom = atom<Scheme>('light');

export const tabletAtom = atom(false);
export const textScaleAtom = atom(1);

/** A browser cannot tell, so there it is always true. */
export const screenReaderAtom = atom(false);

export const reducedMotionAtom = atom(false);

export const schemeAtom = atom((get): Scheme => {
  const { theme } = get(settingsAtom);
  return theme === 'system' ? get(systemSchemeAtom) : theme;
});

function readLook(): void {
  const { width, height } = Dimensions.get('window');
  store.set(systemSchemeAtom, Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');
  store.set(tabletAtom, Math.min(width, height) >= size.tabletFrom);
  store.set(textScaleAtom, readTextScale());
}

function dress(): void {
  dressShell(store.get(settingsAtom), palettes[store.get(schemeAtom)].page);
}

export function followAppearance(): void {
  const setScreenReader = (on: boolean): void => store.set(screenReaderAtom, on);
  const setReducedMotion = (on: boolean): void => store.set(reducedMotionAtom, on);
  readLook();
  Appearance.addChangeListener(readLook);
  Dimensions.addEventListener('change', readLook);
  store.sub(settingsAtom, dress);
  store.sub(schemeAtom, dress);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
  void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
}
