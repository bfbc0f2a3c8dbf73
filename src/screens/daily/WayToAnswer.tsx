import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/text/Icon';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import type { Iso2 } from '@/countries/types';
import { spokenWay } from '@/features/daily/clue';
import { DIRECTIONS, wayBetween } from '@/features/daily/way';
import { useTranslation } from '@/i18n/useTranslation';

import { useStyles } from './DailyScreen.styles';

/** The icon is drawn pointing north-east. */
const POINTER_DEGREES = 45;

/** A distance and a pointer, which a screen reader hears as a sentence. */
export function WayToAnswer({ from, to }: { from: Iso2; to: Iso2 }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const way = wayBetween(from, to);
  const rotate = `${(360 * DIRECTIONS.indexOf(way.direction)) / DIRECTIONS.length - POINTER_DEGREES}deg`;
  return (
    <SpokenView
      role="img"
      aria-label={spokenWay(nameOf(from), way, t)}
      style={styles.way}
      testID={`way-${from}`}
    >
      <Text variant="row">{t('daily.km', { km: way.km })}</Text>
      <View style={{ transform: [{ rotate }] }}>
        <Icon name="navigate" colour="coralText" />
      </View>
    </SpokenView>
  );
}
