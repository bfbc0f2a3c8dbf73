import { useAtomValue } from 'jotai';

import { type DailyAttempt, timeLeft } from '@/features/daily/attempt';
import { hoursAndMinutes } from '@/features/daily/schedule';
import { useTranslation } from '@/i18n/useTranslation';
import { minuteAtom } from '@/state/daily';

/** How long the game can still be opened, in words. Null once it has given way to the next. */
export function useTimeLeft(attempt: DailyAttempt): string | null {
  const { t } = useTranslation();
  const left = timeLeft(attempt, useAtomValue(minuteAtom));
  return left && t(left.overtime ? 'daily.extraTime' : 'daily.timeLeft', hoursAndMinutes(left.ms));
}
