import * as v from 'valibot';

import type { Loss } from '@/features/backup/losses';
import { type DailyAttempt, DailyAttemptSchema } from '@/features/daily/attempt';

import { type Database, type SqlValue, upsert } from '../database';
import { describeIssue, fromJson } from '../mend';
import { readRecords, type RecordTable, type Row } from '../readable';

export function saveDailyAttempts(db: Database, attempts: DailyAttempt[]): Promise<void> {
  const rows = attempts.map((attempt) => ({
    ...attempt,
    guesses: JSON.stringify(attempt.guesses),
    solved: Number(attempt.solved),
  }));
  return upsert(db, 'dailyAttempts', rows);
}

const ATTEMPTS: RecordTable<DailyAttempt> = {
  name: 'dailyAttempts',
  loss: 'dailyAttempts',
  schema: DailyAttemptSchema,
  unpack: (row) => ({ ...row, guesses: fromJson(row.guesses), solved: row.solved === 1 }),
};

/** A bad record is thrown as damage, as a bad page is. */
async function selectAttempts(db: Database, clauses: string, params: SqlValue[]): Promise<DailyAttempt[]> {
  const rows = await db.getAllAsync<Row>(`SELECT * FROM dailyAttempts ${clauses}`, params);
  return rows.map((row) => {
    const attempt = v.safeParse(DailyAttemptSchema, ATTEMPTS.unpack(row));
    if (!attempt.success) throw new Error(describeIssue('malformed daily attempt', attempt.issues));
    return attempt.output;
  });
}

/** The latest ones up to and including that date, latest first. */
export function readLastDailyAttempts(db: Database, to: string, count: number): Promise<DailyAttempt[]> {
  return selectAttempts(db, 'WHERE date <= ? ORDER BY date DESC LIMIT ?', [to, count]);
}

/** All that can be read. */
export function readAllDailyAttempts(db: Database, losses: Loss[]): Promise<DailyAttempt[]> {
  return readRecords(db, ATTEMPTS, losses);
}
