import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/awards/Badge';
import { Card } from '@/components/card/Card';
import { Text } from '@/components/text/Text';
import type { MedalProgress } from '@/features/awards/medals';
import { useTranslation } from '@/i18n/useTranslation';
import { useTheme } from '@/theme/theme';

import { useStyles } from './MedalsScreen.styles';
import { NextMedal } from './NextMedal';

export function NearestMedal({ progress }: { progress: MedalProgress }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Card style={styles.nearest} testID="nearest-medal">
      <View style={styles.prize}>
        {progress.next && <Badge large icon="medal" colour={progress.next.tier} />}
        <View style={styles.prizeWords}>
          <Text variant="group" role="heading" colour="mintText">
            {t('medals.nearest')}
          </Text>
          <Text variant={largeText ? 'row' : 'title'}>{t(`continents.${progress.continent}`)}</Text>
        </View>
      </View>
      <NextMedal progress={progress} variant={largeText ? 'body' : 'row'} />
      <Text variant="caption">{t('medals.howToMaster')}</Text>
    </Card>
  );
}
