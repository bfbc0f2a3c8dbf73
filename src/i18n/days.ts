import type { TFunction } from 'i18next';

/** "today", "tomorrow" or "in 5 days". */
export function daysAhead(days: number, t: TFunction): string {
  if (days <= 0) return t('when.today');
  return days === 1 ? t('when.tomorrow') : t('when.inDays', { count: days });
}
