import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/card/Card';
import { Text } from '@/components/text/Text';
import type { Iso2 } from '@/countries/types';
import type { Area } from '@/features/map/tiles';
import { useTranslation } from '@/i18n/useTranslation';
import { cardsAtom } from '@/state/courseViews';

import { ContinentTiles } from './ContinentTiles';
import { mapLayout } from './layout';
import { useStyles } from './MapScreen.styles';
import { WorldTiles } from './WorldTiles';

export function TileMap({ area, width }: { area: Area; width: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const layout = mapLayout(area, useAtomValue(cardsAtom), width);
  const Tiles = area === 'world' ? WorldTiles : ContinentTiles;
  const tiles = (
    <Tiles layout={layout} onOpen={(iso2: Iso2) => navigation.navigate('FlagDetail', { iso2 })} />
  );
  const closeUpHelp = layout.slides ? 'map.slideHelp' : 'map.tapHelp';
  return (
    <View style={[styles.stack, { width }]}>
      {layout.slides ? (
        <Card style={styles.slidingSea}>
          <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.slider}>
            {tiles}
          </ScrollView>
        </Card>
      ) : (
        <Card style={styles.sea}>{tiles}</Card>
      )}
      <Text centred>{t(area === 'world' ? 'map.zoomHelp' : closeUpHelp)}</Text>
    </View>
  );
}
