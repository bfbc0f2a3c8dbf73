import * as v from 'valibot';

import type { Loss } from '@/features/backup/losses';

import { BATCH_ROWS, type Database, isDamage, type SqlValue } from './database';
import { describeIssue, mend } from './mend';

export type Row = Record<string, SqlValue>;

/** Where the search for a readable row ends: far beyond any log. */
const LAST_ROWID = 1e8;
/** The search steps over this share of what it has passed, so that a lost end takes some 500 reads. */
const STRIDE = 1 / 32;

/** The first rowid after `dead` at which a read succeeds, if any does. */
async function pastDamage(
  isReadable: (rowid: number) => Promise<boolean>,
  dead: number,
): Promise<number | null> {
  for (let [start, last] = [dead, dead]; last < LAST_ROWID;) {
    const next = last + 1 + Math.floor((last - start) * STRIDE);
    if (!(await isReadable(next))) last = next;
    else if (next === last + 1) return next;
    else start = last;
  }
  return null;
}

/**
 * Every row on a sound page, in the order of insertion, a batch at a time. It needs none of the table's indexes.
 * `onGap` hears of each stretch that is lost, with its number of rowids unless it is the table's end.
 */
export async function readRows(
  db: Database,
  table: string,
  onBatch: (rows: Row[]) => void | Promise<void>,
  onGap: (rowids: number | null, detail: string) => void,
): Promise<void> {
  let cause = '';
  const read = (from: number, limit: number) =>
    db
      .getAllAsync<Row & { place: number }>(
        `SELECT rowid AS place, * FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`,
        [from, limit],
      )
      .catch((error: unknown) => {
        if (!isDamage(error)) throw error;
        cause = `${table}: ${String(error)}`;
        return null;
      });

  for (let [from, limit] = [1, BATCH_ROWS]; ;) {
    const rows = await read(from, limit);
    if (rows) {
      await onBatch(rows);
      if (rows.length < limit) return;
      from = Math.max(from, ...rows.map(({ place }) => place)) + 1;
    } else if (limit > 1) limit = Math.floor(limit / 2);
    else {
      const next = await pastDamage(async (rowid) => (await read(rowid, 1)) !== null, from);
      onGap(next && next - from, cause);
      if (next === null) return;
      [from, limit] = [next, BATCH_ROWS];
    }
  }
}

export interface RecordTable<T> {
  name: string;
  /** What the learner is told that a lost record was. */
  loss: Loss['of'];
  schema: v.GenericSchema<unknown, T>;
  /** The record that a row holds, unchecked. */
  unpack: (row: Row) => unknown;
  /** Without this, a bad field costs its whole record. */
  partial?: { fallback: () => unknown; loss: Loss['of'] };
  /** Rows are deleted from it, so its rowids don't tell how many a lost page held. */
  sparse?: boolean;
}

/** Every record that can be read, a batch at a time. The others are added to `losses`. */
export function readBatches<T>(
  db: Database,
  { name, loss, schema, unpack, partial, sparse }: RecordTable<T>,
  losses: Loss[],
  onBatch: (records: T[]) => void | Promise<void>,
): Promise<void> {
  const recordIn = (row: Row): T | undefined => {
    const value = unpack(row);
    const checked = v.safeParse(schema, value);
    if (checked.success) return checked.output;
    const mended = partial && mend(schema, value, partial.fallback());
    const of = partial && mended ? partial.loss : loss;
    losses.push({ of, count: 1, detail: describeIssue(`${name} ${row.place}`, checked.issues) });
    return mended;
  };
  return readRows(
    db,
    name,
    (rows) => onBatch(rows.map(recordIn).filter((record) => record !== undefined)),
    (rowids, detail) => losses.push({ of: loss, count: sparse ? null : rowids, detail }),
  );
}

export async function readRecords<T>(db: Database, table: RecordTable<T>, losses: Loss[]): Promise<T[]> {
  const records: T[] = [];
  await readBatches(db, table, losses, (batch) => void records.push(...batch));
  return records;
}
