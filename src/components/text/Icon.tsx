import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { size as sizes } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: keyof Palette;
}

/** Always decoration: the control or the text beside it carries the label. */
export function Icon({ name, size = sizes.icon, colour = 'heading' }: IconProps): ReactNode {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colours[colour]} />;
}
