import * as fc from 'fast-check';
import * as v from 'valibot';

import { CONTINENTS } from '@/countries/types';
import { AwardSchema } from '@/features/awards/award';
import { pick } from '@/lib/random';

import { possibleReplies, rightReply } from '../../../tools/testing/player';
import { card, dontKnow, FLAGS, NOTHING, Student, wrongReply } from '../../../tools/testing/student';
import { CardSchema } from './card/card';
import { ConfusionSchema } from './card/confusion';
import { CourseDocumentsSchema, emptyCourse } from './course';
import { AnswerSchema } from './learner/log';
import { TraceSchema } from './learner/trace';
import { PARAM_RANGES } from './params/params';

function deepFreeze(value) {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return;
  Object.values(Object.freeze(value)).forEach(deepFreeze);
}

/** What a database holds after these upserts, each checked as it would be when read. */
function store(stored, records) {
  for (const each of records.answers) v.parse(AnswerSchema, each);
  for (const each of records.cards) stored.cards[each.iso2] = v.parse(CardSchema, each);
  for (const each of records.traces) stored.traces[each.iso2] = v.parse(TraceSchema, each);
  for (const each of records.confusions) stored.confusions[each.pairKey] = v.parse(ConfusionSchema, each);
  for (const pairKey of records.mendedPairs) delete stored.confusions[pairKey];
  for (const each of records.awards) {
    const index = stored.awards.findIndex(({ id }) => id === each.id);
    stored.awards[index < 0 ? stored.awards.length : index] = v.parse(AwardSchema, each);
  }
  for (const [name, document] of Object.entries(records.documents))
    stored[name] = v.parse(CourseDocumentsSchema.entries[name], document);
}

const plain = (...types) => fc.constantFrom(...types).map((type) => ({ type }));
const anyArea = fc.constantFrom(null, ...CONTINENTS);
const anyEvent = fc.oneof(
  plain('startLesson', 'startLesson', 'learnMore', 'startFix', 'startScan'),
  plain('startLesson', 'skipScan', 'timeUp', 'leave', 'awardsSeen', 'tick'),
  fc.oneof(
    fc.record({ type: fc.constant('startCheck'), area: anyArea }),
    fc.record({ type: fc.constant('learnFlags'), flags: fc.array(fc.constantFrom('XX', ...FLAGS)) }),
  ),
  fc.oneof(
    fc.record({
      type: fc.constant('setParam'),
      param: fc.constantFrom(...Object.keys(PARAM_RANGES)),
      value: fc.oneof(fc.double(), fc.nat(30)),
    }),
    fc.record({ type: fc.constantFrom('setAutoAdjust', 'setTyping'), on: fc.boolean() }),
    fc.record({ type: fc.constant('setFocus'), continent: anyArea }),
    fc.record({ type: fc.constant('storyRead'), iso2: fc.constantFrom(...FLAGS) }),
  ),
);
const anyTurn = fc.record({
  event: anyEvent,
  screens: fc.nat(25),
  accuracy: fc.constantFrom(0, 0.6, 0.6, 1),
  ms: fc.constantFrom(0, 900.5, 3000, -5, NaN, Infinity, 4e10),
  days: fc.constantFrom(0, 0, 0.3, 1, 1, 4, 30, -1, 365, -365, 20_000, -25_000),
  utcOffset: fc.constantFrom(0, 0, 540, -480),
});

test('after any events on any clock, the records are valid and rebuild the state, which is never edited in place', () => {
  const property = fc.property(
    fc.nat(),
    fc.array(anyTurn, { minLength: 8, maxLength: 20 }),
    (seed, turns) => {
      const student = new Student({ seed, skip: false });
      const stored = emptyCourse();
      const keep = (records) => {
        store(stored, records);
        deepFreeze(student.state);
      };
      for (const { event, screens, accuracy, ms, days, utcOffset } of turns) {
        student.utcOffset = utcOffset;
        keep(student.wait(days));
        keep(student.send(event));
        for (let screen = 0; screen < screens && student.step; screen++) {
          const { step } = student;
          if (step.kind !== 'introduction') {
            const guess = pick([...possibleReplies(step), dontKnow()], student.random);
            const reply = student.random() < accuracy ? rightReply(step) : guess;
            keep(student.send({ type: 'answer', stepId: step.id, reply, ms }));
          }
          keep(student.next());
        }
        expect(stored).toEqual({ ...student.state, session: null });
      }
    },
  );
  fc.assert(property, { seed: 2, numRuns: 20 });
});

function atFirstQuestion() {
  const student = new Student({
    cards: FLAGS.slice(0, 20).map((iso2) => card(iso2)),
    params: { newPerDay: 0 },
  });
  student.send({ type: 'startLesson' });
  return student;
}

test('two taps log one answer, and Continue twice skips no question', () => {
  const student = atFirstQuestion();
  const { step } = student;
  expect(student.next()).toEqual(NOTHING);
  expect(student.answer(wrongReply(step)).answers).toHaveLength(1);
  const answered = student.state;
  expect(student.answer(rightReply(step))).toEqual(NOTHING);
  expect(student.state).toBe(answered);

  student.send({ type: 'next', stepId: step.id });
  student.send({ type: 'next', stepId: step.id });
  student.send({ type: 'answer', stepId: step.id, reply: rightReply(step), ms: 80 });
  expect(student.state.session).toMatchObject({ step: answered.session.upcoming, feedback: null });
  expect(student.answer(rightReply(student.step)).answers).toHaveLength(1);
});

test('an answer stores its own card only, and leaves the rest as the same objects', () => {
  const student = atFirstQuestion();
  const { state: before, step } = student;
  const records = student.answer(rightReply(step));
  expect(records.cards.map(({ iso2 }) => iso2)).toEqual([step.iso2]);
  expect(records.traces.map(({ iso2 }) => iso2)).toEqual([step.iso2]);
  expect(records.answers).toMatchObject([
    { iso2: step.iso2, chosenIso2: step.iso2, shownAs: 'choice4', mode: 'lesson', correct: true },
  ]);
  expect(student.state.params).toBe(before.params);
  expect(student.state.confusions).toBe(before.confusions);
});

test('a reply that the question does not offer is ignored', () => {
  const student = atFirstQuestion();
  const absent = FLAGS.find((iso2) => !student.step.options.includes(iso2));
  for (const reply of [{ chosen: absent }, { matches: true }, { continent: 'EU' }])
    expect(student.answer(reply)).toEqual(NOTHING);
});

test('a miss stays on screen until Continue, however long that takes', () => {
  const student = atFirstQuestion();
  student.answer(wrongReply(student.step));
  const { session } = student.state;
  expect(session.feedback).toMatchObject({ correct: false, contrast: { why: 'chosen' } });
  student.wait(2);
  student.send({ type: 'timeUp' });
  expect(student.state.session).toBe(session);
});

test('a late tap on a lesson that was left answers nothing in the next', () => {
  const student = atFirstQuestion();
  student.carryOn(rightReply, 1);
  const { step } = student;
  student.send({ type: 'leave' });
  student.send({ type: 'startLesson' });
  expect(student.send({ type: 'answer', stepId: step.id, reply: dontKnow(), ms: 80 })).toEqual(NOTHING);
});
