import type { Loss } from '@/features/backup/losses';
import { type AnswerLog, AnswerSchema } from '@/features/course';

import { type Database, isDamage, readNumber } from '../database';
import { readBatches, type RecordTable } from '../readable';

const COLUMNS = Object.keys(AnswerSchema.entries) as (keyof AnswerLog)[];
const APPEND = `INSERT INTO answers (${COLUMNS.join()})
  SELECT ${COLUMNS.map((_, place) => `value ->> ${place}`).join()} FROM json_each(?)`;

/** The rows go as one JSON text, so that a batch binds one value and not twelve thousand. */
export async function appendAnswers(db: Database, answers: AnswerLog[]): Promise<void> {
  if (answers.length === 0) return;
  await db.runAsync(APPEND, [JSON.stringify(answers.map((row) => COLUMNS.map((column) => row[column])))]);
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
