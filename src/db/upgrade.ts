import * as v from 'valibot';

import type { Loss } from '@/features/backup/losses';
import { defaultSettings, type Settings, SettingsSchema } from '@/features/settings/settings';
import {
  emptyOldDocuments,
  type OldAnswer,
  OldAnswerSchema,
  OldAwardSchema,
  type OldCard,
  OldCardSchema,
  OldConfusionSchema,
  OldDocumentsSchema,
} from '@/features/upgrade/format1';
import { REPLAY_BATCH, upgrade } from '@/features/upgrade/upgrade';

import { storeAll } from './backupStore';
import { type Database } from './database';
import { fromJson } from './mend';
import { readBatches, readRecords, type RecordTable, type Row } from './readable';
import { countAnswers } from './repositories/answers';
import { weakCard } from './repositories/cards';
import { readAllDailyAttempts } from './repositories/dailyAttempts';
import { readDocuments } from './repositories/documents';
import { createTables } from './tables';

/** Hears how far the upgrade of a long log has come, and is awaited. The settings give the language to say it in. */
export type OnUpgrade = (share: number, settings: Settings | undefined) => Promise<void>;

const TABLES = ['cards', 'answers', 'confusions', 'awards', 'dailyAttempts', 'documents'];
const DocumentsSchema = v.object({ ...OldDocumentsSchema.entries, settings: SettingsSchema });

const withJson = (column: string) => (row: Row) => ({ ...row, ...fromJson(row[column]) });

const CARDS: RecordTable<OldCard> = {
  name: 'cards',
  loss: 'cards',
  schema: OldCardSchema,
  unpack: withJson('counters'),
  partial: { fallback: () => ({ ...weakCard(), scheduledAt: 0 }), loss: 'cardParts' },
};

async function readLog(
  db: Database,
  total: number,
  losses: Loss[],
  onProgress: (share: number) => Promise<void>,
): Promise<OldAnswer[]> {
  const answers: OldAnswer[] = [];
  const unpack = (row: Row): unknown => ({ ...row, correct: row.correct === 1 });
  await readBatches(
    db,
    { name: 'answers', loss: 'answers', schema: OldAnswerSchema, unpack },
    losses,
    (batch) => {
      answers.push(...batch);
      return onProgress(Math.min(1, answers.length / total));
    },
  );
  return answers;
}

/**
 * Reads all that is readable of a format 1 database, and writes nothing. It gives the step that fills a database with
 * the upgraded records in one transaction, in place of any that it holds.
 */
export async function prepareUpgrade(
  old: Database,
  losses: Loss[],
  onUpgrade: OnUpgrade,
): Promise<(db: Database) => Promise<void>> {
  const defaults = emptyOldDocuments();
  const stored = await readDocuments(
    old,
    DocumentsSchema,
    { ...defaults, settings: defaultSettings([]) },
    losses,
  );
  const { settings, ...documents } = { ...defaults, ...stored };
  const cards = await readRecords(old, CARDS, losses);
  const confusions = await readRecords(
    old,
    {
      name: 'confusions',
      loss: 'confusions',
      schema: OldConfusionSchema,
      unpack: (row) => row,
      sparse: true,
    },
    losses,
  );
  const awards = await readRecords(
    old,
    { name: 'awards', loss: 'awards', schema: OldAwardSchema, unpack: withJson('subject') },
    losses,
  );
  if (losses[0] && cards.length + awards.length + Object.keys(stored).length === 0)
    throw new Error(losses[0].detail);
  const dailyAttempts = await readAllDailyAttempts(old, losses);

  const total = (await countAnswers(old)) ?? Infinity;
  /** Reading, replaying and writing each get a third of the bar. A short log is done before a bar could be read. */
  const third = (done: number) => async (share: number) => {
    if (total > REPLAY_BATCH) await onUpgrade((done + share) / 3, settings);
  };
  const log = await readLog(old, total, losses, third(0));
  const { course, answers } = await upgrade(
    { ...documents, cards, confusions, awards, answers: log },
    third(1),
  );
  return async (db) => {
    // The new rows overwrite the old ones' pages, and each page that left the cache early would sync the journal.
    await db.execAsync('PRAGMA cache_spill = OFF');
    await db.withTransactionAsync(async () => {
      await db.execAsync(TABLES.map((table) => `DROP TABLE IF EXISTS ${table};`).join(''));
      await createTables(db);
      await storeAll(db, { course, settings, dailyAttempts, answers }, third(2));
    });
  };
}
