import { DAY_MS } from '@/lib/calendar';

import { rightReply } from '../../../../tools/testing/player';
import { card, cardsOf, FLAGS, NOON, Student, wrongReply } from '../../../../tools/testing/student';
import { nemesisList } from '../day/nemesis';

const missed = (iso2, times, daysAgo = 1, fields = {}) =>
  card(iso2, { missedAt: Array(times).fill(NOON - daysAgo * DAY_MS), lastCorrectStreak: 0, ...fields });
const listed = ({ state, now }, field) => nemesisList(state, now).map((entry) => entry[field]);

test('Nemesis lists the five most-missed flags of the last 30 days', () => {
  const cards = [...FLAGS.slice(0, 7).map((iso2, index) => missed(iso2, index)), missed(FLAGS[7], 9, 31)];
  const student = new Student({ cards });
  expect(listed(student, 'misses')).toEqual([6, 5, 4, 3, 2]);
  student.wait(30);
  expect(listed(student, 'misses')).toEqual([]);
});

test('a Fix takes two missed flags in turn, each against its twin, until time is up', () => {
  const student = new Student({ cards: [missed('TD', 2), missed('IT', 1), ...cardsOf(['JP', 'BR', 'CA'])] });
  const list = nemesisList(student.state, student.now);
  const screens = student.play(wrongReply, { type: 'startFix', screens: 2 });
  for (const { iso2, twin } of list)
    expect(screens.find((screen) => screen.iso2 === iso2).options).toContain(twin);
  student.send({ type: 'timeUp' });
  expect(student.state.session).toMatchObject({
    step: null,
    length: null,
    summary: { answered: 2, correct: 0 },
  });
  expect(listed(student, 'misses')).toEqual([3, 2]);
  expect(student.state).toMatchObject({ adjusting: { recentResults: [] }, runs: { run: { streak: 1 } } });
});

test('a perfect Fix marks its flags as mended and keeps them listed, and a new miss takes the mark away', () => {
  const student = new Student({ cards: [missed('TD', 2), missed('IT', 1)] });
  expect(listed(student, 'mended')).toEqual([false, false]);
  student.play(rightReply, { type: 'startFix', screens: 6 });
  expect(listed(student, 'mended')).toEqual([true, true]);
  expect(listed(student, 'misses')).toEqual([2, 1]);
  student.carryOn(wrongReply, 2);
  expect(listed(student, 'mended')).toEqual([false, false]);
});

test('a Fix with no missed flag is over at once', () => {
  expect(new Student().play(rightReply, { type: 'startFix' })).toEqual([]);
});

test.each([0.2, 5, 15])(
  'a flag of stability %d that is right ten times in a Fix is not mastered',
  (stability) => {
    const student = new Student({ cards: [missed('IT', 1, 1, { stability })] });
    expect(student.play(rightReply, { type: 'startFix', screens: 10 })).toHaveLength(10);
    expect(student.state.cards.IT).toMatchObject({ stage: 'review', lastCorrectStreak: 10 });
    expect(student.state.awards).toEqual([]);
  },
);
