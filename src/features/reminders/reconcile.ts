import type { TFunction } from 'i18next';

import type { ReminderPlan } from './plan';
import { type Permission, REMINDER_NAMES, type ReminderName, type Reminders } from './types';

/** Makes the phone hold exactly the plan, or nothing without permission. Returns those that it failed to set. */
export async function applyReminderPlan(
  reminders: Reminders,
  plan: ReminderPlan,
  permission: Permission,
  t: TFunction,
): Promise<ReminderName[]> {
  const failed: ReminderName[] = [];
  for (const kind of REMINDER_NAMES) {
    const time = plan[kind];
    if (time === null || permission !== 'granted') {
      // The next open cancels it again.
      await reminders.cancel(kind).catch(console.warn);
    } else {
      const words = {
        title: t(`reminders.${kind}.title`),
        body: t(`reminders.${kind}.body`),
        channel: t('reminders.channel'),
      };
      await reminders.schedule(kind, time, words).catch(() => failed.push(kind));
    }
  }
  return failed;
}
