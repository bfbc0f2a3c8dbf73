import { atom } from 'jotai';

import { planReminders } from '@/features/reminders/plan';
import { applyReminderPlan } from '@/features/reminders/reconcile';
import { i18n, translatorFor } from '@/i18n/translator';
import { readClock } from '@/services/device/device';
import { reminders } from '@/services/reminders';

import { foregroundAtom } from './clock';
import { showToast } from './overlays';
import { changeSettings, settingsAtom } from './settings';
import { store } from './store';

export { reminderStandIn } from '@/services/reminders';

export type ReminderToggle = 'reminderOn' | 'comebackOn';

export const hasReminders = reminders !== null;

/** A toggle was refused or switched off for want of permission, and the learner has yet to read why. */
export const remindersBlockedAtom = atom(false);

const utcOffsetAt = (instant: number): number => -new Date(instant).getTimezoneOffset();

async function reconcile(): Promise<void> {
  if (!reminders) return;
  const settings = store.get(settingsAtom);
  const t = translatorFor(settings.lang);
  const plan = planReminders(settings, { at: readClock().at, utcOffsetAt });
  if ((await applyReminderPlan(reminders, plan, t)) === 'inStep') return;
  await changeSettings({ reminderOn: false, comebackOn: false });
  store.set(remindersBlockedAtom, true);
  showToast(t('notifications.withdrawn'));
}

let lastSync = Promise.resolve();

/** One at a time, but apart from the actions' queue: an answer must never wait for the phone's scheduler. */
function syncReminders(): void {
  lastSync = lastSync.then(reconcile).catch(() => showToast(i18n.t('notifications.failed')));
}

/** The only place that asks for permission. */
export async function switchReminder(toggle: ReminderToggle, on: boolean): Promise<void> {
  const refused = on && (await reminders?.requestPermission().catch(() => 'denied')) !== 'granted';
  store.set(remindersBlockedAtom, refused);
  if (!refused) await changeSettings({ [toggle]: on });
}

export function openReminderSettings(): void {
  store.set(remindersBlockedAtom, false);
  void reminders?.openSettings();
}

/** Each open moves the comeback note, follows a new time zone and notices withdrawn permission. */
export function followReminders(): void {
  syncReminders();
  store.sub(settingsAtom, syncReminders);
  store.sub(foregroundAtom, () => {
    if (store.get(foregroundAtom)) syncReminders();
  });
}
