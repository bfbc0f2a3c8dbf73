import * as v from 'valibot';

import { format1Text } from '@/db/__tests__/format1';
import {
  advance,
  afterRow,
  CardSchema,
  CourseDocumentsSchema,
  currentStreak,
  dayPlan,
  emptyCourse,
  firstEstimate,
  TraceSchema,
} from '@/features/course';
import { DAY_MS, utcDay } from '@/lib/calendar';
import { pick } from '@/lib/random';
import { seededRandom } from '@/lib/seeded';

import { emptyOldDocuments } from './format1';
import { upgrade } from './upgrade';

const sound = JSON.parse(format1Text());
const { run } = sound.progress;
const END = run.lastActive;
const YEAR = 365 * DAY_MS;
const TO_2001 = Date.parse('2001-01-01T12:00Z') - END.at;

function upgraded(change = () => {}) {
  const old = structuredClone(sound);
  change(old);
  return upgrade(old, async () => {});
}
const courseAfter = async (change) => (await upgraded(change)).course;
const cardIn = (old, iso2) => old.cards.find((card) => card.iso2 === iso2);
const runAt = (at, streak) => ({ streak, lastActiveDate: utcDay(at), lastActive: { at, utcOffset: 0 } });

/** Adds an answer to the log and to its card, as format 1 did. */
function answer(old, iso2, at, change = {}) {
  const row = { ...old.answers[0], iso2, at, shownAs: 'choice6', correct: true, chosenIso2: iso2, ...change };
  const card = cardIn(old, iso2);
  old.answers.push(row);
  card.reps++;
  card.lastCorrectStreak = row.correct ? card.lastCorrectStreak + 1 : 0;
  Object.assign(card, { scheduledAt: at, dueAt: at + 3 * DAY_MS });
  if (!row.correct) card.missedAt.push(at);
}

test('every card, answer and award is kept', async () => {
  const { course, answers } = await upgraded();
  const kept = sound.cards.map(({ scheduledAt, knownBefore, levelStreak, ...card }) => card);
  expect(Object.values(course.cards)).toMatchObject(kept);
  expect(answers).toMatchObject(
    sound.answers.map((row) => ({ ...row, utcOffset: null, options: null, direction: null })),
  );
  expect(course.awards).toEqual(
    sound.awards.map((award) => ({ ...award, earnedDay: utcDay(award.earnedAt) })),
  );
  const { params, profile, progress } = sound;
  expect(course).toMatchObject({ params, profile, tallies: progress.tallies, unannounced: [] });
  expect(currentStreak(course, END)).toBe(run.streak);
});

test('the estimate is a replay of the log, with the knowledge that MindScan gave', async () => {
  const { course, answers } = await upgraded();
  const { learner, traces } = answers.reduce(afterRow, firstEstimate());
  expect(course.traces).toEqual(traces);
  expect(course.learner).toEqual({ ...learner, knowledge: sound.progress.knowledge });
  const withoutKnowledge = await courseAfter((old) => (old.progress.knowledge = null));
  expect(withoutKnowledge.learner).toEqual(learner);
});

test('a fresh install stays one', async () => {
  const old = { ...emptyOldDocuments(), cards: [], confusions: [], awards: [], answers: [] };
  const { course } = await upgrade(old, async () => {});
  expect({ ...course, session: null }).toEqual(emptyCourse());
});

test('a miss that names no country was "I don’t know", except on a swipe card', async () => {
  const { answers } = await upgraded((old) => {
    answer(old, 'US', END.at, { correct: false, chosenIso2: null });
    answer(old, 'US', END.at, { correct: false, chosenIso2: null, shownAs: 'swipe' });
    answer(old, 'US', END.at, { correct: false, chosenIso2: 'LR' });
    answer(old, 'US', END.at, { chosenIso2: null, shownAs: 'swipe' });
  });
  expect(answers.slice(-4).map(({ gaveUp }) => gaveUp)).toEqual([true, false, false, false]);
});

test('a card gets its days from the log', async () => {
  const day = run.lastActiveDate;
  const { cards } = await courseAfter((old) => {
    answer(old, 'US', END.at + DAY_MS);
    answer(old, 'US', END.at + 2 * DAY_MS, { correct: false, chosenIso2: null });
    answer(old, 'JP', END.at + 3 * DAY_MS, { correct: false, chosenIso2: 'US' });
    old.progress.run = runAt(END.at + 3 * DAY_MS, 7);
  });
  expect(cards.US).toMatchObject({ lastGrowthDay: day + 1, lastAnswerDay: day + 2, lastNamedDay: day + 3 });
});

test('a flag that was only introduced has a trace, and is due', async () => {
  const course = await courseAfter((old) => {
    const at = END.at + 5000;
    old.cards = [{ ...old.cards[0], iso2: 'TV', stage: 'new', reps: 0, scheduledAt: at, dueAt: at }];
  });
  expect(course.traces.TV.seenAt).toBe(course.clock.at);
  expect(course.cards.TV).toMatchObject({ lastAnswerDay: null, lastGrowthDay: null });
  expect(dayPlan(course, END).allDue).toBe(1);
});

test('a run of right answers among six counts towards typing', async () => {
  const course = await courseAfter((old) => {
    for (const correct of [true, true, true, true]) answer(old, 'US', END.at, { correct });
    for (const correct of [true, true, false, true]) answer(old, 'JP', END.at, { correct });
    for (const iso2 of ['US', 'JP']) cardIn(old, iso2).levelStreak = 0;
  });
  const { state } = advance({ ...course, session: null }, { type: 'setTyping', on: true }, END, Math.random);
  expect([state.cards.US.level, state.cards.JP.level, state.cards.JP.levelStreak]).toEqual([
    'typing',
    'choice6',
    1,
  ]);
});

test('mended pairs go, the starting continent is the focus, and flags that MindScan gave away are wanted', async () => {
  const course = await courseAfter((old) => {
    old.confusions = [
      { pairKey: 'HU-IT', count: 0 },
      { pairKey: 'RO-TD', count: 2 },
    ];
    Object.assign(old.progress, { startContinent: 'AF', shownInScan: ['US', 'MH'] });
  });
  expect(course.confusions).toEqual({ 'RO-TD': { pairKey: 'RO-TD', count: 2 } });
  expect([course.preferences.focus, course.wanted]).toEqual(['AF', ['MH']]);
});

test('the day’s counters carry over only from the day of the last answer', async () => {
  const { day, taught, reviews, newPerDay } = sound.progress.today;
  const course = await courseAfter();
  expect(course.today).toMatchObject({ day, taught, reviews, newPerDay });
  expect(dayPlan(course, END).newLeft).toBe(newPerDay - taught);
  for (const opened of [day + 1, day + 400, utcDay(END.at + TO_2001)]) {
    expect(await courseAfter((old) => (old.progress.today.day = opened))).toEqual({ ...course, today: null });
  }
});

test.each([
  [true, 20, { newPerDay: 5, lessonLength: 20 }],
  [false, 20, null],
  [true, null, null],
])(
  'with auto-adjust %s and an earlier length of %s, the steps owed lead to %j',
  async (autoAdjust, length, found) => {
    const { adjusting } = await courseAfter((old) => {
      Object.assign(old.params, { autoAdjust, newPerDay: 0, lessonLength: 5 });
      old.progress.earlierLength = length;
    });
    expect(adjusting).toMatchObject({ found, recentResults: sound.progress.recentResults });
  },
);

describe('a wrong clock', () => {
  const LATER = END.at + DAY_MS;

  /** Three answers on the wrong clock, and a stamp. */
  function playAt(old, at) {
    for (const iso2 of ['US', 'JP', 'CA']) answer(old, iso2, at, { correct: iso2 !== 'CA' });
    old.awards.push({ id: 'stamp:US', kind: 'stamp', iso2: 'US', earnedAt: at });
  }

  test.each([
    ['ahead, then corrected', YEAR, END.at, (wrong) => ({ run: runAt(wrong, 1), runBefore: run })],
    ['ahead, then a lesson', YEAR, LATER, () => ({ run: runAt(LATER, 5) })],
    ['ahead, then a break', YEAR, LATER, (wrong) => ({ run: runAt(LATER, 5), runBefore: runAt(wrong, 1) })],
    ['in 2001', TO_2001, END.at, (wrong) => ({ run: runAt(wrong, 4), runBefore: run })],
    ['in 2001, then a lesson', TO_2001, LATER, () => ({ run: runAt(LATER, 5) })],
  ])('%s leaves the course as if the clock had stood still', async (_, off, end, runs) => {
    const play = (at, progress) => (old) => {
      playAt(old, at);
      if (end === LATER) answer(old, 'FR', LATER);
      Object.assign(old.progress, progress);
    };
    const { course, answers } = await upgraded(play(END.at + off, runs(END.at + off)));
    const right = await courseAfter(play(END.at, { run: runAt(end, 5) }));
    const { cards, traces, learner, clock } = right;
    expect(course).toMatchObject({ cards, traces, learner, clock });
    expect(answers.filter(({ at }) => at === END.at + off)).toHaveLength(3);
    expect(course.awards.at(-1).earnedDay).toBeLessThanOrEqual(clock.day);
    expect(currentStreak(course, { at: LATER, utcOffset: 0 })).toBeGreaterThanOrEqual(run.streak);
  });

  test('on which format 1 was only opened, and moved every card to 2001, is undone', async () => {
    const { cards } = await courseAfter((old) => {
      for (const card of old.cards) {
        const at = END.at + TO_2001;
        const missedAt = card.missedAt.map(() => at);
        Object.assign(card, { dueAt: at + card.dueAt - card.scheduledAt, scheduledAt: at, missedAt });
      }
    });
    for (const { iso2, dueAt, missedAt } of sound.cards) {
      expect(cards[iso2].missedAt).toEqual(missedAt);
      // Practice since its last review may add a little.
      expect(cards[iso2].dueAt - dueAt).toBeGreaterThanOrEqual(0);
      expect(cards[iso2].dueAt - dueAt).toBeLessThan(4 * DAY_MS);
    }
  });

  test('of any kind gives valid records, none of them later than the course’s clock', async () => {
    for (let seed = 1; seed <= 150; seed++) {
      const random = seededRandom(seed);
      const course = await courseAfter((old) => {
        const leaps = [1000, DAY_MS, -DAY_MS / 8, 9 * DAY_MS, -9 * DAY_MS, YEAR, -YEAR, TO_2001, -TO_2001];
        for (let [at, left] = [END.at, random() * 8]; left > 0; left--) {
          at += pick(leaps, random);
          for (let more = random() * 60; more > 0; more--) {
            answer(old, pick(old.cards, random).iso2, at++, { correct: random() < 0.7 });
          }
          old.awards.push({ id: `medal ${left}`, kind: 'achievement', earnedAt: at });
          Object.assign(old.progress, { runBefore: old.progress.run, run: runAt(at, 1) });
        }
        if (random() < 0.2) Object.assign(old.progress, { run: null, runBefore: null });
        if (random() < 0.2) old.answers.splice(random() * 50, random() * 100);
      });
      const [cards, traces] = [Object.values(course.cards), Object.values(course.traces)];
      v.parse(CourseDocumentsSchema, course);
      v.parse(v.tuple([v.array(CardSchema), v.array(TraceSchema)]), [cards, traces]);
      const instants = [...traces.map(({ seenAt }) => seenAt), ...cards.flatMap(({ missedAt }) => missedAt)];
      expect(Math.max(...instants)).toBeLessThanOrEqual(course.clock.at);
      const days = cards.flatMap((card) => [card.lastAnswerDay, card.lastNamedDay, card.lastGrowthDay]);
      expect(Math.max(...days, ...course.awards.map(({ earnedDay }) => earnedDay))).toBeLessThanOrEqual(
        course.clock.day,
      );
      expect(Math.max(...cards.map(({ dueAt }) => dueAt))).toBeLessThan(course.clock.at + 40 * DAY_MS);
    }
  });
});
