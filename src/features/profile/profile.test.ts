import { pick } from '@/lib/random';
import { seededRandom } from '@/lib/seeded';

import { possibleReplies, rightReply } from '../../../tools/testing/player';
import { Student, wrongReply } from '../../../tools/testing/student';
import { cardNeeds, profileOf, profileType, tallyAnswer } from './profile';

test.each([
  [[50, 50, 50, 50, 50], 'detailDetective'],
  [[10, 50, 50, 50, 50], 'cartographer'],
  [[10, 10, 50, 50, 50], 'storyteller'],
  [[10, 10, 10, 50, 50], 'sprinter'],
  [[10, 10, 10, 10, 11], 'collector'],
])('scores %j make a %s', ([detail, geography, story, speed, breadth], type) => {
  expect(profileType({ detail, geography, story, speed, breadth })).toBe(type);
});

test('there is no profile before an answer, and then the scores follow the answers', () => {
  const profileAfter = (replyTo) => {
    const student = new Student();
    student.send({ type: 'storyRead', iso2: 'NP' });
    expect(student.state.profile).toBeNull();
    student.play(replyTo);
    return student.state.profile;
  };
  expect(profileAfter(wrongReply)).toMatchObject({ detail: 0, geography: 0, story: 4, speed: 0, breadth: 0 });
  // Five flags of 195, 3 s an answer, and nothing yet among six.
  expect(profileAfter(rightReply)).toMatchObject({
    detail: 0,
    story: 4,
    speed: 38,
    breadth: 3,
    type: 'sprinter',
  });
});

test('ten right among six make a Detail Detective', () => {
  const student = new Student();
  student.play(rightReply, { type: 'startCheck', area: 'EU', screens: 10 });
  expect(student.state.profile).toMatchObject({ detail: 83, breadth: 5, type: 'detailDetective' });
});

test("a story counts once, on top of MindScan's recall", () => {
  const student = new Student({ skip: false });
  student.play(rightReply, { type: 'startScan' });
  expect(student.state.profile).toMatchObject({ story: 10, geography: 10 });
  expect(student.send({ type: 'storyRead', iso2: 'NP' }).documents.profile.story).toBe(14);
  expect(student.send({ type: 'storyRead', iso2: 'NP' }).documents).toEqual({});
});

function speedAfter(answers) {
  const tallies = answers.reduce(tallyAnswer, new Student().state.tallies);
  return profileOf({ tallies, storiesRead: [], isKnown: () => false, presumed: () => 0 }).speed;
}
const answers = (length, ms, isRight, shownAs = 'choice4') =>
  Array.from({ length }, (_, index) => ({ shownAs, ms, correct: isRight(index) }));

test('speed is earned by being quick and right, again and again', () => {
  expect(speedAfter(answers(1, 300, () => true))).toBe(5);
  expect(speedAfter(answers(100, 1000, () => true))).toBe(99);
  expect(speedAfter(answers(100, 8000, () => true))).toBe(0);
  expect(speedAfter(answers(100, 1500, (index) => index % 10 !== 5))).toBeGreaterThan(60);
  expect(speedAfter(answers(100, 1000, () => true, 'typing'))).toBe(0);
});

test.each([2, 4, 6, 15])('quick guesses that hit one time in %i earn no speed', (odds) => {
  expect(speedAfter(answers(4 * odds, 400, (index) => index % odds === odds - 1))).toBe(0);
});

const needsOf = ({ state }) => cardNeeds(state.profile, state.tallies.answers);
function playLessons(student, count, replyTo) {
  for (let day = 0; day < count; day++) student.play(replyTo) && student.wait(1);
  return student;
}

test('MindScan writes the scores, but a card takes more answers', () => {
  const student = new Student({ skip: false });
  student.play(rightReply, { type: 'startScan' });
  expect(student.state.profile).not.toBeNull();
  expect(needsOf(student)[0]).toMatchObject({ name: 'answers', needed: 30 });
  expect(needsOf(playLessons(student, 3, rightReply))).toEqual([]);
});

test('five zeros earn no card, however many the answers', () => {
  expect(needsOf(playLessons(new Student(), 4, wrongReply))).toEqual([
    { name: 'score', have: 0, needed: 40 },
  ]);
});

test('guessing through MindScan and four lessons earns no card', () => {
  for (let seed = 1; seed <= 20; seed++) {
    const random = seededRandom(seed + 100);
    const guess = (step) => pick(possibleReplies(step), random);
    const student = new Student({ seed, skip: false });
    student.play(guess, { type: 'startScan' });
    expect(needsOf(playLessons(student, 4, guess))).toMatchObject([{ name: 'score' }]);
  }
});
