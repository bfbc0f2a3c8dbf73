import type { Settings } from '@/features/settings/settings';

export const REMINDER_NAMES = ['daily', 'comeback'] as const;
export type ReminderName = (typeof REMINDER_NAMES)[number];

/** `unasked`: the phone has not put its question yet, as on a new phone that a backup was brought to. */
export type Permission = 'granted' | 'denied' | 'unasked';

export type ReminderSettings = Pick<Settings, 'reminderOn' | 'reminderTime' | 'comebackOn'>;

export interface ReminderWords {
  title: string;
  body: string;
  /** What the phone's settings call this app's notifications. */
  channel: string;
}

export interface Reminders {
  /** May show the system's question. */
  requestPermission(): Promise<Permission>;
  /** Never asks. */
  checkPermission(): Promise<Permission>;
  /** Opens the phone's settings for this app: the system asks its question only once or twice. */
  openSettings(): Promise<void>;
  /** Replaces the one of this kind. `time` is the first instant; the daily one then repeats. */
  schedule(kind: ReminderName, time: number, words: ReminderWords): Promise<void>;
  cancel(kind: ReminderName): Promise<void>;
}
