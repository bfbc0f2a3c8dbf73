import { countriesIn } from '@/countries/catalog';

import { rightReply } from '../../../../tools/testing/player';
import {
  card,
  dontKnow,
  FLAGS,
  flagsOf,
  introducedIn,
  missing,
  NOTHING,
  RIPE,
  Student,
} from '../../../../tools/testing/student';
import { outlookOf } from '../day/known';

const SOUTH_AMERICA = flagsOf(countriesIn('SA'));
const CHECK = { type: 'startCheck', area: 'SA' };

test('a check asks the name of each flag of its area once, among six, or typed when typing is on', () => {
  const student = new Student();
  const screens = student.play(rightReply, CHECK);
  expect(flagsOf(screens).sort()).toEqual(SOUTH_AMERICA.toSorted());
  for (const screen of screens) expect(screen).toMatchObject({ kind: 'pickName', options: { length: 6 } });
  student.send({ type: 'setTyping', on: true });
  expect(student.play(rightReply, CHECK).map(({ kind }) => kind)).toEqual(Array(12).fill('typing'));
});

test.each([5, 12])(
  'a check left after %i answers carries on, and ends on the score of all of it',
  (answers) => {
    const student = new Student();
    const first = student.play(dontKnow, { ...CHECK, screens: answers - 1 });
    first.push(student.step);
    student.answer(rightReply(student.step));
    student.send({ type: 'leave' });
    student.wait(1);
    const rest = student.play(rightReply, CHECK);
    expect(flagsOf([...first, ...rest]).sort()).toEqual(SOUTH_AMERICA.toSorted());
    expect(student.summary).toMatchObject({
      answered: 12,
      correct: 13 - answers,
      missed: flagsOf(first.slice(0, -1)),
    });
    expect(student.play(rightReply, CHECK)).toHaveLength(12);
  },
);

test('the check of another area loses nothing of the one that was left', () => {
  const student = new Student();
  student.play(rightReply, { ...CHECK, screens: 5 });
  expect(student.send({ type: 'startCheck', area: 'AF' })).toEqual(NOTHING);
  student.play(rightReply, { type: 'startCheck', area: 'OC' });
  expect(student.play(rightReply, CHECK)).toHaveLength(7);
});

test('flags in the course count as in a lesson, but not for auto-adjust or the goal', () => {
  const student = new Student({ cards: [card('BR', RIPE), card('AR')] });
  const { params, adjusting } = student.state;
  student.play(missing('AR'), CHECK);
  expect(student.state.cards).toMatchObject({ BR: { stage: 'mastered' }, AR: { stability: 1.5, lapses: 1 } });
  expect(Object.keys(student.state.confusions)).toEqual([expect.stringContaining('AR')]);
  expect(student.summary.awardIds).toContain('stamp:BR');
  expect(student.state).toMatchObject({ params, adjusting, today: { reviews: 2, lessons: 0 } });
});

test('an unmet flag that is passed starts as known; one that is missed costs nothing, and is the next new flag', () => {
  const student = new Student();
  student.play(missing('SR'), CHECK);
  const { cards, confusions } = student.state;
  expect(Object.values(cards).map(({ level }) => level)).toEqual(Array(11).fill('choice6'));
  expect([cards.SR, confusions]).toEqual([undefined, {}]);
  expect(student.plan).toMatchObject({ newLeft: 5, due: 0 });
  expect(student.play()[0]).toMatchObject({ kind: 'introduction', iso2: 'SR' });
  expect(student.state.wanted).toEqual([]);
});

test('one tap teaches the flags missed, seven to a lesson, and the rest come next', () => {
  const student = new Student({ params: { newPerDay: 0 } });
  student.play(dontKnow, { type: 'startCheck', area: 'OC' });
  const { missed } = student.summary;
  const screens = student.play(rightReply, { type: 'learnFlags', flags: missed });
  expect(introducedIn(screens)).toEqual(missed.slice(0, 7));
  expect(student.summary.learned).toHaveLength(7);
  const next = introducedIn(student.play(rightReply, { type: 'learnMore' }));
  expect(next.filter((iso2) => missed.includes(iso2))).toHaveLength(5);
});

test('someone who knows all 195 is shown as knowing them after one check, and their reviews spread over a week or more', () => {
  const student = new Student();
  expect(student.play(rightReply, { type: 'startCheck', area: null })).toHaveLength(FLAGS.length);
  expect(student.plan.known).toBeGreaterThanOrEqual(0.95 * FLAGS.length);
  const perDay = new Map();
  for (const each of Object.values(student.state.cards)) {
    const { returnsIn } = outlookOf(student.state, each, student.now);
    perDay.set(returnsIn, (perDay.get(returnsIn) ?? 0) + 1);
  }
  expect(perDay.size).toBeGreaterThanOrEqual(7);
  expect(Math.max(...perDay.values())).toBeLessThanOrEqual(student.state.params.reviewCap);
});
