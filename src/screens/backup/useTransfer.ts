import { useRef, useState } from 'react';

import type { Backup } from '@/features/backup/format';
import type { Loss } from '@/features/backup/losses';
import type { Refusal } from '@/features/backup/read';
import { i18n } from '@/i18n/translator';
import { chooseBackup, exportBackup, importBackup, TransferError } from '@/state/backup';
import { showToast } from '@/state/overlays';

type Job = 'export' | 'check' | 'import';

type Stage =
  | { name: 'idle' }
  | { name: 'working'; job: Job; percent: number }
  | { name: 'exported'; losses: Loss[] }
  | { name: 'asking'; backup: Backup }
  | ({ name: 'failed'; reason: 'check' | 'import' | TransferError['reason'] | Refusal['reason'] } & Omit<
      Refusal,
      'reason'
    >);

export interface Transfer {
  stage: Stage;
  startExport: () => void;
  startImport: () => void;
  confirmImport: (backup: Backup) => void;
  dismiss: () => void;
}

const IDLE: Stage = { name: 'idle' };
/** The system's sheet has covered the button by then. If it has not answered later, it may never. */
const SHEET_OPENS_MS = 750;

/** The steps of an export or an import. No button shows while the app works, and nothing waits for the system. */
export function useTransfer(): Transfer {
  const [stage, setStage] = useState<Stage>(IDLE);
  const sheetOpening = useRef(false);

  const progressOf = (job: Job) => (share: number) =>
    setStage({ name: 'working', job, percent: Math.floor(100 * share) });
  const failAs = (reason: 'read' | 'check' | 'import') => (error: unknown) =>
    setStage({
      name: 'failed',
      reason: error instanceof TransferError ? error.reason : reason,
      detail: String(error),
    });

  /** A phone refuses a second sheet, so taps are ignored while the first comes up. */
  function withSheet<T>(answer: Promise<T>): Promise<T> {
    sheetOpening.current = true;
    const release = (): void => void (sheetOpening.current = false);
    const timer = setTimeout(release, SHEET_OPENS_MS);
    return answer.finally(() => {
      clearTimeout(timer);
      release();
    });
  }

  async function startExport(): Promise<void> {
    if (sheetOpening.current) return;
    const { losses, share } = await exportBackup(progressOf('export'));
    setStage({ name: 'exported', losses });
    await withSheet(share());
  }

  async function startImport(): Promise<void> {
    if (sheetOpening.current) return;
    const chosen = await withSheet(chooseBackup(progressOf('check')));
    if (!chosen) return;
    setStage('reason' in chosen ? { name: 'failed', ...chosen } : { name: 'asking', backup: chosen });
  }

  async function confirmImport(backup: Backup): Promise<void> {
    await importBackup(backup, progressOf('import'));
    // The backup may have changed the language since this screen was drawn.
    showToast(i18n.t('backup.imported'));
    setStage(IDLE);
  }

  return {
    stage,
    startExport: () => void startExport().catch(failAs('read')),
    startImport: () => void startImport().catch(failAs('check')),
    confirmImport: (backup) => void confirmImport(backup).catch(failAs('import')),
    dismiss: () => setStage(IDLE),
  };
}
