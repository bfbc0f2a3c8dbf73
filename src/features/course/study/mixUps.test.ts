import { countryOf } from '@/countries/catalog';

import { card, dontKnow, FLAGS, RESTING, RIPE, Student, wrongReply } from '../../../../tools/testing/student';
import { nemesisList } from '../day/nemesis';

const others = (count, fields) =>
  FLAGS.filter((iso2) => !['IT', 'HU', 'TD', 'RO', 'IE', 'CI'].includes(iso2))
    .slice(0, count)
    .map((iso2) => card(iso2, fields));
const pairsIn = (screens) =>
  screens.filter(({ kind }) => kind === 'pair').map(({ options }) => [...options].sort().join('-'));

/** A student whose next question is to type this flag's name. */
function typing(iso2) {
  const student = new Student({
    cards: [card(iso2, { level: 'typing' }), ...others(5, RESTING)],
    params: { newPerDay: 0 },
  });
  student.send({ type: 'setTyping', on: true });
  student.send({ type: 'startLesson' });
  expect(student.step).toMatchObject({ kind: 'typing', iso2 });
  return student;
}

test('Hungary for Italy twice: the pair is drilled, and leaves after a right answer in two lessons', () => {
  const student = typing('IT');
  student.answer({ chosen: 'HU' });
  expect(student.state.session.feedback.contrast).toEqual({ iso2: 'HU', why: 'chosen' });
  student.play(() => ({ chosen: 'HU' }), { type: 'startFix', screens: 1 });
  expect(student.state.confusions['HU-IT'].count).toBe(2);
  expect(nemesisList(student.state, student.now)).toEqual([
    { iso2: 'IT', misses: 2, twin: 'HU', mended: false },
  ]);

  expect(pairsIn(student.play())).toEqual(['HU-IT']);
  expect(student.state.confusions['HU-IT'].count).toBe(1);
  expect(pairsIn(student.play())).toEqual(['HU-IT']);
  expect(student.summary.awardIds).toContain('pairMended');
  expect(student.state.confusions).toEqual({});
  expect(pairsIn(student.play())).toEqual([]);
});

test.each([5, 15])(
  'the two pairs with the highest counts get one question each, anywhere among %i',
  (lessonLength) => {
    const confusions = { 'BR-JP': 1, 'CA-KE': 4, 'GR-NP': 2 };
    const cards = ['BR', 'JP', 'CA', 'GR', 'FR', 'DE'].map((iso2) => card(iso2, { reps: 9 }));
    const places = new Set();
    for (let seed = 0; seed < 25; seed++) {
      const screens = new Student({ seed, cards, confusions, params: { lessonLength } }).play();
      expect(
        pairsIn(screens)
          .filter((key) => key in confusions)
          .sort(),
      ).toEqual(['CA-KE', 'GR-NP']);
      screens.forEach(({ kind }, place) => kind === 'pair' && places.add(place));
    }
    expect(places.size).toBeGreaterThan(2);
  },
);

test('a pair is asked on the side that is due, and that is its review', () => {
  const cards = [card('IT', RESTING), card('HU'), ...others(8, RESTING)];
  for (let seed = 0; seed < 10; seed++) {
    const student = new Student({ seed, cards, confusions: { 'HU-IT': 3 }, params: { newPerDay: 0 } });
    const { iso2, shownIn, leftIn } = student.play().find(({ kind }) => kind === 'pair');
    expect([iso2, shownIn.cards.HU.stability]).toEqual(['HU', 5]);
    expect(leftIn.cards.HU.stability).toBeCloseTo(12.2);
    expect(leftIn.today.reviews).toBe(1);
  }
});

test('a lesson lowers the count of a pair once, however often the two meet in it', () => {
  for (let seed = 0; seed < 10; seed++) {
    const cards = [card('TD', { stability: 1 }), card('RO', { stability: 1 }), ...others(2)];
    const student = new Student({ seed, cards, confusions: { 'RO-TD': 5 }, params: { newPerDay: 0 } });
    student.play();
    expect(student.state.confusions['RO-TD'].count).toBe(4);
  }
});

test("Ireland taken for Côte d'Ivoire: the miss has named both, so neither is mastered that day", () => {
  const student = new Student({
    cards: [card('IE', RIPE), card('CI', RIPE), ...others(4, RESTING)],
    params: { newPerDay: 0 },
  });
  student.send({ type: 'startLesson' });
  const other = student.step.iso2 === 'IE' ? 'CI' : 'IE';
  student.carryOn(() => ({ chosen: other }), 1);
  student.carryOn();
  expect(student.state.cards[other].stability).toBeGreaterThan(21);
  expect(student.summary.mastered).toEqual([]);
  student.wait(1);
  student.play();
  expect(student.summary.mastered).toContain(other);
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

test('"I don\'t know" on a flag in the course is a miss, shows the nearest look-alike, and counts no confusion', () => {
  const student = typing('IT');
  expect(student.answer(dontKnow()).answers).toMatchObject([{ correct: false, gaveUp: true }]);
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
