import type { AnswerLog } from '@/features/course';

import { BATCH_ROWS, type Database, readNumber, upsert } from '../database';

type Row = Omit<AnswerLog, 'correct'> & { position: number; correct: number };

export function appendAnswers(db: Database, answers: AnswerLog[]): Promise<void> {
  const rows = answers.map((answer) => ({ ...answer, correct: Number(answer.correct) }));
  return upsert(db, 'answers', rows);
}

/** Rows are numbered from 1 and only ever erased together, so the last number is the count, with no scan. */
export function countAnswers(db: Database): Promise<number> {
  return readNumber(db, 'SELECT max(position) FROM answers');
}

/** The whole log, in the order given, a batch at a time. */
export async function readAnswers(db: Database, onBatch: (answers: AnswerLog[]) => void): Promise<void> {
  for (let after = 0; ;) {
    const rows = await db.getAllAsync<Row>(
      'SELECT * FROM answers WHERE position > ? ORDER BY position LIMIT ?',
      [after, BATCH_ROWS],
    );
    const last = rows.at(-1);
    if (!last) return;
    onBatch(rows.map(({ position, ...row }) => ({ ...row, correct: row.correct === 1 })));
    after = last.position;
  }
}
