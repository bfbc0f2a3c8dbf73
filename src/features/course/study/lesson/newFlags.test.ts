import { countriesIn, countryOf } from '@/countries/catalog';

import { rightReply } from '../../../../../tools/testing/player';
import {
  cardsOf,
  dontKnow,
  FLAGS,
  flagsOf,
  introducedIn,
  questionsOf,
  RESTING,
  Student,
  wrongReply,
} from '../../../../../tools/testing/student';
import { nemesisList } from '../../day/nemesis';

const untaughtIn = (screens) => questionsOf(screens).filter(({ iso2, shownIn }) => !shownIn.cards[iso2]);

/** Someone whom MindScan took for an expert, at the first question of their first lesson. */
function expertAtFirstQuestion() {
  const student = new Student({ skip: false });
  student.play(rightReply, { type: 'startScan' });
  student.send({ type: 'startLesson' });
  return student;
}

describe('teach or ask', () => {
  test('after Skip, the first lesson introduces the most familiar flags, and asks no other', () => {
    const student = new Student();
    const screens = student.play();
    expect(introducedIn(screens)).toEqual(FLAGS.slice(0, 5));
    expect(untaughtIn(screens)).toEqual([]);
    expect(screens[0].leftIn.cards[FLAGS[0]]).toMatchObject({ level: 'swipe', stage: 'new', reps: 0 });
    expect(student.summary).toMatchObject({
      answered: 15,
      learned: expect.arrayContaining(FLAGS.slice(0, 5)),
    });
    expect(student.plan).toMatchObject({ done: true, lessons: 0 });
  });

  test('a first lesson that was left before any question is still the first when it is opened again', () => {
    const student = new Student();
    student.play(rightReply, { screens: 1 });
    student.send({ type: 'leave' });
    expect(untaughtIn(student.play())).toEqual([]);
  });

  test('an expert who skipped is found out in the second lesson, and passes use up no new flags', () => {
    const student = new Student();
    student.play();
    student.wait(1);
    const { newLeft } = student.plan;
    const screens = student.play();
    expect(introducedIn(screens)).toEqual([]);
    expect(untaughtIn(screens).length).toBeGreaterThan(newLeft);
    expect(student.plan.newLeft).toBe(newLeft);
  });

  test('a flag that is probably known is asked among six as new, and a pass starts it there', () => {
    const student = expertAtFirstQuestion();
    const { step } = student;
    expect(step).toMatchObject({ kind: 'pickName', isNew: true, options: { length: 6 } });
    expect(student.answer(rightReply(step)).cards).toMatchObject([{ level: 'choice6', stage: 'review' }]);
  });

  test('a miss on it starts it at swipe and uses up a new flag, but is no lapse and makes no Nemesis', () => {
    const student = expertAtFirstQuestion();
    const { newLeft } = student.plan;
    expect(student.answer(wrongReply(student.step)).cards).toMatchObject([{ level: 'swipe', lapses: 0 }]);
    expect(student.plan.newLeft).toBe(newLeft - 1);
    expect(nemesisList(student.state, student.now)).toEqual([]);
  });

  test('"I don\'t know" turns it into its introduction and is no answer, though the estimate learns', () => {
    const student = expertAtFirstQuestion();
    const { state: before, step } = student;
    student.answer(dontKnow());
    expect(student.state.session).toMatchObject({
      step: { kind: 'introduction', iso2: step.iso2 },
      feedback: null,
      summary: { answered: 0, missed: [] },
    });
    for (const name of ['adjusting', 'confusions', 'tallies']) expect(student.state[name]).toBe(before[name]);
    expect(student.state.learner).not.toEqual(before.learner);
    expect(student.send({ type: 'next', stepId: step.id }).answers).toEqual([]);
    expect(questionsOf(student.carryOn()).find(({ iso2 }) => iso2 === step.iso2).kind).toBe('swipe');
  });

  test.each([1, 2, 3])('someone who knows 130 flags moves fast (seed %i)', (seed) => {
    const student = new Student({ seed, skip: false });
    const replyTo = student.knowing(FLAGS.slice(0, 130));
    student.play(replyTo, { type: 'startScan' });
    for (let day = 0; day < 10; day++) student.meetGoal(replyTo) && student.wait(1);
    expect(Object.keys(student.state.cards).length).toBeGreaterThan(70);
  });

  test('a child who knows no flags is rarely asked one that was never shown', () => {
    const student = new Student();
    const screens = Array.from({ length: 10 }, () => student.wait(1) && student.play(student.knowing([])));
    expect(untaughtIn(screens.flat()).length).toBeLessThanOrEqual(3);
  });
});

describe('a focus', () => {
  const flagsIn = (continent) => flagsOf(countriesIn(continent));
  const continentsOf = (flags) => [...new Set(flags.map((iso2) => countryOf(iso2).continent))];

  test('gives all new flags, and starts none from elsewhere once it is used up', () => {
    const student = new Student({ params: { newPerDay: 20 } });
    student.send({ type: 'setFocus', continent: 'SA' });
    for (let day = 0; day < 5; day++) student.play(student.knowing([])) && student.wait(1);
    student.play(rightReply, { type: 'learnMore' });
    expect(Object.keys(student.state.cards).sort()).toEqual(flagsIn('SA').sort());
    expect(student.plan).toMatchObject({ newLeft: 0, newPaused: false });
    student.send({ type: 'setFocus', continent: null });
    expect(student.plan.newLeft).toBe(20);
  });

  test('gives the practice, while reviews come from everywhere', () => {
    const due = flagsIn('AS').slice(0, 3);
    const cards = [...cardsOf(due), ...cardsOf([...flagsIn('SA'), ...flagsIn('EU')], RESTING)];
    const student = new Student({ cards, params: { newPerDay: 0 } });
    student.send({ type: 'setFocus', continent: 'SA' });
    const asked = flagsOf(student.play());
    expect(asked.filter((iso2) => due.includes(iso2)).sort()).toEqual(due.sort());
    expect(continentsOf(asked).sort()).toEqual(['AS', 'SA']);
  });
});
