import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card/Card';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { Text } from '@/components/text/Text';
import type { CardNeed } from '@/features/profile/profile';
import { useTranslation } from '@/i18n/useTranslation';

import { useStyles } from './MindCardScreen.styles';

export function CardNeeds({ needs }: { needs: CardNeed[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card title={t('mindCard.needs.title')} testID="mind-card-needs">
      {needs.map(({ name, have, needed }) => (
        <View key={name} style={styles.score}>
          <Text>{t(`mindCard.needs.${name}`, { have, needed })}</Text>
          <ProgressBar share={have / needed} />
        </View>
      ))}
    </Card>
  );
}
