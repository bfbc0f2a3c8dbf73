import { atom } from 'jotai';

import { nemesisList } from '@/features/course';
import { widgetSnapshot } from '@/features/widget/snapshot';
import { translatorFor } from '@/i18n/translator';
import { utcDay } from '@/lib/calendar';
import { readClock } from '@/services/device/device';
import { publishWidgets } from '@/services/widgets';

import { foregroundAtom, nowAtom } from './clock';
import { courseAtom } from './course';
import { recentAttemptsAtom } from './daily';
import { settingsAtom } from './settings';
import { store } from './store';

/** The app can be left in the middle of a lesson. */
const latestCardsAtom = atom((get) => get(courseAtom).cards);
const utcDayAtom = atom((get) => utcDay(get(nowAtom).at));

/** Widgets are seen once the app is left, so they are written then, and never while questions are answered. */
export function followWidgets(): void {
  const publish = publishWidgets;
  if (!publish) return;
  let stale = true;

  const publishIfAway = (): void => {
    if (!stale || store.get(foregroundAtom)) return;
    stale = false;
    const { lang, theme } = store.get(settingsAtom);
    const now = readClock();
    const snapshot = widgetSnapshot({
      at: now.at,
      language: lang,
      theme,
      t: translatorFor(lang),
      random: Math.random,
      attempts: store.get(recentAttemptsAtom),
      nemesisAt: (at) => nemesisList(store.get(courseAtom), { ...now, at }),
    });
    // The widgets keep their last snapshot, and the next leaving tries again.
    publish(snapshot).catch(() => (stale = true));
  };

  store.sub(foregroundAtom, publishIfAway);
  for (const source of [settingsAtom, latestCardsAtom, recentAttemptsAtom, utcDayAtom]) {
    store.sub(source, () => {
      stale = true;
      publishIfAway();
    });
  }
}
