import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/stats/ProgressBar';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';

import { useStyles } from './backup.styles';

/** How far a job on all the records has come. */
export function Meter({ label, percent }: { label: string; percent: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SpokenView
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
      testID="transfer-progress"
    >
      <Text variant="row">
        {label} {t('common.percent', { value: percent / 100 })}
      </Text>
      <ProgressBar share={percent / 100} />
    </SpokenView>
  );
}
