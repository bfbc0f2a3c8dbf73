import * as v from 'valibot';

import { type Award, AwardSchema } from '@/features/awards/award';

import { type Database, upsert } from '../database';

export function saveAwards(db: Database, awards: Award[]): Promise<void> {
  const rows = awards.map(({ id, kind, earnedAt, ...subject }) => ({
    id,
    kind,
    earnedAt,
    subject: JSON.stringify(subject),
  }));
  return upsert(db, 'awards', rows);
}

export async function readAwards(db: Database): Promise<Award[]> {
  const rows = await db.getAllAsync<{ subject: string }>('SELECT * FROM awards ORDER BY rowid', []);
  return rows.map((row) => v.parse(AwardSchema, { ...row, ...JSON.parse(row.subject) }));
}
