import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Detail } from '@/components/feedback/Detail';
import { Headline } from '@/components/feedback/Headline';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/i18n/useTranslation';

import { useStyles } from './FaultPage.styles';

interface FaultPageProps {
  fault: 'open' | 'newer' | 'otherTab' | 'upgrading' | 'screen';
  detail?: string;
  /** Its buttons. */
  children?: ReactNode;
}

/** Stands in for the whole app. */
export function FaultPage({ fault, detail, children }: FaultPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen testID={`fault-${fault}`}>
      <View style={styles.centred}>
        <Headline
          mood={fault === 'open' || fault === 'screen' ? 'oops' : 'sleepy'}
          title={t(`faults.${fault}.title`)}
          message={t(`faults.${fault}.message`)}
        />
        {children}
        <Detail text={detail} />
      </View>
    </Screen>
  );
}
