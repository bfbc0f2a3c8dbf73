import type { Loss } from '@/features/backup/losses';
import { CardSchema, type CardState, newCard } from '@/features/course';

import { type Database, upsert } from '../database';
import { fromJson } from '../mend';
import { readRecords, type RecordTable } from '../readable';

export function saveCards(db: Database, cards: CardState[]): Promise<void> {
  const rows = cards.map(
    ({ iso2, stage, stability, difficulty, dueAt, reps, lapses, lastCorrectStreak, level, ...counters }) => ({
      ...{ iso2, stage, stability, difficulty, dueAt, reps, lapses, lastCorrectStreak, level },
      counters: JSON.stringify(counters),
    }),
  );
  return upsert(db, 'cards', rows);
}

const LONG_AGO = { at: 0, utcOffset: 0, day: 0 };

/** A bad field is that of a weak card, long due. No country is given, so a card that has lost its own is dropped. */
export function weakCard(): CardState {
  return newCard('', { stability: 1, difficulty: 5, level: 'choice4' }, LONG_AGO);
}

const CARDS: RecordTable<CardState> = {
  name: 'cards',
  loss: 'cards',
  schema: CardSchema,
  unpack: (row) => ({ ...row, ...fromJson(row.counters) }),
  partial: { fallback: weakCard, loss: 'cardParts' },
};

export function readCards(db: Database, losses: Loss[]): Promise<CardState[]> {
  return readRecords(db, CARDS, losses);
}
