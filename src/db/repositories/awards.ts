import { type Award, AwardSchema } from '@/features/awards/award';
import type { Loss } from '@/features/backup/losses';

import { type Database, upsert } from '../database';
import { fromJson } from '../mend';
import { readRecords, type RecordTable } from '../readable';

export function saveAwards(db: Database, awards: Award[]): Promise<void> {
  const rows = awards.map(({ id, kind, earnedAt, ...subject }) => ({
    id,
    kind,
    earnedAt,
    subject: JSON.stringify(subject),
  }));
  return upsert(db, 'awards', rows);
}

const AWARDS: RecordTable<Award> = {
  name: 'awards',
  loss: 'awards',
  schema: AwardSchema,
  unpack: (row) => ({ ...row, ...fromJson(row.subject) }),
};

export function readAwards(db: Database, losses: Loss[]): Promise<Award[]> {
  return readRecords(db, AWARDS, losses);
}
