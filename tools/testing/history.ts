import type { AnswerLog, CourseState } from '@/features/course';

import { learners, type MakeLearner } from './learners';
import { meet, Player } from './player';

export type HistoryOptions = ({ days: number } | { answers: number }) & {
  seed?: number;
  learner?: MakeLearner;
  lessonsPerDay?: number;
  /** The time of the first lesson. Each later day begins at the same hour, in UTC. */
  startAt?: number;
};

/** A true-to-life history for tests and tools: MindScan, then daily lessons until `days` or `answers` is reached. */
export function playHistory(options: HistoryOptions): { state: CourseState; answers: AnswerLog[] } {
  const { seed = 0, learner = learners['dsr-novice'], lessonsPerDay = 1, startAt } = options;
  const days = 'days' in options ? options.days : Infinity;
  const answerLimit = 'answers' in options ? options.answers : Infinity;
  const player = new Player(meet(learner, seed), seed, { startAt });
  player.play('startScan');
  for (let day = 0; day < days && player.answers.length < answerLimit; day++) {
    if (day > 0) player.openAppOn(day);
    for (let lesson = 0; lesson < lessonsPerDay; lesson++) player.playLesson(answerLimit);
  }
  return { state: player.state, answers: player.answers };
}
