import * as Haptics from 'expo-haptics';

import type { Moment } from '@/lib/calendar';

export function readClock(): Moment {
  const date = new Date();
  return { at: date.getTime(), utcOffset: -date.getTimezoneOffset() };
}

export function tickHaptics(correct: boolean): void {
  void Haptics.impactAsync(correct ? Haptics.ImpactFeedbackStyle.Light : Haptics.ImpactFeedbackStyle.Medium);
}
