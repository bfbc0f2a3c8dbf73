import { DAY_MS, localDay, MINUTE_MS } from '@/lib/calendar';

import type { ReminderName, ReminderSettings } from './types';

const COMEBACK_DAYS = 3;

/** The phone refuses a time that has passed when the request reaches it. */
const LEAD_MS = 5_000;

export interface ZonedTime {
  at: number;
  /** Minutes ahead of UTC at any instant, since the clocks may change before a reminder is due. */
  utcOffsetAt: (instant: number) => number;
}

/** When each reminder is next due, or null if it is off. */
export type ReminderPlan = Record<ReminderName, number | null>;

function nextClockTime(time: string, { at, utcOffsetAt }: ZonedTime): number {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const offsetMs = (instant: number): number => utcOffsetAt(instant) * MINUTE_MS;
  for (let day = localDay({ at, utcOffset: utcOffsetAt(at) }); ; day++) {
    const onClock = day * DAY_MS + (hour * 60 + minute) * MINUTE_MS;
    const instant = onClock - offsetMs(onClock - offsetMs(onClock));
    // A time that a clock change skips waits a day, or the repeat would carry the wrong hour on.
    if (instant > at + LEAD_MS && instant + offsetMs(instant) === onClock) return instant;
  }
}

export function planReminders(settings: ReminderSettings, now: ZonedTime): ReminderPlan {
  return {
    daily: settings.reminderOn ? nextClockTime(settings.reminderTime, now) : null,
    comeback: settings.comebackOn ? now.at + COMEBACK_DAYS * DAY_MS : null,
  };
}
