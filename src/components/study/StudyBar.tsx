import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/button/IconButton';
import { Bar } from '@/components/layout/Bar';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';

import { useStyles } from './study.styles';

/** Leaving needs no question, since every answer is already stored. */
export function StudyBar({ share, counter }: { share: number; counter: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Bar>
      <IconButton icon="close" label={t('study.leave')} testID="leave" onPress={() => navigation.goBack()} />
      <View style={styles.fill}>
        <ProgressBar share={share} />
      </View>
      <Text variant="row" style={styles.counter} testID="counter">
        {counter}
      </Text>
    </Bar>
  );
}
