import type { Backup } from '@/features/backup/format';
import type { Loss } from '@/features/backup/losses';
import type { CourseState } from '@/features/course';
import type { Settings } from '@/features/settings/settings';

import { saveCourse } from './courseStore';
import { BATCH_ROWS, type Database } from './database';
import { eraseEverything } from './erase';
import { appendAnswers, readAnswers } from './repositories/answers';
import { readAllDailyAttempts, saveDailyAttempts } from './repositories/dailyAttempts';
import { saveDocuments } from './repositories/documents';

/** Puts these records in place of all others. Call it inside a transaction. */
export async function storeAll(
  db: Database,
  {
    course,
    settings,
    dailyAttempts,
    answers,
  }: Omit<Backup, 'exportedAt' | 'settings'> & { settings?: Settings },
  onProgress: (share: number) => void | Promise<void>,
): Promise<void> {
  await eraseEverything(db);
  await saveCourse(db, course);
  await saveDocuments(db, { settings });
  await saveDailyAttempts(db, dailyAttempts);
  for (let from = 0; from < answers.length; from += BATCH_ROWS) {
    await onProgress(from / answers.length);
    await appendAnswers(db, answers.slice(from, from + BATCH_ROWS));
  }
}

/** Fills an empty database with what is `held`, and all else that a damaged one gives. Call it inside a transaction. */
export async function copyReadable(
  damaged: Database,
  db: Database,
  held: { course: CourseState; settings: Settings },
  losses: Loss[],
): Promise<void> {
  await saveCourse(db, held.course);
  await saveDocuments(db, { settings: held.settings });
  await saveDailyAttempts(db, await readAllDailyAttempts(damaged, losses));
  await readAnswers(damaged, losses, (answers) => appendAnswers(db, answers));
}
