import { emptyCourse, focusOf, nemesisList } from '@/features/course';
import { defaultSettings } from '@/features/settings/settings';

import { Student } from '../../../tools/testing/student';
import { documentsOf } from './lists';
import { readBackup } from './read';
import { backupText } from './write';

/** Halfway through a check, with mix-ups and medals behind it. */
const sound = Student.after({ days: 25, lessonsPerDay: 2 });
sound.play(sound.rightOn(0.5));
sound.play(sound.rightOn(0.5), { type: 'startCheck', area: 'EU', screens: 6 });
sound.send({ type: 'leave' });

/** Records refer to each other, and damage takes any of them without the rest. */
function withLosses({ state, random }) {
  const some = (records) => {
    const kept = [0, 0.5, 0.9, 1][Math.floor(4 * random())];
    return Object.fromEntries(Object.entries(records).filter(() => random() < kept));
  };
  return {
    ...emptyCourse(),
    ...some(documentsOf(state)),
    cards: some(state.cards),
    traces: some(state.traces),
    confusions: some(state.confusions),
    awards: Object.values(some(state.awards)),
  };
}

test.each(Array.from({ length: 40 }, (_, seed) => seed))(
  'whichever records are lost, the course plays on and its export imports (%i)',
  async (seed) => {
    const student = sound.fork(seed);
    student.state = withLosses(student);
    for (const type of ['startFix', 'startLesson', 'startCheck', 'learnMore', 'startScan']) {
      student.wait(Math.floor(2 * student.random()));
      const figures = [
        student.plan.known,
        focusOf({ ...student.state, preferences: { ...student.state.preferences, focus: 'EU' } }, student.now)
          .known,
        ...student.plan.forecast,
      ];
      expect(figures.every(Number.isInteger)).toBe(true);
      expect(() => nemesisList(student.state, student.now)).not.toThrow();
      student.play(student.rightOn(0.7), { type, area: 'EU', screens: 20 });
      student.send({ type: 'leave' });
    }
    const { session, ...course } = student.state;
    const text = backupText({ course, answers: [], dailyAttempts: [], settings: defaultSettings([]), at: 0 });
    expect(await readBackup(new Blob([text]), async () => {})).toMatchObject({ course });
  },
);
