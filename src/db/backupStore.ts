import type { Backup } from '@/features/backup/format';

import { saveCourseRecords } from './courseStore';
import { BATCH_ROWS, type Database } from './database';
import { eraseEverything } from './erase';
import { appendAnswers } from './repositories/answers';
import { saveDailyAttempts } from './repositories/dailyAttempts';
import { saveDocuments } from './repositories/documents';

/** Puts the backup's records in place of all others. Call it inside a transaction. */
export async function storeBackup(
  db: Database,
  { cards, confusions, awards, params, profile, progress, settings, dailyAttempts, answers }: Backup,
  onProgress: (share: number) => void,
): Promise<void> {
  await eraseEverything(db);
  await saveCourseRecords(db, { cards, confusions, awards, params, progress, answers: [] });
  await saveDocuments(db, { settings, profile: profile ?? undefined });
  await saveDailyAttempts(db, dailyAttempts);
  for (let from = 0; from < answers.length; from += BATCH_ROWS) {
    onProgress(from / answers.length);
    await appendAnswers(db, answers.slice(from, from + BATCH_ROWS));
  }
}
