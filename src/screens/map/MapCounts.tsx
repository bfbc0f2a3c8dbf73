import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card/Card';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { type Area, type Standing, standingOf, tileGrid } from '@/features/map/tiles';
import { cardsAtom } from '@/state/courseViews';
import { size, space } from '@/theme/tokens';

import { useStyles } from './MapScreen.styles';
import { TileMark } from './TileMark';

function Count({ area, standing }: { area: Area; standing: Standing }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cards = useAtomValue(cardsAtom);
  const value = tileGrid(area).tiles.filter(({ iso2 }) => standingOf(cards[iso2]) === standing).length;
  const hero = standing === 'mastered';
  return (
    <Card accessible style={hero ? styles.hero : styles.count}>
      <Text variant={hero ? 'hero' : 'title'} testID={`map-${standing}`}>
        {value}
      </Text>
      <View style={styles.key}>
        <View style={[styles.tile, styles.sample, styles[standing]]}>
          {standing !== 'unmet' && <TileMark standing={standing} share={0.5} side={size.iconSmall} />}
        </View>
        <Text variant={hero ? 'row' : 'caption'}>{t(`map.standing.${standing}`)}</Text>
      </View>
    </Card>
  );
}

/** How many of the area's tiles there are of each kind. The samples are the map's key. */
export function MapCounts({ area }: { area: Area }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={space.sm}>
      <Count area={area} standing="mastered" />
      <View style={styles.counts}>
        <Count area={area} standing="learning" />
        <Count area={area} standing="unmet" />
      </View>
    </Row>
  );
}
