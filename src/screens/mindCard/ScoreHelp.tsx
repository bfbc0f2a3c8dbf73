import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card/Card';
import { Text } from '@/components/text/Text';
import { SCORES } from '@/features/profile/profile';

export function ScoreHelp(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('mindCard.helpTitle')}>
      {SCORES.map((name) => (
        <View key={name} accessible>
          <Text variant="group">{t(`mindCard.scores.${name}.title`)}</Text>
          <Text>{t(`mindCard.scores.${name}.help`)}</Text>
        </View>
      ))}
    </Card>
  );
}
