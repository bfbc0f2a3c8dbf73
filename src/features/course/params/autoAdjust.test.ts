import { rightReply } from '../../../../tools/testing/player';
import { Student, wrongReply } from '../../../../tools/testing/student';
import { autoAdjust, FIRST_ADJUSTING, noteResult } from './autoAdjust';
import { DEFAULT_PARAMS } from './params';

/** The numbers after each lesson of ten answers, given how many of them were right. */
function after(rights, params = {}) {
  let tuning = { params: { ...DEFAULT_PARAMS, ...params }, adjusting: FIRST_ADJUSTING };
  return rights.map((right) => {
    const results = Array.from({ length: 10 }, (_, index) => index < right);
    tuning = autoAdjust({ ...tuning, adjusting: results.reduce(noteResult, tuning.adjusting) });
    const { newPerDay, lessonLength, similarity } = tuning.params;
    return [newPerDay, lessonLength, similarity];
  });
}
const fifty = (right) => Array(5).fill(right);
const perFifty = (numbers) => numbers.filter((_, index) => index % 5 === 4);

test.each([
  [
    [9, 9, 9, 9, 10],
    [6, 15, 0.6],
  ],
  [fifty(9), [5, 15, 0.5]],
  [fifty(7), [5, 15, 0.5]],
  [
    [7, 7, 7, 7, 6],
    [4, 10, 0.5],
  ],
])('lessons with %j right of ten end on %j', (rights, numbers) => {
  expect(after(rights).at(-1)).toEqual(numbers);
});

test('the numbers stay within their ranges', () => {
  expect(after([10], { newPerDay: 20, similarity: 1 })).toEqual([[20, 15, 1]]);
  expect(after(fifty(0), { newPerDay: 0, lessonLength: 7 }).at(-1)).toEqual([0, 5, 0.5]);
});

test('one bad patch costs one step', () => {
  const lengths = after([...fifty(0), 8, 8, 8, 8]).map(([, lessonLength]) => lessonLength);
  expect(lengths).toEqual([15, 15, 15, 15, 10, 10, 10, 10, 10]);
});

test('each 50 newer answers at 70% give a step back, until the numbers are where they were found', () => {
  expect(perFifty(after([0, 0, 0, 7, 7, 7, 7].flatMap(fifty)))).toEqual([
    [4, 10, 0.5],
    [3, 5, 0.5],
    [2, 5, 0.5],
    [3, 10, 0.5],
    [4, 15, 0.5],
    [5, 15, 0.5],
    [5, 15, 0.5],
  ]);
});

test('it raises from the first lesson, and its newPerDay counts from tomorrow', () => {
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

function lowered() {
  const student = new Student();
  const lengths = [1, 2, 3, 4, 5].map(() => student.play(wrongReply) && student.state.params.lessonLength);
  expect(lengths).toEqual([15, 15, 15, 10, 10]);
  return student;
}

test('real lessons get shorter after 50 bad answers, and longer again unasked', () => {
  const student = lowered();
  for (let lesson = 0; lesson < 5; lesson++) student.play(rightReply);
  expect(student.state.params).toMatchObject({ lessonLength: 15, autoAdjust: true });
});

test('no step is given back to a length that the learner has since chosen', () => {
  const student = lowered();
  student.send({ type: 'setParam', param: 'lessonLength', value: 8 });
  student.send({ type: 'setAutoAdjust', on: true });
  for (let lesson = 0; lesson < 8; lesson++) student.play(rightReply);
  expect(student.state.params.lessonLength).toBe(8);
});

test('it rests after a manual change, until it is switched back on', () => {
  const student = new Student({ params: { similarity: 0.3 } });
  student.play();
  expect(student.state.params.similarity).toBe(0.3);
  student.send({ type: 'setAutoAdjust', on: true });
  student.play();
  expect(student.state.params.similarity).toBe(0.4);
});
