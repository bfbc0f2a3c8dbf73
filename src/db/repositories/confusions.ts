import type { Loss } from '@/features/backup/losses';
import { type ConfusionCount, ConfusionSchema } from '@/features/course';

import { type Database, upsert } from '../database';
import { readRecords, type RecordTable } from '../readable';

export function saveConfusions(db: Database, confusions: ConfusionCount[]): Promise<void> {
  return upsert(db, 'confusions', confusions);
}

export async function deleteConfusions(db: Database, pairKeys: string[]): Promise<void> {
  await db.runAsync('DELETE FROM confusions WHERE pairKey IN (SELECT value FROM json_each(?))', [
    JSON.stringify(pairKeys),
  ]);
}

const CONFUSIONS: RecordTable<ConfusionCount> = {
  name: 'confusions',
  loss: 'confusions',
  schema: ConfusionSchema,
  unpack: (row) => row,
  sparse: true,
};

export function readConfusions(db: Database, losses: Loss[]): Promise<ConfusionCount[]> {
  return readRecords(db, CONFUSIONS, losses);
}
