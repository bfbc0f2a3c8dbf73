import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Bar } from '@/components/layout/Bar';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';

import { useStyles } from './MindScanScreen.styles';
import { useCloseScan } from './useCloseScan';

export function ScanBar({ done, total, label }: { done: number; total: number; label: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const close = useCloseScan('skipScan');
  return (
    <Bar>
      <SpokenView role="img" aria-label={label} style={styles.dots} testID="scan-dots">
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.dot, index < done && styles.filled]} />
        ))}
      </SpokenView>
      <Tappable
        label={t('onboarding.skip')}
        style={styles.skip}
        testID="skip-scan"
        onPress={done === 0 ? close : () => send({ type: 'skipScan' })}
      >
        <Text variant="row">{t('onboarding.skip')}</Text>
      </Tappable>
    </Bar>
  );
}
