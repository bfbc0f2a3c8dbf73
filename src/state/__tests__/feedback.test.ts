import { restart } from './app';

import { countAnswers } from '@/db/repositories/answers';

import { possibleReplies, rightReply } from '../../../tools/testing/player';
import { send } from '../course';
import { flashingAtom, sessionAtom } from '../session';
import { currentDatabase } from '../storage';
import { store } from '../store';

let step;
let stopWatching;
const answer = (reply, stepId = step.id) => send({ type: 'answer', stepId, reply, ms: 1500 });

/** For each time that the mint came or went: whether the course had taken the answer by then. */
function watchFlashes() {
  const seen = [];
  stopWatching = store.sub(flashingAtom, () =>
    seen.push([store.get(flashingAtom), store.get(sessionAtom).feedback !== null]),
  );
  return seen;
}

afterEach(() => stopWatching());

beforeEach(async () => {
  await restart();
  await send({ type: 'skipScan' });
  await send({ type: 'startLesson' });
  while ((step = store.get(sessionAtom).step).kind === 'introduction')
    await send({ type: 'next', stepId: step.id });
});

test('a right answer turns mint before the course takes it, and is stored once however often it is tapped', async () => {
  const before = await countAnswers(currentDatabase());
  const flashes = watchFlashes();
  await Promise.all([
    answer(rightReply(step)),
    answer(rightReply(step)),
    send({ type: 'next', stepId: step.id }),
  ]);
  expect(flashes).toEqual([
    [true, false],
    [false, false],
  ]);
  expect(await countAnswers(currentDatabase())).toBe(before + 1);
});

test('nothing turns mint for a late tap, a miss, or the right answer after a miss', async () => {
  const flashes = watchFlashes();
  const right = rightReply(step);
  await answer(right, step.id - 1);
  await answer(possibleReplies(step).find((reply) => JSON.stringify(reply) !== JSON.stringify(right)));
  await answer(right);
  expect([flashes, store.get(sessionAtom).feedback.correct]).toEqual([[], false]);
});
