import { storeBackup } from '@/db/backupStore';
import { readCourse } from '@/db/courseStore';
import { countAnswers, readAnswers } from '@/db/repositories/answers';
import { readDailyAttempts } from '@/db/repositories/dailyAttempts';
import type { Backup } from '@/features/backup/format';
import { readBackup, type Refusal } from '@/features/backup/read';
import { backupName, backupText } from '@/features/backup/write';
import type { AnswerLog } from '@/features/course';
import { readClock } from '@/services/device/device';
import { pickFile, sendJsonFile } from '@/services/files';

import { settingsAtom } from './settings';
import { replaceProgress } from './startup';
import { currentDatabase, enqueue } from './storage';
import { store } from './store';

type OnProgress = (share: number) => void;

/** Writes every record to a file, and hands it to the share sheet. */
export async function exportBackup(onProgress: OnProgress): Promise<void> {
  onProgress(0);
  const now = readClock();
  const text = await enqueue(async () => {
    const db = currentDatabase();
    const total = await countAnswers(db);
    const answers: AnswerLog[] = [];
    await readAnswers(db, (batch) => onProgress(answers.push(...batch) / total));
    return backupText({
      course: (await readCourse(db)).course,
      settings: store.get(settingsAtom),
      dailyAttempts: await readDailyAttempts(db, '0000-01-01', '9999-12-31'),
      answers,
      at: now.at,
    });
  });
  await sendJsonFile(backupName(now), text);
}

/** Lets the user pick a file, and checks it. Null if none was picked. Nothing is stored yet. */
export async function chooseBackup(onProgress: OnProgress): Promise<Backup | Refusal | null> {
  const file = await pickFile();
  if (!file) return null;
  onProgress(0);
  return readBackup(file, (share) => {
    onProgress(share);
    return new Promise((drawn) => setTimeout(drawn));
  });
}

/** If it rejects, nothing has changed. */
export function importBackup(backup: Backup, onProgress: OnProgress): Promise<void> {
  onProgress(0);
  return replaceProgress((db) => storeBackup(db, backup, onProgress));
}
