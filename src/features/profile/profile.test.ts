import { rightReply } from '../../../tools/testing/player';
import { Student, wrongReply } from '../../../tools/testing/student';
import { profileType } from './profile';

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
  // Ten right among six, 3 s an answer, and 15 flags of 195.
  expect(profileAfter(rightReply)).toMatchObject({
    detail: 83,
    story: 4,
    speed: 71,
    breadth: 8,
    type: 'detailDetective',
  });
});

test("a story counts once, on top of MindScan's recall", () => {
  const student = new Student({ skip: false });
  student.play(rightReply, { type: 'startScan' });
  expect(student.state.profile).toMatchObject({ story: 30, geography: 30 });
  expect(student.send({ type: 'storyRead', iso2: 'NP' }).profile.story).toBe(33);
  expect(student.send({ type: 'storyRead', iso2: 'NP' }).progress).toBeUndefined();
});
