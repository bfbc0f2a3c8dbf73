import type { TFunction } from 'i18next';

import type { ReminderPlan } from './plan';
import { REMINDER_NAMES, type Reminders } from './types';

/** Makes the phone hold exactly the plan. Without permission it holds nothing, and the result says so. */
export async function applyReminderPlan(
  reminders: Reminders,
  plan: ReminderPlan,
  t: TFunction,
): Promise<'inStep' | 'permissionMissing'> {
  const wanted = REMINDER_NAMES.some((kind) => plan[kind] !== null);
  const blocked = wanted && (await reminders.checkPermission()) === 'denied';
  for (const kind of REMINDER_NAMES) {
    const time = plan[kind];
    if (time === null || blocked) {
      await reminders.cancel(kind);
    } else {
      await reminders.schedule(kind, time, {
        title: t(`reminders.${kind}.title`),
        body: t(`reminders.${kind}.body`),
        channel: t('reminders.channel'),
      });
    }
  }
  return blocked ? 'permissionMissing' : 'inStep';
}
