import * as v from 'valibot';

import { type DailyAttempt, DailyAttemptSchema } from '@/features/daily/attempt';

import { type Database, upsert } from '../database';

export function saveDailyAttempts(db: Database, attempts: DailyAttempt[]): Promise<void> {
  const rows = attempts.map((attempt) => ({
    ...attempt,
    guesses: JSON.stringify(attempt.guesses),
    solved: Number(attempt.solved),
  }));
  return upsert(db, 'dailyAttempts', rows);
}

/** Both dates, as YYYY-MM-DD, are included. */
export async function readDailyAttempts(db: Database, from: string, to: string): Promise<DailyAttempt[]> {
  const rows = await db.getAllAsync<{ guesses: string; solved: number }>(
    'SELECT * FROM dailyAttempts WHERE date BETWEEN ? AND ? ORDER BY date',
    [from, to],
  );
  return rows.map((row) =>
    v.parse(DailyAttemptSchema, { ...row, guesses: JSON.parse(row.guesses), solved: row.solved === 1 }),
  );
}
