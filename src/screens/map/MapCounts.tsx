import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card/Card';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { COUNTRIES, countriesIn } from '@/countries/catalog';
import { type Area, type Standing, standingOf } from '@/features/map/tiles';
import { useTranslation } from '@/i18n/useTranslation';
import { cardsAtom } from '@/state/courseViews';
import { size, space } from '@/theme/tokens';

import { useStyles } from './MapScreen.styles';
import { TileDrawing } from './TileDrawing';

const SAMPLE_FILL: Record<Standing, number> = { unmet: 0, learning: 0.5, mastered: 1 };

function Count({ standing, value, hero }: { standing: Standing; value: number; hero?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible style={hero ? styles.hero : styles.count}>
      <Text variant={hero ? 'hero' : 'title'} testID={`map-${standing}`}>
        {value}
      </Text>
      <View style={styles.key}>
        <TileDrawing
          tiles={[{ left: 0, top: 0, fill: SAMPLE_FILL[standing] }]}
          side={size.iconSmall}
          width={size.iconSmall}
          height={size.iconSmall}
        />
        <Text variant={hero ? 'row' : 'caption'} style={styles.keyWords}>
          {t(`map.standing.${standing}`)}
        </Text>
      </View>
    </Card>
  );
}

/** How many of the area's tiles there are of each kind. The samples are the map's key. */
export function MapCounts({ area, inOneRow }: { area: Area; inOneRow: boolean }): ReactNode {
  const styles = useStyles();
  const cards = useAtomValue(cardsAtom);
  const counts: Record<Standing, number> = { mastered: 0, learning: 0, unmet: 0 };
  for (const { iso2 } of area === 'world' ? COUNTRIES : countriesIn(area))
    counts[standingOf(cards[iso2])] += 1;
  const others = (['learning', 'unmet'] as const).map((standing) => (
    <Count key={standing} standing={standing} value={counts[standing]} />
  ));
  return (
    <Row gap={space.sm}>
      <Count hero={!inOneRow} standing="mastered" value={counts.mastered} />
      {inOneRow ? others : <View style={styles.counts}>{others}</View>}
    </Row>
  );
}
