import { countriesIn } from '@/countries/catalog';
import { DAY_MS, localDay } from '@/lib/calendar';

import { rightReply } from '../../../tools/testing/player';
import { card, cardsOf, NOON, RESTING, RIPE, Student, wrongReply } from '../../../tools/testing/student';
import { ACHIEVEMENTS } from './achievements';
import { medalProgress } from './medals';

const SOUTH_AMERICA = countriesIn('SA').map(({ iso2 }) => iso2);
const mastered = (iso2) =>
  card(iso2, { stage: 'mastered', stability: 40, lastCorrectStreak: 4, dueAt: NOON + 300 * DAY_MS });

test.each([
  [2, [], { tier: 'bronze', needed: 3 }],
  [3, ['bronze'], { tier: 'silver', needed: 6 }],
  [11, ['bronze', 'silver', 'gold'], { tier: 'platinum', needed: 12 }],
  [12, ['bronze', 'silver', 'gold', 'platinum'], null],
])('%i of 12 flags reach %j', (count, tiers, next) => {
  const { cards } = new Student({ cards: SOUTH_AMERICA.slice(0, count).map(mastered) }).state;
  expect(medalProgress(cards).find(({ continent }) => continent === 'SA')).toEqual({
    continent: 'SA',
    mastered: count,
    total: 12,
    tiers,
    next,
  });
});

test('mastery earns a stamp and a medal once, and a lapse takes neither away', () => {
  const [iso2, ...rest] = SOUTH_AMERICA;
  const cards = [card(iso2, { stability: 10, lastCorrectStreak: 2 }), ...rest.slice(0, 2).map(mastered)];
  const student = new Student({ cards, params: { newPerDay: 0 } });
  student.send({ type: 'startLesson' });
  const { awards } = student.answer(rightReply(student.step));
  expect(awards).toMatchObject([
    { kind: 'stamp', iso2, earnedAt: student.at, earnedDay: localDay(student.now) },
    { kind: 'medal', continent: 'SA', tier: 'bronze' },
    { kind: 'achievement', id: 'firstMastered' },
  ]);
  student.carryOn();
  expect(student.summary.mastered).toEqual([iso2]);
  expect(student.summary.awardIds.slice(0, 3)).toEqual(awards.map(({ id }) => id));

  student.play(wrongReply);
  expect(student.state.cards[iso2].stage).toBe('review');
  for (let visit = 0; visit < 3; visit++) student.wait(20) && student.play();
  expect(student.state.cards[iso2].stage).toBe('mastered');
  expect(student.state.awards.filter(({ id }) => awards.some((award) => award.id === id))).toEqual(awards);
});

function leftAfterStamp() {
  const student = new Student({
    cards: [card('BR', RIPE), ...cardsOf(['JP', 'FR'], RESTING)],
    params: { newPerDay: 0 },
  });
  student.play(rightReply, { screens: 1 });
  student.send({ type: 'leave' });
  expect(student.state.unannounced).toEqual(['stamp:BR', 'firstMastered']);
  return student;
}

test('an award from a lesson that was left early is announced once, at the end of the next', () => {
  const student = leftAfterStamp();
  student.play(rightReply, { type: 'startScan' });
  student.play();
  expect(student.summary.awardIds).toEqual(
    expect.arrayContaining(['stamp:BR', 'firstMastered', 'firstLesson']),
  );
  student.play();
  expect(student.summary.awardIds).not.toContain('stamp:BR');
});

test('an award that another screen has announced is not announced again', () => {
  const student = leftAfterStamp();
  expect(student.send({ type: 'awardsSeen' }).documents).toEqual({ unannounced: [] });
  student.play();
  expect(student.summary.awardIds).not.toContain('stamp:BR');
});

test('every achievement can be earned', () => {
  const student = new Student({ params: { lessonLength: 25, newPerDay: 20 } });
  const ids = () => student.state.awards.filter(({ kind }) => kind === 'achievement').map(({ id }) => id);
  const missFirstFlag = (step) =>
    step.iso2 === Object.keys(student.state.cards)[0] ? wrongReply(step) : rightReply(step);
  for (let day = 0; day < 90 && ids().length < ACHIEVEMENTS.length; day++) {
    student.play(
      student.state.cards[Object.keys(student.state.cards)[0]]?.lapses >= 3 ? rightReply : missFirstFlag,
    );
    student.wait(day < 30 ? 1 : 10);
  }
  expect(ids().sort()).toEqual([...ACHIEVEMENTS].sort());
});
