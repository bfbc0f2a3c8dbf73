import * as v from 'valibot';

import { CardSchema, type CardState } from '@/features/course';

import { type Database, upsert } from '../database';

export function saveCards(db: Database, cards: CardState[]): Promise<void> {
  const rows = cards.map(
    ({ iso2, stage, stability, difficulty, dueAt, reps, lapses, lastCorrectStreak, level, ...counters }) => ({
      ...{ iso2, stage, stability, difficulty, dueAt, reps, lapses, lastCorrectStreak, level },
      counters: JSON.stringify(counters),
    }),
  );
  return upsert(db, 'cards', rows);
}

export async function readCards(db: Database): Promise<CardState[]> {
  const rows = await db.getAllAsync<{ counters: string }>('SELECT * FROM cards ORDER BY iso2', []);
  return rows.map((row) => v.parse(CardSchema, { ...row, ...JSON.parse(row.counters) }));
}
