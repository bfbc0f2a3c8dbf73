import { countryOf } from '@/countries/catalog';
import { MINUTE_MS } from '@/lib/calendar';

import { rightReply } from '../../../../tools/testing/player';
import { card, FLAGS, knowing, questionsOf, Student, wrongReply } from '../../../../tools/testing/student';
import { chanceKnown } from '../learner/estimate';
import { firstKnowledge } from '../learner/knowledge';
import { DEFAULT_PARAMS } from '../params/params';

const count = (screens, kind) => screens.filter((screen) => screen.kind === kind).length;

function scanned(known, seed = 1) {
  const student = new Student({ seed, skip: false });
  const screens = student.play(knowing(student, known), { type: 'startScan' });
  return { student, screens };
}

describe('MindScan', () => {
  test('has its eight tasks, and asks for the first flag 60 s after it was left', () => {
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
      progress: { onboarded: true, mindScanDone: true, run: null },
    });
  });

  test('picks each flag from the answers so far', () => {
    const third = (known) => FLAGS.indexOf(scanned(known).screens[3].iso2);
    expect(third(FLAGS)).toBeGreaterThan(third([]) + 50);
  });

  test('leads a novice and an expert to different numbers, profiles and first lessons', () => {
    const novice = scanned([]).student;
    const expert = scanned(FLAGS).student;
    for (const name of ['newPerDay', 'lessonLength', 'similarity', 'reviewCap']) {
      expect(expert.state.params[name]).toBeGreaterThan(novice.state.params[name]);
    }
    expect(expert.state.profile.breadth).toBeGreaterThan(70);
    expect(novice.state.profile.breadth).toBeLessThan(10);

    const noviceLesson = novice.play(knowing(novice, []));
    expect(count(noviceLesson, 'introduction')).toBe(4);
    expect(noviceLesson.filter(({ correct }) => correct === false)).toEqual([]);
    const expertLesson = expert.play();
    expect(new Set(expertLesson.map(({ iso2 }) => iso2)).size).toBeGreaterThanOrEqual(19);
    expect(count(expertLesson, 'introduction')).toBeLessThanOrEqual(1);
  });

  test('takes "I don\'t know" for every task', () => {
    const student = new Student({ skip: false });
    student.play(() => ({ chosen: null }), { type: 'startScan' });
    expect(student.summary).toMatchObject({ answered: 8, correct: 0 });
  });

  test('Skip midway writes the defaults, and keeps nothing of the scan', () => {
    const student = new Student({ skip: false });
    student.play(rightReply, { type: 'startScan', screens: 5 });
    student.send({ type: 'skipScan' });
    expect(student.state).toEqual(new Student().state);
    expect(student.state).toMatchObject({
      params: DEFAULT_PARAMS,
      profile: null,
      progress: { onboarded: true },
    });
  });
});

describe('teach or ask', () => {
  test('an expert who skipped is found out within two lessons, and passes use up no new flags', () => {
    const student = new Student();
    student.play();
    student.wait(1);
    const { newLeft } = student.plan;
    expect(count(student.play(), 'introduction')).toBe(0);
    expect(student.plan.newLeft).toBe(newLeft);
  });

  test.each([1, 2, 3])(
    'someone who knows 130 flags moves fast, and lights a tile within ten days (seed %i)',
    (seed) => {
      const known = FLAGS.slice(0, 130);
      const { student } = scanned(known, seed);
      for (let day = 0; day < 10; day++) {
        do student.play(knowing(student, known));
        while (student.plan.due > 0);
        student.wait(1);
      }
      expect(student.state.awards.some(({ kind }) => kind === 'stamp')).toBe(true);
      expect(Object.keys(student.state.cards).length).toBeGreaterThan(70);
    },
  );

  test('once the map is started, new places go to flags with something to teach, and free ones to known flags', () => {
    const next = (skill, hold, passed) => {
      const cards = FLAGS.slice(0, passed).map((iso2) => card(iso2, { knownBefore: true }));
      const knowledge = { ...firstKnowledge(), skill: { mean: skill, variance: 0 } };
      const state = withProgress(new Student({ cards }).state, { knowledge, memory: { hold, reviews: 50 } });
      const { iso2 } = nextNewFlag(state, 0);
      expect(nextFlagToAsk(state, 0)).toBe(FLAGS[passed]);
      return { iso2, chance: chanceKnown(knowledge, countryOf(iso2)) };
    };
    expect(next(1, 0, 20).iso2).toBe(FLAGS[20]);
    expect(next(1, -4, 20).chance).toBeCloseTo(0.5, 1);
    expect(next(1, 0, 50).chance).toBeCloseTo(0.5, 1);
    expect(next(5, 0, 50).iso2).toBe(FLAGS.at(-1));
  });

  test('a child who knows no flags is rarely asked one that was never shown', () => {
    const student = new Student();
    const unshown = [];
    for (let day = 0; day < 10; day++) {
      unshown.push(
        ...questionsOf(student.play(knowing(student, []))).filter(
          ({ iso2, shownIn }) => !shownIn.cards[iso2],
        ),
      );
      student.wait(1);
    }
    expect(unshown.length).toBeLessThanOrEqual(3);
  });
});

test('new cards come back sooner for a learner who falls short, and later for one who never misses', () => {
  const valuesAfter = (accuracy) => {
    const student = new Student({ cards: FLAGS.slice(0, 60).map((iso2) => card(iso2)) });
    for (let lesson = 0; lesson < 6; lesson++) {
      student.play((step) => (student.random() < accuracy ? rightReply(step) : wrongReply(step)));
      student.wait(1);
    }
    return valuesForTaught(student.state.progress);
  };
  expect(valuesAfter(0.7).stability).toBeLessThan(0.2);
  expect(valuesAfter(0.7).difficulty).toBe(5);
  expect(valuesAfter(1).stability).toBeGreaterThan(0.5);
  expect(valuesAfter(1).difficulty).toBeLessThan(3);
});

describe('auto-adjust', () => {
  test('raises from the first lesson, and its newPerDay counts from tomorrow', () => {
    const student = new Student();
    student.play();
    expect(student.summary.adjustments).toEqual([
      { param: 'newPerDay', from: 5, to: 6 },
      { param: 'similarity', from: 0.5, to: 0.6 },
    ]);
    expect(student.plan.newLeft).toBe(0);
    student.wait(1);
    expect(student.plan.newLeft).toBe(6);
  });

  test('lowers only from 50 answers, within the ranges, and later offers the earlier length', () => {
    const student = new Student();
    const lengths = Array.from(
      { length: 10 },
      () => student.play(wrongReply) && student.state.params.lessonLength,
    );
    expect(lengths.slice(0, 6)).toEqual([15, 15, 15, 10, 5, 5]);
    expect(student.state.params.newPerDay).toBe(0);
    expect(student.summary.offeredLength).toBeNull();

    for (let lesson = 0; lesson < 9; lesson++) student.play();
    expect(student.summary.offeredLength).toBe(15);
    student.send({ type: 'takeOfferedLength' });
    expect(student.state.params).toMatchObject({ lessonLength: 15, autoAdjust: true });
    student.play();
    expect(student.summary.offeredLength).toBeNull();
  });

  test('rests after a manual change, until it is switched back on', () => {
    const student = new Student({ params: { similarity: 0.3 } });
    student.play();
    expect(student.state.params.similarity).toBe(0.3);
    student.send({ type: 'setAutoAdjust', on: true });
    student.play();
    expect(student.state.params.similarity).toBe(0.4);
  });
});
