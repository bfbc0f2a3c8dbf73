import type { ReactNode } from 'react';

import { Card } from '@/components/card/Card';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { SCORES } from '@/features/profile/profile';
import { useTranslation } from '@/i18n/useTranslation';

export function ScoreHelp(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('mindCard.helpTitle')}>
      {SCORES.map((name) => (
        <SpokenView key={name}>
          <Text variant="group">{t(`mindCard.scores.${name}.title`)}</Text>
          <Text>{t(`mindCard.scores.${name}.help`)}</Text>
        </SpokenView>
      ))}
    </Card>
  );
}
