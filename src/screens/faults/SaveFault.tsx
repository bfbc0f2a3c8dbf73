import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button/Button';
import { Tappable } from '@/components/button/Tappable';
import { Detail } from '@/components/feedback/Detail';
import { Dialog } from '@/components/feedback/Dialog';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { TransferButton } from '@/screens/backup/TransferButton';

import { useStyles } from './FaultPage.styles';

interface SaveFaultProps {
  cause: string;
  onRetry: () => void;
  onLeave: () => void;
}

export function SaveFault({ cause, onRetry, onLeave }: SaveFaultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('faults.save.title')}
      message={t('faults.save.message')}
      testID="save-fault"
      onDismiss={onLeave}
    >
      <Button label={t('common.retry')} testID="failure-action" onPress={onRetry} />
      <TransferButton direction="export" tone="plain" />
      <Button tone="plain" label={t('faults.screen.home')} testID="leave-save-fault" onPress={onLeave} />
      <Detail text={cause} />
    </Dialog>
  );
}

/** Stays above the app once the dialog is put away, and brings it back. */
export function SaveFaultStrip({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const label = t('faults.save.title');
  return (
    <Tappable
      label={label}
      style={[styles.strip, { paddingTop: top }]}
      testID="save-fault-strip"
      onPress={onPress}
    >
      <Text variant="row" colour="onCoral" centred>
        {label}
      </Text>
    </Tappable>
  );
}
