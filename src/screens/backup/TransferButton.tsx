import type { ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { FailureDialog } from '@/components/feedback/FailureDialog';
import { LiveText } from '@/components/text/LiveText';
import { useTranslation } from '@/i18n/useTranslation';

import { ImportQuestion } from './ImportQuestion';
import { LossList } from './LossList';
import { Meter } from './Meter';
import { useTransfer } from './useTransfer';

interface TransferButtonProps {
  direction: 'export' | 'import';
  tone?: 'mint' | 'plain';
}

/** A whole export or import: the button, the progress bar in its place, the question and any failure. */
export function TransferButton({ direction, tone }: TransferButtonProps): ReactNode {
  const { t } = useTranslation();
  const { stage, startExport, startImport, confirmImport, dismiss } = useTransfer();
  const out = direction === 'export';

  if (stage.name === 'working')
    return <Meter label={t(`backup.working.${stage.job}`)} percent={stage.percent} />;
  return (
    <>
      <Button
        tone={tone}
        label={t(`backup.${direction}`)}
        testID={`${direction}-backup`}
        onPress={out ? startExport : startImport}
      />
      {stage.name === 'exported' && stage.losses.length > 0 && (
        <>
          <LiveText role="alert">{t('backup.exportedWithout')}</LiveText>
          <LossList losses={stage.losses} />
        </>
      )}
      {stage.name === 'asking' && (
        <ImportQuestion
          backup={stage.backup}
          onConfirm={() => confirmImport(stage.backup)}
          onDismiss={dismiss}
        />
      )}
      {stage.name === 'failed' && (
        <FailureDialog
          title={t(out ? 'backup.notExported' : 'backup.notImported')}
          message={t(`backup.why.${stage.reason}`, { missing: stage.missing })}
          detail={stage.detail}
          action={t('common.close')}
          testID="transfer-failure"
          onAction={dismiss}
        />
      )}
    </>
  );
}
