import { atom } from 'jotai';

import { planReminders } from '@/features/reminders/plan';
import { applyReminderPlan } from '@/features/reminders/reconcile';
import { REMINDER_NAMES, type ReminderName } from '@/features/reminders/types';
import { translatorFor } from '@/i18n/translator';
import { readClock } from '@/services/device/device';
import { utcOffsetAt } from '@/services/device/timeZone';
import { reminders } from '@/services/reminders';

import { foregroundAtom } from './clock';
import { showToast } from './overlays';
import { changeSettings, settingsAtom } from './settings';
import { store } from './store';

export { utcOffsetAt };
export { reminderStandIn } from '@/services/reminders';

export type ReminderToggle = 'reminderOn' | 'comebackOn';

export const hasReminders = reminders !== null;

/** A toggle was refused or switched off for want of permission, and the learner has yet to read why. */
export const remindersBlockedAtom = atom(false);

/** Reminders are on in the settings, as after an import, but this phone has never been asked to allow them. */
export const remindersOfferedAtom = atom(false);

const TOGGLES = { daily: 'reminderOn', comeback: 'comebackOn' } as const;

function switchOff(kinds: readonly ReminderName[]): Promise<void> {
  return changeSettings(Object.fromEntries(kinds.map((kind) => [TOGGLES[kind], false])));
}

/** Leaves a toggle on only if the phone holds its reminder, or the offer is showing. */
async function reconcile(): Promise<void> {
  if (!reminders) return;
  const permission = await reminders.checkPermission();
  const settings = store.get(settingsAtom);
  const wanted = settings.reminderOn || settings.comebackOn;
  store.set(remindersOfferedAtom, wanted && permission === 'unasked');
  if (permission === 'granted') store.set(remindersBlockedAtom, false);

  const t = translatorFor(settings.lang);
  const plan = planReminders(settings, { at: readClock().at, utcOffsetAt });
  const failed = await applyReminderPlan(reminders, plan, permission, t);
  if (failed.length > 0) {
    await switchOff(failed);
    showToast(t('notifications.failed'));
  } else if (wanted && permission === 'denied') {
    await switchOff(REMINDER_NAMES);
    store.set(remindersBlockedAtom, true);
    showToast(t('notifications.withdrawn'));
  }
}

let lastSync = Promise.resolve();

/** One at a time, but apart from the actions' queue: an answer must never wait for the phone's scheduler. */
function syncReminders(): void {
  // If the phone cannot even tell the permission, what it holds stands until the next open.
  lastSync = lastSync.then(reconcile).catch(console.warn);
}

async function askPermission(): Promise<boolean> {
  return (await reminders?.requestPermission().catch(() => 'denied')) === 'granted';
}

export async function switchReminder(toggle: ReminderToggle, on: boolean): Promise<void> {
  const refused = on && !(await askPermission());
  store.set(remindersBlockedAtom, refused);
  if (!refused) await changeSettings({ [toggle]: on });
}

export async function answerReminderOffer(accepted: boolean): Promise<void> {
  store.set(remindersOfferedAtom, false);
  if (!accepted) return switchOff(REMINDER_NAMES);
  await askPermission();
  syncReminders();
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
