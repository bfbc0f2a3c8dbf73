import type { Permission, ReminderName, Reminders, ReminderWords } from '@/features/reminders/types';
import type { StandInSwitch } from '@/features/standIn';

type Answer = Exclude<Permission, 'unasked'>;

/** Stands in for the phone in tests and in the browser: it records, and shows nothing. */
export class RecordingReminders implements Reminders, StandInSwitch<Answer> {
  readonly label = 'Stand-in for the phone: once asked, permission is';
  readonly outcomes = ['granted', 'denied'] as const;
  outcome: Answer = 'granted';

  readonly calls: string[] = [];
  readonly scheduled = new Map<ReminderName, ReminderWords & { time: number }>();

  /** `phone` remembers that it has put its question. */
  constructor(readonly phone = { asked: false }) {}

  choose(outcome: Answer): void {
    this.outcome = outcome;
  }

  async requestPermission(): Promise<Permission> {
    this.calls.push('requestPermission');
    this.phone.asked = true;
    return this.outcome;
  }

  async checkPermission(): Promise<Permission> {
    return this.phone.asked ? this.outcome : 'unasked';
  }

  async openSettings(): Promise<void> {
    this.calls.push('openSettings');
  }

  async schedule(kind: ReminderName, time: number, words: ReminderWords): Promise<void> {
    this.calls.push(`schedule ${kind}`);
    this.scheduled.set(kind, { ...words, time });
  }

  async cancel(kind: ReminderName): Promise<void> {
    this.calls.push(`cancel ${kind}`);
    this.scheduled.delete(kind);
  }
}
