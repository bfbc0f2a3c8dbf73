import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TapShield } from '@/components/button/TapShield';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/theme';

import { useStyles } from './feedback.styles';

interface DialogProps {
  title: string;
  message: string;
  /** Back or Escape. */
  onDismiss: () => void;
  /** Its buttons. */
  children: ReactNode;
  testID?: string;
}

/** Open for as long as it is rendered. It holds the focus. */
export function Dialog({ title, message, onDismiss, children, testID }: DialogProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, safeArea]}>
        <ScrollView contentContainerStyle={styles.centre}>
          <View style={styles.dialog} testID={testID} onAccessibilityEscape={onDismiss}>
            <Text variant={largeText ? 'row' : 'title'} role="heading" centred>
              {title}
            </Text>
            <Text variant="lead" centred>
              {message}
            </Text>
            {children}
          </View>
        </ScrollView>
      </View>
      <TapShield />
    </Modal>
  );
}
