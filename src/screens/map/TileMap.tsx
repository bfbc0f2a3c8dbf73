import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/card/Card';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { masteryProgress } from '@/features/course';
import { type Area, standingOf, tileGrid } from '@/features/map/tiles';
import { cardsAtom } from '@/state/courseViews';
import { line, size, space } from '@/theme/tokens';

import { useStyles } from './MapScreen.styles';
import { MapTile } from './MapTile';

/** At least a thumb's size, and such that the edge cuts a tile in half, which shows that there are more. */
function slidingSide(width: number, gap: number): number {
  const inView = Math.floor(width / (size.touch + gap) - 0.5) + 0.5;
  return Math.floor(width / inView) - gap;
}

/** The world fits `width`. A continent's tiles are big enough for a thumb, and slide if they must. */
export function TileMap({ area, width }: { area: Area; width: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const cards = useAtomValue(cardsAtom);
  const { columns, rows, tiles } = tileGrid(area);
  const big = area !== 'world';
  const gap = big ? space.xxs : line.thin;
  const fitting = Math.floor((width - 2 * space.sm + gap) / columns) - gap;
  const slides = big && fitting < size.touch;
  const side = slides ? slidingSide(width - space.sm, gap) : Math.min(size.row, fitting);
  const pitch = side + gap;
  const closeUpHelp = slides ? 'map.slideHelp' : 'map.tapHelp';
  return (
    <>
      <Card style={styles.sea}>
        <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.slider}>
          <View style={{ width: columns * pitch - gap, height: rows * pitch - gap }} testID="tile-map">
            {tiles.map(({ iso2, x, y }) => {
              const card = cards[iso2];
              const standing = standingOf(card);
              return (
                <MapTile
                  key={iso2}
                  iso2={iso2}
                  label={t('map.tile', { name: nameOf(iso2), standing: t(`map.standing.${standing}`) })}
                  standing={standing}
                  share={card ? masteryProgress(card) : 0}
                  left={x * pitch}
                  top={y * pitch}
                  side={side}
                  big={big}
                />
              );
            })}
          </View>
        </ScrollView>
      </Card>
      <Text centred>{t(big ? closeUpHelp : 'map.zoomHelp')}</Text>
    </>
  );
}
