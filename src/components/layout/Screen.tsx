import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/tokens';

import { useStyles } from './layout.styles';
import { useColumnWidth } from './useColumnWidth';

interface ScreenProps {
  /** A `PageBar`, or a screen's own `Bar`. */
  bar?: ReactNode;
  /** Its parent draws the bar and avoids the keyboard, from one screen to the next. */
  underBar?: boolean;
  /** Buttons that stay at the bottom. */
  dock?: ReactNode;
  /** The screen brings its own scrolling list. */
  list?: boolean;
  /** It lies under the top bar, and the tab bar already keeps clear of the home bar. */
  inTab?: boolean;
  widest?: number;
  testID?: string;
  children: ReactNode;
}

/** A centred, scrolling column that stays clear of notches, the home bar and the keyboard. */
export function Screen(props: ScreenProps): ReactNode {
  const { bar, underBar, dock, list, inTab, widest, testID, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [styles.column, { width: useColumnWidth(widest) }];
  const clearance = { paddingBottom: space.lg + (inTab ? 0 : insets.bottom) };
  const main = (
    <View role="main" style={styles.fill}>
      {list ? (
        <View style={[column, styles.content, styles.fill]}>{children}</View>
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.grow} keyboardShouldPersistTaps="handled">
          <View style={[column, styles.content, styles.grow, dock ? styles.aboveDock : clearance]}>
            {children}
          </View>
        </ScrollView>
      )}
      {dock && <View style={[column, styles.dock, clearance]}>{dock}</View>}
    </View>
  );
  if (underBar || inTab)
    return (
      <View style={styles.page} testID={testID}>
        {main}
      </View>
    );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, !bar && { paddingTop: insets.top }]}
      testID={testID}
    >
      {bar}
      {main}
    </KeyboardAvoidingView>
  );
}
