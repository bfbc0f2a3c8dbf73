import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/text/Icon';
import { SpokenView } from '@/components/text/SpokenView';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { useStyles } from './awards.styles';

interface BadgeProps {
  icon: IconName;
  colour: keyof Palette;
  locked?: boolean;
  large?: boolean;
  /** Leave it out where words beside the badge speak for it. */
  label?: string;
}

/** A round badge; grey, with a padlock, until it is earned. */
export function Badge({ icon, colour, locked, large, label }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const speech = label !== undefined && ({ role: 'img', 'aria-label': label } as const);
  const Box = speech ? SpokenView : View;
  return (
    <Box
      style={[
        styles.badge,
        large && styles.largeBadge,
        { backgroundColor: colours[locked ? 'track' : colour] },
      ]}
      {...speech}
    >
      <Icon
        name={locked ? 'lock-closed-outline' : icon}
        size={large ? size.iconLarge : size.icon}
        colour={locked ? 'body' : 'onAccent'}
      />
    </Box>
  );
}
