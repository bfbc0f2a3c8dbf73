import * as fc from 'fast-check';

import { areNearIdentical, countryOf } from '@/countries/catalog';
import { DAY_MS } from '@/lib/calendar';

import { rightReply } from '../../../../tools/testing/player';
import {
  card,
  FLAGS,
  knowing,
  NOON,
  questionsOf,
  Student,
  wrongReply,
} from '../../../../tools/testing/student';

const introduced = (screens) => screens.filter(({ kind }) => kind === 'introduction').map(({ iso2 }) => iso2);
const notDue = { dueAt: NOON + 4 * DAY_MS };

function checkLesson(screens, lessonLength, after) {
  expect(questionsOf(screens)).toHaveLength(lessonLength);
  screens.forEach((screen, index) => {
    const { iso2, kind, shownIn } = screen;
    const before = shownIn.cards[iso2];
    if (Object.keys(shownIn.cards).length > 5) expect(iso2).not.toBe(screens[index - 1]?.iso2);
    if (kind === 'introduction') {
      const question = screens.findIndex((later, laterIndex) => laterIndex > index && later.iso2 === iso2);
      expect(question - index).toBeGreaterThan(2);
      expect(screens[question].kind).toBe('swipe');
      expect(questionsOf(screens.slice(index)).length).toBeGreaterThan(3);
    }
    const card = (screens[index + 1]?.shownIn ?? after).cards[iso2];
    if (card.stage === 'mastered' && before.stage !== 'mastered') expect(screen.options).toHaveLength(6);
    if (!before) expect(card.stability).toBeLessThan(21);
    if (!before) expect(card.difficulty).toBeLessThanOrEqual(5);
  });
}

test('lessons keep their rules for any learner and any numbers', () => {
  const life = fc.record({
    seed: fc.nat(),
    accuracy: fc.constantFrom(0.5, 0.8, 0.95, 1),
    lessonLength: fc.integer({ min: 5, max: 25 }),
    newPerDay: fc.integer({ min: 3, max: 20 }),
    reviewCap: fc.constantFrom(10, 60),
    gaps: fc.array(fc.constantFrom(0, 1, 1, 3, 9), { minLength: 6, maxLength: 10 }),
  });
  const property = fc.property(life, ({ seed, accuracy, gaps, ...params }) => {
    const student = new Student({ seed, params });
    for (const gap of gaps) {
      const screens = student.play((step) =>
        student.random() < accuracy ? rightReply(step) : wrongReply(step),
      );
      checkLesson(screens, params.lessonLength, student.state);
      // A flag asked at once may be missed after the day's new flags are used up, but only one.
      expect(student.state.progress.today.taught).toBeLessThanOrEqual(params.newPerDay + 1);
      student.wait(gap);
    }
    const cards = Object.values(student.state.cards);
    const sameDayTwins = cards.filter((a) =>
      cards.some((b) => a.firstSeenDay === b.firstSeenDay && areNearIdentical(a.iso2, b.iso2)),
    );
    expect(sameDayTwins).toEqual([]);
  });
  fc.assert(property, { seed: 3, numRuns: 20 });
});

test('after Skip, the first lesson opens with the most familiar flags, introduced and then swiped', () => {
  const student = new Student();
  const screens = student.play(knowing(student, []));
  expect(introduced(screens)).toEqual(FLAGS.slice(0, 5));
  expect(
    screens
      .slice(0, 10)
      .map(({ kind }) => kind)
      .sort(),
  ).toEqual([...Array(5).fill('introduction'), ...Array(5).fill('swipe')]);
  expect(screens[1].shownIn.cards[FLAGS[0]]).toMatchObject({
    stability: 0.5,
    difficulty: 3,
    level: 'swipe',
    stage: 'new',
  });
  expect(student.summary.learned).toEqual(expect.arrayContaining(FLAGS.slice(0, 5)));
  expect(student.plan).toMatchObject({ done: true, lessons: 0 });
});

test('on a fresh install, lessonLength 20 turns auto-adjust off and gives 20 questions', () => {
  const student = new Student({ params: { lessonLength: 20 } });
  expect(student.state.params.autoAdjust).toBe(false);
  expect(questionsOf(student.play())).toHaveLength(20);
});

test('with under three flags in play, a lesson asks each once', () => {
  const student = new Student({ params: { newPerDay: 2 } });
  expect(questionsOf(student.play())).toHaveLength(2);
});

test('with newPerDay 0 the learner can still practise and meet new flags', () => {
  const student = new Student({ params: { newPerDay: 0 } });
  expect(introduced(student.play())).toHaveLength(5);
  expect(questionsOf(student.play())).toHaveLength(15);
  expect(Object.keys(student.state.cards)).toHaveLength(5);
  expect(introduced(student.play(rightReply, { type: 'learnMore' }))).toHaveLength(5);
  expect(student.state.params.newPerDay).toBe(0);
  student.wait(1);
  expect(student.plan.newLeft).toBe(0);
});

test('new flags come from the chosen continent, and from the world once it is used up', () => {
  const student = new Student({ params: { newPerDay: 20 } });
  student.send({ type: 'setStartContinent', continent: 'SA' });
  for (let day = 0; day < 4; day++) {
    student.play(knowing(student, []));
    student.wait(1);
  }
  const continents = Object.keys(student.state.cards).map((iso2) => countryOf(iso2).continent);
  expect(continents.slice(0, 8)).toEqual(Array(8).fill('SA'));
  expect(new Set(continents).size).toBeGreaterThan(1);
});

test('a flag introduced in a lesson that was left is asked in the next', () => {
  const student = new Student();
  student.play(rightReply, { screens: 1 });
  student.send({ type: 'leave' });
  expect(student.play().filter(({ iso2 }) => iso2 === FLAGS[0])[0].kind).toBe('swipe');
});

test('a full lesson has room for one new flag, and a missed flag comes back last, in place of a review', () => {
  const student = new Student({ cards: FLAGS.slice(0, 40).map((iso2) => card(iso2)) });
  let asked = 0;
  const screens = student.play((step) => (asked++ === 0 ? wrongReply(step) : rightReply(step)));
  expect(introduced(screens)).toHaveLength(1);
  expect(screens.at(-1).iso2).toBe(questionsOf(screens)[0].iso2);
  expect(student.plan.due).toBe(27);
});

test('practice completes a streak first, and leaves alone a flag that its next review would master', () => {
  const [near, lacking, ...rest] = FLAGS.slice(0, 8);
  const cards = [
    card(near, { ...notDue, stability: 10, lastCorrectStreak: 2 }),
    card(lacking, { ...notDue, stability: 30, lastCorrectStreak: 2 }),
    ...rest.map((iso2) => card(iso2, notDue)),
  ];
  expect(isNearMastery(cards[0])).toBe(true);
  const student = new Student({ cards, params: { newPerDay: 0 } });
  const asked = student.play().map(({ iso2 }) => iso2);
  expect(asked[0]).toBe(lacking);
  expect(asked).not.toContain(near);
  expect(student.summary.mastered).toEqual([lacking]);
});

test('the same reviews come in another order each time, and practice ranges over all mastered flags', () => {
  const flagsOf = (seed, cards) =>
    new Student({ seed, cards, params: { newPerDay: 0 } }).play().map(({ iso2 }) => iso2);
  const seeds = [1, 2, 3, 4, 5];

  const backlog = FLAGS.slice(0, 30).map((iso2, rank) => card(iso2, { stability: 2 + rank / 10 }));
  const reviews = seeds.map((seed) => flagsOf(seed, backlog));
  for (const flags of reviews) expect(flags.toSorted()).toEqual(FLAGS.slice(0, 15).toSorted());
  expect(new Set(reviews.map(String)).size).toBe(seeds.length);

  const resting = { stage: 'mastered', lastCorrectStreak: 5, dueAt: NOON + 30 * DAY_MS };
  const mastered = FLAGS.map((iso2, rank) => card(iso2, { ...resting, stability: 40 + rank }));
  expect(new Set(seeds.flatMap((seed) => flagsOf(seed, mastered))).size).toBeGreaterThan(50);
});

test('150 flags and 30 days away: Home shows the cap, new flags pause, the backlog drains, nothing resets', () => {
  const student = new Student({
    cards: FLAGS.slice(0, 150).map((iso2) => card(iso2)),
    params: { reviewCap: 30 },
  });
  student.send({ type: 'setAutoAdjust', on: true });
  student.play(rightReply, { screens: 2 });
  student.wait(30);
  expect(student.plan).toMatchObject({ due: 30, newLeft: 0, newPaused: true, lessons: 2, daysAway: 30 });
  expect(forecast(student.state, student.now).slice(0, 4)).toEqual([30, 30, 30, 30]);
  const met = Object.keys(student.state.cards).length;
  for (let day = 0; day < 5; day++) {
    expect(Object.keys(student.state.cards)).toHaveLength(met);
    while (!student.plan.done) student.play();
    expect(student.state.progress.today.reviews).toBeLessThanOrEqual(30);
    student.wait(1);
  }
  expect(student.plan.newPaused).toBe(false);
  expect(FLAGS.slice(0, 150).every((iso2) => student.state.cards[iso2].stability >= 5)).toBe(true);
});

test.each([
  [5, 0.6],
  [15, 0.7],
  [15, 1],
])('the plan knows about how many lessons of %i it takes, at an accuracy of %d', (lessonLength, accuracy) => {
  const student = new Student({
    cards: FLAGS.slice(0, 120).map((iso2) => card(iso2)),
    params: { lessonLength, newPerDay: 0, reviewCap: 120 },
  });
  const play = () =>
    student.play((step) => (student.random() < accuracy ? rightReply(step) : wrongReply(step)));
  while (student.state.progress.recentResults.length < 50) play();
  const promised = student.plan.lessons;
  let taken = 0;
  for (; !student.plan.done; taken++) play();
  expect(Math.abs(taken / promised - 1)).toBeLessThan(0.3);
});

test('the plan says when the next flags return, and when all are mastered', () => {
  const inDays = (days) => ({ stage: 'mastered', dueAt: NOON + days * DAY_MS });
  const student = new Student({ cards: FLAGS.map((iso2, rank) => card(iso2, inDays(rank < 4 ? 3 : 40))) });
  expect(student.plan).toMatchObject({ done: true, allMastered: true, nextReturn: { inDays: 3, count: 4 } });
  expect(forecast(student.state, student.now)).toEqual([0, 0, 4, 0, 0, 0, 0]);
  expect(questionsOf(student.play())).toHaveLength(15);
});
