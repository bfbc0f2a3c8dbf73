import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from './layout.styles';

export function Bar({
  children,
  onLayout,
}: Pick<ComponentProps<typeof View>, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="banner"
      onLayout={onLayout}
      style={[styles.barGround, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.bar}>{children}</View>
    </View>
  );
}
