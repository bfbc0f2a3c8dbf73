import { atom } from 'jotai';
import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';

import { dressShell, readTextScale } from '@/services/device/shell';
import { latinAtom, schemeAtom, tabletAtom, textScaleAtom } from '@/theme/look';
import { palettes } from '@/theme/palette';
import { size } from '@/theme/tokens';

import { settingsAtom } from './settings';
import { store } from './store';

/** A browser cannot tell, so there it is always true. */
export const screenReaderAtom = atom(false);

export const reducedMotionAtom = atom(false);

function readLook(): void {
  const { width, height } = Dimensions.get('window');
  const { theme, lang } = store.get(settingsAtom);
  const systemScheme = Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
  store.set(schemeAtom, theme === 'system' ? systemScheme : theme);
  store.set(latinAtom, lang !== 'ja' && lang !== 'ko');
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
  store.sub(settingsAtom, readLook);
  store.sub(settingsAtom, dress);
  store.sub(schemeAtom, dress);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
  void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
}
