import { ON_TWO_CONTINENTS } from '@/countries/straddlers';
import { MINUTE_MS } from '@/lib/calendar';

import { rightReply } from '../../../../tools/testing/player';
import {
  cardsOf,
  dontKnow,
  FLAGS,
  flagsOf,
  introducedIn,
  RIPE,
  Student,
  wrongReply,
} from '../../../../tools/testing/student';
import { DEFAULT_PARAMS } from '../params/params';

function scanned(known, seed = 1) {
  const student = new Student({ seed, skip: false });
  const screens = student.play(student.knowing(known), { type: 'startScan' });
  return { student, screens };
}

test('MindScan has its eight tasks, and asks for the first flag 60 s after it was left', () => {
  const student = new Student({ skip: false });
  const leftAt = student.at;
  const screens = student.play(rightReply, { type: 'startScan' });
  expect(screens.map(({ scanTask }) => scanTask).join(' ')).toBe(
    'memorise recognition recognition recognition lookAlike lookAlike continent speed recall',
  );
  expect(screens.at(-1)).toMatchObject({ iso2: screens[0].iso2, notBefore: leftAt + MINUTE_MS });
  expect(new Set(screens.map(({ iso2 }) => iso2)).size).toBe(8);
  expect(student.state).toMatchObject({
    cards: {},
    preferences: { onboarded: true, mindScanDone: true },
    runs: { run: null },
  });
});

test('it picks each flag from the answers so far', () => {
  const third = (known) => FLAGS.indexOf(scanned(known).screens[3].iso2);
  expect(third(FLAGS)).toBeGreaterThan(third([]) + 50);
});

test('it leads a novice and an expert to different numbers, profiles and first lessons', () => {
  const novice = scanned([]).student;
  const expert = scanned(FLAGS).student;
  for (const name of ['newPerDay', 'lessonLength', 'similarity', 'reviewCap']) {
    expect(expert.state.params[name]).toBeGreaterThan(novice.state.params[name]);
  }
  expect(expert.state.profile.breadth).toBeGreaterThan(70);
  expect(novice.state.profile.breadth).toBeLessThan(10);

  const noviceLesson = novice.play(novice.knowing([]));
  expect(introducedIn(noviceLesson)).toHaveLength(4);
  expect(noviceLesson.filter(({ correct }) => correct === false)).toEqual([]);
  const expertLesson = expert.play();
  expect(new Set(flagsOf(expertLesson)).size).toBeGreaterThanOrEqual(19);
  expect(introducedIn(expertLesson).length).toBeLessThanOrEqual(1);
});

test('it takes "I don\'t know" for every task', () => {
  const student = new Student({ skip: false });
  student.play(dontKnow, { type: 'startScan' });
  expect(student.summary).toMatchObject({ answered: 8, correct: 0 });
});

test('it never asks the continent of a country that lies on two', () => {
  const asked = Array.from({ length: 60 }, (_, seed) => {
    const student = new Student({ seed, skip: false });
    return student.play(student.rightOn(0.6), { type: 'startScan', screens: 7 }).at(-1);
  });
  expect(new Set(asked.map(({ kind }) => kind))).toEqual(new Set(['continent']));
  expect(ON_TWO_CONTINENTS).toEqual(expect.arrayContaining(['TR', 'RU', 'CY']));
  expect(flagsOf(asked).filter((iso2) => ON_TWO_CONTINENTS.includes(iso2))).toEqual([]);
});

test.each([0, 1])('Skip after %i screens, with no answer, gives the defaults', (screens) => {
  const student = new Student({ skip: false });
  student.play(rightReply, { type: 'startScan', screens });
  student.send({ type: 'skipScan' });
  expect(DEFAULT_PARAMS).toMatchObject({ newPerDay: 5, lessonLength: 15, autoAdjust: true });
  expect(student.state).toMatchObject({
    params: DEFAULT_PARAMS,
    profile: null,
    session: null,
    preferences: { onboarded: true, mindScanDone: false },
  });
  expect(introducedIn(student.play())).toHaveLength(5);
});

test('Skip on the last countdown keeps the seven answers, and ends on a result', () => {
  const student = new Student({ skip: false });
  student.play(rightReply, { type: 'startScan', screens: 8 });
  student.send({ type: 'skipScan' });
  expect(student.state.session).toMatchObject({ step: null, summary: { answered: 7, correct: 7 } });
  expect(student.state.preferences).toMatchObject({ onboarded: true, mindScanDone: true });
  expect(student.state.params.newPerDay).toBeGreaterThan(DEFAULT_PARAMS.newPerDay);
  expect(student.state.profile.breadth).toBeGreaterThan(50);
});

test('a later MindScan loses no progress, even if all of it is missed', () => {
  const student = Student.after({ days: 15 });
  student.send({ type: 'setParam', param: 'lessonLength', value: 33 });
  const progress = ({ cards, awards, confusions, runs, params }) => ({
    cards: Object.values(cards).map((each) => ({ ...each, lastNamedDay: null })),
    awards,
    confusions,
    runs,
    params,
  });
  const before = progress(student.state);
  student.play(wrongReply, { type: 'startScan' });
  expect(student.summary.answered).toBe(8);
  expect(progress(student.state)).toEqual(before);
});

test('skipping a later MindScan keeps the numbers that auto-adjust has reached', () => {
  const student = new Student();
  student.play();
  const { params } = student.state;
  student.send({ type: 'startScan' });
  student.send({ type: 'skipScan' });
  expect(student.state.params).toBe(params);
});

test('a flag that MindScan has just named is not mastered that day', () => {
  const student = new Student({ cards: cardsOf(FLAGS, RIPE) });
  const flags = flagsOf(student.play(rightReply, { type: 'startScan', screens: 8 }));
  student.play(rightReply, { type: 'learnFlags', flags, screens: 8 });
  expect(student.summary).toMatchObject({ asked: flags, mastered: [] });
});
