import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { FailureDialog } from '@/components/feedback/FailureDialog';
import { useTranslation } from '@/i18n/useTranslation';
import { TransferButton } from '@/screens/backup/TransferButton';
import { replaceProgress } from '@/state/startup';

import { FaultPage } from './FaultPage';

/** The ways on from progress that won't open: try again, import a backup, or start with none. */
export function Unreadable({ cause, onRetry }: { cause: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const dismiss = (): void => setAsking(false);
  const startOver = (): void => {
    dismiss();
    replaceProgress().catch((error: unknown) => setFailure(String(error)));
  };
  const label = t('faults.open.startOver');
  return (
    <FaultPage fault="open" detail={cause}>
      <Button label={t('common.retry')} testID="retry-open" onPress={onRetry} />
      <TransferButton direction="import" tone="plain" />
      <Button tone="plain" label={label} testID="start-over" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('faults.open.startOverTitle')}
          message={t('faults.open.startOverMessage')}
          onDismiss={dismiss}
        >
          <Button tone="plain" label={t('common.cancel')} testID="cancel-start-over" onPress={dismiss} />
          <Button destructive tone="coral" label={label} testID="confirm-start-over" onPress={startOver} />
        </Dialog>
      )}
      {failure !== null && (
        <FailureDialog
          title={t('backup.notImported')}
          message={t('faults.open.startOverFailed')}
          detail={failure}
          action={t('common.close')}
          testID="start-over-failure"
          onAction={() => setFailure(null)}
        />
      )}
    </FaultPage>
  );
}
