import * as fc from 'fast-check';

import { planReminders } from '@/features/reminders/plan';
import { applyReminderPlan } from '@/features/reminders/reconcile';
import { DAY_MS } from '@/lib/calendar';

import { RecordingReminders } from './recordingReminders';

const ZONES = [
  'Europe/Prague',
  'America/Los_Angeles',
  'Asia/Tokyo',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
];
const formats = Object.fromEntries(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
  ]),
);
const clockIn = (zone, at) => formats[zone].format(at);
const zoned = (zone, at) => ({
  at,
  utcOffsetAt: (instant) => Math.round((Date.parse(`${clockIn(zone, instant)}Z`) - instant) / 60_000),
});

const OFF = { reminderOn: false, reminderTime: '18:00', comebackOn: false };
const DAILY = { ...OFF, reminderOn: true };
const BOTH = { ...DAILY, comebackOn: true };

function open(phone, settings, utc, zone = 'Europe/Prague', language = 'en') {
  const plan = planReminders(settings, zoned(zone, Date.parse(utc)));
  return applyReminderPlan(phone, plan, phone.outcome, (key) => `${language}:${key}`);
}

test('18:00 across a clock change, travel and a change of language is exactly one reminder, at 18:00 local', async () => {
  const phone = new RecordingReminders();
  const held = (zone) => [...phone.scheduled.values()].map(({ time, title }) => [clockIn(zone, time), title]);

  await open(phone, DAILY, '2027-03-27T19:00Z');
  expect(held('Europe/Prague')).toEqual([['2027-03-28 18:00:00', 'en:reminders.daily.title']]);

  await open(phone, DAILY, '2027-03-29T17:00Z', 'America/Los_Angeles');
  expect(held('America/Los_Angeles')).toEqual([['2027-03-29 18:00:00', 'en:reminders.daily.title']]);

  await open(phone, DAILY, '2027-03-29T17:01Z', 'America/Los_Angeles', 'cs');
  expect(held('America/Los_Angeles')).toEqual([['2027-03-29 18:00:00', 'cs:reminders.daily.title']]);
});

test('the daily reminder is the next time that the local clock shows the chosen time', () => {
  const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), instants, fc.nat(24 * 60 - 1), (zone, at, minutes) => {
      const reminderTime = new Date(minutes * 60_000).toISOString().slice(11, 16);
      const { daily } = planReminders({ ...DAILY, reminderTime }, zoned(zone, at));
      expect(clockIn(zone, daily).slice(11)).toBe(`${reminderTime}:00`);
      expect(daily).toBeGreaterThan(at);
      expect(daily - at).toBeLessThan((25.1 / 24) * DAY_MS);
    }),
    { seed: 6, numRuns: 300 },
  );
});

test.each([
  ['a time that the clock change skips waits a day', '02:30', '2027-03-27T20:00Z', '2027-03-29 02:30:00'],
  ['a time only a moment away waits a day', '18:00', '2027-01-05T16:59:59.990Z', '2027-01-06 18:00:00'],
])('%s', (_, reminderTime, utc, expected) => {
  const { daily } = planReminders({ ...DAILY, reminderTime }, zoned('Europe/Prague', Date.parse(utc)));
  expect(clockIn('Europe/Prague', daily)).toBe(expected);
});

test('each open moves the single comeback note to three days ahead', async () => {
  const phone = new RecordingReminders();
  await open(phone, { ...OFF, comebackOn: true }, '2027-01-05T10:00Z');
  await open(phone, { ...OFF, comebackOn: true }, '2027-01-07T15:00Z');
  expect([...phone.scheduled].map(([kind, { time }]) => [kind, time])).toEqual([
    ['comeback', Date.parse('2027-01-10T15:00Z')],
  ]);
});

test('switching off cancels both, and reconciling never asks for permission', async () => {
  const phone = new RecordingReminders();
  await open(phone, BOTH, '2027-01-05T10:00Z');
  expect(await open(phone, OFF, '2027-01-05T10:01Z')).toEqual([]);
  expect(phone.calls).toEqual(['schedule daily', 'schedule comeback', 'cancel daily', 'cancel comeback']);
});

test('withdrawn permission cancels both', async () => {
  const phone = new RecordingReminders();
  await open(phone, BOTH, '2027-01-05T10:00Z');
  phone.choose('denied');
  await open(phone, BOTH, '2027-01-06T10:00Z');
  expect(phone.scheduled.size).toBe(0);
});

test('a reminder that the phone refuses is named, and the other is still set', async () => {
  const phone = new RecordingReminders();
  jest.spyOn(phone, 'schedule').mockRejectedValueOnce(new Error('Busy'));
  expect(await open(phone, BOTH, '2027-01-05T10:00Z')).toEqual(['daily']);
  expect([...phone.scheduled.keys()]).toEqual(['comeback']);
});
