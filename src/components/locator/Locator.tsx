import { type ComponentRef, memo, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { countryOf } from '@/countries/catalog';
import { drawGlobe, drawLocator } from '@/countries/locator';
import type { Iso2 } from '@/countries/types';
import { useTranslation } from '@/i18n/useTranslation';
import { locatorColours, teachingSize } from '@/theme/teaching';
import { useTheme } from '@/theme/theme';
import { line, space } from '@/theme/tokens';

import { useStyles } from './Locator.styles';

const BORDER_WIDTH = 0.6;
const COUNTRY_EDGE = 2.4;
const RING_TINT = 0.3;
const PIN_RADIUS = 3.5;

interface DrawingProps {
  iso2: Iso2;
  width: number;
  height: number;
}

/** In the map's top right corner: where on Earth the map is. */
function Globe({ iso2, width, height }: DrawingProps): ReactNode {
  const { colours, scheme } = useTheme();
  const radius = teachingSize.globe / 2;
  const inset = radius + space.sm;
  return (
    <G transform={`translate(${width / 2 - inset} ${inset - height / 2})`}>
      <Circle r={radius + line.thick} fill={colours.card} stroke={colours.outline} strokeWidth={line.thin} />
      <Circle r={radius} fill={locatorColours[scheme].sea} />
      <Path d={drawGlobe(iso2, radius)} fill={colours.outline} />
      <Circle r={PIN_RADIUS} fill={colours.mint} stroke={colours.heading} strokeWidth={COUNTRY_EDGE / 2} />
    </G>
  );
}

const Drawing = memo(function Drawing({ iso2, width, height }: DrawingProps): ReactNode {
  const styles = useStyles();
  const { colours, scheme } = useTheme();
  const { land, border } = locatorColours[scheme];
  const { country, otherLand, ring } = drawLocator(iso2, width, height);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      style={styles.drawing}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {/* The tint lies under the land, so that a neighbour inside the ring does not look marked. */}
      {ring && <Ellipse {...ring} fill={colours.mint} fillOpacity={RING_TINT} />}
      <Path d={otherLand} fill={land} stroke={border} strokeWidth={BORDER_WIDTH} />
      {ring && <Ellipse {...ring} fill="none" stroke={colours.heading} strokeWidth={line.thick} />}
      {/* The edge lies under the fill, so that it does not swallow a thin country. */}
      <Path d={country} fill="none" stroke={colours.heading} strokeWidth={COUNTRY_EDGE} />
      <Path d={country} fill={colours.mint} testID="locator-country" />
      {width >= teachingSize.globeFrom && <Globe iso2={iso2} width={width} height={height} />}
    </Svg>
  );
});

interface LocatorProps {
  iso2: Iso2;
  /** The map fills the room that this gives it. */
  style: StyleProp<ViewStyle>;
  /** Leave it out where words beside the map name the continent. */
  namesContinent?: boolean;
}

/** The country among its neighbours. */
export function Locator({ iso2, style, namesContinent }: LocatorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const frame = useRef<ComponentRef<typeof View>>(null);
  // `onLayout` alone would bring the land a frame late.
  useLayoutEffect(() => {
    const { width, height } = frame.current!.getBoundingClientRect();
    setRoom({ width, height });
  }, []);
  const continent = t(`continents.${countryOf(iso2).continent}`);
  return (
    <SpokenView
      ref={frame}
      role="img"
      aria-label={t('study.map', { name: nameOf(iso2), continent })}
      style={[styles.map, style]}
      // A screen that is covered measures nothing, and keeps its drawing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      testID="locator"
    >
      {room.width > 0 && (
        <Drawing iso2={iso2} width={Math.round(room.width)} height={Math.round(room.height)} />
      )}
      {namesContinent && (
        <View style={styles.continent}>
          <Text variant="tab" colour="card">
            {continent}
          </Text>
        </View>
      )}
    </SpokenView>
  );
}
