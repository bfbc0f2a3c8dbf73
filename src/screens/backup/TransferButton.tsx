import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/Button';
import { FailureDialog } from '@/components/feedback/FailureDialog';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { LiveText } from '@/components/text/LiveText';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';

import { useStyles } from './backup.styles';
import { ImportQuestion } from './ImportQuestion';
import { LossList } from './LossList';
import { useTransfer } from './useTransfer';

interface TransferButtonProps {
  direction: 'export' | 'import';
  tone?: 'mint' | 'plain';
}

/** A whole export or import: the button, the progress bar in its place, the question and any failure. */
export function TransferButton({ direction, tone }: TransferButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stage, startExport, startImport, confirmImport, dismiss } = useTransfer();
  const out = direction === 'export';

  if (stage.name === 'working') {
    const label = t(`backup.working.${stage.job}`);
    return (
      <SpokenView
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={stage.percent}
        style={styles.meter}
        testID="transfer-progress"
      >
        <Text variant="row">
          {label} {t('common.percent', { value: stage.percent / 100 })}
        </Text>
        <ProgressBar share={stage.percent / 100} />
      </SpokenView>
    );
  }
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
