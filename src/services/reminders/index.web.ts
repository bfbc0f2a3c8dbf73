/** A browser has no reminders. In development and in the test build, Metro puts `standIn.ts` in this file's place. */
export const reminders = null;
export const reminderStandIn = null;

export function registerReminderTaps(): void {}
