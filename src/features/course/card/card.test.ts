import * as fc from 'fast-check';

import { DAY_MS, localDay } from '@/lib/calendar';

import { card, NOON, RESTING, RIPE } from '../../../../tools/testing/student';
import { afterAnswer } from './afterAnswer';
import { newCard } from './card';

const timeAt = (at) => ({ at, utcOffset: 0, day: localDay({ at, utcOffset: 0 }) });
const PRACTICE = {
  targetRetention: 0.9,
  typingEnabled: false,
  isReview: false,
  isHardest: true,
  supported: 0,
};
const answer = (before, correct, { at = NOON, ...terms } = {}) =>
  afterAnswer(before, correct, { ...PRACTICE, time: timeAt(at), ...terms });
const answerAll = (before, results, terms = {}) =>
  results.reduce((each, correct) => answer(each, correct, terms), before);

const anyCard = fc
  .record({
    stability: fc.double({ min: 0.01, max: 500, noNaN: true }),
    difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
  })
  .map((fields) => card('FR', fields));
const anyRetention = fc.double({ min: 0.75, max: 0.97, noNaN: true });

test("a due review follows the spec's three formulas", () => {
  const property = fc.property(anyCard, anyRetention, fc.boolean(), (before, targetRetention, correct) => {
    const after = answer(before, correct, { isReview: true, targetRetention });
    const { stability, difficulty } = before;
    const expected = correct
      ? stability * (1 + (1.8 * (11 - difficulty)) / 10)
      : Math.max(0.2, stability * 0.3);
    expect(after.stability).toBeCloseTo(expected, 9);
    expect(after.difficulty).toBe(correct ? difficulty : Math.min(10, difficulty + 1));
    expect((after.dueAt - NOON) / DAY_MS).toBeCloseTo(
      (expected * Math.log(targetRetention)) / Math.log(0.9),
      6,
    );
  });
  fc.assert(property, { seed: 1 });
});

test('a flag is reviewed at any hour of its due date, and only practised the day before', () => {
  const before = card('FR', { dueAt: NOON + 11 * 3_600_000 });
  expect(answer(before, true).stability).toBeCloseTo(12.2);
  expect(answer(before, true, { at: NOON - DAY_MS })).toMatchObject({
    stability: 5,
    dueAt: before.dueAt,
    lastCorrectStreak: 2,
  });
});

test('an early right answer applies the formula only when the estimate supports the longer gap', () => {
  const before = card('FR', RESTING);
  expect(answer(before, true, { supported: 12.1 })).toMatchObject({ stability: 5, dueAt: before.dueAt });
  const grown = answer(before, true, { supported: 12.3 });
  expect(grown.stability).toBeCloseTo(12.2);
  expect((grown.dueAt - NOON) / DAY_MS).toBeCloseTo(12.2);
});

test('a review that the estimate called early sets the due date anew, though stability stays', () => {
  const reviewed = answer(card('FR', RESTING), true, { isReview: true });
  expect(reviewed).toMatchObject({ stability: 5, dueAt: NOON + 5 * DAY_MS });
});

test('a flag is learning until its stability first reaches a day', () => {
  const learning = card('FR', { stability: 0.2, stage: 'learning' });
  expect(answerAll(learning, [true]).stage).toBe('learning');
  const after = answerAll(learning, [true, true, true, true]);
  expect(after.stability).toBeCloseTo(0.2 * 2.44 ** 2);
  expect(after.stage).toBe('review');
  expect(answer(after, false).stage).toBe('review');
});

test('a flag lapses once a day, in practice too, while every miss is kept for 30 days', () => {
  const twice = answerAll(card('FR', { dueAt: NOON + 3 * DAY_MS }), [false, false]);
  expect(twice).toMatchObject({ stability: 1.5, difficulty: 4, lapses: 1, missedAt: [NOON, NOON] });
  const later = NOON + 31 * DAY_MS;
  expect(answer(twice, false, { at: later })).toMatchObject({ lapses: 2, missedAt: [later] });
});

test('mastery takes stability 21 and three right answers running, and a lapse ends it', () => {
  expect(answer(card('FR', { stability: 9, lastCorrectStreak: 1 }), true).stage).toBe('review');
  expect(answer(card('FR', { stability: 8, lastCorrectStreak: 2 }), true).stage).toBe('review');
  const mastered = answer(card('FR', { stability: 9, lastCorrectStreak: 2 }), true);
  expect(mastered.stage).toBe('mastered');
  expect(answer(mastered, false).stage).toBe('review');
});

test('an easier question masters nothing, and takes no mastery away', () => {
  expect(answer(card('FR', RIPE), true, { isHardest: false }).stage).toBe('review');
  expect(answer(answer(card('FR', RIPE), true), true, { isHardest: false }).stage).toBe('mastered');
});

test('no run of answers masters a flag on the day it is first seen, or after a miss that day', () => {
  const anyRun = fc.array(fc.constantFrom(true, true, true, false), { maxLength: 12 });
  const property = fc.property(anyCard, anyRun, (before, results) => {
    const { stability, difficulty } = before;
    const fresh = newCard('FR', { stability, difficulty, level: 'choice6' }, timeAt(NOON));
    const missed = answer({ ...before, stage: 'mastered', lastCorrectStreak: 9 }, false);
    for (const start of [fresh, missed])
      expect(answerAll(start, [...results, true, true, true], { supported: Infinity }).stage).not.toBe(
        'mastered',
      );
  });
  fc.assert(property, { seed: 1 });
});

test('the first answer on an introduced flag starts it at one of four, or leaves it at swipe', () => {
  const introduced = newCard('FR', { stability: 1, difficulty: 1, level: 'swipe' }, timeAt(NOON));
  expect([true, false].map((correct) => answer(introduced, correct).level)).toEqual(['choice4', 'swipe']);
});

test.each([
  ['swipe', [true, true], 'swipe'],
  ['swipe', [true, true, true], 'choice4'],
  ['swipe', [true, true, false, true], 'swipe'],
  ['swipe', [false, false], 'swipe'],
  ['choice4', [false, true, true, false], 'swipe'],
  ['choice6', [false, true, true, true, false], 'choice6'],
  ['choice6', [true, true, true], 'choice6'],
  ['typing', [false, false], 'choice4'],
])('with typing off, %s after %j is %s', (level, results, expected) => {
  expect(answerAll(card('FR', { level }), results).level).toBe(expected);
});

test('with typing on, it is the level above one of six', () => {
  const rules = { typingEnabled: true };
  const typed = answerAll(card('FR', { level: 'choice6' }), [true, true, true], rules);
  expect(typed.level).toBe('typing');
  expect(answerAll(typed, [false, false], rules).level).toBe('choice6');
});
