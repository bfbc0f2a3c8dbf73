import { useAtom } from 'jotai';
import type { ReactNode } from 'react';

import { FailureDialog } from '@/components/feedback/FailureDialog';
import { useTranslation } from '@/i18n/useTranslation';
import { LossList } from '@/screens/backup/LossList';
import { lossesAtom } from '@/state/damage';

/** Says what a damaged file has cost, over the app, which has opened with the rest. */
export function DamageNotice(): ReactNode {
  const { t } = useTranslation();
  const [losses, setLosses] = useAtom(lossesAtom);
  if (losses.length === 0) return null;
  return (
    <FailureDialog
      title={t('faults.damage.title')}
      message={t('faults.damage.message')}
      detail={losses[0]?.detail}
      action={t('common.continue')}
      testID="damage-notice"
      onAction={() => setLosses([])}
    >
      <LossList losses={losses} />
    </FailureDialog>
  );
}
