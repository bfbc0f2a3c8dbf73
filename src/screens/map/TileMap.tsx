import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Card } from '@/components/card/Card';
import { Flag } from '@/components/flag/Flag';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { masteryProgress } from '@/features/course/plan';
import { type Area, standingOf, tileGrid } from '@/features/map/tiles';
import { cardsAtom } from '@/state/course';
import { line, size, space } from '@/theme/tokens';

import { useStyles } from './MapScreen.styles';
import { TileMark } from './TileMark';

/** Of a big tile's side. */
const FLAG_SHARE = { width: 0.75, height: 0.5 };
const TICK_SHARE = 0.42;

/** At least a thumb's size, and such that the edge cuts a tile in half, which shows that there are more. */
function slidingSide(width: number, gap: number): number {
  const inView = Math.floor(width / (size.touch + gap) - 0.5) + 0.5;
  return Math.floor(width / inView) - gap;
}

/** The world fits `width`. A continent's tiles are big enough for a thumb, and slide if they must. */
export function TileMap({ area, width }: { area: Area; width: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const nameOf = useCountryName();
  const cards = useAtomValue(cardsAtom);
  const { columns, rows, tiles } = tileGrid(area);
  const big = area !== 'world';
  const gap = big ? space.xxs : line.thin;
  const fitting = Math.floor((width - 2 * space.sm + gap) / columns) - gap;
  const slides = big && fitting < size.touch;
  const side = slides ? slidingSide(width - space.sm, gap) : Math.min(size.row, fitting);
  const pitch = side + gap;
  const flagBox = { width: FLAG_SHARE.width * side, height: FLAG_SHARE.height * side };
  const closeUpHelp = slides ? 'map.slideHelp' : 'map.tapHelp';
  return (
    <>
      <Card style={styles.sea}>
        <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.slider}>
          <View style={{ width: columns * pitch - gap, height: rows * pitch - gap }} testID="tile-map">
            {tiles.map(({ iso2, x, y }) => {
              const card = cards[iso2];
              const standing = standingOf(card);
              const mark = card && standing !== 'unmet' && (
                <TileMark
                  standing={standing}
                  share={masteryProgress(card)}
                  side={big ? TICK_SHARE * side : side}
                />
              );
              return (
                <Tappable
                  key={iso2}
                  label={t('map.tile', { name: nameOf(iso2), standing: t(`map.standing.${standing}`) })}
                  style={[
                    styles.placed,
                    styles.tile,
                    big && styles.bigTile,
                    styles[standing],
                    { left: x * pitch, top: y * pitch, width: side, height: side },
                  ]}
                  testID={`map-tile-${iso2}`}
                  onPress={() => navigation.navigate('FlagDetail', { iso2 })}
                >
                  {standing === 'learning' && mark}
                  {big && (
                    <View style={[styles.tileFlag, !card && styles.dimmed]}>
                      <Flag iso2={iso2} box={flagBox} />
                    </View>
                  )}
                  {standing === 'mastered' && mark}
                </Tappable>
              );
            })}
          </View>
        </ScrollView>
      </Card>
      <Text centred>{t(big ? closeUpHelp : 'map.zoomHelp')}</Text>
    </>
  );
}
