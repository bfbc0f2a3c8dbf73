import type { RecordingReminders } from './recordingReminders';

// Metro drops the require from a released build only if the condition is spelled out beside it.
const standIn: RecordingReminders | null =
  __DEV__ || process.env.EXPO_PUBLIC_STAND_INS === '1'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports
      new (require('./recordingReminders').RecordingReminders)()
    : null;

export const reminders = standIn;
export const reminderStandIn = standIn;

/** A browser shows no reminders, so there are no taps. */
export function registerReminderTaps(): void {}
