import * as fc from 'fast-check';

import { differOnlyInShade } from '@/countries/catalog';
import { DAY_MS, localDay } from '@/lib/calendar';

import { rightReply } from '../../../../tools/testing/player';
import {
  card,
  cardsOf,
  FLAGS,
  missing,
  NOON,
  questionsOf,
  RESTING,
  RIPE,
  Student,
  wrongReply,
} from '../../../../tools/testing/student';

const STUDIES = [
  {},
  {},
  { type: 'learnMore' },
  { type: 'startFix', screens: 10 },
  { type: 'startCheck', area: 'EU', screens: 15 },
];
const anyStudy = fc.record({ study: fc.constantFrom(...STUDIES), accuracy: fc.constantFrom(0.6, 0.9, 1, 1) });
const isMastered = (each) => each?.stage === 'mastered';
const masters = ({ iso2, shownIn, leftIn }) =>
  isMastered(leftIn.cards[iso2]) && !isMastered(shownIn.cards[iso2]);

function checkFormulas({ iso2, correct, shownIn, leftIn }) {
  const [before, after] = [shownIn.cards[iso2], leftIn.cards[iso2]];
  if (!before) return expect(after?.stage).not.toBe('mastered');
  const { at, day } = leftIn.clock;
  const lapses = !correct && before.lastLapseDay !== day;
  const grown = before.stability * (1 + (1.8 * (11 - before.difficulty)) / 10);
  const hasCome = localDay({ at: before.dueAt, utcOffset: 0 }) <= day;
  const grows = correct && (hasCome || after.stability !== before.stability);
  const stability = lapses ? Math.max(0.2, before.stability * 0.3) : grows ? grown : before.stability;
  expect(after.stability).toBeCloseTo(stability, 9);
  expect(after.difficulty).toBe(Math.min(10, before.difficulty + Number(lapses)));
  if (grows || lapses || after.dueAt !== before.dueAt)
    expect((after.dueAt - at) / DAY_MS).toBeCloseTo(
      (stability * Math.log(shownIn.params.targetRetention)) / Math.log(0.9),
      6,
    );
}

function asksNameAtTheTop({ iso2, kind, options }) {
  if (kind === 'typing') return true;
  return (
    options?.length === 6 && (kind === 'pickName' || options.some((other) => differOnlyInShade(iso2, other)))
  );
}

test("in any life, stability moves only by the spec's formulas, and only a day's first sight, at the top level, masters a flag", () => {
  const anyLife = fc.record({
    seed: fc.nat(),
    targetRetention: fc.constantFrom(0.75, 0.9, 0.97),
    on: fc.boolean(),
    visits: fc.array(fc.tuple(anyStudy, fc.constantFrom(0, 0, 1, 1, 4, 15)), {
      minLength: 15,
      maxLength: 20,
    }),
  });
  let masteries = 0;
  const property = fc.property(anyLife, ({ seed, targetRetention, on, visits }) => {
    const student = new Student({ seed, params: { targetRetention } });
    student.send({ type: 'setTyping', on });
    const lastSeen = {};
    for (const [{ study, accuracy }, gap] of visits) {
      for (const screen of student.play(student.rightOn(accuracy), study)) {
        const { iso2, correct, shownIn, leftIn } = screen;
        if (correct !== undefined) checkFormulas(screen);
        const others = Object.values(shownIn.cards).filter((each) => each.iso2 !== iso2);
        expect(others.filter((each) => leftIn.cards[each.iso2].stability !== each.stability)).toEqual([]);
        if (masters(screen)) {
          masteries += 1;
          expect(lastSeen[iso2]).toBeLessThan(leftIn.clock.day);
          expect(asksNameAtTheTop(screen)).toBe(true);
        }
        lastSeen[iso2] = leftIn.clock.day;
      }
      student.wait(gap);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 8 });
  expect(masteries).toBeGreaterThan(20);
});

test('no run of studies on one day masters a flag', () => {
  const property = fc.property(fc.nat(), fc.array(anyStudy, { minLength: 8 }), (seed, visits) => {
    const student = new Student({ seed });
    for (const { study, accuracy } of visits) student.play(student.rightOn(accuracy), study);
    expect(student.state.awards.filter(({ kind }) => kind === 'stamp')).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 8 });
});

test('an easy question that is left on screen overnight masters nothing', () => {
  const student = new Student({ cards: [card('JP', { stability: 10, missedAt: [NOON - DAY_MS] })] });
  student.play(rightReply, { type: 'startFix', screens: 1 });
  expect(student.step.options).toHaveLength(4);
  student.wait(1);
  student.answer(rightReply(student.step));
  expect(student.state.cards.JP).toMatchObject({ stage: 'review', lastCorrectStreak: 3 });
});

test('a flag one right review from mastery is asked by name among six, whatever its level', () => {
  const student = new Student({ cards: [card('JP', { ...RIPE, level: 'swipe' })], params: { newPerDay: 0 } });
  expect(student.play()).toMatchObject([{ kind: 'pickName', options: { length: 6 } }]);
  expect(student.summary.mastered).toEqual(['JP']);
});

describe('one mis-tap on a long-mastered flag', () => {
  const LONG_MASTERED = 30;

  test('dims its tile for the rest of that day, through the lesson and a Fix', () => {
    const student = new Student({
      cards: [
        card('JP', { stage: 'mastered', stability: 400, lastCorrectStreak: 9 }),
        ...cardsOf(['BR', 'CA'], RESTING),
      ],
      params: { newPerDay: 0 },
    });
    student.play(missing('JP'), { screens: 1 });
    student.carryOn();
    student.play(rightReply, { type: 'startFix', screens: 10 });
    expect(student.state.cards.JP).toMatchObject({ stage: 'review', stability: 120 });
    expect(student.state.cards.JP.lastCorrectStreak).toBeGreaterThan(10);
    student.wait(1);
    student.play();
    expect(student.summary.mastered).toContain('JP');
  });

  test('is made up for within a week of ordinary days', () => {
    const veteran = Student.after({ days: 60 });
    const flags = Object.values(veteran.state.cards)
      .filter((each) => isMastered(each) && each.stability >= LONG_MASTERED)
      .sort((a, b) => a.stability - b.stability);
    for (const { iso2 } of [flags[0], flags.at(-1)]) {
      const student = veteran.fork();
      student.play(wrongReply, { type: 'learnFlags', flags: [iso2], screens: 1 });
      student.carryOn();
      const stages = [student.state.cards[iso2].stage];
      while (stages.length <= 7 && stages.at(-1) !== 'mastered') {
        student.wait(1);
        student.meetGoal();
        stages.push(student.state.cards[iso2].stage);
      }
      expect([stages[0], stages.at(-1)]).toEqual(['review', 'mastered']);
    }
  });
});

test('with typing switched on, flags with three right answers running among six are typed from the next lesson', () => {
  const [ready, short, low] = [0, 3, 6].map((from) => FLAGS.slice(from, from + 3));
  const cards = [
    ...cardsOf(ready, { reps: 9, level: 'choice6', levelStreak: 3 }),
    ...cardsOf(short, { reps: 9, level: 'choice6', levelStreak: 2 }),
    ...cardsOf(low, { reps: 9, level: 'choice4', levelStreak: 2 }),
  ];
  const student = new Student({ cards, params: { newPerDay: 0, lessonLength: 9 } });
  const typed = () =>
    questionsOf(student.play()).flatMap(({ kind, iso2 }) => (kind === 'typing' ? iso2 : []));
  student.send({ type: 'setTyping', on: true });
  expect(typed().sort()).toEqual(ready.sort());
  student.send({ type: 'setTyping', on: false });
  expect(typed()).toEqual([]);
});
