import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { size as sizes } from '@/theme/tokens';

import { useStyles } from './Text.styles';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: keyof Palette;
}

/** Always decoration: the control or the text beside it carries the label. */
export function Icon({ name, size = sizes.icon, colour = 'heading' }: IconProps): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  // The library's own component asks, for every icon, whether its font has loaded. The app has waited for that.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colours[colour] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
