import * as fc from 'fast-check';

import { countryOf } from '@/countries/catalog';
import { DAY_MS } from '@/lib/calendar';

import { rightReply } from '../../../../tools/testing/player';
import { card, cardsOf, FLAGS, NOON, RESTING, Student, wrongReply } from '../../../../tools/testing/student';
import { recall } from '../learner/estimate';
import { outlookOf } from './known';
import { dayPlan } from './plan';

const withDue = (count, params = {}) => new Student({ cards: cardsOf(FLAGS.slice(0, count)), params });
const outlooks = ({ state, now }) =>
  Object.values(state.cards).map((each) => ({ ...each, ...outlookOf(state, each, now) }));

let veteran;
beforeAll(() => {
  veteran = Student.after({ days: 20 });
});

describe('what is due', () => {
  test('is whatever has reached its date or would be under the target tomorrow, and nothing else', () => {
    const student = veteran.fork();
    student.wait(3);
    const midnight = (Math.floor(student.at / DAY_MS) + 1) * DAY_MS;
    const cards = outlooks(student);
    const tomorrow = (iso2) => midnight + (student.state.traces[iso2].seenAt % DAY_MS);
    const hasFaded = ({ iso2 }) => recall(student.state, countryOf(iso2), tomorrow(iso2)) < 0.9;
    expect(cards.some((each) => each.dueAt >= midnight && hasFaded(each))).toBe(true);
    for (const each of cards) expect(each.returnsIn === 0).toBe(each.dueAt < midnight || hasFaded(each));
  });

  test('is the same for Home, the forecast and "comes back in"', () => {
    const student = veteran.fork();
    student.send({ type: 'setParam', param: 'reviewCap', value: 300 });
    while (student.plan.due > 0) student.play();
    const returning = (days) => outlooks(student).filter(({ returnsIn }) => returnsIn === days).length;
    const { forecast, nextReturn } = student.plan;
    expect(forecast).toEqual([1, 2, 3, 4, 5, 6, 7].map(returning));
    const inDays = forecast.findIndex((count) => count > 0) + 1;
    const count = forecast[inDays - 1];
    expect(nextReturn).toEqual({ inDays, count });
    student.wait(inDays);
    expect([student.plan.due, returning(0)]).toEqual([count, count]);
  });

  test('does not multiply while the reviews are done, however badly they go', () => {
    const student = veteran.fork();
    student.send({ type: 'setParam', param: 'newPerDay', value: 0 });
    const screens = [...student.play(wrongReply), ...student.play(wrongReply)];
    const counts = screens.map(({ shownIn }) => dayPlan(shownIn, student.now).allDue);
    expect(counts[0]).toBeGreaterThan(0);
    expect(counts).toEqual(counts.toSorted((a, b) => b - a));
  });

  test('never includes a flag that was answered today, right or wrong', () => {
    const student = new Student();
    student.play(wrongReply);
    student.wait(0.45);
    expect(student.plan.allDue).toBe(0);
    student.wait(0.1);
    expect(student.plan.allDue).toBe(5);
  });

  test('grows at once with a higher target', () => {
    const [low, high] = [0.8, 0.95].map((value) => {
      const student = veteran.fork();
      student.send({ type: 'setParam', param: 'targetRetention', value });
      return student.plan.allDue;
    });
    expect(high).toBeGreaterThan(low);
  });
});

describe("the day's goal", () => {
  test.each([
    [0, 0, 0],
    [0, 20, 1],
    [1, 0, 1],
    [10, 20, 1],
    [20, 0, 2],
    [20, 20, 2],
    [150, 5, 3],
  ])('for %i reviews and %i new flags is %i lessons, and each takes one off', (due, newPerDay, goal) => {
    const student = withDue(due, { newPerDay });
    for (let left = goal; left > 0; left--) {
      expect(student.plan).toMatchObject({ goal, lessons: left, done: false });
      student.play();
    }
    expect(student.plan).toMatchObject({ goal, lessons: 0, done: true });
  });

  test('is not moved by a lesson that was left, and once met leaves the rest on offer', () => {
    const student = withDue(100);
    student.play(rightReply, { screens: 5 });
    student.send({ type: 'leave' });
    expect(student.plan.lessons).toBe(3);
    student.meetGoal();
    expect(student.plan).toMatchObject({ done: true, due: 10 });
  });

  test('shrinks when nothing is left to do, and stays so when more turns up', () => {
    const student = new Student({
      cards: [card('JP'), ...cardsOf(['BR', 'CA'], RESTING)],
      params: { newPerDay: 0 },
    });
    student.play(rightReply, { screens: 1 });
    student.send({ type: 'leave' });
    expect(student.plan.done).toBe(true);
    student.send({ type: 'setParam', param: 'newPerDay', value: 5 });
    expect(student.plan).toMatchObject({ done: true, newLeft: 5 });
  });

  test("is not met by tapping Continue on yesterday's last answer", () => {
    const student = withDue(20);
    student.send({ type: 'startLesson' });
    while (student.summary.answered < 14) student.carryOn(rightReply, 1);
    student.answer(wrongReply(student.step));
    student.wait(1);
    const { lessons } = student.plan;
    student.next();
    expect(student.step).toBeNull();
    expect(student.plan.lessons).toBe(lessons);
  });

  test('never grows within a day, and never takes more lessons than Home said', () => {
    const anyVisit = fc.record({
      type: fc.constantFrom('startLesson', 'startLesson', 'learnMore', 'startFix', 'startScan', 'startCheck'),
      screens: fc.constantFrom(1, 6, 12, 30),
      accuracy: fc.constantFrom(0.2, 0.8, 1),
    });
    const anyDay = fc.tuple(
      fc.constantFrom(0, 2, 30),
      fc.constantFrom(0, 5),
      fc.array(anyVisit, { maxLength: 6 }),
    );
    const property = fc.property(fc.nat(), anyDay, (seed, [away, newPerDay, visits]) => {
      const student = veteran.fork(seed);
      student.send({ type: 'setParam', param: 'newPerDay', value: newPerDay });
      student.send({ type: 'setAutoAdjust', on: true });
      student.wait(away);
      for (const { accuracy, ...study } of visits) {
        const { goal, lessons } = student.plan;
        student.play(student.rightOn(accuracy), { ...study, area: 'EU' });
        const finished = Number(!student.step && student.state.session.mode === 'lesson');
        student.send({ type: 'leave' });
        expect(student.plan.goal).toBeLessThanOrEqual(Math.min(3, goal));
        expect(student.plan.lessons).toBeLessThanOrEqual(Math.max(0, lessons - finished));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 15 });
  });
});

test.each([
  [45, 60, false],
  [46, 60, true],
  [30, 30, false],
  [31, 30, true],
])('with %i due and a cap of %i, "new flags pause" is %s', (due, reviewCap, newPaused) => {
  expect(withDue(due, { reviewCap }).plan).toMatchObject({ newPaused, newLeft: newPaused ? 0 : 5 });
});

test('150 flags and 45 days away: Home shows the cap, new flags pause, the backlog drains, nothing resets', () => {
  const student = new Student({ params: { reviewCap: 30 } });
  student.send({ type: 'setAutoAdjust', on: true });
  student.play(rightReply, { type: 'startCheck', area: null, screens: 150 });
  const { cards } = student.state;
  student.wait(45);
  expect(student.plan).toMatchObject({ due: 30, newLeft: 0, newPaused: true, daysAway: 45 });
  expect(student.plan.forecast.slice(0, 4)).toEqual([30, 30, 30, 30]);
  for (let day = 0; day < 5; day++) {
    expect(Object.keys(student.state.cards)).toHaveLength(150);
    student.meetGoal();
    expect(student.state.today.reviews).toBeLessThanOrEqual(30);
    student.wait(1);
  }
  expect(student.plan.newPaused).toBe(false);
  for (const { iso2, stability } of Object.values(cards))
    expect(student.state.cards[iso2].stability).toBeGreaterThan(stability);
});

test('the plan says when the next flags return', () => {
  const inDays = (days) => ({ stage: 'mastered', dueAt: NOON + days * DAY_MS });
  const student = new Student({ cards: FLAGS.map((iso2, rank) => card(iso2, inDays(rank < 4 ? 3 : 40))) });
  expect(student.plan).toMatchObject({
    done: true,
    nextReturn: { inDays: 3, count: 4 },
    forecast: [0, 0, 4, 0, 0, 0, 0],
  });
  expect(new Student().plan.nextReturn).toBeNull();
});

test("flags known is the estimate's sum for tomorrow over the flags met, and the week's gain counts from its start", () => {
  const student = new Student({ skip: false });
  student.play(rightReply, { type: 'startScan' });
  expect(student.plan.known).toBe(0);
  const mornings = [];
  for (let day = 0; day < 9; day++) {
    mornings.push(student.plan.known);
    student.play();
    expect(student.summary.knownBefore).toBe(mornings.at(-1));
    const { state, at, plan } = student;
    const sum = Object.keys(state.cards).reduce(
      (all, iso2) => all + recall(state, countryOf(iso2), at + DAY_MS),
      0,
    );
    expect(plan.known).toBe(Math.round(sum));
    expect(plan.weekGain).toBe(plan.known - mornings.slice(-7)[0]);
    student.wait(1);
  }
});
