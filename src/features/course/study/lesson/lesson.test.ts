import * as fc from 'fast-check';

import { areNearIdentical } from '@/countries/catalog';
import { DAY_MS } from '@/lib/calendar';

import { rightReply } from '../../../../../tools/testing/player';
import {
  card,
  cardsOf,
  dontKnow,
  FLAGS,
  flagsOf,
  introducedIn,
  questionsOf,
  RESTING,
  Student,
  wrongReply,
} from '../../../../../tools/testing/student';
import { outlookOf } from '../../day/known';

function checkLesson(screens, lessonLength) {
  expect(questionsOf(screens)).toHaveLength(lessonLength);
  expect(introducedIn(screens).length).toBeLessThanOrEqual(7);
  // A question that turned into its introduction is one screen.
  const shown = screens.filter(({ kind, correct }) => kind === 'introduction' || correct !== undefined);
  shown.forEach(({ iso2, kind }, index) => {
    expect(iso2).not.toBe(shown[index - 1]?.iso2);
    if (kind === 'introduction')
      expect(shown.slice(index + 1).find((later) => later.iso2 === iso2).kind).toBe('swipe');
  });
}

test('lessons keep their rules for any learner and any numbers', () => {
  const life = fc.record({
    seed: fc.nat(),
    accuracy: fc.constantFrom(0.5, 0.8, 0.95, 1),
    givesUp: fc.constantFrom(0, 0.3),
    lessonLength: fc.oneof(fc.integer({ min: 5, max: 12 }), fc.integer({ min: 5, max: 40 })),
    newPerDay: fc.integer({ min: 3, max: 20 }),
    reviewCap: fc.constantFrom(10, 60),
    gaps: fc.array(fc.constantFrom(0, 1, 1, 3, 9), { minLength: 6, maxLength: 10 }),
  });
  const property = fc.property(life, ({ seed, accuracy, givesUp, gaps, ...params }) => {
    const student = new Student({ seed, params });
    const replyTo = (step) =>
      step.kind !== 'swipe' && student.random() < givesUp ? dontKnow() : student.rightOn(accuracy)(step);
    for (const gap of gaps) {
      checkLesson(student.play(replyTo), params.lessonLength);
      expect(student.state.today.taught).toBeLessThanOrEqual(params.newPerDay);
      student.wait(gap);
    }
    const cards = Object.values(student.state.cards);
    const sameDayTwins = cards.filter((a) =>
      cards.some((b) => a.firstSeenDay === b.firstSeenDay && areNearIdentical(a.iso2, b.iso2)),
    );
    expect(sameDayTwins).toEqual([]);
  });
  fc.assert(property, { seed: 3, numRuns: 25 });
});

test.each([5, 8, 15, 40])(
  'in a lesson of %i, two screens lie between an introduction and its question',
  (lessonLength) => {
    const student = new Student({ params: { lessonLength, newPerDay: 10 } });
    for (let day = 0; day < 6; day++) {
      const flags = flagsOf(student.play(student.knowing([])));
      for (const { iso2 } of student.log.filter(
        ({ shownAs, at }) => shownAs === 'introduction' && at > student.at - DAY_MS / 2,
      ))
        expect(flags.indexOf(iso2, flags.indexOf(iso2) + 1) - flags.indexOf(iso2)).toBeGreaterThan(2);
      student.wait(1);
    }
  },
);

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
  expect(introducedIn(student.play())).toHaveLength(5);
  expect(questionsOf(student.play())).toHaveLength(15);
  expect(Object.keys(student.state.cards)).toHaveLength(5);
  student.play(rightReply, { type: 'learnMore' });
  expect(student.summary.learned).toHaveLength(5);
  expect(student.state.params.newPerDay).toBe(0);
  student.wait(1);
  expect(student.plan.newLeft).toBe(0);
});

test.each([5, 15])(
  '"Learn five more" begins a lesson of %i with five new flags, whatever else waits',
  (lessonLength) => {
    const student = new Student({
      cards: cardsOf(FLAGS.slice(0, 100)),
      confusions: { 'BR-JP': 3 },
      params: { lessonLength, newPerDay: 0 },
    });
    const screens = student.play(student.knowing([], dontKnow), { type: 'learnMore' });
    checkLesson(screens, lessonLength);
    const first = [...new Set(flagsOf(screens))].slice(0, 5);
    expect(first.filter((iso2) => FLAGS.indexOf(iso2) < 100)).toEqual([]);
    expect(student.summary.learned.toSorted()).toEqual(first.toSorted());
  },
);

test('flags learned are the new ones whose last answer was right', () => {
  const student = new Student();
  const [lost, won] = FLAGS;
  const isFirst = ({ iso2 }) => student.state.cards[iso2].reps === 0;
  student.play((step) => (step.iso2 === (isFirst(step) ? won : lost) ? wrongReply(step) : rightReply(step)));
  expect(student.summary.learned.toSorted()).toEqual(FLAGS.slice(1, 5).toSorted());
  expect(student.summary.missed).toEqual([lost]);
  student.play();
  expect(student.summary.learned).toEqual([]);
});

test('a flag introduced in a lesson that was left is asked in the next', () => {
  const student = new Student();
  student.play(rightReply, { screens: 1 });
  student.send({ type: 'leave' });
  expect(student.play().filter(({ iso2 }) => iso2 === FLAGS[0])[0].kind).toBe('swipe');
});

test.each([
  [9, 0],
  [10, 1],
])('a lesson of %i that reviews could fill has room for %i new flag', (lessonLength, fresh) => {
  const student = new Student({ cards: cardsOf(FLAGS.slice(0, 25)), params: { lessonLength } });
  student.play();
  expect(student.summary.fresh).toHaveLength(fresh);
  expect(student.state.today.reviews).toBe(lessonLength - fresh);
});

test('a missed flag is tried again when a practice place is free', () => {
  const cards = [card('JP'), ...cardsOf(FLAGS.filter((iso2) => iso2 !== 'JP').slice(0, 30), RESTING)];
  const student = new Student({ cards, params: { newPerDay: 0 } });
  student.play(wrongReply, { screens: 1 });
  expect(flagsOf(student.carryOn())).toContain('JP');
});

test('a learner who is struggling does not get only their worst flags', () => {
  const student = Student.after({ days: 25 });
  student.wait(30);
  const surestFirst = Object.values(student.state.cards)
    .map((each) => ({ iso2: each.iso2, ...outlookOf(student.state, each, student.now) }))
    .filter(({ returnsIn }) => returnsIn === 0)
    .sort((a, b) => b.recall - a.recall);
  const surerHalf = flagsOf(surestFirst.slice(0, surestFirst.length / 2));
  const asked = flagsOf(student.play(student.rightOn(0.4)));
  expect(asked.filter((iso2) => surerHalf.includes(iso2)).length).toBeGreaterThan(2);
});

test('practice begins with a flag that lacks only the run of three, and leaves due dates alone', () => {
  const [lacking, ...rest] = FLAGS.slice(0, 8);
  const cards = [
    ...cardsOf(rest, { ...RESTING, stage: 'mastered', stability: 9000, lastCorrectStreak: 9 }),
    card(lacking, { ...RESTING, stability: 30, lastCorrectStreak: 2 }),
  ];
  const student = new Student({ cards, params: { newPerDay: 0 } });
  const screens = student.play();
  expect(screens[0].iso2).toBe(lacking);
  expect(student.summary.mastered).toEqual([lacking]);
  const unchanged = cards.filter(({ iso2, stability }) => student.state.cards[iso2].stability === stability);
  expect(unchanged).not.toEqual([]);
  for (const { iso2, dueAt } of unchanged) expect(student.state.cards[iso2].dueAt).toBe(dueAt);
});

test('flags take turns in practice across lessons', () => {
  const student = new Student({ cards: cardsOf(FLAGS.slice(0, 45), RESTING), params: { newPerDay: 0 } });
  expect(new Set([1, 2, 3].flatMap(() => flagsOf(student.play()))).size).toBeGreaterThan(40);
});

test('when each lesson is left after one answer, different flags come, and not the same pair', () => {
  const student = new Student({
    cards: cardsOf(FLAGS.slice(0, 30)),
    confusions: { 'BR-JP': 200 },
    params: { newPerDay: 0 },
  });
  const screens = Array.from({ length: 100 }, () => student.play(rightReply, { screens: 1 })[0]);
  expect(new Set(flagsOf(screens)).size).toBe(30);
  expect(screens.filter(({ kind }) => kind === 'pair').length).toBeLessThan(20);
});

test('the same reviews come in another order each time', () => {
  const askedWith = (seed, cards) => flagsOf(new Student({ seed, cards, params: { newPerDay: 0 } }).play());
  const seeds = [1, 2, 3, 4, 5];

  const backlog = cardsOf(FLAGS.slice(0, 15));
  const reviews = seeds.map((seed) => askedWith(seed, backlog));
  for (const flags of reviews) expect(flags.toSorted()).toEqual(FLAGS.slice(0, 15).toSorted());
  expect(new Set(reviews.map(String)).size).toBe(seeds.length);
});

test('with nothing due or new, a lesson is still full, and flags take turns across the days', () => {
  const student = new Student();
  student.play(rightReply, { type: 'startCheck', area: null });
  const screens = [1, 2, 3, 4, 5].flatMap(() => student.wait(1) && student.play());
  expect(screens).toHaveLength(75);
  expect(new Set(flagsOf(screens)).size).toBeGreaterThan(50);
});
