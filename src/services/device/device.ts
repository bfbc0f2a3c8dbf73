import * as Haptics from 'expo-haptics';

import type { Moment } from '@/lib/calendar';

import { utcOffsetAt } from './timeZone';

export function readClock(): Moment {
  const at = Date.now();
  return { at, utcOffset: utcOffsetAt(at) };
}

export function tickHaptics(correct: boolean): void {
  void Haptics.impactAsync(correct ? Haptics.ImpactFeedbackStyle.Light : Haptics.ImpactFeedbackStyle.Medium);
}
