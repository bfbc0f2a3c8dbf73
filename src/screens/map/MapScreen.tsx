import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chips } from '@/components/chips/Chips';
import { Screen } from '@/components/layout/Screen';
import { useColumnWidth } from '@/components/layout/useColumnWidth';
import { CONTINENTS } from '@/countries/types';
import type { Area } from '@/features/map/tiles';
import { useTranslation } from '@/i18n/useTranslation';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';

import { MapCounts } from './MapCounts';
import { useStyles } from './MapScreen.styles';
import { TileMap } from './TileMap';

const AREAS: Area[] = ['world', ...CONTINENTS];

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const { largeText, tablet } = useTheme();
  const [area, setArea] = useState<Area>('world');
  const widest = tablet ? size.wideColumn : size.studyColumn;
  const width = useColumnWidth(widest);
  // On a tablet held sideways, the whole world fits only beside the counts.
  const beside = tablet && !largeText && window.width > window.height;
  return (
    <Screen inTab widest={widest}>
      <View style={beside ? styles.beside : styles.stack}>
        <View style={[styles.stack, beside && styles.sideColumn]}>
          <MapCounts area={area} inOneRow={tablet && !beside} />
          <Chips
            few={!largeText}
            label={t('map.area')}
            options={AREAS.map((value) => ({
              value,
              label: t(value === 'world' ? 'map.world' : `continents.${value}`),
            }))}
            chosen={area}
            testID="map-area"
            onPress={setArea}
          />
        </View>
        <TileMap key={area} area={area} width={beside ? width - size.sideColumn - space.md : width} />
      </View>
    </Screen>
  );
}
