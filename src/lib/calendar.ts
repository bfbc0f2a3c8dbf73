export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** An instant, and the time zone that the device was in. */
export interface Moment {
  /** Milliseconds since 1970, UTC. */
  at: number;
  /** Minutes ahead of UTC: 60 in a Prague winter. */
  utcOffset: number;
}

/** A calendar date, as whole days since 1970-01-01. */
export type Day = number;

export function localDay({ at, utcOffset }: Moment): Day {
  return Math.floor((at + utcOffset * MINUTE_MS) / DAY_MS);
}

export function utcDay(at: number): Day {
  return Math.floor(at / DAY_MS);
}

/** The day as YYYY-MM-DD. */
export function isoDate(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}
