import * as fc from 'fast-check';

import { DAY_MS, localDay } from '@/lib/calendar';

import { card, NOON } from '../../../../tools/testing/student';
import { afterAnswer } from '../card/afterAnswer';

const timeAt = (at) => ({ at, utcOffset: 0, day: localDay({ at, utcOffset: 0 }) });
const RULES = { targetRetention: 0.9, typingEnabled: false };
const answer = (before, correct, at = NOON, rules = RULES) => afterAnswer(before, correct, timeAt(at), rules);
const answerAll = (before, results, rules = RULES) =>
  results.reduce((each, correct) => answer(each, correct, NOON, rules), before);

const anyCard = fc
  .record({
    stability: fc.double({ min: 0.01, max: 500, noNaN: true }),
    difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
  })
  .map((fields) => card('FR', fields));
const anyRetention = fc.double({ min: 0.75, max: 0.97, noNaN: true });

test("a due review follows the spec's three formulas", () => {
  const property = fc.property(anyCard, anyRetention, fc.boolean(), (before, targetRetention, correct) => {
    const after = answer(before, correct, NOON, { ...RULES, targetRetention });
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
  expect(answer(before, true, NOON - DAY_MS)).toMatchObject({
    stability: 5,
    dueAt: before.dueAt,
    lastCorrectStreak: 2,
  });
});

test('under one day of stability every right answer is a review, and the stage follows', () => {
  const learning = card('FR', { stability: 0.2, stage: 'learning', dueAt: NOON + 9 * DAY_MS });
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
  expect(answer(twice, false, later)).toMatchObject({ lapses: 2, missedAt: [later] });
});

test('mastery takes stability 21 and three right answers running, and a lapse ends it', () => {
  expect(answer(card('FR', { stability: 9, lastCorrectStreak: 1 }), true).stage).toBe('review');
  expect(answer(card('FR', { stability: 8, lastCorrectStreak: 2 }), true).stage).toBe('review');
  const mastered = answer(card('FR', { stability: 9, lastCorrectStreak: 2 }), true);
  expect(mastered.stage).toBe('mastered');
  expect(masteryProgress(mastered)).toBe(1);
  const lapsed = answer(mastered, false);
  expect(lapsed.stage).toBe('review');
  expect(masteryProgress(lapsed)).toBeLessThan(0.9);
});

test('no flag is mastered on the day it is first seen', () => {
  const fresh = card('FR', { stability: 20, lastCorrectStreak: 2, firstSeenDay: timeAt(NOON).day });
  expect(answer(fresh, true).stage).toBe('review');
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
  const rules = { ...RULES, typingEnabled: true };
  const typed = answerAll(card('FR', { level: 'choice6' }), [true, true, true], rules);
  expect(typed.level).toBe('typing');
  expect(answerAll(typed, [false, false], rules).level).toBe('choice6');
});
