import { getCalendars } from 'expo-localization';

import { MINUTE_MS } from '@/lib/calendar';

let zone: string | null | undefined;
let wallClock: Intl.DateTimeFormat | undefined;

/**
 * Minutes ahead of UTC at an instant, in the zone that the phone is in now. Hermes's `Date` keeps the zone that it
 * started in, so after travel the offset is read from a new `Intl` format, which asks the system.
 */
export function utcOffsetAt(instant: number): number {
  const [{ timeZone }] = getCalendars();
  if (zone !== undefined && zone !== timeZone) {
    // It is not told the zone: on iOS, Hermes refuses some names that the system itself reports.
    wallClock = new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  }
  zone = timeZone;
  if (!wallClock) return -new Date(instant).getTimezoneOffset();
  const [month = 1, day, year = 0, hour, minute] = wallClock.format(instant).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}
