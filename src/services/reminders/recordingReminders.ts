import type { Permission, ReminderName, Reminders, ReminderWords } from '@/features/reminders/types';
import type { StandInSwitch } from '@/features/standIn';

/** Stands in for the phone in tests and in the browser: it records, and shows nothing. */
export class RecordingReminders implements Reminders, StandInSwitch<Permission> {
  readonly label = 'Stand-in for the phone: permission is';
  readonly outcomes = ['granted', 'denied'] as const;
  outcome: Permission = 'granted';

  readonly calls: string[] = [];
  readonly scheduled = new Map<ReminderName, ReminderWords & { time: number }>();

  choose(outcome: Permission): void {
    this.outcome = outcome;
  }

  async requestPermission(): Promise<Permission> {
    this.calls.push('requestPermission');
    return this.outcome;
  }

  async checkPermission(): Promise<Permission> {
    return this.outcome;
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
