import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/text/Icon';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';

import { useStyles } from './awards.styles';

/** A round badge; grey, with a padlock, until it is earned. */
export function Badge({
  icon,
  colour,
  locked,
}: {
  icon: IconName;
  colour: keyof Palette;
  locked?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colours[locked ? 'track' : colour] }]}>
      <Icon name={locked ? 'lock-closed-outline' : icon} colour={locked ? 'body' : 'onAccent'} />
    </View>
  );
}
