import type { AnswerLog } from '@/features/course/records';

import { type Database, upsert } from '../database';

export function appendAnswers(db: Database, answers: AnswerLog[]): Promise<void> {
  const rows = answers.map((answer) => ({ ...answer, correct: Number(answer.correct) }));
  return upsert(db, 'answers', rows);
}
