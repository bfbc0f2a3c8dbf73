/** A browser's `Date` follows the device into a new time zone. */
export function utcOffsetAt(instant: number): number {
  return -new Date(instant).getTimezoneOffset();
}
