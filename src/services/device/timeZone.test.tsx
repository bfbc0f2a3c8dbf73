import { getCalendars } from 'expo-localization';

import { readClock } from './device';
import { utcOffsetAt } from './timeZone';

const { DateTimeFormat } = Intl;

/** As under Hermes: the system and each new format know the zone, and `Date` stays where it started. */
function travelTo(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  return jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
}

test('the clock follows the phone from zone to zone, and through a clock change there', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T10:00:30.500Z'), doNotFake: ['Intl'] });
  const formats = travelTo('Europe/Prague');
  readClock();
  expect(formats).not.toHaveBeenCalled();

  for (const [zone, january, july] of [
    ['Pacific/Auckland', 780, 720],
    ['Pacific/Honolulu', -600, -600],
    ['Asia/Kathmandu', 345, 345],
    ['Europe/Prague', 60, 120],
  ]) {
    travelTo(zone);
    expect([readClock().utcOffset, utcOffsetAt(Date.parse('2027-07-01'))]).toEqual([january, july]);
  }
  expect(formats).toHaveBeenCalledTimes(4);
});
