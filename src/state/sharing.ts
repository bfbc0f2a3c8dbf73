import type { HostInstance } from 'react-native';

import { type DailyAttempt, shareGrid } from '@/features/daily/attempt';
import { dateFormat } from '@/i18n/dates';
import { i18n } from '@/i18n/translator';
import { sharing } from '@/services/sharing/sharing';
import type { ShareOutcome } from '@/services/sharing/types';

import { showToast } from './overlays';
import { languageAtom } from './settings';
import { store } from './store';

/** Time enough for a sheet to cover the button. One that never answers holds up the next no longer. */
const OPENING_MS = 3000;

let busyUntil = 0;

/** One at a time: the system refuses a second sheet, which would look like a failure. */
async function share(open: () => Promise<ShareOutcome>): Promise<void> {
  if (performance.now() < busyUntil) return;
  busyUntil = performance.now() + OPENING_MS;
  const outcome = await open().catch(() => 'failed' as const);
  busyUntil = 0;
  if (outcome !== 'offered') showToast(i18n.t(`sharing.${outcome}`));
}

/** The date and the squares, never the country. */
export function shareDaily(attempt: DailyAttempt): Promise<void> {
  const date = dateFormat(store.get(languageAtom), 'UTC').format(Date.parse(attempt.date));
  return share(() => sharing.shareText(i18n.t('daily.shareText', { date, grid: shareGrid(attempt) })));
}

export function shareMindCard(card: HostInstance): Promise<void> {
  return share(() => sharing.sharePicture(card, { title: i18n.t('more.mindCard'), fileName: 'mind-card' }));
}
