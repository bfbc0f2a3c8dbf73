import { isoDate, localDay, utcDay } from './calendar';

const at = Date.parse('2027-03-01T23:30:00Z');

test('one instant falls on different local days, and on one UTC day', () => {
  expect(isoDate(localDay({ at, utcOffset: 60 }))).toBe('2027-03-02');
  expect(isoDate(localDay({ at, utcOffset: -480 }))).toBe('2027-03-01');
  expect(isoDate(utcDay(at))).toBe('2027-03-01');
});
