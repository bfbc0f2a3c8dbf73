import { followReminders } from './reminders';
import { followTips } from './tips';
import { followWidgets } from './widgets';

/** Call it once, after the database has opened. */
export function startPhoneServices(): void {
  followReminders();
  followTips();
  followWidgets();
}
