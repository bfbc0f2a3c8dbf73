import * as fc from 'fast-check';
import * as v from 'valibot';

import { countryOf } from '@/countries/catalog';
import { DAY_MS } from '@/lib/calendar';
import { pick } from '@/lib/random';
import { seededRandom } from '@/lib/seeded';

import { rightReply } from '../../../../tools/testing/player';
import { dontKnow, FLAGS, NOON, Student } from '../../../../tools/testing/student';
import { chanceRight, daysHeld, firstEstimate, LearnerSchema, recall } from './estimate';
import { observe } from './observe';
import { afterRow } from './replay';
import { TraceSchema } from './trace';

const FEW = FLAGS.filter((_, rank) => rank % 40 === 0).map(countryOf);
const FLAG = FEW[2];

/** The estimate after sights given as [flag, days since the one before, result, chance of a guess]. */
function taught(sights) {
  let at = NOON;
  const estimate = sights.reduce((before, [flag, gap, result, guess = 1 / 6]) => {
    at += Math.round(gap * DAY_MS);
    const gaveUp = result === 'gaveUp';
    return observe(before, flag, { at, correct: gaveUp ? false : result, guess: gaveUp ? 0 : guess, gaveUp });
  }, firstEstimate());
  return { estimate, at };
}
function recallAWeekAfter(sights) {
  const { estimate, at } = taught(sights);
  return recall(estimate, FLAG, at + 7 * DAY_MS);
}

const anySight = fc.tuple(
  fc.constantFrom(...FEW),
  fc.constantFrom(0, 0.001, 0.2, 1, 5, 60, 4000),
  fc.constantFrom(true, true, false, null, 'gaveUp'),
  fc.constantFrom(0, 1 / 2, 1 / 6),
);
const anyPast = fc.array(anySight, { minLength: 1, maxLength: 120, size: 'max' });

test('after any past, recall is a chance that never rises with time away, and meets the target when it says', () => {
  const property = fc.property(anyPast, fc.constantFrom(0.75, 0.9, 0.97), (sights, target) => {
    const { estimate } = taught(sights);
    const [flag] = sights.at(-1);
    const { seenAt } = estimate.traces[flag.iso2];
    const chances = [0, 0.001, 0.1, 0.24, 0.26, 1, 10, 1e4].map((days) =>
      recall(estimate, flag, seenAt + days * DAY_MS),
    );
    expect([1, ...chances, 0]).toEqual([1, ...chances, 0].sort((a, b) => b - a));
    const held = daysHeld(estimate, flag, target);
    expect(held).toBeGreaterThanOrEqual(0);
    if (held > 1 && held < Infinity)
      expect(recall(estimate, flag, seenAt + held * DAY_MS)).toBeCloseTo(target, 3);
  });
  fc.assert(property, { seed: 1 });
});

test.each([0, 0.5, 1])(
  '2,000 answers with %d of them right leave an estimate that can be stored',
  (accuracy) => {
    const random = seededRandom(1);
    const sight = () => [
      pick(FEW, random),
      pick([0, 0, 0.3, 1, 30], random),
      random() < accuracy,
      pick([0, 0.5], random),
    ];
    const { estimate } = taught(Array.from({ length: 2000 }, sight));
    expect(v.parse(LearnerSchema, estimate.learner)).toEqual(estimate.learner);
    for (const trace of Object.values(estimate.traces)) expect(v.parse(TraceSchema, trace)).toEqual(trace);
  },
);

test('a right answer says less the easier it was to guess', () => {
  const [typed, amongSix, swiped] = [0, 1 / 6, 1 / 2].map((guess) =>
    recallAWeekAfter([
      [FLAG, 0, null],
      [FLAG, 3, true, guess],
    ]),
  );
  expect(typed).toBeGreaterThan(amongSix);
  expect(amongSix).toBeGreaterThan(swiped);
});

test('a flag that was known before the course is held longer than one that had to be taught', () => {
  const [passed, missed] = [true, 'gaveUp'].map((first) =>
    recallAWeekAfter([
      [FLAG, 0, first, 0],
      [FLAG, 1, true],
    ]),
  );
  expect(passed).toBeGreaterThan(missed);
});

test('misses on flags seen a moment ago are put down to slips', () => {
  const chanceOnKnown = (isRight) =>
    chanceRight(
      taught(Array.from({ length: 300 }, (_, index) => [FEW[index % 5], 0.0001, isRight(index)])).estimate,
      1,
      1 / 6,
    );
  expect(chanceOnKnown((index) => index % 6 !== 5)).toBeLessThan(chanceOnKnown(() => true) - 0.02);
});

test("the weights are the learner's own: forgetting other flags shortens this one's time", () => {
  const others = FLAGS.slice(100, 130).map(countryOf);
  const [keeps, forgets] = [true, false].map((correct) =>
    recallAWeekAfter([
      ...others.map((flag) => [flag, 0, null]),
      ...others.map((flag) => [flag, 0.5, correct]),
      [FLAG, 0, null],
    ]),
  );
  expect(keeps).toBeGreaterThan(forgets);
});

test('the log holds each screen with its options, direction and time zone', () => {
  const student = new Student();
  student.utcOffset = 540;
  const screens = [{ type: 'startScan' }, { type: 'learnMore' }, { type: 'startCheck', area: 'SA' }].flatMap(
    (study) => student.play(student.knowing([]), study),
  );
  expect(student.log).toMatchObject(
    screens.map(({ iso2, kind, options, claimed, correct, shownIn }) => ({
      iso2,
      correct: correct ?? null,
      mode: shownIn.session.mode,
      options: options?.join(' ') ?? claimed ?? '',
      direction: kind === 'pickFlag' || kind === 'pair' ? 'flag' : 'name',
      utcOffset: 540,
    })),
  );
});

test('replaying the log gives the same estimate, after any studies on any clocks', () => {
  const anyVisit = fc.record({
    type: fc.constantFrom('startLesson', 'startLesson', 'learnMore', 'startFix', 'startScan', 'startCheck'),
    screens: fc.nat(25),
    days: fc.constantFrom(0, 0.3, 1, 1, 9, -1, 400, -400),
  });
  const property = fc.property(fc.nat(), fc.array(anyVisit, { minLength: 5 }), (seed, visits) => {
    const student = new Student({ seed });
    const replyTo = (step) => pick([rightReply, student.rightOn(0.5), dontKnow], student.random)(step);
    for (const { days, ...study } of visits)
      student.wait(days) && student.play(replyTo, { ...study, area: null });
    const { learner, traces } = student.state;
    expect(JSON.parse(JSON.stringify(student.log)).reduce(afterRow, firstEstimate())).toEqual({
      learner,
      traces,
    });
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});
