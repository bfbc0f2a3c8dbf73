import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/chips/Chips';
import { TabScreen } from '@/components/layout/TabScreen';
import { useColumnWidth } from '@/components/layout/useColumnWidth';
import { CONTINENTS } from '@/countries/types';
import type { Area } from '@/features/map/tiles';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { MapCounts } from './MapCounts';
import { TileMap } from './TileMap';

const AREAS: Area[] = ['world', ...CONTINENTS];

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { largeText, tablet } = useTheme();
  const [area, setArea] = useState<Area>('world');
  const widest = tablet ? size.wideColumn : size.studyColumn;
  const width = useColumnWidth(widest);
  return (
    <TabScreen title={t('tabs.map')} widest={widest}>
      <MapCounts area={area} />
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
      <TileMap key={area} area={area} width={width} />
    </TabScreen>
  );
}
