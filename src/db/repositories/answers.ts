import type { Loss } from '@/features/backup/losses';
import { type AnswerLog, AnswerSchema } from '@/features/course';

import { type Database, isDamage, readNumber, upsert } from '../database';
import { readBatches, type RecordTable } from '../readable';

export function appendAnswers(db: Database, answers: AnswerLog[]): Promise<void> {
  const rows = answers.map((answer) => ({
    ...answer,
    correct: answer.correct === null ? null : Number(answer.correct),
    gaveUp: Number(answer.gaveUp),
  }));
  return upsert(db, 'answers', rows);
}

/** Rows are numbered from 1 and only ever erased together, so the last number is the count. Null if damage hides it. */
export function countAnswers(db: Database): Promise<number | null> {
  return readNumber(db, 'SELECT max(position) FROM answers').catch((error: unknown) => {
    if (isDamage(error)) return null;
    throw error;
  });
}

const ANSWERS: RecordTable<AnswerLog> = {
  name: 'answers',
  loss: 'answers',
  schema: AnswerSchema,
  unpack: (row) => ({
    ...row,
    correct: row.correct === null ? null : row.correct === 1,
    gaveUp: row.gaveUp === 1,
  }),
};

/** All of the log that can be read, in the order given, a batch at a time. */
export function readAnswers(
  db: Database,
  losses: Loss[],
  onBatch: (answers: AnswerLog[]) => void | Promise<void>,
): Promise<void> {
  return readBatches(db, ANSWERS, losses, onBatch);
}
