import * as v from 'valibot';

import { storeAll } from '@/db/backupStore';
import { countAnswers, readAnswers } from '@/db/repositories/answers';
import { readAllDailyAttempts } from '@/db/repositories/dailyAttempts';
import type { Backup } from '@/features/backup/format';
import type { Loss } from '@/features/backup/losses';
import { readBackup, type Refusal } from '@/features/backup/read';
import { backupName, backupPieces } from '@/features/backup/write';
import { type AnswerLog, AnswerSchema } from '@/features/course';
import { readClock } from '@/services/device/device';
import { pickFile, writeJsonFile } from '@/services/files';

import { latestCourse } from './course';
import { settingsAtom } from './settings';
import { letScreenDraw } from './drawing';
import { replaceProgress } from './startup';
import { currentDatabase, enqueueAhead } from './storage';
import { store } from './store';

type OnProgress = (share: number) => void;

/** The systems' words for it. Neither passes on an error code. */
const NO_ROOM = /ENOSPC|no space|out of space|enough space|disk is full|quota/i;

/** Says which step failed. Its message is technical, and in English. */
export class TransferError extends Error {
  constructor(
    readonly reason: 'read' | 'full' | 'write' | 'share' | 'pick',
    cause: unknown,
  ) {
    super(cause instanceof Error ? cause.message : String(cause));
  }
}

const failingAs = (reason: TransferError['reason']) => (error: unknown) => {
  throw new TransferError(reason === 'write' && NO_ROOM.test(String(error)) ? 'full' : reason, error);
};

async function readablePieces(at: number, losses: Loss[], onProgress: OnProgress): Promise<string[]> {
  const db = currentDatabase();
  const total = await countAnswers(db);
  const answers: AnswerLog[] = [];
  await readAnswers(db, losses, (batch) => {
    answers.push(...batch);
    if (batch.length > 0 && total) onProgress(Math.min(1, answers.length / total));
  });
  const dailyAttempts = await readAllDailyAttempts(db, losses);
  const { course, unsaved } = latestCourse();
  // The schema orders their fields as it will once they are stored.
  answers.push(...v.parse(v.array(AnswerSchema), unsaved));
  return backupPieces({ course, settings: store.get(settingsAtom), dailyAttempts, answers, at });
}

/**
 * Writes every record that can be read to a file, also while a write is failing. `share` then opens the share sheet,
 * which may never answer.
 */
export async function exportBackup(
  onProgress: OnProgress,
): Promise<{ losses: Loss[]; share: () => Promise<void> }> {
  onProgress(0);
  const now = readClock();
  const losses: Loss[] = [];
  const pieces = await enqueueAhead(() => readablePieces(now.at, losses, onProgress)).catch(
    failingAs('read'),
  );
  const share = await writeJsonFile(backupName(now), pieces).catch(failingAs('write'));
  return { losses, share: () => share().catch(failingAs('share')) };
}

/** Lets the user pick a file, and checks it. Null if none was picked. Nothing is stored yet. */
export async function chooseBackup(onProgress: OnProgress): Promise<Backup | Refusal | null> {
  const file = await pickFile().catch(failingAs('pick'));
  if (!file) return null;
  onProgress(0);
  return readBackup(file, (share) => {
    onProgress(share);
    return letScreenDraw();
  });
}

/** If it rejects, nothing has changed. */
export function importBackup(backup: Backup, onProgress: OnProgress): Promise<void> {
  onProgress(0);
  return replaceProgress((db) => storeAll(db, backup, onProgress));
}
