import { countryOf } from '@/countries/catalog';
import { DAY_MS } from '@/lib/calendar';

import { rightReply } from '../../../../tools/testing/player';
import { card, FLAGS, NOON, Student, wrongReply } from '../../../../tools/testing/student';
import { nemesisList } from '../day/nemesis';

const notDue = { dueAt: NOON + 9 * DAY_MS };
const others = (count, fields) =>
  FLAGS.filter((iso2) => !['IT', 'HU', 'TD', 'RO'].includes(iso2))
    .slice(0, count)
    .map((iso2) => card(iso2, fields));
const pairsIn = (screens) =>
  screens.filter(({ kind }) => kind === 'pair').map(({ options }) => [...options].sort().join('-'));

/** A student whose next question is to type this flag's name. */
function typing(iso2) {
  const student = new Student({
    cards: [card(iso2, { level: 'typing' }), ...others(5, notDue)],
    params: { newPerDay: 0 },
  });
  student.send({ type: 'setTyping', on: true });
  student.send({ type: 'startLesson' });
  expect(student.step).toMatchObject({ kind: 'typing', iso2 });
  return student;
}

test('Hungary for Italy twice: the pair is drilled, and leaves after a right answer on two days', () => {
  const student = typing('IT');
  student.answer({ chosen: 'HU' });
  expect(student.state.session.feedback.contrast).toEqual({ iso2: 'HU', why: 'chosen' });
  student.send({ type: 'startLesson' });
  student.answer({ chosen: 'HU' });
  expect(student.state.confusions['HU-IT'].count).toBe(2);
  expect(nemesisList(student.state, student.at)).toEqual([{ iso2: 'IT', misses: 2, twin: 'HU' }]);

  expect(pairsIn(student.play())).toContain('HU-IT');
  expect(pairsIn(student.play())).toContain('HU-IT');
  expect(student.state.confusions['HU-IT'].count).toBe(1);
  student.wait(1);
  student.play();
  expect(student.summary.awardIds).toContain('pairMended');
  expect(pairsIn(student.play())).not.toContain('HU-IT');
});

test('the two pairs with the highest counts get one question each', () => {
  const student = new Student({ cards: ['BR', 'JP', 'CA', 'KE', 'GR'].map((iso2) => card(iso2)) });
  const counts = { 'BR-JP': 1, 'CA-KE': 4, 'BR-GR': 2 };
  const confusions = Object.entries(counts).map(([pairKey, count]) => [
    pairKey,
    { pairKey, count, loweredDay: null },
  ]);
  student.state = { ...student.state, confusions: Object.fromEntries(confusions) };
  expect(pairsIn(student.play()).filter((key) => key in counts)).toEqual(['CA-KE', 'BR-GR']);
});

test('near-identical flags are practised side by side without ever being confused', () => {
  const student = new Student({
    cards: [card('TD', { stability: 1 }), card('RO', { stability: 1 }), ...others(2)],
    params: { newPerDay: 0 },
  });
  expect(pairsIn(student.play())).toContain('RO-TD');
});

test('typing Romania for Chad is no lapse, and shows the difference', () => {
  const student = typing('TD');
  student.answer({ chosen: 'RO' });
  expect(student.state.session.feedback).toMatchObject({
    correct: true,
    contrast: { iso2: 'RO', why: 'chosen' },
  });
  expect(student.state.cards.TD.lapses).toBe(0);
  expect(student.state.confusions).toEqual({});
});

test('a blank typed answer shows the nearest look-alike, and counts no confusion', () => {
  const student = typing('IT');
  student.answer({ chosen: null });
  expect(student.state.session.feedback.contrast).toEqual({
    iso2: countryOf('IT').lookAlikes[0],
    why: 'lookAlike',
  });
  expect(student.state.cards.IT.lapses).toBe(1);
  expect(student.state.confusions).toEqual({});
});

test('on swipe cards, only a false claim accepted counts as a confusion', () => {
  const student = new Student({ cards: others(15, { level: 'swipe' }), params: { newPerDay: 0 } });
  const swipes = student.play(wrongReply).filter(({ kind }) => kind === 'swipe');
  const falseClaims = swipes.filter(({ iso2, claimed }) => iso2 !== claimed).length;
  expect(falseClaims).toBeGreaterThan(0);
  expect(falseClaims).toBeLessThan(swipes.length);
  expect(Object.values(student.state.confusions).reduce((sum, { count }) => sum + count, 0)).toBe(
    falseClaims,
  );
});

describe('Nemesis', () => {
  const missed = (iso2, times, daysAgo = 1, fields = {}) =>
    card(iso2, { missedAt: Array(times).fill(NOON - daysAgo * DAY_MS), ...fields });

  test('lists the five most-missed flags of the last 30 days', () => {
    const cards = [...FLAGS.slice(0, 7).map((iso2, index) => missed(iso2, index)), missed(FLAGS[7], 9, 31)];
    const { state } = new Student({ cards });
    expect(nemesisList(state, NOON).map(({ misses }) => misses)).toEqual([6, 5, 4, 3, 2]);
    expect(nemesisList(state, NOON + 30 * DAY_MS)).toEqual([]);
  });

  test('a Fix takes two missed flags in turn, each against its twin, until time is up', () => {
    const student = new Student({ cards: [missed('TD', 2), missed('IT', 1), ...others(5)] });
    const list = nemesisList(student.state, NOON);
    const screens = student.play(wrongReply, { type: 'startFix', screens: 2 });
    for (const { iso2, twin } of list)
      expect(screens.find((screen) => screen.iso2 === iso2).options).toContain(twin);
    student.send({ type: 'timeUp' });
    expect(student.state.session).toMatchObject({
      step: null,
      length: null,
      summary: { answered: 2, correct: 0 },
    });
    expect(nemesisList(student.state, student.at).map(({ misses }) => misses)).toEqual([3, 2]);
    expect(student.state.progress).toMatchObject({ recentResults: [], run: { streak: 1 } });
  });

  test('a Fix with no missed flag is over at once', () => {
    expect(new Student().play(rightReply, { type: 'startFix' })).toEqual([]);
  });

  test('one flag right ten times in a Fix is not mastered', () => {
    const student = new Student({ cards: [missed('IT', 1, 1, { stability: 0.2, lastCorrectStreak: 0 })] });
    expect(student.play(rightReply, { type: 'startFix', screens: 10 })).toHaveLength(10);
    expect(student.state.cards.IT).toMatchObject({ stage: 'review', lastCorrectStreak: 10 });
    expect(student.state.awards).toEqual([]);
  });
});
