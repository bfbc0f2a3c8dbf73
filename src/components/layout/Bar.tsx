import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from './layout.styles';

export function Bar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="banner"
      style={[styles.barGround, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.bar}>{children}</View>
    </View>
  );
}
