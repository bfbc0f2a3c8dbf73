import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from '@/features/backup/format';
import type { Refusal } from '@/features/backup/read';
import { chooseBackup, exportBackup, importBackup } from '@/state/backup';
import { showToast } from '@/state/overlays';

type Job = 'export' | 'check' | 'import';

type Stage =
  | { name: 'idle' }
  | { name: 'working'; job: Job; percent: number }
  | { name: 'asking'; backup: Backup }
  | { name: 'failed'; reason: Job | Refusal['reason']; detail?: string };

export interface Transfer {
  stage: Stage;
  startExport: () => void;
  startImport: () => void;
  confirmImport: (backup: Backup) => void;
  dismiss: () => void;
}

const IDLE: Stage = { name: 'idle' };

/** The steps of an export or an import, one job at a time. */
export function useTransfer(): Transfer {
  const { i18n } = useTranslation();
  const [stage, setStage] = useState<Stage>(IDLE);
  const busy = useRef(false);

  const run = (job: Job, work: (onProgress: (share: number) => void) => Promise<Stage>): void => {
    if (busy.current) return;
    busy.current = true;
    setStage(IDLE);
    void work((share) => setStage({ name: 'working', job, percent: Math.floor(100 * share) }))
      .catch((error: unknown): Stage => ({ name: 'failed', reason: job, detail: String(error) }))
      .then((next) => {
        busy.current = false;
        setStage(next);
      });
  };

  return {
    stage,
    startExport: () => run('export', (onProgress) => exportBackup(onProgress).then(() => IDLE)),
    startImport: () =>
      run('check', async (onProgress) => {
        const chosen = await chooseBackup(onProgress);
        if (!chosen) return IDLE;
        return 'reason' in chosen ? { name: 'failed', ...chosen } : { name: 'asking', backup: chosen };
      }),
    confirmImport: (backup) =>
      run('import', async (onProgress) => {
        await importBackup(backup, onProgress);
        // The backup may have changed the language since this screen was drawn.
        showToast(i18n.t('backup.imported', { lng: backup.settings.lang }));
        return IDLE;
      }),
    dismiss: () => setStage(IDLE),
  };
}
