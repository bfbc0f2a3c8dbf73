import { DAY_MS } from '@/lib/calendar';

import { rightReply } from '../../../../tools/testing/player';
import { card, FLAGS, knowing, NOON, Student } from '../../../../tools/testing/student';
import { dayPlan } from '../day/plan';
import { currentStreak } from '../day/streak';

const streakOf = (student) => currentStreak(student.state, student.now);

/** Takes a lesson at a local time such as 2027-03-01T09:00+09:00, and gives the streak after it. */
function lessonAt(student, time) {
  const [, sign, hours] = time.match(/([+-])(\d\d):00$/);
  student.at = Date.parse(time);
  student.utcOffset = Number(sign + hours) * 60;
  student.play(knowing(student, []));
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
  student.play(knowing(student, []));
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
  expect(student.state.progress.today.taught).toBeLessThanOrEqual(6);
  expect(Object.keys(student.state.cards).length).toBeLessThanOrEqual(6);
  expect(lessonAt(student, '2027-03-04T22:00-08:00')).toBe(2);
  // The flight home swallows the 5th.
  expect(lessonAt(student, '2027-03-06T20:00+09:00')).toBe(3);
});

test.each([365, -365])(
  'a clock wrong by %i days and then corrected costs no streak and strands no flag',
  (days) => {
    const student = new Student({
      cards: FLAGS.slice(0, 6).map((iso2) =>
        card(iso2, { stability: 10, lastCorrectStreak: 2, dueAt: NOON + 4 * DAY_MS }),
      ),
    });
    for (let day = 0; day < 3; day++) student.wait(1) && student.play(rightReply, { screens: 4 });
    student.wait(days);
    student.play(knowing(student, []));
    student.wait(1 - days);

    expect(streakOf(student)).toBe(3);
    for (const { dueAt, stability, missedAt } of Object.values(student.state.cards)) {
      expect(dueAt).toBeLessThanOrEqual(student.at + stability * DAY_MS + 1);
      expect(Math.max(...missedAt)).toBeLessThanOrEqual(student.at);
    }
    expect(student.plan.done).toBe(false);
    student.play();
    expect(streakOf(student)).toBe(4);
  },
);

test('a clock that falls years behind leaves the dates of awards alone', () => {
  const student = new Student();
  student.play();
  const { awards } = student.state;
  student.wait(-3650);
  expect(awards).not.toEqual([]);
  expect(student.state.awards).toEqual(awards);
});
