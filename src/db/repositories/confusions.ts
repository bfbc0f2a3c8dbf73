import * as v from 'valibot';

import { type ConfusionCount, ConfusionSchema } from '@/features/course';

import { type Database, upsert } from '../database';

export function saveConfusions(db: Database, confusions: ConfusionCount[]): Promise<void> {
  const rows = confusions.map(({ pairKey, count, ...counters }) => ({
    pairKey,
    count,
    counters: JSON.stringify(counters),
  }));
  return upsert(db, 'confusions', rows);
}

export async function deleteConfusions(db: Database, pairKeys: string[]): Promise<void> {
  await db.runAsync('DELETE FROM confusions WHERE pairKey IN (SELECT value FROM json_each(?))', [
    JSON.stringify(pairKeys),
  ]);
}

export async function readConfusions(db: Database): Promise<ConfusionCount[]> {
  const rows = await db.getAllAsync<{ counters: string }>('SELECT * FROM confusions ORDER BY pairKey', []);
  return rows.map((row) => v.parse(ConfusionSchema, { ...row, ...JSON.parse(row.counters) }));
}
