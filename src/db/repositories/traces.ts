import type { Loss } from '@/features/backup/losses';
import { type Trace, TraceSchema } from '@/features/course';

import { type Database, upsert } from '../database';
import { fromJson } from '../mend';
import { readRecords, type RecordTable } from '../readable';

export function saveTraces(db: Database, traces: Trace[]): Promise<void> {
  const rows = traces.map(({ iso2, ...body }) => ({ iso2, body: JSON.stringify(body) }));
  return upsert(db, 'traces', rows);
}

const TRACES: RecordTable<Trace> = {
  name: 'traces',
  loss: 'cardParts',
  schema: TraceSchema,
  unpack: (row) => ({ ...fromJson(row.body), iso2: row.iso2 }),
};

export function readTraces(db: Database, losses: Loss[]): Promise<Trace[]> {
  return readRecords(db, TRACES, losses);
}
