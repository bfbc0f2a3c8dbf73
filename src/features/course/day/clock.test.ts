import * as fc from 'fast-check';

import { DAY_MS, localDay } from '@/lib/calendar';

import { rightReply } from '../../../../tools/testing/player';
import {
  card,
  cardsOf,
  FLAGS,
  NOON,
  NOTHING,
  RESTING,
  RIPE,
  Student,
} from '../../../../tools/testing/student';
import { outlookOf } from './known';
import { nemesisList } from './nemesis';
import { dayPlan } from './plan';
import { currentStreak } from './streak';

/** Days from 2027 back to 2001, where a flat battery leaves a clock. */
const FLAT_BATTERY = -9555;

const dueFlags = ({ state, now }) =>
  Object.keys(state.cards).filter((iso2) => outlookOf(state, state.cards[iso2], now).returnsIn === 0);
const streakOf = (student) => currentStreak(student.state, student.now);

/** Takes a lesson at a local time such as 2027-03-01T09:00+09:00, and gives the streak after it. */
function lessonAt(student, time) {
  const [, sign, hours] = time.match(/([+-])(\d\d):00$/);
  student.at = Date.parse(time);
  student.utcOffset = Number(sign + hours) * 60;
  student.play(student.knowing([]));
  return streakOf(student);
}

const streaksAfter = (...times) => {
  const student = new Student();
  return times.map((time) => lessonAt(student, time));
};

test('the streak counts days running, stands through the next day, and then ends', () => {
  const student = new Student();
  expect(streakOf(student)).toBe(0);
  const streaks = [0, 0, 1, 1].map((days) => student.wait(days) && student.play() && streakOf(student));
  expect(streaks).toEqual([1, 1, 2, 3]);
  student.wait(1);
  expect(streakOf(student)).toBe(3);
  student.wait(1);
  expect(streakOf(student)).toBe(0);
  student.play();
  expect(streakOf(student)).toBe(1);
});

test('left open overnight, the plan shows the new day without any event', () => {
  const student = new Student();
  student.play(student.knowing([]));
  expect(student.plan.done).toBe(true);
  const morning = dayPlan(student.state, { at: student.at + 0.8 * DAY_MS, utcOffset: 0 });
  expect(morning).toMatchObject({ done: false, newLeft: student.state.params.newPerDay });
});

test('23- and 25-hour days count once each', () => {
  expect(streaksAfter('2027-03-27T23:50+01:00', '2027-03-28T23:50+02:00', '2027-03-29T00:10+02:00')).toEqual([
    1, 2, 3,
  ]);
  expect(
    streaksAfter(
      '2027-10-30T00:10+02:00',
      '2027-10-31T00:10+02:00',
      '2027-10-31T23:50+01:00',
      '2027-11-01T23:50+01:00',
    ),
  ).toEqual([1, 2, 2, 3]);
});

test('Tokyo to Los Angeles and back: no day counted twice, and no streak lost', () => {
  const student = new Student();
  expect(lessonAt(student, '2027-03-03T00:30+09:00')).toBe(1);
  expect(lessonAt(student, '2027-03-02T19:00-08:00')).toBe(1);
  expect(lessonAt(student, '2027-03-03T19:00-08:00')).toBe(1);
  expect(student.state.today.taught).toBeLessThanOrEqual(6);
  expect(Object.keys(student.state.cards).length).toBeLessThanOrEqual(6);
  expect(lessonAt(student, '2027-03-04T22:00-08:00')).toBe(2);
  // The flight home swallows the 5th.
  expect(lessonAt(student, '2027-03-06T20:00+09:00')).toBe(3);
});

test('Auckland at 08:00, then Honolulu nine hours later: no answered flag is due again', () => {
  const student = new Student();
  lessonAt(student, '2027-01-10T08:00+13:00');
  Object.assign(student, { at: Date.parse('2027-01-09T18:00-10:00'), utcOffset: -600 });
  expect(student.plan).toMatchObject({ allDue: 0, newLeft: 0, done: true });
});

test('a flight east into the next date starts no new day within hours', () => {
  const student = new Student();
  lessonAt(student, '2027-01-09T09:00-10:00');
  Object.assign(student, { at: Date.parse('2027-01-10T17:00+13:00'), utcOffset: 780 });
  expect(student.plan).toMatchObject({ allDue: 0, newLeft: 0, done: true });
});

const anyOpens = fc.array(
  fc.record({
    days: fc.oneof(
      fc.integer({ min: -4, max: 4 }),
      fc.constantFrom(0.5, 40, 365, -365, FLAT_BATTERY, 30_000),
    ),
    utcOffset: fc.constantFrom(0, 330, 780, 840, -600, -720),
    looksAt: fc.constantFrom('tick', 'startLesson', 'learnMore', 'startFix', 'startScan'),
  }),
  { maxLength: 4 },
);

/** Opens the app on each clock without answering, and puts the clock back. */
function openOn(student, opens) {
  const { now } = student;
  const records = opens.flatMap(({ days, utcOffset, looksAt }) => {
    Object.assign(student, { at: now.at + days * DAY_MS, utcOffset });
    return [student.send({ type: looksAt }), student.send({ type: 'leave' })];
  });
  Object.assign(student, now);
  return records;
}

test('after 30 days of lessons, any run of opens on any clocks stores nothing and changes nothing', () => {
  const veteran = Student.after({ days: 30 });
  expect(streakOf(veteran)).toBe(30);
  expect(nemesisList(veteran.state, veteran.now)).toHaveLength(5);
  const property = fc.property(anyOpens, (opens) => {
    const student = veteran.fork();
    for (const records of openOn(student, opens)) expect(records).toEqual(NOTHING);
    expect(student.state).toEqual(veteran.state);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('on a clock set to 2001, Home shows the course as it was left', () => {
  const student = Student.after({ days: 10 });
  student.meetGoal();
  const view = () => [
    student.plan.done,
    dueFlags(student),
    streakOf(student),
    nemesisList(student.state, student.now),
  ];
  const before = view();
  student.wait(FLAT_BATTERY);
  expect(view()).toEqual(before);
});

test('a lesson on every real day keeps the streak through travel and wrong clocks, and no answered flag is due again', () => {
  const anyDay = fc.record({
    hour: fc.integer({ min: 7, max: 21 }),
    fliesBy: fc.constantFrom(0, 0, 0, 60, -60, 540, -540),
    opens: anyOpens,
  });
  const property = fc.property(fc.nat(), fc.array(anyDay, { minLength: 4, maxLength: 7 }), (seed, days) => {
    const student = new Student({ seed, params: { lessonLength: 6 } });
    days.forEach(({ hour, fliesBy, opens }, index) => {
      student.at = NOON + index * DAY_MS + ((hour - 12) * 60 - student.utcOffset) * 60_000;
      student.play(student.rightOn(0.8));
      const { asked } = student.summary;
      expect(streakOf(student)).toBe(index + 1);
      openOn(student, opens);
      student.utcOffset = Math.max(-600, Math.min(780, student.utcOffset + fliesBy));
      expect(streakOf(student)).toBe(index + 1);
      expect(dueFlags(student).filter((iso2) => asked.includes(iso2))).toEqual([]);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 15 });
});

test("lessons taken on wrong clocks all count once the clock is right, and the course's time never runs backwards", () => {
  const anySpell = fc.record({
    offBy: fc.constantFrom(3, 30, 365, 5000, -5, -30, -365, FLAT_BATTERY),
    wrongDays: fc.integer({ min: 1, max: 3 }),
    rightDays: fc.integer({ min: 1, max: 2 }),
  });
  const property = fc.property(fc.array(anySpell, { minLength: 1, maxLength: 3 }), (spells) => {
    const student = new Student({ params: { lessonLength: 5 } });
    let realDays = 0;
    const lessons = (count, offBy) => {
      for (let day = 0; day < count; day++) {
        student.at = NOON + (realDays++ + offBy) * DAY_MS;
        student.play();
      }
    };
    lessons(2, 0);
    for (const { offBy, wrongDays, rightDays } of spells) {
      lessons(wrongDays, offBy);
      const { asked } = student.summary;
      student.wait(-offBy);
      if (offBy > 0) expect(dueFlags(student).filter((iso2) => asked.includes(iso2))).toEqual([]);
      lessons(rightDays, 0);
      expect(streakOf(student)).toBe(realDays);
    }
    const times = student.log.map(({ at }) => at);
    expect(times).toEqual(times.toSorted((a, b) => a - b));
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test.each([365, -365])(
  'after a lesson on a clock wrong by %i days, the days go on and no flag is stranded',
  (days) => {
    const student = new Student({ params: { newPerDay: 3 } });
    for (let day = 0; day < 3; day++) student.wait(1) && student.play(student.knowing([]));
    student.wait(1 + days);
    student.play(student.knowing([]));
    student.wait(1 - days);
    expect(streakOf(student)).toBe(4);
    student.play(student.knowing([]));
    student.wait(1);
    expect(student.plan).toMatchObject({ done: false, newLeft: 3, daysAway: 1 });
    student.wait(200);
    expect(dueFlags(student)).toEqual(expect.arrayContaining(student.summary.fresh));
  },
);

function oneAnswerFromStamp() {
  const cards = [
    card('BR', { ...RIPE, ...RESTING }),
    ...cardsOf(FLAGS.filter((iso2) => iso2 !== 'BR').slice(0, 9)),
  ];
  return new Student({ cards, params: { newPerDay: 0 } });
}
const stampOf = ({ state }) => state.awards.find(({ id }) => id === 'stamp:BR');

test('an award from a clock that ran ahead loses its future date with the next answer', () => {
  const student = oneAnswerFromStamp();
  student.play(rightReply, { screens: 1 });
  student.wait(365);
  student.play();
  expect(stampOf(student).earnedDay).toBe(localDay(student.now));
  student.wait(-364);
  student.play();
  for (const { earnedAt, earnedDay } of student.state.awards) {
    expect(earnedAt).toBeLessThanOrEqual(student.at);
    expect(earnedDay).toBe(localDay(student.now));
  }
});

test('a stamp keeps the date of the place where it was earned', () => {
  const student = oneAnswerFromStamp();
  lessonAt(student, '2027-03-20T08:00+13:00');
  lessonAt(student, '2027-03-19T18:00-10:00');
  expect(stampOf(student).earnedDay).toBe(Date.parse('2027-03-20') / DAY_MS);
});

test('a clock that falls years behind leaves the dates of awards alone', () => {
  const student = new Student();
  student.play();
  const { awards } = student.state;
  student.wait(-3650);
  student.play();
  expect(awards).not.toEqual([]);
  expect(student.state.awards.slice(0, awards.length)).toEqual(awards);
});

test('after a lesson on a clock that ran ahead, the day stays done and the next real day has a goal', () => {
  const student = new Student();
  student.play();
  student.wait(365);
  student.meetGoal();
  student.wait(-364);
  expect(student.plan).toMatchObject({ done: true, due: 0 });
  for (let day = 1; day <= 2; day++) {
    student.wait(1);
    expect(student.plan.done).toBe(false);
  }
});
